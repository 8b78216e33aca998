import {strToU8} from 'fflate';
import {
  LOGO_BYTES,
  buildBackupDocument,
  buildBackupZip,
  buildSettings,
  buildZip,
  pickBackup,
  restoreBackup,
} from '../support/backup';
import {buildClient, buildNote, buildPartner} from '../support/builders';
import {launchProStore} from '../support/store';

function launchWithClient() {
  return launchProStore({client: [buildClient()]});
}

describe.each([
  ['an empty file', 'notZip', new Uint8Array()],
  ['a text file', 'notZip', strToU8('姓,名')],
  ['a truncated zip', 'damagedZip', buildBackupZip().slice(0, 200)],
  ['a zip of other files', 'missingDatabase', buildZip({'a.txt': 'a'})],
  [
    "another app's database",
    'missingDatabase',
    buildZip({'database.json': 'null'}),
  ],
  ['invalid JSON', 'invalidJson', buildZip({'database.json': '{"format":'})],
  [
    'text in another encoding',
    'invalidJson',
    buildZip({'database.json': Uint8Array.of(0x22, 0x91, 0xf2, 0x22)}),
  ],
  [
    'records that are no list',
    'invalidJson',
    buildBackupZip({records: {note: {}}}),
  ],
  ['an invalid date', 'invalidJson', buildBackupZip({createdAt: 'yesterday'})],
  [
    'another schema version',
    'otherVersion',
    buildBackupZip({schemaVersion: 2}),
  ],
  [
    'an entitlement',
    'otherVersion',
    buildBackupZip({records: {entitlement: [{isPro: true}]}}),
  ],
  [
    'an impossible birth date',
    'invalidRecord',
    buildBackupZip({
      records: {client: [buildPartner({birthDate: '1986-02-30'})]},
    }),
  ],
  [
    'a timestamp with a space',
    'invalidRecord',
    buildBackupZip({
      records: {
        client: [buildPartner({createdAt: '2026-10-12 12:00:00.000Z'})],
      },
    }),
  ],
  [
    'a null client',
    'invalidRecord',
    buildBackupZip({records: {client: [null]}}),
  ],
  [
    'a path as the logo name',
    'invalidRecord',
    buildBackupZip({
      records: {settings: [buildSettings({logoUri: '../a.png'})]},
    }),
  ],
  [
    'a duplicate client',
    'duplicateRecord',
    buildBackupZip({records: {client: [buildPartner(), buildPartner()]}}),
  ],
  [
    'two settings records',
    'duplicateRecord',
    buildBackupZip({records: {settings: [buildSettings(), buildSettings()]}}),
  ],
  [
    'an orphaned note',
    'orphanedRecord',
    buildBackupZip({records: {note: [buildNote()]}}),
  ],
  ['an unsafe entry path', 'unsafePath', buildBackupZip({}, {'../a.txt': 'a'})],
])('%s', (_, reason, bytes) => {
  it(`fails with the reason ${reason}`, async () => {
    expect(await pickBackup(await launchWithClient(), bytes)).toMatchObject({
      status: 'failed',
      reason,
    });
  });

  it('changes nothing', async () => {
    const app = await launchWithClient();
    const {storage, fileSystem} = app.services;
    const valuesBefore = new Map(storage.backend.values);

    await restoreBackup(app, bytes);

    expect(storage.backend.values).toEqual(valuesBefore);
    expect(fileSystem.files.size).toBe(0);
  });
});

it('refuses a database that unpacks to more than its archive declares', async () => {
  const app = await launchWithClient();
  jest
    .spyOn(app.services.fileSystem, 'getFileSize')
    .mockResolvedValue(150000001);

  expect((await pickBackup(app, buildBackupZip())).reason).toBe('tooLarge');
});

it('restores without a logo that is not an image', async () => {
  const app = await launchWithClient();
  const records = {settings: [buildSettings({logoUri: 'a.png'})]};

  await restoreBackup(
    app,
    buildBackupZip({records}, {'logo.png': 'not an image'}),
  );

  expect(app.store.settings).toMatchObject({
    businessName: '四柱堂',
    logoUri: null,
  });
});

it('reports a full disk', async () => {
  const app = await launchWithClient();
  app.services.fileSystem.isFull = true;

  expect((await pickBackup(app, buildBackupZip())).reason).toBe('diskFull');
});

it('reports a file that its provider cannot deliver', async () => {
  const app = await launchWithClient();
  jest
    .spyOn(app.services.documentPicker, 'copyToCache')
    .mockRejectedValue(new Error('offline'));

  expect((await pickBackup(app, buildBackupZip())).reason).toBe(
    'unreadableFile',
  );
});

it.each(['/', '\\'])(
  'restores a backup that was unzipped and zipped again with %s',
  async separator => {
    const app = await launchWithClient();
    const document = buildBackupDocument({
      records: {settings: [buildSettings({logoUri: 'a.png'})]},
    });

    await restoreBackup(
      app,
      buildZip({
        [`控え${separator}database.json`]: `\uFEFF${JSON.stringify(document, null, 2)}`,
        [`控え${separator}logo.png`]: LOGO_BYTES,
        [`控え${separator}.DS_Store`]: 'metadata',
        '__MACOSX/控え/._database.json': 'metadata',
      }),
    );

    expect(app.store.clients.all).toEqual([buildPartner()]);
    expect(
      app.services.fileSystem.readBytes(app.store.settings.logoPath),
    ).toEqual(LOGO_BYTES);
  },
);

it('restores without a logo that cannot be extracted', async () => {
  const app = await launchWithClient();
  const {zipArchive} = app.services;
  const extractEntry = zipArchive.extractEntry.bind(zipArchive);
  jest
    .spyOn(zipArchive, 'extractEntry')
    .mockImplementationOnce(extractEntry)
    .mockRejectedValueOnce(new Error('CRC mismatch'));
  const records = {settings: [buildSettings({logoUri: 'a.png'})]};

  await restoreBackup(app, buildBackupZip({records}, {'logo.png': LOGO_BYTES}));

  expect(app.store.settings).toMatchObject({
    businessName: '四柱堂',
    logoUri: null,
  });
});

it('never takes a future date as that of the last backup', async () => {
  const app = await launchWithClient();

  await restoreBackup(
    app,
    buildBackupZip({createdAt: '2099-01-01T00:00:00.000Z'}),
  );

  expect(app.store.settings.lastBackupAt).toMatch(/^2027-01/);
});
