import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import type { MusicEvent } from '@/domain/music/events';
import { buildClickTimeline } from '@/domain/timeline/buildTimeline';
import { quantizeNotes } from '@/domain/transcription/quantizeNotes';
import {
  getMaxTakeDurationMs,
  type TakeSetup,
} from '@/domain/transcription/take';
import { useLatencyOffset } from '@/hooks/useLatencyOffset';
import { usePlayback } from '@/hooks/usePlayback';
import type { PlaybackRun } from '@/services/playback/playbackRun';
import type { LiveReading } from '@/services/transcription/liveReading';
import {
  startCapture,
  type Capture,
  type CaptureEndReason,
} from '@/services/transcription/startCapture';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/SettingsContext';
import { useAppStateChange } from '@/store/useAppStateChange';

export type TakeEndReason = CaptureEndReason | 'stopped' | 'countInFailed';

/** A finished recording. `notes` holds no rests, and can be empty. */
export type Take = { notes: MusicEvent[]; endReason: TakeEndReason };

type RecorderState =
  | { status: 'idle' }
  | { status: 'recording'; reading: LiveReading | null }
  | { status: 'finished'; take: Take };

type TakeRecorder = {
  state: RecorderState;
  /** The count-in and the metronome, once they play. */
  clickRun: PlaybackRun | null;
  start: () => void;
  /** Returns `null` when nothing was being recorded. */
  stop: () => Take | null;
  reset: () => void;
};

/** Opens the microphone, counts in, and closes both on leaving the screen or the app. */
export const useTakeRecorder = (
  setup: TakeSetup,
  metronome: boolean,
): TakeRecorder => {
  const services = useServices();
  const { a4Hz } = useSettings().settings;
  const { offsetMs } = useLatencyOffset();
  const [state, setState] = useState<RecorderState>({ status: 'idle' });
  const captureRef = useRef<Capture | null>(null);

  const { timeSig, tempoBpm } = setup;
  const timeline = useMemo(
    () => buildClickTimeline(timeSig, tempoBpm),
    [timeSig, tempoBpm],
  );
  const maxDurationMs = getMaxTakeDurationMs(setup);
  const clicks = usePlayback(timeline, {
    countIn: true,
    passCount: Math.ceil(maxDurationMs / timeline.durationMs),
    metronome,
    duringRecording: true,
    preload: true,
    onEnd: reason => {
      // After `finished` the capture reaches its own limit.
      if (reason !== 'finished') {
        finishTake(reason === 'failed' ? 'countInFailed' : 'interrupted');
      }
    },
  });
  const { stop: stopClicks } = clicks;
  const clickRun = clicks.state.status === 'playing' ? clicks.state.run : null;
  const clickRunRef = useRef(clickRun);
  useEffect(() => {
    clickRunRef.current = clickRun;
  }, [clickRun]);

  const finishTake = useCallback(
    (endReason: TakeEndReason): Take | null => {
      const capture = captureRef.current;
      if (!capture) {
        return null;
      }
      captureRef.current = null;
      stopClicks();
      const notes = quantizeNotes(capture.stop(), timeline.tickDurationMs);
      const take = { notes, endReason };
      setState({ status: 'finished', take });
      return take;
    },
    [stopClicks, timeline],
  );

  const start = (): void => {
    setState({ status: 'recording', reading: null });
    captureRef.current ??= startCapture(services, {
      a4Hz,
      maxDurationMs,
      getBeatZeroClockMs: () =>
        clickRunRef.current && clickRunRef.current.getPassStartMs(0) + offsetMs,
      onOpen: clicks.start,
      onReading: reading => setState({ status: 'recording', reading }),
      onEnd: finishTake,
    });
  };

  useFocusEffect(
    useCallback(() => () => finishTake('interrupted'), [finishTake]),
  );
  useAppStateChange(status => {
    if (status !== 'active') {
      finishTake('interrupted');
    }
  });

  return {
    state,
    clickRun,
    start,
    stop: () => finishTake('stopped'),
    reset: () => setState({ status: 'idle' }),
  };
};
