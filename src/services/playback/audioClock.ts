import { clamp } from '@/utils/clamp';
import { getMedian } from '@/utils/median';

const SAMPLE_WINDOW_SIZE = 9;
/** A slower reply leaves too much doubt about when the position was read. */
const MAX_ROUND_TRIP_MS = 40;
/** Correction per elapsed millisecond. Below 1, so the position never runs backward. */
const MAX_SLEW_RATE = 0.2;

/** A reported position with the clock times of its request and its reply. */
type PositionSample = {
  positionMs: number;
  requestedAtMs: number;
  receivedAtMs: number;
};

/** Estimates the origin: the monotonic clock time at which a file's first sample played. */
export type AudioClock = {
  addSample(sample: PositionSample): void;
  getOriginMs(clockMs: number): number;
};

const estimateOriginMs = (sample: PositionSample): number =>
  (sample.requestedAtMs + sample.receivedAtMs) / 2 - sample.positionMs;

/** Follows the median of the recent samples gradually. Samples must come from a moving player. */
export const createAudioClock = (firstSample: PositionSample): AudioClock => {
  let recentOriginsMs: number[] = [];
  let targetOriginMs = estimateOriginMs(firstSample);
  let slewStart = {
    clockMs: firstSample.receivedAtMs,
    originMs: targetOriginMs,
  };

  const getOriginMs = (clockMs: number): number => {
    const maxCorrectionMs =
      Math.max(0, clockMs - slewStart.clockMs) * MAX_SLEW_RATE;
    return clamp(
      targetOriginMs,
      slewStart.originMs - maxCorrectionMs,
      slewStart.originMs + maxCorrectionMs,
    );
  };

  const addSample = (sample: PositionSample): void => {
    const { requestedAtMs, receivedAtMs } = sample;
    if (receivedAtMs - requestedAtMs > MAX_ROUND_TRIP_MS) {
      return;
    }
    slewStart = { clockMs: receivedAtMs, originMs: getOriginMs(receivedAtMs) };
    recentOriginsMs = [...recentOriginsMs, estimateOriginMs(sample)].slice(
      -SAMPLE_WINDOW_SIZE,
    );
    targetOriginMs = getMedian(recentOriginsMs);
  };

  return { addSample, getOriginMs };
};
