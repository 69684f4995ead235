import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

import {
  getColumnWidth,
  getPointX,
  getValueY,
  listAxisTicks,
  PLOT_HEIGHT,
  splitAtGaps,
  type ChartPoint,
  type Position,
} from './chartGeometry';

const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 3;
/** Narrower columns get no marker, except on clean and selected points. */
const MIN_MARKED_COLUMN_WIDTH = 12;

export type ChartKind = 'line' | 'bar';

type SeriesProps = {
  points: ChartPoint[];
  /** Parallel to `points`. */
  positions: (Position | null)[];
  columnWidth: number;
  baselineY: number;
  selectedIndex: number;
};

const formatPositions = (positions: Position[]): string =>
  positions.map(({ x, y }) => `${x},${y}`).join(' ');

const LineSeries = ({
  points,
  positions,
  columnWidth,
  baselineY,
  selectedIndex,
}: SeriesProps): ReactNode => {
  const { colors } = useAppTheme();
  const getColor = (index: number): string =>
    points[index].isClean ? colors.correct : colors.accentText;
  const plainRadius = columnWidth >= MIN_MARKED_COLUMN_WIDTH ? 3.5 : 0;
  const selected = positions[selectedIndex];
  return (
    <>
      {splitAtGaps(positions).map(run => (
        <Fragment key={run[0].x}>
          <Polygon
            points={formatPositions([
              { x: run[0].x, y: baselineY },
              ...run,
              { x: run[run.length - 1].x, y: baselineY },
            ])}
            fill={colors.accentFill}
            fillOpacity={0.17}
          />
          <Polyline
            points={formatPositions(run)}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Fragment>
      ))}
      {positions.map(
        (position, index) =>
          position && (
            <Circle
              key={index}
              cx={position.x}
              cy={position.y}
              r={
                points[index].isClean
                  ? Math.max(3, plainRadius * 1.5)
                  : plainRadius
              }
              fill={getColor(index)}
            />
          ),
      )}
      {selected && (
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={5}
          fill={colors.card}
          stroke={getColor(selectedIndex)}
          strokeWidth={3}
        />
      )}
    </>
  );
};

const BarSeries = ({
  positions,
  columnWidth,
  baselineY,
  selectedIndex,
}: SeriesProps): ReactNode => {
  const { colors } = useAppTheme();
  const barWidth = Math.min(columnWidth * 0.62, MAX_BAR_WIDTH);
  return positions.map((position, index) => {
    if (!position) {
      return null;
    }
    const height = Math.max(baselineY - position.y, MIN_BAR_HEIGHT);
    return (
      <Rect
        key={index}
        x={position.x - barWidth / 2}
        y={baselineY - height}
        width={barWidth}
        height={height}
        rx={4}
        fill={index === selectedIndex ? colors.accentText : colors.brassDark}
      />
    );
  });
};

type ChartPlotProps = {
  kind: ChartKind;
  points: ChartPoint[];
  axisMaximum: number;
  selectedIndex: number;
  width: number;
};

/** Grid lines, the selection line and the series. */
export const ChartPlot = ({
  kind,
  points,
  axisMaximum,
  selectedIndex,
  width,
}: ChartPlotProps): ReactNode => {
  const { colors } = useAppTheme();
  const Series = kind === 'line' ? LineSeries : BarSeries;
  const getX = (index: number): number =>
    getPointX(index, points.length, width);
  const baselineY = getValueY(0, axisMaximum);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {listAxisTicks(axisMaximum).map(tick => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={getValueY(tick, axisMaximum)}
          y2={getValueY(tick, axisMaximum)}
          stroke={colors.divider}
        />
      ))}
      <Line
        x1={getX(selectedIndex)}
        x2={getX(selectedIndex)}
        y1={getValueY(axisMaximum, axisMaximum)}
        y2={baselineY}
        stroke={colors.staffLine}
        strokeDasharray="2 4"
      />
      <Series
        points={points}
        positions={points.map(({ value }, index) =>
          value === null
            ? null
            : { x: getX(index), y: getValueY(value, axisMaximum) },
        )}
        columnWidth={getColumnWidth(points.length, width)}
        baselineY={baselineY}
        selectedIndex={selectedIndex}
      />
    </Svg>
  );
};
