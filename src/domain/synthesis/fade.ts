/**
 * Multiplies `samples` by a half-cosine that is 0 at `silentIndex` and 1 at
 * `fullIndex`. Either index may lie outside `samples`.
 */
export const applyFade = (
  samples: Int16Array,
  silentIndex: number,
  fullIndex: number,
): void => {
  const firstIndex = Math.max(0, Math.min(silentIndex, fullIndex));
  const lastIndex = Math.min(
    samples.length - 1,
    Math.max(silentIndex, fullIndex),
  );
  const radiansPerSample = Math.PI / (fullIndex - silentIndex);
  for (let index = firstIndex; index <= lastIndex; index++) {
    samples[index] *=
      0.5 - 0.5 * Math.cos((index - silentIndex) * radiansPerSample);
  }
};
