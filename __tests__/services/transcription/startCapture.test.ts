import { startCapture } from '@/services/transcription/startCapture';

import { synthesizeTones } from '../../../dev/synthesizeTones';

const CHUNK_MS = 100;
const CHUNK_SAMPLE_COUNT = 4410;
const START_CLOCK_MS = 50_000;

/** Beat zero is 1,500 ms into the stream, and a note lasts from 2,000 to 3,000 ms. */
const captureNote = ({ getDelayMs = () => 0, maxDurationMs = 60_000 } = {}) => {
  jest.useFakeTimers();
  const samples = synthesizeTones([
    { midi: 65, startMs: 2000, durationMs: 1000 },
  ]);
  const start = jest.fn(async () => undefined);
  const onEnd = jest.fn();
  let clockMs = START_CLOCK_MS;
  const capture = startCapture(
    {
      microphone: { start, stop: jest.fn() },
      clock: { getMonotonicMs: () => clockMs },
    },
    {
      a4Hz: 440,
      maxDurationMs,
      getBeatZeroClockMs: () => START_CLOCK_MS + 1500,
      onOpen: jest.fn(),
      onReading: jest.fn(),
      onEnd,
    },
  );
  const [[deliverChunk]] = start.mock.calls;
  for (let index = 0; index * CHUNK_SAMPLE_COUNT < samples.length; index++) {
    clockMs = START_CLOCK_MS + (index + 1) * CHUNK_MS + getDelayMs(index);
    deliverChunk(
      samples
        .subarray(index * CHUNK_SAMPLE_COUNT)
        .subarray(0, CHUNK_SAMPLE_COUNT),
    );
  }
  return { notes: capture.stop(), onEnd };
};

it('times notes from beat zero', () => {
  expect(Math.abs(captureNote().notes[0].startMs - 500)).toBeLessThan(25);
});

it('gives the same times when most chunks arrive late', () => {
  const { notes } = captureNote({
    getDelayMs: index => (index === 5 ? 0 : 90),
  });

  expect(notes).toEqual(captureNote().notes);
});

it('reports reaching maxDurationMs', () => {
  expect(captureNote({ maxDurationMs: 1000 }).onEnd).toHaveBeenCalledWith(
    'limitReached',
  );
});

it('cuts the last note at maxDurationMs', () => {
  expect(captureNote({ maxDurationMs: 1000 }).notes[0].endMs).toBe(1000);
});
