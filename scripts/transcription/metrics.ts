import { convertHzToMidi } from '@/domain/theory/pitch';
import {
  createPitchDetector,
  FRAME_SAMPLE_COUNT,
} from '@/domain/transcription/pitchDetector';
import type { DetectedNote } from '@/domain/transcription/tuning';

import { convertDbToGain, measureRms } from './signals';
import { A4_HZ } from './transcribeSamples';

const HOP_SAMPLE_COUNT = 512;
const VOICED_RANGE_DB = 20;
const ONSET_TOLERANCE_MS = 50;

export type PhraseLabel = DetectedNote & { optional: boolean };

/**
 * Whether each voiced frame of `samples` rounds to `expectedMidi`. A frame is
 * voiced within 20 dB of the loudest frame of `cleanSamples`, attacks included.
 */
export const checkVoicedFrames = (
  samples: Int16Array,
  cleanSamples: Int16Array,
  expectedMidi: number,
): boolean[] => {
  const detectPitch = createPitchDetector(A4_HZ);
  const sliceFrame = (source: Int16Array, frameIndex: number): Int16Array =>
    source
      .subarray(frameIndex * HOP_SAMPLE_COUNT)
      .subarray(0, FRAME_SAMPLE_COUNT);
  const frameCount =
    1 +
    Math.floor((cleanSamples.length - FRAME_SAMPLE_COUNT) / HOP_SAMPLE_COUNT);
  const levels = Array.from({ length: frameCount }, (_, frameIndex) =>
    measureRms(sliceFrame(cleanSamples, frameIndex)),
  );
  const minLevel = Math.max(...levels) / convertDbToGain(VOICED_RANGE_DB);
  return levels.flatMap((level, frameIndex) => {
    if (level < minLevel) {
      return [];
    }
    const pitch = detectPitch(sliceFrame(samples, frameIndex));
    return (
      pitch !== null &&
      Math.abs(convertHzToMidi(pitch.fundamentalHz, A4_HZ) - expectedMidi) < 0.5
    );
  });
};

/** Notes are at least 100 ms apart, so no detected note matches two expected ones. */
export const countOnsetMatches = (
  notes: readonly DetectedNote[],
  expectedNotes: readonly DetectedNote[],
): number =>
  expectedNotes.filter(expected =>
    notes.some(
      note =>
        note.concertMidi === expected.concertMidi &&
        Math.abs(note.startMs - expected.startMs) <= ONSET_TOLERANCE_MS,
    ),
  ).length;

/** Matches notes to labels of the same pitch that overlap them, once each and in order. */
export const scorePhrase = (
  notes: readonly DetectedNote[],
  labels: readonly PhraseLabel[],
): { requiredCount: number; unlabelledCount: number } => {
  let remainingLabels = labels;
  let requiredCount = 0;
  let unlabelledCount = 0;
  for (const note of notes) {
    const labelIndex = remainingLabels.findIndex(
      label =>
        label.concertMidi === note.concertMidi &&
        label.startMs < note.endMs &&
        note.startMs < label.endMs,
    );
    if (labelIndex === -1) {
      unlabelledCount += 1;
    } else {
      requiredCount += remainingLabels[labelIndex].optional ? 0 : 1;
      remainingLabels = remainingLabels.slice(labelIndex + 1);
    }
  }
  return { requiredCount, unlabelledCount };
};
