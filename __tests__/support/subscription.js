import {range} from 'es-toolkit/math/range';
import FakeBilling from '../../dev/billing.fake';
import {buildClient, buildId} from './builders';
import {createTestServices} from './services';

/** Returns test services whose billing follows `script`, the options of FakeBilling. */
export function createBillingServices(script) {
  return createTestServices({billing: new FakeBilling(script)});
}

/** Returns a cached Pro entitlement that expired `elapsedMs` ago. */
export function buildProEntitlement({elapsedMs = 0, ...overrides} = {}) {
  return {
    isPro: true,
    expiresAt: new Date(Date.now() - elapsedMs).toISOString(),
    anonymousId: buildId(900),
    checkedAt: '2026-12-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns `clientCount` clients with the family names 顧客1, 顧客2 and so on. */
export function buildClients(clientCount) {
  return range(1, clientCount + 1).map(number =>
    buildClient({id: buildId(number), familyName: `顧客${number}`}),
  );
}
