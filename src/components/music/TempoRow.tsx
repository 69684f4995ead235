import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ControlRow';
import { Stepper } from '@/components/Stepper';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, TEMPO_STEP_BPM } from '@/domain/limits';
import { clamp } from '@/utils/clamp';

type TempoRowProps = { tempoBpm: number; onChange: (tempoBpm: number) => void };

export const TempoRow = ({ tempoBpm, onChange }: TempoRowProps): ReactNode => {
  const { t } = useTranslation(['transcribe', 'common']);
  return (
    <ControlRow title={t('pickers.tempo')}>
      <Stepper
        label={t('pickers.tempo')}
        valueText={t('common:bpm', { value: tempoBpm })}
        canDecrease={tempoBpm > MIN_TEMPO_BPM}
        canIncrease={tempoBpm < MAX_TEMPO_BPM}
        onStep={direction =>
          onChange(
            clamp(
              tempoBpm + direction * TEMPO_STEP_BPM,
              MIN_TEMPO_BPM,
              MAX_TEMPO_BPM,
            ),
          )
        }
      />
    </ControlRow>
  );
};
