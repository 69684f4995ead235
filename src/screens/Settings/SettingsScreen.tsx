import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';

import { BackupSection } from './BackupSection';
import { DisplaySection } from './DisplaySection';
import { InstrumentSection } from './InstrumentSection';
import { PurchasesSection } from './PurchasesSection';
import { SoundSection } from './SoundSection';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation(['common', 'settings']);
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title={t('tabs.Settings')} />}>
      <InstrumentSection />
      <SoundSection />
      <DisplaySection />
      <PurchasesSection />
      <BackupSection />
      <RowGroup>
        <Row
          title={t('settings:about.title')}
          showChevron
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </ScreenLayout>
  );
};
