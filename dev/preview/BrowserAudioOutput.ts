import type { AudioFile, AudioOutput, AudioPlayer } from '@/types/audioOutput';

/** Unlike a timer, a message has no minimum delay. */
const waitForNextTask = (): Promise<unknown> =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });

/** Decodes in a later task, as the phone's file system does, so that input is handled between writes. */
const decodeBase64 = async (base64: string): Promise<ArrayBuffer> => {
  await waitForNextTask();
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes.buffer;
};

const createPlayer = (audio: HTMLAudioElement): AudioPlayer => ({
  // A refused request leaves the position at 0, which the caller reports as a failure.
  play: () => void audio.play().catch(() => undefined),
  getPosition: async () => ({
    positionMs: audio.currentTime * 1000,
    isPlaying: !audio.paused,
  }),
  release: () => {
    URL.revokeObjectURL(audio.src);
    audio.removeAttribute('src');
    audio.load();
  },
});

const loadPlayer = (chunks: ArrayBuffer[]): Promise<AudioPlayer> =>
  new Promise((resolve, reject) => {
    const audio = new Audio(
      URL.createObjectURL(new Blob(chunks, { type: 'audio/wav' })),
    );
    audio.oncanplaythrough = () => resolve(createPlayer(audio));
    audio.onerror = () =>
      reject(new Error(`Failed to load WAV data: ${audio.error?.message}`));
  });

/** Keeps each file in memory and plays it through an audio element. */
export class BrowserAudioOutput implements AudioOutput {
  async createFile(headerBase64: string): Promise<AudioFile> {
    const chunks = [await decodeBase64(headerBase64)];
    return {
      append: async base64 => {
        chunks.push(await decodeBase64(base64));
      },
      loadPlayer: () => loadPlayer(chunks),
      delete: async () => {
        chunks.length = 0;
      },
    };
  }

  /** A browser has no audio categories. */
  setPlaybackCategory(): void {}
}
