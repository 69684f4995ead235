import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/store/SettingsContext';
import { AUDIO_ROUTES } from '@/types/settings';

import { ControlRow } from './ControlRow';
import { SegmentedControl } from './SegmentedControl';

/** A row for a `RowGroup` that selects which calibrated offset applies. */
export const AudioRouteControl = (): ReactNode => {
  const { t } = useTranslation('calibration');
  const { settings, updateSettings } = useSettings();
  return (
    <ControlRow title={t('route.label')}>
      <SegmentedControl
        label={t('route.label')}
        options={AUDIO_ROUTES.map(route => ({
          value: route,
          label: t(`route.${route}`),
        }))}
        value={settings.audioRoute}
        onChange={audioRoute => updateSettings({ audioRoute })}
      />
    </ControlRow>
  );
};
