import type { ReactNode } from 'react';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { ValveDots } from '@/components/ValveDots';
import { getNoteAccuracyPct } from '@/domain/progress/noteAccuracy';
import { formatValveDigits, getFingering } from '@/domain/theory/fingerings';
import { spellWrittenMidi } from '@/domain/theory/spelling';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useHistory } from '@/store/HistoryContext';
import { useSettings } from '@/store/SettingsContext';
import type { ValveMask } from '@/types/pitch';

const DOT_SIZE = 24;

type FingeringDetailsProps = {
  writtenMidi: number;
  /** Leaves more width for text: smaller dots, and none on the alternates. */
  compact: boolean;
  onPlay: () => void;
};

/** One note's valves, the player's accuracy on it and its alternate toggles. */
export const FingeringDetails = ({
  writtenMidi,
  compact,
  onPlay,
}: FingeringDetailsProps): ReactNode => {
  const { t } = useTranslation('settings');
  const { formatPitch } = useMusicLabels();
  const formatPercent = useFormatPercent();
  const { settings, updateSettings } = useSettings();
  const accuracyPct = getNoteAccuracyPct(
    useHistory().noteAccuracy,
    writtenMidi,
  );
  const { valves, alternates } = getFingering(writtenMidi);
  const pitch = formatPitch(spellWrittenMidi(writtenMidi));

  const setAlternate = (valveMask: ValveMask, isEnabled: boolean): void => {
    const selectedAlternates: Record<string, ValveMask> = {
      ...settings.selectedAlternates,
      [writtenMidi]: valveMask,
    };
    if (!isEnabled) {
      delete selectedAlternates[writtenMidi];
    }
    updateSettings({ selectedAlternates });
  };

  return (
    <RowGroup>
      <Row
        strong
        title={pitch}
        subtitle={
          accuracyPct === null
            ? t('chart.notPlayed')
            : t('chart.accuracy', { percent: formatPercent(accuracyPct) })
        }
        leading={
          <ValveDots valveMask={valves} size={compact ? undefined : DOT_SIZE} />
        }
        trailing={
          <IconButton
            icon={Volume2}
            variant="tinted"
            label={t('chart.hear', { pitch })}
            onPress={onPlay}
          />
        }
      />
      {alternates.map(valveMask => (
        <SwitchRow
          key={valveMask}
          title={t('chart.alternate', { valves: formatValveDigits(valveMask) })}
          leading={
            !compact && <ValveDots valveMask={valveMask} size={DOT_SIZE} />
          }
          checked={settings.selectedAlternates[writtenMidi] === valveMask}
          onChange={isEnabled => setAlternate(valveMask, isEnabled)}
        />
      ))}
      {alternates.length === 0 && (
        <Row title={t('chart.noAlternates')} titleColor="textMuted" />
      )}
    </RowGroup>
  );
};
