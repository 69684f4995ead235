import type { ScoringTarget, ValveChange } from '@/types/scoring';
import { getMedian } from '@/utils/median';

import { findNextChangeIndex } from './valveChanges';
import { MAX_LATENCY_OFFSET_MS } from '../limits';

/** Two delays this close count as equal. */
const DELAY_TOLERANCE_MS = 60;
const MIN_UNIFORM_DELAY_MS = 70;
const MIN_DELAYED_PRESS_COUNT = 4;
const MIN_DELAYED_PRESS_SHARE = 0.6;

/** Targets that no mask accepted for the previous target satisfies. */
const listTargetsNeedingPress = (
  targets: readonly ScoringTarget[],
): ScoringTarget[] =>
  targets.filter((target, index) => {
    const previousMasks = targets[index - 1]?.acceptedValveMasks ?? [0];
    return !target.acceptedValveMasks.some(mask =>
      previousMasks.includes(mask),
    );
  });

const findPressDelayMs = (
  { startMs, acceptedValveMasks }: ScoringTarget,
  changes: readonly ValveChange[],
): number | null => {
  const press = changes
    .slice(
      findNextChangeIndex(changes, startMs - DELAY_TOLERANCE_MS),
      findNextChangeIndex(
        changes,
        startMs + MAX_LATENCY_OFFSET_MS + DELAY_TOLERANCE_MS,
      ),
    )
    .find(change => acceptedValveMasks.includes(change.valveMask));
  return press ? press.timeMs - startMs : null;
};

/**
 * The delay shared by most presses of a pass, as with uncalibrated Bluetooth
 * output, or `null` when the presses are on time, wrong or unevenly late.
 */
export const detectUniformDelayMs = (
  targets: readonly ScoringTarget[],
  changes: readonly ValveChange[],
): number | null => {
  const pressTargets = listTargetsNeedingPress(targets);
  const delaysMs = pressTargets
    .map(target => findPressDelayMs(target, changes))
    .filter(delayMs => delayMs !== null);
  if (delaysMs.length === 0) {
    return null;
  }
  const medianDelayMs = getMedian(delaysMs);
  const delayedPressCount = delaysMs.filter(
    delayMs => Math.abs(delayMs - medianDelayMs) <= DELAY_TOLERANCE_MS,
  ).length;
  const isUniform =
    delayedPressCount >= MIN_DELAYED_PRESS_COUNT &&
    delayedPressCount >= pressTargets.length * MIN_DELAYED_PRESS_SHARE;
  return isUniform && medianDelayMs >= MIN_UNIFORM_DELAY_MS
    ? medianDelayMs
    : null;
};
