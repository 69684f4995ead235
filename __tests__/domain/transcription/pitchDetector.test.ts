import { convertHzToMidi } from '@/domain/theory/pitch';
import {
  createPitchDetector,
  FRAME_SAMPLE_COUNT,
} from '@/domain/transcription/pitchDetector';

import { synthesizeTones } from '../../../dev/synthesizeTones';
import {
  addWhiteNoise,
  createRandom,
} from '../../../scripts/transcription/signals';

const RANGE_MIDIS = Array.from({ length: 31 }, (_, index) => 52 + index);

const synthesizeFrame = (midi, options = {}) =>
  synthesizeTones([{ midi, startMs: 0, durationMs: 120, ...options }]).slice(
    FRAME_SAMPLE_COUNT,
    2 * FRAME_SAMPLE_COUNT,
  );

const detectMidi = (frame, a4Hz = 440) => {
  const pitch = createPitchDetector(a4Hz)(frame);
  return pitch && convertHzToMidi(pitch.fundamentalHz, a4Hz);
};

const findMaxErrorCents = createFrame =>
  Math.max(
    ...RANGE_MIDIS.map(
      midi => 100 * Math.abs(detectMidi(createFrame(midi)) - midi),
    ),
  );

it.each([
  ['an open trumpet', undefined],
  ['a sine', [1]],
  ['a tone without its fundamental', [0, 1, 0.8, 0.6]],
  ['a mute', [0.1, 0.2, 0.5, 1, 1, 0.9, 0.7, 0.5]],
])('finds every note of %s within 3 cents', (_name, harmonics) => {
  expect(
    findMaxErrorCents(midi => synthesizeFrame(midi, { harmonics })),
  ).toBeLessThan(3);
});

it('finds every note within 15 cents at 10 dB SNR', () => {
  const random = createRandom(1);

  expect(
    findMaxErrorCents(midi => addWhiteNoise(synthesizeFrame(midi), 10, random)),
  ).toBeLessThan(15);
});

it('follows the A4 setting at the bottom of the range', () => {
  const lowestNoteAt415Hz = 52 + convertHzToMidi(415, 440) - 69;

  expect(detectMidi(synthesizeFrame(lowestNoteAt415Hz), 415)).toBeCloseTo(
    52,
    1,
  );
});

it.each([50, 84, 91])('rejects MIDI %d, which is out of range', midi => {
  expect(detectMidi(synthesizeFrame(midi))).toBeNull();
});

it('finds no pitch in silence', () => {
  expect(detectMidi(new Int16Array(FRAME_SAMPLE_COUNT))).toBeNull();
});

it('finds no pitch in a constant offset', () => {
  expect(detectMidi(new Int16Array(FRAME_SAMPLE_COUNT).fill(500))).toBeNull();
});

it('finds no pitch in white noise', () => {
  const random = createRandom(2);
  const frame = new Int16Array(FRAME_SAMPLE_COUNT).map(
    () => 8000 * (random() - 0.5),
  );

  expect(detectMidi(frame)).toBeNull();
});
