import {FORMAT_VERSION} from '../../storage/header';

export const FORMAT_NAME = 'yohashira-backup';
/** What decoding leaves for bytes that are not UTF-8. A backup holds it only as an escape. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns the database JSON piece by piece, one record a line, so it is never whole in memory. */
export default class DatabaseSerializer {
  openType = null;

  serializeStart(createdAt) {
    return `{"format":"${FORMAT_NAME}","schemaVersion":${FORMAT_VERSION},"createdAt":"${createdAt}","records":{\n`;
  }

  /** The batches of one `type` must be consecutive. */
  serializeBatch(type, records) {
    if (records.length === 0) {
      return '';
    }
    const separator = this.getSeparator(type);
    this.openType = type;
    const lines = records.map(record => JSON.stringify(record)).join(',\n');
    return separator + lines.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  }

  serializeEnd() {
    return this.openType === null ? '}}\n' : '\n]}}\n';
  }

  getSeparator(type) {
    if (type === this.openType) {
      return ',\n';
    }
    return `${this.openType === null ? '' : '\n],\n'}"${type}":[\n`;
  }
}
