import { useEffect, useState } from 'react';

import type { PlaybackState } from '@/services/playback/PlaybackController';
import { useServices } from '@/store/ServicesContext';

import { useLatencyOffset } from './useLatencyOffset';

/** The `eventIndex` that is audible during a single pass, or `null` outside it. */
export const usePlayingEventIndex = (state: PlaybackState): number | null => {
  const { clock } = useServices();
  const { offsetMs } = useLatencyOffset();
  const [eventIndex, setEventIndex] = useState<number | null>(null);
  const run = state.status === 'playing' ? state.run : null;

  useEffect(() => {
    if (!run) {
      return;
    }
    const { events } = run.timeline;
    let timer: ReturnType<typeof setTimeout>;
    const updateEventIndex = (): void => {
      const { timeMs } = run.getPosition(clock.getMonotonicMs() - offsetMs);
      const index = events.findIndex(event => timeMs < event.endMs);
      if (index === -1) {
        setEventIndex(null);
        return;
      }
      const { startMs, endMs } = events[index];
      const hasStarted = timeMs >= startMs;
      setEventIndex(hasStarted ? index : null);
      timer = setTimeout(
        updateEventIndex,
        Math.ceil((hasStarted ? endMs : startMs) - timeMs),
      );
    };
    updateEventIndex();
    return () => {
      clearTimeout(timer);
      setEventIndex(null);
    };
  }, [clock, offsetMs, run]);

  return run ? eventIndex : null;
};
