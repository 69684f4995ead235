import type { Frame } from '@/domain/transcription/frameAnalyzer';
import { findStablePitch } from '@/domain/transcription/frameHistory';
import type { DetectedNote } from '@/domain/transcription/tuning';

const NOTHING_HEARD_DELAY_MS = 5000;
const TOO_LOUD_DURATION_MS = 2000;

export type InputWarning = 'nothingHeard' | 'tooLoud';

export type LiveReading = {
  /** Since beat zero; 0 during the count-in. */
  elapsedMs: number;
  /** Fractional concert pitch, or `null` while none is stable. */
  midi: number | null;
  levelDb: number;
  warning: InputWarning | null;
  /** Timed from beat zero. */
  notes: DetectedNote[];
};

type LiveReader = (
  frames: readonly Frame[],
  notes: DetectedNote[],
  elapsedMs: number,
) => LiveReading;

/** Returns a function that summarizes each batch of frames for the display. */
export const createLiveReader = (): LiveReader => {
  let clippedAtMs = -Infinity;

  const findWarning = (
    notes: DetectedNote[],
    elapsedMs: number,
  ): InputWarning | null => {
    if (elapsedMs - clippedAtMs < TOO_LOUD_DURATION_MS) {
      return 'tooLoud';
    }
    return notes.length === 0 && elapsedMs >= NOTHING_HEARD_DELAY_MS
      ? 'nothingHeard'
      : null;
  };

  return (frames, notes, elapsedMs) => {
    // A click from the phone's own speaker can clip a few frames.
    if (frames.every(frame => frame.isClipped)) {
      clippedAtMs = elapsedMs;
    }
    return {
      elapsedMs,
      midi: findStablePitch(frames)?.midi ?? null,
      levelDb: Math.max(...frames.map(frame => frame.levelDb)),
      warning: findWarning(notes, elapsedMs),
      notes,
    };
  };
};
