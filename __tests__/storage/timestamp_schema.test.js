import fc from 'fast-check';
import * as v from 'valibot';
import {TimestampSchema} from '../../src/storage/schemas/fields';

it.each([
  '2026-02-31T00:00:00.000Z',
  '2026-02-29T12:00:00.000Z',
  '2100-02-29T12:00:00.000Z',
  '2026-04-31T12:00:00.000Z',
  '2026-13-01T12:00:00.000Z',
  '2026-02-28T24:00:00.000Z',
  '2026-02-28T12:60:00.000Z',
  '2026-02-28T12:00:00Z',
])('refuses %s', text => {
  expect(v.is(TimestampSchema, text)).toBe(false);
});

it('accepts any instant from 1900 to 2100', () => {
  const instantArbitrary = fc.integer({
    min: Date.UTC(1900, 0, 1),
    max: Date.UTC(2100, 11, 31),
  });

  fc.assert(
    fc.property(instantArbitrary, instant => {
      expect(v.is(TimestampSchema, new Date(instant).toISOString())).toBe(true);
    }),
    {seed: 1, examples: [[Date.UTC(2028, 1, 29, 23, 59, 59, 999)]]},
  );
});
