import { EMPTY_SONG } from '@/domain/editor/editorSong';
import { createEditorState, selectNote } from '@/domain/editor/editorState';
import { formatPitchName } from '@/domain/theory/noteNames';
import {
  convertWrittenToConcert,
  getPitchMidi,
  STEP_LETTERS,
} from '@/domain/theory/pitch';
import { spellEvents } from '@/domain/theory/spelling';

const ALTERATIONS = { '♭': -1, '♯': 1, '𝄪': 2 };

/** `name` is a written pitch such as `F♯4`. */
export const parsePitch = name => ({
  step: STEP_LETTERS.indexOf(name[0]),
  alteration: ALTERATIONS[name.slice(1, -1)] ?? 0,
  octave: Number(name.at(-1)),
});

const parseNote = token => {
  const [name, ticks = 12] = token.split(':');
  return {
    durationTicks: Number(ticks),
    concertMidi:
      name === 'r'
        ? null
        : convertWrittenToConcert(getPitchMidi(parsePitch(name))),
    accidental: 'none',
  };
};

/** `notation` lists written pitches and rests with their ticks, 12 by default: `C4 D4:6 r:6`. */
export const buildState = (
  notation,
  { selectedIndex = Infinity, ...fields } = {},
) =>
  selectNote(
    createEditorState({
      ...EMPTY_SONG,
      notes: notation.split(' ').filter(Boolean).map(parseNote),
      ...fields,
    }),
    selectedIndex,
  );

/** Inverse of `buildState`. */
export const formatNotes = ({ song }) =>
  spellEvents(song, song.notes, 0)
    .map((pitch, index) => {
      const name = pitch ? formatPitchName(pitch, 'letters') : 'r';
      const { durationTicks } = song.notes[index];
      return durationTicks === 12 ? name : `${name}:${durationTicks}`;
    })
    .join(' ');
