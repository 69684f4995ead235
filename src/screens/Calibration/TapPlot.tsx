import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  CALIBRATION_CLICK_COUNT,
  MAX_TAP_OFFSET_MS,
  MIN_TAP_OFFSET_MS,
  type CalibrationTap,
} from '@/domain/calibration/evaluateTaps';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

const AXIS_OFFSETS_MS = [0, 100, 200, 300, 400];
const PLOT_HEIGHT = { portrait: 140, landscape: 84 };
const DOT_SIZE = 8;
const MARKER_WIDTH = 3;
const AXIS_LABEL_WIDTH = 40;

const getLeft = (offsetMs: number): DimensionValue =>
  `${((offsetMs - MIN_TAP_OFFSET_MS) / (MAX_TAP_OFFSET_MS - MIN_TAP_OFFSET_MS)) * 100}%`;

const getTop = (clickIndex: number): DimensionValue =>
  `${((clickIndex + 1) / (CALIBRATION_CLICK_COUNT + 1)) * 100}%`;

type TapPlotProps = {
  taps: readonly CalibrationTap[];
  measuredOffsetMs: number | null;
};

/** One dot for each tap: its offset from left to right, and its click from top to bottom. */
export const TapPlot = ({
  taps,
  measuredOffsetMs,
}: TapPlotProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const height = PLOT_HEIGHT[useIsLandscape() ? 'landscape' : 'portrait'];
  return (
    <View aria-hidden style={styles.figure}>
      <View style={[styles.plot, { height }]}>
        {AXIS_OFFSETS_MS.map(offsetMs => (
          <View
            key={offsetMs}
            style={[styles.gridLine, { left: getLeft(offsetMs) }]}
          />
        ))}
        {measuredOffsetMs !== null && (
          <View style={[styles.marker, { left: getLeft(measuredOffsetMs) }]} />
        )}
        {taps.map(({ clickIndex, offsetMs }, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { left: getLeft(offsetMs), top: getTop(clickIndex) },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_OFFSETS_MS.map(offsetMs => (
          <AppText
            key={offsetMs}
            variant="small"
            color="textMuted"
            centered
            maxFontSizeMultiplier={1.2}
            style={[styles.axisLabel, { left: getLeft(offsetMs) }]}
          >
            {offsetMs}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    figure: { alignSelf: 'stretch', gap: SPACING.xs },
    plot: {
      borderRadius: RADII.control,
      backgroundColor: colors.background,
    },
    gridLine: {
      position: 'absolute',
      width: 1,
      height: '100%',
      backgroundColor: colors.divider,
    },
    marker: {
      position: 'absolute',
      width: MARKER_WIDTH,
      height: '100%',
      marginLeft: -MARKER_WIDTH / 2,
      backgroundColor: colors.correct,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      margin: -DOT_SIZE / 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.accentText,
    },
    axis: { height: SPACING.lg },
    axisLabel: {
      position: 'absolute',
      width: AXIS_LABEL_WIDTH,
      marginLeft: -AXIS_LABEL_WIDTH / 2,
    },
  });
