import fc from 'fast-check';

import { listMusicEvents } from '@/domain/music/events';
import { listLoopSections, sliceMusic } from '@/domain/timeline/sections';

import { buildMelody, listQuarterNotes } from '../../support/audio';

const listRanges = music =>
  listLoopSections(music).map(
    range => `${range.firstMeasureIndex}-${range.lastMeasureIndex}`,
  );
const sliceSections = music =>
  listLoopSections(music).map(range => sliceMusic(music, range));
const listPitchesByTick = music =>
  listMusicEvents(music).flatMap(event =>
    Array(event.durationTicks).fill(event.concertMidi),
  );

it.each([
  [2, ['0-1']],
  [8, ['0-7']],
  [10, ['0-9']],
  [11, ['0-7', '8-10']],
  [18, ['0-7', '8-17']],
])('splits %i measures into %j', (measureCount, expectedRanges) => {
  const music = buildMelody(listQuarterNotes(measureCount * 4));

  expect(listRanges(music)).toEqual(expectedRanges);
});

it('does not count the pickup measure', () => {
  const music = buildMelody(listQuarterNotes(64), { startTick: 36 });

  expect(listRanges(music)).toEqual(['0-8', '9-16']);
});

it('starts every section with the pickup', () => {
  const music = buildMelody(listQuarterNotes(64), { startTick: 36 });

  const sections = sliceSections(music).map(listMusicEvents);

  expect(sections.map(events => [events[0].startTick, events.length])).toEqual([
    [36, 32],
    [36, 32],
  ]);
});

it('splits a tie at a boundary', () => {
  const music = buildMelody([...listQuarterNotes(3), [70, 36]]);

  const slice = sliceMusic(music, {
    firstMeasureIndex: 1,
    lastMeasureIndex: 1,
  });

  expect(listMusicEvents(slice)).toMatchObject([
    { startTick: 0, durationTicks: 24, concertMidi: 70 },
  ]);
});

it('keeps each chord with its measure', () => {
  const music = buildMelody(listQuarterNotes(12), { chords: ['C', 'F', 'G'] });

  const slice = sliceMusic(music, {
    firstMeasureIndex: 1,
    lastMeasureIndex: 2,
  });

  expect(slice.measures.map(measure => measure.chord)).toEqual(['F', 'G']);
});

it('does not cut a triplet beat on the sixteenth grid', () => {
  const triplet = [
    [60, 4],
    [62, 4],
    [63, 4],
  ];
  const music = buildMelody([[58, 6], [58, 36], ...triplet, [58, 48]], {
    startTick: 42,
  });

  const slice = sliceMusic(music, {
    firstMeasureIndex: 2,
    lastMeasureIndex: 2,
  });

  expect(listMusicEvents(slice).map(event => event.durationTicks)).toEqual([
    4, 4, 4, 48,
  ]);
});

it('returns the pickup for a range of the pickup measure alone', () => {
  const music = buildMelody(listQuarterNotes(5), { startTick: 36 });

  const slice = sliceMusic(music, {
    firstMeasureIndex: 0,
    lastMeasureIndex: 0,
  });

  expect(listMusicEvents(slice)).toHaveLength(1);
});

it('covers every tick of a song exactly once', () => {
  const note = fc.tuple(
    fc.constantFrom(null, 58, 60, 65),
    fc.constantFrom(3, 6, 12, 18, 48, 60),
  );
  const melody = fc
    .tuple(
      fc.array(note, { minLength: 1, maxLength: 120, size: 'max' }),
      fc.constantFrom('4/4', '3/4', '6/8'),
      fc.constantFrom(0, 18, 24, 33),
    )
    .map(([notes, timeSig, startTick]) =>
      buildMelody(notes, { timeSig, startTick }),
    );

  fc.assert(
    fc.property(melody, music => {
      expect(sliceSections(music).flatMap(listPitchesByTick)).toEqual(
        listPitchesByTick(music),
      );
    }),
    { seed: 1 },
  );
});
