import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroupItem } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Sheet } from '@/components/Sheet';
import { SPACING } from '@/theme/theme';

type LicenseEntry = (typeof licenses)[number];

export const LicensesScreen = (): ReactNode => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <ScreenLayout
      scrolls={false}
      header={
        <ScreenHeader title={t('about.licenses')} onBack={navigation.goBack} />
      }
    >
      <FlatList
        data={licenses}
        keyExtractor={entry => entry.name}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={licenses.length}>
            <Row
              title={item.name}
              subtitle={item.license}
              showChevron={item.text !== ''}
              onPress={item.text ? () => setOpenEntry(item) : undefined}
            />
          </RowGroupItem>
        )}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <AppText variant="secondary" color="textMuted">
            {openEntry.text}
          </AppText>
        </Sheet>
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({ list: { paddingBottom: SPACING.xl } });
