import { listBuiltInSongs } from '@/catalog/catalog';
import {
  convertToEditorSong,
  convertToSongContent,
  EMPTY_SONG,
} from '@/domain/editor/editorSong';
import { createEditorState, selectNote } from '@/domain/editor/editorState';
import { setTargetPitch } from '@/domain/editor/noteEdits';
import { applyAccidental, getTargetPitch } from '@/domain/editor/pitchEntry';
import { normalizeSong } from '@/domain/songFile/normalizeSong';

import { formatNotes, parsePitch } from '../../support/editorStates';

const KEYS = {
  'G♯ minor': { concertKey: 6, mode: 'minor' },
  'C♯ minor': { concertKey: 11, mode: 'minor' },
  'F♯ minor': { concertKey: 4, mode: 'minor' },
  'B major': { concertKey: 9, mode: 'major' },
};

describe('applyAccidental', () => {
  it.each([
    ['G♯ minor', 'F♯4', 1, 'F𝄪4'],
    ['G♯ minor', 'F𝄪4', 1, 'F𝄪4'],
    ['G♯ minor', 'F𝄪4', 0, 'F4'],
    ['G♯ minor', 'E4', 1, 'E♯4'],
    ['G♯ minor', 'C♯5', 1, 'C♯5'],
    ['C♯ minor', 'F♯4', 1, 'F♯4'],
    ['F♯ minor', 'F♯4', 1, 'F♯4'],
    ['B major', 'F♯4', 1, 'F♯4'],
  ])(
    'in %s turns %s with alteration %i into %s',
    (key, name, alteration, expected) => {
      const song = { ...EMPTY_SONG, ...KEYS[key] };

      expect(applyAccidental(song, parsePitch(name), alteration)).toEqual(
        parsePitch(expected),
      );
    },
  );
});

it('keeps the double sharp of G♯ harmonic minor through an octave change and a save', () => {
  const song = listBuiltInSongs('minor-scales').find(
    ({ title }) => title === 'G♯ harmonic minor',
  );
  const state = selectNote(createEditorState(convertToEditorSong(song)), 6);

  const edited = setTargetPitch(state, { ...getTargetPitch(state), octave: 5 });
  const saved = normalizeSong(convertToSongContent(edited.song));

  expect(formatNotes({ song: convertToEditorSong(saved) })).toContain('F𝄪5');
});
