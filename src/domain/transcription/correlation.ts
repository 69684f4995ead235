export const LAGS_PER_PASS = 4;

export type Peak = {
  /** In samples, fractional. */
  lag: number;
  height: number;
};

/**
 * Sets `output[i]` to the normalized correlation, from -1 to 1, between
 * `windowLength` central samples and the samples `firstLag + i` later. The length
 * of `output` is a multiple of `LAGS_PER_PASS`.
 */
export const correlate = (
  samples: ArrayLike<number>,
  firstLag: number,
  windowLength: number,
  output: number[],
): void => {
  const lagCount = output.length;
  const start = Math.floor(
    (samples.length - windowLength - firstLag - lagCount) / 2,
  );
  const end = start + windowLength;

  let energy = 0;
  let laggedEnergy = 0;
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    const laggedSample = samples[index + firstLag];
    energy += sample * sample;
    laggedEnergy += laggedSample * laggedSample;
  }

  // Array reads dominate the time without a JIT, so one pass serves four lags.
  for (let offset = 0; offset < lagCount; offset += LAGS_PER_PASS) {
    const lag = firstLag + offset;
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    let lagged0 = samples[start + lag];
    let lagged1 = samples[start + lag + 1];
    let lagged2 = samples[start + lag + 2];
    const lastLag = lag + 3;
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      const lagged3 = samples[index + lastLag];
      sum0 += sample * lagged0;
      sum1 += sample * lagged1;
      sum2 += sample * lagged2;
      sum3 += sample * lagged3;
      lagged0 = lagged1;
      lagged1 = lagged2;
      lagged2 = lagged3;
    }
    output[offset] = sum0;
    output[offset + 1] = sum1;
    output[offset + 2] = sum2;
    output[offset + 3] = sum3;
  }

  for (let offset = 0; offset < lagCount; offset++) {
    const lag = firstLag + offset;
    const enteringSample = samples[end + lag];
    const leavingSample = samples[start + lag];
    output[offset] /= Math.sqrt(energy * laggedEnergy) || 1;
    laggedEnergy +=
      enteringSample * enteringSample - leavingSample * leavingSample;
  }
};

/** The positive local maxima of the output of `correlate`, each refined by a parabola. */
export const findPeaks = (
  values: readonly number[],
  firstLag: number,
): Peak[] => {
  const peaks: Peak[] = [];
  for (let index = 1; index < values.length - 1; index++) {
    const previous = values[index - 1];
    const value = values[index];
    const next = values[index + 1];
    if (value > 0 && value > previous && value >= next) {
      const shift = (next - previous) / (2 * (2 * value - previous - next));
      peaks.push({
        lag: firstLag + index + shift,
        height: value + (shift * (next - previous)) / 4,
      });
    }
  }
  return peaks;
};
