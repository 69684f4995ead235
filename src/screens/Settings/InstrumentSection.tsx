import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ControlRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useInstrumentName } from '@/hooks/useInstrumentName';
import { useSettings } from '@/store/SettingsContext';
import { BUTTON_SIZES, INSTRUMENTS } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';

export const InstrumentSection = (): ReactNode => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  const getInstrumentName = useInstrumentName();
  const alternateCount = Object.keys(settings.selectedAlternates).length;
  return (
    <>
      <SectionLabel title={t('sections.instrument')} />
      <RowGroup>
        <ChoiceRow
          title={t('instrument')}
          options={INSTRUMENTS.map(value => ({
            value,
            label: getInstrumentName(value),
          }))}
          value={settings.instrument}
          onChange={instrument => updateSettings({ instrument })}
        />
        <Row
          title={t('chart.title')}
          subtitle={t('chart.summary')}
          value={
            alternateCount > 0
              ? t('chart.alternateCount', { count: alternateCount })
              : undefined
          }
          showChevron
          onPress={() => navigation.navigate('FingeringChart')}
        />
        <ControlRow title={t('valveSize')}>
          <SegmentedControl
            label={t('valveSize')}
            options={BUTTON_SIZES.map(value => ({
              value,
              label: t(`valveSizeLetters.${value}`),
              accessibilityLabel: t(`valveSizes.${value}`),
            }))}
            value={settings.buttonSize}
            onChange={buttonSize => updateSettings({ buttonSize })}
          />
        </ControlRow>
      </RowGroup>
    </>
  );
};
