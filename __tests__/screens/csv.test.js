import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {SAMPLE_SHEET, buildSampleSheet} from '../../dev/samples/client_sheet';
import {launchApp, pickOption, pressButton} from '../support/app';
import {buildClient} from '../support/builders';
import {getSharedFile, setPickedFile} from '../support/file_services';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
} from '../support/services';

async function openSettings(services = createProServices()) {
  await launchApp({services, records: {client: [buildClient()]}});
  await pressButton('Settings');
  return services;
}

async function previewSheet(text, fileName = 'clients.csv') {
  const services = await openSettings();
  setPickedFile(services, Buffer.from(text), fileName);
  await pressButton(/^Import from CSV/);
  await pressButton('Choose a CSV file');
  return services;
}

describe.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('when %s', (tier, createServices) => {
  it.each(['Export CSV', 'Import from CSV'])(
    '%s opens the Paywall',
    async name => {
      await openSettings(createServices());

      await pressButton(`${name}, locked`);

      expect(
        screen.getByRole('button', {name: /^Subscribe/}),
      ).toBeOnTheScreen();
    },
  );
});

it('shares the export under a dated name', async () => {
  const services = await openSettings();

  await pressButton(/^Export CSV/);

  expect(getSharedFile(services).fileName).toBe(
    'Yohashira_Clients_2027-01-08.csv',
  );
});

it('reports an export that cannot be written', async () => {
  const services = await openSettings();
  services.fileSystem.isFull = true;

  await pressButton(/^Export CSV/);

  expect(screen.getByText(/Couldn't export the CSV file/)).toBeOnTheScreen();
});

it('says how to save a workbook as CSV', async () => {
  await previewSheet('PK', 'clients.xlsx');

  expect(screen.getByText(/choose Save As/)).toBeOnTheScreen();
});

it('lists an invalid row with its number and cause', async () => {
  await previewSheet('氏名,性別,生年月日,出生地\n?田 恵美,女,1988/5/17,福岡');

  await pressButton('Invalid: 1 row');

  expect(screen.getByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText(/A character was lost/)).toBeOnTheScreen();
});

it("says that the prefecture's longitude applies to a former municipality", async () => {
  await previewSheet(SAMPLE_SHEET);

  expect(
    screen.getByText(/^1 row names no current municipality/),
  ).toBeOnTheScreen();
});

it('counts a row with no prefecture as new once one is chosen', async () => {
  await previewSheet(SAMPLE_SHEET);

  await pickOption('Prefecture to use', 'Tokyo');

  expect(screen.getByRole('button', {name: 'Add 5 clients'})).toBeEnabled();
});

it('lets the user map a column whose header is unknown', async () => {
  await previewSheet('Who,Sex,Birthday,Prefecture\n林 誠,M,1972-11-29,Tokyo');

  await pickOption('Who', 'Full name');

  expect(screen.getByRole('button', {name: 'Add 1 client'})).toBeEnabled();
});

it('says how many clients were added before a write failed', async () => {
  const services = await previewSheet(buildSampleSheet(300));
  services.storage.remainingWriteCount = 1;

  await pressButton('Add 300 clients');

  expect(screen.getByText(/after 250 clients were added/)).toBeOnTheScreen();
});

it('cannot be left during an import', async () => {
  const {storage} = await previewSheet(SAMPLE_SHEET);
  jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));
  await pressButton('Add 4 clients');

  await pressButton('Back');

  expect(
    screen.getByRole('progressbar', {name: 'Adding clients'}),
  ).toBeOnTheScreen();
});

it('announces a completed import to screen readers', async () => {
  await previewSheet(SAMPLE_SHEET);

  await pressButton('Add 4 clients');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '4 clients added',
  );
});

it('shows imported clients in the list', async () => {
  await previewSheet(SAMPLE_SHEET);

  await pressButton('Add 4 clients');
  await pressButton('Show clients');

  expect(screen.getByText('5 clients')).toBeOnTheScreen();
});
