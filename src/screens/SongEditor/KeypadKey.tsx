import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import type { GlyphName } from '@/assets/notation/glyphs';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { MusicGlyph } from '@/components/staff/MusicGlyph';
import { Touchable } from '@/components/Touchable';
import { useStyles } from '@/hooks/useStyles';
import { RADII, TOUCH_TARGET_SIZE, type AppTheme } from '@/theme/theme';

/** The drawn keys are this far inside their touch targets, which adjoin. */
export const KEY_INSET_DP = 3;

/** Symbols that are small on a staff are enlarged to read as keys. */
const GLYPH_SIZES_DP: Partial<Record<GlyphName, number>> = {
  augmentationDot: 56,
  textTie: 56,
  tuplet3: 44,
  accidentalFlat: 34,
  accidentalNatural: 34,
  accidentalSharp: 34,
};

export type KeypadKeyProps = {
  /** Accessibility label. */
  label: string;
  /** A key shows either `glyph`, or `icon` and `text` side by side. */
  glyph?: GlyphName;
  /** Draws an augmentation dot after `glyph`. */
  isDotted?: boolean;
  icon?: LucideIcon;
  text?: string;
  /** `radio` makes the key one of several exclusive choices. */
  role?: 'button' | 'radio';
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Share of the row's width. */
  width: ViewStyle['width'];
};

export const KeypadKey = ({
  label,
  glyph,
  isDotted,
  icon,
  text,
  role = 'button',
  isActive,
  disabled,
  onPress,
  width,
}: KeypadKeyProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const color = isActive ? 'onAccentFill' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'radio'
        ? { 'aria-checked': isActive }
        : { 'aria-selected': isActive })}
      disabled={disabled}
      onPress={onPress}
      style={[styles.touchTarget, { width }]}
    >
      <View style={[styles.key, isActive && styles.activeKey]}>
        {glyph && (
          <View style={styles.glyph}>
            <MusicGlyph
              name={glyph}
              size={GLYPH_SIZES_DP[glyph]}
              color={color}
            />
          </View>
        )}
        {isDotted && (
          <View style={styles.dot}>
            <MusicGlyph name="augmentationDot" color={color} />
          </View>
        )}
        {icon && <AppIcon icon={icon} color={color} size={18} />}
        {text ? (
          <AppText
            variant={icon ? 'secondaryStrong' : 'strong'}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.5}
            style={styles.text}
          >
            {text}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    touchTarget: { minHeight: TOUCH_TARGET_SIZE, padding: KEY_INSET_DP },
    key: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: colors.control,
    },
    activeKey: { backgroundColor: colors.accentFill },
    glyph: { position: 'absolute' },
    dot: {
      position: 'absolute',
      transform: [{ translateX: 11 }, { translateY: 9 }],
    },
    text: { flexShrink: 1 },
  });
