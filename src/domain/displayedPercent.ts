/** Absorbs binary rounding: 29 / 50 * 100 evaluates to 57.99999999999999. */
const ROUNDING_TOLERANCE = 1e-9;

/** Rounds down, so that 100 always means a clean run. */
export const getDisplayedPercent = (percent: number): number =>
  Math.floor(percent + ROUNDING_TOLERANCE);
