import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import {
  PlaybackController,
  type PlaybackEndReason,
  type PlaybackState,
} from '@/services/playback/PlaybackController';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/SettingsContext';
import { useAppStateChange } from '@/store/useAppStateChange';
import type { Timeline } from '@/types/timeline';

type PlaybackOptions = {
  countIn?: boolean;
  /** `loop` repeats until stopped, with a new count-in about every five minutes. */
  passCount?: number | 'loop';
  /** Overrides the metronome setting. The count-in sounds regardless. */
  metronome?: boolean;
  /** Renders the audio ahead of `start`. */
  preload?: boolean;
  /** Leaves the iOS audio category as the microphone capture set it. */
  duringRecording?: boolean;
  /** Not called after `stop`, a restart or leaving the screen. */
  onEnd?: (reason: PlaybackEndReason) => void;
};

export type Playback = {
  state: PlaybackState;
  start: () => void;
  stop: () => void;
};

/**
 * Plays `timeline`, which must be memoized: a new timeline, option or sound
 * setting renders new audio and restarts a run in progress. Playback stops when
 * the screen loses focus or the app leaves the foreground.
 */
export const usePlayback = (
  timeline: Timeline | null,
  options: PlaybackOptions = {},
): Playback => {
  const services = useServices();
  const { settings } = useSettings();
  const { instrument, a4Hz, chordVolume } = settings;
  const {
    countIn = false,
    passCount = 1,
    metronome = settings.metronome,
    preload = false,
    duringRecording = false,
  } = options;

  const latestOnEnd = useRef(options.onEnd);
  useEffect(() => {
    latestOnEnd.current = options.onEnd;
  });
  const [state, setState] = useState<PlaybackState>({ status: 'stopped' });
  const [controller] = useState(
    () =>
      new PlaybackController(services, setState, reason =>
        latestOnEnd.current?.(reason),
      ),
  );

  const program = useMemo(
    () =>
      timeline && timeline.durationMs > 0
        ? {
            timeline,
            sound: { instrument, a4Hz, chordVolume, metronome },
            countIn,
            passCount,
            preload,
            duringRecording,
          }
        : null,
    [
      timeline,
      instrument,
      a4Hz,
      chordVolume,
      metronome,
      countIn,
      passCount,
      preload,
      duringRecording,
    ],
  );
  useEffect(() => controller.setProgram(program), [controller, program]);
  useEffect(() => () => controller.setProgram(null), [controller]);

  const start = useCallback(() => controller.start(), [controller]);
  const stop = useCallback(() => controller.stop(), [controller]);
  useFocusEffect(useCallback(() => stop, [stop]));
  useAppStateChange(status => {
    if (status !== 'active') {
      controller.end('backgrounded');
    }
  });

  return useMemo(() => ({ state, start, stop }), [state, start, stop]);
};
