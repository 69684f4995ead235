import { act, fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/services/settingsRepository';
import { createRecordStore } from '@/services/storage/recordStore';
import { DARK_THEME } from '@/theme/theme';

import {
  advanceTime,
  press,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const openSettings = async (settings = undefined) => {
  const services = await renderApp({ settings });
  await press('Settings', 'tab');
  return services;
};

const readStoredSettings = services =>
  readSettings(createRecordStore(services.storage));

it('keeps the chosen instrument after a restart', async () => {
  const services = await openSettings();
  await press(/^Instrument/);
  await press('Flugelhorn in B♭', 'radio');

  await restartApp(services);
  await press('Settings', 'tab');

  expect(screen.getByText('Flugelhorn in B♭')).toBeOnTheScreen();
});

it('raises the tuning by 1 Hz', async () => {
  await openSettings();

  await press('Increase Tuning (A4)');

  expect(screen.getByText('441 Hz')).toBeOnTheScreen();
});

it.each([
  [415, 'Decrease Tuning (A4)'],
  [466, 'Increase Tuning (A4)'],
])('stops the tuning at %i Hz', async (a4Hz, buttonName) => {
  await openSettings({ a4Hz });

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

it('stores the metronome switch', async () => {
  const services = await openSettings();

  await press('Metronome', 'switch');

  expect((await readStoredSettings(services)).metronome).toBe(false);
});

it('stores the chord volume', async () => {
  const services = await openSettings();

  await act(async () =>
    fireEvent(screen.getByLabelText('Chord volume'), 'valueChange', 25),
  );
  await advanceTime();

  expect((await readStoredSettings(services)).chordVolume).toBe(25);
});

it('applies the dark appearance at once', async () => {
  await openSettings();

  await press(/^Appearance/);
  await press('Dark', 'radio');

  expect(screen.getByText('Metronome')).toHaveStyle({
    color: DARK_THEME.colors.text,
  });
});

it('applies a language at once', async () => {
  await openSettings();

  await press(/^Language/);
  await press('Français', 'radio');

  expect(screen.getByText('Métronome')).toBeOnTheScreen();
});

it('keeps the note names when the language changes', async () => {
  await openSettings();

  await press(/^Language/);
  await press('Français', 'radio');

  expect(screen.getByText('Trompette en B♭')).toBeOnTheScreen();
});

it('stores a change whose write failed when the player retries', async () => {
  const services = await openSettings();
  services.storage.remainingWriteCount = 0;
  await press('Large', 'radio');
  services.storage.remainingWriteCount = Infinity;

  await press('Retry');

  expect((await readStoredSettings(services)).buttonSize).toBe('large');
});

it('hides the save-failure banner once a later change is stored', async () => {
  const services = await openSettings();
  services.storage.remainingWriteCount = 0;
  await press('Large', 'radio');
  services.storage.remainingWriteCount = Infinity;

  await press('Metronome', 'switch');

  expect(screen.queryByText(/^Couldn't save/)).not.toBeOnTheScreen();
  expect((await readStoredSettings(services)).buttonSize).toBe('large');
});

it('gives a screen reader the tuning on its buttons', async () => {
  await openSettings();

  await press('Increase Tuning (A4)');

  expect(
    screen.getByRole('button', { name: 'Increase Tuning (A4)' }),
  ).toHaveAccessibilityValue({ text: '441 Hz' });
});

it('shows a font license from About', async () => {
  await openSettings();
  await press('About Trivalve');
  await press('Licenses');

  await press(/^Bravura/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
