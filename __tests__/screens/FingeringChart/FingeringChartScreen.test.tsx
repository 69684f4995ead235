import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../support/renderApp';

const openChart = async (settings = undefined) => {
  await renderApp({ settings });
  await press('Settings', 'tab');
  await press(/^Fingering chart/);
};

it('shows all 31 notes with their valves', async () => {
  await openChart();

  expect(screen.getAllByRole('button', { name: /\d, valves \d/ })).toHaveLength(
    31,
  );
});

it('prints an enabled alternate on the staff', async () => {
  await openChart();
  await press('E4, valves 12');

  await press(/Alternate: 3/, 'switch');

  expect(screen.getByLabelText('Selected note E4, valves 3')).toBeOnTheScreen();
});

it('prints the primary fingering again when the alternate is turned off', async () => {
  await openChart({ selectedAlternates: { 64: 4 } });
  await press('E4, valves 3');

  await press(/Alternate: 3/, 'switch');

  expect(
    screen.getByLabelText('Selected note E4, valves 12'),
  ).toBeOnTheScreen();
});
