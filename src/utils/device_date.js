import {formatISO} from 'date-fns/formatISO';

/** Returns the calendar date of `instant` (milliseconds or ISO text) in the device's time zone. */
export function toDeviceDate(instant) {
  return formatISO(instant, {representation: 'date'});
}
