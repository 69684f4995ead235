import * as v from 'valibot';

import { ACCIDENTALS, KEY_MODES, TIME_SIGNATURES } from '@/types/song';

import { normalizeName } from './names';
import { MAX_TRANSPOSE, MIN_TRANSPOSE } from '../limits';
import { isNoChordSymbol } from '../theory/chords';

const MAX_PITCH_CLASS = 11;
const MAX_MIDI = 127;
const DECIMAL_NUMBER = /^\s*[+-]?(\d+\.?\d*|\.\d+)\s*$/;

/** A number, with or without quotes. */
const numberSchema = v.pipe(
  v.unknown(),
  v.transform(value =>
    typeof value === 'string' && DECIMAL_NUMBER.test(value)
      ? Number(value)
      : value,
  ),
  v.number(),
  v.finite(),
);

const createQuotableIntegerSchema = (minimum: number, maximum = Infinity) =>
  v.pipe(numberSchema, v.integer(), v.minValue(minimum), v.maxValue(maximum));

/** One of `options`, in any letter case and with any spaces. */
const createOptionSchema = <Option extends string>(
  options: readonly Option[],
) =>
  v.pipe(
    v.string(),
    v.transform(text => text.replace(/\s/g, '').toLowerCase()),
    v.picklist(options),
  );

/** A title such as 1812 can be written without quotes. */
export const nameSchema = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(value => normalizeName(String(value))),
);

export const formatVersionSchema = v.nullish(createQuotableIntegerSchema(1), 1);

const noteSchema = v.object({
  midi: v.nullable(createQuotableIntegerSchema(0, MAX_MIDI)),
  startBeat: numberSchema,
  durationBeats: numberSchema,
  accidental: v.nullish(createOptionSchema(ACCIDENTALS), 'none'),
});

const measureSchema = v.object({
  index: v.nullish(createQuotableIntegerSchema(0), null),
  chord: v.pipe(
    v.nullish(v.string(), ''),
    v.trim(),
    v.transform(text => (isNoChordSymbol(text) ? null : text)),
  ),
  notes: v.pipe(
    v.array(noteSchema),
    v.sortItems((left, right) => left.startBeat - right.startBeat),
  ),
});

/** The types of a song's values. `findSongProblem` checks its musical rules. */
export const fileSongSchema = v.object({
  title: nameSchema,
  concertKey: createQuotableIntegerSchema(0, MAX_PITCH_CLASS),
  mode: v.nullish(createOptionSchema(KEY_MODES), 'major'),
  tempoBpm: numberSchema,
  timeSig: createOptionSchema(TIME_SIGNATURES),
  defaultTranspose: v.nullish(
    createQuotableIntegerSchema(MIN_TRANSPOSE, MAX_TRANSPOSE),
    null,
  ),
  measures: v.array(measureSchema),
});
