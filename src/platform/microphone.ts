import AudioRecord from 'react-native-audio-record';

import { MICROPHONE_SAMPLE_RATE_HZ, type Microphone } from '@/types/microphone';
import { createTaskQueue } from '@/utils/taskQueue';

declare const atob: (base64: string) => string;

const STOP_TIMEOUT_MS = 1000;

/** The bytes are in native order, which is little-endian on every phone. */
const decodeSamples = (base64: string): Int16Array => {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return new Int16Array(bytes.buffer);
};

const stopRecorder = (): Promise<void> =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, STOP_TIMEOUT_MS);
    const settle = (): void => {
      clearTimeout(timer);
      resolve();
    };
    AudioRecord.stop().then(settle, settle);
  });

/** Relies on `patches/react-native-audio-record`, without which every capture is written to disk. */
export const createMicrophone = (): Microphone => {
  const enqueue = createTaskQueue();
  let subscription: { remove(): void } | null = null;

  return {
    start: onSamples =>
      enqueue(async () => {
        subscription = AudioRecord.on('data', base64 =>
          onSamples(decodeSamples(base64)),
        );
        AudioRecord.init({
          sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
          channels: 1,
          bitsPerSample: 16,
        });
        AudioRecord.start();
      }),
    stop: () =>
      enqueue(async () => {
        if (subscription) {
          subscription.remove();
          subscription = null;
          await stopRecorder();
        }
      }),
  };
};
