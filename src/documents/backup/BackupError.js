/**
 * Why a backup cannot be made or restored. `reason` is a key under `backup.errors` in the locales.
 * `location` is `{type, number}` of the record at fault, where `number` counts from 1.
 */
export default class BackupError extends Error {
  constructor(reason, location) {
    super(`backup failed with reason ${reason}`);
    this.name = 'BackupError';
    this.reason = reason;
    this.location = location;
  }
}

/** Returns a rejection handler that throws a BackupError with `reason` instead. */
export function mapToBackupError(reason) {
  return () => {
    throw new BackupError(reason);
  };
}
