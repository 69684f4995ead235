import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import type { TakeSetup } from '@/domain/transcription/take';
import { useInstrumentName } from '@/hooks/useInstrumentName';
import { useSettings } from '@/store/SettingsContext';

type TranscribeHeaderProps = { setup?: TakeSetup; trailing?: ReactNode };

export const TranscribeHeader = ({
  setup,
  trailing,
}: TranscribeHeaderProps): ReactNode => {
  const { t } = useTranslation(['transcribe', 'common']);
  const navigation = useNavigation();
  const { instrument } = useSettings().settings;
  const getInstrumentName = useInstrumentName();
  return (
    <ScreenHeader
      title={t('title')}
      subtitle={
        setup &&
        [
          getInstrumentName(instrument),
          t('common:bpm', { value: setup.tempoBpm }),
          setup.timeSig,
        ].join(' · ')
      }
      onBack={navigation.goBack}
      trailing={trailing}
    />
  );
};
