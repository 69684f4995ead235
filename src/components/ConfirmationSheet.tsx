import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export const ConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <AppButton
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
    </Sheet>
  );
};
