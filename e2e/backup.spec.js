import {readFileSync} from 'node:fs';
import {unzipSync} from 'fflate';
import {
  chooseBackupFile,
  confirmRestore,
  exportBackup,
  openBackup,
} from './support/backup';
import {expect, test} from './support/fixtures';

const NOTES_BY_NAME = {沢田: 'カフェを開きたい。', 髙橋: '春に引っ越す。'};

test('two deleted records return from a real zip with their notes', async ({
  app,
  page,
}) => {
  await app.launch({clientCount: 2, billing: 'pro'});
  for (const [name, note] of Object.entries(NOTES_BY_NAME)) {
    await app.openClient(name, 'notes');
    await app.getControl('textbox', 'notes.editorLabel').fill(note);
    await app.pressButton('common.back');
  }
  await openBackup(app);
  const zipPath = await exportBackup(app);
  expect(Object.keys(unzipSync(readFileSync(zipPath)))).toEqual([
    'database.json',
  ]);
  await app.pressButton('common.back');
  await app.selectTab('clients.title');
  for (const name of Object.keys(NOTES_BY_NAME)) {
    await app.openClient(name);
    await app.selectMenuItem('clients.delete');
    await app.pressButton('common.delete');
  }
  await expect(
    page.getByRole('heading', {name: 'No clients yet'}),
  ).toBeVisible();

  await openBackup(app);
  await chooseBackupFile(app, zipPath);
  await confirmRestore(app);
  await app.pressButton('backup.showClients');
  await expect(page.getByTestId('client-row')).toHaveCount(2);
  await app.load({billing: 'pro'});

  for (const [name, note] of Object.entries(NOTES_BY_NAME)) {
    await app.openClient(name, 'notes');
    await expect(app.getControl('textbox', 'notes.editorLabel')).toHaveValue(
      note,
    );
    await app.pressButton('common.back');
  }
});
