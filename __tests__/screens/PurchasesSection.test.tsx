import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../dev/fakes/FakeBilling';
import {
  createPurchase,
  launchWithBilling,
  openSettings,
  UNAVAILABLE_MESSAGE,
} from '../support/billing';
import { advanceTime, press } from '../support/renderApp';

const launchInSettings = async (billingOptions = {}) => {
  const { billing } = await launchWithBilling(billingOptions);
  await openSettings();
  return billing;
};

const getPlanRow = () => screen.getByRole('button', { name: /^Plan/ });

it.each([
  ['free', /Free$/],
  ['standard', /Standard$/],
  ['pro', /Pro$/],
])('shows the tier %s', async (tier, expectedText) => {
  await launchInSettings({ tier });

  expect(getPlanRow()).toHaveTextContent(expectedText);
});

it.each([
  [{}, 'Renews every year'],
  [{ willRenew: false }, 'Will not renew'],
  [
    { trialEndsAt: new Date(2027, 0, 20, 12).toISOString() },
    'Free trial until January 20, 2027',
  ],
  [{ trialEndsAt: '2027-01-01T12:00:00.000Z' }, 'Renews every year'],
])('describes a yearly plan with %j as "%s"', async (fields, expectedText) => {
  await launchInSettings({
    purchases: [createPurchase('standard_yearly', fields)],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('asks a lifetime owner to cancel a renewing yearly plan', async () => {
  const billing = await launchInSettings({
    purchases: ['standard_yearly', 'pro_lifetime'].map(productId =>
      createPurchase(productId),
    ),
  });

  await press(/^Cancel your yearly plan/);

  expect(billing.hasOpenedSubscriptionSettings).toBe(true);
});

it('offers a Pro owner nothing to buy', async () => {
  await launchInSettings({ tier: 'pro' });

  await press(/^Plan/);

  expect(screen.getByText('You have it all')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Buy|Subscribe|Upgrade/ }),
  ).toBeNull();
});

describe('Restore purchases', () => {
  it("applies the store account's purchases", async () => {
    const billing = await launchInSettings();
    billing.purchases = [createPurchase('pro_lifetime')];

    await press('Restore purchases');

    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
    expect(getPlanRow()).toHaveTextContent(/Pro$/);
  });

  it('replaces the cache when the account has no purchases', async () => {
    const billing = await launchInSettings({ tier: 'pro' });
    billing.purchases = [];

    await press('Restore purchases');

    expect(screen.getByText(/^No purchases found/)).toBeOnTheScreen();
    expect(getPlanRow()).toHaveTextContent(/Free$/);
  });

  it('keeps the tier when the store is unreachable', async () => {
    const billing = await launchInSettings({ tier: 'pro' });
    billing.behavior = 'unreachable';

    await press('Restore purchases');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(getPlanRow()).toHaveTextContent(/Pro$/);
  });

  it('keeps the tier when the user declines to sign in', async () => {
    const billing = await launchInSettings({ tier: 'pro' });
    billing.restore = async () => null;

    await press('Restore purchases');

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(getPlanRow()).toHaveTextContent(/Pro$/);
  });

  it('is busy until a slow store answers', async () => {
    const billing = await launchInSettings();
    billing.behavior = 'slow';
    const getRow = () =>
      screen.getByRole('button', { name: 'Restore purchases' });

    await press('Restore purchases');
    expect(getRow()).toBeBusy();
    await advanceTime(SLOW_RESPONSE_MS);

    expect(getRow()).toBeEnabled();
  });
});
