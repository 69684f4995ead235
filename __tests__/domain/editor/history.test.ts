import { selectNote } from '@/domain/editor/editorState';
import {
  applyEdit,
  createHistory,
  redoEdit,
  undoEdit,
} from '@/domain/editor/history';
import { deleteNote, enterRest } from '@/domain/editor/noteEdits';
import { setSongFields } from '@/domain/editor/songEdits';

import { buildState, formatNotes } from '../../support/editorStates';

const history = createHistory(buildState('C4 D4'));

const typeTitle = (current, title) =>
  applyEdit(current, state => setSongFields(state, { title }), 'title');

it('adds no undo step for a selection', () => {
  expect(applyEdit(history, state => selectNote(state, 0)).past).toBeNull();
});

it('undoes consecutive edits with one mergeKey at once', () => {
  const typedHistory = typeTitle(typeTitle(history, 'A'), 'Ai');

  expect(undoEdit(typedHistory).present.song.title).toBe('');
});

it('does not merge across an undo', () => {
  const undoneHistory = undoEdit(typeTitle(history, 'A'));

  expect(undoEdit(typeTitle(undoneHistory, 'B')).present.song.title).toBe('');
});

it('has nothing to redo after a new edit', () => {
  const undoneHistory = undoEdit(applyEdit(history, deleteNote));

  const editedHistory = applyEdit(undoneHistory, enterRest);

  expect(formatNotes(redoEdit(editedHistory).present)).toBe('C4 D4 r');
});
