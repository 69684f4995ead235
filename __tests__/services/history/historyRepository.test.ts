import { deriveSongStats } from '@/domain/progress/songTotals';
import { readDailyActivity } from '@/services/history/activityRepository';
import { readSongAttempts } from '@/services/history/attemptRepository';
import {
  readHistorySummary,
  removeSongHistory,
  saveAttempt,
  saveNoteOutcomes,
} from '@/services/history/historyRepository';

import { seedSampleHistory } from '../../../dev/sampleHistory';
import {
  buildAttempt,
  buildAttempts,
  buildOutcome,
  createDevice,
} from '../../support/history';

const CORRUPT_TEXT = '{"formatVersion":1,"val';

let device;
beforeEach(() => {
  device = createDevice();
});

const readTotals = async () => (await device.run(readHistorySummary)).totals;
const readJanuary = () => device.run(readDailyActivity, ['2027-01']);
const saveForRewards = async attempt =>
  (await device.run(saveAttempt, attempt, [])).rewards;

describe('saving an attempt', () => {
  it("updates the song's stats", async () => {
    await device.saveAttempts([
      buildAttempt({ scorePct: 100, tempoBpm: 90 }),
      buildAttempt({ scorePct: 50, tempoBpm: 140 }),
    ]);

    expect(deriveSongStats((await readTotals()).songs['major-c'])).toEqual({
      bestPct: 100,
      averagePct: 75,
      attemptCount: 2,
      cleanRunCount: 1,
      fastestCleanTempoBpm: 90,
    });
  });

  it('changes nothing when its id was already saved', async () => {
    const attempt = buildAttempt();
    const outcomes = [buildOutcome(60, 62, false)];
    await device.saveAttempts([attempt, buildAttempt()], outcomes);
    const entriesBefore = new Map(device.storage.entries);

    await device.saveAttempts([attempt], outcomes);

    expect(device.storage.entries).toEqual(entriesBefore);
  });

  it.each([
    ['the first attempt', [], 90, false],
    ['a higher displayed score', [57.9], (29 / 50) * 100, true],
    ['a higher score that displays the same', [58.1], 58.9, false],
  ])(
    'decides "new best" for %s',
    async (_title, earlierScores, scorePct, expected) => {
      await device.saveAttempts(
        earlierScores.map(score => buildAttempt({ scorePct: score })),
      );

      const { isNewBest } = await saveForRewards(buildAttempt({ scorePct }));

      expect(isNewBest).toBe(expected);
    },
  );

  it('reports only the badges that it unlocks', async () => {
    await device.saveAttempts([buildAttempt()]);

    const rewards = await saveForRewards(buildAttempt({ scorePct: 100 }));

    expect(rewards.unlockedBadgeIds).toEqual(['firstCleanRun']);
  });

  it('rejects an invalid attempt without writing', async () => {
    await expect(
      device.saveAttempts([buildAttempt({ scorePct: NaN })]),
    ).rejects.toThrow();

    expect(device.storage.entries.size).toBe(0);
  });

  it('keeps every one of 120 concurrent saves, in order', async () => {
    const attempts = buildAttempts(120);

    await Promise.all(attempts.map(saveForRewards));

    expect(await device.run(readSongAttempts, 'major-c')).toEqual(attempts);
  });
});

it('stores the outcomes of a drill without an attempt', async () => {
  await device.run(saveNoteOutcomes, [buildOutcome(60, 62, false)]);

  expect(await device.run(readHistorySummary)).toMatchObject({
    totals: { attemptCount: 0 },
    noteAccuracy: { notes: { 62: { accuracy: 0, playCount: 1 } } },
  });
});

describe('with 5,000 attempts of one song', () => {
  beforeEach(() =>
    seedSampleHistory(device.storage, 5000, new Date(2027, 0, 13, 12), [
      'major-c',
    ]),
  );

  it('keeps every value under 20 kB', () => {
    const lengths = [...device.storage.entries.values()].map(
      text => text.length,
    );

    expect(Math.max(...lengths)).toBeLessThan(20_000);
  });

  it('reads five records to save another', async () => {
    const getMany = jest.spyOn(device.storage, 'getMany');

    await device.saveAttempts([buildAttempt()]);

    expect(getMany.mock.calls.flat(2)).toHaveLength(5);
  });
});

describe("deleting a song's history", () => {
  const keptAttempt = buildAttempt({ localDate: '2027-01-12' });

  beforeEach(async () => {
    await device.saveAttempts([
      keptAttempt,
      ...buildAttempts(60, { songId: 'own', scorePct: 100 }),
    ]);
    await device.run(removeSongHistory, ['own']);
  });

  it('leaves no trace of the song', () => {
    expect(JSON.stringify([...device.storage.entries])).not.toMatch(/\bown\b/);
  });

  it('keeps the daily activity', async () => {
    expect((await readJanuary())['2027-01-13'].attemptCount).toBe(60);
  });

  it('keeps the streak', async () => {
    expect((await readTotals()).streaks.longestDays).toBe(2);
  });

  it('keeps the badges', async () => {
    expect(
      (await device.run(readHistorySummary)).unlockedBadges,
    ).toHaveProperty('cleanRuns10');
  });

  it('falls back to the latest attempt of another song', async () => {
    expect((await readTotals()).latestAttempt).toEqual(keptAttempt);
  });
});

it.each([0, 1, 2, 3, 4, 5])(
  'keeps totals and attempts in agreement when write %i and all later ones fail',
  async writeCount => {
    await device.saveAttempts(buildAttempts(49));
    device.storage.remainingWriteCount = writeCount;
    const results = await Promise.allSettled([
      ...[...buildAttempts(2), buildAttempt({ songId: 'own' })].map(
        saveForRewards,
      ),
      device.run(removeSongHistory, ['own']),
    ]);
    const [isFirstSaved, isSecondSaved, isOwnSaved, isOwnDeleted] = results.map(
      ({ status }) => Number(status === 'fulfilled'),
    );

    device = createDevice(device.storage);

    const { songs } = await readTotals();
    const expectedCounts = {
      'major-c': 49 + isFirstSaved + isSecondSaved,
      own: isOwnSaved - isOwnDeleted,
    };
    for (const [songId, expectedCount] of Object.entries(expectedCounts)) {
      expect(await device.run(readSongAttempts, songId)).toHaveLength(
        expectedCount,
      );
      expect(songs[songId]?.attemptCount ?? 0).toBe(expectedCount);
    }
    expect((await readJanuary())['2027-01-13'].attemptCount).toBe(
      expectedCounts['major-c'] + isOwnSaved,
    );
  },
);

describe('an unreadable record', () => {
  const LAST_PAGE_KEY = 'history/attempts/major-c/1';

  beforeEach(async () => {
    await device.saveAttempts([
      buildAttempt({ songId: 'own', localDate: '2027-01-12' }),
      ...buildAttempts(60, { scorePct: 100 }),
    ]);
    await device.run(removeSongHistory, ['own']);
  });

  const corruptRecord = key => device.storage.entries.set(key, CORRUPT_TEXT);

  it('of totals is rebuilt from the attempts', async () => {
    const { recentAttemptIds, ...expectedTotals } = await readTotals();

    corruptRecord('history/totals');

    expect(await readTotals()).toEqual({
      ...expectedTotals,
      recentAttemptIds: recentAttemptIds.slice(1),
    });
  });

  it('of a month is rebuilt, deleted songs included', async () => {
    const expectedActivity = await readJanuary();

    corruptRecord('history/activity/2027-01');

    expect(await readJanuary()).toEqual(expectedActivity);
  });

  it('of badges is rebuilt without announcing them again', async () => {
    corruptRecord('history/badges');

    const { summary, rewards } = await device.run(
      saveAttempt,
      buildAttempt(),
      [],
    );

    expect(summary.unlockedBadges).toHaveProperty('cleanRuns10');
    expect(rewards.unlockedBadgeIds).toEqual([]);
  });

  it('of note accuracy hides no totals', async () => {
    corruptRecord('history/noteAccuracy');

    expect((await readTotals()).attemptCount).toBe(61);
  });

  it('of attempts hides neither earlier nor later attempts', async () => {
    corruptRecord(LAST_PAGE_KEY);

    await device.saveAttempts([buildAttempt()]);

    expect(await device.run(readSongAttempts, 'major-c')).toHaveLength(51);
  });

  it('of attempts is not overwritten', async () => {
    corruptRecord(LAST_PAGE_KEY);

    await device.saveAttempts([buildAttempt()]);

    expect(device.storage.entries.get(LAST_PAGE_KEY)).toBe(CORRUPT_TEXT);
  });
});
