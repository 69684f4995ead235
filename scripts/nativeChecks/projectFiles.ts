import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES, type Language } from '@/types/settings';

import { PROJECT_DIRECTORY } from '../runReactNativeCli';

export const APPLICATION_ID = 'com.trivalve.app';
export const IOS_SOURCE_DIRECTORY = 'ios/Trivalve';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';

const REGIONAL_LOCALES: Partial<Record<Language, string>> = {
  pt: 'pt-BR',
  zh: 'zh-Hans',
};

/** The app's languages as both platforms name them. */
export const NATIVE_LOCALES = LANGUAGES.map(
  language => REGIONAL_LOCALES[language] ?? language,
);

/** Every path in these checks is relative to the project directory. */
export const readProjectFile = (filePath: string): string =>
  readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');

export const listProjectFiles = (
  directory: string,
  pattern: RegExp,
): string[] =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(filePath => path.posix.join(directory, ...filePath.split(path.sep)))
    .filter(filePath => pattern.test(filePath));

/** One problem for each of `expected` that `actual` lacks. */
export const listMissingItems = (
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] =>
  expected
    .filter(item => !actual.includes(item))
    .map(item => `${subject} lacks ${item}`);

/** One problem for each item that only one of the lists has. */
export const listDifferences = (
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] => [
  ...listMissingItems(subject, actual, expected),
  ...actual
    .filter(item => !expected.includes(item))
    .map(item => `${subject} has the unexpected item ${item}`),
];

/** The first capture group of each match. */
export const listCaptures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]);
