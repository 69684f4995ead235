import type { SpelledPitch } from '@/types/pitch';

import type { EditorSong } from './editorSong';
import { getTargetIndex, type EditorState } from './editorState';
import { MAX_WRITTEN_MIDI, MIN_WRITTEN_MIDI } from '../limits';
import { getKeyAlteration, getWrittenKey } from '../theory/keys';
import { getPitchMidi, STEPS_PER_OCTAVE } from '../theory/pitch';
import { spellEvents, spellWrittenMidi } from '../theory/spelling';

/** F4, whose nearest letters are C4 to B4. */
const FIRST_REFERENCE_PITCH: SpelledPitch = {
  step: 3,
  alteration: 0,
  octave: 4,
};
const PLAYABLE_OCTAVES = [3, 4, 5, 6];

export const isPlayablePitch = (pitch: SpelledPitch): boolean => {
  const writtenMidi = getPitchMidi(pitch);
  return writtenMidi >= MIN_WRITTEN_MIDI && writtenMidi <= MAX_WRITTEN_MIDI;
};

/** The written pitch of a note as the staff spells it, or `null` for a rest. */
const spellNote = (
  song: EditorSong,
  noteIndex: number,
): SpelledPitch | null => {
  const { notes } = song;
  const note = notes[noteIndex];
  // The spelling depends on the next different pitch.
  let nextIndex = noteIndex + 1;
  while (
    nextIndex < notes.length &&
    (notes[nextIndex].concertMidi ?? note.concertMidi) === note.concertMidi
  ) {
    nextIndex += 1;
  }
  return spellEvents(song, [note, notes[nextIndex] ?? note], 0)[0];
};

/** The pitch that the accidental and octave keys change; `null` for a rest or no note. */
export const getTargetPitch = (state: EditorState): SpelledPitch | null => {
  const targetIndex = getTargetIndex(state);
  return targetIndex < 0 ? null : spellNote(state.song, targetIndex);
};

const findReferencePitch = (state: EditorState): SpelledPitch => {
  const { song } = state;
  let index = getTargetIndex(state);
  while (index >= 0 && song.notes[index].concertMidi === null) {
    index -= 1;
  }
  return (index >= 0 && spellNote(song, index)) || FIRST_REFERENCE_PITCH;
};

/** The letter `step` in the song's key, in the playable octave nearest to the preceding pitch. */
export const findNearestPitch = (
  state: EditorState,
  step: number,
): SpelledPitch => {
  const reference = findReferencePitch(state);
  const alteration = getKeyAlteration(getWrittenKey(state.song, 0), step);
  const getStepDistance = ({ octave }: SpelledPitch): number =>
    Math.abs(
      (octave - reference.octave) * STEPS_PER_OCTAVE + step - reference.step,
    );
  return PLAYABLE_OCTAVES.map(octave => ({ step, alteration, octave }))
    .filter(isPlayablePitch)
    .sort((left, right) => getStepDistance(left) - getStepDistance(right))[0];
};

/**
 * `pitch` after the accidental key for `alteration`. Sharp gives a double sharp
 * where the key's own spelling has one: F𝄪, the leading note of G♯ minor.
 */
export const applyAccidental = (
  song: EditorSong,
  pitch: SpelledPitch,
  alteration: -1 | 0 | 1,
): SpelledPitch => {
  const doubleSharp = { ...pitch, alteration: 2 };
  const key = getWrittenKey(song, 0);
  const raisesSharp =
    alteration === 1 &&
    key.mode === 'minor' &&
    spellWrittenMidi(getPitchMidi(doubleSharp), key).alteration === 2;
  return raisesSharp ? doubleSharp : { ...pitch, alteration };
};
