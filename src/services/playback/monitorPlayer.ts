import type { AudioPlayer } from '@/types/audioOutput';
import type { Clock } from '@/types/services';

import { createAudioClock, type AudioClock } from './audioClock';

const START_POLL_INTERVAL_MS = 20;
const POLL_INTERVAL_MS = 100;
/** Timeouts count polls, so that a blocked JavaScript thread is not taken for a stalled player. */
const MAX_START_POLL_COUNT = 200;
const MAX_STALLED_POLL_COUNT = 6;

export type PlayerOutcome = 'finished' | 'interrupted' | 'failed';

type PlayerListener = {
  /** The position has started to move. */
  onStart(audioClock: AudioClock): void;
  onEnd(outcome: PlayerOutcome): void;
};

/**
 * Polls a player that was just started until its position reaches `endMs`.
 * Returns a function that cancels the polling and any further callback.
 */
export const monitorPlayer = (
  player: AudioPlayer,
  clock: Clock,
  endMs: number,
  listener: PlayerListener,
): (() => void) => {
  let audioClock: AudioClock | null = null;
  let lastPositionMs = 0;
  let stalledPollCount = 0;
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout>;

  const cancel = (): void => {
    isCancelled = true;
    clearTimeout(timer);
  };

  const end = (outcome: PlayerOutcome): void => {
    cancel();
    listener.onEnd(outcome);
  };

  const hasReachedEnd = (clockMs: number): boolean =>
    audioClock !== null && clockMs - audioClock.getOriginMs(clockMs) >= endMs;

  const readPosition = async (): Promise<void> => {
    const requestedAtMs = clock.getMonotonicMs();
    const { positionMs, isPlaying } = await player.getPosition();
    const receivedAtMs = clock.getMonotonicMs();
    if (isCancelled) {
      return;
    }
    if (audioClock && !isPlaying) {
      end(hasReachedEnd(receivedAtMs) ? 'finished' : 'interrupted');
    } else if (positionMs > lastPositionMs) {
      lastPositionMs = positionMs;
      stalledPollCount = 0;
      const sample = { positionMs, requestedAtMs, receivedAtMs };
      if (audioClock) {
        audioClock.addSample(sample);
      } else {
        audioClock = createAudioClock(sample);
        listener.onStart(audioClock);
      }
    }
  };

  const poll = (): void => {
    stalledPollCount += 1;
    if (hasReachedEnd(clock.getMonotonicMs())) {
      end('finished');
    } else if (audioClock && stalledPollCount > MAX_STALLED_POLL_COUNT) {
      end('interrupted');
    } else if (stalledPollCount > MAX_START_POLL_COUNT) {
      end('failed');
    } else {
      timer = setTimeout(
        poll,
        audioClock ? POLL_INTERVAL_MS : START_POLL_INTERVAL_MS,
      );
      readPosition();
    }
  };

  poll();
  return cancel;
};
