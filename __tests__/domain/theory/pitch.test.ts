import {
  convertHzToMidi,
  convertMidiToHz,
  convertWrittenToConcert,
  getPitchMidi,
} from '@/domain/theory/pitch';

it('sounds written C4 at 233.08 Hz with A4 at 440 Hz', () => {
  expect(convertMidiToHz(convertWrittenToConcert(60), 440)).toBeCloseTo(233.08);
});

it('tunes to a4Hz', () => {
  expect(convertMidiToHz(57, 415)).toBe(207.5);
});

it('converts a frequency to a fractional MIDI number', () => {
  expect(convertHzToMidi(440, 415)).toBeCloseTo(70.013);
});

it.each([
  ['C♭4', { step: 0, alteration: -1, octave: 4 }, 59],
  ['B♯3', { step: 6, alteration: 1, octave: 3 }, 60],
  ['F𝄪4', { step: 3, alteration: 2, octave: 4 }, 67],
])('takes the octave of %s from its letter', (_name, pitch, expectedMidi) => {
  expect(getPitchMidi(pitch)).toBe(expectedMidi);
});
