import {screen} from '@testing-library/react-native';
import {MS_PER_DAY} from '../../src/utils/dates';
import {launchApp, pressButton, pressElement} from '../support/app';
import {
  buildProEntitlement,
  createBillingServices,
} from '../support/subscription';

async function openSettings(result, records) {
  const services = await launchApp({
    records,
    services: createBillingServices({result}),
  });
  await pressElement(screen.getByText('Settings'));
  return services;
}

it.each([
  ['pro', 'Yohashira Pro'],
  ['lapsed', 'Free plan'],
])('shows the status for the %s result', async (result, expected) => {
  await openSettings(result);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [2, 'Yohashira Pro'],
  [4, 'Pro is paused'],
])(
  'reports a failed check %i days after expiry',
  async (dayCount, expected) => {
    await openSettings('error', {
      entitlement: [buildProEntitlement({elapsedMs: dayCount * MS_PER_DAY})],
    });

    expect(screen.getByText("Couldn't verify subscription")).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('resumes a paused subscription when the launch check succeeds', async () => {
  await openSettings('pro', {
    entitlement: [
      buildProEntitlement({elapsedMs: 4 * MS_PER_DAY, isUnverified: true}),
    ],
  });

  expect(screen.getByText('Yohashira Pro')).toBeOnTheScreen();
});

it('shows a purchase that was pending before the launch', async () => {
  await openSettings('pending');

  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
});

it('answers a restore with the pending notice while a purchase is pending', async () => {
  await openSettings('pending');

  await pressButton('Restore purchases');

  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const {billing} = await openSettings('free');
  billing.result = 'pro';

  await pressButton('Restore purchases');

  expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
});

it('reports a management page that fails to open', async () => {
  const {toast} = await openSettings('error');

  await pressButton('Manage subscription');

  expect(toast.showMessage).toHaveBeenCalledWith(
    expect.stringMatching(/^Couldn't open the store/),
  );
});
