import type { Music } from '@/types/song';

import {
  countOpenMeasures,
  getMeasureTicks,
  sliceNotes,
  type EditorSong,
} from './editorSong';
import { buildMeasures } from '../music/events';

/** The staff engraves this many measures, so an edit costs the same in a song of any length. */
export const WINDOW_MEASURE_COUNT = 12;
/** A window starts on a multiple of this, which keeps lines of 2 or 4 measures intact. */
const WINDOW_STEP = 4;

export type Excerpt = {
  music: Music;
  /** Added to an `eventIndex` of `music`, gives the index of the song's note. */
  firstNoteIndex: number;
  noteCount: number;
  /** Whether `music` ends with the measure of the cursor. */
  includesEnd: boolean;
};

/** Keeps `windowStartIndex` while the focused measure is in its window, and otherwise centers it. */
export const followFocusedMeasure = (
  windowStartIndex: number,
  focusedMeasureIndex: number,
): number => {
  const offset = focusedMeasureIndex - windowStartIndex;
  return offset >= 0 && offset < WINDOW_MEASURE_COUNT
    ? windowStartIndex
    : Math.max(0, Math.floor(focusedMeasureIndex / WINDOW_STEP) - 1) *
        WINDOW_STEP;
};

/** At most `maxMeasureCount` measures from `firstMeasureIndex`, the cursor's measure included. */
export const buildExcerpt = (
  song: EditorSong,
  firstMeasureIndex: number,
  maxMeasureCount: number,
): Excerpt => {
  const { concertKey, mode, tempoBpm, timeSig } = song;
  const measureTicks = getMeasureTicks(song);
  const remainingCount = countOpenMeasures(song) - firstMeasureIndex;
  const measureCount = Math.min(maxMeasureCount, remainingCount);
  const endMeasureIndex = firstMeasureIndex + measureCount;
  const { firstNoteIndex, events } = sliceNotes(
    song,
    firstMeasureIndex * measureTicks,
    endMeasureIndex * measureTicks,
  );

  const chords = song.chords.slice(firstMeasureIndex, endMeasureIndex);
  const measures = buildMeasures(events, timeSig, chords);
  for (let index = measures.length; index < measureCount; index++) {
    measures.push({ index, chord: chords[index] ?? null, notes: [] });
  }
  return {
    music: { concertKey, mode, tempoBpm, timeSig, measures },
    firstNoteIndex,
    noteCount: events.length,
    includesEnd: measureCount === remainingCount,
  };
};
