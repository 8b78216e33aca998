import {screen} from '@testing-library/react-native';
import ClientPickerSheet from '../../src/components/sheets/client_picker_sheet';
import {
  advanceAppTime,
  enterText,
  fillRequiredFields,
  launchApp,
  layOutSheet,
  openClient,
  pickDateTime,
  pressButton,
  pressControl,
} from '../support/app';
import {buildClient, buildId, buildPartner} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
} from '../support/services';

async function openCompatibility({
  clientFields,
  otherClients = [buildPartner()],
  services = createProServices(),
} = {}) {
  await launchApp({
    services,
    records: {client: [buildClient(clientFields), ...otherClients]},
  });
  await openClient('沢田', 'Compatibility');
}

async function openPicker() {
  await pressButton('Choose a partner');
  await layOutSheet();
}

async function selectPartner() {
  await openPicker();
  await pressControl('radio', /髙橋/);
  await advanceAppTime(1000);
}

it('leaves the client out of the picker', async () => {
  await openCompatibility();

  await openPicker();

  expect(screen.getByRole('radio')).toHaveAccessibleName(/髙橋/);
});

it('names each of the twin boards', async () => {
  await openCompatibility();

  await selectPartner();

  expect(screen.getByTestId('twin-boards')).toHaveTextContent(/^沢田髙橋/);
});

it('searches the picker by name', async () => {
  await openCompatibility({
    otherClients: [
      buildPartner(),
      buildPartner({id: buildId(3), familyName: '林'}),
    ],
  });
  await openPicker();

  await enterText('Search names', '林');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/林/);
});

it('lists a relation with its type and pillars', async () => {
  await openCompatibility();

  await selectPartner();

  expect(
    screen.getByRole('button', {
      name: 'Clash: 沢田, Day pillar 申 (Monkey) and 髙橋, Year pillar 寅 (Tiger)',
    }),
  ).toBeOnTheScreen();
});

it('shows a passage with its basis', async () => {
  await openCompatibility();

  await selectPartner();

  expect(screen.getByText(/^沢田 takes 髙橋 seriously/)).toBeOnTheScreen();
  expect(
    screen.getByText(
      "髙橋's day master 丁 (Yin Fire) is Direct Wealth to 沢田's 壬 (Yang Water)",
    ),
  ).toBeOnTheScreen();
});

it("says that the partner's birth time is unknown", async () => {
  await openCompatibility({otherClients: [buildPartner({birthTime: null})]});

  await selectPartner();

  expect(
    screen.getByText(
      "髙橋's birth time is unknown, so that chart has three pillars.",
    ),
  ).toBeOnTheScreen();
});

it('returns to the tab after adding the second client', async () => {
  await openCompatibility({otherClients: []});
  await pressButton('Add client');
  await fillRequiredFields({familyName: '林'});
  await pickDateTime('Birth time', '14:30');

  await pressButton('Save');

  expect(
    screen.getByRole('button', {name: 'Choose a partner'}),
  ).toBeOnTheScreen();
});

it('reads a birth in 1900 against a birth in 2100', async () => {
  await openCompatibility({
    clientFields: {birthDate: '1900-01-01', birthTime: '00:10'},
    otherClients: [buildPartner({birthDate: '2100-12-31', birthTime: '23:50'})],
  });

  await selectPartner();

  expect(screen.getByRole('heading', {name: 'Summary'})).toBeOnTheScreen();
});

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('is locked for a %s user', async (tier, createServices) => {
  await openCompatibility({services: createServices()});

  expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Summary'})).toBeNull();
});

it('mounts no client picker while it is locked', async () => {
  await openCompatibility({services: createTestServices()});

  expect(screen.UNSAFE_queryByType(ClientPickerSheet)).toBeNull();
});
