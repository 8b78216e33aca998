import {buildClient, buildHistoryEntry, buildId} from '../support/builders';
import {advanceTime, launchStore, relaunchStore} from '../support/store';

const APRIL = '2026-04-03T00:00:00.000Z';
const ENTRY_ID = buildId(201);

async function openWorkspace() {
  const {store, services} = await launchStore({
    records: {
      client: [buildClient({lastReadingAt: APRIL})],
      historyEntry: [buildHistoryEntry()],
    },
  });
  return {services, workspace: await store.openWorkspace(buildId(1))};
}

it.each([
  ['2027-01-08', '2027-01-08T00:00:00.000Z'],
  ['2025-01-01', APRIL],
])(
  'after a reading dated %s sets lastReadingAt to %s',
  async (date, expected) => {
    const {workspace} = await openWorkspace();

    await workspace.journal.saveHistoryEntry({
      date,
      summary: '',
      partnerClientId: null,
    });

    expect(workspace.client.lastReadingAt).toBe(expected);
  },
);

it('moves lastReadingAt back when the latest reading is redated', async () => {
  const {workspace} = await openWorkspace();

  await workspace.journal.saveHistoryEntry({date: '2025-01-01'}, ENTRY_ID);

  expect(workspace.client.lastReadingAt).toBe('2025-01-01T00:00:00.000Z');
});

it.each([
  [0, {entryCount: 1, lastReadingAt: APRIL}],
  [1, {entryCount: 0, lastReadingAt: null}],
  [2, {entryCount: 0, lastReadingAt: null}],
])(
  'stays consistent when deleting a reading stops after %i writes',
  async (writeCount, expected) => {
    const {workspace, services} = await openWorkspace();
    await advanceTime(0);
    services.storage.remainingWriteCount = writeCount;

    await Promise.allSettled([workspace.journal.deleteHistoryEntry(ENTRY_ID)]);

    const store = await relaunchStore(services);
    const {journal, client} = await store.openWorkspace(buildId(1));
    expect({
      entryCount: journal.historyEntries.length,
      lastReadingAt: client.lastReadingAt,
    }).toEqual(expected);
  },
);
