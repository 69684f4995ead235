import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  chooseAction,
  createLibrary,
  launchWithLibrary,
  launchWithTier,
  pressRow,
  queryRow,
  typeLibraryName,
} from '../../support/library';
import { press, restartApp } from '../../support/renderApp';

describe('built-in libraries', () => {
  it('shows the free library unlocked on the free tier', async () => {
    await launchWithTier('free');

    expect(queryRow('Major scales')).toHaveAccessibleName(
      'Major scales, 7 songs, Free',
    );
  });

  it.each([
    ['free', 'Minor scales, 36 songs, Locked'],
    ['standard', 'Minor scales, 36 songs'],
  ])('on %s names a paid library "%s"', async (tier, expectedName) => {
    await launchWithTier(tier);

    expect(queryRow('Minor scales')).toHaveAccessibleName(expectedName);
  });

  it('have no menu', async () => {
    await launchWithTier('pro');

    expect(screen.queryByRole('button', { name: /^Actions for/ })).toBeNull();
  });
});

it('stays on the Library list across tabs after leaving a Song list', async () => {
  await launchWithTier('free');
  await pressRow('Major scales');
  await press('Back');

  await press('Settings', 'tab');
  await press('Library', 'tab');

  expect(queryRow('Major scales')).toBeOnTheScreen();
});

describe('the Continue card', () => {
  it('is absent before the first attempt', async () => {
    await launchWithTier('free');

    expect(queryRow('Continue')).toBeNull();
  });

  it('names the song of the latest attempt', async () => {
    await launchWithLibrary({ attemptCount: 3 });

    expect(queryRow('Continue')).toHaveAccessibleName(/^Continue, One, Best/);
  });

  it('opens the Paywall when that song is locked', async () => {
    await launchWithLibrary({ tier: 'free', attemptCount: 3 });

    await pressRow('Continue');

    expect(screen.getByText('Every scale, every key')).toBeOnTheScreen();
  });
});

describe('New library', () => {
  it('opens the Paywall on Standard', async () => {
    await launchWithTier('standard');

    await pressRow('New library');

    expect(screen.getByText('Build your own libraries')).toBeOnTheScreen();
  });

  it('stores the library across a restart', async () => {
    const services = await launchWithTier('pro');
    await createLibrary('  Daily ');

    await restartApp(services);

    expect(queryRow('Daily')).toHaveAccessibleName('Daily, 0 songs');
  });

  it.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
    ['Warmups', 'You already have a library with this name.'],
  ])('refuses the name %p', async (name, expectedError) => {
    await launchWithLibrary();

    await createLibrary(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed write', async () => {
    const services = await launchWithTier('pro');
    services.storage.remainingWriteCount = 0;

    await createLibrary('Daily');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Daily')).toBeOnTheScreen();
  });

  it('asks before the backdrop discards a typed name', async () => {
    await launchWithTier('pro');
    await pressRow('New library');
    await typeLibraryName('Daily');

    await press('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('creates one library for a double tap', async () => {
    const services = await launchWithTier('pro');
    await pressRow('New library');
    await typeLibraryName('Daily');

    const button = screen.getByRole('button', { name: 'Create' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await restartApp(services);
    expect(screen.getAllByText('Daily')).toHaveLength(1);
  });
});

describe("a user library's menu", () => {
  it('opens by long-press', async () => {
    await launchWithLibrary();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('library-long-press-Warmups')),
    );

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  it.each(['Rename', 'Export', 'Delete'])(
    'opens the Paywall for %s on Standard',
    async action => {
      await launchWithLibrary({ tier: 'standard' });

      await chooseAction('Warmups', action);

      expect(screen.getByText('Build your own libraries')).toBeOnTheScreen();
    },
  );

  it('renames the library', async () => {
    await launchWithLibrary();
    await chooseAction('Warmups', 'Rename');

    await typeLibraryName('Daily');
    await press('Save');

    expect(queryRow('Daily')).toHaveAccessibleName('Daily, 2 songs');
  });

  it('names what a deletion removes', async () => {
    await launchWithLibrary();

    await chooseAction('Warmups', 'Delete');

    expect(
      screen.getByText(/its 2 songs and their attempts/),
    ).toBeOnTheScreen();
  });

  it('deletes the library with its attempts, and keeps the streak', async () => {
    await launchWithLibrary({ attemptCount: 3 });
    await chooseAction('Warmups', 'Delete');

    await press('Delete');

    expect(queryRow('Warmups')).toBeNull();
    expect(queryRow('Continue')).toBeNull();
    expect(screen.getByLabelText(/^Practice streak/)).toBeOnTheScreen();
  });
});
