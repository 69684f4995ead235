import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type {
  EngravedNote,
  StaffLayout,
  StaffLine,
} from '@/domain/notation/layoutTypes';
import {
  CREDIT_METER_GAP_DP,
  CREDIT_METER_HEIGHT_DP,
} from '@/domain/notation/metrics';
import { useStyles } from '@/hooks/useStyles';
import { RADII, type AppTheme } from '@/theme/theme';

/** In staff spaces. The box clears an ordinary stem, so it keeps its height from note to note. */
const DEFAULT_TOP_Y = -1.1;
const MIN_HALF_WIDTH = 1.45;
const PADDING_DP = 3;

type CreditMeterProps = { creditFraction: SharedValue<number> };

const CreditMeter = ({ creditFraction }: CreditMeterProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: creditFraction.value }],
  }));
  return (
    <View style={styles.meter}>
      <Animated.View
        testID="credit-meter"
        style={[styles.meterFill, fillStyle]}
      />
    </View>
  );
};

type NoteHighlightProps = {
  note: EngravedNote;
  line: StaffLine;
  layout: StaffLayout;
  /** Accessibility label; `undefined` where a tied note continues from the previous line. */
  label: string | undefined;
  creditFraction: SharedValue<number> | undefined;
};

export const NoteHighlight = ({
  note,
  line,
  layout,
  label,
  creditFraction,
}: NoteHighlightProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const { spaceDp, marginDp } = layout;
  const leftDp = Math.min(
    note.left * spaceDp - PADDING_DP,
    (note.x - MIN_HALF_WIDTH) * spaceDp,
  );
  const rightDp = Math.max(
    note.right * spaceDp + PADDING_DP,
    (note.x + MIN_HALF_WIDTH) * spaceDp,
  );
  const topDp = Math.min(note.top, DEFAULT_TOP_Y) * spaceDp - PADDING_DP;
  return (
    <View
      style={[
        styles.container,
        {
          left: marginDp + leftDp,
          top: line.staffTopDp + topDp,
          width: rightDp - leftDp,
        },
      ]}
    >
      <View
        accessible={label !== undefined}
        role={label === undefined ? undefined : 'img'}
        aria-label={label}
        style={[styles.box, { height: line.labelBottom * spaceDp - topDp }]}
      />
      {creditFraction && <CreditMeter creditFraction={creditFraction} />}
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      gap: CREDIT_METER_GAP_DP,
      pointerEvents: 'none',
    },
    box: {
      borderRadius: 8,
      borderWidth: 1.5,
      borderColor: colors.accentFill,
      backgroundColor: colors.accentTint,
    },
    meter: {
      height: CREDIT_METER_HEIGHT_DP,
      borderRadius: RADII.pill,
      overflow: 'hidden',
      backgroundColor: colors.divider,
    },
    meterFill: {
      flex: 1,
      transformOrigin: 'left',
      backgroundColor: colors.correct,
    },
  });
