import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

type IconTileProps = {
  /** An icon, or a short text such as a note name. */
  content: LucideIcon | string;
  muted?: boolean;
};

/** The decorative square at the start of a list row. */
export const IconTile = ({ content, muted }: IconTileProps): ReactNode => {
  const { colors } = useAppTheme();
  const color = muted ? 'textMuted' : 'accentText';
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: muted ? colors.control : colors.accentTint },
      ]}
    >
      {typeof content === 'string' ? (
        <AppText
          variant={content.length > 3 ? 'secondaryStrong' : 'strong'}
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {content}
        </AppText>
      ) : (
        <AppIcon icon={content} color={color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
