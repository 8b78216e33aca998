import {
  DATABASE_FILE_NAME,
  ZIP_SIGNATURE,
  assertWithinSizeLimit,
  findBackupPrefix,
  getLogoEntryName,
} from '../documents/backup/archive_layout';
import BackupError, {mapToBackupError} from '../documents/backup/BackupError';
import {parseDatabase} from '../documents/backup/database_parser';
import {detectImageFormat} from '../utils/image_formats';

/** The native errors do not tell a full disk from a damaged file, so this is checked first. */
async function assertFreeSpace(fileSystem, byteCount) {
  if ((await fileSystem.getFreeByteCount()) <= byteCount) {
    throw new BackupError('diskFull');
  }
}

/** Rejects with a BackupError when a picked file of `size` bytes, or null, is not worth copying. */
export async function assertCanCopyFile(fileSystem, {size}) {
  if (size === 0) {
    throw new BackupError('notZip');
  }
  assertWithinSizeLimit(size ?? 0);
  await assertFreeSpace(fileSystem, size ?? 0);
}

async function listEntries({fileSystem, zipArchive}, zipPath) {
  const signature = await fileSystem.readSignature(
    zipPath,
    ZIP_SIGNATURE.length,
  );
  if (signature !== ZIP_SIGNATURE) {
    throw new BackupError('notZip');
  }
  return zipArchive.listEntries(zipPath).catch(mapToBackupError('damagedZip'));
}

/**
 * Validates the whole backup at `zipPath` by way of the empty `workingDirectory`. Resolves to
 * `{createdAt, recordsByType, logo}`, where `logo` is `{base64, extension}` or null: a missing
 * or damaged logo is no reason to refuse the records. `environment` is that of the store tree.
 */
export async function readBackupFile(
  environment,
  {zipPath, workingDirectory, onProgress},
) {
  const {fileSystem, zipArchive} = environment;
  const entries = await listEntries(environment, zipPath);
  const prefix = findBackupPrefix(entries);
  const findEntry = name => entries.find(({path}) => path === prefix + name);
  let extractedByteCount = 0;

  async function extractEntry(entry) {
    await assertFreeSpace(fileSystem, entry.size);
    const path = await zipArchive
      .extractEntry(zipPath, entry.path, workingDirectory)
      .catch(mapToBackupError('damagedZip'));
    // The size that an archive declares can be false.
    extractedByteCount += await fileSystem.getFileSize(path);
    assertWithinSizeLimit(extractedByteCount);
    return path;
  }

  async function readLogo(entry) {
    try {
      const base64 = await fileSystem.readBase64(await extractEntry(entry));
      const format = detectImageFormat(base64);
      return format && {base64, extension: format.extension};
    } catch (error) {
      if (error.reason === 'damagedZip') {
        return null;
      }
      throw error;
    }
  }

  const databasePath = await extractEntry(findEntry(DATABASE_FILE_NAME));
  const backup = await parseDatabase(
    await fileSystem.readText(databasePath),
    onProgress,
  );
  const logoUri = backup.recordsByType.settings[0]?.logoUri;
  const logoEntry = logoUri && findEntry(getLogoEntryName(logoUri));
  return {...backup, logo: logoEntry ? await readLogo(logoEntry) : null};
}
