import {screen} from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import {buildClient, buildId} from '../support/builders';
import {createTestServices, storeRecords} from '../support/services';

it('shows the disclaimer on the first run', async () => {
  await launchApp({acceptsDisclaimer: false});

  expect(
    screen.getByText(
      /not a substitute for medical, legal or investment advice/,
    ),
  ).toBeOnTheScreen();
});

it('does not show an accepted disclaimer again', async () => {
  await relaunchApp(await launchApp(), {acceptsDisclaimer: false});

  expect(screen.getByText('No clients yet')).toBeOnTheScreen();
});

it.each([
  ['ja-JP', 'まだ顧客がいません'],
  ['fr-FR', 'No clients yet'],
])('on a %s device shows %s', async (locale, expected) => {
  await launchApp({
    services: createTestServices({getDeviceLocale: () => locale}),
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('keeps the language chosen in Settings after a relaunch', async () => {
  const services = await launchApp();
  await pressButton('Settings');
  await pressControl('radio', '日本語');

  await relaunchApp(services);

  expect(screen.getByText('まだ顧客がいません')).toBeOnTheScreen();
});

it('reports a record that cannot be read', async () => {
  const services = createTestServices();
  await services.storage.setMany({[`1/client/${buildId(1)}`]: '{'});

  await launchApp({services});

  expect(screen.getByText(/^1 record couldn't be read/)).toBeOnTheScreen();
});

describe('when storage cannot be read', () => {
  async function launchWithUnreadableStorage() {
    const services = createTestServices();
    await storeRecords(services.storage, {client: [buildClient()]});
    await launchApp({services});
    services.storage.fault = 'unreadable';
    return relaunchApp(services);
  }

  it('shows an error screen', async () => {
    await launchWithUnreadableStorage();

    expect(screen.getByText("Couldn't open your records")).toBeOnTheScreen();
  });

  it('shows the clients after a successful retry', async () => {
    const {storage} = await launchWithUnreadableStorage();
    storage.fault = null;

    await pressButton('Retry');

    expect(screen.getByTestId('client-row')).toBeOnTheScreen();
  });
});
