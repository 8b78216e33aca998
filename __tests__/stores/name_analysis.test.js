import {buildClient, buildId, buildPartner} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  listStoredRecords,
} from '../support/services';
import {advanceTime, launchStore} from '../support/store';

async function openNameAnalysis(services = createProServices()) {
  const {store} = await launchStore({
    services,
    records: {client: [buildClient(), buildPartner()]},
  });
  const {nameAnalysis} = await store.openWorkspace(buildId(2));
  return {store, storage: services.storage, nameAnalysis};
}

it('keeps one override for each character and form', async () => {
  const {storage, nameAnalysis} = await openNameAnalysis();

  nameAnalysis.setStrokes('直', 'new', 9);
  nameAnalysis.setStrokes('直', 'new', 10);
  nameAnalysis.setStrokes('直', 'old', 11);
  await advanceTime();

  expect(listStoredRecords(storage, 'nameOverride')).toMatchObject([
    {clientId: buildId(2), char: '直', form: 'new', strokes: 10},
    {clientId: buildId(2), char: '直', form: 'old', strokes: 11},
  ]);
});

it("does not load another client's overrides", async () => {
  const {store, nameAnalysis} = await openNameAnalysis();
  nameAnalysis.setStrokes('直', 'new', 9);

  const otherWorkspace = await store.openWorkspace(buildId(1));

  expect(otherWorkspace.nameAnalysis.overrides).toEqual([]);
});

it('keeps an existing override when the offers are accepted', async () => {
  const {nameAnalysis} = await openNameAnalysis();
  nameAnalysis.setStrokes('髙', 'old', 12);

  nameAnalysis.acceptOfferedStrokes();

  expect(nameAnalysis.overrides).toMatchObject([
    {form: 'old', strokes: 12},
    {form: 'new', strokes: 11},
  ]);
});

it('writes an override on retry after storage was full', async () => {
  const {store, storage, nameAnalysis} = await openNameAnalysis();
  storage.fault = 'full';
  nameAnalysis.setStrokes('直', 'new', 9);
  await advanceTime();
  storage.fault = null;

  await store.retrySaving();

  expect(listStoredRecords(storage, 'nameOverride')).toMatchObject([
    {strokes: 9},
  ]);
});

it.each([0, 65, 1.5, NaN])('rejects %s strokes', async strokes => {
  const {nameAnalysis} = await openNameAnalysis();

  expect(() => nameAnalysis.setStrokes('直', 'new', strokes)).toThrow(
    `strokes must be an integer from 1 to 64, got ${strokes}`,
  );
});

it.each([
  ['setStrokes', ['直', 'new', 9]],
  ['resetStrokes', ['直', 'new']],
  ['selectForm', ['old']],
  ['acceptOfferedStrokes', []],
])(
  'rejects %s after the subscription lapses',
  async (actionName, parameters) => {
    const {nameAnalysis} = await openNameAnalysis(createLapsedServices());

    expect(() => nameAnalysis[actionName](...parameters)).toThrow(/name/);
  },
);
