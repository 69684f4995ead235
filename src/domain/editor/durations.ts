import type { TimeSignature } from '@/types/song';

import { METERS } from '../music/ticks';
import type { BaseValue } from '../notation/rhythm';

export type DurationModifier = 'dotted' | 'triplet';

export type Duration = {
  ticks: number;
  base: BaseValue;
  modifier: DurationModifier | null;
};

export const PLAIN_DURATIONS: readonly Duration[] = [
  { ticks: 48, base: 'whole', modifier: null },
  { ticks: 24, base: 'half', modifier: null },
  { ticks: 12, base: 'quarter', modifier: null },
  { ticks: 6, base: 'eighth', modifier: null },
  { ticks: 3, base: 'sixteenth', modifier: null },
];

const TRIPLET_EIGHTH_TICKS = 4;

/** Every value of the keypad. Dotted and triplet sixteenths lie on neither grid. */
const DURATIONS: readonly Duration[] = [
  ...PLAIN_DURATIONS,
  { ticks: 72, base: 'whole', modifier: 'dotted' },
  { ticks: 36, base: 'half', modifier: 'dotted' },
  { ticks: 18, base: 'quarter', modifier: 'dotted' },
  { ticks: 9, base: 'eighth', modifier: 'dotted' },
  { ticks: 8, base: 'quarter', modifier: 'triplet' },
  { ticks: TRIPLET_EIGHTH_TICKS, base: 'eighth', modifier: 'triplet' },
];

/** `undefined` for a length that only tied notes add up to. */
export const findDuration = (ticks: number): Duration | undefined =>
  DURATIONS.find(duration => duration.ticks === ticks);

/**
 * `ticks` with `modifier` added or removed. A value without a triplet form
 * becomes a triplet eighth; one without a dotted form gives `undefined`.
 */
export const toggleModifier = (
  ticks: number,
  modifier: DurationModifier,
): number | undefined => {
  const current = findDuration(ticks);
  const nextModifier = current?.modifier === modifier ? null : modifier;
  const next = DURATIONS.find(
    duration =>
      duration.base === current?.base && duration.modifier === nextModifier,
  );
  return (
    next?.ticks ?? (modifier === 'triplet' ? TRIPLET_EIGHTH_TICKS : undefined)
  );
};

/** Shortest first. */
export const listPickupDurations = (timeSig: TimeSignature): Duration[] =>
  DURATIONS.filter(
    ({ ticks, modifier }) =>
      modifier !== 'triplet' && ticks < METERS[timeSig].measureTicks,
  ).sort((left, right) => left.ticks - right.ticks);
