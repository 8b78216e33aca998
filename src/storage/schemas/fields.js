// Field schemas shared by the records. A custom message is a key under `validation` in the
// locales. Never show or log Valibot's default messages: they quote the input.
import * as v from 'valibot';
import {isCalendarDate, isSupportedDate} from '../../utils/dates';
import {isBlank, isWithinLength} from '../../utils/text';

const UUID_PATTERN = /^[\da-fA-F]{8}(?:-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/;
const TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
// Matches the days 1 to 28, which every month has.
const COMMON_TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Accepts only the output of toISOString, because timestamps are ordered as text. */
function isTimestamp(text) {
  // The pattern is faster than parsing, and a launch checks three timestamps for each client.
  return (
    COMMON_TIMESTAMP_PATTERN.test(text) ||
    (text.length === TIMESTAMP_LENGTH && new Date(text).toJSON() === text)
  );
}

/** One check rather than a pipe of two, which takes several times longer on Hermes. */
function createStringSchema(isValid) {
  return v.custom(value => typeof value === 'string' && isValid(value));
}

export const UuidSchema = createStringSchema(text => UUID_PATTERN.test(text));

export const TimestampSchema = createStringSchema(isTimestamp);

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
