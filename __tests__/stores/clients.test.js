import {
  buildClient,
  buildClientFields,
  buildHistoryEntry,
  buildId,
  buildNote,
  buildPartner,
} from '../support/builders';
import {launchStore, relaunchStore} from '../support/store';

it.each(['𠮷田', '\uFA19田'])(
  'stores the name %s exactly as typed',
  async familyName => {
    const {store, services} = await launchStore();

    await store.clients.addClient(buildClientFields({familyName}));

    expect((await relaunchStore(services)).clients.all[0].familyName).toBe(
      familyName,
    );
  },
);

it('does not list a client whose write failed', async () => {
  const {store, services} = await launchStore();
  services.storage.fault = 'full';

  await expect(store.clients.addClient(buildClientFields())).rejects.toThrow();

  expect(store.clients.count).toBe(0);
});

it("removes all of a deleted client's keys", async () => {
  const {store, services} = await launchStore({
    records: {
      client: [buildClient()],
      note: [buildNote()],
      historyEntry: [buildHistoryEntry()],
    },
  });
  await store.openWorkspace(buildId(1));

  await store.clients.deleteClient(buildId(1));

  expect(
    (await services.storage.getAllKeys()).filter(key =>
      key.includes(buildId(1)),
    ),
  ).toEqual([]);
});

it("keeps another client's history entry that names a deleted client", async () => {
  const entry = buildHistoryEntry({partnerClientId: buildId(2)});
  const {store} = await launchStore({
    records: {client: [buildClient(), buildPartner()], historyEntry: [entry]},
  });

  await store.clients.deleteClient(buildId(2));

  expect(
    (await store.openWorkspace(buildId(1))).journal.historyEntries,
  ).toEqual([entry]);
});

it('does not bring a client back when an update follows its deletion', async () => {
  const {store, services} = await launchStore({
    records: {client: [buildClient()]},
  });

  await Promise.allSettled([
    store.clients.deleteClient(buildId(1)),
    store.clients.updateClient(buildId(1), buildClientFields()),
  ]);

  expect((await relaunchStore(services)).clients.count).toBe(0);
});
