import {toByteArray} from 'base64-js';
import {hasSignature} from './file_signatures';

const IMAGE_FORMATS = [
  {
    extension: 'png',
    mimeType: 'image/png',
    signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  },
  {extension: 'jpg', mimeType: 'image/jpeg', signature: [0xff, 0xd8, 0xff]},
];
// Nine bytes, which cover the longest signature.
const HEADER_BASE64_LENGTH = 12;

/** Returns `{extension, mimeType}` when `base64` encodes a PNG or JPEG file, and otherwise null. */
export function detectImageFormat(base64) {
  if (base64.length < HEADER_BASE64_LENGTH) {
    return null;
  }
  const header = toByteArray(base64.slice(0, HEADER_BASE64_LENGTH));
  return (
    IMAGE_FORMATS.find(({signature}) => hasSignature(header, signature)) ?? null
  );
}
