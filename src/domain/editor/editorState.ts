import { findDuration } from './durations';
import {
  getMeasureTicks,
  getStartTick,
  sliceNotes,
  type EditorNote,
  type EditorSong,
} from './editorSong';
import { METERS, TICKS_PER_QUARTER } from '../music/ticks';

export type EditorState = {
  song: EditorSong;
  /** `null` puts the cursor after the last note, where entered notes are appended. */
  selectedIndex: number | null;
  /** Duration of the next entered note; always a value of the keypad. */
  entryTicks: number;
};

export type EditorPosition = {
  measureIndex: number;
  /** Counts the beats of the metronome from 0. */
  beatIndex: number;
};

export const createEditorState = (song: EditorSong): EditorState => ({
  song,
  selectedIndex: null,
  entryTicks: TICKS_PER_QUARTER,
});

export const getSelectedNote = ({
  song,
  selectedIndex,
}: EditorState): EditorNote | null =>
  selectedIndex === null ? null : song.notes[selectedIndex];

/** The selected note, or else the last one; -1 in a song without notes. */
export const getTargetIndex = ({ song, selectedIndex }: EditorState): number =>
  selectedIndex ?? song.notes.length - 1;

/** The duration that the keypad shows. A selected rest is written into at `entryTicks`. */
export const getActiveTicks = (state: EditorState): number => {
  const note = getSelectedNote(state);
  return note && note.concertMidi !== null
    ? note.durationTicks
    : state.entryTicks;
};

/** `noteIndex` is `null` for the cursor. */
export const getNotePosition = (
  song: EditorSong,
  noteIndex: number | null,
): EditorPosition => {
  const { measureTicks, pulseTicks } = METERS[song.timeSig];
  const tick = getStartTick(song, noteIndex ?? song.notes.length);
  return {
    measureIndex: Math.floor(tick / measureTicks),
    beatIndex: Math.floor((tick % measureTicks) / pulseTicks),
  };
};

/** An index past the last note selects the cursor. */
export const selectNote = (
  state: EditorState,
  noteIndex: number,
): EditorState => {
  const selectedIndex = Math.max(0, noteIndex);
  if (selectedIndex >= state.song.notes.length) {
    return { ...state, selectedIndex: null };
  }
  const { concertMidi, durationTicks } = state.song.notes[selectedIndex];
  const ticks =
    concertMidi === null
      ? Math.min(durationTicks, state.entryTicks)
      : durationTicks;
  return {
    ...state,
    selectedIndex,
    entryTicks: findDuration(ticks) ? ticks : state.entryTicks,
  };
};

export const selectEnd = (state: EditorState): EditorState =>
  selectNote(state, state.song.notes.length);

export const moveSelection = (
  state: EditorState,
  direction: 1 | -1,
): EditorState =>
  selectNote(
    state,
    (state.selectedIndex ?? state.song.notes.length) + direction,
  );

/** Selects the first note that starts in the measure, or else the one tied through it. */
export const selectMeasure = (
  state: EditorState,
  measureIndex: number,
): EditorState => {
  const { song } = state;
  const startTick = measureIndex * getMeasureTicks(song);
  const { firstNoteIndex, events } = sliceNotes(
    song,
    startTick,
    startTick + getMeasureTicks(song),
  );
  const skipsTiedNote =
    events.length > 1 && getStartTick(song, firstNoteIndex) < startTick;
  return selectNote(state, firstNoteIndex + (skipsTiedNote ? 1 : 0));
};
