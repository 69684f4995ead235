import type { TimelineChord } from '@/types/timeline';

import { applyFade } from './fade';
import { normalizePeak } from './normalizePeak';
import { convertMsToSamples, FULL_SCALE, SAMPLE_RATE_HZ } from './wav';
import { buildWavetable, type Wavetable } from './wavetable';

type PianoLayer = {
  harmonics: number[];
  /** Share of a note's amplitude. The shares add up to 1. */
  gain: number;
  /** Time in which the amplitude falls to 1/e. */
  decayMs: number;
  frequencyRatio: number;
};

/**
 * A struck string loses its upper partials first, and stiffness makes them
 * slightly sharp. The hammer's position suppresses the eighth harmonic.
 */
export const PIANO_LAYERS: readonly PianoLayer[] = [
  {
    harmonics: [1, 0.62, 0.3, 0.2, 0.1, 0.05],
    gain: 0.68,
    decayMs: 1500,
    frequencyRatio: 1,
  },
  {
    harmonics: [0, 0.5, 0.7, 0.6, 0.55, 0.4, 0.25, 0.04, 0.16, 0.14, 0.1, 0.06],
    gain: 0.32,
    decayMs: 220,
    frequencyRatio: 1.002,
  },
];

/** G2 and G3. Each voice lies in the octave above its limit, mostly under the melody. */
const LOWEST_BASS_MIDI = 43;
const LOWEST_CHORD_TONE_MIDI = 55;

/** Large enough that reading without interpolation adds noise below -50 dB. */
const WAVETABLE_SIZE = 2048;
/** A layer ends at this amplitude, 60 dB below full scale. */
const MIN_AUDIBLE_AMPLITUDE = 30;
const ATTACK_SAMPLE_COUNT = convertMsToSamples(3);
const MAX_RELEASE_SAMPLE_COUNT = convertMsToSamples(70);

const getMidiAtOrAbove = (pitchClass: number, lowestMidi: number): number =>
  lowestMidi + ((pitchClass - (lowestMidi % 12) + 12) % 12);

/** The bass note and then the chord in close position, as concert MIDI numbers. */
export const listChordMidis = (chord: TimelineChord): number[] => [
  getMidiAtOrAbove(chord.bassPitchClass, LOWEST_BASS_MIDI),
  ...chord.pitchClasses.map(pitchClass =>
    getMidiAtOrAbove(pitchClass, LOWEST_CHORD_TONE_MIDI),
  ),
];

/** One table for each entry of `PIANO_LAYERS`. */
export const buildPianoWavetables = (): Wavetable[] =>
  PIANO_LAYERS.map(layer => buildWavetable(layer.harmonics, WAVETABLE_SIZE));

const addLayer = (
  output: Int16Array,
  table: Wavetable,
  layer: PianoLayer,
  frequencyHz: number,
  noteAmplitude: number,
): void => {
  const decaySampleCount = convertMsToSamples(layer.decayMs);
  const decayFactor = Math.exp(-1 / decaySampleCount);
  const phaseStep =
    (frequencyHz * layer.frequencyRatio * WAVETABLE_SIZE) / SAMPLE_RATE_HZ;
  const mask = WAVETABLE_SIZE - 1;
  let amplitude = noteAmplitude * layer.gain;
  const sampleCount = Math.min(
    output.length,
    decaySampleCount * Math.log(amplitude / MIN_AUDIBLE_AMPLITUDE),
  );
  for (let index = 0; index < sampleCount; index++) {
    output[index] += table[(index * phaseStep) & mask] * amplitude;
    amplitude *= decayFactor;
  }
};

/** The first and the last sample are 0. */
export const renderPianoChord = (
  wavetables: readonly Wavetable[],
  frequenciesHz: readonly number[],
  sampleCount: number,
  peakAmplitude: number,
): Int16Array => {
  const samples = new Int16Array(sampleCount);
  const noteAmplitude = FULL_SCALE / frequenciesHz.length;
  for (const frequencyHz of frequenciesHz) {
    PIANO_LAYERS.forEach((layer, index) =>
      addLayer(samples, wavetables[index], layer, frequencyHz, noteAmplitude),
    );
  }
  const releaseSampleCount = Math.min(
    MAX_RELEASE_SAMPLE_COUNT,
    sampleCount / 2,
  );
  applyFade(samples, 0, ATTACK_SAMPLE_COUNT);
  applyFade(
    samples,
    sampleCount - 1,
    Math.floor(sampleCount - 1 - releaseSampleCount),
  );
  normalizePeak(samples, peakAmplitude);
  return samples;
};
