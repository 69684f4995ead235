import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ControlRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useSettings } from '@/store/SettingsContext';
import {
  APPEARANCES,
  LANGUAGES,
  NOTE_NAME_STYLES,
  type NoteNameStyle,
} from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';

/** The same in every language, since each sample shows its own style. */
const NOTE_NAME_SAMPLES: Record<NoteNameStyle, string> = {
  letters: 'A B C',
  german: 'A H C',
  solfege: 'La Si Do',
};

export const DisplaySection = (): ReactNode => {
  const { t } = useTranslation('settings');
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <SectionLabel title={t('sections.display')} />
      <RowGroup>
        <ControlRow title={t('noteNames')}>
          <SegmentedControl
            label={t('noteNames')}
            options={NOTE_NAME_STYLES.map(value => ({
              value,
              label: NOTE_NAME_SAMPLES[value],
              accessibilityLabel: t(`noteNameStyles.${value}`),
            }))}
            value={settings.noteNames}
            onChange={noteNames => updateSettings({ noteNames })}
          />
        </ControlRow>
        <ChoiceRow
          title={t('language')}
          options={[
            { value: null, label: t('deviceLanguage') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={settings.language}
          onChange={language => updateSettings({ language })}
        />
        <ChoiceRow
          title={t('appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`appearances.${value}`),
          }))}
          value={settings.appearance}
          onChange={appearance => updateSettings({ appearance })}
        />
      </RowGroup>
    </>
  );
};
