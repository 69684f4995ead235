import type { TimeSignature } from '@/types/song';

/** The smallest resolution that holds sixteenths (3) and eighth triplets (4). */
export const TICKS_PER_QUARTER = 12;

export type Meter = {
  measureTicks: number;
  /** Length of the beat that `tempoBpm` counts and the metronome sounds. */
  pulseTicks: number;
};

export const METERS: Record<TimeSignature, Meter> = {
  '4/4': { measureTicks: 48, pulseTicks: 12 },
  '3/4': { measureTicks: 36, pulseTicks: 12 },
  '6/8': { measureTicks: 36, pulseTicks: 18 },
};

export const convertBeatsToTicks = (beats: number): number =>
  Math.round(beats * TICKS_PER_QUARTER);

export const convertTicksToBeats = (ticks: number): number =>
  ticks / TICKS_PER_QUARTER;

export const getTickDurationMs = (
  timeSig: TimeSignature,
  tempoBpm: number,
): number => 60_000 / tempoBpm / METERS[timeSig].pulseTicks;
