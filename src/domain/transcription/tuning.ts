import { clamp } from '@/utils/clamp';

import type { TrackedNote } from './NoteTracker';
import { MAX_CONCERT_MIDI, MIN_CONCERT_MIDI } from './pitchDetector';

/** Mean resultant length at a scatter of about 16 cents. Looser intonation has no meaningful mean. */
const MIN_TUNING_CONSISTENCY = 0.6;

export type DetectedNote = {
  concertMidi: number;
  startMs: number;
  endMs: number;
};

/** How sharp the player is overall, from -0.5 to 0.5 semitones: a circular mean. */
const estimateTuningOffset = (notes: readonly TrackedNote[]): number => {
  let sineSum = 0;
  let cosineSum = 0;
  for (const { midi } of notes) {
    sineSum += Math.sin(2 * Math.PI * midi);
    cosineSum += Math.cos(2 * Math.PI * midi);
  }
  const isConsistent =
    Math.hypot(sineSum, cosineSum) >= MIN_TUNING_CONSISTENCY * notes.length;
  return isConsistent ? Math.atan2(sineSum, cosineSum) / (2 * Math.PI) : 0;
};

export const roundToPlayableMidi = (midi: number): number =>
  clamp(Math.round(midi), MIN_CONCERT_MIDI, MAX_CONCERT_MIDI);

/** Rounds relative to the player's own tuning, so that a sharp player's sharpest note keeps its name. */
export const roundToSemitones = (
  notes: readonly TrackedNote[],
): DetectedNote[] => {
  const tuningOffset = estimateTuningOffset(notes);
  return notes.map(({ midi, startMs, endMs }) => ({
    concertMidi: roundToPlayableMidi(midi - tuningOffset),
    startMs,
    endMs,
  }));
};
