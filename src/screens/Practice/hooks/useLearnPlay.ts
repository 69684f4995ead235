import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import type { useNoteSound } from '@/hooks/useNoteSound';
import { startLearnRun } from '@/services/practice/learnRun';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/SettingsContext';
import { useAppStateChange } from '@/store/useAppStateChange';
import type { Timeline } from '@/types/timeline';

import type { PlayEndReason, PlayOptions } from './useScoredPlay';

const PRELOADED_EVENT_COUNT = 8;

type LearnPlayOptions = PlayOptions & {
  noteSound: ReturnType<typeof useNoteSound>;
  /** The next event to sound, or `null` while Learn mode is off. */
  upcomingEventIndex: number | null;
};

type LearnPlay = { isRunning: boolean; start: () => void; stop: () => void };

/** Wraps around, for the next pass of a loop. */
const listUpcomingNotes = ({ events }: Timeline, eventIndex: number) =>
  [...events.slice(eventIndex), ...events]
    .slice(0, PRELOADED_EVENT_COUNT)
    .flatMap(({ concertMidi, startMs, endMs }) =>
      concertMidi === null ? [] : { concertMidi, durationMs: endMs - startMs },
    );

/** Plays `passage` in Learn mode. A change of passage starts it again. */
export const useLearnPlay = ({
  passage: { timeline },
  isLooping,
  valveLog,
  sink,
  noteSound: { playNote, preloadNotes },
  upcomingEventIndex,
  onEnd,
}: LearnPlayOptions): LearnPlay => {
  const { clock, keepAwake } = useServices();
  const { selectedAlternates } = useSettings().settings;
  const [isRunning, setIsRunning] = useState(false);
  const stop = useCallback(() => setIsRunning(false), []);

  const endPlay = (reason: PlayEndReason): void => {
    stop();
    onEnd(reason);
  };
  const handleRunEnd = useEffectEvent(endPlay);
  const soundNote = useEffectEvent(playNote);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    keepAwake.activate();
    const stopRun = startLearnRun({
      ...sink,
      timeline,
      selectedAlternates,
      valveLog,
      clock,
      isLooping,
      playNote: (concertMidi, durationMs) => soundNote(concertMidi, durationMs),
      onEnd: reason => handleRunEnd(reason),
    });
    return () => {
      stopRun();
      sink.resetFeedback();
      keepAwake.deactivate();
    };
  }, [
    isRunning,
    timeline,
    isLooping,
    selectedAlternates,
    valveLog,
    sink,
    clock,
    keepAwake,
  ]);

  useFocusEffect(
    useCallback(
      () =>
        preloadNotes(
          upcomingEventIndex === null
            ? []
            : listUpcomingNotes(timeline, upcomingEventIndex),
        ),
      [preloadNotes, timeline, upcomingEventIndex],
    ),
  );
  useFocusEffect(useCallback(() => stop, [stop]));
  useAppStateChange(status => {
    if (isRunning && status !== 'active') {
      endPlay('backgrounded');
    }
  });

  return { isRunning, start: () => setIsRunning(true), stop };
};
