import { listScoringTargets } from '@/domain/scoring/scoreAttempt';
import type { ScoringTarget } from '@/types/scoring';

import {
  isIdle,
  IDLE_TIMEOUT_MS,
  INITIAL_PROGRESS,
  type RunEndReason,
  type RunOptions,
  type StopRun,
} from './run';

/** Fingers never land together, so a mask counts only after it is held this long. */
const MIN_HOLD_MS = 60;
const HINT_DELAY_MS = 3000;

type LearnRunOptions = RunOptions & {
  playNote: (concertMidi: number, durationMs: number) => void;
};

/** True when no new press marks the start or the end of the event. */
const needsFullValue = (
  targets: readonly ScoringTarget[],
  eventIndex: number,
  heldValveMask: number,
): boolean =>
  heldValveMask === 0 ||
  eventIndex === targets.length - 1 ||
  [eventIndex - 1, eventIndex + 1].some(index =>
    targets[index]?.acceptedValveMasks.includes(heldValveMask),
  );

/** Waits on each event until its valves are held, then sounds it and moves on. */
export const startLearnRun = (options: LearnRunOptions): StopRun => {
  const { timeline, valveLog, onProgress, onCreditRamp } = options;
  const targets = listScoringTargets(timeline, options.selectedAlternates);
  let eventIndex = 0;
  let isSounding = false;
  let stepTimer: ReturnType<typeof setTimeout> | undefined;
  let hintTimer: ReturnType<typeof setTimeout> | undefined;

  const scheduleStep = (step: () => void, delayMs: number): void => {
    clearTimeout(stepTimer);
    stepTimer = setTimeout(step, delayMs);
  };

  const reportProgress = (isHintDue: boolean): void =>
    onProgress({
      ...INITIAL_PROGRESS,
      eventIndex,
      results: new Array<boolean>(eventIndex).fill(true),
      isHintDue,
    });

  const stop = (): void => {
    clearTimeout(stepTimer);
    clearTimeout(hintTimer);
    unsubscribe();
  };

  const endRun = (reason: RunEndReason): void => {
    stop();
    options.onEnd(reason);
  };

  const waitForValves = (): void => {
    if (isSounding) {
      return;
    }
    const { acceptedValveMasks } = targets[eventIndex];
    if (acceptedValveMasks.includes(valveLog.getValveMask())) {
      scheduleStep(soundEvent, MIN_HOLD_MS);
    } else {
      scheduleStep(() => endRun('idle'), IDLE_TIMEOUT_MS);
    }
  };

  const enterEvent = (): void => {
    isSounding = false;
    reportProgress(false);
    onCreditRamp({ from: 0, to: 0, durationMs: 0 });
    hintTimer = setTimeout(() => reportProgress(true), HINT_DELAY_MS);
    waitForValves();
  };

  const leaveEvent = (): void => {
    eventIndex = (eventIndex + 1) % targets.length;
    if (eventIndex === 0 && !options.isLooping) {
      endRun('completed');
    } else if (isIdle(options)) {
      endRun('idle');
    } else {
      enterEvent();
    }
  };

  const soundEvent = (): void => {
    isSounding = true;
    clearTimeout(hintTimer);
    const event = timeline.events[eventIndex];
    const durationMs = event.endMs - event.startMs;
    if (event.concertMidi !== null) {
      options.playNote(event.concertMidi, durationMs);
    }
    if (needsFullValue(targets, eventIndex, valveLog.getValveMask())) {
      onCreditRamp({ from: 0, to: 1, durationMs });
      scheduleStep(leaveEvent, durationMs);
    } else {
      leaveEvent();
    }
  };

  const unsubscribe = valveLog.subscribe(waitForValves);
  enterEvent();
  return stop;
};
