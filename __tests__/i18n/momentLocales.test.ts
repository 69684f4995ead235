import {
  createLocalizedMoment,
  PARTIAL_DATE_PATTERNS,
} from '@/i18n/momentLocales';

it.each([
  ['en', 'Jan 3', 'January 2027'],
  ['es', '3 ene.', 'enero de 2027'],
  ['fr', '3 janv.', 'janvier 2027'],
  ['de', '3. Jan.', 'Januar 2027'],
  ['pt', '3 de jan', 'janeiro de 2027'],
  ['it', '3 gen', 'gennaio 2027'],
  ['ja', '1月3日', '2027年1月'],
  ['ko', '1월 3일', '2027년 1월'],
  ['nl', '3 jan.', 'januari 2027'],
  ['pl', '3 sty', 'styczeń 2027'],
  ['sv', '3 jan', 'januari 2027'],
  ['nb', '3. jan.', 'januar 2027'],
  ['zh', '1月3日', '2027年1月'],
])('formats partial dates in %s', (language, expectedDay, expectedMonth) => {
  const date = createLocalizedMoment('2027-01-03', language);
  const { monthDay, monthYear } = PARTIAL_DATE_PATTERNS[language];

  expect(date.format(monthDay)).toBe(expectedDay);
  expect(date.format(monthYear)).toBe(expectedMonth);
});
