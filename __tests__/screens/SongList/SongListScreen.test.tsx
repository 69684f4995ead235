import { screen } from '@testing-library/react-native';

import { launchEditor, pressKeys } from '../../support/editor';
import {
  chooseAction,
  launchWithLibrary,
  launchWithTier,
  pressRow,
  queryRow,
} from '../../support/library';
import { advanceTime, press, restartApp } from '../../support/renderApp';
import { buildFileNote, buildFileSong } from '../../support/songFiles';

const queryButton = name => screen.queryByRole('button', { name });

const openWarmups = async options => {
  const services = await launchWithLibrary(options);
  await pressRow('Warmups');
  return services;
};

const openBuiltInLibrary = async (tier, name = 'Major scales') => {
  const services = await launchWithTier(tier);
  await pressRow(name);
  return services;
};

describe('a row', () => {
  it('shows the concert key of a scale', async () => {
    await openBuiltInLibrary('free');

    expect(queryRow('D major')).toHaveAccessibleName(
      'D major, concert C, Not played yet',
    );
  });

  it('shows the key, best, average and attempts of a played song', async () => {
    await openWarmups({ attemptCount: 3 });

    expect(queryRow('One')).toHaveAccessibleName(
      /^One, C major, Best \d+%, Avg \d+%, 3 attempts/,
    );
  });

  it('is locked on the free tier for a user song', async () => {
    await openWarmups({ tier: 'free' });

    expect(queryRow('One')).toHaveAccessibleName(/Locked$/);
  });

  it('keeps Stats for a locked song with attempts', async () => {
    await openWarmups({ tier: 'free', attemptCount: 3 });

    await press('Actions for One');

    expect(queryButton('Stats')).toBeOnTheScreen();
  });
});

describe('a built-in library', () => {
  it('offers no way to add, edit or delete a song', async () => {
    await openBuiltInLibrary('pro');

    await press('Actions for C major');

    expect(queryButton(/^(New song|Transcribe|Edit|Delete)/)).toBeNull();
  });

  it('copies a song into "Imported" when the user has no library', async () => {
    await openBuiltInLibrary('standard');

    await chooseAction('D major', 'Copy');
    await press('Imported');

    await press('Back');
    expect(queryRow('Imported')).toHaveAccessibleName('Imported, 1 song');
  });
});

describe('deleting a song', () => {
  it('names the attempts that go with it', async () => {
    await openWarmups({ attemptCount: 3 });

    await chooseAction('One', 'Delete');

    expect(screen.getByText(/The song and its 3 attempts/)).toBeOnTheScreen();
  });

  it('keeps the song when cancelled', async () => {
    await openWarmups();
    await chooseAction('One', 'Delete');

    await press('Cancel');

    expect(queryRow('One')).toBeOnTheScreen();
  });

  it('leaves no record that refers to the song', async () => {
    const { storage, songId } = await openWarmups({ attemptCount: 3 });
    await chooseAction('One', 'Delete');

    await press('Delete');

    expect(queryRow('One')).toBeNull();
    expect(JSON.stringify([...storage.entries])).not.toContain(songId);
  });

  it('changes nothing when the write fails', async () => {
    const { storage } = await openWarmups({ attemptCount: 3 });
    const storedEntries = new Map(storage.entries);
    storage.remainingWriteCount = 0;
    await chooseAction('One', 'Delete');

    await press('Delete');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(storage.entries).toEqual(storedEntries);
  });
});

it('returns to the Library list after its library is deleted', async () => {
  await openWarmups();
  await press('Library actions');
  await press('Delete');

  await press('Delete');

  expect(queryRow('Major scales')).toBeOnTheScreen();
});

it('leads to the draft that a killed app left', async () => {
  const services = await launchEditor();
  await pressKeys('C');
  await advanceTime(5000);
  await restartApp(services);

  await pressRow('Warmups');

  expect(queryButton(/Untitled/)).toBeOnTheScreen();
});

describe('sharing', () => {
  it('opens the Paywall on the free tier', async () => {
    await openBuiltInLibrary('free');

    await chooseAction('C major', 'Share');

    expect(screen.getByText('Pass a song along')).toBeOnTheScreen();
  });

  it('shares a song file named after the title', async () => {
    const { files } = await openWarmups({ tier: 'standard', attemptCount: 3 });

    await chooseAction('One', 'Share');

    const [{ fileName, text }] = files.sharedFiles;
    expect(fileName).toBe('One.json');
    expect(JSON.parse(text)).toEqual({
      formatVersion: 1,
      ...buildFileSong({ title: 'One' }),
    });
  });

  it('reports a failure of the share sheet', async () => {
    const { files } = await openWarmups();
    files.failsIo = true;

    await chooseAction('One', 'Share');

    expect(screen.getByText("Couldn't share the file")).toBeOnTheScreen();
  });

  it('exports no partial library when a song is unreadable', async () => {
    const { files, storage, songId } = await launchWithLibrary();
    storage.entries.set(`song/${songId}`, '{');

    await chooseAction('Warmups', 'Export');

    expect(screen.getByText(/“One” is damaged/)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  it('refuses to export a library that could not be imported', async () => {
    const notes = Array.from({ length: 12 }, (_, index) =>
      buildFileNote(58, index / 4, 0.25),
    );
    const measures = Array.from({ length: 500 }, () => ({ notes }));
    const songs = ['A', 'B', 'C', 'D', 'E', 'F'].map(title =>
      buildFileSong({ title, measures }),
    );
    const { files } = await launchWithLibrary({ songs });

    await chooseAction('Warmups', 'Export');

    expect(screen.getByText(/too large to export/)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });
});
