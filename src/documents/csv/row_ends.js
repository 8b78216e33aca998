import {toByteArray} from 'base64-js';
import Encoding from 'encoding-japanese';
import {delay} from 'es-toolkit/promise/delay';

// A multiple of 8, so that a chunk holds whole base64 groups and whole UTF-16 code units.
const BASE64_CHUNK_LENGTH = 512 * 1024;
const QUOTE = 0x22;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const COMMA = 0x2c;
const SEMICOLON = 0x3b;
const VERTICAL_BAR = 0x7c;
const BIG_ENDIAN_BOM_START = 0xfe;

function toUtf16Units(bytes, isBigEndian) {
  const view = new DataView(bytes.buffer);
  return new Uint16Array(Math.floor(bytes.length / 2)).map((unit, index) =>
    view.getUint16(index * 2, !isBigEndian),
  );
}

/** Returns a function that takes each chunk of a file in turn, and returns the row ends in it. */
function createChunkScanner(firstChunk) {
  const isUtf16 = Boolean(Encoding.detect(firstChunk, 'UTF16'));
  const isBigEndian = firstChunk[0] === BIG_ENDIAN_BOM_START;
  const bytesPerUnit = isUtf16 ? 2 : 1;
  let chunkOffset = 0;
  let isQuoted = false;
  let rowHasText = false;
  let isAfterText = false;

  return function scanChunk(bytes, isLastChunk) {
    const rowEnds = [];
    const units = isUtf16 ? toUtf16Units(bytes, isBigEndian) : bytes;
    const unitCount = units.length;
    for (let index = 0; index < unitCount; index++) {
      const unit = units[index];
      if (unit === QUOTE) {
        // The quote in 5"x opens nothing.
        isQuoted = !isQuoted && !isAfterText;
      }
      isAfterText =
        unit > SPACE &&
        unit !== QUOTE &&
        unit !== COMMA &&
        unit !== SEMICOLON &&
        unit !== VERTICAL_BAR;
      if (isAfterText) {
        rowHasText = true;
      } else if (
        (unit === LINE_FEED || unit === CARRIAGE_RETURN) &&
        rowHasText &&
        !isQuoted
      ) {
        rowEnds.push(chunkOffset + (index + 1) * bytesPerUnit);
        rowHasText = false;
      }
    }
    chunkOffset += bytes.length;
    return isLastChunk && rowHasText ? [...rowEnds, chunkOffset] : rowEnds;
  };
}

/**
 * Resolves to the byte offsets at which the first `maxCount` rows that are not blank end, in the
 * file whose content is `base64`. It decodes no text: in UTF-8 and CP932, the bytes of quotes and
 * line ends never occur within another character. It yields to the event loop between chunks.
 */
export async function findRowEnds(base64, maxCount) {
  let rowEnds = [];
  let scanChunk = null;
  let start = 0;
  while (start < base64.length && rowEnds.length < maxCount) {
    const end = start + BASE64_CHUNK_LENGTH;
    const bytes = toByteArray(base64.slice(start, end));
    if (start === 0) {
      scanChunk = createChunkScanner(bytes);
    } else {
      await delay(0);
    }
    rowEnds = rowEnds.concat(scanChunk(bytes, end >= base64.length));
    start = end;
  }
  return rowEnds.slice(0, maxCount);
}
