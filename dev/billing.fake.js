import {MS_PER_DAY} from '../src/utils/dates';

const PRODUCT = {displayPrice: '¥980', period: {unit: 'month', count: 1}};
const PERIOD_MS = 30 * MS_PER_DAY;

/**
 * A scripted billing service. Each option is also a property that can be changed later.
 *
 * - `result`: 'free', 'pending', 'pro', 'lapsed', 'error' (every call rejects) or 'timeout' (none
 *   settles).
 * - `expiresAt`: the expiry of 'pro' as ISO 8601 text. By default, 30 days after each check.
 * - `purchaseOutcome`: 'purchased', 'pending', 'cancelled', 'error' or 'timeout'.
 * - `restoreOutcome`: 'completed', 'cancelled', 'error' or 'timeout'.
 */
export default class FakeBilling {
  listeners = new Set();

  constructor({
    clock = {now: () => Date.now()},
    result = 'free',
    expiresAt = null,
    purchaseOutcome = 'purchased',
    restoreOutcome = 'completed',
  } = {}) {
    this.clock = clock;
    this.result = result;
    this.expiresAt = expiresAt;
    this.purchaseOutcome = purchaseOutcome;
    this.restoreOutcome = restoreOutcome;
  }

  async getEntitlement(anonymousId) {
    await simulateFault(this.result);
    if (this.result !== 'pro') {
      const isPending = this.result === 'pending';
      return {isPro: false, expiresAt: null, anonymousId, isPending};
    }
    const expiresAt =
      this.expiresAt ?? new Date(this.clock.now() + PERIOD_MS).toISOString();
    return {isPro: true, expiresAt, anonymousId};
  }

  async getProduct() {
    await simulateFault(this.result);
    return PRODUCT;
  }

  async purchase(anonymousId) {
    const outcome = this.purchaseOutcome;
    await simulateFault(this.result);
    await simulateFault(outcome);
    if (outcome === 'pending') {
      this.result = 'pending';
    }
    if (outcome !== 'purchased') {
      return {outcome};
    }
    this.result = 'pro';
    this.expiresAt = null;
    return {...(await this.getEntitlement(anonymousId)), outcome};
  }

  async restore(anonymousId) {
    const outcome = this.restoreOutcome;
    await simulateFault(outcome);
    if (outcome !== 'completed') {
      return {outcome};
    }
    return {...(await this.getEntitlement(anonymousId)), outcome};
  }

  openManagement() {
    return simulateFault(this.result);
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Changes `result` and sends a store event, as an approval, renewal or refund does. */
  emitResult(result) {
    this.result = result;
    this.listeners.forEach(listener => listener());
  }
}

async function simulateFault(scriptedValue) {
  if (scriptedValue === 'error') {
    throw new Error('billing is scripted to fail');
  }
  if (scriptedValue === 'timeout') {
    await new Promise(() => {});
  }
}
