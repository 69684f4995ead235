import type { MusicEvent } from '@/domain/music/events';
import { TICKS_PER_QUARTER } from '@/domain/music/ticks';

import type { DetectedNote } from './tuning';

/** A step of the grid is a sixteenth note. */
const STEP_TICKS = TICKS_PER_QUARTER / 4;
/** A shorter gap is never a rest. */
const MIN_REST_MS = 120;
/** A gap under both limits is the space that tonguing leaves between two notes. */
const MAX_GAP_STEPS = 1.75;
const MAX_GAP_FRACTION = 0.4;
/** A release is less exact than an attack: this close to an eighth note, it ends there. */
const RELEASE_TOLERANCE_STEPS = 0.75;

type QuantizedNote = DetectedNote & { startStep: number };

/** Gives each note a step of its own, and omits a note that would have to move a whole step. */
const quantizeOnsets = (
  notes: readonly DetectedNote[],
  stepMs: number,
): QuantizedNote[] => {
  const quantizedNotes: QuantizedNote[] = [];
  let firstFreeStep = 0;
  for (const note of notes) {
    const exactStep = note.startMs / stepMs;
    const startStep = Math.max(Math.round(exactStep), firstFreeStep);
    const isHeldIntoFirstBeat = startStep === 0 && note.endMs >= stepMs;
    if (startStep - exactStep < 1 || isHeldIntoFirstBeat) {
      quantizedNotes.push({ ...note, startStep });
      firstFreeStep = startStep + 1;
    }
  }
  return quantizedNotes;
};

const isArticulationGap = (
  note: DetectedNote,
  nextNote: DetectedNote,
  stepMs: number,
): boolean => {
  const gapMs = nextNote.startMs - note.endMs;
  return (
    gapMs < MIN_REST_MS ||
    (gapMs < MAX_GAP_STEPS * stepMs &&
      gapMs <= MAX_GAP_FRACTION * (nextNote.startMs - note.startMs))
  );
};

const roundRelease = (exactStep: number): number => {
  const eighthStep = 2 * Math.round(exactStep / 2);
  return Math.abs(exactStep - eighthStep) <= RELEASE_TOLERANCE_STEPS
    ? eighthStep
    : Math.round(exactStep);
};

const findEndStep = (
  note: QuantizedNote,
  nextNote: QuantizedNote | undefined,
  stepMs: number,
): number =>
  nextNote && isArticulationGap(note, nextNote, stepMs)
    ? nextNote.startStep
    : Math.min(
        Math.max(note.startStep + 1, roundRelease(note.endMs / stepMs)),
        nextNote?.startStep ?? Infinity,
      );

/**
 * Puts `notes`, timed from beat zero, on the sixteenth grid. The gaps
 * between the returned events are rests.
 */
export const quantizeNotes = (
  notes: readonly DetectedNote[],
  tickDurationMs: number,
): MusicEvent[] => {
  const stepMs = STEP_TICKS * tickDurationMs;
  const quantizedNotes = quantizeOnsets(notes, stepMs);
  return quantizedNotes.map((note, index) => ({
    startTick: note.startStep * STEP_TICKS,
    durationTicks:
      (findEndStep(note, quantizedNotes.at(index + 1), stepMs) -
        note.startStep) *
      STEP_TICKS,
    concertMidi: note.concertMidi,
    accidental: 'none',
  }));
};
