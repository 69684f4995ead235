import {
  convertSampleCountToMs,
  type Frame,
} from '@/domain/transcription/frameAnalyzer';
import { createTranscriber } from '@/domain/transcription/transcriber';
import type { DetectedNote } from '@/domain/transcription/tuning';
import type { Services } from '@/types/services';

import { createLiveReader, type LiveReading } from './liveReading';

const FIRST_CHUNK_TIMEOUT_MS = 5000;
const CHUNK_TIMEOUT_MS = 1500;
/** Shorter than any count-in. */
const LEAD_IN_MS = 1000;
/** About eleven readings a second, each long enough to hold a stable pitch. */
const READING_FRAME_COUNT = 8;

export type CaptureEndReason = 'unavailable' | 'interrupted' | 'limitReached';

type CaptureOptions = {
  a4Hz: number;
  maxDurationMs: number;
  /** The monotonic clock time at which beat zero is heard, once the count-in plays. */
  getBeatZeroClockMs: () => number | null;
  /** The first chunk arrived, so the count-in can start. */
  onOpen: () => void;
  onReading: (reading: LiveReading) => void;
  /** The listener must call `stop`. */
  onEnd: (reason: CaptureEndReason) => void;
};

export type Capture = {
  /** Closes the microphone and returns the notes, timed from beat zero. */
  stop(): DetectedNote[];
};

/** Transcribes the microphone's input. Notes are timed by sample count, so a late chunk moves none. */
export const startCapture = (
  { microphone, clock }: Pick<Services, 'microphone' | 'clock'>,
  options: CaptureOptions,
): Capture => {
  const { maxDurationMs, onEnd } = options;
  const transcriber = createTranscriber(options.a4Hz, LEAD_IN_MS);
  const readFrames = createLiveReader();
  const pendingFrames: Frame[] = [];
  let isStopped = false;
  let sampleCount = 0;
  /** Clock time of the first sample. The least delayed chunk gives the best estimate. */
  let originClockMs = Infinity;
  /** Position of beat zero in the stream. It is final once the stream has passed it. */
  let beatZeroMs = Infinity;
  let timer = setTimeout(() => onEnd('unavailable'), FIRST_CHUNK_TIMEOUT_MS);

  const listNotes = (): DetectedNote[] =>
    transcriber
      .listNotes()
      .filter(note => note.endMs > beatZeroMs)
      .filter(note => note.startMs - beatZeroMs < maxDurationMs)
      .map(({ concertMidi, startMs, endMs }) => ({
        concertMidi,
        startMs: startMs - beatZeroMs,
        endMs: Math.min(endMs - beatZeroMs, maxDurationMs),
      }));

  const locateBeatZero = (streamMs: number): void => {
    originClockMs = Math.min(originClockMs, clock.getMonotonicMs() - streamMs);
    if (streamMs < beatZeroMs) {
      beatZeroMs = (options.getBeatZeroClockMs() ?? Infinity) - originClockMs;
    }
  };

  const handleSamples = (samples: Int16Array): void => {
    if (isStopped) {
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(() => onEnd('interrupted'), CHUNK_TIMEOUT_MS);
    if (sampleCount === 0) {
      options.onOpen();
    }
    sampleCount += samples.length;
    const streamMs = convertSampleCountToMs(sampleCount);
    locateBeatZero(streamMs);
    pendingFrames.push(...transcriber.addSamples(samples));

    const elapsedMs = Math.max(0, streamMs - beatZeroMs);
    if (elapsedMs >= maxDurationMs) {
      onEnd('limitReached');
    } else if (pendingFrames.length >= READING_FRAME_COUNT) {
      options.onReading(
        readFrames(pendingFrames.splice(0), listNotes(), elapsedMs),
      );
    }
  };

  microphone.start(handleSamples).catch(() => {
    if (!isStopped) {
      onEnd('unavailable');
    }
  });

  return {
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      microphone.stop();
      return listNotes();
    },
  };
};
