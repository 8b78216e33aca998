import Encoding from 'encoding-japanese';
import {SAMPLE_SHEET, buildSampleSheet} from '../../dev/samples/client_sheet';
import i18n from '../../src/locales/i18n';
import {PaidFeatureError} from '../../src/stores/paid_features';
import {buildClient, buildClientFields} from '../support/builders';
import {getSharedFile, setPickedFile} from '../support/file_services';
import {UNPAID_TIERS, listStoredRecords} from '../support/services';
import {launchProStore, launchStore, runToCompletion} from '../support/store';

const t = i18n.getFixedT('en');

async function previewSheet(text, records) {
  const {store, services} = await launchProStore(records);
  const {importer} = store.csvTransfer;
  setPickedFile(services, Buffer.from(text), 'clients.csv');
  await runToCompletion(importer.pickFile());
  return {store, services, importer};
}

describe.each(UNPAID_TIERS)('when %s', (tier, createServices) => {
  it.each([
    ['exportClients', csvTransfer => csvTransfer.exportClients(t, 'share')],
    ['pickFile', ({importer}) => importer.pickFile()],
    ['confirmImport', ({importer}) => importer.confirmImport()],
  ])('%s rejects', async (name, runAction) => {
    const {store} = await launchStore({services: createServices()});

    await expect(runAction(store.csvTransfer)).rejects.toThrow(
      PaidFeatureError,
    );
  });
});

it('shares an export that starts with the UTF-8 BOM', async () => {
  const {store, services} = await launchProStore({client: [buildClient()]});

  await store.csvTransfer.exportClients(t, 'share');

  expect([...getSharedFile(services).bytes.slice(0, 3)]).toEqual([
    0xef, 0xbb, 0xbf,
  ]);
});

it.each([
  ['new', [4, 5, 6, 7]],
  ['duplicate', [8]],
  ['invalid', [9, 10, 11]],
  ['unknownMunicipality', [6]],
  ['withoutPrefecture', [9]],
])('previews as %s the rows %j', async (group, expected) => {
  const {importer} = await previewSheet(SAMPLE_SHEET);

  expect(importer.preview[group].map(row => row.rowNumber)).toEqual(expected);
});

it('treats another kanji form of a stored name as a duplicate', async () => {
  const {importer} = await previewSheet(
    '氏名,性別,生年月日,出生地\n澤田 恵美,女,S63.5.17,福岡',
    {client: [buildClient()]},
  );

  expect(importer.preview.duplicate).toHaveLength(1);
});

it('writes nothing before confirmation', async () => {
  const {services} = await previewSheet(SAMPLE_SHEET);

  expect(listStoredRecords(services.storage, 'client')).toEqual([]);
});

it('adds nothing when a file is imported twice', async () => {
  const {services, importer} = await previewSheet(SAMPLE_SHEET);
  await runToCompletion(importer.confirmImport());

  await runToCompletion(importer.pickFile());
  await runToCompletion(importer.confirmImport());

  expect(listStoredRecords(services.storage, 'client')).toHaveLength(4);
});

it('skips a client that was added after the preview', async () => {
  const {store, importer} = await previewSheet(SAMPLE_SHEET);
  await store.clients.addClient(
    buildClientFields({
      familyName: '森',
      givenName: '大輔',
      birthDate: '1972-02-29',
    }),
  );

  await runToCompletion(importer.confirmImport());

  expect(importer.addedCount).toBe(3);
});

it('makes imported notes searchable', async () => {
  const {store, importer} = await previewSheet(SAMPLE_SHEET);
  await runToCompletion(importer.confirmImport());

  store.clientSearch.setQuery('独立');

  expect(store.clientSearch.results).toMatchObject([
    {client: {familyName: '髙木'}},
  ]);
});

it('keeps the result of the latest mapping when checks overlap', async () => {
  const {importer} = await previewSheet(buildSampleSheet(300));

  importer.mapColumn(6, null);
  await runToCompletion(importer.mapColumn(2, null));

  expect(importer.preview.invalid).toHaveLength(300);
});

it('discards a check that ends after the import was reset', async () => {
  const {importer} = await previewSheet(buildSampleSheet(300));

  const pendingCheck = importer.checkRows();
  importer.resetImport();
  await runToCompletion(pendingCheck);

  expect(importer.preview).toBeNull();
});

it('writes nothing while two columns are mapped to one field', async () => {
  const {services, importer} = await previewSheet(SAMPLE_SHEET);
  await runToCompletion(importer.mapColumn(6, 'birthDate'));

  await runToCompletion(importer.confirmImport());

  expect(listStoredRecords(services.storage, 'client')).toEqual([]);
});

it('keeps the preview when the picker is cancelled', async () => {
  const {services, importer} = await previewSheet(SAMPLE_SHEET);
  services.documentPicker.pickFile.mockResolvedValue(null);

  await importer.pickFile();

  expect(importer.canConfirm).toBe(true);
});

it.each([
  [{name: 'a.csv', size: 20 * 1024 * 1024 + 1}, 'tooLarge'],
  [{name: '名簿.XLSX', size: 10}, 'workbook'],
  [{name: 'a.csv', size: 0}, 'noRows'],
])('refuses %j as %s without its content', async (file, code) => {
  const {store, services} = await launchProStore();
  services.documentPicker.pickFile.mockResolvedValue(file);

  await runToCompletion(store.csvTransfer.importer.pickFile());

  expect(store.csvTransfer.importer.fileError.code).toBe(code);
});

describe('when the second transaction fails', () => {
  async function failImport() {
    const context = await previewSheet(buildSampleSheet(300));
    context.services.storage.remainingWriteCount = 1;
    await runToCompletion(context.importer.confirmImport());
    context.services.storage.remainingWriteCount = Infinity;
    return context;
  }

  it('reports how many clients were added', async () => {
    const {importer} = await failImport();

    expect([importer.outcome, importer.addedCount]).toEqual(['failed', 250]);
  });

  it('has stored each added client with its note', async () => {
    const {storage} = (await failImport()).services;

    expect(
      listStoredRecords(storage, 'note').map(note => note.clientId),
    ).toEqual(listStoredRecords(storage, 'client').map(client => client.id));
  });

  it('adds only the rest when repeated', async () => {
    const {services, importer} = await failImport();

    await runToCompletion(importer.confirmImport());

    expect(listStoredRecords(services.storage, 'client')).toHaveLength(300);
  });
});

it('refuses 20,001 rows after decoding only the first 31', async () => {
  const convertSpy = jest.spyOn(Encoding, 'convert');

  await previewSheet(`name,sex\n${'Abe Ai,F\n'.repeat(20001)}`);

  expect(convertSpy.mock.results.map(({value}) => value)).toEqual([
    `name,sex\n${'Abe Ai,F\n'.repeat(30)}`,
  ]);
});
