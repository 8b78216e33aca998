import {buildBackupZip, pickBackup} from '../support/backup';
import {
  buildClient,
  buildHistoryEntry,
  buildId,
  buildNote,
} from '../support/builders';
import {listStoredRecords} from '../support/services';
import {advanceTime} from '../support/store';
import {launchSlowStore, waitUntilIdle} from './support/slow_store';
import {LATENCY_MS} from './support/SlowStorage';

const CLIENT_ID = buildClient().id;
const NOTE_ID = buildNote().id;

async function launchWithWorkspace(records) {
  const app = await launchSlowStore({client: [buildClient()], ...records});
  return {
    ...app,
    workspace: await waitUntilIdle(app.store.openWorkspace(CLIENT_ID)),
  };
}

describe('when the workspace closes while a change waits for the lock', () => {
  it('saves an edited note in full', async () => {
    const {services, workspace} = await launchWithWorkspace({
      note: [buildNote()],
    });

    workspace.journal.updateNote(NOTE_ID, '追記');
    workspace.close();
    await waitUntilIdle();

    expect(listStoredRecords(services.storage, 'note')).toEqual([
      buildNote({body: '追記', updatedAt: expect.any(String)}),
    ]);
  });

  it.each([
    [
      'added',
      journal => journal.saveHistoryEntry({date: '2024-01-01', summary: ''}),
    ],
    ['deleted', journal => journal.deleteHistoryEntry(buildId(202))],
  ])(
    'keeps the last reading date after an earlier reading is %s',
    async (_, changeHistory) => {
      const {workspace} = await launchWithWorkspace({
        historyEntry: [
          buildHistoryEntry({date: '2026-04-03'}),
          buildHistoryEntry({id: buildId(202), date: '2025-01-01'}),
        ],
      });

      changeHistory(workspace.journal);
      workspace.close();
      await waitUntilIdle();

      expect(workspace.client.lastReadingAt).toBe('2026-04-03T00:00:00.000Z');
    },
  );
});

it('rejects an edit of a note that is being deleted', async () => {
  const {workspace} = await launchWithWorkspace({note: [buildNote()]});

  workspace.journal.deleteNote(NOTE_ID);

  await expect(
    waitUntilIdle(workspace.journal.updateNote(NOTE_ID, '追記')),
  ).rejects.toThrow('noteId must identify a stored note');
});

it("shows today's note in a workspace that was closed and reopened while loading", async () => {
  const {store} = await launchSlowStore({
    client: [buildClient()],
    note: [buildNote({body: '本日', createdAt: new Date().toISOString()})],
  });
  store.openWorkspace(CLIENT_ID);
  // The chart cache and the notes have been read, and the other records have not.
  await advanceTime(2.5 * LATENCY_MS);

  store.workspaces.get(CLIENT_ID).close();
  const workspace = await waitUntilIdle(store.openWorkspace(CLIENT_ID));

  expect(workspace.noteDraft.text).toBe('本日');
});

it('keeps typed text when an open workspace is opened again', async () => {
  const {store, workspace} = await launchWithWorkspace();
  workspace.noteDraft.setText('入力中');

  await waitUntilIdle(store.openWorkspace(CLIENT_ID));

  expect(workspace.noteDraft.text).toBe('入力中');
});

it('leaves the workspace of a client that a restore removed closed', async () => {
  const app = await launchSlowStore({client: [buildClient()]});
  await pickBackup(app, buildBackupZip());
  await waitUntilIdle(app.store.backup.restore.replaceData());

  const workspace = await waitUntilIdle(app.store.openWorkspace(CLIENT_ID));

  expect(workspace.status).toBe('closed');
});
