import fc from 'fast-check';

import { listMusicEvents } from '@/domain/music/events';
import { getTickDurationMs } from '@/domain/music/ticks';
import { findSongProblem } from '@/domain/songFile/validateSong';
import { quantizeNotes } from '@/domain/transcription/quantizeNotes';
import { suggestKey } from '@/domain/transcription/suggestKey';
import {
  buildTakeMusic,
  getMaxTakeDurationMs,
  listRecentNotes,
} from '@/domain/transcription/take';
import { TIME_SIGNATURES } from '@/types/song';

const SETUP = { concertKey: 10, mode: 'major', tempoBpm: 60, timeSig: '4/4' };

const createEvent = (startTick, durationTicks = 12, concertMidi = 60) => ({
  startTick,
  durationTicks,
  concertMidi,
  accidental: 'none',
});

const listSpans = events =>
  events.map(event => [event.startTick, event.durationTicks]);

describe('quantizeNotes at 60 BPM', () => {
  // prettier-ignore
  it.each([
    ['rounds to sixteenths', [[30, 240], [270, 980]], [[0, 3], [3, 9]]],
    ['closes the gap between tongued quarters', [[0, 700], [1000, 2000]], [[0, 12], [12, 12]]],
    ['leaves an eighth rest', [[0, 500], [1000, 2000]], [[0, 6], [12, 12]]],
    ['ends an early release on the beat', [[0, 830]], [[0, 12]]],
    ['starts an early first note on beat zero', [[-300, 1000]], [[0, 12]]],
    ['omits a count-in note that barely lasts into the take', [[-900, 60], [70, 1000]], [[0, 12]]],
    ['moves the second of two notes on one step', [[0, 100], [110, 500]], [[0, 3], [3, 3]]],
  ])('%s', (_title, spansMs, expectedSpans) => {
    const notes = spansMs.map(([startMs, endMs]) => ({ concertMidi: 60, startMs, endMs }));

    expect(listSpans(quantizeNotes(notes, 1000 / 12))).toEqual(expectedSpans);
  });
});

describe('buildTakeMusic', () => {
  it('turns silence into rests', () => {
    const music = buildTakeMusic([createEvent(0), createEvent(24)], SETUP);

    expect(music.measures[0].notes.map(note => note.midi)).toEqual([
      60,
      null,
      60,
    ]);
  });

  it('makes a late entry a pickup in the first measure', () => {
    const music = buildTakeMusic([createEvent(132), createEvent(144)], SETUP);

    expect(listSpans(listMusicEvents(music))).toEqual([
      [36, 12],
      [48, 12],
    ]);
  });

  it('gives a valid song for any notes', () => {
    const noteArbitrary = fc.record({
      concertMidi: fc.integer({ min: 52, max: 82 }),
      gapMs: fc.integer({ min: 0, max: 5000 }),
      durationMs: fc.integer({ min: 70, max: 5000 }),
    });
    fc.assert(
      fc.property(
        fc.array(noteArbitrary, { minLength: 1, maxLength: 30 }),
        fc.constantFrom(...TIME_SIGNATURES),
        fc.integer({ min: 40, max: 240 }),
        (items, timeSig, tempoBpm) => {
          let endMs = 0;
          const notes = items.map(({ concertMidi, gapMs, durationMs }) => {
            endMs += gapMs + durationMs;
            return { concertMidi, startMs: endMs - durationMs, endMs };
          });
          const music = buildTakeMusic(
            quantizeNotes(notes, getTickDurationMs(timeSig, tempoBpm)),
            { ...SETUP, timeSig, tempoBpm },
          );

          expect(
            findSongProblem({
              ...music,
              title: 'Take',
              openingKey: 'fixed',
              defaultTranspose: 0,
            }),
          ).toBeNull();
        },
      ),
      { seed: 1 },
    );
  });
});

it.each([
  ['4/4', 240, 300_000],
  ['6/8', 240, 249_500],
])(
  'limits a take in %s at %d BPM to %d ms',
  (timeSig, tempoBpm, expectedMs) => {
    expect(getMaxTakeDurationMs({ ...SETUP, timeSig, tempoBpm })).toBeCloseTo(
      expectedMs,
    );
  },
);

it('lists at most 24 recent measures of a long take', () => {
  const notes = Array.from({ length: 96 }, (_, index) =>
    createEvent(48 * index),
  );

  expect(listRecentNotes(notes, '4/4')).toEqual(notes.slice(-24));
});

it.each([
  [[58, 60, 62, 63, 65, 67, 69, 70], { concertKey: 10, mode: 'major' }],
  [[55, 57, 58, 60, 62, 63, 66, 67], { concertKey: 7, mode: 'minor' }],
  [[60, 67, 72], null],
])('suggests for %j the key %j', (midis, expectedKey) => {
  const events = midis.map((midi, index) => createEvent(12 * index, 12, midi));

  expect(suggestKey(events)).toEqual(expectedKey);
});

it('suggests the same key however long the last note is held', () => {
  const events = [60, 62, 64, 65, 67, 64, 72, 71].map((midi, index) =>
    createEvent(12 * index, 12, midi),
  );

  expect(suggestKey([...events, createEvent(96, 96, 69)])).toEqual({
    concertKey: 0,
    mode: 'major',
  });
});
