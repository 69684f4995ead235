import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ControlRow';
import { RowGroup } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { TEMPO_STEP_BPM } from '@/domain/limits';

import { useFormatMeasureRange } from '../hooks/usePracticeLabels';
import type { SetupControls } from '../hooks/usePracticeSetup';

type LoopOptionsProps = { controls: SetupControls };

/** These apply only to a loop, so choosing one turns the loop on. */
export const LoopOptions = ({
  controls: { setup, sections, updateSetup },
}: LoopOptionsProps): ReactNode => {
  const { t } = useTranslation(['practice', 'common']);
  const formatMeasureRange = useFormatMeasureRange();
  const { sectionIndex, isLooping } = setup;
  return (
    <RowGroup>
      {sections.length > 1 && (
        <ControlRow title={t('options.section')}>
          <Stepper
            label={t('options.section')}
            valueText={formatMeasureRange(sections[sectionIndex])}
            canDecrease={sectionIndex > 0}
            canIncrease={sectionIndex < sections.length - 1}
            onStep={direction =>
              updateSetup({
                sectionIndex: sectionIndex + direction,
                isLooping: true,
              })
            }
          />
        </ControlRow>
      )}
      <SwitchRow
        title={t('options.raiseTempo')}
        subtitle={t('options.raiseTempoHint', {
          tempo: t('common:bpm', { value: TEMPO_STEP_BPM }),
        })}
        checked={setup.raisesTempoWhenClean}
        onChange={checked =>
          updateSetup({
            raisesTempoWhenClean: checked,
            isLooping: isLooping || checked,
          })
        }
      />
      <SwitchRow
        title={t('options.changeKey')}
        subtitle={t('options.changeKeyHint')}
        checked={setup.changesKeyWhenClean}
        onChange={checked =>
          updateSetup({
            changesKeyWhenClean: checked,
            isLooping: isLooping || checked,
          })
        }
      />
    </RowGroup>
  );
};
