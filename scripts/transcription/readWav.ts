import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';

/** The file as the microphone would deliver it: mono, 16-bit, at the microphone's rate. */
export const readWav = (filePath: string): Int16Array => {
  const wav = new WaveFile(readFileSync(filePath));
  const { sampleRate, numChannels } = wav.fmt as {
    sampleRate: number;
    numChannels: number;
  };
  wav.toBitDepth('16');
  if (sampleRate !== MICROPHONE_SAMPLE_RATE_HZ) {
    wav.toSampleRate(MICROPHONE_SAMPLE_RATE_HZ);
  }
  const interleaved = wav.getSamples(true);
  return Int16Array.from(
    { length: interleaved.length / numChannels },
    (_, index) =>
      interleaved
        .subarray(index * numChannels, (index + 1) * numChannels)
        .reduce((sum, sample) => sum + sample) / numChannels,
  );
};
