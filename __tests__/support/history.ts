import { saveAttempt } from '@/services/history/historyRepository';
import {
  buildUserLibrary,
  writeLibrary,
  writeSong,
} from '@/services/library/libraryRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import { buildFileSong } from './songFiles';
import { FakeStorage } from '../../dev/fakes/FakeStorage';

let builtCount = 0;

/** An 80% attempt at noon on `localDate`, a millisecond after the previous one built. */
export const buildAttempt = (overrides = {}) => {
  builtCount += 1;
  const { localDate = '2027-01-13', scorePct = 80 } = overrides;
  return {
    id: `attempt-${builtCount}`,
    songId: 'major-c',
    startedAt: new Date(
      Date.parse(`${localDate}T12:00`) + builtCount,
    ).toISOString(),
    localDate,
    tempoBpm: 80,
    transpose: 0,
    firstMeasureIndex: 0,
    lastMeasureIndex: 7,
    notesTotal: 100,
    notesCorrect: Math.floor(scorePct),
    scorePct,
    clean: scorePct === 100,
    durationSec: 20,
    ...overrides,
  };
};

export const buildAttempts = (count, overrides = {}) =>
  Array.from({ length: count }, () => buildAttempt(overrides));

export const buildOutcome = (fromWrittenMidi, toWrittenMidi, correct) => ({
  fromWrittenMidi,
  toWrittenMidi,
  correct,
});

/** One phone's storage, without the UI. */
export const createDevice = (storage = new FakeStorage()) => {
  const recordStore = createRecordStore(storage);
  const run = (operation, ...parameters) =>
    recordStore.runTransaction(transaction =>
      operation(transaction, ...parameters),
    );
  return {
    storage,
    /** Calls a repository function in a transaction. */
    run,
    saveAttempts: async (attempts, noteOutcomes = []) => {
      for (const attempt of attempts) {
        await run(saveAttempt, attempt, noteOutcomes);
      }
    },
    /** Stores a song in the library "Warmups". */
    saveSong: async (id, overrides = {}) => {
      const updatedAt = '2027-01-01T00:00:00.000Z';
      await run(
        writeLibrary,
        buildUserLibrary({
          id: 'warmups',
          name: 'Warmups',
          sortOrder: 0,
          createdAt: updatedAt,
        }),
      );
      const song = buildFileSong({
        id,
        libraryId: 'warmups',
        defaultTranspose: 0,
        openingKey: 'easiest',
        tier: 'standard',
        source: 'user',
        updatedAt,
        ...overrides,
      });
      await run(writeSong, song, 0);
    },
  };
};
