import { NoteTargets } from '@/components/staff/NoteTargets';

import {
  advanceTo,
  getFirstNoteMs,
  holdValves,
  openScale,
} from '../../support/practice';
import { press, renderApp } from '../../support/renderApp';

// Every render of a staff line renders its `NoteTargets` once.
jest.mock('@/components/staff/NoteTargets', () => ({
  NoteTargets: jest.fn(() => null),
}));

const BEAT_MS = 60_000 / 90;

/** The first line of D major holds beats 0 to 7. */
const playUntilBeat = async beat => {
  const services = await renderApp();
  await openScale();
  await press('Play');
  await advanceTo(getFirstNoteMs(services, 90) + beat * BEAT_MS);
  NoteTargets.mockClear();
};

const listRenderedLines = () =>
  NoteTargets.mock.calls.map(([{ layout, line }]) =>
    layout.lines.indexOf(line),
  );

it('renders no staff line for a valve press', async () => {
  await playUntilBeat(0.5);

  await holdValves('13');

  expect(listRenderedLines()).toEqual([]);
});

it.each([
  [2.5, [0]],
  [7.5, [0, 1]],
])(
  'renders only the lines that the note after beat %d leaves and enters',
  async (beat, expectedLineIndexes) => {
    await playUntilBeat(beat);

    await advanceTo(performance.now() + BEAT_MS);

    expect(listRenderedLines()).toEqual(expectedLineIndexes);
  },
);
