import {
  DATABASE_FILE_NAME,
  assertWithinSizeLimit,
  getLogoEntryName,
} from '../documents/backup/archive_layout';
import {mapToBackupError} from '../documents/backup/BackupError';
import DatabaseSerializer from '../documents/backup/DatabaseSerializer';
import {readSnapshot} from '../storage/snapshot';

// The rest of the progress stands for compression.
const RECORDS_PROGRESS_SHARE = 0.9;

async function writeDatabaseFile(
  {database, fileSystem},
  {path, createdAt, onProgress},
) {
  const serializer = new DatabaseSerializer();
  const appendText = text =>
    fileSystem.appendText(path, text).catch(mapToBackupError('diskFull'));
  let logoUri = null;

  await fileSystem
    .writeText(path, serializer.serializeStart(createdAt))
    .catch(mapToBackupError('diskFull'));
  const snapshot = await readSnapshot(
    database,
    async ({type, records, fraction}) => {
      if (type === 'settings') {
        logoUri = records[0]?.logoUri;
      }
      await appendText(serializer.serializeBatch(type, records));
      onProgress(fraction * RECORDS_PROGRESS_SHARE);
    },
  );
  await appendText(serializer.serializeEnd());
  return {snapshot, logoUri};
}

/**
 * Writes a backup to `zipPath` by way of the empty `workingDirectory`. Resolves to the result of
 * readSnapshot. `environment` is that of the store tree.
 */
export async function writeBackupFile(
  environment,
  {zipPath, workingDirectory, logoDirectory, createdAt, onProgress},
) {
  const {fileSystem, zipArchive} = environment;
  const path = `${workingDirectory}/${DATABASE_FILE_NAME}`;
  const {snapshot, logoUri} = await writeDatabaseFile(environment, {
    path,
    createdAt,
    onProgress,
  });
  let byteCount = await fileSystem.getFileSize(path);

  const logoPath = logoUri && `${logoDirectory}/${logoUri}`;
  if (logoPath && (await fileSystem.pathExists(logoPath))) {
    byteCount += await fileSystem.getFileSize(logoPath);
    await fileSystem
      .writeBase64(
        `${workingDirectory}/${getLogoEntryName(logoUri)}`,
        await fileSystem.readBase64(logoPath),
      )
      .catch(mapToBackupError('diskFull'));
  }

  assertWithinSizeLimit(byteCount, 'tooLargeToExport');
  await zipArchive
    .createArchive(workingDirectory, zipPath)
    .catch(mapToBackupError('diskFull'));
  // A zip's entry list is written last, so a truncated file has none.
  await zipArchive.listEntries(zipPath).catch(mapToBackupError('diskFull'));
  return snapshot;
}
