import { NotePlayer } from '@/services/playback/NotePlayer';

import { FakeAudioOutput } from '../../../dev/fakes/FakeAudioOutput';
import { DEFAULT_SOUND, findPeakHz } from '../../support/audio';

const A4 = { concertMidi: 69 };
const C4 = { concertMidi: 60 };

let audioOutput;
let notePlayer;

beforeEach(() => {
  jest.useFakeTimers();
  audioOutput = new FakeAudioOutput();
  notePlayer = new NotePlayer(audioOutput, DEFAULT_SOUND);
});

it('sounds the requested pitch', async () => {
  await notePlayer.play(A4);

  const samples = audioOutput.activePlayer.file.getSamples();

  expect(findPeakHz(samples, 430, 450)).toBeCloseTo(440, 0);
});

it('sounds the requested duration', async () => {
  await notePlayer.play({ ...A4, durationMs: 1500 });

  expect(audioOutput.activePlayer.file.getDurationMs()).toBe(1500);
});

it('starts a preloaded note without the load delay, each time', async () => {
  audioOutput.loadDelayMs = 300;
  notePlayer.preload([A4]);

  for (const expectedCount of [1, 2]) {
    await jest.advanceTimersByTimeAsync(400);
    notePlayer.play(A4);
    await jest.advanceTimersByTimeAsync(0);

    expect(audioOutput.startedPlayers).toHaveLength(expectedCount);
  }
});

it('holds at most 8 preloaded players', async () => {
  notePlayer.preload([A4, C4]);

  notePlayer.preload(
    Array.from({ length: 20 }, (_, index) => ({ concertMidi: 61 + index })),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(audioOutput.loadedPlayers.size).toBe(8);
});

it('releases the previous note before it plays the next', async () => {
  notePlayer.preload([C4]);
  await notePlayer.play(A4);
  const firstPlayer = audioOutput.activePlayer;
  let wasFirstPlayerLoaded;
  audioOutput.setPlaybackCategory = () => {
    wasFirstPlayerLoaded = audioOutput.loadedPlayers.has(firstPlayer);
  };

  await notePlayer.play(C4);

  expect(wasFirstPlayerLoaded).toBe(false);
});

it('plays only the last of two notes requested while loading', async () => {
  await Promise.all([notePlayer.play(A4), notePlayer.play(C4)]);

  expect(audioOutput.startedPlayers).toHaveLength(1);
});

it('frees the player and the file after the note', async () => {
  await notePlayer.play(A4);

  await jest.advanceTimersByTimeAsync(2000);

  expect([audioOutput.loadedPlayers.size, audioOutput.files.size]).toEqual([
    0, 0,
  ]);
});

it('rejects when the note cannot be loaded', async () => {
  audioOutput.failsLoads = true;

  await expect(notePlayer.play(A4)).rejects.toThrow('rejected the load');
});
