import {act, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  launchApp,
  openClient,
  pressButton,
} from '../support/app';
import {buildBackupZip} from '../support/backup';
import {buildClient} from '../support/builders';
import {setPickedFile} from '../support/file_services';
import {listenToSwitch} from '../support/restore';
import {createProServices} from '../support/services';

function launchWithClient() {
  return launchApp({
    records: {client: [buildClient()]},
    services: createProServices(),
  });
}

describe('when storage cannot be read just after a restore', () => {
  async function restoreWithReadFailure() {
    const services = await launchWithClient();
    listenToSwitch(services, () => {
      services.storage.fault = 'unreadable';
    });
    setPickedFile(services, buildBackupZip());
    await pressButton(/^Settings/);
    await pressButton(/^Backup and restore/);
    await pressButton('Choose backup file');
    await pressButton(/^Replace/);
    await advanceAppTime(100);
    return services;
  }

  it('says that the records were replaced', async () => {
    await restoreWithReadFailure();

    expect(
      screen.getByText(/has replaced your earlier records/),
    ).toBeOnTheScreen();
  });

  it('shows the restored client after a successful retry', async () => {
    const {storage} = await restoreWithReadFailure();
    storage.fault = null;

    await pressButton('Retry');

    expect(screen.getByRole('button', {name: /髙橋/})).toBeOnTheScreen();
  });
});

describe("when the device's date changes while a workspace is open", () => {
  let services;

  async function changeDeviceDate(date) {
    jest.setSystemTime(new Date(`${date}T12:00`));
    act(() => services.appLifecycle.setForeground(true));
    await advanceAppTime();
  }

  beforeEach(async () => {
    services = await launchWithClient();
    await openClient('沢田', 'Today');
  });

  it.each(['1899-12-31', '2101-01-01', '2150-06-01'])(
    'asks to check the date on %s',
    async date => {
      await changeDeviceDate(date);

      expect(screen.getByText("Check this phone's date")).toBeOnTheScreen();
    },
  );

  it.each(['1900-01-01', '1970-01-01', '2100-12-31'])(
    'keeps the workspace on %s',
    async date => {
      await changeDeviceDate(date);

      expect(screen.getByRole('tab', {name: 'Today'})).toBeOnTheScreen();
    },
  );

  it('shows the clients once the date is corrected', async () => {
    await changeDeviceDate('2150-06-01');

    await changeDeviceDate('2027-01-08');

    expect(screen.getByTestId('client-row')).toBeOnTheScreen();
  });
});
