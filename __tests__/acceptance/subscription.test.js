import {screen} from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  pressButton,
  selectLongPressAction,
} from '../support/app';
import {buildId} from '../support/builders';
import {createLapsedServices, listStoredRecords} from '../support/services';
import {buildClients, buildProEntitlement} from '../support/subscription';

it('check 3: "+" with 3 free records opens the Paywall and creates no record', async () => {
  const {storage} = await launchApp({records: {client: buildClients(3)}});

  await pressButton('Add client');

  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeOnTheScreen();
  expect(listStoredRecords(storage, 'client')).toHaveLength(3);
});

it('check 8: after a lapse with 5 records, an edit saves and "+" opens the Paywall', async () => {
  const {storage} = await launchApp({
    records: {client: buildClients(5), entitlement: [buildProEntitlement()]},
    services: createLapsedServices(),
  });

  await selectLongPressAction(/顧客4/, /^Edit/);
  await enterText('Given name', '花子');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Add client');

  expect(listStoredRecords(storage, 'client')).toContainEqual(
    expect.objectContaining({id: buildId(4), givenName: '花子'}),
  );
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeOnTheScreen();
});
