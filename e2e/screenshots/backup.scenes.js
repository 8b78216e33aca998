import {
  chooseBackupFile,
  confirmRestore,
  exportBackup,
  openBackup,
} from '../support/backup';
import {pauseService} from '../support/service_faults';
import {test} from './fixtures';

test('backup locked', async ({app, captureScreen}) => {
  await app.launch();
  await openBackup(app);
  await captureScreen('backup_locked');
});

test('backup export', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 3, billing: 'pro'});
  await app.selectTab('settings.title');
  await page.getByText(app.t('backup.neverBackedUp')).scrollIntoViewIfNeeded();
  await captureScreen('backup_reminder');
  await openBackup(app);
  await captureScreen('backup');
  const resumeExport = await pauseService(page, 'zipArchive', 'createArchive');
  await app.pressButton('backup.export.action');
  await captureScreen('backup_exporting');
  await resumeExport();
  await captureScreen('backup_exported');
});

test('backup shared on Android', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 1, billing: 'pro'});
  await page.evaluate(() =>
    Object.assign(window.previewServices.shareSheet, {
      hasSaveTarget: false,
      shareFile: async () => 'unknown',
    }),
  );
  await openBackup(app);
  await app.pressButton('backup.export.action');
  await captureScreen('backup_destination');
  await app.pressButton('common.exportDestination.share');
  await captureScreen('backup_share_unknown');
});

test('backup faults', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 1, billing: 'pro'});
  await page.evaluate(() =>
    window.previewServices.storage.setMany({'1/drillStat/2027-01-01': '{'}),
  );
  await page.reload();
  await openBackup(app);
  await exportBackup(app);
  await chooseBackupFile(app, {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('notes'),
  });
  await captureScreen('backup_faults');
});

test('restore', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 3, billing: 'pro'});
  await openBackup(app);
  const zipPath = await exportBackup(app);
  await app.pressButton('common.back');
  await app.selectTab('clients.title');
  await app.openClient('沢田', 'notes');
  await app.getControl('textbox', 'notes.editorLabel').fill('内定が二社。');
  await app.pressButton('common.back');
  await openBackup(app);
  const resumeValidation = await pauseService(page, 'fileSystem', 'readText');
  await chooseBackupFile(app, zipPath);
  await captureScreen('restore_validating');
  await resumeValidation();
  await captureScreen('restore_review');
  await app.setStorageFault('full');
  await confirmRestore(app);
  await captureScreen('restore_failed');
  await app.setStorageFault(null);
  const resumeRestore = await pauseService(page, 'storage', 'removeMany');
  await confirmRestore(app);
  await captureScreen('restore_progress');
  await resumeRestore();
  await captureScreen('restore_done');
});
