import type { EditorState } from './editorState';

/** Returns its argument, or a state that shares every unchanged part with it. */
export type Edit = (state: EditorState) => EditorState;

/** A linked list, so that a push copies nothing. */
type StateStack = { top: EditorState; below: StateStack } | null;

export type EditHistory = {
  present: EditorState;
  past: StateStack;
  future: StateStack;
  /** Consecutive edits with one `mergeKey`, such as typed characters, are one undo step. */
  mergeKey?: string;
};

export const createHistory = (present: EditorState): EditHistory => ({
  present,
  past: null,
  future: null,
});

/** An edit that leaves the song as it is, such as a selection, adds no undo step. */
export const applyEdit = (
  history: EditHistory,
  edit: Edit,
  mergeKey?: string,
): EditHistory => {
  const present = edit(history.present);
  if (present.song === history.present.song) {
    return { ...history, present };
  }
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : { top: history.present, below: history.past };
  return { present, past, future: null, mergeKey };
};

export const undoEdit = (history: EditHistory): EditHistory => {
  const { present, past, future } = history;
  return past
    ? {
        present: past.top,
        past: past.below,
        future: { top: present, below: future },
      }
    : history;
};

export const redoEdit = (history: EditHistory): EditHistory => {
  const { present, past, future } = history;
  return future
    ? {
        present: future.top,
        past: { top: present, below: past },
        future: future.below,
      }
    : history;
};
