import { FULL_SCALE } from '@/domain/synthesis/wav';
import { convertSampleCountToMs } from '@/domain/transcription/frameAnalyzer';
import type { DetectedNote } from '@/domain/transcription/tuning';

import {
  convertDbToGain,
  convertToPcm,
  countSamples,
  type Random,
} from './signals';

const NOTE_COUNT = 24;
const MIN_TEMPO_BPM = 60;
const MAX_TEMPO_BPM = 140;
const DURATIONS_BEATS = [0.25, 0.5, 0.5, 1, 1, 2];
const REPEAT_PROBABILITY = 0.3;
const MIN_GAP_MS = 10;
const MAX_GAP_MS = 50;
const MIN_SOUNDING_MS = 100;
const FADE_SAMPLE_COUNT = countSamples(10);
const MAX_PEAK_DB = -9;
const PEAK_RANGE_DB = 8;
/** A recording starts where it first reaches this fraction of its peak. */
const ONSET_FRACTION = 0.05;

export type NoteRecording = {
  samples: Int16Array;
  concertMidi: number;
  articulation: string;
};

export type Passage = { samples: Int16Array; notes: DetectedNote[] };

/** Trims the recording to `durationMs` from its onset, and scales its peak to `peakDb`. */
const cutNote = (
  { samples }: NoteRecording,
  durationMs: number,
  peakDb: number,
): Float64Array => {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  const onsetIndex = samples.findIndex(
    sample => Math.abs(sample) >= ONSET_FRACTION * peak,
  );
  const gain = (FULL_SCALE * convertDbToGain(peakDb)) / peak;
  return new Float64Array(
    samples.subarray(onsetIndex, onsetIndex + countSamples(durationMs)),
  ).map(
    (sample, index, { length }) =>
      sample * gain * Math.min(1, (length - index) / FADE_SAMPLE_COUNT),
  );
};

/** A random tongued passage with repeats and leaps, in one articulation. */
export const splicePassage = (
  recordings: readonly NoteRecording[],
  random: Random,
): Passage => {
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(random() * items.length)];
  const pickNumber = (min: number, max: number): number =>
    min + random() * (max - min);

  const { articulation } = pickItem(recordings);
  const pool = recordings.filter(item => item.articulation === articulation);
  const beatMs = 60_000 / pickNumber(MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  const signal = new Float64Array(
    countSamples(beatMs * (NOTE_COUNT + 1) * Math.max(...DURATIONS_BEATS)),
  );
  const notes: DetectedNote[] = [];
  let recording = pickItem(pool);
  let startMs = beatMs;
  while (notes.length < NOTE_COUNT) {
    const durationMs = pickItem(DURATIONS_BEATS) * beatMs;
    const noteSignal = cutNote(
      recording,
      Math.max(
        MIN_SOUNDING_MS,
        durationMs - pickNumber(MIN_GAP_MS, MAX_GAP_MS),
      ),
      MAX_PEAK_DB - pickNumber(0, PEAK_RANGE_DB),
    );
    signal.set(noteSignal, countSamples(startMs));
    notes.push({
      concertMidi: recording.concertMidi,
      startMs,
      endMs: startMs + convertSampleCountToMs(noteSignal.length),
    });
    startMs += durationMs;
    recording = random() < REPEAT_PROBABILITY ? recording : pickItem(pool);
  }
  return {
    samples: convertToPcm(signal.subarray(0, countSamples(startMs))),
    notes,
  };
};
