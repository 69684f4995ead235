import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';

export const LegalLinks = (): ReactNode => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(document => (
        <Touchable
          key={document}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('Legal', { document })}
        >
          <AppText variant="secondary" color="textMuted" style={styles.label}>
            {t(`${document}.link`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  label: { textDecorationLine: 'underline' },
});
