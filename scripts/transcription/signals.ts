import { FULL_SCALE } from '@/domain/synthesis/wav';
import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';
import { clamp } from '@/utils/clamp';

/** Uniform in [0, 1). */
export type Random = () => number;

const REFLECTION_COUNT = 200;
const FIRST_REFLECTION_MS = 8;

/** Park and Miller's generator. `seed` is a positive integer. */
export const createRandom = (seed: number): Random => {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
};

export const countSamples = (durationMs: number): number =>
  Math.round((durationMs * MICROPHONE_SAMPLE_RATE_HZ) / 1000);

export const convertDbToGain = (levelDb: number): number =>
  10 ** (levelDb / 20);

/** Rounds and clips, as a converter does. */
export const convertToPcm = (signal: ArrayLike<number>): Int16Array =>
  new Int16Array(signal.length).map((_, index) =>
    clamp(Math.round(signal[index]), -FULL_SCALE, FULL_SCALE),
  );

export const measureRms = (samples: Int16Array): number =>
  Math.sqrt(
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length,
  );

export const applyGain = (samples: Int16Array, gainDb: number): Int16Array => {
  const gain = convertDbToGain(gainDb);
  return convertToPcm(new Float64Array(samples).map(sample => sample * gain));
};

/** Adds Gaussian noise `snrDb` under the RMS of `samples`. */
export const addWhiteNoise = (
  samples: Int16Array,
  snrDb: number,
  random: Random,
): Int16Array => {
  const noiseRms = measureRms(samples) / convertDbToGain(snrDb);
  return convertToPcm(
    new Float64Array(samples).map(
      sample =>
        sample +
        noiseRms *
          Math.sqrt(-2 * Math.log(1 - random())) *
          Math.cos(2 * Math.PI * random()),
    ),
  );
};

/** Resamples linearly, which also divides all times by `2 ** (cents / 1200)`. */
export const detune = (samples: Int16Array, cents: number): Int16Array => {
  const step = 2 ** (cents / 1200);
  return new Int16Array(Math.floor((samples.length - 1) / step)).map(
    (_, index) => {
      const before = Math.floor(index * step);
      const fraction = index * step - before;
      return samples[before] * (1 - fraction) + samples[before + 1] * fraction;
    },
  );
};

export type Room = {
  /** Time in which the reflections fade by 60 dB. */
  decayMs: number;
  /** Energy of the reflections relative to the direct sound. */
  levelDb: number;
};

const mixInto = (
  output: Float64Array,
  samples: Int16Array,
  gain: number,
): void => {
  for (let index = 0; index < samples.length; index++) {
    output[index] += gain * samples[index];
  }
};

/** Adds randomly timed reflections that decay exponentially, and their tail. */
export const addReverb = (
  samples: Int16Array,
  { decayMs, levelDb }: Room,
  random: Random,
): Int16Array => {
  const reflections = Array.from({ length: REFLECTION_COUNT }, () => {
    const delayMs = FIRST_REFLECTION_MS + random() * decayMs;
    const sign = random() < 0.5 ? -1 : 1;
    return { delayMs, gain: sign * convertDbToGain((-60 * delayMs) / decayMs) };
  });
  const scale =
    convertDbToGain(levelDb) /
    Math.hypot(...reflections.map(({ gain }) => gain));
  const output = new Float64Array(
    samples.length + countSamples(FIRST_REFLECTION_MS + decayMs),
  );
  output.set(samples);
  for (const { delayMs, gain } of reflections) {
    mixInto(output.subarray(countSamples(delayMs)), samples, scale * gain);
  }
  return convertToPcm(output);
};
