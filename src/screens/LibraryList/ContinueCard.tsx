import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { IconCircle } from '@/components/IconCircle';
import { joinDetails } from '@/components/library/ListRow';
import { Panel } from '@/components/Panel';
import { Touchable } from '@/components/Touchable';
import { useAccess } from '@/hooks/useAccess';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useHistory } from '@/store/HistoryContext';
import { useLibraries } from '@/store/LibraryContext';
import { SPACING } from '@/theme/theme';
import type { Attempt } from '@/types/attempt';

const PLAY_BUTTON_SIZE = 56;

type ContinueCardProps = { attempt: Attempt };

/** Reopens the song of the latest attempt. */
export const ContinueCard = ({ attempt }: ContinueCardProps): ReactNode => {
  const { t } = useTranslation(['library', 'common']);
  const { canPlay, openSong } = useAccess();
  const { getSongTitle } = useMusicLabels();
  const formatPercent = useFormatPercent();
  const song = useLibraries().getSongSummary(attempt.songId);
  const stats = useHistory().getSongStats(attempt.songId);
  if (!song || !stats) {
    return null;
  }

  const title = getSongTitle(song);
  const isLocked = !canPlay(song);
  const details = [
    t('best', { score: formatPercent(stats.bestPct) }),
    t('common:bpm', { value: attempt.tempoBpm }),
    ...(isLocked ? [t('locked')] : []),
  ];
  return (
    <Touchable
      aria-label={[t('continue'), title, ...details].join(', ')}
      onPress={() => openSong(song)}
    >
      <Panel style={styles.card}>
        <GradientFill />
        <View style={styles.texts}>
          <AppText variant="sectionLabel" color="textMuted">
            {t('continue')}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(details)}
          </AppText>
        </View>
        <IconCircle
          icon={isLocked ? Lock : Play}
          filled={!isLocked}
          variant="primary"
          size={PLAY_BUTTON_SIZE}
        />
      </Panel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 3 },
});
