import { reviewPass } from '@/domain/scoring/reviewPass';
import { listScoringTargets } from '@/domain/scoring/scoreAttempt';
import {
  computeCredit,
  getScoredWindow,
  scoreNote,
} from '@/domain/scoring/scoreNote';
import { shiftValveChanges } from '@/domain/scoring/valveChanges';
import type { PassReview, ScoringTarget } from '@/types/scoring';

import {
  isSameProgress,
  countStreak,
  getCountInNumber,
  getPlayedTick,
  MAX_DELIVERY_DELAY_MS,
  updateLiveResults,
} from './liveProgress';
import {
  isIdle,
  INITIAL_PROGRESS,
  type Ramp,
  type RunEndReason,
  type RunOptions,
  type RunProgress,
  type StopRun,
} from './run';
import type { PlaybackRun } from '../playback/playbackRun';

const MAX_UPDATE_INTERVAL_MS = 50;

type ScoredRunOptions = RunOptions & {
  playback: Pick<PlaybackRun, 'passCount' | 'getPassStartMs'>;
  /** How much later than the player reports it the sound is heard. */
  latencyOffsetMs: number;
  onPlayheadRamp: (ramp: Ramp) => void;
  /** `elapsedMs` is the time since the pass began. */
  onPassComplete: (review: PassReview, elapsedMs: number) => void;
};

/**
 * Follows a playback and scores its passes. Timers decide only when a result is
 * reported; the result itself depends on the touch timestamps alone.
 */
export const startScoredRun = (options: ScoredRunOptions): StopRun => {
  const { timeline, playback, valveLog, clock, selectedAlternates } = options;
  const targets = listScoringTargets(timeline, selectedAlternates);
  let progress = INITIAL_PROGRESS;
  let livePassIndex = 0;
  let completedPassCount = 0;
  let carriedStreakCount = 0;
  let previousTimeMs = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = true;

  const getHeardStartMs = (passIndex: number): number =>
    playback.getPassStartMs(passIndex) + options.latencyOffsetMs;
  const getPassTimeMs = (passIndex: number): number =>
    clock.getMonotonicMs() - getHeardStartMs(passIndex);
  /** Live scoring moves one target to the clock, since a long song has thousands of changes. */
  const getClockTarget = (target: ScoringTarget): ScoringTarget => {
    const passStartMs = getHeardStartMs(livePassIndex);
    return {
      ...target,
      startMs: passStartMs + target.startMs,
      endMs: passStartMs + target.endMs,
    };
  };

  const halt = (): void => {
    isRunning = false;
    clearTimeout(timer);
    unsubscribe();
  };

  const endRun = (reason: RunEndReason): void => {
    halt();
    options.onEnd(reason);
  };

  /** Reports the oldest unreported pass if it ended at least `delayMs` ago. */
  const completePass = (delayMs: number): PassReview | null => {
    const passIndex = completedPassCount;
    const timeMs = getPassTimeMs(passIndex);
    if (
      passIndex >= playback.passCount ||
      timeMs < timeline.durationMs + delayMs
    ) {
      return null;
    }
    const passStartMs = getHeardStartMs(passIndex);
    const changes = shiftValveChanges(valveLog.getChanges(), -passStartMs);
    const review = reviewPass(timeline, changes, selectedAlternates);
    completedPassCount += 1;
    valveLog.discardChangesBefore(passStartMs);
    options.onPassComplete(review, timeMs);
    return review;
  };

  const computeProgress = (timeMs: number): RunProgress => {
    const results = updateLiveResults(
      progress.results,
      targets,
      target =>
        scoreNote(getClockTarget(target), valveLog.getChanges()).correct,
      { timeMs, previousTimeMs },
    );
    const isSounding = timeMs >= 0 && results.length < targets.length;
    // The first event during the count-in, and the last one after the pass.
    const nearestEventIndex = Math.min(results.length, targets.length - 1);
    return {
      countInNumber: getCountInNumber(timeline, timeMs),
      eventIndex: isSounding ? results.length : null,
      playedTick: getPlayedTick(timeline, nearestEventIndex, timeMs),
      results,
      streakCount: countStreak(results, carriedStreakCount),
      isHintDue: false,
    };
  };

  const enterNextPass = (): void => {
    carriedStreakCount = computeProgress(timeline.durationMs).streakCount;
    progress = INITIAL_PROGRESS;
    livePassIndex += 1;
  };

  const reportPlayhead = (timeMs: number): void => {
    const { startTick, tickDurationMs, durationMs } = timeline;
    options.onPlayheadRamp({
      from: startTick + timeMs / tickDurationMs,
      to: startTick + durationMs / tickDurationMs,
      durationMs: Math.max(0, durationMs - timeMs),
    });
  };

  /** The ramp ends at the credit that the note gets if the held mask stays. */
  const reportCredit = (): void => {
    if (progress.eventIndex === null) {
      return;
    }
    const target = getClockTarget(targets[progress.eventIndex]);
    const changes = valveLog.getChanges();
    const clockMs = clock.getMonotonicMs();
    options.onCreditRamp({
      from: computeCredit(target, changes, clockMs),
      to: computeCredit(target, changes),
      durationMs: Math.max(0, getScoredWindow(target).endMs - clockMs),
    });
  };

  /** Returns the time until the highlight moves next. */
  const updateProgress = (): number => {
    while (
      livePassIndex + 1 < playback.passCount &&
      getPassTimeMs(livePassIndex + 1) >= 0
    ) {
      enterNextPass();
    }
    const timeMs = getPassTimeMs(livePassIndex);
    const nextProgress = computeProgress(timeMs);
    previousTimeMs = timeMs;
    if (!isSameProgress(progress, nextProgress)) {
      progress = nextProgress;
      options.onProgress(progress);
      reportPlayhead(timeMs);
      reportCredit();
    }
    const boundaryMs = timeMs < 0 ? 0 : targets[progress.results.length]?.endMs;
    return (boundaryMs ?? Infinity) - timeMs;
  };

  const update = (): void => {
    const review = completePass(MAX_DELIVERY_DELAY_MS);
    if (review?.isNoInput) {
      endRun('noInput');
    } else if (review && !options.isLooping) {
      endRun('completed');
    } else if (options.isLooping && isIdle(options)) {
      endRun('idle');
    } else {
      const delayMs = Math.min(updateProgress(), MAX_UPDATE_INTERVAL_MS);
      timer = setTimeout(update, Math.ceil(delayMs));
    }
  };

  valveLog.discardChangesBefore(clock.getMonotonicMs());
  const unsubscribe = valveLog.subscribe(reportCredit);
  update();

  return () => {
    if (isRunning) {
      halt();
      // A pass that ended just before the stop is complete, and is kept.
      completePass(0);
    }
  };
};
