import { renderClick } from '@/domain/synthesis/click';
import { createTranscriber } from '@/domain/transcription/transcriber';
import { clamp } from '@/utils/clamp';

import { synthesizeTones } from '../../../dev/synthesizeTones';
import {
  addReverb,
  convertToPcm,
  countSamples,
  createRandom,
  detune,
} from '../../../scripts/transcription/signals';
import { transcribeSamples } from '../../../scripts/transcription/transcribeSamples';

const ROOM = { decayMs: 600, levelDb: -6 };

const listMidis = samples =>
  transcribeSamples(samples).map(note => note.concertMidi);

const synthesizeNote = (midi, options = {}) =>
  synthesizeTones([{ midi, startMs: 100, durationMs: 800, ...options }]);

const synthesizePassage = (midis, intervalMs = 300) =>
  synthesizeTones(
    midis.map((midi, index) => ({
      midi,
      startMs: 100 + index * intervalMs,
      durationMs: intervalMs - 25,
    })),
  );

/** `parts` are `[samples, startMs, gain]`. */
const mixSignals = (durationMs, parts) => {
  const signal = new Float64Array(countSamples(durationMs));
  for (const [samples, startMs, gain = 1] of parts) {
    const offset = countSamples(startMs);
    samples.forEach((sample, index) => {
      signal[offset + index] += gain * sample;
    });
  }
  return convertToPcm(signal);
};

/** Playback runs at half the microphone's sample rate. */
const synthesizeClicks = () =>
  mixSignals(
    1600,
    [0, 1, 2, 3].map(index => [
      detune(renderClick(index % 2 === 0, 20_000), -1200),
      200 + 333 * index,
    ]),
  );

it('times a note to within 25 ms', () => {
  const [note] = transcribeSamples(synthesizeNote(65));

  expect(Math.abs(note.startMs - 100)).toBeLessThan(25);
  expect(Math.abs(note.endMs - 900)).toBeLessThan(25);
});

it.each([
  [50, []],
  [100, [65]],
])('turns a pitch of %d ms into %j', (durationMs, expectedMidis) => {
  expect(listMidis(synthesizeNote(65, { durationMs }))).toEqual(expectedMidis);
});

it('keeps repeated tongued notes separate', () => {
  expect(listMidis(synthesizePassage([65, 65, 65, 65], 125))).toEqual([
    65, 65, 65, 65,
  ]);
});

it('follows a slurred chromatic run', () => {
  const samples = synthesizeNote(timeMs => 60 + Math.floor(timeMs / 160));

  expect(listMidis(samples)).toEqual([60, 61, 62, 63, 64]);
});

it('hears both notes of a slow slur of one semitone', () => {
  const samples = synthesizeNote(
    timeMs => 60 + clamp((timeMs - 150) / 60, 0, 1),
    { durationMs: 400 },
  );

  expect(listMidis(samples)).toEqual([60, 61]);
});

it.each([0, 0.4, -0.4])(
  'hears one note in a vibrato of 50 cents around an offset of %d semitones',
  offset => {
    const samples = synthesizeNote(
      timeMs => 65 + offset + 0.5 * Math.sin((2 * Math.PI * 5 * timeMs) / 1000),
    );

    expect(listMidis(samples)).toEqual([65]);
  },
);

it.each([
  [1, 80],
  [1, 150],
  [1, 250],
  [2, 120],
  [2, 200],
  [1.5, 250],
])('hears one note in a scoop of %d semitones over %d ms', (depth, scoopMs) => {
  const samples = synthesizeNote(
    timeMs => 65 - depth * Math.max(0, 1 - timeMs / scoopMs),
  );

  expect(listMidis(samples)).toEqual([65]);
});

it("names a sharp player's sharpest note by the player's own tuning", () => {
  expect(listMidis(synthesizePassage([60.35, 62.4, 64.56, 65.38]))).toEqual([
    60, 62, 64, 65,
  ]);
});

it('names scattered intonation by the A4 setting', () => {
  expect(listMidis(synthesizePassage([60.3, 61.7, 64.35, 66.68]))).toEqual([
    60, 62, 64, 67,
  ]);
});

it('hears a note that peaks at -55 dBFS', () => {
  expect(listMidis(synthesizeNote(65, { amplitude: 0.0018 }))).toEqual([65]);
});

it('hears a quiet note right after a loud one', () => {
  const samples = synthesizeTones([
    { midi: 65, startMs: 0, durationMs: 470, amplitude: 0.5 },
    { midi: 65, startMs: 500, durationMs: 300, amplitude: 0.05 },
  ]);

  expect(listMidis(samples)).toEqual([65, 65]);
});

it('adds no note for reverberation', () => {
  const midis = [60, 67, 64, 72];
  const samples = addReverb(synthesizePassage(midis), ROOM, createRandom(1));

  expect(listMidis(samples)).toEqual(midis);
});

it('adds no note for a single reflection', () => {
  const note = synthesizeNote(65, { durationMs: 150 });

  expect(
    listMidis(
      mixSignals(800, [
        [note, 0],
        [note, 220, 0.15],
      ]),
    ),
  ).toEqual([65]);
});

/** A note at 100–500 ms whose tail, 8 dB quieter, sounds on under `nextMidi` from 520 ms. */
const synthesizeMaskedNote = (tailMidi, nextMidi) =>
  mixSignals(800, [
    [synthesizeNote(tailMidi, { durationMs: 400 }), 0, 0.6],
    [synthesizeNote(tailMidi, { durationMs: 650 }), 0, 0.4],
    [synthesizeNote(nextMidi, { startMs: 0, durationMs: 230 }), 520, 0.4],
  ]);

it("hears a note and not the subharmonic that it shares with the previous note's tail", () => {
  expect(listMidis(synthesizeMaskedNote(70, 77))).toEqual([70, 77]);
});

it("hears a note that the previous note's tail makes aperiodic", () => {
  expect(listMidis(synthesizeMaskedNote(62, 56))).toEqual([62, 56]);
});

it.each([58, 53])(
  'keeps a slur from 77 down to %d, which is its subharmonic',
  midi => {
    const samples = synthesizeNote(timeMs => (timeMs < 400 ? 77 : midi));

    expect(listMidis(samples)).toEqual([77, midi]);
  },
);

it('writes nothing for noise', () => {
  const random = createRandom(3);
  const noise = new Int16Array(countSamples(2000)).map(
    () => 20_000 * (random() - 0.5),
  );

  expect(listMidis(noise)).toEqual([]);
});

it.each([1, 2, 3, 4])("writes nothing for the app's click in room %d", seed => {
  const samples = addReverb(synthesizeClicks(), ROOM, createRandom(seed));

  expect(listMidis(samples)).toEqual([]);
});

it.each([0.3, 0.03])(
  'keeps a note of amplitude %d whole under the click',
  amplitude => {
    const note = synthesizeNote(65, { durationMs: 1400, amplitude });

    expect(
      listMidis(
        mixSignals(1600, [
          [note, 0],
          [synthesizeClicks(), 0],
        ]),
      ),
    ).toEqual([65]);
  },
);

it('ignores a hum that sounds through the lead-in', () => {
  const transcriber = createTranscriber(440, 500);

  transcriber.addSamples(
    synthesizeNote(55, { startMs: 0, durationMs: 1500, amplitude: 0.004 }),
  );

  expect(transcriber.listNotes()).toEqual([]);
});

it('gives the same notes for any chunk length', () => {
  const samples = synthesizePassage([60, 60, 67]);
  const transcribeChunks = chunkLength => {
    const transcriber = createTranscriber(440);
    for (let start = 0; start < samples.length; start += chunkLength) {
      transcriber.addSamples(samples.subarray(start, start + chunkLength));
    }
    return transcriber.listNotes();
  };

  expect(transcribeChunks(333)).toEqual(transcribeChunks(samples.length));
});
