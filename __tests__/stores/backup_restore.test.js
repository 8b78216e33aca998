import {range} from 'es-toolkit/math/range';
import {PaidFeatureError} from '../../src/stores/paid_features';
import {
  LOGO_BYTES,
  buildBackupZip,
  pickBackup,
  restoreBackup,
} from '../support/backup';
import {buildClient, buildId, buildPartner} from '../support/builders';
import {
  BACKUP_ZIP,
  OLD_LOGO_BYTES,
  launchWithOldData,
  listenToSwitch,
  readRestoredState,
  readState,
} from '../support/restore';
import {UNPAID_TIERS} from '../support/services';
import {
  advanceTime,
  launchStore,
  relaunchStore,
  runToCompletion,
} from '../support/store';

describe.each(UNPAID_TIERS)('for a %s user', (_, createServices) => {
  it.each(['pickFile', 'replaceData'])('%s is refused', async actionName => {
    const {store} = await launchStore({services: createServices()});

    await expect(store.backup.restore[actionName]()).rejects.toThrow(
      PaidFeatureError,
    );
  });
});

describe('after a restore', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithOldData({
      client: [buildClient(), buildClient({id: buildId(3), sex: 1})],
    });
    app.store.comparison.selectClient(0, buildId(1));
    await app.store.openWorkspace(buildId(1));
    await restoreBackup(app, BACKUP_ZIP);
  });

  it.each([
    ['the client count', store => store.clients.count, 2],
    ['the business name', store => store.settings.businessName, '新堂'],
    ['the drill count', store => store.drill.stats[0].asked, 4],
    ['the compared client', store => store.comparison.clientIds[0], null],
    [
      'the note count of an open workspace',
      store => store.workspaces.get(buildId(1)).journal.notes.length,
      600,
    ],
    ['the unreadable count', store => store.unreadableRecordCount, 0],
    ['hasChanges', store => store.backup.hasChanges, false],
  ])('%s is that of the backup', (_, getValue, expected) => {
    expect(getValue(app.store)).toBe(expected);
  });

  it.each([
    ['独立', 1],
    ['働き方', 0],
  ])('a search for %s finds %i clients', (query, expected) => {
    app.store.clientSearch.setQuery(query);

    expect(app.store.clientSearch.results).toHaveLength(expected);
  });

  it('the old generation is gone', () => {
    const keys = app.services.storage.backend.getAllKeys();

    expect(keys.filter(key => key.startsWith('1/'))).toEqual([]);
  });

  it('the new logo is the only file', () => {
    expect(Array.from(app.services.fileSystem.files.values())).toEqual([
      LOGO_BYTES,
    ]);
  });
});

// Six writes of records, the backup marker, the header, and the removal of the old records.
it.each([
  ...range(8).map(writeCount => [writeCount, 'old']),
  [8, 'new'],
  [9, 'new'],
])(
  'a restore stopped after %i writes leaves all the %s data',
  async (writeCount, expected) => {
    const app = await launchWithOldData();
    const {storage, fileSystem} = app.services;
    const states = {
      old: readState(app.services),
      new: await readRestoredState(),
    };
    await pickBackup(app, BACKUP_ZIP);
    storage.remainingWriteCount = writeCount;
    const removePath = jest
      .spyOn(fileSystem, 'removePath')
      .mockRejectedValue(new Error('process ended'));
    await runToCompletion(app.store.backup.restore.replaceData());
    storage.remainingWriteCount = Infinity;
    removePath.mockRestore();

    await relaunchStore(app.services);

    expect(readState(app.services)).toEqual(states[expected]);
  },
);

describe('after a failed attempt', () => {
  async function failRestore() {
    const app = await launchWithOldData();
    app.services.storage.remainingWriteCount = 3;
    const result = await restoreBackup(app, BACKUP_ZIP);
    app.services.storage.remainingWriteCount = Infinity;
    return {app, result};
  }

  it('the reason is a full disk', async () => {
    expect((await failRestore()).result).toEqual({
      status: 'failed',
      reason: 'diskFull',
    });
  });

  it('the old logo is the only file', async () => {
    const {app} = await failRestore();

    expect(Array.from(app.services.fileSystem.files.values())).toEqual([
      OLD_LOGO_BYTES,
    ]);
  });

  it('another backup restores without the records of the first', async () => {
    const {app} = await failRestore();
    app.store.backup.restore.discardCandidate();

    await restoreBackup(app, buildBackupZip());

    expect(app.store.clients.all).toEqual([buildPartner()]);
  });
});

describe('old records do not return', () => {
  it.each([
    [
      'a note draft',
      (store, workspace) => workspace.noteDraft.setText('古い下書き'),
    ],
    [
      'a settings change',
      store => store.settings.update({businessName: '旧堂'}),
    ],
    [
      'a client edit',
      store => store.clients.updateClient(buildId(1), {familyName: '旧'}),
    ],
    ['a client deletion', store => store.clients.deleteClient(buildId(1))],
    [
      'a note edit',
      (store, workspace) =>
        workspace.journal.updateNote(buildId(101), '古いメモ'),
    ],
  ])('through %s between the switch and the reload', async (_, changeData) => {
    const app = await launchWithOldData();
    const workspace = await app.store.openWorkspace(buildId(1));
    listenToSwitch(app.services, () => changeData(app.store, workspace));

    await restoreBackup(app, BACKUP_ZIP);
    await advanceTime(20000);

    expect(readState(app.services)).toEqual(await readRestoredState());
  });

  it('through the retry of a failed autosave', async () => {
    const app = await launchWithOldData();
    app.services.storage.fault = 'full';
    await app.store.settings.update({businessName: '旧堂'});
    app.services.storage.fault = null;

    await restoreBackup(app, BACKUP_ZIP);

    expect(app.store.hasUnsavedChanges).toBe(false);
  });
});

it('keeps a change made after the restore', async () => {
  const app = await launchWithOldData();
  await restoreBackup(app, BACKUP_ZIP);

  await app.store.settings.update({businessName: '次堂'});

  expect((await relaunchStore(app.services)).settings.businessName).toBe(
    '次堂',
  );
});

it('keeps the new data when the reload fails and is retried', async () => {
  const app = await launchWithOldData();
  const {storage} = app.services;
  listenToSwitch(app.services, () => {
    storage.fault = 'unreadable';
  });
  await restoreBackup(app, BACKUP_ZIP);
  expect(app.store.status).toBe('failed');
  storage.fault = null;

  await runToCompletion(app.store.launch());

  expect(readState(app.services)).toEqual(await readRestoredState());
});
