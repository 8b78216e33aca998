import {pressRow} from './rows';

export async function openBackup(app) {
  await app.selectTab('settings.title');
  await pressRow(app, 'backup.title');
}

/** Resolves to the path of the downloaded zip. */
export function exportBackup(app) {
  return app.downloadFile(app.getControl('button', 'backup.export.action'));
}

export function chooseBackupFile(app, file) {
  return app.chooseFile('backup.restore.action', file);
}

export async function confirmRestore(app) {
  await app.pressButton('backup.review.action');
  await app.pressButton('backup.confirmation.confirm');
}
