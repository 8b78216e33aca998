import {screen} from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  layOutSheet,
  openClient,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import {buildClient, buildId} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
  listStoredRecords,
} from '../support/services';

async function openNameTab({
  clientFields,
  nameOverride = [],
  services = createProServices(),
} = {}) {
  const client = buildClient(clientFields);
  await launchApp({services, records: {client: [client], nameOverride}});
  await openClient(client.familyName, 'Name');
  return services;
}

async function openStrokeEditor(buttonName) {
  await pressButton(buttonName);
  await layOutSheet();
}

function getTotalGrid(number) {
  return screen.getByLabelText(new RegExp(`^Total ${number} `));
}

it('shows a grid with its rating, title and meaning', async () => {
  await openNameTab();

  expect(getTotalGrid(31)).toHaveTextContent(
    /Wisdom and virtue.*Fortunate.*Good sense, kindness and courage/,
  );
});

it('shows the number that gives a grid its element', async () => {
  await openNameTab();

  expect(screen.getByText('Heaven 12')).toBeOnTheScreen();
});

it('labels each mark of the yin and yang sequence', async () => {
  await openNameTab();

  expect(
    screen.getByRole('img', {name: 'Yang · Yang · Yin · Yang'}),
  ).toHaveTextContent('YangYangYinYang');
});

it('counts 佐々木 without a tap', async () => {
  await openNameTab({clientFields: {familyName: '佐々木'}});

  expect(getTotalGrid(37)).toBeOnTheScreen();
});

it('shows "?" in place of results for a character outside the dictionary', async () => {
  await openNameTab({clientFields: {familyName: '髙橋'}});

  expect(
    screen.getByRole('button', {name: '髙 · No stroke count'}),
  ).toHaveTextContent(/\?/);
  expect(screen.queryByLabelText('Five grids')).toBeNull();
});

it.each([
  ['髙橋', '恵美', 46],
  ['𠮷田', '恵美', 30],
  ['𠮷田', 'さくら', 18],
])(
  'counts %s %s after one tap',
  async (familyName, givenName, expectedTotal) => {
    await openNameTab({clientFields: {familyName, givenName}});

    await pressButton('Use customary counts');

    expect(getTotalGrid(expectedTotal)).toBeOnTheScreen();
  },
);

it('counts a Latin letter once its strokes are entered', async () => {
  await openNameTab({clientFields: {givenName: 'JJ'}});
  await openStrokeEditor('Enter strokes for J');
  await enterText('Strokes', '２');

  await pressButton('Save');

  expect(getTotalGrid(16)).toBeOnTheScreen();
});

it('steps a count up by one', async () => {
  await openNameTab();
  await openStrokeEditor(/^恵 ·/);
  await pressButton('One stroke more');

  await pressButton('Save');

  expect(getTotalGrid(32)).toBeOnTheScreen();
});

it.each(['0', '65', '', '1.5', '1e1'])('refuses the count "%s"', async text => {
  const {storage} = await openNameTab();
  await openStrokeEditor(/^恵 ·/);
  await enterText('Strokes', text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a whole number from 1 to 64',
  );
  expect(listStoredRecords(storage, 'nameOverride')).toEqual([]);
});

it('removes the override on Reset', async () => {
  const {storage} = await openNameTab({
    nameOverride: [
      {
        id: buildId(301),
        clientId: buildId(1),
        char: '恵',
        form: 'new',
        strokes: 11,
      },
    ],
  });
  await openStrokeEditor(/^恵 · 11/);

  await pressButton('Reset');

  expect(getTotalGrid(31)).toBeOnTheScreen();
  expect(listStoredRecords(storage, 'nameOverride')).toEqual([]);
});

it('keeps the chosen form after a relaunch', async () => {
  const services = await openNameTab();
  await pressControl('radio', 'Old forms');

  await relaunchApp(services);
  await openClient('沢田', 'Name');

  expect(
    screen.getByRole('button', {name: /^澤 · 16 strokes/}),
  ).toBeOnTheScreen();
});

it.each(['1900-01-01', '2100-12-31'])(
  'opens for a birth on %s',
  async birthDate => {
    await openNameTab({clientFields: {birthDate}});

    expect(screen.getByText('Cross-check with the chart')).toBeOnTheScreen();
  },
);

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('is locked for a %s user', async (tier, createServices) => {
  await openNameTab({services: createServices()});

  expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
  expect(screen.queryByLabelText('Five grids')).toBeNull();
});
