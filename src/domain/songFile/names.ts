import { MAX_LIBRARY_NAME_LENGTH, MAX_TITLE_LENGTH } from '../limits';

export type NameProblem = 'missing' | 'tooLong';

/** Makes `text` one trimmed line in composed form, with ordinary spaces, so that equal names compare equal. */
export const normalizeName = (text: string): string =>
  text
    .replace(/[\u0000-\u001f\u00a0]+/g, ' ')
    .trim()
    .normalize('NFC');

/** `maxLength` counts code points, so an emoji is one character. */
const findNameProblem = (
  text: string,
  maxLength: number,
): NameProblem | null => {
  const { length } = [...normalizeName(text)];
  if (length === 0) {
    return 'missing';
  }
  return length > maxLength ? 'tooLong' : null;
};

export const findTitleProblem = (title: string): NameProblem | null =>
  findNameProblem(title, MAX_TITLE_LENGTH);

export const findLibraryNameProblem = (name: string): NameProblem | null =>
  findNameProblem(name, MAX_LIBRARY_NAME_LENGTH);
