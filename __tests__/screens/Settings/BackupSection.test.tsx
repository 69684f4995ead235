import { screen } from '@testing-library/react-native';

import { BACKUP_SIZE_LIMIT_BYTES } from '@/services/backup/backupFile';

import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { createFakeServices } from '../../support/createFakeServices';
import { buildAttempts, createDevice } from '../../support/history';
import { queryRow } from '../../support/library';
import { openProgress } from '../../support/progress';
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const showSettings = async services => {
  await renderApp({ services });
  await press('Settings', 'tab');
};

/** Backs up a Pro user's song and three attempts through the UI. */
const createBackupFile = async () => {
  const services = {
    ...createFakeServices(),
    billing: new FakeBilling({ tier: 'pro' }),
  };
  const device = createDevice(services.storage);
  await device.saveSong('own');
  await device.saveAttempts(buildAttempts(3));
  await showSettings(services);
  await press(/^Back up/);
  screen.unmount();
  return services.files.sharedFiles[0];
};

/** Picks `content` on a fresh install, on the free tier. */
const openFile = async content => {
  const services = createFakeServices();
  services.files.pickedContent = content;
  await showSettings(services);
  await press(/^Restore a backup/);
  await advanceTime();
  return services;
};

it('names the file after the day', async () => {
  const { fileName } = await createBackupFile();

  expect(fileName).toBe('Trivalve backup 2027-01-13.json');
});

it('says so when the file cannot be shared', async () => {
  const services = createFakeServices();
  services.files.failsIo = true;
  await showSettings(services);

  await press(/^Back up/);

  expect(screen.getByText("Couldn't make a backup")).toBeOnTheScreen();
});

it('shows the progress of a backup until the file is shared', async () => {
  const services = createFakeServices();
  await createDevice(services.storage).saveAttempts(buildAttempts(3));
  services.files.shareJsonFile = () => new Promise(() => undefined);
  await showSettings(services);

  await press(/^Back up/);

  expect(
    screen.getByRole('progressbar', { name: 'Back up' }),
  ).toHaveAccessibilityValue({ now: 100 });
});

describe('a valid backup', () => {
  let services;
  beforeEach(async () => {
    services = await openFile((await createBackupFile()).text);
  });

  it('reports what it added', async () => {
    await press('Restore');

    expect(
      screen.getByText('Songs added: 1. Attempts added: 3.'),
    ).toBeOnTheScreen();
  });

  it('shows its library without a restart', async () => {
    await press('Restore');

    await press('Library', 'tab');

    expect(queryRow('Warmups')).toBeOnTheScreen();
  });

  it('shows its streak without a restart', async () => {
    await press('Restore');

    await openProgress();

    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  });

  it('grants no tier, even with the store unreachable', async () => {
    await press('Restore');

    await restartApp({
      ...services,
      billing: new FakeBilling({ behavior: 'unreachable' }),
    });

    expect(queryRow('Minor scales')).toHaveAccessibleName(/Locked/);
  });

  it('stores nothing when it is cancelled', async () => {
    const entriesBefore = new Map(services.storage.entries);

    await press('Cancel');

    expect(services.storage.entries).toEqual(entriesBefore);
  });

  it('can be restored again after a failed write', async () => {
    services.storage.remainingWriteCount = 0;
    await press('Restore');
    expect(screen.getByText("Couldn't restore the backup")).toBeOnTheScreen();
    services.storage.remainingWriteCount = Infinity;

    await press('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});

it.each([
  ['The file must be under 20 MB.', new Uint8Array(BACKUP_SIZE_LIMIT_BYTES)],
  ["The file isn't UTF-8 text, as a backup is.", new Uint8Array([0xff, 0xfe])],
  ["The file is incomplete, or it isn't a backup.", '{"kind":'],
])('refuses a file with "%s"', async (cause, content) => {
  await openFile(content);

  expect(screen.getByText(cause)).toBeOnTheScreen();
});

it('shows no error when the picker is cancelled', async () => {
  await openFile(null);

  expect(screen.queryByText("Couldn't open this backup")).not.toBeOnTheScreen();
});
