import { buildTimeline } from '@/domain/timeline/buildTimeline';
import {
  advanceAfterCleanPass,
  createPracticeSetup,
  extractExcerpt,
  stepTempo,
} from '@/services/practice/practiceSetup';

import { buildEvenMusic, RUN_MIDIS } from '../../support/scoring';

it.each([
  [120, 1, 125],
  [238, 1, 240],
  [42, -1, 40],
])('steps %d BPM by %d to %d', (tempoBpm, direction, expectedTempoBpm) => {
  expect(stepTempo(tempoBpm, direction)).toBe(expectedTempoBpm);
});

it.each([
  ['moves up a semitone', RUN_MIDIS, 0, 1],
  ['skips -6 after +6, which is the same key', RUN_MIDIS, 6, -5],
  ['skips the keys that are out of range', [55, 83], 1, -1],
  ['stays in the only playable key', [54, 84], 0, 0],
])(
  'a key change after a clean pass %s',
  (_title, writtenMidis, transpose, expectedTranspose) => {
    const setup = {
      ...createPracticeSetup(120, transpose),
      changesKeyWhenClean: true,
    };

    expect(advanceAfterCleanPass(buildEvenMusic(writtenMidis), setup)).toEqual({
      tempoBpm: 120,
      transpose: expectedTranspose,
    });
  },
);

it('keeps an excerpt in the octave to which the whole song moved', () => {
  const music = buildEvenMusic([55, 67], 4);
  const range = { firstMeasureIndex: 1, lastMeasureIndex: 1 };

  const excerpt = extractExcerpt(music, range, -2);

  expect(buildTimeline(excerpt, -2, 120).events[0].writtenMidi).toBe(77);
});
