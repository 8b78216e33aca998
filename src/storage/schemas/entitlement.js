import * as v from 'valibot';
import {TimestampSchema, UuidSchema, createOptionalSchema} from './fields';

export const EntitlementSchema = v.object({
  isPro: v.boolean(),
  expiresAt: createOptionalSchema(TimestampSchema),
  anonymousId: UuidSchema,
  checkedAt: createOptionalSchema(TimestampSchema),
  // Present from a failed check past the offline allowance until the next reply.
  isUnverified: v.optional(v.boolean()),
});
