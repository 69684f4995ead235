import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Without it the header is a tab's large title. */
  onBack?: () => void;
  trailing?: ReactNode;
};

export const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
