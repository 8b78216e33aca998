import {pressRow} from './rows';

export async function openBackup(app) {
  await app.selectTab('settings.title');
  await pressRow(app, 'backup.title');
}

/** Resolves to the path of the downloaded zip. */
export async function exportBackup(app) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('backup.export.action');
  return (await download).path();
}

/** `file` is a path, or `{name, mimeType, buffer}`. */
export async function chooseBackupFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('backup.restore.action');
  await (await fileChooser).setFiles(file);
}

export async function confirmRestore(app) {
  await app.pressButton('backup.review.action');
  await app.pressButton('backup.confirmation.confirm');
}
