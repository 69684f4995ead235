import fc from 'fast-check';

import { buildMeasures } from '@/domain/music/events';
import { TICKS_PER_QUARTER } from '@/domain/music/ticks';
import { CHORD_QUALITIES } from '@/domain/theory/chords';
import { findEasiestTranspose } from '@/domain/theory/transposition';
import { ACCIDENTALS, KEY_MODES, TIME_SIGNATURES } from '@/types/song';

/** The ticks of one beat at which events start, all on one grid. */
const beatOnsetsArbitrary = fc.oneof(
  fc.subarray([0, 3, 6, 9]),
  fc.subarray([0, 4, 8]),
);

const pitchArbitrary = fc.record({
  concertMidi: fc.option(fc.integer({ min: 52, max: 82 })),
  accidental: fc.constantFrom(...ACCIDENTALS),
});

/** Includes pickups, ties, rests and triplets. The last event is pitched. */
const eventsArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 2 }),
    fc.array(beatOnsetsArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(pitchArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
  )
  .map(([firstBeat, beatOnsets, pitches]) => {
    const ticks = [[0], ...beatOnsets, [0], [0]].flatMap((onsets, beat) =>
      onsets.map(onset => (firstBeat + beat) * TICKS_PER_QUARTER + onset),
    );
    const events = ticks.slice(0, -1).map((startTick, index) => ({
      startTick,
      durationTicks: ticks[index + 1] - startTick,
      ...pitches[index % pitches.length],
    }));
    events.at(-1).concertMidi ??= 60;
    return events;
  });

const chordArbitrary = fc.option(
  fc
    .tuple(
      fc.constantFrom('C', 'Eb', 'F#', 'Bb'),
      fc.constantFrom(...CHORD_QUALITIES),
      fc.constantFrom('', '/G'),
    )
    .map(parts => parts.join('')),
);

/** Any valid, normalized `SongContent`. */
export const songContentArbitrary = fc
  .record({
    title: fc.constantFrom('Study', 'きらきら星', '"quoted" \\ 🎺', '../x'),
    concertKey: fc.integer({ min: 0, max: 11 }),
    mode: fc.constantFrom(...KEY_MODES),
    tempoBpm: fc.integer({ min: 40, max: 240 }),
    timeSig: fc.constantFrom(...TIME_SIGNATURES),
    openingKey: fc.constantFrom('easiest', 'fixed'),
    events: eventsArbitrary,
    chords: fc.array(chordArbitrary),
  })
  .map(({ events, chords, ...fields }) => {
    const song = {
      ...fields,
      measures: buildMeasures(events, fields.timeSig, chords),
    };
    const defaultTranspose =
      song.openingKey === 'easiest' ? findEasiestTranspose(song) : 0;
    return { ...song, defaultTranspose };
  });
