import { normalizePeak } from './normalizePeak';

/** One cycle with a peak of 1. Its length is a power of two, so a mask wraps an index. */
export type Wavetable = Float32Array;

/** Sums one cycle of the harmonics; `amplitudes[0]` is the fundamental. */
export const buildWavetable = (
  amplitudes: readonly number[],
  size: number,
): Wavetable => {
  const sineCycle = new Float32Array(size);
  for (let index = 0; index < size; index++) {
    sineCycle[index] = Math.sin((2 * Math.PI * index) / size);
  }

  const table = new Float32Array(size);
  const mask = size - 1;
  const totalPower = amplitudes.reduce((sum, value) => sum + value ** 2, 0);
  let cumulativePower = 0;
  let phaseCycles = 0;
  amplitudes.forEach((amplitude, harmonicIndex) => {
    const step = harmonicIndex + 1;
    const offset = Math.round(phaseCycles * size);
    for (let index = 0; index < size; index++) {
      table[index] += amplitude * sineCycle[(offset + index * step) & mask];
    }
    // Schroeder phases minimize the crest factor, which makes the tone louder at the same peak.
    cumulativePower += amplitude ** 2 / totalPower;
    phaseCycles -= cumulativePower;
  });

  normalizePeak(table, 1);
  return table;
};
