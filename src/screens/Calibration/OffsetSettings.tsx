import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioRouteControl } from '@/components/AudioRouteControl';
import { ControlRow } from '@/components/ControlRow';
import { RowGroup } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
import {
  LATENCY_OFFSET_STEP_MS,
  normalizeLatencyOffset,
} from '@/domain/calibration/evaluateTaps';
import { MAX_LATENCY_OFFSET_MS } from '@/domain/limits';
import { useLatencyOffset } from '@/hooks/useLatencyOffset';

export const OffsetSettings = (): ReactNode => {
  const { t } = useTranslation('calibration');
  const { offsetMs, setOffsetMs } = useLatencyOffset();
  return (
    <RowGroup>
      <AudioRouteControl />
      <ControlRow title={t('delay')}>
        <Stepper
          label={t('delay')}
          valueText={t('milliseconds', { value: offsetMs })}
          canDecrease={offsetMs > 0}
          canIncrease={offsetMs < MAX_LATENCY_OFFSET_MS}
          onStep={direction =>
            setOffsetMs(
              normalizeLatencyOffset(
                offsetMs + direction * LATENCY_OFFSET_STEP_MS,
              ),
            )
          }
        />
      </ControlRow>
    </RowGroup>
  );
};
