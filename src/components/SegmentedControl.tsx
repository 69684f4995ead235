import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type AppTheme,
} from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;
/** At a larger scale, three segments break their words on a 360 dp screen. */
const MAX_FONT_SCALE = 1.4;

type SegmentedControlProps<Value> = {
  /** Accessibility label of the group. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode => {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isChecked && styles.checkedSegment]}>
              <AppText
                variant="secondaryStrong"
                color={isChecked ? 'text' : 'textMuted'}
                centered
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      maxWidth: '100%',
      paddingHorizontal: TRACK_INSET,
    },
    // The drawn track is lower than the touch targets.
    track: {
      position: 'absolute',
      top: TRACK_INSET,
      bottom: TRACK_INSET,
      left: 0,
      right: 0,
      borderRadius: RADII.control,
      backgroundColor: colors.control,
    },
    touchTarget: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: TOUCH_TARGET_SIZE,
      minHeight: TOUCH_TARGET_SIZE,
      paddingVertical: TRACK_INSET * 2,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.control - TRACK_INSET,
    },
    checkedSegment: { backgroundColor: colors.controlSelected },
  });
