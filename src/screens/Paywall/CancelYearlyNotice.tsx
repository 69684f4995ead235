import type { ReactNode } from 'react';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { Panel } from '@/components/Panel';
import { StateMessage } from '@/components/StateMessage';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';

type CancelYearlyNoticeProps = { onDone: () => void };

export const CancelYearlyNotice = ({
  onDone,
}: CancelYearlyNoticeProps): ReactNode => {
  const { t } = useTranslation('billing');
  const { openSubscriptionSettings } = usePurchaseActions();
  return (
    <Panel padded={false}>
      <StateMessage
        icon={CalendarX}
        title={t('cancelYearly.title')}
        message={t('cancelYearly.message')}
      >
        <AppButton
          label={t('manageSubscription')}
          onPress={openSubscriptionSettings}
        />
        <AppButton
          label={t('done', { ns: 'common' })}
          variant="secondary"
          onPress={onDone}
        />
      </StateMessage>
    </Panel>
  );
};
