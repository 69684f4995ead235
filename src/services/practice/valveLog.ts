import { findNextChangeIndex } from '@/domain/scoring/valveChanges';
import type { ValveMask } from '@/types/pitch';
import type { ValveChange } from '@/types/scoring';

/** The valve changes of one Practice screen, on the monotonic clock. */
export type ValveLog = {
  /** Call for every touch event, also when it leaves the mask unchanged. */
  recordTouch(timeMs: number, valveMask: ValveMask): void;
  getValveMask(): ValveMask;
  getLastTouchMs(): number;
  /** In time order. */
  getChanges(): readonly ValveChange[];
  /** Keeps the change that is in effect at `timeMs`, and all later ones. */
  discardChangesBefore(timeMs: number): void;
  /** Calls `listener` after each change of mask, until the result is called. */
  subscribe(listener: () => void): () => void;
};

export const createValveLog = (): ValveLog => {
  const changes: ValveChange[] = [];
  const listeners = new Set<() => void>();
  let lastTouchMs = -Infinity;

  const getValveMask = (): ValveMask => changes.at(-1)?.valveMask ?? 0;

  return {
    getValveMask,
    getLastTouchMs: () => lastTouchMs,
    getChanges: () => changes,
    recordTouch: (timeMs, valveMask) => {
      // Each event describes all fingers, so delivery order outranks a timestamp that steps back.
      lastTouchMs = Math.max(lastTouchMs, timeMs);
      if (valveMask !== getValveMask()) {
        changes.push({ timeMs: lastTouchMs, valveMask });
        listeners.forEach(listener => listener());
      }
    },
    discardChangesBefore: timeMs => {
      changes.splice(0, Math.max(0, findNextChangeIndex(changes, timeMs) - 1));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
