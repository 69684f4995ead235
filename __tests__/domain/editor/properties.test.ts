import fc from 'fast-check';

import { listChordRoots } from '@/domain/editor/chordChoices';
import {
  listPickupDurations,
  PLAIN_DURATIONS,
  toggleModifier,
} from '@/domain/editor/durations';
import {
  convertToEditorSong,
  convertToSongContent,
  EMPTY_SONG,
  getMeasureTicks,
} from '@/domain/editor/editorSong';
import {
  createEditorState,
  getActiveTicks,
  getNotePosition,
  selectEnd,
  selectMeasure,
  selectNote,
} from '@/domain/editor/editorState';
import {
  buildExcerpt,
  followFocusedMeasure,
  WINDOW_MEASURE_COUNT,
} from '@/domain/editor/excerpts';
import {
  applyEdit,
  createHistory,
  redoEdit,
  undoEdit,
} from '@/domain/editor/history';
import {
  insertMeasure,
  removeMeasure,
  setChord,
} from '@/domain/editor/measureEdits';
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
import {
  setKey,
  setSongFields,
  setTimeSignature,
} from '@/domain/editor/songEdits';
import { getEndTick, listMusicEvents } from '@/domain/music/events';
import { computeStaffLayout } from '@/domain/notation/computeStaffLayout';
import { findRhythmProblem } from '@/domain/songFile/validateRhythm';
import { KEY_MODES, TIME_SIGNATURES } from '@/types/song';

import { songContentArbitrary } from '../../support/songArbitrary';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

const getMeasureIndex = ({ song, selectedIndex }) =>
  getNotePosition(song, selectedIndex).measureIndex;

/** Each edit of the screen, with its argument derived from any natural number. */
const EDITS = {
  enterPitch: (state, seed) =>
    enterPitch(state, findNearestPitch(state, seed % 7)),
  enterRest,
  insertRest,
  deleteNote,
  tieNote,
  selectEnd,
  selectNote,
  setAccidental: (state, seed) => {
    const pitch = getTargetPitch(state);
    return pitch
      ? setTargetPitch(state, { ...pitch, alteration: (seed % 3) - 1 })
      : state;
  },
  setDuration: (state, seed) =>
    setDuration(state, PLAIN_DURATIONS[seed % 5].ticks),
  toggleModifier: (state, seed) => {
    const modifier = seed % 2 ? 'dotted' : 'triplet';
    const ticks = toggleModifier(getActiveTicks(state), modifier);
    return ticks ? setDuration(state, ticks) : state;
  },
  insertMeasure: (state, seed) =>
    insertMeasure(state, getMeasureIndex(state) + (seed % 2)),
  removeMeasure: state => removeMeasure(state, getMeasureIndex(state)),
  setChord: (state, seed) =>
    setChord(
      state,
      getMeasureIndex(state),
      listChordRoots(state.song)[seed % 13] ?? null,
    ),
  setKey: (state, seed) =>
    setKey(state, {
      concertKey: seed % 12,
      mode: KEY_MODES[Math.floor(seed / 12) % 2],
    }),
  setTimeSignature: (state, seed) =>
    setTimeSignature(state, TIME_SIGNATURES[seed % 3]),
  setPickup: (state, seed) =>
    setSongFields(state, {
      pickupTicks:
        listPickupDurations(state.song.timeSig)[seed % 8]?.ticks ?? 0,
    }),
  setTitle: (state, seed) => setSongFields(state, { title: `Study ${seed}` }),
};

const editsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(47)),
  { maxLength: 60, size: 'max' },
);

const songArbitrary = fc.oneof(
  fc.constant(EMPTY_SONG),
  songContentArbitrary.map(convertToEditorSong),
);

const applyEdits = (song, edits) =>
  edits.reduce(
    (history, [name, seed]) =>
      applyEdit(history, state => EDITS[name](state, seed)),
    createHistory(createEditorState(song)),
  );

const assertForEditSequences = check =>
  fc.assert(fc.property(songArbitrary, editsArbitrary, check), RUN_OPTIONS);

/** Whether all starts and ends within each beat lie on one grid. */
const isOnOneGridPerBeat = events => {
  const ticks = events.flatMap(event => [event.startTick, getEndTick(event)]);
  return ticks.every(tick => {
    const beatTicks = ticks.filter(
      other => Math.floor(other / 12) === Math.floor(tick / 12),
    );
    return [3, 4].some(grid => beatTicks.every(other => other % grid === 0));
  });
};

it('converts any valid song to the editor and back without a change', () => {
  fc.assert(
    fc.property(songContentArbitrary, content => {
      expect(convertToSongContent(convertToEditorSong(content))).toEqual(
        content,
      );
    }),
    RUN_OPTIONS,
  );
});

it('restores the song after any edit sequence and as many undos', () => {
  assertForEditSequences((song, edits) => {
    const expectedSong = JSON.parse(JSON.stringify(song));

    const history = edits.reduce(undoEdit, applyEdits(song, edits));

    expect(history.present.song).toEqual(expectedSong);
  });
});

it('restores the edited song after as many redos as undos', () => {
  assertForEditSequences((song, edits) => {
    const editedHistory = applyEdits(song, edits);

    const history = edits.reduce(
      redoEdit,
      edits.reduce(undoEdit, editedHistory),
    );

    expect(history.present.song).toEqual(editedHistory.present.song);
  });
});

it('never produces overlapping events', () => {
  assertForEditSequences((song, edits) => {
    const content = convertToSongContent(applyEdits(song, edits).present.song);

    const events = listMusicEvents(content);

    expect(events.slice(1).map(({ startTick }) => startTick)).toEqual(
      events.slice(0, -1).map(getEndTick),
    );
  });
});

it('reports the measure of the first event that leaves the grid', () => {
  assertForEditSequences((song, edits) => {
    const content = convertToSongContent(applyEdits(song, edits).present.song);
    const events = listMusicEvents(content);
    const offGridEvent = events.find(
      (_, index) =>
        !isOnOneGridPerBeat(events.slice(Math.max(0, index - 4), index + 1)),
    );

    const problem = findRhythmProblem(content);

    expect(problem?.measureIndex).toBe(
      offGridEvent &&
        Math.floor(offGridEvent.startTick / getMeasureTicks(content)),
    );
  });
});

it('selects a note in the measure of a rhythm problem', () => {
  assertForEditSequences((song, edits) => {
    const { present } = applyEdits(song, edits);
    const problem = findRhythmProblem(convertToSongContent(present.song));
    fc.pre(problem !== null);

    const state = selectMeasure(present, problem.measureIndex);

    expect(getMeasureIndex(state)).toBe(problem.measureIndex);
  });
});

it('engraves every note of the window after any edit sequence', () => {
  assertForEditSequences((song, edits) => {
    const { present } = applyEdits(song, edits);
    const { music, noteCount } = buildExcerpt(
      present.song,
      followFocusedMeasure(0, getMeasureIndex(present)),
      WINDOW_MEASURE_COUNT,
    );

    const layout = computeStaffLayout(music, {
      widthDp: 358,
      heightDp: 390,
      visibleLineCount: 3,
      noteNameStyle: 'letters',
      selectedAlternates: {},
      ending: 'open',
    });

    expect(layout.eventLineIndexes).toHaveLength(noteCount);
  });
});
