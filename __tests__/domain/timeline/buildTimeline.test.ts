import {
  buildClickTimeline,
  buildTimeline,
} from '@/domain/timeline/buildTimeline';

import { buildMelody, listQuarterNotes } from '../../support/audio';

const listTimesMs = clicks => clicks.map(click => Math.round(click.timeMs));

it('times notes and rests, with concert and written pitch', () => {
  const music = buildMelody([
    [58, 12],
    [null, 6],
    [60, 30],
  ]);

  expect(buildTimeline(music, 0, 100).events).toEqual([
    { startMs: 0, endMs: 600, concertMidi: 58, writtenMidi: 60 },
    { startMs: 600, endMs: 900, concertMidi: null, writtenMidi: null },
    { startMs: 900, endMs: 2400, concertMidi: 60, writtenMidi: 62 },
  ]);
});

it('counts dotted quarters in 6/8', () => {
  const music = buildMelody([[58, 36]], { timeSig: '6/8' });

  expect(listTimesMs(buildTimeline(music, 0, 60).clicks)).toEqual([0, 1000]);
});

it('includes the octave shift that keeps a transposition in range', () => {
  const music = buildMelody([[53, 48]]);

  expect(buildTimeline(music, -2, 120).events[0].writtenMidi).toBe(65);
});

it('plays music that fits no octave at its own pitch', () => {
  const music = buildMelody([
    [40, 12],
    [90, 12],
  ]);

  expect(buildTimeline(music, 0, 120).events[1].concertMidi).toBe(90);
});

it('transposes chords and keeps a slash bass', () => {
  const music = buildMelody([[58, 48]], { chords: ['C/E'] });

  expect(buildTimeline(music, 2, 100).chords).toEqual([
    { startMs: 0, endMs: 2400, bassPitchClass: 6, pitchClasses: [2, 6, 9] },
  ]);
});

it('repeats the chord attack in each measure under a tied note', () => {
  const music = buildMelody([[58, 60]], { chords: ['Bb', 'F'] });

  expect(buildTimeline(music, 0, 100).chords).toMatchObject([
    { startMs: 0, endMs: 2400 },
    { startMs: 2400, endMs: 3000 },
  ]);
});

it('pads the loop to whole measures', () => {
  const timeline = buildTimeline(buildMelody(listQuarterNotes(5)), 0, 100);

  expect(timeline).toMatchObject({ durationMs: 3000, loopDurationMs: 4800 });
});

it.each([
  ['4/4', 160, 4],
  ['4/4', 165, 8],
  ['3/4', 120, 3],
  ['3/4', 125, 6],
  ['6/8', 80, 2],
  ['6/8', 85, 4],
])('counts in %s at %i BPM with %i clicks', (timeSig, tempoBpm, count) => {
  expect(buildClickTimeline(timeSig, tempoBpm).countInClicks).toHaveLength(
    count,
  );
});

describe('with a pickup on beat 4', () => {
  const music = buildMelody(listQuarterNotes(4), { startTick: 36 });

  it('counts one measure and three further beats', () => {
    expect(listTimesMs(buildTimeline(music, 0, 60).countInClicks)).toEqual([
      -7000, -6000, -5000, -4000, -3000, -2000, -1000,
    ]);
  });

  it('accents the barline after the pickup', () => {
    const { clicks } = buildTimeline(music, 0, 60);

    expect(listTimesMs(clicks.filter(click => click.isDownbeat))).toEqual([
      1000,
    ]);
  });

  it('loops without padding when the last measure completes the pickup', () => {
    expect(buildTimeline(music, 0, 100).loopDurationMs).toBe(2400);
  });
});
