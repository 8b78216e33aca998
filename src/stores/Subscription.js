import {withTimeout} from 'es-toolkit/promise/withTimeout';
import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, getRoot, types} from 'mobx-state-tree';
import * as v from 'valibot';
import {EntitlementSchema} from '../storage/schemas/entitlement';
import {MS_PER_DAY} from '../utils/dates';
import {PAID_FEATURES, PaidFeatureError} from './paid_features';
import {createTimestamp} from './timestamp';

const CHECK_TIMEOUT_MS = 8000;
const OFFLINE_ALLOWANCE_MS = 3 * MS_PER_DAY;

/** The cached entitlement, its checks against the billing service, and the gate on paid features. */
const Subscription = types
  .model('Subscription', {
    hasCheckFailed: false,
    runningCheckCount: 0,
    activeTransaction: types.maybeNull(
      types.enumeration(['purchase', 'restore']),
    ),
    isPurchasePending: false,
  })
  .volatile(() => ({entitlement: null}))
  .views(self => ({
    /** Whether a cached Pro entitlement has outlived its expiry and the offline allowance. */
    get isCacheExpired() {
      if (!self.entitlement?.isPro) {
        return false;
      }
      const {expiresAt, checkedAt} = self.entitlement;
      const expiryTime = Date.parse(expiresAt ?? checkedAt);
      return getRoot(self).calendar.now > expiryTime + OFFLINE_ALLOWANCE_MS;
    },

    /**
     * 'free', 'pro' or 'unverified'. An expired cache locks only after a check has failed, so a
     * renewed subscription never shows as locked while its check runs.
     */
    get status() {
      if (!self.entitlement?.isPro) {
        return 'free';
      }
      return self.isCacheExpired && self.hasCheckFailed ? 'unverified' : 'pro';
    },

    get isPro() {
      return self.status === 'pro';
    },

    get isChecking() {
      return self.runningCheckCount > 0;
    },

    canUse(feature) {
      if (!PAID_FEATURES[feature]) {
        throw new RangeError(
          `feature must be a key of PAID_FEATURES, got ${feature}`,
        );
      }
      return self.isPro;
    },

    assertCanUse(feature) {
      if (!self.canUse(feature)) {
        throw new PaidFeatureError(feature);
      }
    },
  }))
  .actions(self => {
    const {billing, crashReporter, createUuid, database} = getEnv(self);
    // Each request takes a sequence number. A reply older than the applied one is dropped.
    let lastSequenceNumber = 0;
    let appliedSequenceNumber = 0;

    function takeSequenceNumber() {
      lastSequenceNumber += 1;
      return lastSequenceNumber;
    }

    function saveEntitlement(entitlement) {
      self.entitlement = v.parse(EntitlementSchema, entitlement, {
        message: 'entitlement must match EntitlementSchema',
      });
      database.autosaveRecord('entitlement', self.entitlement);
    }

    function applyReply({isPro, expiresAt, isPending}, sequenceNumber) {
      if (sequenceNumber < appliedSequenceNumber) {
        return;
      }
      const checkedAt = createTimestamp(self);
      const {anonymousId} = self.entitlement;
      saveEntitlement({isPro, expiresAt, anonymousId, checkedAt});
      appliedSequenceNumber = sequenceNumber;
      self.hasCheckFailed = false;
      self.isPurchasePending = !isPro && (isPending ?? self.isPurchasePending);
    }

    function applyFailure(sequenceNumber) {
      if (sequenceNumber < appliedSequenceNumber) {
        return;
      }
      self.hasCheckFailed = true;
      // Persisted, or each relaunch would unlock Pro for the duration of its check.
      if (self.isCacheExpired) {
        saveEntitlement({...self.entitlement, isUnverified: true});
      }
    }

    /** Runs billing's `transaction` method, one at a time. Returns its outcome, or 'failed'. */
    function* runTransaction(transaction) {
      if (self.activeTransaction) {
        return 'busy';
      }
      self.activeTransaction = transaction;
      const sequenceNumber = takeSequenceNumber();
      try {
        const reply = yield billing[transaction](self.entitlement.anonymousId);
        if (reply.outcome === 'pending') {
          self.isPurchasePending = true;
        } else if (reply.isPro) {
          // A grant is newer than every check that started while the store's sheet was open.
          applyReply(reply, takeSequenceNumber());
        } else if (reply.outcome !== 'cancelled') {
          applyReply(reply, sequenceNumber);
        }
        return reply.outcome;
      } catch {
        return 'failed';
      } finally {
        self.activeTransaction = null;
      }
    }

    return {
      /** Reads the cache, and creates the anonymous ID on the first run. */
      load: flow(function* () {
        self.entitlement = yield database.readRecord('entitlement');
        if (!self.entitlement) {
          saveEntitlement({isPro: false, anonymousId: createUuid()});
        }
        self.hasCheckFailed = self.entitlement.isUnverified ?? false;
        crashReporter.setAnonymousId(self.entitlement.anonymousId);
      }),

      /** Checks now, on each store event, and when the cache expires while the app is open. */
      startChecking() {
        addDisposer(self, billing.subscribe(self.refresh));
        addDisposer(
          self,
          reaction(
            () => self.isCacheExpired,
            isCacheExpired => isCacheExpired && self.refresh(),
          ),
        );
        self.refresh();
      },

      /** Asks the billing service for the entitlement. An error or a timeout keeps the cache. */
      refresh: flow(function* () {
        if (!self.entitlement) {
          return;
        }
        const sequenceNumber = takeSequenceNumber();
        const replyPromise = billing.getEntitlement(
          self.entitlement.anonymousId,
        );
        self.runningCheckCount += 1;
        try {
          const reply = yield withTimeout(() => replyPromise, CHECK_TIMEOUT_MS);
          applyReply(reply, sequenceNumber);
        } catch {
          applyFailure(sequenceNumber);
          self.applyLateGrant(replyPromise, sequenceNumber);
        } finally {
          self.runningCheckCount -= 1;
        }
      }),

      /** Applies a Pro reply that missed the timeout, so a slow store cannot lock out a subscriber. */
      applyLateGrant: flow(function* (replyPromise, sequenceNumber) {
        try {
          const reply = yield replyPromise;
          if (reply.isPro) {
            applyReply(reply, sequenceNumber);
          }
        } catch {
          // refresh has already recorded the failure of this check.
        }
      }),

      /** Resolves to 'purchased', 'pending', 'cancelled', 'failed' or 'busy'. */
      purchase: flow(function* () {
        const outcome = yield* runTransaction('purchase');
        return outcome === 'purchased' && !self.isPro ? 'failed' : outcome;
      }),

      /** Resolves to 'restored', 'pending', 'nothingToRestore', 'cancelled', 'failed' or 'busy'. */
      restorePurchases: flow(function* () {
        const outcome = yield* runTransaction('restore');
        if (outcome !== 'completed') {
          return outcome;
        }
        if (self.isPurchasePending) {
          return 'pending';
        }
        return self.isPro ? 'restored' : 'nothingToRestore';
      }),
    };
  });

export default Subscription;
