import { MAX_WRITTEN_MIDI, MIN_WRITTEN_MIDI } from '@/domain/limits';
import type { SelectedAlternates, ValveMask } from '@/types/pitch';

export type Fingering = {
  writtenMidi: number;
  /** The primary fingering. */
  valves: ValveMask;
  alternates: readonly ValveMask[];
};

const OPEN = 0;
const V1 = 1;
const V2 = 2;
const V3 = 4;

/** The chart of trumpet, cornet and flugelhorn, ascending by semitone. */
export const FINGERINGS: readonly Fingering[] = [
  { writtenMidi: 54, valves: V1 + V2 + V3, alternates: [] }, // F♯3
  { writtenMidi: 55, valves: V1 + V3, alternates: [] }, // G3
  { writtenMidi: 56, valves: V2 + V3, alternates: [] }, // G♯3
  { writtenMidi: 57, valves: V1 + V2, alternates: [V3] }, // A3
  { writtenMidi: 58, valves: V1, alternates: [] }, // B♭3
  { writtenMidi: 59, valves: V2, alternates: [] }, // B3
  { writtenMidi: 60, valves: OPEN, alternates: [] }, // C4
  { writtenMidi: 61, valves: V1 + V2 + V3, alternates: [] }, // C♯4
  { writtenMidi: 62, valves: V1 + V3, alternates: [] }, // D4
  { writtenMidi: 63, valves: V2 + V3, alternates: [] }, // E♭4
  { writtenMidi: 64, valves: V1 + V2, alternates: [V3] }, // E4
  { writtenMidi: 65, valves: V1, alternates: [] }, // F4
  { writtenMidi: 66, valves: V2, alternates: [V1 + V2 + V3] }, // F♯4
  { writtenMidi: 67, valves: OPEN, alternates: [V1 + V3] }, // G4
  { writtenMidi: 68, valves: V2 + V3, alternates: [] }, // G♯4
  { writtenMidi: 69, valves: V1 + V2, alternates: [V3] }, // A4
  { writtenMidi: 70, valves: V1, alternates: [V1 + V2 + V3] }, // B♭4
  { writtenMidi: 71, valves: V2, alternates: [V1 + V3] }, // B4
  { writtenMidi: 72, valves: OPEN, alternates: [V2 + V3] }, // C5
  { writtenMidi: 73, valves: V1 + V2, alternates: [V3, V1 + V2 + V3] }, // C♯5
  { writtenMidi: 74, valves: V1, alternates: [V1 + V3] }, // D5
  { writtenMidi: 75, valves: V2, alternates: [V2 + V3] }, // E♭5
  { writtenMidi: 76, valves: OPEN, alternates: [V1 + V2, V3] }, // E5
  { writtenMidi: 77, valves: V1, alternates: [] }, // F5
  { writtenMidi: 78, valves: V2, alternates: [V1 + V2 + V3] }, // F♯5
  { writtenMidi: 79, valves: OPEN, alternates: [V1 + V3] }, // G5
  { writtenMidi: 80, valves: V2 + V3, alternates: [] }, // G♯5
  { writtenMidi: 81, valves: V1 + V2, alternates: [V3] }, // A5
  { writtenMidi: 82, valves: V1, alternates: [] }, // B♭5
  { writtenMidi: 83, valves: V2, alternates: [] }, // B5
  { writtenMidi: 84, valves: OPEN, alternates: [] }, // C6
];

/** Indexed by valve mask. */
const VALVE_NUMBERS = [[], [1], [2], [1, 2], [3], [1, 3], [2, 3], [1, 2, 3]];

export const getFingering = (writtenMidi: number): Fingering => {
  const fingering = FINGERINGS[writtenMidi - MIN_WRITTEN_MIDI];
  if (!fingering) {
    throw new RangeError(
      `writtenMidi must be an integer between ${MIN_WRITTEN_MIDI} and ${MAX_WRITTEN_MIDI}, received ${writtenMidi}`,
    );
  }
  return fingering;
};

/** The enabled alternate, or else the primary fingering. */
export const getPrintedValveMask = (
  writtenMidi: number,
  selectedAlternates: SelectedAlternates,
): ValveMask => {
  const { valves, alternates } = getFingering(writtenMidi);
  const selectedMask = selectedAlternates[writtenMidi];
  return alternates.includes(selectedMask) ? selectedMask : valves;
};

/** The masks that earn credit, the printed one first. A rest (`null`) is open. */
export const getAcceptedValveMasks = (
  writtenMidi: number | null,
  selectedAlternates: SelectedAlternates,
): ValveMask[] => {
  if (writtenMidi === null) {
    return [OPEN];
  }
  const printedMask = getPrintedValveMask(writtenMidi, selectedAlternates);
  const { valves } = getFingering(writtenMidi);
  return printedMask === valves ? [valves] : [printedMask, valves];
};

/** Mask 5 gives `[1, 3]`. */
export const listValveNumbers = (mask: ValveMask): readonly number[] =>
  VALVE_NUMBERS[mask];

/** Mask 5 gives "13", and open gives "0". */
export const formatValveDigits = (mask: ValveMask): string =>
  listValveNumbers(mask).join('') || '0';
