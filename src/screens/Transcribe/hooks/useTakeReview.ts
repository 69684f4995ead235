import { useMemo, useState } from 'react';

import type { StaffMark } from '@/components/staff/staffProps';
import {
  buildMeasures,
  listMusicEvents,
  type MusicEvent,
} from '@/domain/music/events';
import type { MusicKey } from '@/domain/theory/keys';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { suggestKey } from '@/domain/transcription/suggestKey';
import { buildTakeMusic, type TakeSetup } from '@/domain/transcription/take';
import type { Music } from '@/types/song';
import type { Timeline } from '@/types/timeline';

type TakeReview = {
  /** Every note, discarded or not. `marks` and `timeline` share its event indexes. */
  music: Music;
  marks: (StaffMark | null)[];
  /** Discarded notes are silent. */
  timeline: Timeline;
  keptNotes: MusicEvent[];
  /** `null` when the notes suggest the selected key, or none. */
  suggestedKey: MusicKey | null;
  toggleNote: (eventIndex: number) => void;
};

export const useTakeReview = (
  notes: readonly MusicEvent[],
  setup: TakeSetup,
): TakeReview => {
  const music = useMemo(() => buildTakeMusic(notes, setup), [notes, setup]);
  const [discardedIndexes, setDiscardedIndexes] = useState<number[]>([]);

  return useMemo(() => {
    const events = listMusicEvents(music);
    const audibleEvents = events.map((event, index) =>
      discardedIndexes.includes(index)
        ? { ...event, concertMidi: null }
        : event,
    );
    const measures = buildMeasures(audibleEvents, music.timeSig);
    // From every note, so that discarding one moves nothing on the screen.
    const key = suggestKey(events);
    const isKeySelected =
      key?.concertKey === music.concertKey && key.mode === music.mode;
    return {
      music,
      marks: events.map((_, index) =>
        discardedIndexes.includes(index) ? 'muted' : null,
      ),
      timeline: buildTimeline({ ...music, measures }, 0, music.tempoBpm),
      keptNotes: audibleEvents.filter(event => event.concertMidi !== null),
      suggestedKey: isKeySelected ? null : key,
      toggleNote: eventIndex => {
        if (events[eventIndex].concertMidi !== null) {
          setDiscardedIndexes(indexes =>
            indexes.includes(eventIndex)
              ? indexes.filter(index => index !== eventIndex)
              : [...indexes, eventIndex],
          );
        }
      },
    };
  }, [music, discardedIndexes]);
};
