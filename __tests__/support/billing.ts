import { screen } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';
import { pressRow } from './library';
import { press, renderApp } from './renderApp';
import { FakeBilling } from '../../dev/fakes/FakeBilling';

const LOCKED_SONG_TITLE = 'A natural minor';
export const TRIAL_LABEL = 'Start 7-day free trial';
export const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

export const createPurchase = (productId, overrides = {}) => ({
  productId,
  willRenew: productId === 'standard_yearly',
  trialEndsAt: null,
  ...overrides,
});

export const launchWithBilling = (billingOptions = {}) =>
  renderApp({
    services: {
      ...createFakeServices(),
      billing: new FakeBilling(billingOptions),
    },
  });

/** Starts on the Library list. */
export const pressPaidSong = async () => {
  await pressRow('Minor scales');
  await pressRow(LOCKED_SONG_TITLE);
};

export const openSettings = () => press('Settings', 'tab');

export const queryPaywall = () => screen.queryByRole('link', { name: 'Terms' });

/** Requires the Song list of the minor scales to be visible. */
export const isPaidSongLocked = () =>
  screen
    .getByRole('button', { name: new RegExp(`^${LOCKED_SONG_TITLE},`) })
    .props.accessibilityLabel.includes('Locked');
