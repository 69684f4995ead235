import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStyles } from '@/hooks/useStyles';
import { SPACING, TOUCH_TARGET_SIZE, type AppTheme } from '@/theme/theme';
import type { TabParams } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Library,
  Progress: ChartColumn,
  Settings,
};

export const AppTabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const isLandscape = useIsLandscape();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        const selectTab = (): void => {
          // A stack inside the selected tab returns to its first screen on this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={selectTab}
            style={[styles.tab, isLandscape && styles.landscapeTab]}
          >
            <AppIcon icon={TAB_ICONS[name]} color={color} size={22} />
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    tab: {
      flex: 1,
      minHeight: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
    },
    landscapeTab: { flexDirection: 'row', gap: SPACING.sm },
  });
