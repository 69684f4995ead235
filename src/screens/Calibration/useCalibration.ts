import { useState } from 'react';

import {
  CALIBRATION_MEASURE_COUNT,
  CALIBRATION_TEMPO_BPM,
  evaluateTaps,
  matchTapToClick,
  type CalibrationResult,
  type CalibrationTap,
} from '@/domain/calibration/evaluateTaps';
import { buildClickTimeline } from '@/domain/timeline/buildTimeline';
import { useLatencyOffset } from '@/hooks/useLatencyOffset';
import { usePlayback } from '@/hooks/usePlayback';
import type { PlaybackEndReason } from '@/services/playback/PlaybackController';
import { useSettings } from '@/store/SettingsContext';
import type { AudioRoute } from '@/types/settings';

const CLICK_TIMELINE = buildClickTimeline('4/4', CALIBRATION_TEMPO_BPM);

export type CalibrationOutcome = { audioRoute: AudioRoute } & (
  CalibrationResult | { status: 'interrupted' | 'failed' }
);

export type Calibration = {
  isRunning: boolean;
  taps: CalibrationTap[];
  /** Of the last run, while the route that it measured is selected. */
  outcome: CalibrationOutcome | null;
  start: () => void;
  stop: () => void;
  recordTap: (timestampMs: number) => void;
};

/** Plays the clicks, collects taps, and stores a valid measurement for the selected route. */
export const useCalibration = (): Calibration => {
  const { audioRoute } = useSettings().settings;
  const { setOffsetMs } = useLatencyOffset();
  const [taps, setTaps] = useState<CalibrationTap[]>([]);
  const [outcome, setOutcome] = useState<CalibrationOutcome | null>(null);

  const handleEnd = (reason: PlaybackEndReason): void => {
    if (reason !== 'finished') {
      const status = reason === 'failed' ? 'failed' : 'interrupted';
      setOutcome({ audioRoute, status });
      return;
    }
    const result = evaluateTaps(taps);
    if (result.status === 'measured') {
      setOffsetMs(result.offsetMs);
    }
    setOutcome({ audioRoute, ...result });
  };

  const { state, start, stop } = usePlayback(CLICK_TIMELINE, {
    countIn: true,
    passCount: CALIBRATION_MEASURE_COUNT,
    metronome: true,
    preload: true,
    onEnd: handleEnd,
  });

  return {
    isRunning: state.status !== 'stopped',
    taps,
    outcome: outcome?.audioRoute === audioRoute ? outcome : null,
    start: () => {
      setTaps([]);
      setOutcome(null);
      start();
    },
    stop,
    recordTap: timestampMs => {
      const tap =
        state.status === 'playing' &&
        matchTapToClick(timestampMs - state.run.getPassStartMs(0));
      if (tap) {
        setTaps(earlierTaps => [...earlierTaps, tap]);
      }
    },
  };
};
