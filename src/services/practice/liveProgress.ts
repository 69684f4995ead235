import { TICKS_PER_QUARTER } from '@/domain/music/ticks';
import type { ScoringTarget } from '@/types/scoring';
import type { Timeline } from '@/types/timeline';
import { clamp } from '@/utils/clamp';

import type { RunProgress } from './run';

/** A touch event may be delivered this long after its timestamp. */
export const MAX_DELIVERY_DELAY_MS = 300;

/**
 * Results of the targets that have ended by `timeMs`. Those that a delayed event
 * could have changed since `previousTimeMs` are scored again. Returns `results`
 * itself when nothing differs.
 */
export const updateLiveResults = (
  results: readonly boolean[],
  targets: readonly ScoringTarget[],
  isCorrect: (target: ScoringTarget) => boolean,
  { timeMs, previousTimeMs }: { timeMs: number; previousTimeMs: number },
): readonly boolean[] => {
  let firstIndex = results.length;
  while (
    firstIndex > 0 &&
    targets[firstIndex - 1].endMs > previousTimeMs - MAX_DELIVERY_DELAY_MS
  ) {
    firstIndex -= 1;
  }
  let endIndex = results.length;
  while (endIndex < targets.length && targets[endIndex].endMs <= timeMs) {
    endIndex += 1;
  }
  const recentResults = targets.slice(firstIndex, endIndex).map(isCorrect);
  return recentResults.every(
    (correct, offset) => correct === results[firstIndex + offset],
  )
    ? results
    : results.slice(0, firstIndex).concat(recentResults);
};

/** `carriedCount` is the streak with which the pass began. */
export const countStreak = (
  results: readonly boolean[],
  carriedCount: number,
): number => {
  const lastMissIndex = results.lastIndexOf(false);
  return lastMissIndex === -1
    ? carriedCount + results.length
    : results.length - 1 - lastMissIndex;
};

export const isSameProgress = (
  first: RunProgress,
  second: RunProgress,
): boolean =>
  first.countInNumber === second.countInNumber &&
  first.eventIndex === second.eventIndex &&
  first.playedTick === second.playedTick &&
  first.results === second.results;

export const getCountInNumber = (
  { countInClicks }: Timeline,
  timeMs: number,
): number | null => {
  const remainingCount = countInClicks.filter(
    click => click.timeMs > timeMs,
  ).length;
  return timeMs < 0 && remainingCount < countInClicks.length
    ? remainingCount + 1
    : null;
};

/**
 * The position at `timeMs` within an event, in whole quarter notes from its
 * start, so that the staff follows a tie with few renders.
 */
export const getPlayedTick = (
  { events, startTick, tickDurationMs }: Timeline,
  eventIndex: number,
  timeMs: number,
): number => {
  const { startMs, endMs } = events[eventIndex];
  const durationTicks = Math.round((endMs - startMs) / tickDurationMs);
  const elapsedTicks = clamp(
    (timeMs - startMs) / tickDurationMs,
    0,
    durationTicks - 1,
  );
  return (
    startTick +
    Math.round(startMs / tickDurationMs) +
    Math.floor(elapsedTicks / TICKS_PER_QUARTER) * TICKS_PER_QUARTER
  );
};
