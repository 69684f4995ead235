import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/useAppTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/theme';

type ScreenLayoutProps = PropsWithChildren<{
  header?: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
  /** Set to false when `children` contain a `FlatList` or fill the screen. */
  scrolls?: boolean;
  /** Removes the width limit. */
  fullWidth?: boolean;
}>;

/** Background, safe area, margins and scrolling of a screen. */
export const ScreenLayout = ({
  header,
  footer,
  scrolls = true,
  fullWidth,
  children,
}: ScreenLayoutProps): ReactNode => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const column = [styles.column, !fullWidth && styles.limitedWidth];
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + SPACING.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {header ? <View style={[column, styles.header]}>{header}</View> : null}
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.screen]}>{children}</View>
      )}
      {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  header: { paddingBottom: SPACING.sm },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
