import {NativeEventEmitter, NativeModules} from 'react-native';
import {MS_PER_DAY} from '../utils/dates';

const PRODUCT_ID = 'jp.yohashira.app.pro';
const PERIOD_UNITS = {D: 'day', W: 'week', M: 'month', Y: 'year'};

/** Converts an ISO 8601 `duration` of one unit, such as 'P3M', to `{unit, count}`. */
function parsePeriod(duration) {
  const match = /^P(\d+)([DWMY])$/.exec(duration);
  if (!match) {
    throw new Error(`duration must have exactly one unit, got ${duration}`);
  }
  return {unit: PERIOD_UNITS[match[2]], count: Number(match[1])};
}

/**
 * The Pro subscription, through StoreBilling.swift or StoreBillingModule.kt. An entitlement is
 * `{isPro, expiresAt, anonymousId}`. Every failure rejects, so `isPro: false` is always the
 * store's own answer.
 */
export default class Billing {
  nativeModule = NativeModules.StoreBilling;

  constructor(clock) {
    this.clock = clock;
  }

  /** Resolves to `{displayPrice, period: {unit, count}}`. */
  async getProduct() {
    const {displayPrice, period} =
      await this.nativeModule.getProduct(PRODUCT_ID);
    return {displayPrice, period: parsePeriod(period)};
  }

  /**
   * Resolves to the current entitlement, which echoes `anonymousId`. Without Pro it also has
   * `isPending`, which is undefined on iOS: StoreKit does not list pending purchases.
   */
  async getEntitlement(anonymousId) {
    const subscription = await this.nativeModule.getSubscription(PRODUCT_ID);
    const {
      state,
      expirationTimeMs = 0,
      isAutoRenewing,
      isPending,
    } = subscription;
    // Offline, both stores answer from a local cache that can miss a renewal or an expiry. Such
    // an answer counts only if the store is reachable; getProduct rejects otherwise.
    const mayBeStale = expirationTimeMs <= this.clock.now() && !isAutoRenewing;
    if (mayBeStale) {
      await this.nativeModule.getProduct(PRODUCT_ID);
    }
    return state === 'active'
      ? this.buildProEntitlement(subscription, anonymousId)
      : {isPro: false, expiresAt: null, anonymousId, isPending};
  }

  /**
   * Shows the store's purchase sheet and tags the purchase with `anonymousId`, a UUID. Resolves to
   * the entitlement with `outcome: 'purchased'`, or to `{outcome: 'cancelled' | 'pending'}`.
   */
  async purchase(anonymousId) {
    const result = await this.nativeModule.purchase(PRODUCT_ID, anonymousId);
    const subscription =
      result.state === 'previouslyPurchased'
        ? await this.nativeModule.getSubscription(PRODUCT_ID)
        : result;
    switch (subscription.state) {
      case 'active':
        return {
          ...this.buildProEntitlement(subscription, anonymousId),
          outcome: 'purchased',
        };
      case 'cancelled':
      case 'pending':
        return {outcome: subscription.state};
      default:
        throw new Error(`purchase ended in state ${subscription.state}`);
    }
  }

  /**
   * Resolves to the entitlement with `outcome: 'completed'`, or to `{outcome: 'cancelled'}`. iOS
   * asks the user to sign in, so call it only from a button.
   */
  async restore(anonymousId) {
    const hasSynced = await this.nativeModule.syncPurchases();
    return hasSynced
      ? {...(await this.getEntitlement(anonymousId)), outcome: 'completed'}
      : {outcome: 'cancelled'};
  }

  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement() {
    return this.nativeModule.openManagement(PRODUCT_ID);
  }

  /**
   * Calls `listener()` on each store event, and returns a function that unsubscribes. Subscribe at
   * launch: iOS finishes renewals and approved purchases only while there is a listener.
   */
  subscribe(listener) {
    const eventSubscription = new NativeEventEmitter(
      this.nativeModule,
    ).addListener('subscriptionChanged', () => listener());
    return () => eventSubscription.remove();
  }

  /**
   * Google Play gives no `expirationTimeMs`, and the App Store can list a subscription past it.
   * `expiresAt` is then 24 hours from now, which is a cache limit and not a renewal date.
   */
  buildProEntitlement({expirationTimeMs = 0}, anonymousId) {
    const now = this.clock.now();
    const expiresAt = new Date(
      expirationTimeMs > now ? expirationTimeMs : now + MS_PER_DAY,
    );
    return {isPro: true, expiresAt: expiresAt.toISOString(), anonymousId};
  }
}
