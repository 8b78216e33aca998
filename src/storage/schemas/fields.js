// Field schemas shared by the records. A custom message is a key under `validation` in the
// locales. Never show or log Valibot's default messages: they quote the input.
import * as v from 'valibot';
import {isCalendarDate, isSupportedDate} from '../../utils/dates';
import {isBlank, isWithinLength} from '../../utils/text';

// One spelling only, because timestamps are ordered as text.
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const UuidSchema = v.pipe(v.string(), v.uuid());

export const TimestampSchema = v.pipe(
  v.string(),
  v.check(
    text => TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
  ),
);

export const DateSchema = v.config(
  v.pipe(
    v.string('dateRequired'),
    v.check(isCalendarDate, 'impossibleDate'),
    v.check(isSupportedDate, 'dateOutOfRange'),
  ),
  {abortPipeEarly: true},
);

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string('required'),
    v.check(text => isWithinLength(text, maxLength), 'tooLong'),
  );
}

export function createRequiredTextSchema(maxLength) {
  return v.pipe(
    createTextSchema(maxLength),
    v.check(text => !isBlank(text), 'required'),
  );
}

/** An optional field is stored as null, and may be omitted in the input. */
export function createOptionalSchema(schema) {
  return v.nullish(schema, null);
}
