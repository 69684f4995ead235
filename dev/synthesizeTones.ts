import { FULL_SCALE } from '@/domain/synthesis/wav';
import { convertMidiToHz } from '@/domain/theory/pitch';
import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';

// Each access to a global is slow in Jest's sandbox.
const { min, PI, sin } = Math;

const SAMPLES_PER_MS = MICROPHONE_SAMPLE_RATE_HZ / 1000;
const FADE_MS = 10;
/** As on a trumpet, the fundamental is not the strongest harmonic. */
const TRUMPET_HARMONICS = [0.6, 1, 0.9, 0.6, 0.4, 0.2];

export type Tone = {
  /** Concert pitch at A4 = 440 Hz, or a function of the time since `startMs`. */
  midi: number | ((elapsedMs: number) => number);
  startMs: number;
  durationMs: number;
  /** Upper bound of the peak, as a fraction of full scale. */
  amplitude?: number;
  /** Relative amplitudes, from the fundamental up. */
  harmonics?: number[];
};

/** Microphone input for tests and benchmarks. `tones` are in time order and do not overlap. */
export const synthesizeTones = (tones: readonly Tone[]): Int16Array => {
  const endMs = Math.max(...tones.map(tone => tone.startMs + tone.durationMs));
  const samples = new Int16Array(Math.ceil(endMs * SAMPLES_PER_MS));
  for (const tone of tones) {
    const { midi, durationMs, amplitude = 0.3 } = tone;
    const { harmonics = TRUMPET_HARMONICS } = tone;
    const gain =
      (amplitude * FULL_SCALE) / harmonics.reduce((sum, item) => sum + item);
    const startIndex = Math.floor(tone.startMs * SAMPLES_PER_MS);
    let phase = 0;
    for (let index = 0; index < durationMs * SAMPLES_PER_MS; index++) {
      const elapsedMs = index / SAMPLES_PER_MS;
      const hz = convertMidiToHz(
        typeof midi === 'number' ? midi : midi(elapsedMs),
        440,
      );
      phase += (2 * PI * hz) / MICROPHONE_SAMPLE_RATE_HZ;
      samples[startIndex + index] =
        gain *
        min(1, elapsedMs / FADE_MS, (durationMs - elapsedMs) / FADE_MS) *
        harmonics.reduce(
          (sum, item, order) => sum + item * sin((order + 1) * phase),
          0,
        );
    }
  }
  return samples;
};
