import {
  FINGERINGS,
  formatValveDigits,
  getAcceptedValveMasks,
  getFingering,
  getPrintedValveMask,
  listValveNumbers,
} from '@/domain/theory/fingerings';

/** Written pitches of the usable open partials. */
const OPEN_MIDIS = [60, 67, 72, 76, 79, 84];
const VALVE_SEMITONES = { 1: 2, 2: 1, 3: 3 };
const A4 = 69;

it('charts every semitone from F♯3 to C6', () => {
  expect(
    FINGERINGS.map(({ valves }) => formatValveDigits(valves)).join(' '),
  ).toBe(
    '123 13 23 12 1 2 0 123 13 23 12 1 2 0 23 12 1 2 0 12 1 2 0 1 2 0 23 12 1 2 0',
  );
});

it.each(FINGERINGS)(
  'lowers an open partial to $writtenMidi with each fingering',
  ({ writtenMidi, valves, alternates }) => {
    const partialMidis = [valves, ...alternates].map(mask =>
      listValveNumbers(mask).reduce(
        (midi, valveNumber) => midi + VALVE_SEMITONES[valveNumber],
        writtenMidi,
      ),
    );

    expect(OPEN_MIDIS).toEqual(expect.arrayContaining(partialMidis));
  },
);

it.each([53, 85])('throws for the out-of-range pitch %i', writtenMidi => {
  expect(() => getFingering(writtenMidi)).toThrow(RangeError);
});

it('prints an enabled alternate', () => {
  expect(getPrintedValveMask(A4, { [A4]: 4 })).toBe(4);
});

it('accepts both an enabled alternate and the primary fingering', () => {
  expect(getAcceptedValveMasks(A4, { [A4]: 4 })).toEqual([4, 3]);
});

it('accepts only the primary fingering by default', () => {
  expect(getAcceptedValveMasks(A4, {})).toEqual([3]);
});

it('ignores a stored mask that is not an alternate of the note', () => {
  expect(getAcceptedValveMasks(A4, { [A4]: 7 })).toEqual([3]);
});

it('expects no valves during a rest', () => {
  expect(getAcceptedValveMasks(null, {})).toEqual([0]);
});
