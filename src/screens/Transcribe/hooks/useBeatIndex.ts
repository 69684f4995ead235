import { useEffect, useState } from 'react';

import { useLatencyOffset } from '@/hooks/useLatencyOffset';
import type { PlaybackRun } from '@/services/playback/playbackRun';
import { useServices } from '@/store/ServicesContext';

/** The audible beat of a click run: negative in the count-in, and `null` before it. */
export const useBeatIndex = (run: PlaybackRun | null): number | null => {
  const { clock } = useServices();
  const { offsetMs } = useLatencyOffset();
  const [beatIndex, setBeatIndex] = useState<number | null>(null);

  useEffect(() => {
    if (!run) {
      return;
    }
    const { clicks, countInClicks } = run.timeline;
    const beatMs = run.passDurationMs / clicks.length;
    let timer: ReturnType<typeof setTimeout>;
    const updateBeatIndex = (): void => {
      const timeMs = clock.getMonotonicMs() - offsetMs - run.getPassStartMs(0);
      const index = Math.floor(timeMs / beatMs);
      setBeatIndex(index < -countInClicks.length ? null : index);
      timer = setTimeout(
        updateBeatIndex,
        Math.ceil((index + 1) * beatMs - timeMs),
      );
    };
    updateBeatIndex();
    return () => clearTimeout(timer);
  }, [clock, offsetMs, run]);

  return beatIndex;
};
