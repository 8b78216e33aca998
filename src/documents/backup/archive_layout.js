import {uniqBy} from 'es-toolkit/array/uniqBy';
import {sumBy} from 'es-toolkit/math/sumBy';
import BackupError from './BackupError';

export const DATABASE_FILE_NAME = 'database.json';
export const ZIP_SIGNATURE = 'PK';
export const MAX_UNPACKED_MEGABYTES = 150;

const BYTES_PER_MEGABYTE = 1000000;
const SEPARATOR_PATTERN = /[/\\]/;
const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:)/i;
const MACOS_METADATA_DIRECTORY = '__MACOSX';

function splitPath(path) {
  return path.split(SEPARATOR_PATTERN);
}

function isUnsafePath(path) {
  return (
    ABSOLUTE_PATH_PATTERN.test(path) ||
    path.includes('\0') ||
    splitPath(path).includes('..')
  );
}

/** Returns the name that the logo `logoUri` has in the archive. */
export function getLogoEntryName(logoUri) {
  return `logo.${logoUri.split('.').pop()}`;
}

/** Throws a BackupError with `reason` when `byteCount` is over the limit of a backup. */
export function assertWithinSizeLimit(byteCount, reason = 'tooLarge') {
  if (byteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError(reason);
  }
}

/**
 * Checks the `entries` of a zip file, and returns the path prefix of the backup's files: empty,
 * or the enclosing directory of a backup that was unzipped and zipped again.
 */
export function findBackupPrefix(entries) {
  if (entries.some(entry => isUnsafePath(entry.path))) {
    throw new BackupError('unsafePath');
  }
  const files = entries.filter(
    ({path, isDirectory}) =>
      !isDirectory && !splitPath(path).includes(MACOS_METADATA_DIRECTORY),
  );
  const databases = files.filter(
    ({path}) => splitPath(path).pop() === DATABASE_FILE_NAME,
  );
  if (databases.length === 0) {
    throw new BackupError('missingDatabase');
  }
  if (
    databases.length > 1 ||
    uniqBy(files, file => file.path).length < files.length
  ) {
    throw new BackupError('multipleBackups');
  }
  if (files.some(file => file.isEncrypted)) {
    throw new BackupError('encrypted');
  }
  assertWithinSizeLimit(sumBy(files, file => file.size));
  return databases[0].path.slice(0, -DATABASE_FILE_NAME.length);
}
