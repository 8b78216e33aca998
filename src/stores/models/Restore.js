import {noop} from 'es-toolkit/function/noop';
import {flow, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {DEFAULT_CALCULATION_METHOD} from '../../bazi/calculation_method';
import BackupError from '../../documents/backup/BackupError';
import {switchGeneration} from '../../storage/generations';
import {countRecords} from '../../storage/snapshot';
import {assertCanCopyFile, readBackupFile} from '../backup_reader';
import {createExclusiveFlow} from '../exclusive_flow';
import {createTimestamp} from '../timestamp';

const COUNTED_TYPES = ['client', 'note', 'historyEntry'];
// The rest of the progress stands for reloading and for removing the old records.
const WRITE_PROGRESS_SHARE = 0.9;

/** Restoring a backup: pickFile validates it, and replaceData applies it. */
const Restore = types
  .model('Restore', {
    status: types.optional(
      types.enumeration([
        'idle',
        'picking',
        'validating',
        'confirming',
        'restoring',
      ]),
      'idle',
    ),
    progress: 0,
  })
  // `candidate` is a result of readBackupFile. `counts` is `[{type, backupCount, currentCount}]`.
  .volatile(() => ({candidate: null, counts: []}))
  .actions(self => {
    const {createUuid, database, documentPicker, fileSystem} = getEnv(self);

    async function readPickedFile(pickedFile) {
      const {files} = getRoot(self);
      await assertCanCopyFile(fileSystem, pickedFile);
      const zipPath = await files.copyPickedFile(pickedFile);
      try {
        return await files.runInTemporaryDirectory(workingDirectory =>
          readBackupFile(getEnv(self), {
            zipPath,
            workingDirectory,
            onProgress: self.setProgress,
          }),
        );
      } finally {
        await fileSystem.removePath(zipPath).catch(noop);
      }
    }

    async function compareCounts({recordsByType}) {
      const counts = [];
      for (const type of COUNTED_TYPES) {
        counts.push({
          type,
          backupCount: recordsByType[type].length,
          currentCount: await countRecords(database, type),
        });
      }
      return counts;
    }

    async function writeCandidate({createdAt, recordsByType, logo}) {
      const {settings} = getRoot(self);
      const logoUri = logo && `${createUuid()}.${logo.extension}`;
      const now = createTimestamp(self);
      const settingsRecord = {
        businessName: null,
        calculationMethod: DEFAULT_CALCULATION_METHOD,
        ...recordsByType.settings[0],
        logoUri,
        // A future createdAt, from a wrong clock, would suppress the backup reminder.
        lastBackupAt: createdAt < now ? createdAt : now,
      };
      try {
        if (logo) {
          await settings.writeLogoFile(logoUri, logo.base64);
        }
        await switchGeneration(
          database,
          {...recordsByType, settings: [settingsRecord]},
          fraction => self.setProgress(fraction * WRITE_PROGRESS_SHARE),
        );
      } catch (error) {
        if (logo) {
          await fileSystem.removePath(settings.buildLogoPath(logoUri));
        }
        throw error;
      }
    }

    function resetState() {
      self.status = 'idle';
      self.candidate = null;
    }

    return {
      setProgress(fraction) {
        self.progress = fraction;
      },

      /**
       * Lets the user pick a backup, and changes no record. Resolves to `{status}`: 'validated',
       * 'cancelled', or 'failed' with the `reason` and `location` of a BackupError.
       */
      pickFile: flow(function* () {
        getRoot(self).subscription.assertCanUse('restore');
        if (self.status !== 'idle' || getParent(self).isExporting) {
          return {status: 'cancelled'};
        }
        self.status = 'picking';
        try {
          const pickedFile = yield documentPicker.pickFile();
          if (!pickedFile) {
            resetState();
            return {status: 'cancelled'};
          }
          self.status = 'validating';
          self.progress = 0;
          self.candidate = yield readPickedFile(pickedFile);
          self.counts = yield compareCounts(self.candidate);
          self.status = 'confirming';
          return {status: 'validated'};
        } catch (error) {
          resetState();
          const {reason, location} =
            error instanceof BackupError ? error : {reason: 'unreadableFile'};
          return {status: 'failed', reason, location};
        }
      }),

      discardCandidate() {
        if (self.status === 'confirming') {
          resetState();
        }
      },

      switchToCandidate: createExclusiveFlow(self, function* () {
        yield writeCandidate(self.candidate);
      }),

      /**
       * Replaces all data with the validated backup. Resolves to `{status: 'completed'}`, or to
       * `{status: 'failed', reason}` with nothing changed and the backup kept for another attempt.
       */
      replaceData: flow(function* () {
        const root = getRoot(self);
        root.subscription.assertCanUse('restore');
        if (self.status !== 'confirming') {
          return {status: 'cancelled'};
        }
        self.status = 'restoring';
        self.progress = 0;
        try {
          yield self.switchToCandidate();
        } catch {
          self.status = 'confirming';
          return {status: 'failed', reason: 'diskFull'};
        }
        yield root.reloadRecords();
        // After a failed reload, the settings in memory may still name the old logo.
        if (root.status === 'ready') {
          yield root.settings.removeUnusedLogos().catch(noop);
        }
        resetState();
        return {status: 'completed'};
      }),
    };
  });

export default Restore;
