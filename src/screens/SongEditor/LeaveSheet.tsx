import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';

type LeaveSheetProps = {
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

export const LeaveSheet = ({
  onSave,
  onDiscard,
  onClose,
}: LeaveSheetProps): ReactNode => {
  const { t } = useTranslation('editor');
  return (
    <Sheet
      title={t('leave.title')}
      onClose={onClose}
      footer={
        <>
          <AppButton label={t('saveSong')} onPress={onSave} />
          <AppButton
            label={t('leave.discard')}
            variant="secondary"
            onPress={onDiscard}
          />
          <AppButton label={t('leave.stay')} variant="text" onPress={onClose} />
        </>
      }
    >
      <AppText color="textMuted">{t('leave.message')}</AppText>
    </Sheet>
  );
};
