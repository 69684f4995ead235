import { groupMistakes, reviewPass } from '@/domain/scoring/reviewPass';
import { buildTimeline } from '@/domain/timeline/buildTimeline';

import {
  buildChanges,
  buildEvenMusic,
  listPerfectChanges,
  repeatItems,
  RUN_MIDIS,
} from '../../support/scoring';

const buildQuarters = writtenMidis =>
  buildTimeline(buildEvenMusic(writtenMidis), 0, 120);

describe('a missed D4, which needs mask 5', () => {
  it.each([
    ['wrong', 1, buildChanges([0, 1])],
    ['wrong', 2, buildChanges([0, 2], [150, 1], [310, 2])],
    ['late', 0, buildChanges([300, 5])],
    ['late', 3, buildChanges([-500, 3], [250, 5], [400, 0])],
    ['releasedEarly', 0, buildChanges([0, 5], [200, 0])],
    ['releasedEarly', 1, buildChanges([80, 5], [250, 1])],
  ])('is %s with mask %d held', (kind, heldValveMask, changes) => {
    expect(reviewPass(buildQuarters([62]), changes).mistakes).toEqual([
      {
        eventIndex: 0,
        writtenMidi: 62,
        kind,
        expectedValveMask: 5,
        heldValveMask,
      },
    ]);
  });
});

it('pairs each pitched note with the note before it', () => {
  const timeline = buildQuarters([62, 64, null, 65]);

  expect(reviewPass(timeline, buildChanges([0, 5])).noteOutcomes).toEqual([
    { fromWrittenMidi: null, toWrittenMidi: 62, correct: true },
    { fromWrittenMidi: 62, toWrittenMidi: 64, correct: false },
    { fromWrittenMidi: null, toWrittenMidi: 65, correct: false },
  ]);
});

it('draws no conclusions from a pass without input', () => {
  expect(reviewPass(buildQuarters(RUN_MIDIS), [])).toMatchObject({
    mistakes: [],
    noteOutcomes: [],
  });
});

it('lists the most missed pitch first', () => {
  const timeline = buildQuarters([62, 64, 65, 64]);
  const { mistakes } = reviewPass(timeline, buildChanges([0, 7]));

  const groups = groupMistakes(mistakes);

  expect(groups.map(group => group.map(item => item.eventIndex))).toEqual([
    [1, 3],
    [0],
    [2],
  ]);
});

describe('eighth notes at 120 BPM', () => {
  const music = buildEvenMusic(repeatItems(RUN_MIDIS, 4), 0.5);
  const timeline = buildTimeline(music, 0, 120);
  const delayPresses = delaysMs =>
    listPerfectChanges(timeline).map((change, index) => ({
      ...change,
      timeMs: change.timeMs + delaysMs[index % delaysMs.length],
    }));

  it.each([150, 200, 300, 400])('reveal a uniform delay of %d ms', delayMs => {
    const review = reviewPass(timeline, delayPresses([delayMs]));

    expect(review.uniformDelayMs).toBeCloseTo(delayMs);
  });

  it('reveal a delay through the scatter of a human player', () => {
    const review = reviewPass(timeline, delayPresses([170, 230, 200, 185]));

    expect(review.uniformDelayMs).toBeCloseTo(192.5);
  });

  it('count as late, not wrong, when the delay exceeds the note', () => {
    const { mistakes } = reviewPass(timeline, delayPresses([300]));

    expect(new Set(mistakes.map(({ kind }) => kind))).toEqual(
      new Set(['late']),
    );
  });

  it.each([
    ['uneven presses', delayPresses([0, 240, 110, 330, 160, 20])],
    ['one late press', delayPresses([200, ...repeatItems([0], 15)])],
    ['wrong valves', buildChanges([200, 7])],
    ['a delay too small to cost a note', delayPresses([90])],
  ])('reveal no delay from %s', (_title, changes) => {
    expect(reviewPass(timeline, changes).uniformDelayMs).toBeNull();
  });
});
