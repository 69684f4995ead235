import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SPACING } from '@/theme/theme';
import type { RootStackParams } from '@/types/navigation';

const SECTION_KEYS = {
  terms: [
    'terms.sections.use',
    'terms.sections.yearly',
    'terms.sections.lifetime',
    'terms.sections.expiry',
    'terms.sections.music',
  ],
  privacy: [
    'privacy.sections.tracking',
    'privacy.sections.storage',
    'privacy.sections.microphone',
    'privacy.sections.purchases',
    'privacy.sections.files',
  ],
} as const;

export const LegalScreen = ({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'Legal'>): ReactNode => {
  const { t } = useTranslation('billing');
  const { document } = route.params;
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(`${document}.title`)}
          onBack={navigation.goBack}
        />
      }
    >
      <RowGroup>
        {SECTION_KEYS[document].map(sectionKey => (
          <View key={sectionKey} style={styles.section}>
            <AppText role="heading" variant="strong">
              {t(`${sectionKey}.title`)}
            </AppText>
            <AppText color="textMuted">{t(`${sectionKey}.text`)}</AppText>
          </View>
        ))}
      </RowGroup>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, padding: SPACING.lg },
});
