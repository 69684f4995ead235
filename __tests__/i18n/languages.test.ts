import { matchLanguage } from '@/i18n/languages';
import { createLocalizedMoment, getFirstWeekday } from '@/i18n/momentLocales';

it.each([
  ['de-AT', 'de'],
  ['pt_BR', 'pt'],
  ['no', 'nb'],
  ['nn_NO', 'nb'],
  ['zh-Hans-CN', 'zh'],
  ['fi-FI', 'en'],
])('matches the device language %s to %s', (languageTag, expectedLanguage) => {
  expect(matchLanguage(languageTag)).toBe(expectedLanguage);
});

it.each([
  ['en', 'January'],
  ['nb', 'januar'],
  ['pl', 'styczeń'],
  ['zh', '一月'],
])('names the first month in %s', (language, expectedName) => {
  expect(createLocalizedMoment('2027-01-13', language).format('MMMM')).toBe(
    expectedName,
  );
});

it.each([
  ['en', 0],
  ['de', 1],
  ['ja', 0],
])('starts the week in %s on weekday %i', (language, expectedWeekday) => {
  expect(getFirstWeekday(language)).toBe(expectedWeekday);
});
