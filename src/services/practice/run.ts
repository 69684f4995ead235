import type { SelectedAlternates } from '@/types/pitch';
import type { Clock } from '@/types/services';
import type { Timeline } from '@/types/timeline';

import type { ValveLog } from './valveLog';

/** A run that could otherwise go on forever ends after this long without a touch. */
export const IDLE_TIMEOUT_MS = 5 * 60_000;

export type RunProgress = {
  /** Clicks left in the count-in, including the one that sounds; otherwise `null`. */
  countInNumber: number | null;
  /** `null` before and after the notes of a pass. */
  eventIndex: number | null;
  /** The position for the staff to follow, or `null` for the start of the event. */
  playedTick: number | null;
  /** Whether each ended event of this pass was correct. Provisional. */
  results: readonly boolean[];
  /** Consecutive correct events, continued across loop passes. */
  streakCount: number;
  /** Learn mode has waited long enough on the event to show a hidden fingering. */
  isHintDue: boolean;
};

export const INITIAL_PROGRESS: RunProgress = {
  countInNumber: null,
  eventIndex: null,
  playedTick: null,
  results: [],
  streakCount: 0,
  isHintDue: false,
};

/** A linear movement that the UI thread performs without further updates. */
export type Ramp = { from: number; to: number; durationMs: number };

export type RunEndReason = 'completed' | 'noInput' | 'idle';

export type RunOptions = {
  timeline: Timeline;
  selectedAlternates: SelectedAlternates;
  valveLog: ValveLog;
  clock: Clock;
  isLooping: boolean;
  onProgress: (progress: RunProgress) => void;
  onCreditRamp: (ramp: Ramp) => void;
  /** Not called once the run is stopped. */
  onEnd: (reason: RunEndReason) => void;
};

export type StopRun = () => void;

export const isIdle = ({ clock, valveLog }: RunOptions): boolean =>
  clock.getMonotonicMs() - valveLog.getLastTouchMs() >= IDLE_TIMEOUT_MS;
