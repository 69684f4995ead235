import * as v from 'valibot';

import {
  MAX_A4_HZ,
  MAX_CHORD_VOLUME,
  MAX_LATENCY_OFFSET_MS,
  MIN_A4_HZ,
} from '@/domain/limits';
import {
  APPEARANCES,
  AUDIO_ROUTES,
  BUTTON_SIZES,
  FINGERING_HINT_MODES,
  INSTRUMENTS,
  LANGUAGES,
  NOTE_NAME_STYLES,
  type Settings,
} from '@/types/settings';

import { getValueOr, type RecordFormat } from './storage/recordFormat';
import type { RecordReader, Transaction } from './storage/recordStore';
import { createIntegerSchema } from './storage/schemas';

const SETTINGS_KEY = 'settings';

const latencyOffsetSchema = createIntegerSchema(0, MAX_LATENCY_OFFSET_MS);

/** Each field falls back to its default, so one invalid value hides no other. */
export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  instrument: v.fallback(v.picklist(INSTRUMENTS), 'trumpet'),
  noteNames: v.fallback(v.picklist(NOTE_NAME_STYLES), 'letters'),
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  a4Hz: v.fallback(createIntegerSchema(MIN_A4_HZ, MAX_A4_HZ), 440),
  metronome: v.fallback(v.boolean(), true),
  chordVolume: v.fallback(createIntegerSchema(0, MAX_CHORD_VOLUME), 60),
  buttonSize: v.fallback(v.picklist(BUTTON_SIZES), 'medium'),
  orientationPref: v.fallback(v.literal('auto'), 'auto'),
  appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
  selectedAlternates: v.fallback(
    v.record(v.string(), createIntegerSchema(0, 7)),
    {},
  ),
  fingeringHints: v.fallback(v.picklist(FINGERING_HINT_MODES), 'always'),
  showNoteNames: v.fallback(v.boolean(), true),
  leftHanded: v.fallback(v.boolean(), false),
  audioRoute: v.fallback(v.picklist(AUDIO_ROUTES), 'speaker'),
  latencyOffsetsMs: v.fallback(
    v.object({ speaker: latencyOffsetSchema, headphones: latencyOffsetSchema }),
    { speaker: 0, headphones: 0 },
  ),
  introductionDismissed: v.fallback(v.boolean(), false),
  screenshotGestureExplained: v.fallback(v.boolean(), false),
});

const SETTINGS_FORMAT: RecordFormat<Settings> = {
  formatVersion: 1,
  schema: settingsSchema,
};

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

export const readSettings = async (reader: RecordReader): Promise<Settings> =>
  getValueOr(
    await reader.read(SETTINGS_FORMAT, SETTINGS_KEY),
    DEFAULT_SETTINGS,
  );

export const writeSettings = (
  transaction: Transaction,
  settings: Settings,
): void => transaction.write(SETTINGS_FORMAT, SETTINGS_KEY, settings);
