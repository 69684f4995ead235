import fc from 'fast-check';

import { scoreAttempt } from '@/domain/scoring/scoreAttempt';
import { listPlayableTransposes } from '@/domain/theory/transposition';
import { buildTimeline } from '@/domain/timeline/buildTimeline';

import {
  buildChanges,
  buildEvenMusic,
  listPerfectChanges,
  repeatItems,
  RUN_MIDIS,
} from '../../support/scoring';
import { songContentArbitrary } from '../../support/songArbitrary';

const C4 = 60;
const D4 = 62;
const E4 = 64;

/** Notes of 500 ms for each beat of `durationBeats`. */
const buildNotes = (writtenMidis, durationBeats = 1) =>
  buildTimeline(buildEvenMusic(writtenMidis, durationBeats), 0, 120);

it('scores the share of correct notes, unrounded', () => {
  const score = scoreAttempt(buildNotes([D4, E4, D4]), buildChanges([0, 5]));

  expect(score).toMatchObject({
    notesTotal: 3,
    notesCorrect: 2,
    scorePct: expect.closeTo(66.667),
    clean: false,
  });
});

it('counts a mask held since the count-in, through a repeated note', () => {
  const score = scoreAttempt(buildNotes([D4, D4]), buildChanges([-1500, 5]));

  expect(score.clean).toBe(true);
});

it('expects no valves during a rest, and counts the rest', () => {
  const score = scoreAttempt(buildNotes([D4, null, D4]), buildChanges([0, 5]));

  expect(score.notes.map(note => note.correct)).toEqual([true, false, true]);
});

it('scores a note tied across the barline once', () => {
  const timeline = buildNotes([D4, E4], 3);

  expect(scoreAttempt(timeline, buildChanges([0, 5])).notesTotal).toBe(2);
});

it.each([
  ['rejects an alternate that is not enabled', {}, 4, false],
  ['accepts an enabled alternate', { [E4]: 4 }, 4, true],
  ['accepts the primary beside an enabled alternate', { [E4]: 4 }, 3, true],
])('%s', (_title, selectedAlternates, valveMask, clean) => {
  const changes = buildChanges([0, valveMask]);

  expect(
    scoreAttempt(buildNotes([E4]), changes, selectedAlternates).clean,
  ).toBe(clean);
});

describe('a pass without input', () => {
  it('earns nothing for open notes', () => {
    expect(scoreAttempt(buildNotes([C4, D4]), [])).toMatchObject({
      notesCorrect: 0,
      isNoInput: true,
    });
  });

  it('ignores valves held only before and after the pass', () => {
    const changes = buildChanges([-900, 1], [-100, 0], [1000, 1]);

    expect(scoreAttempt(buildNotes([C4, D4]), changes).isNoInput).toBe(true);
  });

  it('counts open notes after a single brief press', () => {
    const changes = buildChanges([990, 1], [995, 0]);

    expect(scoreAttempt(buildNotes([C4, D4]), changes).notesCorrect).toBe(1);
  });

  it('is clean when the music needs no valve', () => {
    expect(scoreAttempt(buildNotes([C4, 67]), []).clean).toBe(true);
  });
});

describe('perfect play', () => {
  const isCleanInEveryKey = (music, tempoBpm) =>
    listPlayableTransposes(music).every(transpose => {
      const timeline = buildTimeline(music, transpose, tempoBpm);
      const score = scoreAttempt(timeline, listPerfectChanges(timeline));
      return score.scorePct === 100;
    });

  it('scores 100% on any song, at any tempo, in every playable key', () => {
    fc.assert(
      fc.property(songContentArbitrary, song =>
        isCleanInEveryKey(song, song.tempoBpm),
      ),
      { seed: 20270110, numRuns: 200 },
    );
  });

  it('scores 100% on sixteenths at every tempo from 40 to 240 BPM', () => {
    const music = buildEvenMusic(repeatItems(RUN_MIDIS, 4), 0.25);
    const tempos = Array.from({ length: 201 }, (_, index) => 40 + index);

    expect(tempos.filter(tempo => !isCleanInEveryKey(music, tempo))).toEqual(
      [],
    );
  });
});

it('agrees with a millisecond-by-millisecond count for any input', () => {
  const timeline = buildNotes(RUN_MIDIS);
  const expectedMasks = [5, 3, 1, 6];
  const changesArbitrary = fc
    .array(fc.tuple(fc.integer({ min: -200, max: 2200 }), fc.nat(7)))
    .map(pairs => buildChanges(...pairs.sort((a, b) => a[0] - b[0])));
  const countCredit = (changes, eventIndex) =>
    Array.from({ length: 400 }, (_, ms) => eventIndex * 500 + 50 + ms).filter(
      timeMs =>
        changes.findLast(change => change.timeMs <= timeMs)?.valveMask ===
        expectedMasks[eventIndex],
    ).length / 400;

  fc.assert(
    fc.property(changesArbitrary, changes =>
      scoreAttempt(timeline, changes).notes.every(
        ({ credit }, index) =>
          Math.abs(credit - countCredit(changes, index)) < 1e-9,
      ),
    ),
    { seed: 20270110, numRuns: 300 },
  );
});
