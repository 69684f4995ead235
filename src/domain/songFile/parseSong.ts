import * as v from 'valibot';

import type { SongContent } from '@/types/song';

import { fileSongSchema } from './fileSchemas';
import { normalizeSong } from './normalizeSong';
import type { SongProblem } from './problems';
import { findSongProblem } from './validateSong';

type FileSong = v.InferOutput<typeof fileSongSchema>;

export type SongParseResult =
  { content: SongContent } | { problem: SongProblem };

const convertIssueToProblem = (issue: v.BaseIssue<unknown>): SongProblem => {
  const keys = issue.path?.map(({ key }) => key) ?? [];
  const [, measureIndex] = keys;
  return {
    code: issue.input === undefined ? 'missingValue' : 'invalidValue',
    measureIndex: typeof measureIndex === 'number' ? measureIndex : null,
    subject: keys.filter(key => typeof key === 'string').at(-1) ?? 'songs',
  };
};

/**
 * Measures are played in array order. An `index` that disagrees with that order
 * leaves the author's intent unknown. Counting can start at 0 or 1.
 */
const findIndexProblem = ({ measures }: FileSong): SongProblem | null => {
  const firstIndex = measures[0]?.index === 1 ? 1 : 0;
  const measureIndex = measures.findIndex(
    ({ index }, arrayIndex) =>
      index !== null && index !== firstIndex + arrayIndex,
  );
  return measureIndex === -1
    ? null
    : { code: 'wrongMeasureIndex', measureIndex };
};

/** Validates and normalizes one song object of a parsed JSON file. */
export const parseSong = (value: unknown): SongParseResult => {
  const result = v.safeParse(fileSongSchema, value, { abortEarly: true });
  if (!result.success) {
    return { problem: convertIssueToProblem(result.issues[0]) };
  }
  const fileSong = result.output;
  const content: SongContent = {
    ...fileSong,
    openingKey: fileSong.defaultTranspose === null ? 'easiest' : 'fixed',
    defaultTranspose: fileSong.defaultTranspose ?? 0,
    measures: fileSong.measures.map((measure, index) => ({
      ...measure,
      index,
    })),
  };
  const problem = findIndexProblem(fileSong) ?? findSongProblem(content);
  return problem ? { problem } : { content: normalizeSong(content) };
};
