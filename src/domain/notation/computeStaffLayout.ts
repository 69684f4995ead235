import type { Music } from '@/types/song';
import { clamp } from '@/utils/clamp';

import { assignBeamGroups } from './beamGroups';
import { buildColumns, type Column } from './columns';
import { engraveLines, MARGIN_DP, type Score } from './engraveLines';
import type {
  EngravedLine,
  StaffLayout,
  StaffLayoutOptions,
  StaffLine,
} from './layoutTypes';
import {
  CREDIT_METER_GAP_DP,
  CREDIT_METER_HEIGHT_DP,
  HEAD_HALF_WIDTH,
  type StaffScale,
} from './metrics';
import { measureColumn } from './noteGeometry';
import { findTickLineIndex } from './scrolling';
import { engraveHeader } from './signatures';
import {
  estimateLineBounds,
  getRowHeightDp,
  getZoom,
  listStaffScales,
  ROW_PADDING_DP,
} from './staffSize';
import { METERS } from '../music/ticks';
import { getWrittenKey, type Key } from '../theory/keys';

/** Added above a tall line when its row has room. */
const PREFERRED_TOP_GAP_DP = 5;

const buildScore = (
  music: Music,
  key: Key,
  options: StaffLayoutOptions,
): Score => {
  const meter = METERS[music.timeSig];
  const columns = buildColumns(music, key, options);
  assignBeamGroups(columns, meter);
  return {
    columns,
    geometries: columns.map(measureColumn),
    meter,
    firstHeader: engraveHeader(
      key.fifths,
      options.hidesTimeSignature ? null : music.timeSig,
    ),
    header: engraveHeader(key.fifths, null),
    options: { ...options, ending: options.ending ?? 'final' },
  };
};

/** Engraves at the first size whose lines fit `rowHeightDp`, or else at the smallest. */
const engraveAtFittingScale = (
  score: Score,
  rowHeightDp: number,
): { scale: StaffScale; lines: EngravedLine[] } => {
  const scales = listStaffScales(score);
  for (let index = 0; ; index++) {
    const scale = scales[index];
    const lines = engraveLines(score, scale);
    if (
      index === scales.length - 1 ||
      lines.every(line => getRowHeightDp(line, scale) <= rowHeightDp)
    ) {
      return { scale, lines };
    }
  }
};

/** The credit meter and the padding under it are left out: they may reach into the next row rather than cost a line. */
const getMinRowHeightDp = (
  lines: readonly EngravedLine[],
  scale: StaffScale,
): number =>
  lines.reduce(
    (heightDp, { top, labelBottom }) =>
      Math.max(heightDp, ROW_PADDING_DP + (labelBottom - top) * scale.spaceDp),
    0,
  );

/** Spaces the staves evenly, and moves one only if its notes would leave its row. */
const positionLines = (
  lines: readonly EngravedLine[],
  scale: StaffScale,
  lineHeightDp: number,
): StaffLine[] => {
  const { spaceDp } = scale;
  const { top, bottom } = estimateLineBounds(scale);
  // The credit meter is usually absent, so it does not count as visible height.
  const centeredTopDp =
    (lineHeightDp -
      (top + bottom) * spaceDp +
      CREDIT_METER_GAP_DP +
      CREDIT_METER_HEIGHT_DP) /
    2;
  return lines.map(line => {
    const slackDp = Math.max(0, lineHeightDp - getRowHeightDp(line, scale));
    const minTopDp = ROW_PADDING_DP - line.top * spaceDp;
    const staffTopDp = clamp(
      centeredTopDp,
      minTopDp + Math.min(slackDp, PREFERRED_TOP_GAP_DP),
      minTopDp + slackDp,
    );
    return { ...line, staffTopDp };
  });
};

const listEventLineIndexes = (lines: readonly EngravedLine[]): number[] => {
  const lineIndexes: number[] = [];
  lines.forEach((line, lineIndex) => {
    for (const note of line.notes) {
      lineIndexes[note.eventIndex] ??= lineIndex;
    }
  });
  return lineIndexes;
};

/** The cursor stands on the blank after the last event, or else before the last barline. */
const locateCursor = (
  columns: readonly Column[],
  lines: readonly EngravedLine[],
): StaffLayout['cursor'] => {
  let columnIndex = columns.length;
  while (columnIndex > 0 && !columns[columnIndex - 1].value) {
    columnIndex -= 1;
  }
  const isAtEnd = columnIndex === columns.length;
  const { startTick } = columns[isAtEnd ? columnIndex - 1 : columnIndex];
  const lineIndex = findTickLineIndex(lines, startTick);
  const { playheadTicks, playheadXs } = lines[lineIndex];
  const x = isAtEnd
    ? playheadXs[playheadXs.length - 1] - HEAD_HALF_WIDTH
    : playheadXs[playheadTicks.indexOf(startTick)];
  return { lineIndex, x };
};

const layOutUnzoomed = (
  music: Music,
  options: StaffLayoutOptions,
): StaffLayout => {
  const key = getWrittenKey(music, options.transpose ?? 0);
  const score = buildScore(music, key, options);
  const { heightDp, visibleLineCount } = options;
  const rowHeightDp = heightDp / visibleLineCount;
  const { scale, lines } = engraveAtFittingScale(score, rowHeightDp);

  const lineHeightDp = Math.max(rowHeightDp, getMinRowHeightDp(lines, scale));
  if (lineHeightDp > rowHeightDp && visibleLineCount > 1) {
    return layOutUnzoomed(music, {
      ...options,
      visibleLineCount: visibleLineCount - 1,
    });
  }
  return {
    spaceDp: scale.spaceDp,
    marginDp: MARGIN_DP,
    lineHeightDp,
    visibleLineCount,
    lines: positionLines(lines, scale, lineHeightDp),
    eventLineIndexes: listEventLineIndexes(lines),
    cursor: locateCursor(score.columns, lines),
    key,
  };
};

/** Engraves `music` into lines that fit a viewport. A tablet's is laid out as a smaller one and enlarged. */
export const computeStaffLayout = (
  music: Music,
  options: StaffLayoutOptions,
): StaffLayout => {
  const zoom = getZoom(options);
  const layout = layOutUnzoomed(music, {
    ...options,
    widthDp: options.widthDp / zoom,
    heightDp: options.heightDp / zoom,
  });
  return {
    ...layout,
    spaceDp: layout.spaceDp * zoom,
    marginDp: layout.marginDp * zoom,
    lineHeightDp: layout.lineHeightDp * zoom,
    lines: layout.lines.map(line => ({
      ...line,
      staffTopDp: line.staffTopDp * zoom,
    })),
  };
};
