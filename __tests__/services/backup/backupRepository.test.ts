import fc from 'fast-check';

import { readDailyActivity } from '@/services/history/activityRepository';
import {
  readAllAttempts,
  readSongAttempts,
} from '@/services/history/attemptRepository';
import {
  readHistorySummary,
  removeSongHistory,
} from '@/services/history/historyRepository';
import { listUserContent } from '@/services/library/libraryBackup';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
} from '@/services/settingsRepository';
import { readSongTempo, writeSongTempo } from '@/services/songTempoRepository';

import {
  createBackupText,
  restoreBackupText,
  transferBackup,
} from '../../support/backup';
import {
  buildAttempt,
  buildAttempts,
  buildOutcome,
  createDevice,
} from '../../support/history';

let phone;
let tablet;
beforeEach(() => {
  phone = createDevice();
  tablet = createDevice();
});

const countDayAttempts = async device =>
  (await device.run(readDailyActivity, ['2027-01']))['2027-01-13']
    ?.attemptCount ?? 0;
const listSongTitles = async device =>
  (await device.run(listUserContent)).songs.map(song => song.title);

const fillDevice = async device => {
  await device.saveSong('own');
  await device.saveAttempts(
    [
      ...buildAttempts(3, { songId: 'own' }),
      buildAttempt({ songId: 'deleted' }),
    ],
    [buildOutcome(60, 62, false)],
  );
  await device.run(removeSongHistory, ['deleted']);
  await device.saveAttempts([buildAttempt({ scorePct: 100 })]);
  await device.run(writeSongTempo, 'own', 95);
  await device.run(writeSongTempo, 'major-d', 130);
  await device.run(writeSettings, { ...DEFAULT_SETTINGS, a4Hz: 442 });
};

it('restores everything on an empty device', async () => {
  await fillDevice(phone);

  await transferBackup(phone, tablet);

  expect(JSON.parse(await createBackupText(tablet))).toEqual(
    JSON.parse(await createBackupText(phone)),
  );
});

it('changes nothing when a backup is restored again', async () => {
  await fillDevice(phone);
  await tablet.saveAttempts(buildAttempts(2));
  await transferBackup(phone, tablet);
  const entriesBefore = new Map(tablet.storage.entries);

  const counts = await transferBackup(phone, tablet);

  expect(counts).toEqual({ addedSongCount: 0, addedAttemptCount: 0 });
  expect(tablet.storage.entries).toEqual(entriesBefore);
});

it('stores nothing when the write fails', async () => {
  await fillDevice(phone);
  tablet.storage.remainingWriteCount = 0;

  await expect(transferBackup(phone, tablet)).rejects.toThrow();

  expect(tablet.storage.entries.size).toBe(0);
});

it('commits in one write', async () => {
  await fillDevice(phone);
  const setMany = jest.spyOn(tablet.storage, 'setMany');

  await transferBackup(phone, tablet);

  expect(setMany).toHaveBeenCalledTimes(1);
});

describe('two devices with overlapping histories', () => {
  beforeEach(async () => {
    await phone.saveAttempts(
      buildAttempts(60, { localDate: '2027-01-11', scorePct: 50 }),
    );
    await transferBackup(phone, tablet);
    await phone.saveAttempts(
      buildAttempts(15, { localDate: '2027-01-12', scorePct: 100 }),
    );
    await tablet.saveAttempts(buildAttempts(25, { scorePct: 80 }));
    await transferBackup(phone, tablet);
  });

  it('count each attempt once', async () => {
    const { totals } = await tablet.run(readHistorySummary);

    expect(await tablet.run(readSongAttempts, 'major-c')).toHaveLength(100);
    expect(totals.songs['major-c']).toMatchObject({
      attemptCount: 100,
      scoreSumPct: 6500,
      cleanRunCount: 15,
    });
  });

  it('unlock the badges that they earned together', async () => {
    const { unlockedBadges } = await tablet.run(readHistorySummary);

    expect(Object.keys(unlockedBadges)).toEqual(
      expect.arrayContaining(['streak3', 'attempts100']),
    );
  });

  it('agree after restoring in both directions', async () => {
    await transferBackup(tablet, phone);

    expect(await phone.run(readHistorySummary)).toEqual(
      await tablet.run(readHistorySummary),
    );
  });
});

describe('daily activity', () => {
  it('adds up the deleted songs of both devices', async () => {
    for (const device of [phone, tablet]) {
      await device.saveAttempts(buildAttempts(2, { songId: 'own' }));
      await device.run(removeSongHistory, ['own']);
    }

    await transferBackup(phone, tablet);

    expect(await countDayAttempts(tablet)).toBe(4);
  });

  it('does not grow when a deleted song is restored', async () => {
    await phone.saveAttempts(buildAttempts(2, { songId: 'own' }));
    const text = await createBackupText(phone);
    await phone.run(removeSongHistory, ['own']);

    await restoreBackupText(phone, text);

    expect(await countDayAttempts(phone)).toBe(2);
  });

  it('survives an unreadable page of attempts', async () => {
    await phone.saveAttempts(buildAttempts(2));
    phone.storage.entries.set('history/attempts/major-c/0', '{');

    await transferBackup(phone, tablet);

    expect(await countDayAttempts(tablet)).toBe(2);
  });
});

it('keeps totals exact through any order of playing, deleting and restoring', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('play', 'play', 'delete', 'restore'),
    deviceIndex: fc.constantFrom(0, 1),
    songId: fc.constantFrom('first', 'second'),
  });
  const checkSteps = async steps => {
    const devices = [createDevice(), createDevice()];
    let playedCount = 0;
    for (const { action, deviceIndex, songId } of steps) {
      const device = devices[deviceIndex];
      if (action === 'play') {
        await device.saveAttempts([buildAttempt({ songId })]);
        playedCount += 1;
      } else if (action === 'delete') {
        await device.run(removeSongHistory, [songId]);
      } else {
        await transferBackup(devices[1 - deviceIndex], device);
      }
    }
    await transferBackup(devices[1], devices[0]);

    const attempts = await devices[0].run(readAllAttempts);
    const { totals } = await devices[0].run(readHistorySummary);
    const songAttemptCount = Object.values(totals.songs).reduce(
      (sum, song) => sum + song.attemptCount,
      0,
    );
    expect(new Set(attempts.map(({ id }) => id)).size).toBe(songAttemptCount);
    expect([totals.attemptCount, await countDayAttempts(devices[0])]).toEqual([
      playedCount,
      playedCount,
    ]);
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8, maxLength: 24 }),
      checkSteps,
    ),
    { seed: 1, numRuns: 40 },
  );
});

describe('a song edited since the devices shared it', () => {
  beforeEach(async () => {
    await tablet.saveSong('own', {
      title: 'Tablet edit',
      updatedAt: '2027-01-02T00:00:00.000Z',
    });
    await phone.saveSong('own', {
      title: 'Phone edit',
      updatedAt: '2027-01-03T00:00:00.000Z',
    });
  });

  it('is added once beside an earlier edit', async () => {
    await transferBackup(phone, tablet);
    await transferBackup(phone, tablet);

    expect(await listSongTitles(tablet)).toEqual(['Tablet edit', 'Phone edit']);
  });

  it('is not duplicated on the device that edited it last', async () => {
    await transferBackup(phone, tablet);

    await transferBackup(tablet, phone);

    expect(await listSongTitles(phone)).toEqual(['Phone edit']);
  });
});

it('restores the settings that were not changed on this device', async () => {
  await phone.run(writeSettings, {
    ...DEFAULT_SETTINGS,
    a4Hz: 442,
    noteNames: 'german',
    selectedAlternates: { 64: 4 },
    latencyOffsetsMs: { speaker: 10, headphones: 200 },
  });
  await tablet.run(writeSettings, {
    ...DEFAULT_SETTINGS,
    a4Hz: 415,
    selectedAlternates: { 69: 4 },
    latencyOffsetsMs: { speaker: 40, headphones: 0 },
  });

  await transferBackup(phone, tablet);

  expect(await tablet.run(readSettings)).toMatchObject({
    a4Hz: 415,
    noteNames: 'german',
    selectedAlternates: { 64: 4, 69: 4 },
    latencyOffsetsMs: { speaker: 40, headphones: 200 },
  });
});

it("keeps this device's tempo for a song", async () => {
  await phone.run(writeSongTempo, 'major-c', 100);
  await tablet.run(writeSongTempo, 'major-c', 140);

  await transferBackup(phone, tablet);

  expect(await tablet.run(readSongTempo, 'major-c')).toBe(140);
});
