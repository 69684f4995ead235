import { useEffect, useEffectEvent, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { useLatencyOffset } from '@/hooks/useLatencyOffset';
import { usePlayback, type Playback } from '@/hooks/usePlayback';
import type { PlaybackEndReason } from '@/services/playback/PlaybackController';
import type { PlaybackRun } from '@/services/playback/playbackRun';
import type { CompletedPass, Passage } from '@/services/practice/completedPass';
import type { RunEndReason, StopRun } from '@/services/practice/run';
import { startScoredRun } from '@/services/practice/scoredRun';
import type { ValveLog } from '@/services/practice/valveLog';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/SettingsContext';

import type { FeedbackSink } from './useRunFeedback';

export type PlayEndReason = RunEndReason | PlaybackEndReason;

export type PlayOptions = {
  passage: Passage;
  isLooping: boolean;
  valveLog: ValveLog;
  sink: FeedbackSink;
  onEnd: (reason: PlayEndReason) => void;
};

type ScoredPlayOptions = PlayOptions & {
  /** While false, no audio is prepared. */
  isEnabled: boolean;
  onPassComplete: (pass: CompletedPass) => void;
};

/** Plays `passage` after a count-in, and scores each pass. */
export const useScoredPlay = ({
  passage,
  isLooping,
  valveLog,
  sink,
  isEnabled,
  onPassComplete,
  onEnd,
}: ScoredPlayOptions): Playback => {
  const { clock } = useServices();
  const { selectedAlternates } = useSettings().settings;
  const { offsetMs } = useLatencyOffset();
  const stopCurrentRun = useRef<StopRun | null>(null);
  const playback = usePlayback(isEnabled ? passage.timeline : null, {
    countIn: true,
    passCount: isLooping ? 'loop' : 1,
    preload: true,
    onEnd: reason => {
      // Not left to the effect's cleanup: in a suspended app that runs when the
      // clock is past the end of the pass, which would then count as complete.
      stopCurrentRun.current?.();
      onEnd(reason);
    },
  });

  const reportPass = useEffectEvent(onPassComplete);
  const endPlay = useEffectEvent((reason: RunEndReason) => {
    playback.stop();
    onEnd(reason);
  });
  // A run keeps the values that it starts with; changing one restarts the playback.
  const followRun = useEffectEvent((run: PlaybackRun) =>
    startScoredRun({
      ...sink,
      timeline: run.timeline,
      playback: run,
      latencyOffsetMs: offsetMs,
      selectedAlternates,
      valveLog,
      clock,
      isLooping,
      onPassComplete: (review, elapsedMs) =>
        reportPass({
          id: createUuid(),
          startedAt: new Date(clock.getDate().getTime() - elapsedMs),
          passage,
          review,
        }),
      onEnd: reason => endPlay(reason),
    }),
  );

  const run = playback.state.status === 'playing' ? playback.state.run : null;
  useEffect(() => {
    if (!run) {
      return;
    }
    const stopRun = followRun(run);
    stopCurrentRun.current = stopRun;
    return () => {
      stopRun();
      sink.resetFeedback();
    };
  }, [run, sink]);

  return playback;
};
