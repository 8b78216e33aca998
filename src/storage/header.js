import * as v from 'valibot';
import {DEVICE_PREFIX} from './keys';

/** The version of the stored records. Raising it requires a tested migration. */
export const FORMAT_VERSION = 1;
/** Points to the generation, the key prefix that holds the current user data. */
export const HEADER_KEY = `${DEVICE_PREFIX}/header/main`;

const INITIAL_HEADER = {formatVersion: 1, generation: 1};

const HeaderSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  generation: v.pipe(v.number(), v.integer()),
});

/** Parses the stored header `value`, which is null until the generation first changes. */
export function parseHeader(value) {
  return v.parse(
    HeaderSchema,
    value === null ? INITIAL_HEADER : JSON.parse(value),
  );
}

export function serializeHeader(generation) {
  return JSON.stringify({formatVersion: FORMAT_VERSION, generation});
}
