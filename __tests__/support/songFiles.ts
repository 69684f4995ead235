export const buildFileNote = (midi, startBeat, durationBeats) => ({
  midi,
  startBeat,
  durationBeats,
  accidental: 'none',
});

/** A valid song file in written C major. */
export const buildFileSong = (overrides = {}) => ({
  title: 'First steps',
  concertKey: 10,
  mode: 'major',
  tempoBpm: 80,
  timeSig: '3/4',
  measures: [
    {
      index: 0,
      chord: 'Bb',
      notes: [buildFileNote(58, 0, 2), buildFileNote(null, 2, 1)],
    },
    { index: 1, chord: 'F7', notes: [buildFileNote(60, 0, 3)] },
  ],
  ...overrides,
});

export const buildFileLibrary = (name, titles) => ({
  name,
  songs: titles.map(title => buildFileSong({ title })),
});

export const buildSongContent = (overrides = {}) =>
  buildFileSong({ defaultTranspose: 0, openingKey: 'easiest', ...overrides });
