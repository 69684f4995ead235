import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { SPACING, type ColorName } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type RowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown muted at the end. */
  value?: string;
  strong?: boolean;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  showChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
};

export const Row = ({
  title,
  subtitle,
  value,
  strong,
  titleColor,
  leading,
  trailing,
  showChevron,
  onPress,
  disabled,
  ...accessibilityProps
}: RowProps): ReactNode => {
  const content = (
    <>
      {leading}
      <View style={[styles.texts, Boolean(value) && styles.textsWithValue]}>
        <View style={styles.shrink}>
          <AppText variant={strong ? 'strong' : 'body'} color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="secondary" color="textMuted" style={styles.shrink}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {showChevron && (
        <AppIcon icon={ChevronRight} color="textMuted" size={18} />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingVertical: SPACING.md },
  // The value moves under the title when both do not fit.
  textsWithValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrink: { flexShrink: 1 },
});
