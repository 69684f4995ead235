import type { ReactNode } from 'react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { AppButton } from './AppButton';
import { StateMessage } from './StateMessage';

type HistoryReadErrorProps = { onRetry: () => void };

export const HistoryReadError = ({
  onRetry,
}: HistoryReadErrorProps): ReactNode => {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <StateMessage
      icon={CircleAlert}
      title={t('readError.title')}
      message={t('readError.message')}
    >
      <AppButton label={t('common:tryAgain')} onPress={() => onRetry()} />
    </StateMessage>
  );
};
