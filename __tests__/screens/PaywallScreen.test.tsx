import { act, fireEvent, screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../dev/fakes/FakeBilling';
import {
  createPurchase,
  isPaidSongLocked,
  launchWithBilling,
  pressPaidSong,
  queryPaywall,
  TRIAL_LABEL,
  UNAVAILABLE_MESSAGE,
} from '../support/billing';
import { pressRow } from '../support/library';
import { advanceTime, emitAppState, press } from '../support/renderApp';

const BUY_LABELS = [TRIAL_LABEL, 'Buy Standard', 'Buy Pro'];

const getButton = name => screen.getByRole('button', { name });

const listProductNames = () =>
  screen.getAllByText(/, (yearly|lifetime)$/).map(text => text.props.children);

/** The products load normally; `behavior` applies from then on. */
const openPaywall = async (behavior = 'success') => {
  const services = await launchWithBilling();
  await pressPaidSong();
  services.billing.behavior = behavior;
  return services;
};

const openProPaywall = async billingOptions => {
  const services = await launchWithBilling(billingOptions);
  await pressRow('New library');
  return services;
};

describe('offers', () => {
  it("shows the three products at the store's prices", async () => {
    await openPaywall();

    expect(screen.getAllByText(/^\$/).map(text => text.props.children)).toEqual(
      ['$9.99 a year', '$19.99', '$34.99'],
    );
  });

  it('states how the trial converts', async () => {
    await openPaywall();

    expect(
      screen.getByText(/^After 7 free days .* renews at \$9\.99 a year/),
    ).toBeOnTheScreen();
  });

  it('mentions no trial to an ineligible account', async () => {
    const { billing } = await launchWithBilling();
    billing.isTrialEligible = false;

    await pressPaidSong();

    expect(getButton('Subscribe')).toBeEnabled();
    expect(screen.queryByText(/free (trial|days)/)).toBeNull();
  });

  it('leads with Standard for a song', async () => {
    await openPaywall();

    expect(listProductNames()[0]).toBe('Standard, yearly');
  });

  it('leads with Pro for a new library', async () => {
    await openProPaywall();

    expect(listProductNames()[0]).toBe('Pro, lifetime');
  });

  it('offers a subscriber an upgrade and marks the current plan', async () => {
    await openProPaywall({ tier: 'standard' });

    expect(getButton('Upgrade to Pro')).toBeEnabled();
    expect(screen.getByText('Your plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('omits a product that the store does not sell', async () => {
    const { billing } = await launchWithBilling();
    const products = await billing.getProducts();
    billing.getProducts = async () => products.slice(1);

    await pressPaidSong();

    expect(listProductNames()).toEqual(['Standard, lifetime', 'Pro, lifetime']);
  });

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'No account, no tracking'],
  ])('opens %s in the app', async (link, heading) => {
    await openPaywall();

    await press(link, 'link');

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows no price until the store answers', async () => {
    await launchWithBilling({ behavior: 'slow' });
    await pressPaidSong();
    expect(screen.getAllByRole('button', { name: 'Loading' })).toHaveLength(3);

    await advanceTime(SLOW_RESPONSE_MS);

    expect(getButton(TRIAL_LABEL)).toBeEnabled();
  });

  it.each([
    ['offline', ({ connectivity }) => (connectivity.isOnline = false)],
    ['unreachable', ({ billing }) => (billing.behavior = 'unreachable')],
    ['empty', ({ billing }) => (billing.getProducts = async () => [])],
  ])('reports an %s store as unavailable', async (_state, disableStore) => {
    disableStore(await launchWithBilling());

    await pressPaidSong();

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('loads the products on a retry', async () => {
    const { billing } = await launchWithBilling({ behavior: 'unreachable' });
    await pressPaidSong();
    billing.behavior = 'success';

    await press('Try again');

    expect(getButton(TRIAL_LABEL)).toBeEnabled();
  });
});

describe('buying', () => {
  it.each(BUY_LABELS)('returns to the unlocked list after %s', async label => {
    await openPaywall();

    await press(label);

    expect(queryPaywall()).toBeNull();
    expect(isPaidSongLocked()).toBe(false);
  });

  it('shows progress and disables every Buy button', async () => {
    await openPaywall('slow');

    await press('Buy Pro');

    expect(getButton('Buy Pro')).toBeBusy();
    BUY_LABELS.forEach(label => expect(getButton(label)).toBeDisabled());
  });

  it('buys once on a double tap', async () => {
    const { billing } = await openPaywall('slow');
    const button = getButton('Buy Pro');

    // One `act` delivers both presses before the button can re-render as disabled.
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(SLOW_RESPONSE_MS);

    expect(billing.requestedProductIds).toEqual(['pro_lifetime']);
  });

  it('unlocks when the purchase completes after the Paywall closes', async () => {
    await openPaywall('slow');
    await press('Buy Standard');
    await press('Close');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(isPaidSongLocked()).toBe(false);
  });

  it('keeps Terms open when the purchase completes behind it', async () => {
    await openPaywall('slow');
    await press('Buy Standard');
    await press('Terms', 'link');

    await advanceTime(SLOW_RESPONSE_MS);
    await press('Back');

    expect(isPaidSongLocked()).toBe(false);
  });

  it('shows no error for a cancelled purchase', async () => {
    await openPaywall('cancelled');

    await press('Buy Pro');

    expect(getButton('Buy Pro')).toBeEnabled();
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });

  it('shows a toast when the store refuses the purchase', async () => {
    await openPaywall('unreachable');

    await press('Buy Pro');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Buy Pro')).toBeEnabled();
  });

  it('returns after a restore that unlocks the feature', async () => {
    const { billing } = await openPaywall();
    billing.purchases = [createPurchase('standard_lifetime')];

    await press('Restore purchases');

    expect(isPaidSongLocked()).toBe(false);
  });
});

describe('a pending purchase', () => {
  it('replaces its Buy button with an explanation', async () => {
    await openPaywall('pending');

    await press('Buy Pro');

    expect(screen.getByText(/unlocks as soon as/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy Pro' })).toBeNull();
  });

  it('unlocks nothing', async () => {
    await openPaywall('pending');

    await press('Buy Pro');
    await press('Close');

    expect(isPaidSongLocked()).toBe(true);
  });

  it('returns to the unlocked list once it is approved', async () => {
    const { billing } = await openPaywall('pending');
    await press('Buy Pro');

    billing.approvePurchase('pro_lifetime');
    await advanceTime();

    expect(isPaidSongLocked()).toBe(false);
  });
});

describe('a subscriber who buys a lifetime product', () => {
  it('is warned beforehand that the yearly plan continues', async () => {
    await openProPaywall({ tier: 'standard' });

    expect(screen.getByText(/does not cancel your yearly/)).toBeOnTheScreen();
  });

  it("is sent to the store's subscription page", async () => {
    const { billing } = await openProPaywall({ tier: 'standard' });
    await press('Upgrade to Pro');

    await press('Manage subscription');

    expect(billing.hasOpenedSubscriptionSettings).toBe(true);
  });

  it('leaves the Paywall after cancelling the yearly plan', async () => {
    const { billing } = await openProPaywall({ tier: 'standard' });
    await press('Upgrade to Pro');
    billing.purchases = [
      createPurchase('standard_yearly', { willRenew: false }),
      createPurchase('pro_lifetime'),
    ];

    await emitAppState('active');
    await advanceTime();

    expect(queryPaywall()).toBeNull();
  });
});
