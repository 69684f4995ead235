import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../dev/fakes/FakeBilling';
import {
  createPurchase,
  isPaidSongLocked,
  launchWithBilling,
  pressPaidSong,
  queryPaywall,
} from '../support/billing';
import { importFile, pressRow, queryRow } from '../support/library';
import {
  advanceTime,
  emitAppState,
  press,
  restartApp,
} from '../support/renderApp';

const SONG_FILE = {
  title: 'Long tone',
  concertKey: 10,
  tempoBpm: 80,
  timeSig: '4/4',
  measures: [{ notes: [{ midi: 58, startBeat: 0, durationBeats: 4 }] }],
};

const returnToForeground = async () => {
  await emitAppState('active');
  await advanceTime();
};

const listEntriesExceptEntitlement = storage =>
  [...storage.entries].filter(([key]) => key !== 'entitlement');

it('uses the cached tier without waiting for a slow store', async () => {
  const services = await launchWithBilling({ tier: 'standard' });
  services.billing.behavior = 'slow';

  await restartApp(services);
  await pressRow('Minor scales');

  expect(isPaidSongLocked()).toBe(false);
});

it('keeps a purchase across a restart with an unreachable store', async () => {
  const services = await launchWithBilling();
  await pressPaidSong();
  await press('Buy Standard');
  services.billing.behavior = 'unreachable';

  await restartApp(services);
  await pressRow('Minor scales');

  expect(isPaidSongLocked()).toBe(false);
});

it('ignores an empty answer that the store gives offline', async () => {
  const { billing, connectivity } = await launchWithBilling({ tier: 'pro' });
  await pressRow('Minor scales');
  connectivity.isOnline = false;
  billing.purchases = [];

  await returnToForeground();

  expect(isPaidSongLocked()).toBe(false);
});

it('picks up a purchase from another device on foreground', async () => {
  const { billing } = await launchWithBilling();
  await pressRow('Minor scales');
  billing.purchases = [createPurchase('standard_lifetime')];

  await returnToForeground();

  expect(isPaidSongLocked()).toBe(false);
});

it('does not let a slow refresh overwrite a newer purchase', async () => {
  const { billing } = await launchWithBilling({ behavior: 'slow' });
  billing.behavior = 'success';
  await pressPaidSong();
  await press('Buy Standard');

  await advanceTime(SLOW_RESPONSE_MS);

  expect(isPaidSongLocked()).toBe(false);
});

it('unlocks a purchase even when caching it fails', async () => {
  const { storage } = await launchWithBilling();
  await pressPaidSong();
  storage.remainingWriteCount = 0;

  await press('Buy Standard');

  expect(isPaidSongLocked()).toBe(false);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('replaces an unreadable cache with the answer of the store', async () => {
  const services = await launchWithBilling({ tier: 'standard' });
  services.storage.entries.set('entitlement', '{"standard":');

  await restartApp(services);
  await pressRow('Minor scales');

  expect(isPaidSongLocked()).toBe(false);
});

describe('an ended subscription', () => {
  const launchWithImportedSong = async () => {
    const services = await launchWithBilling({ tier: 'standard' });
    await importFile(services, SONG_FILE);
    return services;
  };

  it("locks the user's songs", async () => {
    const { billing } = await launchWithImportedSong();
    billing.purchases = [];
    await returnToForeground();

    await pressRow(SONG_FILE.title);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('deletes nothing', async () => {
    const { billing, storage } = await launchWithImportedSong();
    const expectedEntries = listEntriesExceptEntitlement(storage);
    billing.purchases = [];

    await returnToForeground();

    expect(queryRow(SONG_FILE.title)).toBeOnTheScreen();
    expect(listEntriesExceptEntitlement(storage)).toEqual(expectedEntries);
  });
});
