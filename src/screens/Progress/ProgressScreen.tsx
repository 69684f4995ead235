import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { Panel } from '@/components/Panel';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StateMessage } from '@/components/StateMessage';
import { useHistory } from '@/store/HistoryContext';

import { BadgeGrid } from './BadgeGrid';
import { StreakCard } from './StreakCard';
import { TrendSection } from './TrendSection';
import { WeakestChanges } from './WeakestChanges';

export const ProgressScreen = (): ReactNode => {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const { totals } = useHistory();
  return (
    <ScreenLayout header={<ScreenHeader title={t('common:tabs.Progress')} />}>
      {totals.attemptCount > 0 ? (
        <>
          <TrendSection header={<StreakCard />} />
          <WeakestChanges />
        </>
      ) : (
        <Panel padded={false}>
          <StateMessage
            icon={ChartLine}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <AppButton
              label={t('empty.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
            />
          </StateMessage>
        </Panel>
      )}
      <BadgeGrid />
    </ScreenLayout>
  );
};
