import { MAX_LATENCY_OFFSET_MS } from '@/domain/limits';
import { clamp } from '@/utils/clamp';
import { getMedian } from '@/utils/median';

/** Slow enough that a tap 400 ms late is not taken for an early tap on the next click. */
export const CALIBRATION_TEMPO_BPM = 80;
export const CALIBRATION_MEASURE_COUNT = 3;
export const CALIBRATION_CLICK_COUNT = CALIBRATION_MEASURE_COUNT * 4;
export const LATENCY_OFFSET_STEP_MS = 10;

const CLICK_INTERVAL_MS = 60_000 / CALIBRATION_TEMPO_BPM;
/** A tap belongs to a click from this offset up to one interval later. */
export const MIN_TAP_OFFSET_MS =
  (MAX_LATENCY_OFFSET_MS - CLICK_INTERVAL_MS) / 2;
export const MAX_TAP_OFFSET_MS = MIN_TAP_OFFSET_MS + CLICK_INTERVAL_MS;

const MIN_TAPPED_CLICK_COUNT = 8;
const MAX_STEADY_DEVIATION_MS = 60;
const MIN_STEADY_FRACTION = 0.75;

export type CalibrationTap = { clickIndex: number; offsetMs: number };

export type CalibrationResult =
  | { status: 'measured'; offsetMs: number }
  | { status: 'tooFewTaps' | 'erratic' | 'tooLate' };

/** `timeMs` counts from the first click after the count-in. `null` if the tap is near no such click. */
export const matchTapToClick = (timeMs: number): CalibrationTap | null => {
  const clickIndex = Math.floor(
    (timeMs - MIN_TAP_OFFSET_MS) / CLICK_INTERVAL_MS,
  );
  return clickIndex >= 0 && clickIndex < CALIBRATION_CLICK_COUNT
    ? { clickIndex, offsetMs: timeMs - clickIndex * CLICK_INTERVAL_MS }
    : null;
};

export const countTappedClicks = (taps: readonly CalibrationTap[]): number =>
  new Set(taps.map(tap => tap.clickIndex)).size;

/** Rounds to a step, within the range that the settings allow. */
export const normalizeLatencyOffset = (offsetMs: number): number =>
  clamp(
    Math.round(offsetMs / LATENCY_OFFSET_STEP_MS) * LATENCY_OFFSET_STEP_MS,
    0,
    MAX_LATENCY_OFFSET_MS,
  );

/** The median offset, provided that enough taps lie close to it. */
export const evaluateTaps = (
  taps: readonly CalibrationTap[],
): CalibrationResult => {
  if (countTappedClicks(taps) < MIN_TAPPED_CLICK_COUNT) {
    return { status: 'tooFewTaps' };
  }
  const medianMs = getMedian(taps.map(tap => tap.offsetMs));
  const steadyTaps = taps.filter(
    tap => Math.abs(tap.offsetMs - medianMs) <= MAX_STEADY_DEVIATION_MS,
  );
  if (steadyTaps.length < taps.length * MIN_STEADY_FRACTION) {
    return { status: 'erratic' };
  }
  if (medianMs > MAX_LATENCY_OFFSET_MS + MAX_STEADY_DEVIATION_MS) {
    return { status: 'tooLate' };
  }
  return { status: 'measured', offsetMs: normalizeLatencyOffset(medianMs) };
};
