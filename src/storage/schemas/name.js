import * as v from 'valibot';
import {UuidSchema} from './fields';

const FormSchema = v.picklist(['new', 'old']);

export const NameOverrideSchema = v.object({
  // A key must not hold a character of a name, so an override has an id of its own.
  id: UuidSchema,
  clientId: UuidSchema,
  char: v.string(),
  form: FormSchema,
  strokes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(64)),
});

export const NameFormSchema = v.object({
  clientId: UuidSchema,
  form: FormSchema,
});
