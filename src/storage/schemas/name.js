import * as v from 'valibot';
import {UuidSchema, createRequiredTextSchema} from './fields';

export const NAME_FORMS = ['new', 'old'];
export const MIN_STROKES = 1;
export const MAX_STROKES = 64;

// A kana and its separate voicing mark are one character of two code points.
const MAX_CHAR_LENGTH = 2;

const FormSchema = v.picklist(NAME_FORMS);

export const StrokesSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_STROKES),
  v.maxValue(MAX_STROKES),
);

/** A stroke count as typed. A Japanese keyboard may give full-width digits. */
export const StrokesTextSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.digits(),
  v.transform(Number),
  StrokesSchema,
);

export const NameOverrideSchema = v.object({
  // A key must not hold a character of a name, so an override has an id of its own.
  id: UuidSchema,
  clientId: UuidSchema,
  char: createRequiredTextSchema(MAX_CHAR_LENGTH),
  form: FormSchema,
  strokes: StrokesSchema,
});

export const NameFormSchema = v.object({
  clientId: UuidSchema,
  form: FormSchema,
});
