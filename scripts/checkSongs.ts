/**
 * Runs a song or library file through the app's parser, layout and scorer.
 * Usage: npm run check-songs -- FILE
 */
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  parseSongFile,
  type SongFileParseResult,
} from '@/domain/songFile/parseSongFile';
import { createI18n } from '@/i18n/createI18n';
import { describeSongFileProblem } from '@/services/library/describeProblem';
import type { SongContent } from '@/types/song';

import { listCaseOverlaps, listLayoutCases } from './songChecks/overlaps';
import { isCleanUnderPerfectPlay } from './songChecks/perfectPlay';
import { decodeTextFile } from '../dev/fakes/decodeTextFile';

const MAX_PRINTED_OVERLAPS_PER_SONG = 5;

const readSongFile = (filePath: string): SongFileParseResult => {
  const result = decodeTextFile(readFileSync(filePath));
  return result.status === 'read'
    ? parseSongFile(result.text)
    : { problem: { code: 'notUtf8' } };
};

const printReport = (songs: readonly SongContent[]): void => {
  let overlapCount = 0;
  let cleanSongCount = 0;
  for (const song of songs) {
    const overlaps = listLayoutCases(song).flatMap(listCaseOverlaps);
    overlapCount += overlaps.length;
    for (const overlap of overlaps.slice(0, MAX_PRINTED_OVERLAPS_PER_SONG)) {
      console.log(`${song.title}: ${overlap}`);
    }
    if (isCleanUnderPerfectPlay(song)) {
      cleanSongCount += 1;
    } else {
      console.log(`${song.title}: perfect play is not clean`);
    }
  }
  console.log(
    JSON.stringify({ songCount: songs.length, overlapCount, cleanSongCount }),
  );
};

/** Returns the exit code. */
const checkSongs = (fileArgument: string | undefined): number => {
  if (fileArgument === undefined) {
    console.error('Usage: npm run check-songs -- FILE');
    return 1;
  }
  // npm runs scripts in the project directory, and INIT_CWD is the caller's.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  if (!existsSync(filePath) || !statSync(filePath).isFile()) {
    console.error(`FILE must be an existing file, received ${filePath}`);
    return 1;
  }
  const result = readSongFile(filePath);
  if ('problem' in result) {
    console.error(
      describeSongFileProblem(
        createI18n('en').getFixedT(null, 'library'),
        result.problem,
      ),
    );
    return 1;
  }
  printReport(result.file.songs);
  return 0;
};

process.exitCode = checkSongs(process.argv[2]);
