import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLibrary, launchWithTier } from './library';
import { press } from './renderApp';

/** Ends in the editor, on a new song of the library "Warmups". */
export const launchEditor = async () => {
  const services = await launchWithTier('pro');
  await createLibrary('Warmups');
  await press('New song');
  return services;
};

/** Presses keypad keys by their labels. */
export const pressKeys = async (...labels) => {
  for (const label of labels) {
    await press(label);
  }
};

export const typeTitle = title =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Title'), title));

/** Saves a song that has no title yet. */
export const saveWithTitle = async title => {
  await press('Save');
  await typeTitle(title);
  await press('Save song');
};

/** The pitches and rests in view, such as `['C4', 'Rest']`. */
export const listStaffNotes = () =>
  screen
    .queryAllByRole('button', { name: /^(\S+\d, valves .+|Rest)$/ })
    .map(note => note.props.accessibilityLabel.split(',')[0]);
