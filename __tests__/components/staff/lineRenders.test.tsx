import { NoteTargets } from '@/components/staff/NoteTargets';

import { parseMusic } from '../../support/notation';
import {
  advanceTo,
  getFirstNoteMs,
  holdValves,
  openImportedMusic,
} from '../../support/practice';
import { press } from '../../support/renderApp';

// Every render of a line renders its targets, which are not memoized.
jest.mock('@/components/staff/NoteTargets', () => ({
  NoteTargets: jest.fn(() => null),
}));

const TEMPO_BPM = 120;
const NOTE_MS = 2000;

/** Plays whole notes, two to a line, up to the middle of the note at `eventIndex`. */
const playUntilNote = async (eventIndex, measureCount = 8) => {
  const services = await openImportedMusic({
    ...parseMusic('D4:48 '.repeat(measureCount)),
    tempoBpm: TEMPO_BPM,
  });
  await press('Play');
  await holdValves('13');
  const middleMs =
    getFirstNoteMs(services, TEMPO_BPM) + (eventIndex + 0.5) * NOTE_MS;
  await advanceTo(middleMs);
  NoteTargets.mockClear();
  return { playNextNote: () => advanceTo(middleMs + NOTE_MS) };
};

const listRenderedLineIndexes = () =>
  [...new Set(NoteTargets.mock.calls.map(([props]) => props.lineIndex))].sort();

it('renders no line on a valve press', async () => {
  await playUntilNote(2);

  await holdValves('123');
  await holdValves('0');

  expect(listRenderedLineIndexes()).toEqual([]);
});

it('renders one line for a new note on the same line', async () => {
  const { playNextNote } = await playUntilNote(2);

  await playNextNote();

  expect(listRenderedLineIndexes()).toEqual([1]);
});

it('renders the lines that a new note leaves and enters', async () => {
  const { playNextNote } = await playUntilNote(3);

  await playNextNote();

  expect(listRenderedLineIndexes()).toEqual([1, 2]);
});

it('renders only those lines, and mounts one more, when a new note scrolls the staff', async () => {
  const { playNextNote } = await playUntilNote(3, 64);

  await playNextNote();

  expect(listRenderedLineIndexes()).toEqual([1, 2, 5]);
});
