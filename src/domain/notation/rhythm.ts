import { getEndTick, type MusicEvent } from '../music/events';
import { TICKS_PER_QUARTER, type Meter } from '../music/ticks';

export type BaseValue = 'whole' | 'half' | 'quarter' | 'eighth' | 'sixteenth';

/** The rhythm of one notehead or rest. */
export type NoteValue = {
  ticks: number;
  base: BaseValue;
  isDotted: boolean;
  isTriplet: boolean;
};

const SIXTEENTH_TICKS = TICKS_PER_QUARTER / 4;
const EIGHTH_TICKS = TICKS_PER_QUARTER / 2;
const TRIPLET_EIGHTH_TICKS = TICKS_PER_QUARTER / 3;

const createValue = (
  ticks: number,
  base: BaseValue,
  isDotted = false,
): NoteValue => ({ ticks, base, isDotted, isTriplet: false });

/** Longest first. */
const PLAIN_VALUES = [
  createValue(48, 'whole'),
  createValue(36, 'half', true),
  createValue(24, 'half'),
  createValue(18, 'quarter', true),
  createValue(12, 'quarter'),
  createValue(9, 'eighth', true),
  createValue(6, 'eighth'),
  createValue(3, 'sixteenth'),
];

export const getQuarterIndex = (tick: number): number =>
  Math.floor(tick / TICKS_PER_QUARTER);

/** Indexes of the quarter notes within which an event starts or ends off the sixteenth grid. */
export const findTripletQuarters = (
  events: readonly MusicEvent[],
): Set<number> => {
  const quarterIndexes = new Set<number>();
  for (const event of events) {
    if (event.startTick % SIXTEENTH_TICKS !== 0) {
      quarterIndexes.add(getQuarterIndex(event.startTick));
    }
    if (getEndTick(event) % SIXTEENTH_TICKS !== 0) {
      quarterIndexes.add(getQuarterIndex(getEndTick(event)));
    }
  }
  return quarterIndexes;
};

/** `ticks` is off the triplet grid only in a draft that the editor has yet to validate. */
const createTripletValue = (ticks: number): NoteValue => {
  const shortBase = ticks >= TRIPLET_EIGHTH_TICKS ? 'eighth' : 'sixteenth';
  const base = ticks >= 2 * TRIPLET_EIGHTH_TICKS ? 'quarter' : shortBase;
  return { ticks, base, isDotted: false, isTriplet: true };
};

/** The longest span from `offset` that one symbol may cover without hiding the meter. */
const getMaxSpanTicks = (
  offset: number,
  remainingTicks: number,
  { measureTicks, pulseTicks }: Meter,
  isRest: boolean,
): number => {
  const ticksToPulse = pulseTicks - (offset % pulseTicks);
  const isOnPulse = ticksToPulse === pulseTicks;
  if (pulseTicks !== TICKS_PER_QUARTER) {
    return remainingTicks === measureTicks ? measureTicks : ticksToPulse;
  }
  if (isOnPulse) {
    return isRest && offset === pulseTicks ? pulseTicks : measureTicks;
  }
  // A syncopated quarter or dotted quarter may hide a beat, but not the middle of 4/4.
  const isSyncopation =
    !isRest &&
    ticksToPulse === EIGHTH_TICKS &&
    offset + ticksToPulse !== measureTicks / 2 &&
    (remainingTicks === 2 * EIGHTH_TICKS ||
      remainingTicks === 3 * EIGHTH_TICKS);
  return isSyncopation ? remainingTicks : ticksToPulse;
};

/** The value of the first symbol of the span from `startTick` to `endTick`. */
export const chooseNoteValue = (
  startTick: number,
  endTick: number,
  isRest: boolean,
  meter: Meter,
  tripletQuarters: ReadonlySet<number>,
): NoteValue => {
  const quarterIndex = getQuarterIndex(startTick);
  if (tripletQuarters.has(quarterIndex)) {
    const quarterEndTick = (quarterIndex + 1) * TICKS_PER_QUARTER;
    return createTripletValue(Math.min(endTick, quarterEndTick) - startTick);
  }

  const offset = startTick % meter.measureTicks;
  const endQuarterIndex = getQuarterIndex(endTick);
  const plainEndTick = tripletQuarters.has(endQuarterIndex)
    ? endQuarterIndex * TICKS_PER_QUARTER
    : endTick;
  const remainingTicks = Math.min(
    plainEndTick - startTick,
    meter.measureTicks - offset,
  );
  if (isRest && remainingTicks === meter.measureTicks) {
    return createValue(remainingTicks, 'whole');
  }

  const spanTicks = Math.min(
    remainingTicks,
    getMaxSpanTicks(offset, remainingTicks, meter, isRest),
  );
  // A dotted value that leaves a remainder would hide the beat on which it is tied.
  return PLAIN_VALUES.find(
    ({ ticks }) =>
      ticks === spanTicks ||
      (ticks < spanTicks && ticks % TICKS_PER_QUARTER === 0),
  )!;
};
