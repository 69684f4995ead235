import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ControlRow';
import { RowGroup } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
import type { MeasureRange } from '@/types/song';
import { clamp } from '@/utils/clamp';

import { DrillRow } from '../DrillRow';
import type { SetupControls } from '../hooks/usePracticeSetup';

const MAX_DRILL_MEASURE_COUNT = 8;

type MeasureStepperProps = {
  label: string;
  measureIndex: number;
  lastIndex: number;
  onChange: (measureIndex: number) => void;
};

const MeasureStepper = ({
  label,
  measureIndex,
  lastIndex,
  onChange,
}: MeasureStepperProps): ReactNode => (
  <ControlRow title={label}>
    <Stepper
      label={label}
      valueText={String(measureIndex + 1)}
      canDecrease={measureIndex > 0}
      canIncrease={measureIndex < lastIndex}
      onStep={direction => onChange(measureIndex + direction)}
    />
  </ControlRow>
);

type MeasureDrillOptionsProps = {
  controls: SetupControls;
  onDrill: (range: MeasureRange) => void;
};

/** Moving one end of the range pulls the other along when it has to. */
export const MeasureDrillOptions = ({
  controls: { passage, sections },
  onDrill,
}: MeasureDrillOptionsProps): ReactNode => {
  const { t } = useTranslation('practice');
  const lastIndex = sections[sections.length - 1].lastMeasureIndex;
  const [chosenRange, setChosenRange] = useState<MeasureRange | null>(null);
  const range = chosenRange ?? {
    firstMeasureIndex: passage.range.firstMeasureIndex,
    lastMeasureIndex: Math.min(passage.range.firstMeasureIndex + 1, lastIndex),
  };
  const maxDistance = MAX_DRILL_MEASURE_COUNT - 1;
  return (
    <RowGroup>
      <MeasureStepper
        label={t('options.firstMeasure')}
        measureIndex={range.firstMeasureIndex}
        lastIndex={lastIndex}
        onChange={index =>
          setChosenRange({
            firstMeasureIndex: index,
            lastMeasureIndex: clamp(
              range.lastMeasureIndex,
              index,
              index + maxDistance,
            ),
          })
        }
      />
      <MeasureStepper
        label={t('options.lastMeasure')}
        measureIndex={range.lastMeasureIndex}
        lastIndex={lastIndex}
        onChange={index =>
          setChosenRange({
            firstMeasureIndex: clamp(
              range.firstMeasureIndex,
              index - maxDistance,
              index,
            ),
            lastMeasureIndex: index,
          })
        }
      />
      <DrillRow
        title={t('options.startDrill')}
        onPress={() => onDrill(range)}
      />
    </RowGroup>
  );
};
