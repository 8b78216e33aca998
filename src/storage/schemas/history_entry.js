import * as v from 'valibot';
import {
  DateSchema,
  TimestampSchema,
  UuidSchema,
  createOptionalSchema,
  createTextSchema,
} from './fields';

export const MAX_SUMMARY_LENGTH = 50000;

export const HistoryEntrySchema = v.object({
  id: UuidSchema,
  clientId: UuidSchema,
  date: DateSchema,
  summary: createTextSchema(MAX_SUMMARY_LENGTH),
  // Stays set after the partner's record is deleted.
  partnerClientId: createOptionalSchema(UuidSchema),
  createdAt: TimestampSchema,
});

/** Returns the schema of the fields that a user enters on the date `today`. */
export function createHistoryEntryFieldsSchema(today) {
  return v.object({
    ...v.pick(HistoryEntrySchema, ['summary', 'partnerClientId']).entries,
    date: v.pipe(DateSchema, v.maxValue(today, 'futureDate')),
  });
}
