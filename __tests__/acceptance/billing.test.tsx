import { screen } from '@testing-library/react-native';

import {
  launchWithBilling,
  pressPaidSong,
  queryPaywall,
} from '../support/billing';
import { playOpenSong } from '../support/practice';
import { restartApp } from '../support/renderApp';

it('acceptance check 2: a minor scale opens the Paywall on the free tier', async () => {
  await launchWithBilling({ tier: 'free' });

  await pressPaidSong();

  expect(queryPaywall()).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

it('acceptance check 12: a cached Standard tier plays a paid song offline', async () => {
  const services = await launchWithBilling({ tier: 'standard' });
  services.connectivity.isOnline = false;
  services.billing.behavior = 'unreachable';
  await restartApp(services);

  await pressPaidSong();
  await playOpenSong();

  expect(screen.getByText('Clean run')).toBeOnTheScreen();
});
