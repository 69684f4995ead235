import fc from 'fast-check';

import { renderNote, renderPass } from '@/domain/synthesis/mixer';
import { convertMsToSamples } from '@/domain/synthesis/wav';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { INSTRUMENTS } from '@/types/settings';

import {
  buildMelody,
  DEFAULT_SOUND,
  findPeakHz,
  joinChunks,
  listOnsetsMs,
  measureAmplitude,
  measurePeak,
  sliceSamples,
} from '../../support/audio';

const CHORDS_ONLY = { metronome: false };
const MELODY_ONLY = { metronome: false, chordVolume: 0 };
const REST_OVER_A_MINOR = buildMelody([[null, 48]], { chords: ['Am'] });

const renderMusic = (music, sound = {}, tempoBpm = 120) => {
  const timeline = buildTimeline(music, 0, tempoBpm);
  const sampleCount = convertMsToSamples(timeline.durationMs);
  return joinChunks(
    renderPass(timeline, { ...DEFAULT_SOUND, ...sound }, sampleCount),
  );
};

const renderSustain = (concertMidi, sound = {}) =>
  sliceSamples(
    joinChunks(renderNote(concertMidi, 1500, { ...DEFAULT_SOUND, ...sound })),
    200,
    1400,
  );

const measureMaxStep = samples =>
  measurePeak(
    samples.subarray(1).map((value, index) => value - samples[index]),
  );

describe('melody', () => {
  it.each([
    [440, 233.08],
    [415, 219.84],
    [466, 246.85],
  ])('sounds written C4 with A4 = %i at %d Hz', (a4Hz, expectedHz) => {
    const samples = renderSustain(58, { a4Hz });

    expect(Math.abs(findPeakHz(samples, 215, 250) - expectedHz)).toBeLessThan(
      0.15,
    );
  });

  it('gets darker from trumpet to cornet to flugelhorn', () => {
    const [trumpet, cornet, flugelhorn] = INSTRUMENTS.map(instrument => {
      const samples = renderSustain(69, { instrument });
      return measureAmplitude(samples, 1760) / measureAmplitude(samples, 440);
    });

    expect(trumpet).toBeGreaterThan(2 * cornet);
    expect(cornet).toBeGreaterThan(2 * flugelhorn);
  });

  it('leaves the frequencies between the harmonics of a high note 60 dB down', () => {
    const samples = renderSustain(81).subarray(0, 2048);
    const frequenciesHz = Array.from(
      { length: 1100 },
      (_, index) => index * 10,
    );

    const amplitudes = frequenciesHz
      .filter(hz => Math.abs(hz - Math.round(hz / 880) * 880) > 150)
      .map(hz => measureAmplitude(samples, hz));

    expect(measurePeak(amplitudes)).toBeLessThan(
      measureAmplitude(samples, 880) / 1000,
    );
  });

  it('has no discontinuity at a note edge, a loop point or a chunk boundary', () => {
    const sound = { ...MELODY_ONLY, instrument: 'flugelhorn' };
    const music = buildMelody([
      [53, 3],
      [53, 21],
      [null, 3],
      [53, 69],
    ]);
    const steadyStep = measureMaxStep(renderSustain(53, sound).slice(0, 2000));

    const samples = renderMusic(music, sound, 119);

    expect(measureMaxStep(samples)).toBeLessThan(steadyStep * 1.15);
  });

  it('is silent during a rest', () => {
    const music = buildMelody([
      [58, 12],
      [null, 12],
      [60, 12],
    ]);

    const samples = renderMusic(music, MELODY_ONLY);

    expect(measurePeak(sliceSamples(samples, 500, 1000))).toBe(0);
  });
});

describe('chords', () => {
  it('sounds the chord tones and not their neighbors', () => {
    const samples = renderMusic(REST_OVER_A_MINOR, CHORDS_ONLY);
    const cSharpAmplitude = measureAmplitude(samples, 277.18);

    for (const toneHz of [110, 220, 261.63, 329.63]) {
      expect(measureAmplitude(samples, toneHz)).toBeGreaterThan(
        20 * cSharpAmplitude,
      );
    }
  });

  it('follows the A4 setting', () => {
    const sound = { ...CHORDS_ONLY, a4Hz: 415 };

    const samples = renderMusic(REST_OVER_A_MINOR, sound);

    expect(findPeakHz(samples, 100, 112)).toBeCloseTo(103.75, 0);
  });

  it('decays like a struck string', () => {
    const samples = renderMusic(REST_OVER_A_MINOR, CHORDS_ONLY);

    expect(measurePeak(sliceSamples(samples, 1500, 1800))).toBeLessThan(
      measurePeak(sliceSamples(samples, 0, 300)) / 2,
    );
  });

  it('scales with the chord volume', () => {
    const [halfPeak, fullPeak] = [50, 100].map(chordVolume =>
      measurePeak(
        renderMusic(REST_OVER_A_MINOR, { ...CHORDS_ONLY, chordVolume }),
      ),
    );

    expect(halfPeak / fullPeak).toBeCloseTo(0.5);
  });

  it('renders no chord at volume 0', () => {
    expect(measurePeak(renderMusic(REST_OVER_A_MINOR, MELODY_ONLY))).toBe(0);
  });
});

describe('metronome', () => {
  const silentMusic = buildMelody([[null, 48]]);

  it('clicks on each beat', () => {
    const onsetsMs = listOnsetsMs(renderMusic(silentMusic));

    expect(onsetsMs.map(Math.round)).toEqual([0, 500, 1000, 1500]);
  });

  it('is silent when off', () => {
    expect(measurePeak(renderMusic(silentMusic, { metronome: false }))).toBe(0);
  });
});

describe('any pass', () => {
  const passInputs = fc.record({
    notes: fc.array(
      fc.tuple(fc.integer({ min: 52, max: 82 }), fc.constantFrom(3, 6, 12, 24)),
      { minLength: 1, maxLength: 4 },
    ),
    timeSig: fc.constantFrom('4/4', '3/4', '6/8'),
    chord: fc.constantFrom('C', 'F#m7', 'Bb9', 'Ebdim7'),
    instrument: fc.constantFrom(...INSTRUMENTS),
    tempoBpm: fc.integer({ min: 40, max: 240 }),
  });
  const assertForAnyPass = assertion =>
    fc.assert(
      fc.property(passInputs, input => {
        const { notes, timeSig, chord, instrument, tempoBpm } = input;
        const music = buildMelody(notes, { timeSig, chords: [chord, chord] });
        assertion(sound =>
          renderMusic(
            music,
            { instrument, chordVolume: 100, ...sound },
            tempoBpm,
          ),
        );
      }),
      { seed: 1, numRuns: 25 },
    );

  it('cannot clip at full chord volume', () => {
    assertForAnyPass(render => {
      const melody = render(MELODY_ONLY);
      const accompaniment = render().map(
        (value, index) => value - melody[index],
      );

      expect(measurePeak(melody) + measurePeak(accompaniment)).toBeLessThan(
        32_767,
      );
    });
  });

  it('starts and ends at zero, so that its copies join without a click', () => {
    assertForAnyPass(render => {
      const samples = render();

      expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
    });
  });
});
