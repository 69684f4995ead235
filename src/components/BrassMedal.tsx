import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { GradientFill } from './GradientFill';

type BrassMedalProps = { icon: LucideIcon; size?: number; muted?: boolean };

/** The decorative disc of a badge or a streak. */
export const BrassMedal = ({
  icon,
  size = 46,
  muted,
}: BrassMedalProps): ReactNode => {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.control },
      ]}
    >
      {!muted && <GradientFill from="brassLight" to="brassDark" />}
      <View>
        <AppIcon
          icon={icon}
          color={muted ? 'textMuted' : 'onAccentFill'}
          size={Math.round(size * 0.48)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
