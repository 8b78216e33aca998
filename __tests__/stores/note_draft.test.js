import {MS_PER_HOUR, MS_PER_MINUTE} from '../../src/utils/dates';
import {buildClient, buildId} from '../support/builders';
import {listStoredRecords} from '../support/services';
import {advanceTime, launchStore} from '../support/store';

async function typeNote(text) {
  const {store, services} = await launchStore({
    records: {client: [buildClient()]},
  });
  const workspace = await store.openWorkspace(buildId(1));
  workspace.noteDraft.setText(text);
  const listStoredBodies = () =>
    listStoredRecords(services.storage, 'note').map(note => note.body);
  return {
    store,
    services,
    workspace,
    noteDraft: workspace.noteDraft,
    listStoredBodies,
  };
}

it.each([
  [999, []],
  [1000, ['メモ']],
])('%i ms after typing stops has stored %j', async (durationMs, expected) => {
  const {listStoredBodies} = await typeNote('メモ');

  await advanceTime(durationMs);

  expect(listStoredBodies()).toEqual(expected);
});

it.each([
  ['the tab', ({workspace}) => workspace.selectTab('board')],
  ['the screen', ({workspace}) => workspace.close()],
  ['the app', ({services}) => services.appLifecycle.setForeground(false)],
])('saves at once on leaving %s', async (_, leaveEditor) => {
  const context = await typeNote('メモ');

  leaveEditor(context);
  await advanceTime();

  expect(context.listStoredBodies()).toEqual(['メモ']);
});

it('saves while typing never pauses', async () => {
  const {noteDraft, listStoredBodies} = await typeNote('あ');

  for (let keystrokeCount = 0; keystrokeCount < 25; keystrokeCount++) {
    noteDraft.setText(`${noteDraft.text}あ`);
    await advanceTime(500);
  }

  expect(listStoredBodies()).toHaveLength(1);
});

it('drops a note that is emptied', async () => {
  const {noteDraft, listStoredBodies} = await typeNote('メモ');
  await noteDraft.save();

  noteDraft.setText(' \n');
  await noteDraft.save();

  expect(listStoredBodies()).toEqual([]);
});

it.each([
  [50000, 'saved'],
  [50001, 'tooLong'],
])('gives a note of %i characters the status %s', async (length, expected) => {
  const {noteDraft} = await typeNote('あ'.repeat(length));

  await noteDraft.save();

  expect(noteDraft.status).toBe(expected);
});

it('shows an unsaved note again when the workspace reopens', async () => {
  const {store, services, workspace} = await typeNote('メモ');
  services.storage.fault = 'full';
  workspace.close();

  const {noteDraft} = await store.openWorkspace(buildId(1));

  expect(noteDraft).toMatchObject({text: 'メモ', status: 'failed'});
});

it('does not save the draft of a deleted client', async () => {
  const {store, listStoredBodies} = await typeNote('メモ');

  await store.clients.deleteClient(buildId(1));
  await advanceTime(2000);

  expect(listStoredBodies()).toEqual([]);
});

it('starts a new note on the next day', async () => {
  const {noteDraft, listStoredBodies} = await typeNote('今日');
  await advanceTime(13 * MS_PER_HOUR);

  noteDraft.setText('翌日');
  await noteDraft.save();

  expect(listStoredBodies()).toEqual(['今日', '翌日']);
});

it('keeps a note that is being typed at midnight in the editor', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59));
  const {noteDraft} = await typeNote('夜中');

  await advanceTime(2 * MS_PER_MINUTE);

  expect(noteDraft.text).toBe('夜中');
});
