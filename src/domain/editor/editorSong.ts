import type { Music, SongContent } from '@/types/song';

import {
  buildMeasures,
  listMusicEvents,
  type MusicEvent,
} from '../music/events';
import { METERS } from '../music/ticks';

/** A note or rest. It starts where its predecessor ends, so notes cannot overlap. */
export type EditorNote = Omit<MusicEvent, 'startTick'>;

/** A song being edited. Barlines are derived, so notes reflow across them like text. */
export type EditorSong = Omit<SongContent, 'measures'> & {
  /** Length of an incomplete first measure; 0 without a pickup. */
  pickupTicks: number;
  notes: readonly EditorNote[];
  /** Concert chord symbols by measure index; measures past the end have none. */
  chords: readonly (string | null)[];
};

/** In written C major. */
export const EMPTY_SONG: EditorSong = {
  title: '',
  concertKey: 10,
  mode: 'major',
  tempoBpm: 80,
  timeSig: '4/4',
  defaultTranspose: 0,
  openingKey: 'easiest',
  pickupTicks: 0,
  notes: [],
  chords: [],
};

export const createRest = (durationTicks: number): EditorNote => ({
  durationTicks,
  concertMidi: null,
  accidental: 'none',
});

export const getMeasureTicks = (song: Pick<Music, 'timeSig'>): number =>
  METERS[song.timeSig].measureTicks;

/** `noteIndex` may be `song.notes.length`, which gives the end of the song. */
export const getStartTick = (song: EditorSong, noteIndex: number): number => {
  const { notes, pickupTicks } = song;
  let tick = pickupTicks > 0 ? getMeasureTicks(song) - pickupTicks : 0;
  for (let index = 0; index < noteIndex; index++) {
    tick += notes[index].durationTicks;
  }
  return tick;
};

export const getSongEndTick = (song: EditorSong): number =>
  getStartTick(song, song.notes.length);

/** Counts the measure in which the next appended note would start. */
export const countOpenMeasures = (song: EditorSong): number =>
  Math.floor(getSongEndTick(song) / getMeasureTicks(song)) + 1;

export type NoteSlice = {
  /** Index of the first of `events` in the song's notes. */
  firstNoteIndex: number;
  /** Ticks count from `startTick` of the slice. */
  events: MusicEvent[];
};

/** The notes that sound from `startTick` to `endTick`, shortened to fit that range. */
export const sliceNotes = (
  song: EditorSong,
  startTick: number,
  endTick: number,
): NoteSlice => {
  const { notes } = song;
  const noteCount = notes.length;
  let index = 0;
  let tick = getStartTick(song, 0);
  while (index < noteCount && tick + notes[index].durationTicks <= startTick) {
    tick += notes[index].durationTicks;
    index += 1;
  }

  const firstNoteIndex = index;
  const events: MusicEvent[] = [];
  for (; index < noteCount && tick < endTick; index++) {
    const { durationTicks, concertMidi, accidental } = notes[index];
    const clippedStartTick = Math.max(tick, startTick);
    tick += durationTicks;
    events.push({
      startTick: clippedStartTick - startTick,
      durationTicks: Math.min(tick, endTick) - clippedStartTick,
      concertMidi,
      accidental,
    });
  }
  return { firstNoteIndex, events };
};

export const convertToEditorNote = ({
  durationTicks,
  concertMidi,
  accidental,
}: MusicEvent): EditorNote => ({ durationTicks, concertMidi, accidental });

const pickHeader = (
  song: SongContent | EditorSong,
): Omit<SongContent, 'measures'> => ({
  title: song.title,
  concertKey: song.concertKey,
  mode: song.mode,
  tempoBpm: song.tempoBpm,
  timeSig: song.timeSig,
  defaultTranspose: song.defaultTranspose,
  openingKey: song.openingKey,
});

/** The first measure of `content` must hold an event. */
export const convertToEditorSong = (content: SongContent): EditorSong => {
  const events = listMusicEvents(content);
  const { startTick } = events[0];
  return {
    ...pickHeader(content),
    pickupTicks: startTick > 0 ? getMeasureTicks(content) - startTick : 0,
    notes: events.map(convertToEditorNote),
    chords: content.measures.map(({ chord }) => chord),
  };
};

export const convertToSongContent = (song: EditorSong): SongContent => ({
  ...pickHeader(song),
  measures: buildMeasures(
    sliceNotes(song, 0, Infinity).events,
    song.timeSig,
    song.chords,
  ),
});
