import fc from 'fast-check';
import {createProServices} from '../support/services';
import {advanceTime, launchStore} from '../support/store';

const PRO_REPLY = {isPro: true, expiresAt: '2027-02-08T00:00:00.000Z'};
const FREE_REPLY = {isPro: false, expiresAt: null};

/** Makes the next call of `billing[methodName]` wait for the returned `resolve` or `reject`. */
function deferReply(billing, methodName) {
  const deferred = {};
  jest
    .spyOn(billing, methodName)
    .mockReturnValueOnce(
      new Promise((resolve, reject) =>
        Object.assign(deferred, {resolve, reject}),
      ),
    );
  return deferred;
}

async function launchSubscription(launchOptions) {
  const {store, services} = await launchStore(launchOptions);
  const {subscription} = store;
  const {billing} = services;
  function startCheck() {
    const check = deferReply(billing, 'getEntitlement');
    subscription.refresh();
    return check;
  }
  return {subscription, billing, startCheck};
}

it.each([
  [7999, {isPro: false, hasCheckFailed: false}],
  [8001, {isPro: true, hasCheckFailed: true}],
])('a lapse reply after %i ms gives %j', async (delayMs, expected) => {
  const {subscription, startCheck} = await launchSubscription({
    services: createProServices(),
  });
  const check = startCheck();

  await advanceTime(delayMs);
  check.resolve(FREE_REPLY);
  await advanceTime(0);

  const {isPro, hasCheckFailed} = subscription;
  expect({isPro, hasCheckFailed}).toEqual(expected);
});

it('applies a Pro reply that arrives after the timeout', async () => {
  const {subscription, startCheck} = await launchSubscription();
  const check = startCheck();
  await advanceTime(8001);

  check.resolve(PRO_REPLY);
  await advanceTime();

  expect(subscription.isPro).toBe(true);
});

it('drops a timed-out Pro reply that is older than the applied reply', async () => {
  const {subscription, startCheck} = await launchSubscription();
  const olderCheck = startCheck();
  await advanceTime(8001);
  await subscription.refresh();

  olderCheck.resolve(PRO_REPLY);
  await advanceTime();

  expect(subscription.isPro).toBe(false);
});

it('ends with the reply to the newest check, in any arrival order', async () => {
  const {subscription, startCheck} = await launchSubscription();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(PRO_REPLY, FREE_REPLY), {
        minLength: 4,
        maxLength: 4,
      }),
      fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
      async (replies, arrivalOrder) => {
        const checks = replies.map(startCheck);

        for (const index of arrivalOrder) {
          checks[index].resolve(replies[index]);
          await advanceTime();
        }

        expect(subscription.isPro).toBe(replies[3].isPro);
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

it('ignores a failure that is older than the applied reply', async () => {
  const {subscription, startCheck} = await launchSubscription();
  const olderCheck = startCheck();
  await subscription.refresh();

  olderCheck.reject(new Error('offline'));
  await advanceTime();

  expect(subscription.hasCheckFailed).toBe(false);
});

it('keeps a purchase when a check that started during it replies late', async () => {
  const {subscription, billing, startCheck} = await launchSubscription();
  const purchase = deferReply(billing, 'purchase');
  subscription.purchase();
  const check = startCheck();

  purchase.resolve({...PRO_REPLY, outcome: 'purchased'});
  await advanceTime();
  check.resolve(FREE_REPLY);
  await advanceTime();

  expect(subscription.isPro).toBe(true);
});

it('applies a purchase that ends after a later check', async () => {
  const {subscription, billing} = await launchSubscription();
  const purchase = deferReply(billing, 'purchase');
  subscription.purchase();
  await subscription.refresh();

  purchase.resolve({...PRO_REPLY, outcome: 'purchased'});
  await advanceTime();

  expect(subscription.isPro).toBe(true);
});

it('keeps a newer grant when an empty restore replies late', async () => {
  const {subscription, billing} = await launchSubscription();
  const restore = deferReply(billing, 'restore');
  subscription.restorePurchases();
  billing.emitResult('pro');
  await advanceTime();

  restore.resolve({...FREE_REPLY, outcome: 'completed'});
  await advanceTime();

  expect(subscription.isPro).toBe(true);
});

it('starts no second purchase while one is running', async () => {
  const {subscription, billing} = await launchSubscription();
  deferReply(billing, 'purchase');
  subscription.purchase();

  await subscription.purchase();

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});
