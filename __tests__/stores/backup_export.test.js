import {unzipSync} from 'fflate';
import {PaidFeatureError} from '../../src/stores/paid_features';
import {MS_PER_DAY} from '../../src/utils/dates';
import {
  LOGO_BYTES,
  buildSettings,
  exportBackup,
  readDatabaseText,
  restoreBackup,
} from '../support/backup';
import {
  buildClient,
  buildHistoryEntry,
  buildId,
  buildNote,
  buildPartner,
} from '../support/builders';
import {UNPAID_TIERS} from '../support/services';
import {
  advanceTime,
  launchProStore,
  launchStore,
  relaunchStore,
  runToCompletion,
} from '../support/store';

function launchWithNote(records) {
  return launchProStore({
    client: [buildClient()],
    note: [buildNote()],
    ...records,
  });
}

async function exportRecords(app) {
  return JSON.parse(readDatabaseText(await exportBackup(app))).records;
}

function runExport({store}, destination = 'share') {
  return runToCompletion(store.backup.exportFile(destination));
}

it.each(UNPAID_TIERS)('refuses a %s user', async (_, createServices) => {
  const {store} = await launchStore({services: createServices()});

  await expect(store.backup.exportFile('share')).rejects.toThrow(
    PaidFeatureError,
  );
});

describe('the file', () => {
  it('holds the database and the logo', async () => {
    const app = await launchWithNote({
      settings: [buildSettings({logoUri: 'a.png'})],
    });
    app.services.fileSystem.writeBytes('/documents/logo/a.png', LOGO_BYTES);

    expect(Object.keys(unzipSync(await exportBackup(app)))).toEqual([
      'database.json',
      'logo.png',
    ]);
  });

  it('holds no entitlement, preferences or chart cache', async () => {
    const app = await launchWithNote();
    app.store.preferences.update({hasAcceptedDisclaimer: true});
    await app.store.openWorkspace(buildId(1));

    expect(Object.keys(await exportRecords(app))).toEqual(['client', 'note']);
  });

  it('holds an open note draft that cannot be saved', async () => {
    const app = await launchWithNote({note: []});
    const {noteDraft} = await app.store.openWorkspace(buildId(1));
    app.services.storage.fault = 'full';
    noteDraft.setText('書きかけ');

    expect((await exportRecords(app)).note).toMatchObject([{body: '書きかけ'}]);
  });

  it('holds no orphan of an interrupted deletion', async () => {
    const app = await launchWithNote();
    app.services.storage.remainingWriteCount = 1;
    await app.store.clients.deleteClient(buildId(1));

    expect(await exportRecords(app)).toEqual({});
  });

  it('is unaffected by a deletion between two batches', async () => {
    const app = await launchWithNote();
    const {fileSystem} = app.services;
    jest
      .spyOn(fileSystem, 'appendText')
      .mockImplementationOnce((path, text) => {
        app.store.clients.deleteClient(buildId(1));
        return fileSystem.appendText(path, text);
      });

    expect(await exportRecords(app)).toEqual({
      client: [buildClient()],
      note: [buildNote()],
    });
  });

  it.each([
    [
      'a deleted partner',
      {historyEntry: [buildHistoryEntry({partnerClientId: buildId(9)})]},
    ],
    ['a missing logo file', {settings: [buildSettings({logoUri: 'a.png'})]}],
    ['an unreadable client', {client: [buildClient({sex: 1}), buildPartner()]}],
    ['a replacement character', {note: [buildNote({body: '\\\uFFFD'})]}],
    ['no records', {client: [], note: []}],
  ])('restores despite %s', async (_, records) => {
    const app = await launchWithNote(records);

    expect(await restoreBackup(app, await exportBackup(app))).toEqual({
      status: 'completed',
    });
  });
});

it('counts an unreadable client and its note as omitted', async () => {
  const app = await launchWithNote({client: [buildClient({sex: 1})]});

  expect(await runExport(app)).toEqual({status: 'completed', omittedCount: 2});
});

it('refuses to make a backup that is too large to restore', async () => {
  const app = await launchWithNote();
  jest
    .spyOn(app.services.fileSystem, 'getFileSize')
    .mockResolvedValue(150000001);

  expect(await runExport(app)).toEqual({
    status: 'failed',
    reason: 'tooLargeToExport',
  });
});

it('reports a full disk', async () => {
  const app = await launchWithNote();
  app.services.fileSystem.isFull = true;

  expect(await runExport(app)).toEqual({status: 'failed', reason: 'diskFull'});
});

it.each([
  ['share', 'completed', true],
  ['share', 'cancelled', false],
  ['share', 'unknown', false],
  ['save', 'completed', true],
  ['save', 'cancelled', false],
])(
  'after %s ends as %s, has a backup date: %s',
  async (destination, status, expected) => {
    const app = await launchWithNote();
    app.services.shareSheet.shareFile.mockResolvedValue(status);
    app.services.documentPicker.saveFile.mockResolvedValue(status);

    await runExport(app, destination);

    expect(app.store.settings.lastBackupAt !== null).toBe(expected);
  },
);

describe('the reminder', () => {
  async function isOverdueAfter({services}, dayCount) {
    await advanceTime();
    services.clock.now = () => Date.now() + dayCount * MS_PER_DAY;
    return (await relaunchStore(services)).backup.isOverdue;
  }

  function typeNote({noteDraft}) {
    noteDraft.setText('追記');
    return noteDraft.save();
  }

  it.each([
    ['a typed note', 31, true, typeNote],
    ['a typed note', 29, false, typeNote],
    [
      'a deleted note',
      31,
      true,
      ({journal}) => journal.deleteNote(buildId(101)),
    ],
    [
      'a recalculated chart',
      31,
      false,
      workspace => workspace.recalculateChart(),
    ],
  ])(
    'after a backup, %s and %i days, is due: %s',
    async (_, dayCount, expected, changeData) => {
      const app = await launchWithNote();
      await runExport(app);

      await changeData(await app.store.openWorkspace(buildId(1)));

      expect(await isOverdueAfter(app, dayCount)).toBe(expected);
    },
  );

  it('counts a change made while the share sheet was open', async () => {
    const app = await launchWithNote();
    app.services.shareSheet.shareFile.mockImplementation(async () => {
      await typeNote(await app.store.openWorkspace(buildId(1)));
      return 'completed';
    });

    await runExport(app);

    expect(await isOverdueAfter(app, 31)).toBe(true);
  });

  it.each([
    [29, false],
    [31, true],
  ])(
    'without a backup, %i days after the first client, is due: %s',
    async (dayCount, expected) => {
      const app = await launchWithNote({
        client: [buildClient({createdAt: new Date().toISOString()})],
      });

      expect(await isOverdueAfter(app, dayCount)).toBe(expected);
    },
  );
});
