import type { TimeSignature } from '@/types/song';

import { getMeasureTicks, type EditorSong } from './editorSong';
import type { EditorState } from './editorState';
import { getWrittenKey, type MusicKey } from '../theory/keys';
import { getStoredAccidental, spellEvents } from '../theory/spelling';

export type SongFields = Partial<Omit<EditorSong, 'notes' | 'chords'>>;

export const setSongFields = (
  state: EditorState,
  fields: SongFields,
): EditorState => {
  const names = Object.keys(fields) as (keyof SongFields)[];
  return names.every(name => state.song[name] === fields[name])
    ? state
    : { ...state, song: { ...state.song, ...fields } };
};

/** The notes reflow into the new measures. A pickup that would fill one is dropped. */
export const setTimeSignature = (
  state: EditorState,
  timeSig: TimeSignature,
): EditorState => {
  const { pickupTicks } = state.song;
  return setSongFields(state, {
    timeSig,
    pickupTicks: pickupTicks < getMeasureTicks({ timeSig }) ? pickupTicks : 0,
  });
};

/** Changes the signature only: notes keep their pitch and, outside the new key, their spelling. */
export const setKey = (state: EditorState, key: MusicKey): EditorState => {
  const { song } = state;
  const { concertKey, mode } = key;
  if (concertKey === song.concertKey && mode === song.mode) {
    return state;
  }
  const writtenKey = getWrittenKey(key, 0);
  const notes = spellEvents(song, song.notes, 0).map((pitch, index) => ({
    ...song.notes[index],
    accidental: pitch ? getStoredAccidental(pitch, writtenKey) : 'none',
  }));
  return { ...state, song: { ...song, concertKey, mode, notes } };
};
