import type { AudioLayout } from '@/domain/synthesis/audioProgram';
import { convertSamplesToMs } from '@/domain/synthesis/wav';
import type { Clock } from '@/types/services';
import type { Timeline } from '@/types/timeline';
import { clamp } from '@/utils/clamp';

import type { AudioClock } from './audioClock';

type PassPosition = {
  passIndex: number;
  /** Negative during the count-in, and past the pass's end after the last pass. */
  timeMs: number;
};

/**
 * One audio file from its count-in to its last pass. Clock times are on the
 * time base of touch timestamps, without the latency offset. The functions
 * stay valid after the run ends.
 */
export type PlaybackRun = {
  timeline: Timeline;
  passCount: number;
  /** Distance between the starts of two passes, exact to the sample. */
  passDurationMs: number;
  /** The current estimate, which moves slightly as the clock follows the player. */
  getPassStartMs(passIndex: number): number;
  getPosition(clockMs: number): PassPosition;
};

export const createPlaybackRun = (
  timeline: Timeline,
  layout: AudioLayout,
  audioClock: AudioClock,
  clock: Clock,
): PlaybackRun => {
  const { passCount } = layout;
  const leadMs = convertSamplesToMs(layout.leadSampleCount);
  const passDurationMs = convertSamplesToMs(layout.passSampleCount);
  return {
    timeline,
    passCount,
    passDurationMs,
    getPassStartMs: passIndex =>
      audioClock.getOriginMs(clock.getMonotonicMs()) +
      leadMs +
      passIndex * passDurationMs,
    getPosition: clockMs => {
      const runTimeMs = clockMs - audioClock.getOriginMs(clockMs) - leadMs;
      const passIndex = clamp(
        Math.floor(runTimeMs / passDurationMs),
        0,
        passCount - 1,
      );
      return { passIndex, timeMs: runTimeMs - passIndex * passDurationMs };
    },
  };
};
