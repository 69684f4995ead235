import fc from 'fast-check';

import { buildTransitionDrill } from '@/domain/drills/buildTransitionDrill';
import { listMusicEvents } from '@/domain/music/events';
import { findSongProblem } from '@/domain/songFile/validateSong';
import { resolveSemitoneShift } from '@/domain/theory/transposition';
import { KEY_MODES } from '@/types/song';

import { parseWrittenKey, spellMusic } from '../../support/theory';

const C_MAJOR = { ...parseWrittenKey('C major'), tempoBpm: 80 };
const C4_TO_D4 = { fromWrittenMidi: 60, toWrittenMidi: 62 };

const countTransition = (drill, { fromWrittenMidi, toWrittenMidi }) => {
  const writtenMidis = listMusicEvents(drill).map(
    ({ concertMidi }) => concertMidi && concertMidi + 2,
  );
  return writtenMidis.filter(
    (midi, index) =>
      midi === toWrittenMidi && writtenMidis[index - 1] === fromWrittenMidi,
  ).length;
};

const writtenMidiArbitrary = fc.integer({ min: 54, max: 84 });
const createTransitionsArbitrary = maxLength =>
  fc.array(
    fc.record({
      fromWrittenMidi: fc.option(writtenMidiArbitrary),
      toWrittenMidi: writtenMidiArbitrary,
    }),
    { minLength: 1, maxLength, size: 'max' },
  );
const optionsArbitrary = fc.record({
  concertKey: fc.integer({ min: 0, max: 11 }),
  mode: fc.constantFrom(...KEY_MODES),
  tempoBpm: fc.integer({ min: 40, max: 240 }),
});

it('repeats a single missed transition at least four times', () => {
  const drill = buildTransitionDrill([C4_TO_D4], C_MAJOR);

  expect(countTransition(drill, C4_TO_D4)).toBeGreaterThanOrEqual(4);
});

it('keeps the key and tempo of the song', () => {
  const options = { concertKey: 3, mode: 'minor', tempoBpm: 125 };

  expect(buildTransitionDrill([C4_TO_D4], options)).toMatchObject(options);
});

it('introduces a transition in half notes and ends on a whole note', () => {
  const { measures } = buildTransitionDrill([C4_TO_D4], C_MAJOR);

  expect(measures.map(({ notes }) => notes.length)).toEqual([
    2, 4, 4, 4, 4, 4, 4, 1,
  ]);
});

it('puts a rest before a note that was missed after silence', () => {
  const drill = buildTransitionDrill(
    [{ fromWrittenMidi: null, toWrittenMidi: 62 }],
    C_MAJOR,
  );

  expect(spellMusic(drill)).toMatch(/^r D4 r D4/);
});

it('spells a chromatic note alike in every repetition', () => {
  const drill = buildTransitionDrill(
    [{ fromWrittenMidi: 67, toWrittenMidi: 66 }],
    C_MAJOR,
  );

  expect(new Set(spellMusic(drill).split(' '))).toEqual(new Set(['G4', 'F♯4']));
});

it('starts with the most frequent transition', () => {
  const rareTransitions = Array.from({ length: 20 }, (_, index) => ({
    fromWrittenMidi: 54,
    toWrittenMidi: 55 + index,
  }));

  const drill = buildTransitionDrill(
    [...rareTransitions, C4_TO_D4, C4_TO_D4],
    C_MAJOR,
  );

  expect(spellMusic(drill)).toMatch(/^C4 D4/);
});

it('throws without a transition', () => {
  expect(() => buildTransitionDrill([], C_MAJOR)).toThrow(RangeError);
});

it('contains each of up to 14 transitions', () => {
  fc.assert(
    fc.property(createTransitionsArbitrary(14), transitions => {
      const drill = buildTransitionDrill(transitions, C_MAJOR);

      expect(
        transitions.filter(
          transition => countTransition(drill, transition) === 0,
        ),
      ).toEqual([]);
    }),
    { seed: 3, numRuns: 300 },
  );
});

it('always builds a valid song of eight measures within range', () => {
  fc.assert(
    fc.property(
      createTransitionsArbitrary(30),
      optionsArbitrary,
      (transitions, options) => {
        const drill = buildTransitionDrill(transitions, options);

        expect(
          findSongProblem({
            ...drill,
            title: 'Drill',
            defaultTranspose: 0,
            openingKey: 'fixed',
          }),
        ).toBeNull();
        expect(drill.measures).toHaveLength(8);
        expect(resolveSemitoneShift(drill, 0)).toBe(0);
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});
