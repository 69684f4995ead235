import type { SpelledPitch } from '@/types/pitch';

import { createRest, type EditorNote, type EditorSong } from './editorSong';
import {
  getActiveTicks,
  getSelectedNote,
  getTargetIndex,
  selectNote,
  type EditorState,
} from './editorState';
import { getWrittenKey } from '../theory/keys';
import { convertWrittenToConcert, getPitchMidi } from '../theory/pitch';
import { getStoredAccidental } from '../theory/spelling';

const spliceNotes = (
  state: EditorState,
  startIndex: number,
  deleteCount: number,
  insertedNotes: EditorNote[],
): EditorState => {
  const notes = state.song.notes.slice();
  notes.splice(startIndex, deleteCount, ...insertedNotes);
  return { ...state, song: { ...state.song, notes } };
};

const areNotesEqual = (left: EditorNote, right: EditorNote): boolean =>
  left.concertMidi === right.concertMidi &&
  left.durationTicks === right.durationTicks &&
  left.accidental === right.accidental;

/** A rest keeps the time that `note` does not use, so the music after it stays in position. */
const replaceNote = (
  state: EditorState,
  noteIndex: number,
  note: EditorNote,
): EditorState => {
  const replacedNote = state.song.notes[noteIndex];
  if (areNotesEqual(replacedNote, note)) {
    return state;
  }
  const unusedTicks = replacedNote.durationTicks - note.durationTicks;
  const keepsRest = replacedNote.concertMidi === null && unusedTicks > 0;
  return spliceNotes(
    state,
    noteIndex,
    1,
    keepsRest ? [note, createRest(unusedTicks)] : [note],
  );
};

const enterNote = (state: EditorState, note: EditorNote): EditorState =>
  state.selectedIndex === null
    ? spliceNotes(state, state.song.notes.length, 0, [note])
    : replaceNote(state, state.selectedIndex, note);

const createNote = (
  song: EditorSong,
  pitch: SpelledPitch,
  durationTicks: number,
): EditorNote => ({
  durationTicks,
  concertMidi: convertWrittenToConcert(getPitchMidi(pitch)),
  accidental: getStoredAccidental(pitch, getWrittenKey(song, 0)),
});

/** Appends a note of the written `pitch`, or replaces the selected one. */
export const enterPitch = (
  state: EditorState,
  pitch: SpelledPitch,
): EditorState =>
  enterNote(state, createNote(state.song, pitch, getActiveTicks(state)));

export const enterRest = (state: EditorState): EditorState =>
  enterNote(state, createRest(getActiveTicks(state)));

/** The song must have a note. */
export const setTargetPitch = (
  state: EditorState,
  pitch: SpelledPitch,
): EditorState => {
  const targetIndex = getTargetIndex(state);
  const { durationTicks } = state.song.notes[targetIndex];
  return replaceNote(
    state,
    targetIndex,
    createNote(state.song, pitch, durationTicks),
  );
};

/** Sets the duration of the notes to come, and of the selected one. */
export const setDuration = (
  state: EditorState,
  durationTicks: number,
): EditorState => {
  const note = getSelectedNote(state);
  const nextState = { ...state, entryTicks: durationTicks };
  return note ? enterNote(nextState, { ...note, durationTicks }) : nextState;
};

/** Joins the target to a following note of its pitch, or else extends it by `entryTicks`. */
export const tieNote = (state: EditorState): EditorState => {
  const targetIndex = getTargetIndex(state);
  const note: EditorNote | undefined = state.song.notes[targetIndex];
  if (!note || note.concertMidi === null) {
    return state;
  }
  const nextNote: EditorNote | undefined = state.song.notes[targetIndex + 1];
  const joinsNext = nextNote?.concertMidi === note.concertMidi;
  const addedTicks = joinsNext ? nextNote.durationTicks : state.entryTicks;
  return spliceNotes(state, targetIndex, joinsNext ? 2 : 1, [
    { ...note, durationTicks: note.durationTicks + addedTicks },
  ]);
};

/** Inserts a rest before the selected note and selects it, ready for a pitch. */
export const insertRest = (state: EditorState): EditorState =>
  state.selectedIndex === null
    ? state
    : spliceNotes(state, state.selectedIndex, 0, [
        createRest(state.entryTicks),
      ]);

/** Removes the target. A selection moves to the note that follows. */
export const deleteNote = (state: EditorState): EditorState => {
  const targetIndex = getTargetIndex(state);
  return targetIndex < 0
    ? state
    : selectNote(spliceNotes(state, targetIndex, 1, []), targetIndex);
};
