import { buildMeasures, listMusicEvents } from '@/domain/music/events';

const createNote = (midi, startBeat, durationBeats) => ({
  midi,
  startBeat,
  durationBeats,
  accidental: 'none',
});
const createMusic = (...noteLists) => ({
  timeSig: '4/4',
  measures: noteLists.map((notes, index) => ({ index, chord: null, notes })),
});
const listSpans = music =>
  listMusicEvents(music).map(event => [
    event.concertMidi,
    event.startTick,
    event.durationTicks,
  ]);

it('fills a gap with one rest per measure', () => {
  const music = createMusic([createNote(60, 0, 2)], [createNote(62, 1, 1)]);

  expect(listSpans(music)).toEqual([
    [60, 0, 24],
    [null, 24, 24],
    [null, 48, 12],
    [62, 60, 12],
  ]);
});

it('adds no rest before a pickup', () => {
  expect(listSpans(createMusic([createNote(60, 3, 1)]))).toEqual([
    [60, 36, 12],
  ]);
});

it('lists a note tied across the barline once', () => {
  const music = createMusic([createNote(60, 0, 5)], [createNote(62, 1, 1)]);

  expect(listSpans(music)).toEqual([
    [60, 0, 60],
    [62, 60, 12],
  ]);
});

it('rounds triplet beats to ticks', () => {
  expect(listSpans(createMusic([createNote(60, 0.33, 0.33)]))).toEqual([
    [60, 4, 4],
  ]);
});

it('builds an empty measure under the end of a tie', () => {
  const music = createMusic([createNote(60, 0, 8)], []);

  expect(buildMeasures(listMusicEvents(music), '4/4')).toEqual(music.measures);
});
