import * as v from 'valibot';
import {TimestampSchema, UuidSchema, createRequiredTextSchema} from './fields';

export const MAX_NOTE_LENGTH = 50000;

export const NoteSchema = v.object({
  id: UuidSchema,
  clientId: UuidSchema,
  body: createRequiredTextSchema(MAX_NOTE_LENGTH),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export const NoteFieldsSchema = v.pick(NoteSchema, ['body']);
