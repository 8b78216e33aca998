import {fromByteArray} from 'base64-js';
import fc from 'fast-check';
import {detectImageFormat} from '../../src/utils/image_formats';
import {JPEG_BASE64, PNG_BASE64} from '../support/report_services';

it.each([
  ['png', 'image/png', PNG_BASE64],
  ['jpg', 'image/jpeg', JPEG_BASE64],
])('detects %s', (extension, mimeType, base64) => {
  expect(detectImageFormat(base64)).toMatchObject({extension, mimeType});
});

it.each([
  ['GIF', 'R0lGODlhAQABAAAAACw='],
  ['WebP', 'UklGRiQAAABXRUJQVlA4'],
  ['HEIC', 'AAAAGGZ0eXBoZWljAAAA'],
  ['a truncated header', 'iVBOR'],
  ['an empty file', ''],
])('returns null for %s', (description, base64) => {
  expect(detectImageFormat(base64)).toBeNull();
});

it('detects a JPEG whatever follows its signature', () => {
  fc.assert(
    fc.property(fc.uint8Array({minLength: 6}), tail => {
      const base64 = fromByteArray(Uint8Array.of(0xff, 0xd8, 0xff, ...tail));

      expect(detectImageFormat(base64).extension).toBe('jpg');
    }),
    {seed: 1},
  );
});
