import Encoding from 'encoding-japanese';
import {hasSignature} from '../../utils/file_signatures';
import CsvFileError from './CsvFileError';

const ENCODINGS = ['UTF16', 'UTF8', 'SJIS'];
// A zip archive (.xlsx, .numbers, .ods) and a compound file (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Returns the text of `bytes` with LF line endings. Throws a CsvFileError for a workbook. */
export function decodeText(bytes) {
  if (WORKBOOK_SIGNATURES.some(signature => hasSignature(bytes, signature))) {
    throw new CsvFileError('workbook');
  }
  const text = Encoding.convert(bytes, {
    // `convert` ignores a list of candidates.
    from: Encoding.detect(bytes, ENCODINGS),
    to: 'UNICODE',
    type: 'string',
  });
  // One file can mix line endings, and a note must not depend on them.
  return text.replace(/\r\n?/g, '\n');
}
