import { FREE_SONG_IDS } from '@/catalog/catalog';
import {
  computeBadgeMetrics,
  unlockEarnedBadges,
} from '@/domain/progress/badges';
import { addActivityEntries } from '@/domain/progress/dailyActivity';
import { computeHistoryTotals } from '@/domain/progress/historyTotals';

import { buildAttempt, buildAttempts } from '../../support/history';

const unlockBadges = (attempts, unlockedBadges = {}) => {
  const totals = computeHistoryTotals(
    attempts,
    addActivityEntries({}, attempts),
  );
  return unlockEarnedBadges(
    unlockedBadges,
    computeBadgeMetrics(totals, FREE_SONG_IDS),
    'now',
  );
};

const buildEach = (count, getOverrides) =>
  Array.from({ length: count }, (_, index) =>
    buildAttempt(getOverrides(index)),
  );
const buildDays = count =>
  buildEach(count, index => ({
    localDate: `2027-01-${String(index + 1).padStart(2, '0')}`,
  }));
const buildSongs = count =>
  buildEach(count, index => ({ songId: `song-${index}` }));
const buildCleanKeys = count =>
  buildEach(count, index => ({ scorePct: 100, transpose: index - 6 }));
const buildCleanTempos = tempoBpm => [
  buildAttempt({ scorePct: 99, tempoBpm: 240 }),
  buildAttempt({ scorePct: 100, tempoBpm: tempoBpm - 5 }),
  buildAttempt({ scorePct: 100, tempoBpm }),
];
const buildScales = overrides =>
  FREE_SONG_IDS.map(songId => buildAttempt({ songId, ...overrides }));

it.each([
  ['firstAttempt', buildAttempts(1)],
  [
    'firstCleanRun',
    [buildAttempt({ scorePct: 99 }), buildAttempt({ scorePct: 100 })],
  ],
  ['streak3', buildDays(3)],
  ['streak7', buildDays(7)],
  ['streak30', buildDays(30)],
  ['songs5', buildSongs(5)],
  ['songs25', buildSongs(25)],
  ['cleanRuns10', buildAttempts(10, { scorePct: 100 })],
  ['cleanRuns100', buildAttempts(100, { scorePct: 100 })],
  ['oneHour', buildAttempts(180)],
  ['tenHours', buildAttempts(1800)],
  ['tempo120', buildCleanTempos(120)],
  ['tempo180', buildCleanTempos(180)],
  ['keys3', buildCleanKeys(3)],
  ['keys12', buildCleanKeys(12)],
  ['attempts100', buildAttempts(100)],
  ['attempts1000', buildAttempts(1000)],
  ['everyMajorScale', buildScales({ scorePct: 90 })],
])('unlocks %s with the attempt that meets its rule', (badgeId, attempts) => {
  expect(unlockBadges(attempts.slice(0, -1))).not.toHaveProperty(badgeId);
  expect(unlockBadges(attempts)).toHaveProperty(badgeId);
});

it.each([
  ['transposed', { scorePct: 100, transpose: 1 }],
  ['below 90%', { scorePct: 89.9 }],
])('does not count major scales played %s', (_title, overrides) => {
  expect(unlockBadges(buildScales(overrides))).not.toHaveProperty(
    'everyMajorScale',
  );
});

it('counts transpositions -6 and +6 as one key', () => {
  const attempts = [-6, 0, 6].map(transpose =>
    buildAttempt({ scorePct: 100, transpose }),
  );

  expect(unlockBadges(attempts)).not.toHaveProperty('keys3');
});

it('keeps the time at which a badge was first unlocked', () => {
  expect(unlockBadges(buildAttempts(1), { firstAttempt: 'earlier' })).toEqual({
    firstAttempt: 'earlier',
  });
});
