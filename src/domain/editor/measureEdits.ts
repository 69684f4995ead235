import {
  convertToEditorNote,
  createRest,
  getMeasureTicks,
  getSongEndTick,
  sliceNotes,
  type EditorNote,
  type EditorSong,
} from './editorSong';
import { selectMeasure, selectNote, type EditorState } from './editorState';

const listNotesBetween = (
  song: EditorSong,
  startTick: number,
  endTick: number,
): EditorNote[] =>
  sliceNotes(song, startTick, endTick).events.map(convertToEditorNote);

/**
 * Inserts a measure of rest at `measureIndex` and selects it. A tie across that
 * barline is split, and rests complete a pickup after it or a last measure before it.
 */
export const insertMeasure = (
  state: EditorState,
  measureIndex: number,
): EditorState => {
  const { song } = state;
  const measureTicks = getMeasureTicks(song);
  const barlineTick = measureIndex * measureTicks;
  const precedesPickup = measureIndex === 0 && song.pickupTicks > 0;
  const listPadding = (ticks: number): EditorNote[] =>
    ticks > 0 ? [createRest(ticks)] : [];

  const earlierNotes = listNotesBetween(song, 0, barlineTick).concat(
    listPadding(barlineTick - getSongEndTick(song)),
  );
  const notes = earlierNotes.concat(
    createRest(measureTicks),
    listPadding(precedesPickup ? measureTicks - song.pickupTicks : 0),
    listNotesBetween(song, barlineTick, Infinity),
  );
  const chords = song.chords.slice();
  chords.splice(measureIndex, 0, null);
  const pickupTicks = precedesPickup ? 0 : song.pickupTicks;
  return selectNote(
    { ...state, song: { ...song, notes, chords, pickupTicks } },
    earlierNotes.length,
  );
};

/** False for the empty measure that holds only the cursor. */
export const hasNotesInMeasure = (
  song: EditorSong,
  measureIndex: number,
): boolean =>
  song.notes.length > 0 &&
  getSongEndTick(song) > measureIndex * getMeasureTicks(song);

/** A note that is tied into or out of the measure loses its part in it. */
export const removeMeasure = (
  state: EditorState,
  measureIndex: number,
): EditorState => {
  const { song } = state;
  const barlineTick = measureIndex * getMeasureTicks(song);
  const notes = listNotesBetween(song, 0, barlineTick).concat(
    listNotesBetween(song, barlineTick + getMeasureTicks(song), Infinity),
  );
  const chords = song.chords.filter((_, index) => index !== measureIndex);
  const pickupTicks = measureIndex === 0 ? 0 : song.pickupTicks;
  return selectMeasure(
    { ...state, song: { ...song, notes, chords, pickupTicks } },
    measureIndex,
  );
};

/** `chord` is a normalized concert symbol. */
export const setChord = (
  state: EditorState,
  measureIndex: number,
  chord: string | null,
): EditorState => {
  const { song } = state;
  if ((song.chords[measureIndex] ?? null) === chord) {
    return state;
  }
  const chords = song.chords.slice();
  while (chords.length < measureIndex) {
    chords.push(null);
  }
  chords[measureIndex] = chord;
  return { ...state, song: { ...song, chords } };
};
