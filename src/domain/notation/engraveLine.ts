import { clamp } from '@/utils/clamp';

import { isSameTriplet } from './beamGroups';
import { engraveBeam } from './engraveBeam';
import { engraveNote, type PlacedColumn } from './engraveNote';
import { engraveTie } from './engraveTie';
import { engraveTriplet } from './engraveTriplet';
import {
  computeLowerRows,
  DEFAULT_BOTTOM_Y,
  getCrossTop,
  labelNote,
  placeChords,
} from './labelRows';
import { getLabel } from './labels';
import type { EngravedLine, EngravedNote, Shape } from './layoutTypes';
import {
  BARLINE_THICKNESS,
  CAP_HEIGHT_EM,
  FINAL_BARLINE_THICKNESS,
  FINAL_BARLINE_WIDTH,
  STAFF_HEIGHT,
  type StaffScale,
} from './metrics';
import { createBar } from './shapes';
import type { LineHeader } from './signatures';
import { BARLINE_PADDING } from './spacing';

/** Distance from a barline to the following note when the line has room. */
const MAX_BARLINE_PADDING = 1.4;
/** The highest sharp of a key signature. */
const HEADER_TOP = -1.9;
const MEASURE_NUMBER_Y = -1.7;
const BROKEN_TIE_GAP = 0.3;

export type LineContent = {
  /** Empty for a line after the end of the music. */
  placedColumns: PlacedColumn[];
  header: LineHeader;
  /** Where the line's last measure, or part of a measure, ends. */
  musicEndX: number;
  /** Where the staff lines end. */
  endX: number;
  closingBarline: 'none' | 'single' | 'final';
  measureNumber: number | null;
};

const createBarline = (x: number, thickness = BARLINE_THICKNESS): Shape =>
  createBar('barline', x, 0, thickness, STAFF_HEIGHT);

/** The x of the barline before each column; `null` where there is none. */
const placeBarlines = (
  placedColumns: readonly PlacedColumn[],
): (number | null)[] =>
  placedColumns.map((placed, index) => {
    if (index === 0 || !placed.column.startsMeasure) {
      return null;
    }
    const previous = placedColumns[index - 1];
    const leftX = placed.x + placed.geometry.left;
    const gap = leftX - previous.x - previous.geometry.right;
    return leftX - clamp(gap * 0.4, BARLINE_PADDING, MAX_BARLINE_PADDING);
  });

const centerMeasureRests = (
  { placedColumns, header, musicEndX }: LineContent,
  barlineXs: readonly (number | null)[],
): void =>
  placedColumns.forEach((placed, index) => {
    if (!placed.column.head && placed.column.value?.base === 'whole') {
      placed.x =
        ((barlineXs[index] ?? header.endX) +
          (barlineXs[index + 1] ?? musicEndX)) /
        2;
    }
  });

/** Draws the notes into their columns, and returns the beams and triplet signs. */
const engraveColumns = ({
  placedColumns,
  header,
  musicEndX,
}: LineContent): Shape[] => {
  const shapes: Shape[] = [];
  placedColumns.forEach((placed, index) => {
    const { column } = placed;
    engraveNote(placed);
    if (column.beamGroup?.[0] === column) {
      shapes.push(
        ...engraveBeam(
          placedColumns.slice(index, index + column.beamGroup.length),
        ),
      );
    }
    if (index === 0 && column.head && !column.isEventStart) {
      engraveTie(null, placed, header.endX + BROKEN_TIE_GAP);
    }
    if (column.isTiedToNext) {
      engraveTie(
        placed,
        placedColumns[index + 1] ?? null,
        musicEndX - BROKEN_TIE_GAP,
      );
    }
  });

  let tripletStartIndex = 0;
  placedColumns.forEach(({ column }, index) => {
    const next = placedColumns[index + 1];
    if (!next || !isSameTriplet(column, next.column)) {
      if (column.value?.isTriplet) {
        shapes.push(
          ...engraveTriplet(placedColumns.slice(tripletStartIndex, index + 1)),
        );
      }
      tripletStartIndex = index + 1;
    }
  });
  return shapes;
};

export const engraveLine = (
  content: LineContent,
  scale: StaffScale,
): EngravedLine => {
  const { placedColumns, header, musicEndX, closingBarline, measureNumber } =
    content;
  const playheadTicks = placedColumns.map(({ column }) => column.startTick);
  const playheadXs = placedColumns.map(({ beatX }) => beatX);
  if (placedColumns.length > 0) {
    const { startTick, ticks } = placedColumns[placedColumns.length - 1].column;
    playheadTicks.push(startTick + ticks);
    playheadXs.push(musicEndX);
  }

  const barlineXs = placeBarlines(placedColumns);
  const barlines = barlineXs.filter(x => x !== null).map(x => createBarline(x));
  if (closingBarline === 'single') {
    barlines.push(createBarline(musicEndX - BARLINE_THICKNESS));
  }
  centerMeasureRests(content, barlineXs);
  const shapes = header.shapes.concat(engraveColumns(content));
  if (closingBarline === 'final') {
    shapes.push(
      createBarline(musicEndX - FINAL_BARLINE_WIDTH),
      createBarline(
        musicEndX - FINAL_BARLINE_THICKNESS,
        FINAL_BARLINE_THICKNESS,
      ),
    );
  }

  const notesBottom = placedColumns.reduce(
    (bottom, placed) => Math.max(bottom, placed.bottom),
    DEFAULT_BOTTOM_Y,
  );
  const rows = computeLowerRows(notesBottom, scale);
  const { chords: annotations, top: chordsTop } = placeChords(
    placedColumns,
    scale,
  );
  let top = Math.min(HEADER_TOP, chordsTop);
  const notes: EngravedNote[] = [];
  for (const placed of placedColumns) {
    if (placed.column.value) {
      const note = labelNote(placed, rows, scale);
      top = Math.min(top, note.top, getCrossTop(placed.top, scale));
      notes.push(note);
    }
  }
  if (measureNumber !== null) {
    const fontSize = scale.noteNameSize;
    annotations.push({
      label: getLabel(String(measureNumber), 'medium'),
      x: 0,
      y: MEASURE_NUMBER_Y,
      fontSize,
    });
    top = Math.min(top, MEASURE_NUMBER_Y - CAP_HEIGHT_EM * fontSize - scale.dp);
  }

  return {
    headerEndX: header.endX,
    endX: content.endX,
    top,
    bottom: rows.bottom,
    labelBottom: rows.labelBottom,
    shapes,
    barlines,
    annotations,
    notes,
    playheadTicks,
    playheadXs,
  };
};
