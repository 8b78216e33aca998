import fc from 'fast-check';
import {sanitizeError} from '../../src/utils/error_sanitizer';
import {
  BUNDLE_FRAME,
  buildReleaseError,
  SANITIZED_STACK,
} from '../support/errors';

it('gives the same stack for every message', () => {
  const messageLine = fc.oneof(
    fc.string({unit: 'binary'}),
    fc
      .stringMatching(/^\w+$/)
      .map(name => BUNDLE_FRAME.replace('saveClient', name)),
  );

  fc.assert(
    fc.property(fc.array(messageLine), lines => {
      const error = buildReleaseError(lines.join('\n'));

      expect(sanitizeError(error).stack).toBe(SANITIZED_STACK);
    }),
    {seed: 1},
  );
});

it.each([
  '    at map (native)',
  '    at Sawada (notes.txt:1:2)',
  '    at 沢田 (address at index.android.bundle:1:2)',
  'Caused by: Error: 沢田',
])('drops the stack line %j', line => {
  const error = buildReleaseError('failed', [line, BUNDLE_FRAME]);

  expect(sanitizeError(error).stack).toBe(SANITIZED_STACK);
});

it("drops the iOS bundle's directory", () => {
  const error = buildReleaseError('failed', [
    '    at ?anon_0_ (address at /var/containers/A1/Yohashira.app/main.jsbundle:1:77)',
  ]);

  expect(sanitizeError(error).stack).toBe(
    'Error: Message redacted\n    at ?anon_0_ (address at main.jsbundle:1:77)',
  );
});

it('keeps no frame when the stack starts with another message', () => {
  const error = buildReleaseError('failed\n    at Sawada (main.jsbundle:1:2)');
  error.message = 'replaced';

  expect(sanitizeError(error).stack).toBe('Error: Message redacted');
});

it('copies neither the name, the cause nor any other property', () => {
  const error = Object.assign(new Error('failed'), {
    name: '沢田',
    cause: '沢田',
    client: '沢田',
  });

  expect(Object.getOwnPropertyNames(sanitizeError(error)).sort()).toEqual([
    'message',
    'stack',
  ]);
});

it.each([null, undefined, '沢田', 7, Symbol('沢田'), {stack: ['沢田']}])(
  'gives an empty stack for the thrown value %p',
  value => {
    expect(sanitizeError(value).stack).toBe('Error: Message redacted');
  },
);
