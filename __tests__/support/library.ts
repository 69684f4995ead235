import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseSong } from '@/domain/songFile/parseSong';

import { createFakeServices } from './createFakeServices';
import { createLibraryStore } from './libraryStore';
import { advanceTime, press, renderApp } from './renderApp';
import { buildFileSong } from './songFiles';
import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { seedSampleHistory } from '../../dev/sampleHistory';

/** Matches the accessible name of the list row titled `title`. */
const matchRow = title =>
  new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')},`);

export const queryRow = title =>
  screen.queryByRole('button', { name: matchRow(title) });

export const pressRow = title => press(matchRow(title));

const createServices = tier => ({
  ...createFakeServices(),
  billing: new FakeBilling({ tier }),
});

export const launchWithTier = tier =>
  renderApp({ services: createServices(tier) });

/**
 * Launches with a user library "Warmups". Returns the services and the
 * `songId` of its first song, which has `attemptCount` attempts.
 */
export const launchWithLibrary = async ({
  tier = 'pro',
  songs = ['One', 'Two'].map(title => buildFileSong({ title })),
  attemptCount = 0,
} = {}) => {
  const services = createServices(tier);
  const store = createLibraryStore(services.storage);
  await store.storeFile({
    libraryName: 'Warmups',
    songs: songs.map(song => parseSong(song).content),
  });
  const songId = (await store.readIndex()).songs[0].id;
  if (attemptCount > 0) {
    await seedSampleHistory(services.storage, attemptCount, new Date(), [
      songId,
    ]);
  }
  await renderApp({ services });
  return { ...services, songId };
};

export const typeLibraryName = name =>
  act(async () =>
    fireEvent.changeText(screen.getByLabelText('Library name'), name),
  );

/** Starts on the Library list, on Pro, and ends on the new library's Song list. */
export const createLibrary = async name => {
  await pressRow('New library');
  await typeLibraryName(name);
  await press('Create');
};

/** Opens the menu of the row titled `title` and chooses `action`. */
export const chooseAction = async (title, action) => {
  await press(`Actions for ${title}`);
  await press(new RegExp(`^${action}`));
};

/** `content` is a string, bytes, or an object to be written as JSON. */
export const importFile = async (services, content) => {
  services.files.pickedContent =
    typeof content === 'string' || ArrayBuffer.isView(content)
      ? content
      : JSON.stringify(content);
  await press(/^Import(,|$)/);
  await advanceTime();
};
