import { clamp } from '@/utils/clamp';

import {
  getPreferredMeasureCount,
  measureScore,
  type Score,
} from './engraveLines';
import {
  computeLowerRows,
  DEFAULT_BOTTOM_Y,
  DEFAULT_TOP_Y,
  getChordTop,
  getCrossTop,
} from './labelRows';
import type { StaffLayoutOptions } from './layoutTypes';
import { countFewestLines, countMeasures } from './lineBreaks';
import { createStaffScale, type StaffScale } from './metrics';

/** Largest first. */
const SCALES = [9, 8.5, 8, 7.5, 7, 6.5, 6].map(createStaffScale);
/** The size of music being written, and of music that scrolls at any size. */
const REGULAR_SCALE = createStaffScale(8);
/** Replaces the regular size for scrolling music if it saves a tenth of the lines. */
const COMPACT_SCALE = createStaffScale(7);
const MAX_COMPACT_LINE_RATIO = 0.9;
/** A loop of 8 measures, with a remainder of 2 and a pickup. */
const MAX_SINGLE_PAGE_MEASURES = 11;
/** Kept free at the top and bottom of each line's row. */
export const ROW_PADDING_DP = 1;

/** A row that is larger in both directions is zoomed. */
const MAX_UNZOOMED_ROW_DP = { width: 440, height: 145 };
const MAX_ZOOM = 1.75;

export const getZoom = ({
  widthDp,
  heightDp,
  visibleLineCount,
}: StaffLayoutOptions): number =>
  clamp(
    Math.min(
      widthDp / MAX_UNZOOMED_ROW_DP.width,
      heightDp / visibleLineCount / MAX_UNZOOMED_ROW_DP.height,
    ),
    1,
    MAX_ZOOM,
  );

/** Vertical bounds of a line with chord symbols whose notes span `notesTop` to `notesBottom`. */
export const estimateLineBounds = (
  scale: StaffScale,
  notesTop = DEFAULT_TOP_Y,
  notesBottom = DEFAULT_BOTTOM_Y,
): { top: number; bottom: number } => ({
  top: getChordTop(getCrossTop(notesTop, scale), scale),
  bottom: computeLowerRows(notesBottom, scale).bottom,
});

export const getRowHeightDp = (
  bounds: { top: number; bottom: number },
  scale: StaffScale,
): number => (bounds.bottom - bounds.top) * scale.spaceDp + 2 * ROW_PADDING_DP;

const listScalesFittingHeight = ({ columns, options }: Score): StaffScale[] => {
  // The stem of A4 ends one space above the staff.
  let notesTop = -1;
  let notesBottom = DEFAULT_BOTTOM_Y;
  for (const { head } of columns) {
    if (head) {
      notesTop = Math.min(notesTop, head.y - 0.5);
      notesBottom = Math.max(notesBottom, head.y + 0.5);
    }
  }
  const rowHeightDp = options.heightDp / options.visibleLineCount;
  return SCALES.filter(
    (scale, index) =>
      index === SCALES.length - 1 ||
      getRowHeightDp(estimateLineBounds(scale, notesTop, notesBottom), scale) <=
        rowHeightDp,
  );
};

/**
 * The staff sizes to try, largest first. The first shows all of the music if
 * any size does; the others are for lines that prove taller than estimated.
 */
export const listStaffScales = (score: Score): StaffScale[] => {
  const { columns, meter, options } = score;
  const scales = listScalesFittingHeight(score);
  const listScalesUpTo = ({ spaceDp }: StaffScale): StaffScale[] =>
    scales.filter(scale => scale.spaceDp <= spaceDp);
  if (options.ending === 'open') {
    return listScalesUpTo(REGULAR_SCALE);
  }

  const measureCount = countMeasures(columns, 0, columns.length, meter);
  const countLines = (scale: StaffScale): number =>
    countFewestLines(measureScore(score, scale));
  const fitsOnePage = (scale: StaffScale): boolean =>
    countLines(scale) <= options.visibleLineCount;
  if (
    measureCount <= MAX_SINGLE_PAGE_MEASURES &&
    fitsOnePage(scales[scales.length - 1])
  ) {
    return scales.slice(scales.findIndex(fitsOnePage));
  }
  if (options.isSingleLine) {
    return scales.slice(-1);
  }

  const compactLineCount = Math.max(
    countLines(COMPACT_SCALE),
    measureCount / getPreferredMeasureCount(options),
  );
  return listScalesUpTo(
    compactLineCount <= countLines(REGULAR_SCALE) * MAX_COMPACT_LINE_RATIO
      ? COMPACT_SCALE
      : REGULAR_SCALE,
  );
};
