import {noop} from 'es-toolkit/function/noop';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import BackupError from '../documents/backup/BackupError';
import {MS_PER_DAY} from '../utils/dates';
import {toDeviceDate} from '../utils/device_date';
import {writeBackupFile} from './backup_writer';
import Restore from './models/Restore';
import {createTimestamp} from './timestamp';

export const REMINDER_DAY_COUNT = 30;

/** Exporting a backup, and knowing when one is due. */
const Backup = types
  .model('Backup', {
    isExporting: false,
    // A fraction while the file is being written.
    progress: types.maybeNull(types.number),
    restore: types.optional(Restore, {}),
  })
  .views(self => ({
    /** Whether the phone holds something that no backup does. */
    get hasChanges() {
      const {clients, settings} = getRoot(self);
      return settings.lastBackupAt
        ? !getEnv(self).database.isBackedUp
        : clients.count > 0;
    },

    /** Without any backup, the days count from the first client. */
    get isOverdue() {
      const {calendar, clients, settings} = getRoot(self);
      const cutoff = new Date(
        calendar.now - REMINDER_DAY_COUNT * MS_PER_DAY,
      ).toISOString();
      return settings.lastBackupAt
        ? self.hasChanges && settings.lastBackupAt < cutoff
        : clients.all.some(client => client.createdAt < cutoff);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    async function writeFile(zipPath, createdAt) {
      const {files, settings} = getRoot(self);
      try {
        return await files.runInTemporaryDirectory(workingDirectory =>
          writeBackupFile(getEnv(self), {
            zipPath,
            workingDirectory,
            logoDirectory: settings.logoDirectory,
            createdAt,
            onProgress: self.setProgress,
          }),
        );
      } finally {
        self.setProgress(null);
      }
    }

    async function recordBackup(lastBackupAt, {changeCount}) {
      await getRoot(self).settings.update({lastBackupAt});
      // Writing lastBackupAt was one more change. Without the mark, the reminder only comes early.
      await database.markBackedUp(changeCount + 1).catch(noop);
    }

    return {
      setProgress(fraction) {
        self.progress = fraction;
      },

      /**
       * Hands a backup to `destination`: 'share' or 'save'. Resolves to `{status, omittedCount}`
       * with the status of Files.exportFile, or to `{status: 'failed', reason}`.
       */
      exportFile: flow(function* (destination) {
        const root = getRoot(self);
        root.subscription.assertCanUse('backup');
        if (self.isExporting || self.restore.status !== 'idle') {
          return {status: 'cancelled'};
        }
        self.isExporting = true;
        self.progress = 0;
        root.saveNoteDrafts();
        const createdAt = createTimestamp(self);
        let snapshot;
        try {
          const status = yield root.files.exportFile({
            // ASCII, because an unzipping tool names the enclosing directory after the file.
            fileName: `Yohashira_backup_${toDeviceDate(createdAt)}.zip`,
            mimeType: 'application/zip',
            destination,
            writeFile: async path => {
              snapshot = await writeFile(path, createdAt);
            },
          });
          if (status === 'completed') {
            yield recordBackup(createdAt, snapshot);
          }
          return {status, omittedCount: snapshot.omittedCount};
        } catch (error) {
          const reason =
            error instanceof BackupError ? error.reason : 'exportFailed';
          return {status: 'failed', reason};
        } finally {
          self.isExporting = false;
          self.progress = null;
        }
      }),
    };
  });

export default Backup;
