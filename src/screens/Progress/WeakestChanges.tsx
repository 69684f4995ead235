import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { FREE_SONG_IDS } from '@/catalog/catalog';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { ValveDots } from '@/components/ValveDots';
import { canPlayWeakestDrill } from '@/domain/billing/accessPolicy';
import { buildTransitionDrill } from '@/domain/drills/buildTransitionDrill';
import {
  listWeakestTransitions,
  type WeakTransition,
} from '@/domain/progress/noteAccuracy';
import { getPrintedValveMask } from '@/domain/theory/fingerings';
import { spellWrittenMidi } from '@/domain/theory/spelling';
import { useAccess } from '@/hooks/useAccess';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useHistory } from '@/store/HistoryContext';
import { useSettings } from '@/store/SettingsContext';
import { SPACING } from '@/theme/theme';

const LISTED_CHANGE_COUNT = 3;

/** Written C major, because the changes can come from songs in any key. */
const DRILL_OPTIONS = { concertKey: 10, mode: 'major', tempoBpm: 80 } as const;

type ChangeRowProps = { transition: WeakTransition };

const ChangeRow = ({ transition }: ChangeRowProps): ReactNode => {
  const { t } = useTranslation('progress');
  const { formatPitch, formatValves } = useMusicLabels();
  const { selectedAlternates } = useSettings().settings;
  const accuracy = useFormatPercent()(transition.accuracyPct);
  const [from, to] = [transition.fromWrittenMidi, transition.toWrittenMidi].map(
    writtenMidi => ({
      name: formatPitch(spellWrittenMidi(writtenMidi)),
      valveMask: getPrintedValveMask(writtenMidi, selectedAlternates),
    }),
  );
  return (
    <View
      accessible
      aria-label={t('weakest.changeLabel', {
        from: from.name,
        fromValves: formatValves(from.valveMask),
        to: to.name,
        toValves: formatValves(to.valveMask),
        accuracy,
      })}
      style={styles.row}
    >
      <View style={styles.note}>
        <AppText variant="strong">{from.name}</AppText>
        <ValveDots valveMask={from.valveMask} />
      </View>
      <AppIcon icon={ArrowRight} color="textMuted" size={18} />
      <View style={styles.note}>
        <AppText variant="strong">{to.name}</AppText>
        <ValveDots valveMask={to.valveMask} />
      </View>
      <AppText variant="strong" tabular style={styles.accuracy}>
        {accuracy}
      </AppText>
    </View>
  );
};

export const WeakestChanges = (): ReactNode => {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { tier, runWithAccess } = useAccess();
  const { noteAccuracy, getSongStats } = useHistory();
  const transitions = listWeakestTransitions(noteAccuracy, LISTED_CHANGE_COUNT);
  const canDrill = canPlayWeakestDrill(
    tier,
    FREE_SONG_IDS.some(songId => getSongStats(songId)),
  );

  const openDrill = (): void =>
    navigation.navigate('Drill', {
      music: buildTransitionDrill(transitions, DRILL_OPTIONS),
      sourceSongId: null,
    });

  return (
    <>
      <SectionLabel title={t('weakest.title')} />
      {transitions.length === 0 ? (
        <RowGroup>
          <Row
            leading={<IconTile content={CircleCheck} />}
            title={t('weakest.emptyTitle')}
            subtitle={t('weakest.emptyMessage')}
          />
        </RowGroup>
      ) : (
        <>
          <RowGroup>
            {transitions.map(transition => (
              <ChangeRow
                key={`${transition.fromWrittenMidi}>${transition.toWrittenMidi}`}
                transition={transition}
              />
            ))}
          </RowGroup>
          <AppButton
            label={t('weakest.drill')}
            icon={canDrill ? Target : Lock}
            onPress={() =>
              canDrill ? openDrill() : runWithAccess('playSong', openDrill)
            }
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  note: { alignItems: 'center', gap: SPACING.xs },
  accuracy: { marginLeft: 'auto' },
});
