import {
  getTonicRoot,
  joinChord,
  listChordRoots,
  splitChord,
} from '@/domain/editor/chordChoices';
import { getNotePosition, selectMeasure } from '@/domain/editor/editorState';
import { buildExcerpt, followFocusedMeasure } from '@/domain/editor/excerpts';
import {
  insertMeasure,
  removeMeasure,
  setChord,
} from '@/domain/editor/measureEdits';
import { setKey, setTimeSignature } from '@/domain/editor/songEdits';
import { formatWrittenChord } from '@/domain/theory/chords';

import { buildState, formatNotes } from '../../support/editorStates';

describe('insertMeasure', () => {
  it('splits a tie across the barline', () => {
    const state = insertMeasure(buildState('C4:36 D4:24'), 1);

    expect(formatNotes(state)).toBe('C4:36 D4 r:48 D4');
  });

  it('completes the last measure before adding one', () => {
    expect(formatNotes(insertMeasure(buildState('C4'), 1))).toBe(
      'C4 r:36 r:48',
    );
  });

  it('keeps a pickup on its beat', () => {
    const state = insertMeasure(buildState('G4 C5', { pickupTicks: 12 }), 0);

    expect(getNotePosition(state.song, 2)).toEqual({
      measureIndex: 1,
      beatIndex: 3,
    });
  });

  it('moves the later chords with their measures', () => {
    const state = buildState('C4:48 D4:48', { chords: ['Bb', 'F7'] });

    expect(insertMeasure(state, 1).song.chords).toEqual(['Bb', null, 'F7']);
  });

  it('selects the new rest', () => {
    expect(insertMeasure(buildState('C4:48 D4:48'), 1).selectedIndex).toBe(1);
  });
});

describe('removeMeasure', () => {
  it('shortens the notes that are tied into and out of it', () => {
    const state = removeMeasure(buildState('C4:60 D4 E4:48'), 1);

    expect(formatNotes(state)).toBe('C4:48 E4:24');
  });

  it('removes its chord', () => {
    const state = buildState('C4:48 D4:48', { chords: ['Bb', 'F7'] });

    expect(removeMeasure(state, 0).song.chords).toEqual(['F7']);
  });

  it('starts on the downbeat after removing a pickup', () => {
    const state = removeMeasure(buildState('G4 C5', { pickupTicks: 12 }), 0);

    expect(formatNotes(state)).toBe('C5');
    expect(state.song.pickupTicks).toBe(0);
  });
});

describe('selectMeasure', () => {
  it.each([
    ['the first note that starts in it', 'C4:60 D4', 1],
    ['a note that is tied through it', 'C4:96 D4', 0],
    ['the cursor when it is empty', 'C4:48', null],
  ])('selects %s', (_description, notation, expectedIndex) => {
    expect(selectMeasure(buildState(notation), 1).selectedIndex).toBe(
      expectedIndex,
    );
  });
});

describe('chords', () => {
  it('leaves earlier measures without a chord', () => {
    const state = setChord(buildState('C4:48 D4:48 E4'), 2, 'F7');

    expect(state.song.chords).toEqual([null, null, 'F7']);
  });

  it.each([
    [10, 'major', 'C C♯ D E♭ E F F♯ G A♭ A B♭ B'],
    [7, 'minor', 'C C♯ D E♭ E F F♯ G G♯ A B♭ B'],
    [1, 'minor', 'C♭ C D♭ D E♭ F♭ F G♭ G A♭ A B♭'],
  ])('offers roots that suit concert key %i %s', (concertKey, mode, names) => {
    const key = { concertKey, mode };

    const roots = listChordRoots(key).map(root =>
      formatWrittenChord(root, key, 0, 'letters'),
    );

    expect(roots.sort()).toEqual(names.split(' ').sort());
  });

  it('defaults to the tonic', () => {
    expect(getTonicRoot({ concertKey: 10, mode: 'major' })).toBe('Bb');
  });

  it.each(['Bb', 'F#m7b5', 'C/E', 'Eb6/9'])('splits and joins %s', symbol => {
    expect(joinChord(splitChord(symbol))).toBe(symbol);
  });
});

describe('song settings', () => {
  it('keeps pitches and spellings when the key changes', () => {
    const state = buildState('F♯4 E4', { concertKey: 0 });

    const changedState = setKey(state, { concertKey: 10, mode: 'major' });

    expect(formatNotes(changedState)).toBe('F♯4 E4');
  });

  it('drops a pickup that would fill a measure of the new meter', () => {
    const state = buildState('C4', { pickupTicks: 36 });

    expect(setTimeSignature(state, '3/4').song.pickupTicks).toBe(0);
  });
});

describe('excerpts', () => {
  it('starts with the remainder of a note that is tied into it', () => {
    const { song } = buildState('C4:36 D4:24 E4');

    const { firstNoteIndex, music } = buildExcerpt(song, 1, 12);

    expect(firstNoteIndex).toBe(1);
    expect(music.measures[0].notes).toMatchObject([
      { startBeat: 0, durationBeats: 1 },
      { startBeat: 1, durationBeats: 1 },
    ]);
  });

  it('ends with an empty measure for the cursor after a full one', () => {
    const { music } = buildExcerpt(buildState('C4:48').song, 0, 12);

    expect(music.measures.map(({ notes }) => notes.length)).toEqual([1, 0]);
  });

  it('holds no more than maxMeasureCount measures of a long song', () => {
    const { song } = buildState('C4:48 '.repeat(500));

    expect(buildExcerpt(song, 240, 12).music.measures).toHaveLength(12);
  });

  it.each([
    [0, 11, 0],
    [0, 12, 8],
    [8, 8, 8],
    [8, 7, 0],
    [0, 499, 492],
  ])(
    'moves a window at %i for a focus on %i to %i',
    (windowStartIndex, focusedIndex, expected) => {
      expect(followFocusedMeasure(windowStartIndex, focusedIndex)).toBe(
        expected,
      );
    },
  );
});
