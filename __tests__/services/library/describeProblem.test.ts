import { createI18n } from '@/i18n/createI18n';
import {
  describeSongFileProblem,
  describeSongProblem,
} from '@/services/library/describeProblem';

const t = createI18n('en').getFixedT(null, 'library');
const OVERLAP = { code: 'overlap', measureIndex: 2 };

const describeOverlap = title =>
  describeSongFileProblem(t, {
    code: 'invalidSong',
    songIndex: 1,
    title,
    songProblem: OVERLAP,
  });

it('counts measures from 1', () => {
  expect(describeSongProblem(t, OVERLAP)).toBe('Measure 3: two notes overlap');
});

it('names a song without a title by its position', () => {
  expect(describeOverlap(null)).toBe('Song 2, measure 3: two notes overlap');
});

it.each([
  'First steps',
  '{{count}}',
  '{{cause}}',
  '{{measure}}',
  '$t(a)',
  '$&',
])('shows the title %p as text', title => {
  expect(describeOverlap(title)).toBe(`${title}, measure 3: two notes overlap`);
});
