import { buildEntitlement, getTier } from '@/domain/billing/entitlement';
import { hasRedundantSubscription, listOffers } from '@/domain/billing/offers';

const CHECKED_AT = new Date('2027-01-13T12:00:00.000Z');

const buildFromIds = (productIds, yearlyFields = {}) =>
  buildEntitlement(
    productIds.map(productId => ({
      productId,
      willRenew: productId === 'standard_yearly',
      trialEndsAt: null,
      ...(productId === 'standard_yearly' && yearlyFields),
    })),
    CHECKED_AT,
  );

it.each([
  [[], 'free'],
  [['standard_yearly'], 'standard'],
  [['standard_lifetime'], 'standard'],
  [['pro_lifetime'], 'pro'],
  [['pro_lifetime', 'standard_yearly'], 'pro'],
])('maps the purchases %j to the tier %s', (productIds, expectedTier) => {
  expect(getTier(buildFromIds(productIds))).toBe(expectedTier);
});

it('includes Standard in Pro', () => {
  expect(buildFromIds(['pro_lifetime']).standard).toBe(true);
});

it('keeps access for a listed subscription whose trial has ended', () => {
  const entitlement = buildFromIds(['standard_yearly'], {
    trialEndsAt: '2020-01-01T00:00:00.000Z',
  });

  expect(getTier(entitlement)).toBe('standard');
});

it.each([
  [[], ['available', 'available', 'available']],
  [['standard_yearly'], ['owned', 'available', 'available']],
  [['standard_lifetime'], ['included', 'owned', 'available']],
  [['pro_lifetime'], ['included', 'included', 'owned']],
])('gives the owner of %j the offers %j', (productIds, expectedStatuses) => {
  const offers = listOffers('standard', buildFromIds(productIds), []);

  expect(offers.map(({ status }) => status)).toEqual(expectedStatuses);
});

it('shows an approved pending purchase as owned', () => {
  const [offer] = listOffers('pro', buildFromIds(['pro_lifetime']), [
    'pro_lifetime',
  ]);

  expect(offer).toEqual({ productId: 'pro_lifetime', status: 'owned' });
});

it.each([
  [['standard_yearly'], true, false],
  [['standard_yearly', 'standard_lifetime'], true, true],
  [['standard_yearly', 'pro_lifetime'], true, true],
  [['standard_yearly', 'pro_lifetime'], false, false],
])(
  'reports %j with willRenew %s as redundant: %s',
  (productIds, willRenew, isRedundant) => {
    expect(
      hasRedundantSubscription(buildFromIds(productIds, { willRenew })),
    ).toBe(isRedundant);
  },
);
