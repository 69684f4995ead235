/** Scales `samples`, which must not be silent, so that the largest magnitude is `peakAmplitude`. */
export const normalizePeak = (
  samples: Int16Array | Float32Array,
  peakAmplitude: number,
): void => {
  const { length } = samples;
  let peak = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    if (sample > peak || -sample > peak) {
      peak = Math.abs(sample);
    }
  }
  const gain = peakAmplitude / peak;
  for (let index = 0; index < length; index++) {
    samples[index] *= gain;
  }
};
