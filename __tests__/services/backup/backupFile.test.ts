import {
  BACKUP_SIZE_LIMIT_BYTES,
  parseBackup,
  serializeBackup,
} from '@/services/backup/backupFile';
import { readBackup } from '@/services/backup/backupRepository';

import {
  buildAttempt,
  buildAttempts,
  buildOutcome,
  createDevice,
} from '../../support/history';
import { buildFileSong } from '../../support/songFiles';

let backup;
let text;
beforeAll(async () => {
  const device = createDevice();
  await device.saveSong('own', { title: 'Étude “7” 🎺' });
  await device.saveAttempts(
    [buildAttempt({ songId: 'own', scorePct: 200 / 3 })],
    [buildOutcome(60, 62, false)],
  );
  backup = await device.run(readBackup, new Date(2027, 0, 13));
  ({ text } = await serializeBackup(backup));
});

const editFile = edit => {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
};

const replaceAttempts = attempts => ({
  ...backup,
  history: { ...backup.history, attempts },
});

it('reads back what it wrote', async () => {
  expect(await parseBackup(text)).toEqual({ backup });
});

it('tolerates a byte-order mark', async () => {
  expect(await parseBackup(`\uFEFF${text}`)).toEqual({ backup });
});

it.each([
  ['an empty file', () => '', 'notJson'],
  ['a truncated file', () => text.slice(0, -20), 'notJson'],
  ['JSON null', () => 'null', 'notBackup'],
  ['a song file', () => JSON.stringify(buildFileSong()), 'notBackup'],
])('refuses %s', async (_title, getText, problem) => {
  expect(await parseBackup(getText())).toEqual({ problem });
});

it.each([
  ['a newer version', file => (file.formatVersion = 2), 'newerVersion'],
  ['missing settings', file => delete file.settings, 'damaged'],
  ['a missing history', file => delete file.history, 'damagedHistory'],
  [
    'a truncated attempt',
    file => file.history.attempts[0].pop(),
    'damagedHistory',
  ],
  [
    'a song id with a slash',
    file => (file.history.attempts[0][1] = 'a/b'),
    'damagedHistory',
  ],
  [
    'the song id "constructor"',
    file => (file.history.attempts[0][1] = 'constructor'),
    'damagedHistory',
  ],
  [
    'a note outside the range',
    file =>
      (file.history.noteAccuracy.notes[99] = { accuracy: 0, playCount: 1 }),
    'damagedHistory',
  ],
  [
    'a song id that attempts cannot have',
    file => (file.content.songs[0].id = 'a b'),
    'damagedSongs',
  ],
  [
    'a song without notes',
    file => (file.content.songs[0].measures = []),
    'damagedSongs',
  ],
  [
    'a song without its library',
    file => (file.content.libraries = []),
    'damagedSongs',
  ],
  [
    'a song on the free tier',
    file => (file.content.songs[0].tier = 'free'),
    'damagedSongs',
  ],
])('refuses a backup with %s', async (_title, edit, problem) => {
  expect(await parseBackup(editFile(edit))).toEqual({ problem });
});

describe('writing', () => {
  const LONGEST_FIELDS = {
    id: '123e4567-e89b-42d3-a456-426614174000',
    songId: '123e4567-e89b-42d3-a456-426614174001',
    scorePct: 200 / 3,
  };

  it('fits 100,000 attempts under the size limit', async () => {
    const result = await serializeBackup(
      replaceAttempts(buildAttempts(100_000, LONGEST_FIELDS)),
    );

    expect(result.text.length).toBeLessThan(BACKUP_SIZE_LIMIT_BYTES);
  });

  it('refuses a file above the size limit', async () => {
    const attempts = Array(150_000).fill(buildAttempt(LONGEST_FIELDS));

    expect(await serializeBackup(replaceAttempts(attempts))).toEqual({
      problem: 'tooLarge',
    });
  });

  it('refuses a file that could not be read back', async () => {
    const attempts = [buildAttempt({ tempoBpm: 500 })];

    expect(await serializeBackup(replaceAttempts(attempts))).toEqual({
      problem: 'damagedHistory',
    });
  });
});
