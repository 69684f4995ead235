import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { synthesizeTones } from '../../dev/synthesizeTones';
import { readWav } from '../../scripts/transcription/readWav';
import { transcribeSamples } from '../../scripts/transcription/transcribeSamples';

const directory = mkdtempSync(path.join(tmpdir(), 'read-wav-'));
const samples = synthesizeTones([
  { midi: 58, startMs: 0, durationMs: 180 },
  { midi: 77, startMs: 200, durationMs: 180 },
]);

afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  [8000, 1, '8'],
  [22_050, 1, '16'],
  [48_000, 2, '24'],
  [96_000, 6, '32f'],
])(
  'gives the same notes at %d Hz with %d channels and bit depth %s',
  (sampleRateHz, channelCount, bitDepth) => {
    const wav = new WaveFile();
    wav.fromScratch(
      channelCount,
      44_100,
      '16',
      Array(channelCount).fill(samples),
    );
    wav.toSampleRate(sampleRateHz);
    wav.toBitDepth(bitDepth);
    const filePath = path.join(directory, `${sampleRateHz}.wav`);
    writeFileSync(filePath, wav.toBuffer());

    const notes = transcribeSamples(readWav(filePath));

    expect(notes.map(note => note.concertMidi)).toEqual([58, 77]);
  },
);
