declare const btoa: (binaryText: string) => string;

export const SAMPLE_RATE_HZ = 22_050;
/** Largest magnitude of a signed 16-bit sample. */
export const FULL_SCALE = 32_767;

const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
/** Keeps `String.fromCharCode` well inside the engine's argument limit. */
const MAX_ARGUMENT_COUNT = 8192;

export const convertMsToSamples = (durationMs: number): number =>
  Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);

export const convertSamplesToMs = (sampleCount: number): number =>
  (sampleCount * 1000) / SAMPLE_RATE_HZ;

const encodeBase64 = (bytes: Uint8Array): string => {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binaryText += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT),
    );
  }
  return btoa(binaryText);
};

/** Base64 of `samples` in native byte order, which is little-endian on every phone. */
export const encodeSamples = (samples: Int16Array): string =>
  encodeBase64(
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
  );

/** Base64 of the header of a mono 16-bit PCM file with `sampleCount` samples. */
export const encodeWavHeader = (sampleCount: number): string => {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  const setTag = (offset: number, tag: string): void =>
    bytes.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;

  setTag(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  setTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  setTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return encodeBase64(bytes);
};
