import type { Accidental, Measure, Music, TimeSignature } from '@/types/song';

import { convertBeatsToTicks, convertTicksToBeats, METERS } from './ticks';

/**
 * A note or rest on the absolute tick axis, where tick 0 is the first barline.
 * A tied note is one event.
 */
export type MusicEvent = {
  startTick: number;
  durationTicks: number;
  /** `null` for a rest. */
  concertMidi: number | null;
  accidental: Accidental;
};

export const getEndTick = (event: MusicEvent): number =>
  event.startTick + event.durationTicks;

/**
 * Lists the events of `music` in time order, with each gap between two events
 * filled by one rest per measure. A position in this list is the `eventIndex`
 * that the staff, the timeline and the scorer share.
 */
export const listMusicEvents = (
  music: Pick<Music, 'timeSig' | 'measures'>,
): MusicEvent[] => {
  const { measureTicks } = METERS[music.timeSig];
  const events: MusicEvent[] = [];
  let cursorTick: number | null = null;

  music.measures.forEach((measure, measureIndex) => {
    for (const note of measure.notes) {
      const startTick =
        measureIndex * measureTicks + convertBeatsToTicks(note.startBeat);
      while (cursorTick !== null && cursorTick < startTick) {
        const barlineTick =
          (Math.floor(cursorTick / measureTicks) + 1) * measureTicks;
        const restEndTick = Math.min(startTick, barlineTick);
        events.push({
          startTick: cursorTick,
          durationTicks: restEndTick - cursorTick,
          concertMidi: null,
          accidental: 'none',
        });
        cursorTick = restEndTick;
      }
      const durationTicks = convertBeatsToTicks(note.durationBeats);
      events.push({
        startTick,
        durationTicks,
        concertMidi: note.midi,
        accidental: note.accidental,
      });
      cursorTick = startTick + durationTicks;
    }
  });
  return events;
};

/**
 * Inverse of `listMusicEvents`. `chords` holds one concert chord symbol per
 * measure; measures past its end have none.
 */
export const buildMeasures = (
  events: readonly MusicEvent[],
  timeSig: TimeSignature,
  chords: readonly (string | null)[] = [],
): Measure[] => {
  const { measureTicks } = METERS[timeSig];
  const endTick = events.length > 0 ? getEndTick(events[events.length - 1]) : 0;
  const measures = Array.from(
    { length: Math.ceil(endTick / measureTicks) },
    (_, index): Measure => ({ index, chord: chords[index] ?? null, notes: [] }),
  );
  for (const event of events) {
    measures[Math.floor(event.startTick / measureTicks)].notes.push({
      midi: event.concertMidi,
      startBeat: convertTicksToBeats(event.startTick % measureTicks),
      durationBeats: convertTicksToBeats(event.durationTicks),
      accidental: event.accidental,
    });
  }
  return measures;
};
