import { useState } from 'react';

import type { MusicEvent } from '@/domain/music/events';
import { getTickDurationMs } from '@/domain/music/ticks';
import { quantizeNotes } from '@/domain/transcription/quantizeNotes';
import {
  buildTakeMusic,
  listRecentNotes,
  type TakeSetup,
} from '@/domain/transcription/take';
import type { DetectedNote } from '@/domain/transcription/tuning';
import type { Music } from '@/types/song';

const isSameEvent = (left: MusicEvent, right: MusicEvent): boolean =>
  left.startTick === right.startTick &&
  left.durationTicks === right.durationTicks &&
  left.concertMidi === right.concertMidi;

/** The recent measures of a take. The object changes only when the notation does. */
export const useLiveMusic = (
  detectedNotes: readonly DetectedNote[],
  setup: TakeSetup,
): Music => {
  const { timeSig, tempoBpm } = setup;
  const notes = listRecentNotes(
    quantizeNotes(detectedNotes, getTickDurationMs(timeSig, tempoBpm)),
    timeSig,
  );
  const buildState = () => ({ notes, music: buildTakeMusic(notes, setup) });
  const [shown, setShown] = useState(buildState);
  if (
    notes.length !== shown.notes.length ||
    notes.some((note, index) => !isSameEvent(note, shown.notes[index]))
  ) {
    setShown(buildState());
  }
  return shown.music;
};
