import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/Touchable';
import { ValveDots } from '@/components/ValveDots';
import {
  getAcceptedValveMasks,
  listValveNumbers,
} from '@/domain/theory/fingerings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useStyles } from '@/hooks/useStyles';
import type { Passage } from '@/services/practice/completedPass';
import { useSettings } from '@/store/SettingsContext';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type AppTheme,
} from '@/theme/theme';
import type { Mistake } from '@/types/scoring';

import { SingleLineText } from './controls/SingleLineText';
import {
  joinPhrases,
  useFormatEventName,
  useFormatMistakeKind,
  useFormatMistakeValves,
} from './hooks/usePracticeLabels';

type NoteCardProps = {
  passage: Passage;
  eventIndex: number;
  mistake: Mistake | undefined;
  onClose: () => void;
};

/** The valves of a tapped note or, after a miss, what went wrong. */
export const NoteCard = ({
  passage,
  eventIndex,
  mistake,
  onClose,
}: NoteCardProps): ReactNode => {
  const { t } = useTranslation(['practice', 'common']);
  const styles = useStyles(buildStyles);
  const { formatValves } = useMusicLabels();
  const formatEventName = useFormatEventName(passage);
  const formatMistakeKind = useFormatMistakeKind();
  const formatMistakeValves = useFormatMistakeValves();
  const [valveMask] = getAcceptedValveMasks(
    passage.timeline.events[eventIndex].writtenMidi,
    useSettings().settings.selectedAlternates,
  );
  const valvesText =
    valveMask === 0
      ? t('note.open')
      : t('note.valves', {
          count: listValveNumbers(valveMask).length,
          valves: formatValves(valveMask),
        });
  const title = joinPhrases(
    formatEventName(eventIndex),
    mistake ? formatMistakeKind(mistake) : null,
  );
  const detail = mistake ? formatMistakeValves(mistake) : valvesText;

  useAnnouncement(joinPhrases(title, detail));

  return (
    <Touchable
      accessibilityHint={t('common:close')}
      onPress={onClose}
      style={styles.card}
    >
      <View style={styles.texts}>
        <SingleLineText variant="strong" color={mistake ? 'missed' : 'text'}>
          {title}
        </SingleLineText>
        <SingleLineText variant="secondary" color="textMuted">
          {detail}
        </SingleLineText>
      </View>
      {!mistake && <ValveDots valveMask={valveMask} size={24} />}
      <AppIcon icon={X} color="textMuted" size={18} />
    </Touchable>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: {
      flex: 1,
      height: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.accentTint,
    },
    texts: { flex: 1 },
  });
