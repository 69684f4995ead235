import { WaveFile } from 'wavefile';

import {
  computeAudioLayout,
  encodeAudioProgram,
  getFileSampleCount,
} from '@/domain/synthesis/audioProgram';
import { encodeWavHeader, SAMPLE_RATE_HZ } from '@/domain/synthesis/wav';
import { buildTimeline } from '@/domain/timeline/buildTimeline';

import {
  buildMelody,
  createProgram,
  DEFAULT_SOUND,
  listOnsetsMs,
  listQuarterNotes,
} from '../../support/audio';

const decodeProgram = program => {
  const layout = computeAudioLayout(program);
  const parts = [
    encodeWavHeader(getFileSampleCount(layout)),
    ...[...encodeAudioProgram(program, layout)].map(chunk => chunk.base64),
  ];
  const bytes = Buffer.concat(parts.map(part => Buffer.from(part, 'base64')));
  return { wav: new WaveFile(bytes), byteCount: bytes.length };
};

const listProgramOnsetsMs = program =>
  listOnsetsMs(decodeProgram(program).wav.getSamples()).map(Math.round);

it('writes a mono 16-bit WAV file whose header gives its length', () => {
  const { wav, byteCount } = decodeProgram(createProgram({ passCount: 3 }));

  expect(wav).toMatchObject({
    chunkSize: byteCount - 8,
    fmt: { numChannels: 1, sampleRate: 22_050, bitsPerSample: 16 },
    data: { chunkSize: byteCount - 44 },
  });
});

it('sounds the count-in with the metronome off', () => {
  const sound = { ...DEFAULT_SOUND, metronome: false };

  expect(listProgramOnsetsMs(createProgram({ sound }))).toEqual([
    200, 700, 1200, 1700,
  ]);
});

it('keeps the beat from the count-in through repeated passes', () => {
  expect(listProgramOnsetsMs(createProgram({ passCount: 2 }))).toEqual(
    Array.from({ length: 12 }, (_, index) => 200 + 500 * index),
  );
});

it('enters a pickup on its own beat after the count-in', () => {
  const music = buildMelody([[58, 6]], { timeSig: '3/4', startTick: 30 });
  const timeline = buildTimeline(music, 0, 60);

  expect(listProgramOnsetsMs(createProgram({ timeline }))).toEqual([
    200, 1200, 2200, 3200, 4200, 5200, 5700,
  ]);
});

it('fills five minutes with a loop', () => {
  const timeline = buildTimeline(buildMelody(listQuarterNotes(32)), 0, 120);

  const layout = computeAudioLayout(
    createProgram({ timeline, passCount: 'loop' }),
  );

  expect(layout.passCount).toBe(18);
});

it('yields a long song in chunks of at most one second', () => {
  const timeline = buildTimeline(buildMelody([[58, 48 * 30]]), 0, 120);
  const program = createProgram({ timeline });

  const chunks = [...encodeAudioProgram(program, computeAudioLayout(program))];

  expect(Math.max(...chunks.map(chunk => chunk.sampleCount))).toBe(
    SAMPLE_RATE_HZ,
  );
});
