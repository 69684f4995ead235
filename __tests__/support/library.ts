import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';
import { advanceTime, press, renderApp } from './renderApp';
import { FakeBilling } from '../../dev/fakes/FakeBilling';

/** Matches the accessible name of the list row titled `title`. */
export const matchRow = title =>
  new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')},`);

export const queryRow = title =>
  screen.queryByRole('button', { name: matchRow(title) });

export const pressRow = title => press(matchRow(title));

export const launchWithTier = tier =>
  renderApp({
    services: { ...createFakeServices(), billing: new FakeBilling({ tier }) },
  });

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
