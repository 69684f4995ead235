import { AccessibilityInfo, Modal } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchWithTier } from '../support/library';
import { press } from '../support/renderApp';

/** A landscape phone above its keyboard. */
const KEYBOARD_LAYOUT = { nativeEvent: { layout: { height: 150 } } };

const showKeyboard = () =>
  act(async () =>
    fireEvent(screen.getByTestId('sheet-frame'), 'layout', KEYBOARD_LAYOUT),
  );

beforeEach(async () => {
  await launchWithTier('pro');
  await press(/^New library/);
});

it('closes on the Android back button', async () => {
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.queryByTestId('sheet-frame')).not.toBeOnTheScreen();
});

it('hides its header when the keyboard leaves little height', async () => {
  await showKeyboard();

  expect(
    screen.queryByRole('heading', { name: 'New library' }),
  ).not.toBeOnTheScreen();
});

it('keeps the focused input mounted when the keyboard opens', async () => {
  const input = screen.getByDisplayValue('');

  await showKeyboard();

  expect(input).toBeOnTheScreen();
});

it('announces the error of its input', async () => {
  await press('Create');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/name/),
  );
});
