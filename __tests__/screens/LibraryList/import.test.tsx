import { act, screen } from '@testing-library/react-native';

import {
  importFile,
  launchWithLibrary,
  launchWithTier,
  pressRow,
  queryRow,
} from '../../support/library';
import { advanceTime, press } from '../../support/renderApp';
import { buildFileLibrary, buildFileSong } from '../../support/songFiles';

const SONG_TEXT = JSON.stringify(buildFileSong({ title: 'Étude' }));

const queryHeading = name => screen.queryByRole('heading', { name });

const openFromMail = async ({ files }) => {
  await act(async () => files.emitIncomingFile(SONG_TEXT));
  await advanceTime();
};

describe('the document picker', () => {
  it('is replaced by the Paywall on the free tier', async () => {
    await importFile(await launchWithTier('free'), SONG_TEXT);

    expect(screen.getByText('Bring your own music')).toBeOnTheScreen();
  });

  it('shows nothing when cancelled', async () => {
    await launchWithTier('standard');

    await pressRow('Import');

    expect(screen.queryByText(/^(Importing|Couldn't|File isn't)/)).toBeNull();
  });

  it('says what arrived and opens its library', async () => {
    const services = await launchWithTier('standard');

    await importFile(services, buildFileLibrary('Warmups', ['One', 'Two']));

    expect(screen.getByText('2 songs added.')).toBeOnTheScreen();
    expect(queryHeading('Warmups')).toBeOnTheScreen();
  });

  it('adds a song to the open user library', async () => {
    const services = await launchWithLibrary();
    await pressRow('Warmups');

    await importFile(services, SONG_TEXT);

    expect(queryHeading('Warmups')).toBeOnTheScreen();
    expect(queryRow('Étude')).toBeOnTheScreen();
  });

  it('moves from a built-in library to "Imported"', async () => {
    const services = await launchWithTier('standard');
    await pressRow('Major scales');

    await importFile(services, SONG_TEXT);

    expect(queryHeading('Imported')).toBeOnTheScreen();
  });

  it('says that a file is already imported', async () => {
    const services = await launchWithLibrary();

    await importFile(services, buildFileSong({ title: 'One' }));

    expect(screen.getByText('Already imported')).toBeOnTheScreen();
  });

  it.each(['../x', '{{count}}', '$t(a)'])(
    'shows the title %p as text',
    async title => {
      const services = await launchWithTier('standard');

      await importFile(services, buildFileSong({ title }));

      expect(screen.getByText(`Imported “${title}”`)).toBeOnTheScreen();
      expect(queryRow(title)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Latin-1', Buffer.from(SONG_TEXT, 'latin1'), /isn't UTF-8/],
    ['UTF-16', Buffer.from(`\uFEFF${SONG_TEXT}`, 'utf16le'), /isn't UTF-8/],
    ['2 MB', SONG_TEXT.padEnd(2_097_152), /under 2 MB/],
    ['newer', buildFileSong({ formatVersion: 2 }), /^Update Trivalve/],
  ])('names the cause for a %s file', async (_, content, expectedText) => {
    await importFile(await launchWithTier('standard'), content);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    const services = await launchWithTier('standard');
    services.files.failsIo = true;

    await importFile(services, SONG_TEXT);

    expect(screen.getByText("Couldn't open the file")).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await launchWithTier('standard');
    services.storage.remainingWriteCount = 0;

    await importFile(services, SONG_TEXT);

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('imports nothing after Cancel', async () => {
    const services = await launchWithTier('standard');
    let finishRead;
    services.files.readTextFile = () =>
      new Promise(resolve => (finishRead = resolve));
    await importFile(services, SONG_TEXT);

    await press('Cancel');
    finishRead({ status: 'read', text: SONG_TEXT });
    await advanceTime();

    expect(screen.queryByText('Imported')).toBeNull();
  });
});

describe('a file opened from another app', () => {
  it('is imported and shown from another tab', async () => {
    const services = await launchWithTier('standard');
    await press('Settings', 'tab');

    await openFromMail(services);

    expect(queryRow('Étude')).toBeOnTheScreen();
  });

  it('goes into the open user library', async () => {
    const services = await launchWithLibrary();
    await pressRow('Warmups');

    await openFromMail(services);

    expect(screen.getByText("It's in “Warmups”.")).toBeOnTheScreen();
  });

  it('is imported on the free tier after a purchase', async () => {
    await openFromMail(await launchWithTier('free'));

    await press(/Buy Standard/);
    await advanceTime();

    expect(queryRow('Étude')).toBeOnTheScreen();
  });

  it('is not imported when the Paywall is closed', async () => {
    await openFromMail(await launchWithTier('free'));

    await press('Close');

    expect(screen.queryByText('Imported')).toBeNull();
  });
});
