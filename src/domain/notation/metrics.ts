/** Engraving dimensions, in staff spaces unless the name ends in `DP`. */
import { GLYPHS } from '@/assets/notation/glyphs';
import { clamp } from '@/utils/clamp';

export const STAFF_HEIGHT = 4;
export const MIDDLE_LINE_Y = 2;

export const STAFF_LINE_THICKNESS = 0.12;
export const BARLINE_THICKNESS = 0.16;
export const FINAL_BARLINE_THICKNESS = 0.5;
export const FINAL_BARLINE_WIDTH = 1.05;
export const LEDGER_THICKNESS = 0.16;
export const LEDGER_OVERHANG = 0.32;
export const STEM_THICKNESS = 0.14;
export const STEM_LENGTH = 3.5;
export const TIE_THICKNESS = 0.2;

export const HEAD_HALF_WIDTH = GLYPHS.noteheadBlack.right / 2;
export const ACCIDENTAL_GAP = 0.22;
export const DOT_GAP = 0.35;

export const CROSS_SIZE_DP = 7;
export const CREDIT_METER_GAP_DP = 2;
export const CREDIT_METER_HEIGHT_DP = 4;

/** Inter's capital and digit height. */
export const CAP_HEIGHT_EM = 0.73;

const MIN_LABEL_SIZE_DP = 11;

/** Sizes that do not scale in proportion to the staff, in staff spaces. */
export type StaffScale = {
  spaceDp: number;
  /** The length of 1 dp. */
  dp: number;
  fingeringSize: number;
  noteNameSize: number;
  chordSize: number;
};

export const createStaffScale = (spaceDp: number): StaffScale => {
  const getFontSize = (spaces: number, maxSizeDp: number): number =>
    clamp(Math.round(spaces * spaceDp), MIN_LABEL_SIZE_DP, maxSizeDp) / spaceDp;
  return {
    spaceDp,
    dp: 1 / spaceDp,
    fingeringSize: getFontSize(1.85, 15),
    noteNameSize: getFontSize(1.3, 12),
    chordSize: getFontSize(1.6, 13),
  };
};
