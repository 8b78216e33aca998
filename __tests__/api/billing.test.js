import {DeviceEventEmitter, NativeModules} from 'react-native';
import Billing from '../../src/api/Billing';

const ANONYMOUS_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
const NOW = Date.parse('2027-01-08T03:00:00Z');
const ACTIVE_SUBSCRIPTION = {
  state: 'active',
  expirationTimeMs: Date.parse('2027-02-08T03:00:00Z'),
};
const PRO_ENTITLEMENT = {
  isPro: true,
  expiresAt: '2027-02-08T03:00:00.000Z',
  anonymousId: ANONYMOUS_ID,
};

/** Returns the adapter over a native module whose methods resolve to `results`. */
function createBilling(results = {}) {
  NativeModules.StoreBilling = {
    getProduct: jest.fn(async () => results.getProduct),
    getSubscription: jest.fn(async () => results.getSubscription),
    purchase: jest.fn(async () => results.purchase),
    syncPurchases: jest.fn(async () => results.syncPurchases),
    openManagement: jest.fn(async () => null),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return new Billing({now: () => NOW});
}

describe('getProduct', () => {
  it.each([
    ['P7D', {unit: 'day', count: 7}],
    ['P1W', {unit: 'week', count: 1}],
    ['P12M', {unit: 'month', count: 12}],
    ['P1Y', {unit: 'year', count: 1}],
  ])('converts the period %s', async (period, expected) => {
    const billing = createBilling({getProduct: {displayPrice: '¥980', period}});

    expect(await billing.getProduct()).toEqual({
      displayPrice: '¥980',
      period: expected,
    });
  });

  it('rejects a period of two units', async () => {
    const billing = createBilling({getProduct: {period: 'P1Y6M'}});

    await expect(billing.getProduct()).rejects.toThrow('got P1Y6M');
  });
});

describe('getEntitlement', () => {
  it("gives Pro until the store's expiration time", async () => {
    const billing = createBilling({getSubscription: ACTIVE_SUBSCRIPTION});

    expect(await billing.getEntitlement(ANONYMOUS_ID)).toEqual(PRO_ENTITLEMENT);
  });

  it.each([
    ['absent', undefined, '2027-01-09T03:00:00.000Z'],
    ['now', NOW, '2027-01-09T03:00:00.000Z'],
    ['1 ms ahead', NOW + 1, '2027-01-08T03:00:00.001Z'],
  ])(
    'gives a future expiresAt when the expiration time is %s',
    async (label, expirationTimeMs, expected) => {
      const billing = createBilling({
        getSubscription: {state: 'active', expirationTimeMs},
      });

      const {expiresAt} = await billing.getEntitlement(ANONYMOUS_ID);

      expect(expiresAt).toBe(expected);
    },
  );

  it.each(['inactive', 'pending'])('is not Pro in state %s', async state => {
    const billing = createBilling({getSubscription: {state}});

    expect(await billing.getEntitlement(ANONYMOUS_ID)).toEqual({
      isPro: false,
      expiresAt: null,
      anonymousId: ANONYMOUS_ID,
    });
  });
});

describe('getEntitlement with a pending purchase', () => {
  it('reports it', async () => {
    const billing = createBilling({
      getSubscription: {state: 'pending', isPending: true},
    });

    expect(await billing.getEntitlement(ANONYMOUS_ID)).toMatchObject({
      isPending: true,
    });
  });
});

describe('getEntitlement offline', () => {
  function createOfflineBilling(getSubscription) {
    const billing = createBilling({getSubscription});
    NativeModules.StoreBilling.getProduct.mockRejectedValue(
      new Error('offline'),
    );
    return billing;
  }

  it.each([
    {state: 'active', expirationTimeMs: NOW + 1},
    {state: 'active', isAutoRenewing: true},
  ])('gives Pro for the cached answer %j', async subscription => {
    const billing = createOfflineBilling(subscription);

    expect(await billing.getEntitlement(ANONYMOUS_ID)).toMatchObject({
      isPro: true,
    });
  });

  it.each([
    {state: 'active', expirationTimeMs: NOW},
    {state: 'active', isAutoRenewing: false},
    {state: 'inactive'},
  ])('rejects the cached answer %j', async subscription => {
    const billing = createOfflineBilling(subscription);

    await expect(billing.getEntitlement(ANONYMOUS_ID)).rejects.toThrow(
      'offline',
    );
  });
});

describe('purchase', () => {
  it('sends the store only the product ID and the anonymous ID', async () => {
    await createBilling({purchase: ACTIVE_SUBSCRIPTION}).purchase(ANONYMOUS_ID);

    expect(NativeModules.StoreBilling.purchase).toHaveBeenCalledWith(
      'jp.yohashira.app.pro',
      ANONYMOUS_ID,
    );
  });

  it('gives Pro before the store lists the new purchase', async () => {
    const billing = createBilling({
      purchase: ACTIVE_SUBSCRIPTION,
      getSubscription: {state: 'inactive'},
    });

    expect(await billing.purchase(ANONYMOUS_ID)).toEqual({
      ...PRO_ENTITLEMENT,
      outcome: 'purchased',
    });
  });

  it.each(['cancelled', 'pending'])(
    'gives only the outcome %s',
    async state => {
      const billing = createBilling({purchase: {state}});

      expect(await billing.purchase(ANONYMOUS_ID)).toEqual({outcome: state});
    },
  );

  it.each([
    [ACTIVE_SUBSCRIPTION, {...PRO_ENTITLEMENT, outcome: 'purchased'}],
    [{state: 'pending'}, {outcome: 'pending'}],
  ])(
    'resolves a previous purchase to its state %j',
    async (getSubscription, expected) => {
      const billing = createBilling({
        purchase: {state: 'previouslyPurchased'},
        getSubscription,
      });

      expect(await billing.purchase(ANONYMOUS_ID)).toEqual(expected);
    },
  );

  it('rejects when the store answers with a lapsed purchase', async () => {
    const billing = createBilling({
      purchase: {state: 'previouslyPurchased'},
      getSubscription: {state: 'inactive'},
    });

    await expect(billing.purchase(ANONYMOUS_ID)).rejects.toThrow('inactive');
  });
});

describe('restore', () => {
  it('gives the entitlement after a sync', async () => {
    const billing = createBilling({
      syncPurchases: true,
      getSubscription: ACTIVE_SUBSCRIPTION,
    });

    expect(await billing.restore(ANONYMOUS_ID)).toEqual({
      ...PRO_ENTITLEMENT,
      outcome: 'completed',
    });
  });

  it('is cancelled when the user dismisses the sign-in', async () => {
    const billing = createBilling({syncPurchases: false});

    expect(await billing.restore(ANONYMOUS_ID)).toEqual({outcome: 'cancelled'});
  });
});

it.each([
  ['getProduct', 'getProduct'],
  ['getEntitlement', 'getSubscription'],
  ['purchase', 'purchase'],
  ['restore', 'syncPurchases'],
  ['restore', 'getSubscription'],
  ['openManagement', 'openManagement'],
])('%s rejects when the native %s fails', async (method, nativeMethod) => {
  const billing = createBilling({syncPurchases: true});
  NativeModules.StoreBilling[nativeMethod].mockRejectedValue(
    new Error('offline'),
  );

  await expect(billing[method](ANONYMOUS_ID)).rejects.toThrow('offline');
});

describe('subscribe', () => {
  it('calls the listener without a payload on a store event', () => {
    const listener = jest.fn();
    createBilling().subscribe(listener);

    DeviceEventEmitter.emit('subscriptionChanged', null);

    expect(listener.mock.calls).toEqual([[]]);
  });

  it('stops after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createBilling().subscribe(listener);
    unsubscribe();

    DeviceEventEmitter.emit('subscriptionChanged');

    expect(listener).not.toHaveBeenCalled();
  });
});
