import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useNoteSound } from '@/hooks/useNoteSound';
import type { CompletedPass } from '@/services/practice/completedPass';
import { createValveLog, type ValveLog } from '@/services/practice/valveLog';
import { useServices } from '@/store/ServicesContext';
import { useShowToast } from '@/store/ToastContext';

import { useLearnPlay } from './useLearnPlay';
import type { SetupControls } from './usePracticeSetup';
import { useRunFeedback, type RunFeedback } from './useRunFeedback';
import { useScoredPlay, type PlayEndReason } from './useScoredPlay';

const DOUBLE_TAP_INTERVAL_MS = 400;

type PracticeSheet = 'options' | 'result' | 'learnDone' | 'screenshotGesture';

export type PracticeSession = RunFeedback & {
  /** True from Play until the music stops, the count-in included. */
  isActive: boolean;
  /** 0 to 1 while the audio of a long song is rendered; otherwise `null`. */
  preparingFraction: number | null;
  /** The passes completed since the last Play. */
  passes: CompletedPass[];
  valveLog: ValveLog;
  openSheet: PracticeSheet | null;
  setOpenSheet: (sheet: PracticeSheet | null) => void;
  play: () => void;
  stop: () => void;
  /** Whether a press now would be the second half of a double tap on Stop. */
  wasJustStopped: () => boolean;
  playNote: (concertMidi: number) => void;
};

export const usePracticeSession = (
  { setup, passage, applyCleanPassChanges }: SetupControls,
  savePass: (pass: CompletedPass) => void,
): PracticeSession => {
  const { t } = useTranslation('practice');
  const { clock } = useServices();
  const formatPercent = useFormatPercent();
  const showToast = useShowToast();
  const noteSound = useNoteSound();
  const [feedback, sink] = useRunFeedback();
  const [valveLog] = useState(createValveLog);
  const [passes, setPasses] = useState<CompletedPass[]>([]);
  const [openSheet, setOpenSheet] = useState<PracticeSheet | null>(null);
  const lastStopMs = useRef(-Infinity);
  const { isLooping, isLearning } = setup;

  const handleEnd = (reason: PlayEndReason): void => {
    setOpenSheet(isLearning && reason === 'completed' ? 'learnDone' : 'result');
    if (
      reason !== 'completed' &&
      reason !== 'finished' &&
      reason !== 'noInput'
    ) {
      showToast({
        message: t(`stopped.${reason}`),
        isError: reason === 'failed',
      });
    }
  };

  const handlePassComplete = (pass: CompletedPass): void => {
    setPasses(earlierPasses => [...earlierPasses, pass]);
    savePass(pass);
    AccessibilityInfo.announceForAccessibility(
      t('live.score', { percent: formatPercent(pass.review.scorePct) }),
    );
    // A pass can be reported just after a swipe, which then takes precedence.
    if (isLooping && pass.review.clean && pass.passage === passage) {
      applyCleanPassChanges();
    }
  };

  const playOptions = { passage, isLooping, valveLog, sink, onEnd: handleEnd };
  const scoredPlay = useScoredPlay({
    ...playOptions,
    isEnabled: !isLearning,
    onPassComplete: handlePassComplete,
  });
  const learnPlay = useLearnPlay({
    ...playOptions,
    noteSound,
    upcomingEventIndex: isLearning ? (feedback.progress.eventIndex ?? 0) : null,
  });
  const player = isLearning ? learnPlay : scoredPlay;
  const playbackState = scoredPlay.state;
  const isActive = learnPlay.isRunning || playbackState.status !== 'stopped';

  const play = (): void => {
    // Starts the idle timeout, also when Play is pressed in a sheet.
    valveLog.recordTouch(clock.getMonotonicMs(), valveLog.getValveMask());
    noteSound.stopNote();
    setPasses([]);
    setOpenSheet(null);
    player.start();
  };

  const stop = (): void => {
    lastStopMs.current = clock.getMonotonicMs();
    player.stop();
    noteSound.stopNote();
    setOpenSheet('result');
  };

  // Android's back button stops the music first, and leaves on a second press.
  usePreventRemove(isActive, stop);

  return {
    ...feedback,
    isActive,
    preparingFraction:
      playbackState.status === 'preparing' ? playbackState.progress : null,
    passes,
    valveLog,
    openSheet,
    setOpenSheet,
    play,
    stop,
    wasJustStopped: () =>
      clock.getMonotonicMs() - lastStopMs.current < DOUBLE_TAP_INTERVAL_MS,
    playNote: noteSound.playNote,
  };
};
