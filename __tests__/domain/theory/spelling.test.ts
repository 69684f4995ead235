import fc from 'fast-check';

import { getWrittenKey } from '@/domain/theory/keys';
import { formatPitchName } from '@/domain/theory/noteNames';
import { getPitchMidi } from '@/domain/theory/pitch';
import {
  getStoredAccidental,
  spellEvents,
  spellWrittenMidi,
} from '@/domain/theory/spelling';
import { ACCIDENTALS, KEY_MODES } from '@/types/song';

import {
  buildWrittenMusic,
  parseWrittenKey,
  spellMusic,
} from '../../support/theory';

const musicKeyArbitrary = fc.record({
  concertKey: fc.integer({ min: 0, max: 11 }),
  mode: fc.constantFrom(...KEY_MODES),
});
const eventArbitrary = fc.record({
  concertMidi: fc.integer({ min: 52, max: 82 }),
  accidental: fc.constantFrom(...ACCIDENTALS),
});

describe('spellEvents', () => {
  it.each([
    ['F# major', 'F4', 'none', 'E♯4'],
    ['Eb minor', 'B3', 'none', 'C♭4'],
    ['D major', 'F#4', 'flat', 'F♯4'],
  ])(
    'in %s spells the diatonic %s with accidental %s as %s',
    (keyName, pitchName, accidental, expectedName) => {
      expect(
        spellMusic(buildWrittenMusic(keyName, pitchName, accidental)),
      ).toBe(expectedName);
    },
  );

  it.each([
    ['C major', 'Bb4', 'sharp', 'A♯4'],
    ['C major', 'F#4', 'flat', 'G♭4'],
    ['D major', 'F4', 'sharp', 'E♯4'],
    ['F major', 'B4', 'flat', 'C♭5'],
    ['F# minor', 'F4', 'natural', 'F4'],
    ['A minor', 'G#4', 'natural', 'G♯4'],
  ])(
    'in %s spells the chromatic %s with accidental %s as %s',
    (keyName, pitchName, accidental, expectedName) => {
      expect(
        spellMusic(buildWrittenMusic(keyName, pitchName, accidental)),
      ).toBe(expectedName);
    },
  );

  it.each([
    [
      'raises the sixth and seventh in minor',
      'A minor',
      'G#4 F#4 E4',
      'G♯4 F♯4 E4',
    ],
    ['doubly raises the seventh of G♯ minor', 'G# minor', 'G4 E4', 'F𝄪4 E4'],
    [
      'prefers an unaltered letter when ascending',
      'D major',
      'F4 F#4',
      'F4 F♯4',
    ],
    [
      'prefers an unaltered letter when descending',
      'F major',
      'B4 A4',
      'B4 A4',
    ],
    ['raises a note before a higher one', 'C major', 'G4 F#4 G4', 'G4 F♯4 G4'],
    ['lowers a note before a lower one', 'C major', 'G4 F#4 F4', 'G4 G♭4 F4'],
    ['lowers the last note', 'C major', 'A4 A#4', 'A4 B♭4'],
    ['looks past rests and repeats', 'C major', 'F#4 r F#4 G4', 'F♯4 r F♯4 G4'],
  ])(
    'without an accidental %s',
    (_rule, keyName, pitchNames, expectedNames) => {
      expect(spellMusic(buildWrittenMusic(keyName, pitchNames))).toBe(
        expectedNames,
      );
    },
  );

  it.each([
    ['C major', 'E4', 2, 'F♯4'],
    ['A minor', 'G#4', -1, 'F𝄪4'],
    ['A minor', 'F4', -6, 'C♭4'],
    ['C major', 'F#4 G4', 4, 'A♯4 B4'],
  ])(
    'in %s keeps the scale degrees of %s at %i',
    (keyName, pitchNames, shift, expectedNames) => {
      expect(spellMusic(buildWrittenMusic(keyName, pitchNames), shift)).toBe(
        expectedNames,
      );
    },
  );

  it('keeps the pitch and needs at most a double accidental', () => {
    fc.assert(
      fc.property(
        musicKeyArbitrary,
        eventArbitrary,
        fc.integer({ min: -18, max: 18 }),
        (musicKey, event, shift) => {
          const [pitch] = spellEvents(musicKey, [event], shift);

          expect(getPitchMidi(pitch)).toBe(event.concertMidi + 2 + shift);
          expect(Math.abs(pitch.alteration)).toBeLessThanOrEqual(2);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('spellWrittenMidi', () => {
  it('uses the names of a fingering chart without a key', () => {
    const names = [61, 63, 66, 68, 70].map(midi =>
      formatPitchName(spellWrittenMidi(midi), 'letters'),
    );

    expect(names).toEqual(['C♯4', 'E♭4', 'F♯4', 'G♯4', 'B♭4']);
  });

  it('follows the given key', () => {
    const key = getWrittenKey(parseWrittenKey('Ab major'), 0);

    expect(formatPitchName(spellWrittenMidi(61, key), 'letters')).toBe('D♭4');
  });
});

describe('getStoredAccidental', () => {
  it('makes spellEvents reproduce the spelling', () => {
    fc.assert(
      fc.property(musicKeyArbitrary, eventArbitrary, (musicKey, event) => {
        const [pitch] = spellEvents(musicKey, [event], 0);

        const accidental = getStoredAccidental(
          pitch,
          getWrittenKey(musicKey, 0),
        );

        expect(spellEvents(musicKey, [{ ...event, accidental }], 0)).toEqual([
          pitch,
        ]);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});
