import {noop} from 'es-toolkit/function/noop';
import {sumBy} from 'es-toolkit/math/sumBy';
import {isPlainObject} from 'es-toolkit/predicate/isPlainObject';
import {attempt} from 'es-toolkit/util/attempt';
import * as v from 'valibot';
import {BACKUP_TYPES} from '../../storage/backup_types';
import {FORMAT_VERSION} from '../../storage/header';
import {buildRecordKey} from '../../storage/keys';
import {RECORD_TYPES} from '../../storage/record_types';
import {TimestampSchema} from '../../storage/schemas/fields';
import {forEachInBatches} from '../../utils/batches';
import {BYTE_ORDER_MARK} from '../../utils/file_signatures';
import BackupError from './BackupError';
import {FORMAT_NAME, REPLACEMENT_CHARACTER} from './DatabaseSerializer';

const RECORDS_PER_BATCH = 150;

const DocumentSchema = v.object({
  createdAt: TimestampSchema,
  records: v.pipe(
    v.custom(isPlainObject),
    v.record(v.string(), v.custom(Array.isArray)),
  ),
});

function parseDocument(text) {
  const [error, document] = attempt(() =>
    JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text),
  );
  if (error || text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError('invalidJson');
  }
  if (document?.format !== FORMAT_NAME) {
    throw new BackupError('missingDatabase');
  }
  if (document.schemaVersion !== FORMAT_VERSION) {
    throw new BackupError('otherVersion');
  }
  if (!v.is(DocumentSchema, document)) {
    throw new BackupError('invalidJson');
  }
  // Skipping a type that a later version added would lose its records silently.
  if (
    Object.keys(document.records).some(type => !BACKUP_TYPES.includes(type))
  ) {
    throw new BackupError('otherVersion');
  }
  return document;
}

/** Returns a function that validates the next record of `type`, or throws a BackupError. */
function createRecordParser(type, clientIds) {
  const {schema, scope} = RECORD_TYPES[type];
  const keys = new Set();
  const createError = reason =>
    new BackupError(reason, {type, number: keys.size + 1});

  return function parseRecord(input) {
    const {success, output: record} = v.safeParse(schema, input);
    if (!success) {
      throw createError('invalidRecord');
    }
    if (scope === 'client' && !clientIds.has(record.clientId)) {
      throw createError('orphanedRecord');
    }
    // Two records are duplicates when one would overwrite the other, in any generation.
    const key = buildRecordKey(0, type, record);
    if (keys.has(key)) {
      throw createError('duplicateRecord');
    }
    keys.add(key);
    return record;
  };
}

/**
 * Validates the whole database JSON `text`, and calls `onProgress` with a fraction. Resolves to
 * `{createdAt, recordsByType}`, with an array for each of BACKUP_TYPES, or rejects with a
 * BackupError.
 */
export async function parseDatabase(text, onProgress = noop) {
  const {createdAt, records: inputsByType} = parseDocument(text);
  const recordCount = sumBy(
    Object.values(inputsByType),
    inputs => inputs.length,
  );
  const clientIds = new Set(inputsByType.client?.map(client => client?.id));
  const recordsByType = {};
  let parsedCount = 0;

  for (const type of BACKUP_TYPES) {
    const parseRecord = createRecordParser(type, clientIds);
    recordsByType[type] = [];
    await forEachInBatches(
      inputsByType[type] ?? [],
      input => {
        recordsByType[type].push(parseRecord(input));
        parsedCount++;
        if (parsedCount % RECORDS_PER_BATCH === 0) {
          onProgress(parsedCount / recordCount);
        }
      },
      {costPerBatch: RECORDS_PER_BATCH},
    );
  }
  return {createdAt, recordsByType};
}
