import {
  findEasiestTranspose,
  listPlayableTransposes,
  resolveSemitoneShift,
  stepTranspose,
} from '@/domain/theory/transposition';

import { buildWrittenMusic, spellMusic } from '../../support/theory';

const LOW_G_SCALE = buildWrittenMusic('G major', 'G3 r G4');
const C_SCALE = buildWrittenMusic('C major', 'C4 C5');
const TWO_OCTAVES = buildWrittenMusic('C major', 'C4 C6');

describe('resolveSemitoneShift', () => {
  it('moves G3-G4 at -2 up to F4-F5', () => {
    const shift = resolveSemitoneShift(LOW_G_SCALE, -2);

    expect(spellMusic(LOW_G_SCALE, shift)).toBe('F4 r F5');
  });

  it('moves music down an octave to stay below C6', () => {
    expect(resolveSemitoneShift(buildWrittenMusic('C major', 'C5 C6'), 1)).toBe(
      -11,
    );
  });

  it('returns null when no octave fits', () => {
    expect(resolveSemitoneShift(TWO_OCTAVES, 1)).toBeNull();
  });

  it('accepts any transposition of music without notes', () => {
    expect(resolveSemitoneShift({ measures: [] }, 6)).toBe(6);
  });
});

describe('listPlayableTransposes', () => {
  it('lets a one-octave scale reach every key', () => {
    expect(listPlayableTransposes(LOW_G_SCALE)).toHaveLength(13);
  });

  it('omits the transpositions that fit in no octave', () => {
    expect(listPlayableTransposes(TWO_OCTAVES)).toEqual([
      -6, -5, -4, -3, -2, -1, 0, 6,
    ]);
  });
});

describe('stepTranspose', () => {
  it('moves by a semitone within the range', () => {
    expect(stepTranspose(C_SCALE, 0, 1)).toEqual({
      status: 'moved',
      transpose: 1,
    });
  });

  it.each([
    [6, 1, -6],
    [-6, -1, 6],
  ])(
    'wraps from %i in direction %i to %i',
    (transpose, direction, expectedTranspose) => {
      expect(stepTranspose(C_SCALE, transpose, direction)).toMatchObject({
        transpose: expectedTranspose,
      });
    },
  );

  it('reports the step that shifts the octave', () => {
    expect(stepTranspose(LOW_G_SCALE, -1, -1)).toEqual({
      status: 'octaveShifted',
      transpose: -2,
      octaveDirection: 'up',
    });
  });

  it('reports a plain move between two shifted transpositions', () => {
    expect(stepTranspose(LOW_G_SCALE, -2, -1).status).toBe('moved');
  });

  it('refuses a step that fits in no octave', () => {
    expect(stepTranspose(TWO_OCTAVES, 0, 1)).toEqual({ status: 'refused' });
  });
});

describe('findEasiestTranspose', () => {
  it.each([
    ['the fewest accidentals', 'D major', 'D4 D5', -2],
    ['A minor for a minor key', 'B minor', 'B3 B4', -2],
    ['no octave shift', 'D major', 'F#3 D4', 3],
    ['the smaller distance in a tie', 'G major', 'G#3 G#5', 0],
    ['the lower transposition in an equal tie', 'F# major', 'F#4 F#5', -6],
  ])('chooses %s', (_rule, keyName, pitchNames, expectedTranspose) => {
    expect(findEasiestTranspose(buildWrittenMusic(keyName, pitchNames))).toBe(
      expectedTranspose,
    );
  });

  it('returns null when the music is wider than the range', () => {
    expect(
      findEasiestTranspose(buildWrittenMusic('C major', 'F3 C6')),
    ).toBeNull();
  });
});
