import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  fillRequiredFields,
  launchApp,
  openClient,
  pressButton,
} from '../support/app';
import {createProServices, listStoredRecords} from '../support/services';
import {buildClients, createBillingServices} from '../support/subscription';

const records = {client: buildClients(3)};

async function openPaywall(billingScript) {
  const services = await launchApp({
    records,
    services: createBillingServices(billingScript),
  });
  await pressButton('Add client');
  return services;
}

async function emitBillingResult(billing, result) {
  act(() => billing.emitResult(result));
  await advanceAppTime();
}

it('disables Subscribe while the price loads', async () => {
  await openPaywall({result: 'timeout'});

  expect(screen.getByLabelText('Loading the price')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
});

it("shows the store's price after retrying an unavailable store", async () => {
  const {billing} = await openPaywall({result: 'error'});
  expect(screen.getByText(/^Couldn't reach the store/)).toBeOnTheScreen();
  billing.result = 'free';

  await pressButton('Retry');

  expect(screen.getByText('¥980 / month')).toBeOnTheScreen();
});

it('disables Restore during a purchase', async () => {
  await openPaywall({purchaseOutcome: 'timeout'});

  await pressButton('Subscribe');

  expect(screen.getByRole('button', {name: 'Purchasing…'})).toBeBusy();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeDisabled();
});

it.each([
  ['Subscribe', {purchaseOutcome: 'pending'}, /waiting for approval/],
  ['Subscribe', {purchaseOutcome: 'cancelled'}, /^Cancelled/],
  ['Subscribe', {purchaseOutcome: 'error'}, /couldn't finish/],
  ['Restore', {restoreOutcome: 'completed'}, /^Nothing to restore/],
  ['Restore', {restoreOutcome: 'error'}, /couldn't finish/],
])('explains %s with %j', async (buttonName, billingScript, expected) => {
  await openPaywall(billingScript);

  await pressButton(buttonName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('continues to the editor after a purchase', async () => {
  await openPaywall();

  await pressButton('Subscribe');

  expect(screen.getByLabelText('Family name')).toBeOnTheScreen();
});

it('continues to the editor after a restore', async () => {
  const {billing} = await openPaywall();
  billing.result = 'pro';

  await pressButton('Restore');

  expect(screen.getByLabelText('Family name')).toBeOnTheScreen();
});

it('continues to the editor when a pending purchase is approved', async () => {
  const {billing} = await openPaywall({purchaseOutcome: 'pending'});
  await pressButton('Subscribe');

  await emitBillingResult(billing, 'pro');

  expect(screen.getByLabelText('Family name')).toBeOnTheScreen();
});

it('removes the pending notice when the purchase is declined', async () => {
  const {billing} = await openPaywall({purchaseOutcome: 'pending'});
  await pressButton('Subscribe');

  await emitBillingResult(billing, 'free');

  expect(screen.queryByText(/waiting for approval/)).toBeNull();
});

it('returns to the unlocked tab after a purchase', async () => {
  await launchApp({records});
  await openClient('顧客1', 'Monthly');
  await pressButton('Upgrade');

  await pressButton('Subscribe');

  expect(screen.getByRole('tab', {name: 'Monthly'})).toBeSelected();
  expect(screen.queryByRole('button', {name: 'Upgrade'})).toBeNull();
});

it('keeps the typed input of a fourth save through a purchase', async () => {
  const {billing, storage} = await launchApp({
    records,
    services: createProServices(),
  });
  await pressButton('Add client');
  await fillRequiredFields({familyName: '森'});
  fireEvent(screen.getByLabelText('Time unknown'), 'valueChange', true);
  await emitBillingResult(billing, 'lapsed');
  await pressButton('Save');
  expect(listStoredRecords(storage, 'client')).toHaveLength(3);

  await pressButton('Subscribe');
  await pressButton('Save');

  expect(listStoredRecords(storage, 'client')[3].familyName).toBe('森');
});

it.each([
  ['Terms', /holds up to 3 clients/],
  ['Privacy', /installation and session IDs/],
])('opens %s', async (buttonName, expected) => {
  await openPaywall();

  await pressButton(buttonName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
