import { createLibrary } from './library';
import { synthesizeTones } from '../../dev/synthesizeTones';

/** Written D major at the default 80 BPM: `[concertMidi, beats]`. */
const MELODY = [
  [60, 0.5],
  [62, 0.5],
  [64, 0.5],
  [65, 0.5],
  [67, 1],
  [67, 0.5],
  [64, 0.5],
  [72, 1],
  [71, 0.5],
  [69, 0.5],
];
const BEAT_MS = 750;
const TONGUING_GAP_MS = 40;

export const synthesizeMelody = ({
  delayMs = 0,
  lastNoteMs = BEAT_MS,
} = {}) => {
  let startMs = delayMs;
  const tones = MELODY.map(([midi, beats], index) => {
    const durationMs =
      index === MELODY.length - 1 ? lastNoteMs : beats * BEAT_MS;
    startMs += durationMs;
    return {
      midi: midi + 0.06,
      startMs: startMs - durationMs,
      durationMs: durationMs - TONGUING_GAP_MS,
    };
  });
  return synthesizeTones(tones);
};

/** Starts on the Library list, on Pro. */
export const openTranscribe = async ({ page, t, tap }) => {
  await createLibrary({ page, t, tap }, 'Warmups');
  await tap(t('library:actions.transcribe'));
};

/**
 * Records `samples` from beat zero. Chromium's fake device only beeps, so the
 * page's microphone is replaced by a stream that starts when the timer appears.
 */
export const recordSamples = async ({ page, t, tap }, samples, gain = 1) => {
  await page.evaluate(
    ([base64, gain]) => {
      const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
      const pcm = new Int16Array(bytes.buffer);
      const context = new AudioContext({ sampleRate: 44_100 });
      const buffer = context.createBuffer(1, pcm.length, context.sampleRate);
      buffer.copyToChannel(
        Float32Array.from(pcm, sample => (gain * sample) / 32_767),
        0,
      );
      const source = new AudioBufferSourceNode(context, { buffer });
      const destination = context.createMediaStreamDestination();
      source.connect(destination);
      navigator.mediaDevices.getUserMedia = async () => destination.stream;
      new MutationObserver((_, observer) => {
        if (document.querySelector('[role=timer]')) {
          observer.disconnect();
          source.start();
        }
      }).observe(document.body, { childList: true, subtree: true });
    },
    [Buffer.from(samples.buffer).toString('base64'), gain],
  );
  await tap(t('transcribe:setup.start'));
};
