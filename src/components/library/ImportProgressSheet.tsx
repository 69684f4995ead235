import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportProgress } from '@/hooks/useSongImport';

import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';

export const ImportProgressSheet = ({
  stage,
  fraction,
  cancel,
}: ImportProgress): ReactNode => {
  const { t } = useTranslation(['library', 'common']);
  const handleCancel = (): void => cancel?.();
  return (
    <Sheet
      title={t('import.title')}
      onClose={handleCancel}
      footer={
        <AppButton
          label={t('common:cancel')}
          variant="secondary"
          disabled={!cancel}
          onPress={handleCancel}
        />
      }
    >
      <AppText color="textMuted">{t(`import.${stage}`)}</AppText>
      <ProgressBar fraction={fraction} label={t('import.title')} />
    </Sheet>
  );
};
