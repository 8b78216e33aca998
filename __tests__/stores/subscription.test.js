import {PAID_FEATURES, PaidFeatureError} from '../../src/stores/paid_features';
import {MS_PER_DAY, MS_PER_MINUTE} from '../../src/utils/dates';
import {buildClientFields, buildId} from '../support/builders';
import {listStoredRecords} from '../support/services';
import {
  advanceTime,
  launchProStore,
  launchStore,
  relaunchStore,
} from '../support/store';
import {
  buildClients,
  buildProEntitlement,
  createBillingServices,
} from '../support/subscription';

async function launchWithProCache(result, entitlementOptions) {
  const {store, services} = await launchStore({
    records: {entitlement: [buildProEntitlement(entitlementOptions)]},
    services: createBillingServices({result}),
  });
  return {subscription: store.subscription, store, services};
}

describe('anonymous ID', () => {
  it('is the same after a relaunch, even when no check has succeeded', async () => {
    const services = createBillingServices({result: 'error'});
    services.createUuid = jest.fn().mockReturnValueOnce(buildId(7));
    await launchStore({services});

    await relaunchStore(services);

    expect(services.crashReporter.setAnonymousId.mock.calls).toEqual([
      [buildId(7)],
      [buildId(7)],
    ]);
  });

  it('is all that a check sends', async () => {
    const {subscription, services} = await launchWithProCache('pro');
    const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

    await subscription.refresh();

    expect(getEntitlement.mock.calls).toEqual([[buildId(900)]]);
  });
});

describe('cache', () => {
  it('stores the reply with the check time', async () => {
    const checkedAt = new Date().toISOString();
    const expiresAt = '2027-02-01T00:00:00.000Z';

    const {services} = await launchStore({
      services: createBillingServices({result: 'pro', expiresAt}),
    });

    expect(listStoredRecords(services.storage, 'entitlement')).toMatchObject([
      {isPro: true, expiresAt, checkedAt},
    ]);
  });

  it.each([
    ['error', 0, true],
    ['error', 1, false],
    ['timeout', 0, true],
    ['timeout', 1, false],
  ])(
    'on %s at expiry plus 3 days plus %i ms, isPro is %s',
    async (result, excessMs, expected) => {
      const {subscription} = await launchWithProCache(result, {
        elapsedMs: 3 * MS_PER_DAY + excessMs,
      });

      await advanceTime(8000);

      expect(subscription.isPro).toBe(expected);
    },
  );

  it.each([
    [0, true],
    [1, false],
  ])(
    'without an expiry, at the last check plus 3 days plus %i ms, isPro is %s',
    async (excessMs, expected) => {
      const {subscription} = await launchWithProCache('error', {
        expiresAt: null,
        checkedAt: new Date(
          Date.now() - 3 * MS_PER_DAY - excessMs,
        ).toISOString(),
      });

      expect(subscription.isPro).toBe(expected);
    },
  );

  it('expires while the app stays open offline', async () => {
    const {subscription} = await launchWithProCache('error', {
      elapsedMs: 3 * MS_PER_DAY,
    });

    await advanceTime(MS_PER_MINUTE);

    expect(subscription.status).toBe('unverified');
  });

  it('stays in force past its allowance while the launch check runs', async () => {
    const {subscription} = await launchWithProCache('timeout', {
      elapsedMs: 10 * MS_PER_DAY,
    });

    expect(subscription.isPro).toBe(true);
  });

  it('stays locked during the launch check after a failure past its allowance', async () => {
    const {services} = await launchWithProCache('error', {
      elapsedMs: 10 * MS_PER_DAY,
    });
    services.billing.result = 'timeout';

    const store = await relaunchStore(services);

    expect(store.subscription.status).toBe('unverified');
  });

  it('is not rewritten by an error', async () => {
    const expected = buildProEntitlement();

    const {services} = await launchWithProCache('error');

    expect(listStoredRecords(services.storage, 'entitlement')).toEqual([
      expected,
    ]);
  });

  it('treats a malformed reply as an error', async () => {
    const {subscription, services} = await launchWithProCache('pro');
    jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue({});

    await subscription.refresh();

    expect([subscription.isPro, subscription.hasCheckFailed]).toEqual([
      true,
      true,
    ]);
  });

  it('gives no allowance to a lapse that the store confirms', async () => {
    const {subscription} = await launchWithProCache('lapsed', {
      elapsedMs: -MS_PER_DAY,
    });

    expect(subscription.isPro).toBe(false);
  });
});

describe('checks', () => {
  it('do not delay the first screen', async () => {
    const {store} = await launchWithProCache('timeout');

    expect(store.status).toBe('ready');
  });

  it('run on foreground', async () => {
    const {subscription, services} = await launchWithProCache('pro');
    services.billing.result = 'lapsed';

    services.appLifecycle.setForeground(true);
    await advanceTime();

    expect(subscription.isPro).toBe(false);
  });

  it('run on a store event', async () => {
    const {store, services} = await launchStore();

    services.billing.emitResult('pro');
    await advanceTime();

    expect(store.subscription.isPro).toBe(true);
  });

  it('run when the cache expires while the app is open', async () => {
    const expiresAt = new Date(Date.now() - 3 * MS_PER_DAY).toISOString();
    const services = createBillingServices({result: 'pro', expiresAt});
    const {store} = await launchStore({services});
    services.billing.result = 'lapsed';

    await advanceTime(MS_PER_MINUTE);

    expect(store.subscription.status).toBe('free');
  });
});

describe('gate', () => {
  it.each(Object.keys(PAID_FEATURES))(
    'refuses %s on the free tier',
    async feature => {
      const {store} = await launchStore();

      expect(() => store.subscription.assertCanUse(feature)).toThrow(
        PaidFeatureError,
      );
    },
  );

  it('rejects an unknown feature', async () => {
    const {store} = await launchProStore();

    expect(() => store.subscription.canUse('montly')).toThrow(
      'feature must be a key of PAID_FEATURES, got montly',
    );
  });
});

describe('client limit', () => {
  it.each([
    ['free', 2, 3],
    ['free', 3, 3],
    ['lapsed', 5, 5],
    ['pro', 3, 4],
  ])(
    'a save on the %s tier with %i clients leaves %i',
    async (result, clientCount, expected) => {
      const {store, services} = await launchStore({
        records: {client: buildClients(clientCount)},
        services: createBillingServices({result}),
      });

      await Promise.allSettled([store.clients.addClient(buildClientFields())]);

      expect(listStoredRecords(services.storage, 'client')).toHaveLength(
        expected,
      );
    },
  );

  it('refuses the second of two concurrent saves at 2 clients', async () => {
    const {store} = await launchStore({records: {client: buildClients(2)}});

    store.clients.addClient(buildClientFields());

    await expect(store.clients.addClient(buildClientFields())).rejects.toThrow(
      PaidFeatureError,
    );
  });
});
