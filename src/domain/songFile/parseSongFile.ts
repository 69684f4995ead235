import * as v from 'valibot';

import type { SongContent } from '@/types/song';

import { formatVersionSchema, nameSchema } from './fileSchemas';
import { findLibraryNameProblem, findTitleProblem } from './names';
import { parseSong } from './parseSong';
import type { SongFileProblem } from './problems';
import {
  exceedsSizeLimit,
  SONG_FILE_FORMAT_VERSION,
  type SongFile,
} from './songFile';

export type SongFileParseResult =
  { file: SongFile } | { problem: SongFileProblem };

/** A file whose songs are not validated yet. */
type Envelope = { libraryName: string | null; songValues: unknown[] };

/** `trim` also removes a byte-order mark. */
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

const rootSchema = v.record(v.string(), v.unknown());

const libraryNameSchema = v.pipe(
  nameSchema,
  v.check(name => findLibraryNameProblem(name) === null),
);

const titledSchema = v.object({
  title: v.pipe(
    nameSchema,
    v.check(title => findTitleProblem(title) === null),
  ),
});

const parseEnvelope = (text: string): Envelope | SongFileProblem => {
  if (exceedsSizeLimit(text)) {
    return { code: 'tooLarge' };
  }
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) {
    return { code: text.trim() === '' ? 'empty' : 'notJson' };
  }
  const root = json.output;
  if (!v.is(rootSchema, root)) {
    return { code: 'notSongOrLibrary' };
  }
  const version = v.safeParse(formatVersionSchema, root.formatVersion);
  if (!version.success) {
    return { code: 'invalidVersion' };
  }
  if (version.output > SONG_FILE_FORMAT_VERSION) {
    return { code: 'newerVersion' };
  }
  if (root.measures === undefined && Array.isArray(root.songs)) {
    const name = v.safeParse(libraryNameSchema, root.name);
    return name.success
      ? { libraryName: name.output, songValues: root.songs }
      : { code: 'invalidLibraryName' };
  }
  return root.measures === undefined && root.timeSig === undefined
    ? { code: 'notSongOrLibrary' }
    : { libraryName: null, songValues: [root] };
};

const getUsableTitle = (songValue: unknown): string | null => {
  const result = v.safeParse(titledSchema, songValue);
  return result.success ? result.output.title : null;
};

/** Yields the completed fraction after each song, so that a caller can show progress. */
export function* parseSongFileInSteps(
  text: string,
): Generator<number, SongFileParseResult> {
  const envelope = parseEnvelope(text);
  if ('code' in envelope) {
    return { problem: envelope };
  }
  const { libraryName, songValues } = envelope;
  const songs: SongContent[] = [];
  for (const [songIndex, songValue] of songValues.entries()) {
    const result = parseSong(songValue);
    if ('problem' in result) {
      return {
        problem: {
          code: 'invalidSong',
          songIndex,
          title: getUsableTitle(songValue),
          songProblem: result.problem,
        },
      };
    }
    songs.push(result.content);
    yield songs.length / songValues.length;
  }
  return { file: { libraryName, songs } };
}

/** Parses a song or library file. One invalid song refuses the whole file. */
export const parseSongFile = (text: string): SongFileParseResult => {
  const steps = parseSongFileInSteps(text);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
