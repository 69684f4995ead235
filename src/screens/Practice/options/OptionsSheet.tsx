import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioRouteControl } from '@/components/AudioRouteControl';
import { ControlRow } from '@/components/ControlRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useLatencyOffset } from '@/hooks/useLatencyOffset';
import { useSettings } from '@/store/SettingsContext';
import { FINGERING_HINT_MODES } from '@/types/settings';
import type { MeasureRange } from '@/types/song';

import { LoopOptions } from './LoopOptions';
import { MeasureDrillOptions } from './MeasureDrillOptions';
import type { SetupControls } from '../hooks/usePracticeSetup';

type OptionsSheetProps = {
  controls: SetupControls;
  onDrillMeasures: (range: MeasureRange) => void;
  onCalibrate: () => void;
  onClose: () => void;
};

export const OptionsSheet = ({
  controls,
  onDrillMeasures,
  onCalibrate,
  onClose,
}: OptionsSheetProps): ReactNode => {
  const { t } = useTranslation(['practice', 'calibration']);
  const { settings, updateSettings } = useSettings();
  const { offsetMs } = useLatencyOffset();
  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      <RowGroup>
        <SwitchRow
          title={t('learnMode')}
          subtitle={t('options.learnHint')}
          checked={controls.setup.isLearning}
          onChange={isLearning => controls.updateSetup({ isLearning })}
        />
        <ControlRow title={t('options.hints')}>
          <SegmentedControl
            label={t('options.hints')}
            options={FINGERING_HINT_MODES.map(mode => ({
              value: mode,
              label: t(`options.hintModes.${mode}`),
            }))}
            value={settings.fingeringHints}
            onChange={fingeringHints => updateSettings({ fingeringHints })}
          />
        </ControlRow>
        <SwitchRow
          title={t('options.noteNames')}
          checked={settings.showNoteNames}
          onChange={showNoteNames => updateSettings({ showNoteNames })}
        />
        <SwitchRow
          title={t('options.leftHanded')}
          checked={settings.leftHanded}
          onChange={leftHanded => updateSettings({ leftHanded })}
        />
      </RowGroup>

      <SectionLabel title={t('loop')} />
      <LoopOptions controls={controls} />

      <SectionLabel title={t('options.repeatMeasures')} />
      <MeasureDrillOptions controls={controls} onDrill={onDrillMeasures} />

      <SectionLabel title={t('options.timing')} />
      <RowGroup>
        <AudioRouteControl />
        <Row
          showChevron
          title={t('result.calibrate')}
          value={t('calibration:milliseconds', { value: offsetMs })}
          onPress={onCalibrate}
        />
      </RowGroup>
    </Sheet>
  );
};
