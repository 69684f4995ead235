import { convertHzToMidi, convertMidiToHz } from '@/domain/theory/pitch';
import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';

import type { Frame } from './frameAnalyzer';
import type { TrackedNote } from './NoteTracker';
import { createPitchDetector, FRAME_SAMPLE_COUNT } from './pitchDetector';

/** How long after its end a note's reverberation can mask the next note. */
const TAIL_DURATION_MS = 300;
const RECENT_NOTE_COUNT = 3;
/** A less clear frame may hold two pitches. */
const MIN_SINGLE_PITCH_CLARITY = 0.8;
const MIN_RESIDUAL_CLARITY = 0.7;
const PITCH_TOLERANCE_SEMITONES = 0.5;

/** Returns `frame`, or a copy with the pitch that the tail of one of `notes` masks in its `samples`. */
export type TailCanceller = (
  frame: Frame,
  samples: Int16Array,
  notes: readonly TrackedNote[],
) => Frame;

/** Two simultaneous pitches are periodic at a subharmonic of both. */
const isSubharmonic = (midi: number, note: TrackedNote): boolean => {
  const ratio = 2 ** ((note.midi - midi) / 12);
  const divisor = Math.round(ratio);
  return (
    divisor > 1 &&
    Math.abs(12 * Math.log2(ratio / divisor)) < PITCH_TOLERANCE_SEMITONES
  );
};

const findMaskingNote = (
  { timeMs, midi, clarity }: Frame,
  notes: readonly TrackedNote[],
): TrackedNote | undefined => {
  const tails = notes.filter(note => timeMs - note.endMs < TAIL_DURATION_MS);
  return (
    tails.find(note => midi !== null && isSubharmonic(midi, note)) ??
    (clarity < MIN_SINGLE_PITCH_CLARITY ? tails.pop() : undefined)
  );
};

/** A comb filter that removes every harmonic of `period`, which is in samples and fractional. */
const cancelPeriod = (
  samples: Int16Array,
  period: number,
  output: Int16Array,
): void => {
  const lag = Math.floor(period);
  const fraction = period - lag;
  output.fill(0);
  for (let index = lag + 1; index < FRAME_SAMPLE_COUNT; index++) {
    const delayed =
      (1 - fraction) * samples[index - lag] +
      fraction * samples[index - lag - 1];
    // Halving keeps the difference within 16 bits.
    output[index] = (samples[index] - delayed) / 2;
  }
};

/**
 * Detects an ambiguous frame's pitch again without the preceding note. A note
 * that really is a subharmonic of that note keeps its pitch, since its other
 * harmonics pass the filter.
 */
export const createTailCanceller = (a4Hz: number): TailCanceller => {
  const detectPitch = createPitchDetector(a4Hz);
  const residual = new Int16Array(FRAME_SAMPLE_COUNT);

  return (frame, samples, notes) => {
    const recentNotes = notes.slice(-RECENT_NOTE_COUNT);
    const maskingNote = findMaskingNote(frame, recentNotes);
    if (!maskingNote) {
      return frame;
    }
    const period =
      MICROPHONE_SAMPLE_RATE_HZ / convertMidiToHz(maskingNote.midi, a4Hz);
    cancelPeriod(samples, period, residual);
    const pitch = detectPitch(residual);
    if (!pitch || pitch.clarity < MIN_RESIDUAL_CLARITY) {
      return frame;
    }
    const midi = convertHzToMidi(pitch.fundamentalHz, a4Hz);
    const isEarlierTail = recentNotes
      .slice(0, -1)
      .some(note => Math.abs(note.midi - midi) < PITCH_TOLERANCE_SEMITONES);
    return isEarlierTail ? frame : { ...frame, midi, clarity: pitch.clarity };
  };
};
