import {range} from 'es-toolkit/math/range';
import {delay} from 'es-toolkit/promise/delay';
import Database from '../../src/storage/Database';
import {HEADER_KEY} from '../../src/storage/header';
import {sweepOrphans} from '../../src/storage/orphan_sweep';
import {buildClient, buildId, buildNote} from '../support/builders';
import {
  createTestServices,
  listStoredPairs,
  listStoredRecords,
  storeRecords,
} from '../support/services';

const CLIENT_ID = buildId(1);
const CLIENT_KEY = `1/client/${CLIENT_ID}`;

async function openDatabase({
  records = {client: [buildClient()], note: [buildNote()]},
  rawValues = {},
} = {}) {
  const {storage} = createTestServices();
  await storeRecords(storage, records);
  await storage.setMany(rawValues);
  const database = new Database(storage);
  await database.open();
  return {database, storage};
}

it('reads more records than one storage call allows', async () => {
  const {database} = await openDatabase({
    records: {
      client: range(1200).map(number => buildClient({id: buildId(number)})),
    },
  });

  expect(await database.readRecords('client')).toHaveLength(1200);
});

it('applies writes in call order when the first is slow', async () => {
  const {database, storage} = await openDatabase();
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async values => {
    await delay(100);
    storage.backend.setMany(values);
  });

  database.writeRecords([{type: 'note', record: buildNote({body: 'first'})}]);
  database.writeRecords([{type: 'note', record: buildNote({body: 'second'})}]);
  await jest.advanceTimersByTimeAsync(100);

  expect(listStoredRecords(storage, 'note')[0].body).toBe('second');
});

it('refuses to open data of a later format version', async () => {
  await expect(
    openDatabase({
      rawValues: {[HEADER_KEY]: '{"formatVersion":2,"generation":1}'},
    }),
  ).rejects.toThrow();
});

describe('an unreadable record', () => {
  const rawValues = {[CLIENT_KEY]: '{"id":'};

  it('is counted', async () => {
    const {database} = await openDatabase({rawValues});

    await database.readRecords('client');

    expect(database.unreadableCount).toBe(1);
  });

  it('is not swept, and neither are its notes', async () => {
    const {database, storage} = await openDatabase({rawValues});

    await sweepOrphans(database);

    expect(storage.backend.values.size).toBe(2);
  });

  it('is copied before its key is overwritten', async () => {
    const {database, storage} = await openDatabase({rawValues});
    await database.readRecords('client');

    await database.writeRecords([{type: 'client', record: buildClient()}]);

    expect(listStoredPairs(storage, 'client')).toContainEqual([
      `${CLIENT_KEY}.unreadable`,
      '{"id":',
    ]);
  });
});

describe('a failed autosave', () => {
  async function failAutosave() {
    const {database, storage} = await openDatabase({
      records: {client: [buildClient()]},
    });
    storage.fault = 'full';
    await database.autosaveRecord('note', buildNote());
    storage.fault = null;
    return {database, storage};
  }

  it('has the save state failed', async () => {
    const {database} = await failAutosave();

    expect(database.getSaveState('note', buildNote())).toBe('failed');
  });

  it('is returned by reads', async () => {
    const {database} = await failAutosave();

    expect(await database.readRecords('note', CLIENT_ID)).toEqual([
      buildNote(),
    ]);
  });

  it('is written by the next flush', async () => {
    const {database, storage} = await failAutosave();

    await database.flushAutosaves();

    expect(listStoredRecords(storage, 'note')).toEqual([buildNote()]);
  });

  it('does not overwrite a later write', async () => {
    const {database, storage} = await failAutosave();

    await database.writeRecords([
      {type: 'note', record: buildNote({body: 'later'})},
    ]);
    await database.flushAutosaves();

    expect(listStoredRecords(storage, 'note')[0].body).toBe('later');
  });

  it('is dropped with its client', async () => {
    const {database} = await failAutosave();

    await database.removeClient(CLIENT_ID);

    expect(database.hasFailedAutosaves).toBe(false);
  });
});

it('sweeps the notes that an interrupted deletion left', async () => {
  const {database, storage} = await openDatabase();
  storage.remainingWriteCount = 1;
  await database.removeClient(CLIENT_ID);
  storage.remainingWriteCount = Infinity;

  await sweepOrphans(database);

  expect(storage.backend.values.size).toBe(0);
});
