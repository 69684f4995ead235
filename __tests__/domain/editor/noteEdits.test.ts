import { toggleModifier } from '@/domain/editor/durations';
import {
  deleteNote,
  enterPitch,
  enterRest,
  insertRest,
  setDuration,
  setTargetPitch,
  tieNote,
} from '@/domain/editor/noteEdits';
import { findNearestPitch, getTargetPitch } from '@/domain/editor/pitchEntry';
import { STEP_LETTERS } from '@/domain/theory/pitch';

import {
  buildState,
  formatNotes,
  parsePitch,
} from '../../support/editorStates';

describe('findNearestPitch', () => {
  it.each([
    ['', 'C', 'C4'],
    ['', 'B', 'B4'],
    ['B4', 'C', 'C5'],
    ['C5', 'G', 'G4'],
    ['C5', 'F', 'F5'],
    ['G5 r', 'A', 'A5'],
    ['C6', 'D', 'D5'],
    ['G3', 'F', 'F4'],
  ])('after "%s", the letter %s is %s', (notation, letter, expected) => {
    const step = STEP_LETTERS.indexOf(letter);

    expect(findNearestPitch(buildState(notation), step)).toEqual(
      parsePitch(expected),
    );
  });

  it('applies the key signature', () => {
    const state = buildState('E4', { concertKey: 0 });

    expect(findNearestPitch(state, 3)).toEqual(parsePitch('F♯4'));
  });

  it('measures from the selected note', () => {
    const state = buildState('C4 C6', { selectedIndex: 0 });

    expect(findNearestPitch(state, 1)).toEqual(parsePitch('D4'));
  });
});

describe('getTargetPitch', () => {
  it('spells a chromatic note by the next different pitch, as the staff does', () => {
    const state = buildState('F♯4 r F♯4 G4', { selectedIndex: 0 });

    expect(getTargetPitch(state)).toEqual(parsePitch('F♯4'));
  });
});

describe('enterPitch', () => {
  it('appends at the chosen duration', () => {
    const state = setDuration(buildState('C4'), 6);

    expect(formatNotes(enterPitch(state, parsePitch('D4')))).toBe('C4 D4:6');
  });

  it('keeps the duration of a selected note', () => {
    const state = buildState('C4:15 E4', { selectedIndex: 0 });

    expect(formatNotes(enterPitch(state, parsePitch('D4')))).toBe('D4:15 E4');
  });

  it('writes into a long rest without moving the music after it', () => {
    const state = buildState('r:48 E4', { selectedIndex: 0 });

    expect(formatNotes(enterPitch(state, parsePitch('D4')))).toBe('D4 r:36 E4');
  });

  it('leaves the song as it is for the pitch that the note has', () => {
    const state = buildState('C4', { selectedIndex: 0 });

    expect(enterPitch(state, parsePitch('C4')).song).toBe(state.song);
  });
});

describe('setTargetPitch', () => {
  it.each(['G♯4', 'A♭4'])('keeps the spelling %s', name => {
    const state = setTargetPitch(buildState('C4 G4'), parsePitch(name));

    expect(formatNotes(state)).toBe(`C4 ${name}`);
  });
});

describe('enterRest', () => {
  it('turns the selected note into a rest of its length', () => {
    const state = buildState('C4:18 D4', { selectedIndex: 0 });

    expect(formatNotes(enterRest(state))).toBe('r:18 D4');
  });
});

describe('setDuration', () => {
  it('changes the selected note', () => {
    const state = buildState('C4 D4', { selectedIndex: 0 });

    expect(formatNotes(setDuration(state, 24))).toBe('C4:24 D4');
  });

  it('splits a selected rest that it shortens', () => {
    const state = buildState('r:24 D4', { selectedIndex: 0 });

    expect(formatNotes(setDuration(state, 6))).toBe('r:6 r:18 D4');
  });
});

describe('toggleModifier', () => {
  it.each([
    [12, 'dotted', 18],
    [18, 'dotted', 12],
    [4, 'dotted', 9],
    [3, 'dotted', undefined],
    [15, 'dotted', undefined],
    [6, 'triplet', 4],
    [4, 'triplet', 6],
    [12, 'triplet', 8],
    [48, 'triplet', 4],
  ])('turns %i ticks, %s, into %s', (ticks, modifier, expected) => {
    expect(toggleModifier(ticks, modifier)).toBe(expected);
  });
});

describe('tieNote', () => {
  it('extends the last note by the chosen duration', () => {
    const state = setDuration(buildState('C4:24'), 6);

    expect(formatNotes(tieNote(state))).toBe('C4:30');
  });

  it('joins the selected note to a following note of its pitch', () => {
    const state = buildState('C4 C4:6 D4', { selectedIndex: 0 });

    expect(formatNotes(tieNote(state))).toBe('C4:18 D4');
  });

  it('does not tie a rest', () => {
    expect(formatNotes(tieNote(buildState('C4 r')))).toBe('C4 r');
  });
});

describe('insertRest', () => {
  it('inserts before the selected note', () => {
    const state = buildState('C4 D4:6', { selectedIndex: 1 });

    expect(formatNotes(insertRest(state))).toBe('C4 r:6 D4:6');
  });
});

describe('deleteNote', () => {
  it('removes the last note at the cursor', () => {
    expect(formatNotes(deleteNote(buildState('C4 D4')))).toBe('C4');
  });

  it('closes the gap of a selected note', () => {
    const state = buildState('C4 D4 E4', { selectedIndex: 1 });

    expect(formatNotes(deleteNote(state))).toBe('C4 E4');
  });

  it('selects the cursor after removing the selected last note', () => {
    const state = buildState('C4 D4', { selectedIndex: 1 });

    expect(deleteNote(state).selectedIndex).toBeNull();
  });
});
