import { HOP_DURATION_MS } from '@/domain/transcription/frameAnalyzer';
import { NoteTracker } from '@/domain/transcription/NoteTracker';

const trackHeldNote = (frameCount, getLevelDb = () => -20) => {
  const tracker = new NoteTracker();
  for (let index = 0; index < frameCount; index++) {
    const timeMs = index * HOP_DURATION_MS;
    tracker.addFrame({
      timeMs,
      midi: 65,
      clarity: 1,
      levelDb: getLevelDb(timeMs),
      isClipped: false,
    });
  }
  return tracker;
};

/** `segments` are `[frameCount, levelDb, midi]`. Returns the frame index at which each note starts. */
const listOnsetIndexes = segments => {
  const tracker = new NoteTracker();
  segments
    .flatMap(([frameCount, levelDb, midi = 65]) =>
      Array(frameCount).fill({ levelDb, midi, clarity: 1, isClipped: false }),
    )
    .forEach((frame, index) =>
      tracker.addFrame({ ...frame, timeMs: index * HOP_DURATION_MS }),
    );
  return tracker.notes.map(note => Math.round(note.startMs / HOP_DURATION_MS));
};

const countValues = value =>
  typeof value === 'object'
    ? Object.values(value).reduce((sum, item) => sum + countValues(item), 0)
    : 1;

it('retains as much after a minute as after a second', () => {
  expect(countValues(trackHeldNote(5200))).toBe(countValues(trackHeldNote(86)));
});

it('keeps a forte-piano in one piece', () => {
  const { notes } = trackHeldNote(200, timeMs => (timeMs < 300 ? -15 : -35));

  expect(notes).toEqual([
    { midi: 65, startMs: 0, endMs: 199 * HOP_DURATION_MS },
  ]);
});

it('separates a repeated note that rises from a level tail', () => {
  const onsetIndexes = listOnsetIndexes([
    [20, -20],
    [40, -35],
    [20, -20],
  ]);

  expect(onsetIndexes).toHaveLength(2);
});

it('separates a repeated note by the cutoff and the pitch of its attack when the gap is shallow', () => {
  const onsetIndexes = listOnsetIndexes([
    [30, -20],
    [2, -27],
    [3, -25, 64.7],
    [20, -23],
  ]);

  expect(onsetIndexes).toEqual([0, 32]);
});

it('keeps a note whole through a gradual dip at a constant pitch', () => {
  const dip = [-21, -22, -24, -26, -29, -26, -22].map(levelDb => [1, levelDb]);

  expect(listOnsetIndexes([[30, -20], ...dip, [20, -21]])).toEqual([0]);
});

it("adds no note for a swell in a note's tail", () => {
  const onsetIndexes = listOnsetIndexes([
    [30, -20],
    [3, -37],
    [8, -29],
    [12, -40],
  ]);

  expect(onsetIndexes).toEqual([0]);
});

it('starts a note without a rise in level where the previous pitch ends', () => {
  const onsetIndexes = listOnsetIndexes([
    [30, -20],
    [8, -26, null],
    [20, -26, 68],
  ]);

  expect(onsetIndexes).toEqual([0, 29]);
});

it('dates a slow attack back to the start of its rise', () => {
  const onsetIndexes = listOnsetIndexes([
    [30, -30, null],
    [6, -28, null],
    [20, -21],
  ]);

  expect(onsetIndexes).toEqual([30]);
});
