import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  launchApp,
  layOutSheet,
  pressButton,
  pressControl,
  selectLongPressAction,
} from '../support/app';
import {buildClient, buildId, buildPartner} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
} from '../support/services';

async function openCompare({
  clients = [buildClient(), buildPartner()],
  services = createProServices(),
} = {}) {
  await launchApp({services, records: {client: clients}});
  await pressButton('Compare');
}

async function selectClient(buttonName, clientName) {
  await pressButton(buttonName);
  await layOutSheet();
  await pressControl('radio', clientName);
  await advanceAppTime(1000);
}

async function compareClients(clients) {
  await openCompare({clients});
  await selectClient('Choose the first client', /沢田/);
  await selectClient('Choose the second client', /髙橋/);
}

function listLines() {
  return screen.getAllByTestId(/^relation-line-/);
}

it.each([
  ['no client', []],
  ['one client', [buildClient()]],
])('asks for two clients when there is %s', async (title, clients) => {
  await openCompare({clients});

  expect(screen.getByText('Comparing takes two clients')).toBeOnTheScreen();
});

it('leaves the first client out of the second picker', async () => {
  await openCompare();
  await selectClient('Choose the first client', /沢田/);

  await pressButton('Second client: Select');
  await layOutSheet();

  expect(screen.getByRole('radio')).toHaveAccessibleName(/髙橋/);
});

it('draws a line for each combination and clash', async () => {
  await compareClients();

  expect(listLines()).toHaveLength(5);
});

it('adds the other three relation types with the switch', async () => {
  await compareClients();

  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect(
    screen.getAllByRole('button', {name: /^(Half trine|Punishment|Harm):/}),
  ).toHaveLength(6);
});

it('highlights only the line of the pressed relation', async () => {
  await compareClients();

  await pressButton(/^Clash:/);

  expect(
    listLines()
      .filter(line => line.props.strokeWidth === 3)
      .map(line => line.props.testID),
  ).toEqual(['relation-line-clash-day-year-申-寅']);
});

it('swaps the two sides', async () => {
  await compareClients();

  await pressButton('Swap sides');

  expect(
    screen.getByRole('button', {name: /^Clash: 髙橋, Year pillar/}),
  ).toBeOnTheScreen();
});

it('shows no summary', async () => {
  await compareClients();

  expect(screen.queryByText(/Summary|Naturally drawn together/)).toBeNull();
});

it.each([
  ['沢田', 'Choose the first client'],
  ['髙橋', 'Choose the second client'],
])(
  'offers a new choice after %s is deleted',
  async (familyName, expectedButtonName) => {
    await compareClients([
      buildClient(),
      buildPartner(),
      buildPartner({id: buildId(3), familyName: '林'}),
    ]);
    await pressButton('Clients');
    await selectLongPressAction(new RegExp(`^${familyName}`), 'Delete');

    await pressButton('Compare');

    expect(
      screen.getByRole('button', {name: expectedButtonName}),
    ).toBeOnTheScreen();
  },
);

it('compares a birth in 1900 with a birth in 2100 of unknown time', async () => {
  await compareClients([
    buildClient({birthDate: '1900-01-01'}),
    buildPartner({birthDate: '2100-12-31', birthTime: null}),
  ]);

  expect(
    screen.getByLabelText('髙橋 · Hour pillar · Unknown'),
  ).toBeOnTheScreen();
});

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('is locked for a %s user', async (tier, createServices) => {
  await openCompare({services: createServices()});

  expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^First client/})).toBeNull();
});
