import {screen} from '@testing-library/react-native';
import {launchApp, pressButton} from '../support/app';
import {buildBackupZip} from '../support/backup';
import {buildClient, buildNote} from '../support/builders';
import {getSharedFile, setPickedFile} from '../support/file_services';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
  listStoredRecords,
} from '../support/services';

async function openSettings(services = createProServices()) {
  await launchApp({records: {client: [buildClient()]}, services});
  await pressButton(/^Settings/);
  return services;
}

async function openBackup(initialServices) {
  const services = await openSettings(initialServices);
  await pressButton(/^Backup and restore/);
  return services;
}

async function chooseFile(zipBytes = buildBackupZip()) {
  const services = await openBackup();
  setPickedFile(services, zipBytes);
  await pressButton('Choose backup file');
  return services;
}

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('locks backup and restore for a %s user', async (_, createServices) => {
  await openBackup(createServices());

  expect(screen.getAllByRole('button', {name: 'Upgrade'})).toHaveLength(2);
  expect(
    screen.queryByRole('button', {name: /Export backup|Choose backup file/}),
  ).toBeNull();
});

it('labels the Settings row as locked for a free user', async () => {
  await openSettings(createTestServices());

  expect(
    screen.getByRole('button', {name: 'Backup and restore, locked'}),
  ).toBeOnTheScreen();
});

it('does not share a zip that was written incompletely', async () => {
  const {fileSystem, shareSheet, zipArchive} = await openBackup();
  jest
    .spyOn(zipArchive, 'createArchive')
    .mockImplementation(async (inputDirectory, zipPath) =>
      fileSystem.writeBytes(zipPath, buildBackupZip().slice(0, 200)),
    );

  await pressButton('Export backup');

  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(shareSheet.shareFile).not.toHaveBeenCalled();
});

it('says that the date is unchanged when the share result is unknown', async () => {
  const {shareSheet} = await openBackup();
  shareSheet.shareFile.mockResolvedValue('unknown');

  await pressButton('Export backup');

  expect(screen.getByText(/last backup is unchanged/)).toBeOnTheScreen();
});

it('prompts in Settings when old records were never backed up', async () => {
  await openSettings();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /30 days without a backup/,
  );
});

it('shows the date of the last backup in Settings', async () => {
  await openBackup();

  await pressButton('Export backup');
  await pressButton('Back');

  expect(screen.getByText('Last backup: 8 Jan 2027')).toBeOnTheScreen();
});

it('names the file after the date', async () => {
  const services = await openBackup();

  await pressButton('Export backup');

  expect(getSharedFile(services).fileName).toBe(
    'Yohashira_backup_2027-01-08.zip',
  );
});

it('says how many unreadable records were left out', async () => {
  const services = createProServices();
  await services.storage.setMany({'1/drillStat/2027-01-01': '{'});
  await openBackup(services);

  await pressButton('Export backup');

  expect(
    screen.getByText(/1 record couldn't be read and was left out/),
  ).toBeOnTheScreen();
});

it.each(['Export backup', 'Choose backup file'])(
  'shows no result when "%s" is cancelled',
  async buttonName => {
    const services = await openBackup();
    services.shareSheet.shareFile.mockResolvedValue('cancelled');

    await pressButton(buttonName);

    expect(
      screen.queryByText(/records are unchanged|Backup exported/),
    ).toBeNull();
  },
);

it('names the record that stops a restore', async () => {
  await chooseFile(buildBackupZip({records: {note: [buildNote()]}}));

  expect(
    screen.getByText(/a record without its client \(note #1\)/),
  ).toBeOnTheScreen();
});

it("shows the backup's date and counts beside the current counts", async () => {
  await chooseFile();

  expect(screen.getByText('24 Dec 2026, 09:30')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Notes: this phone 0, backup 1'),
  ).toBeOnTheScreen();
});

it('keeps the records when the confirmation is declined', async () => {
  const services = await chooseFile();
  services.dialog.requestConfirmation.mockResolvedValue(false);

  await pressButton('Replace all data');

  expect(listStoredRecords(services.storage, 'client')).toEqual([
    buildClient(),
  ]);
});

it('cannot be left during a restore', async () => {
  const services = await chooseFile();
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Replace all data');

  await pressButton('Back');

  expect(
    screen.getByRole('progressbar', {name: 'Writing the records'}),
  ).toBeOnTheScreen();
});

it('restores on a second attempt after a full disk', async () => {
  const services = await chooseFile();
  services.storage.fault = 'full';
  await pressButton('Replace all data');
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  services.storage.fault = null;

  await pressButton('Replace all data');

  expect(screen.getByText('This phone now has 1 client.')).toBeOnTheScreen();
});
