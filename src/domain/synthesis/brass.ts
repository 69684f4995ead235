import type { Instrument } from '@/types/settings';

import { applyFade } from './fade';
import { convertMsToSamples, SAMPLE_RATE_HZ } from './wav';
import { buildWavetable } from './wavetable';

type Timbre = {
  /** Harmonics grow up to this frequency, whatever the pitch. */
  formantHz: number;
  /** Exponent of the decline above the formant. */
  rolloff: number;
  attackMs: number;
  vibratoCents: number;
};

/** A more conical bore gives a darker tone and a slower attack. */
const TIMBRES: Record<Instrument, Timbre> = {
  trumpet: { formantHz: 1500, rolloff: 3.2, attackMs: 14, vibratoCents: 3 },
  cornet: { formantHz: 1100, rolloff: 3.6, attackMs: 18, vibratoCents: 7 },
  flugelhorn: { formantHz: 700, rolloff: 3.8, attackMs: 24, vibratoCents: 5 },
};

/** Below the Nyquist frequency with room for vibrato, so that nothing aliases. */
const MAX_HARMONIC_HZ = 9000;
const MIN_HARMONIC_AMPLITUDE = 0.003;
const WAVETABLE_SIZE = 512;

const ONSET_SAMPLE_COUNT = convertMsToSamples(110);
/** Gain of the sustain; the onset starts at 1, which gives the note its accent. */
const SUSTAIN_GAIN = 0.84;
/** Low-pass coefficient at the first sample. It opens to 1, as brass brightens while it speaks. */
const INITIAL_BRIGHTNESS = 0.12;
const VIBRATO_HZ = 5.3;
const TREMOLO_DEPTH = 0.02;
const MAX_RELEASE_SAMPLE_COUNT = convertMsToSamples(50);
const MAX_RELEASE_FRACTION = 0.3;

/** An onset and then one vibrato cycle, which repeats without a discontinuity. */
export type BrassTone = { samples: Int16Array; loopStartIndex: number };

/** Relative amplitudes from the fundamental upward. */
export const listBrassHarmonics = (
  instrument: Instrument,
  frequencyHz: number,
): number[] => {
  const { formantHz, rolloff } = TIMBRES[instrument];
  const harmonicCount = Math.max(1, Math.floor(MAX_HARMONIC_HZ / frequencyHz));
  return Array.from({ length: harmonicCount }, (_, index) => {
    const ratio = ((index + 1) * frequencyHz) / formantHz;
    return Math.sqrt(ratio) / (1 + ratio ** (rolloff + 0.5));
  }).filter(
    (amplitude, index) => index === 0 || amplitude >= MIN_HARMONIC_AMPLITUDE,
  );
};

export const renderBrassTone = (
  instrument: Instrument,
  frequencyHz: number,
  peakAmplitude: number,
): BrassTone => {
  const { attackMs, vibratoCents } = TIMBRES[instrument];
  const table = buildWavetable(
    listBrassHarmonics(instrument, frequencyHz),
    WAVETABLE_SIZE,
  );
  // A whole number of periods in a whole number of samples detunes by under 0.3 cents.
  const periodCount = Math.ceil(frequencyHz / VIBRATO_HZ);
  const loopSampleCount = Math.round(
    (periodCount * SAMPLE_RATE_HZ) / frequencyHz,
  );
  const phaseStep = (periodCount * WAVETABLE_SIZE) / loopSampleCount;
  const samples = new Int16Array(ONSET_SAMPLE_COUNT + loopSampleCount);
  const mask = WAVETABLE_SIZE - 1;
  const readTable = (phase: number): number => {
    const index = phase | 0;
    const value = table[index & mask];
    return value + (table[(index + 1) & mask] - value) * (phase - index);
  };

  let phase = 0;
  let filtered = 0;
  for (let index = 0; index < ONSET_SAMPLE_COUNT; index++) {
    const remaining = 1 - index / ONSET_SAMPLE_COUNT;
    const gain = SUSTAIN_GAIN + (1 - SUSTAIN_GAIN) * remaining;
    const brightness = 1 - (1 - INITIAL_BRIGHTNESS) * remaining * remaining;
    filtered += (readTable(phase) - filtered) * brightness;
    samples[index] = filtered * gain * peakAmplitude;
    phase += phaseStep;
  }
  applyFade(samples, 0, convertMsToSamples(attackMs));

  const vibratoDepth = 2 ** (vibratoCents / 1200) - 1;
  const vibratoStep = (2 * Math.PI) / loopSampleCount;
  const sustainAmplitude = SUSTAIN_GAIN * peakAmplitude;
  for (let index = 0; index < loopSampleCount; index++) {
    const modulation = Math.sin(index * vibratoStep);
    samples[ONSET_SAMPLE_COUNT + index] =
      readTable(phase) * sustainAmplitude * (1 + TREMOLO_DEPTH * modulation);
    phase += phaseStep * (1 + vibratoDepth * modulation);
  }
  return { samples, loopStartIndex: ONSET_SAMPLE_COUNT };
};

/**
 * Overwrites `output` from `startIndex` up to `endIndex` with one note, release
 * included. The note may begin before `output` and end after it.
 */
export const writeBrassNote = (
  output: Int16Array,
  { samples, loopStartIndex }: BrassTone,
  startIndex: number,
  endIndex: number,
): void => {
  const loopSampleCount = samples.length - loopStartIndex;
  const stopIndex = Math.min(endIndex, output.length);
  for (let index = Math.max(0, startIndex); index < stopIndex;) {
    const noteIndex = index - startIndex;
    const toneIndex =
      noteIndex < loopStartIndex
        ? noteIndex
        : loopStartIndex + ((noteIndex - loopStartIndex) % loopSampleCount);
    const block = samples.subarray(toneIndex, toneIndex + stopIndex - index);
    output.set(block, index);
    index += block.length;
  }
  const releaseSampleCount = Math.min(
    MAX_RELEASE_SAMPLE_COUNT,
    Math.ceil((endIndex - startIndex) * MAX_RELEASE_FRACTION),
  );
  applyFade(output, endIndex - 1, endIndex - 1 - releaseSampleCount);
};
