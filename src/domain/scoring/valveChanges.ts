import type { ValveMask } from '@/types/pitch';
import type { ValveChange } from '@/types/scoring';

export type HeldSpan = { valveMask: ValveMask; durationMs: number };

/** Index of the first change later than `timeMs`. `changes` are in time order. */
export const findNextChangeIndex = (
  changes: readonly ValveChange[],
  timeMs: number,
): number => {
  let low = 0;
  let high = changes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (changes[middle].timeMs <= timeMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** Divides `startMs` to `endMs` by held mask. No valve is held before the first change. */
export const listHeldSpans = (
  changes: readonly ValveChange[],
  startMs: number,
  endMs: number,
): HeldSpan[] => {
  const spans: HeldSpan[] = [];
  let nextIndex = findNextChangeIndex(changes, startMs);
  let cursorMs = startMs;
  while (cursorMs < endMs) {
    const spanEndMs = Math.min(changes[nextIndex]?.timeMs ?? endMs, endMs);
    if (spanEndMs > cursorMs) {
      spans.push({
        valveMask: changes[nextIndex - 1]?.valveMask ?? 0,
        durationMs: spanEndMs - cursorMs,
      });
    }
    cursorMs = spanEndMs;
    nextIndex += 1;
  }
  return spans;
};

export const shiftValveChanges = (
  changes: readonly ValveChange[],
  shiftMs: number,
): ValveChange[] =>
  changes.map(({ timeMs, valveMask }) => ({
    timeMs: timeMs + shiftMs,
    valveMask,
  }));
