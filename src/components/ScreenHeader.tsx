import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Without it the header is a tab's large title. */
  onBack?: () => void;
  /** Makes the title a button, marked with a pencil. */
  editAction?: { label: string; onPress: () => void };
  trailing?: ReactNode;
};

export const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  editAction,
  trailing,
}: ScreenHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const texts = (
    <>
      <AppText
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      <View style={styles.subtitleLine}>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        ) : null}
        {editAction && <AppIcon icon={Pencil} color="accentText" size={14} />}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      )}
      {editAction ? (
        <Touchable
          aria-label={editAction.label}
          accessibilityValue={{ text: title }}
          onPress={editAction.onPress}
          style={styles.texts}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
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
  texts: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
});
