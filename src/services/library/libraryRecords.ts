import * as v from 'valibot';

import { MAX_TRANSPOSE, MIN_TRANSPOSE } from '@/domain/limits';
import { findLibraryNameProblem } from '@/domain/songFile/names';
import { findSongProblem } from '@/domain/songFile/validateSong';
import type { UserSongSummary } from '@/types/library';
import {
  ACCIDENTALS,
  KEY_MODES,
  TIME_SIGNATURES,
  type Library,
  type Song,
} from '@/types/song';

import type { RecordFormat } from '../storage/recordFormat';
import { createIntegerSchema } from '../storage/schemas';

export const LIBRARY_KEY_PREFIX = 'library/';
export const SONG_KEY_PREFIX = 'song/';
export const SUMMARY_KEY_PREFIX = 'song-summary/';

const idSchema = v.pipe(v.string(), v.nonEmpty());
const integerSchema = v.pipe(v.number(), v.integer());

export const librarySchema: v.GenericSchema<unknown, Library> = v.object({
  id: idSchema,
  name: v.pipe(
    v.string(),
    v.check(name => findLibraryNameProblem(name) === null),
  ),
  builtIn: v.literal(false),
  category: v.literal('user'),
  sortOrder: integerSchema,
  createdAt: v.string(),
});

const summaryEntries = {
  id: idSchema,
  libraryId: idSchema,
  title: v.string(),
  concertKey: createIntegerSchema(0, 11),
  mode: v.picklist(KEY_MODES),
  tempoBpm: v.number(),
  timeSig: v.picklist(TIME_SIGNATURES),
  defaultTranspose: createIntegerSchema(MIN_TRANSPOSE, MAX_TRANSPOSE),
  openingKey: v.picklist(['easiest', 'fixed']),
  tier: v.literal('standard'),
  source: v.picklist(['user', 'imported', 'transcribed']),
  updatedAt: v.string(),
};

const measureSchema = v.object({
  index: integerSchema,
  chord: v.nullable(v.string()),
  notes: v.array(
    v.object({
      midi: v.nullable(integerSchema),
      startBeat: v.number(),
      durationBeats: v.number(),
      accidental: v.picklist(ACCIDENTALS),
    }),
  ),
});

export const songSchema: v.GenericSchema<unknown, Song> = v.pipe(
  v.object({ ...summaryEntries, measures: v.array(measureSchema) }),
  v.check(song => findSongProblem(song) === null),
);

export const LIBRARY_FORMAT: RecordFormat<Library> = {
  formatVersion: 1,
  schema: librarySchema,
};

export const SONG_FORMAT: RecordFormat<Song> = {
  formatVersion: 1,
  schema: songSchema,
};

export const SUMMARY_FORMAT: RecordFormat<UserSongSummary> = {
  formatVersion: 1,
  schema: v.object({ ...summaryEntries, sortOrder: integerSchema }),
};
