import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type TextStyle,
} from 'react-native';

import { SPACING } from '@/theme/theme';
import { clamp } from '@/utils/clamp';

import {
  getPointIndex,
  getPointX,
  getValueY,
  listAxisTicks,
  PLOT_HEIGHT,
  type ChartPoint,
} from './chartGeometry';
import { ChartPlot, type ChartKind } from './ChartPlot';
import { AppText } from '../AppText';

const VALUE_AXIS_WIDTH = 32;
const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 18;
const MAX_LABEL_FONT_SCALE = 1.2;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ChartProps = {
  kind: ChartKind;
  /** At least one. */
  points: ChartPoint[];
  axisMaximum: number;
  /** Describes the whole chart to a screen reader. */
  summary: string;
  /** The text above the plot for the selected point. */
  describePoint: (index: number) => { value: string; caption: string };
};

/** Touching the plot selects a point; a screen reader steps through them. */
export const Chart = ({
  kind,
  points,
  axisMaximum,
  summary,
  describePoint,
}: ChartProps): ReactNode => {
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const latestIndex = points
    .map(({ value }) => value !== null)
    .lastIndexOf(true);
  const selectedIndex = clamp(
    touchedIndex ?? latestIndex,
    0,
    points.length - 1,
  );
  const { value, caption } = describePoint(selectedIndex);

  const selectTouchedPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(getPointIndex(nativeEvent.locationX, points.length, width));

  return (
    <View>
      <View style={styles.readout}>
        <AppText variant="metric" tabular>
          {value}
        </AppText>
        <AppText variant="secondary" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={`${value}, ${caption}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setTouchedIndex(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedPoint}
        onResponderMove={selectTouchedPoint}
        style={styles.plot}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <ChartPlot
              kind={kind}
              points={points}
              axisMaximum={axisMaximum}
              selectedIndex={selectedIndex}
              width={width}
            />
            {listAxisTicks(axisMaximum).map(tick => (
              <AxisLabel
                key={tick}
                text={String(tick)}
                style={{
                  top: getValueY(tick, axisMaximum) - LABEL_HEIGHT / 2,
                  left: -LABEL_WIDTH - SPACING.sm,
                  textAlign: 'right',
                }}
              />
            ))}
            {points.map(({ axisLabel }, index) =>
              axisLabel ? (
                <AxisLabel
                  key={index}
                  text={axisLabel}
                  style={{
                    top: PLOT_HEIGHT,
                    left: Math.min(
                      getPointX(index, points.length, width) - LABEL_WIDTH / 2,
                      width + SPACING.lg - LABEL_WIDTH,
                    ),
                    textAlign: 'center',
                  }}
                />
              ) : null,
            )}
          </View>
        )}
      </View>
    </View>
  );
};

type AxisLabelProps = { text: string; style: TextStyle };

const AxisLabel = ({ text, style }: AxisLabelProps): ReactNode => (
  <AppText
    variant="secondary"
    color="textMuted"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    style={[styles.label, style]}
  >
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  readout: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  caption: { flex: 1, textAlign: 'right' },
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginLeft: VALUE_AXIS_WIDTH },
  // `locationX` is relative to the touched view, which must be the plot itself.
  drawing: { flex: 1, pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 11 },
});
