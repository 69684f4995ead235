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
