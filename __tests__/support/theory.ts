import { Note } from 'tonal';

import { listMusicEvents } from '@/domain/music/events';
import { formatPitchName } from '@/domain/theory/noteNames';
import { spellEvents } from '@/domain/theory/spelling';

/** `concertKey` and `mode` of a written key such as 'Eb minor'. */
export const parseWrittenKey = keyName => {
  const [tonic, mode] = keyName.split(' ');
  return { concertKey: (Note.chroma(tonic) + 10) % 12, mode };
};

/** One whole note per written pitch name of `pitchNames`; `r` is a rest. */
export const buildWrittenMusic = (
  keyName,
  pitchNames,
  accidental = 'none',
) => ({
  ...parseWrittenKey(keyName),
  tempoBpm: 90,
  timeSig: '4/4',
  measures: pitchNames.split(' ').map((name, index) => ({
    index,
    chord: null,
    notes: [
      {
        midi: name === 'r' ? null : Note.midi(name) - 2,
        startBeat: 0,
        durationBeats: 4,
        accidental,
      },
    ],
  })),
});

/** The written pitch names of `music`, such as 'G4 F♯4 r'. */
export const spellMusic = (music, semitoneShift = 0) =>
  spellEvents(music, listMusicEvents(music), semitoneShift)
    .map(pitch => (pitch ? formatPitchName(pitch, 'letters') : 'r'))
    .join(' ');
