import { Linking, Platform } from 'react-native';

import { createBilling } from '@/platform/billing';
import NativeBilling from '@/specs/NativeBilling';

jest.mock('@/specs/NativeBilling', () => ({
  __esModule: true,
  default: {
    queryProducts: jest.fn(),
    queryPurchases: jest.fn(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const billing = createBilling();

const createNativeError = code => Object.assign(new Error(code), { code });

const createStorePurchase = (productId, overrides = {}) => ({
  productId,
  isPending: false,
  willRenew: false,
  ...overrides,
});

beforeEach(() => jest.clearAllMocks());

it.each([
  ['P7D', 7],
  ['P1W', 7],
  [undefined, null],
])('converts trialPeriod %s to %s days', async (trialPeriod, trialDayCount) => {
  NativeBilling.queryProducts.mockResolvedValue([
    { productId: 'standard_yearly', displayPrice: '9,99 €', trialPeriod },
  ]);

  expect(await billing.getProducts()).toEqual([
    { id: 'standard_yearly', displayPrice: '9,99 €', trialDayCount },
  ]);
});

it('maps an active trial to Standard with its end date', async () => {
  NativeBilling.queryPurchases.mockResolvedValue([
    createStorePurchase('standard_yearly', {
      willRenew: true,
      trialEndsAtMs: Date.UTC(2027, 0, 20),
    }),
  ]);

  expect(await billing.getEntitlements()).toMatchObject({
    standard: true,
    pro: false,
    willRenew: true,
    trialEndsAt: '2027-01-20T00:00:00.000Z',
  });
});

it.each([
  ['a pending', createStorePurchase('pro_lifetime', { isPending: true })],
  ['an unknown', createStorePurchase('retired_product')],
])('grants nothing for %s purchase', async (_description, purchase) => {
  NativeBilling.queryPurchases.mockResolvedValue([purchase]);

  expect(await billing.getEntitlements()).toMatchObject({
    standard: false,
    pro: false,
  });
});

it('returns a completed purchase without a second store query', async () => {
  NativeBilling.purchaseProduct.mockResolvedValue(
    createStorePurchase('pro_lifetime'),
  );

  const result = await billing.purchase('pro_lifetime');

  expect(result).toMatchObject({
    status: 'purchased',
    purchase: { productId: 'pro_lifetime' },
  });
  expect(NativeBilling.queryPurchases).not.toHaveBeenCalled();
});

it('reports an unpaid purchase as pending', async () => {
  NativeBilling.purchaseProduct.mockResolvedValue(
    createStorePurchase('pro_lifetime', { isPending: true }),
  );

  expect(await billing.purchase('pro_lifetime')).toEqual({ status: 'pending' });
});

it('reports a dismissed purchase dialog as cancelled', async () => {
  NativeBilling.purchaseProduct.mockRejectedValue(
    createNativeError('cancelled'),
  );

  expect(await billing.purchase('pro_lifetime')).toEqual({
    status: 'cancelled',
  });
});

it('rejects a purchase that the store refuses', async () => {
  NativeBilling.purchaseProduct.mockRejectedValue(
    createNativeError('unavailable'),
  );

  await expect(billing.purchase('pro_lifetime')).rejects.toThrow('unavailable');
});

it('does not ask for store credentials on a refresh', async () => {
  NativeBilling.queryPurchases.mockResolvedValue([]);

  await billing.getEntitlements();

  expect(NativeBilling.syncPurchases).not.toHaveBeenCalled();
});

it('restores the purchases that synchronization finds', async () => {
  NativeBilling.queryPurchases.mockResolvedValue([]);
  NativeBilling.syncPurchases.mockImplementation(async () => {
    NativeBilling.queryPurchases.mockResolvedValue([
      createStorePurchase('pro_lifetime'),
    ]);
  });

  expect(await billing.restore()).toMatchObject({ pro: true });
});

it('resolves a restore to null when the user declines to sign in', async () => {
  NativeBilling.syncPurchases.mockRejectedValue(createNativeError('cancelled'));

  expect(await billing.restore()).toBeNull();
});

it('forwards native change events until the listener is removed', () => {
  const nativeListeners = new Set();
  NativeBilling.onPurchasesChanged.mockImplementation(nativeListener => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const emitChange = () => nativeListeners.forEach(callback => callback());
  const listener = jest.fn();
  const removeListener = billing.addChangeListener(listener);

  emitChange();
  removeListener();
  emitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['ios', 'https://apps.apple.com/'],
  ['android', 'https://play.google.com/'],
])('opens the subscription page of the %s store', async (platform, origin) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await billing.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(origin));
});
