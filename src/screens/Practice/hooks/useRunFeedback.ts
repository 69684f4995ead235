import { useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {
  INITIAL_PROGRESS,
  type Ramp,
  type RunProgress,
} from '@/services/practice/run';

/** The staff draws no playhead before the music. */
const HIDDEN_PLAYHEAD_TICK = -1;

/** Has a stable identity. */
export type FeedbackSink = {
  onProgress: (progress: RunProgress) => void;
  onPlayheadRamp: (ramp: Ramp) => void;
  onCreditRamp: (ramp: Ramp) => void;
  resetFeedback: () => void;
};

export type RunFeedback = {
  progress: RunProgress;
  playheadTick: SharedValue<number>;
  creditFraction: SharedValue<number>;
};

/** The playhead and the meter carry information, so they move with reduced motion too. */
const animateRamp = ({ from, to, durationMs }: Ramp): number => {
  const reduceMotion = ReduceMotion.Never;
  return withSequence(
    reduceMotion,
    withTiming(from, { duration: 0, reduceMotion }),
    withTiming(to, {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion,
    }),
  );
};

/** What a run shows: React state once per note, and shared values in between. */
export const useRunFeedback = (): [RunFeedback, FeedbackSink] => {
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const playheadTick = useSharedValue(HIDDEN_PLAYHEAD_TICK);
  const creditFraction = useSharedValue(0);

  const sink = useMemo<FeedbackSink>(
    () => ({
      onProgress: setProgress,
      onPlayheadRamp: ramp => playheadTick.set(animateRamp(ramp)),
      onCreditRamp: ramp => creditFraction.set(animateRamp(ramp)),
      resetFeedback: () => {
        setProgress(INITIAL_PROGRESS);
        playheadTick.set(HIDDEN_PLAYHEAD_TICK);
        creditFraction.set(0);
      },
    }),
    [playheadTick, creditFraction],
  );

  return [{ progress, playheadTick, creditFraction }, sink];
};
