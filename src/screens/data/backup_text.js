import {lightFormat} from 'date-fns/lightFormat';
import {MAX_UNPACKED_MEGABYTES} from '../../documents/backup/archive_layout';
import {formatDate} from '../../locales/formatters';
import {REMINDER_DAY_COUNT} from '../../stores/Backup';
import {toDeviceDate} from '../../utils/device_date';

/** Formats `timestamp` in the device's time zone. */
export function formatBackupTime(t, timestamp) {
  return t('format.dateTime', {
    date: formatDate(t, toDeviceDate(timestamp)),
    time: lightFormat(timestamp, 'HH:mm'),
  });
}

export function describeLastBackup(t, lastBackupAt) {
  return lastBackupAt
    ? t('backup.lastBackup', {date: formatDate(t, toDeviceDate(lastBackupAt))})
    : t('backup.neverBackedUp');
}

export function describeReminder(t, lastBackupAt) {
  return t(lastBackupAt ? 'backup.reminder.overdue' : 'backup.reminder.never', {
    dayCount: REMINDER_DAY_COUNT,
  });
}

function describeLocation(t, {type, number}) {
  return t('backup.location', {type: t(`backup.recordTypes.${type}`), number});
}

export function describeFailure(t, {reason, location}) {
  return [
    t(`backup.errors.${reason}`, {
      location: location && describeLocation(t, location),
      limit: MAX_UNPACKED_MEGABYTES,
    }),
    t('backup.unchanged'),
  ].join(t('format.sentenceSeparator'));
}
