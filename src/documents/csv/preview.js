import {forEachInBatches} from '../../utils/batches';
import {foldText} from '../../utils/text_folding';
import {parseClientRow} from './client_row';

const ROWS_PER_BATCH = 250;

/** Two clients are duplicates when this key is equal: 髙橋 and 高橋 count as one name. */
export function buildDuplicateKey({familyName, givenName, birthDate}) {
  return birthDate + foldText(familyName + givenName);
}

/**
 * Resolves to the parsed rows of a table by group. Each row is in one of `new`, `duplicate` (of one
 * of `clients` or of an earlier row) and `invalid`. `unknownMunicipality` holds the new rows that
 * take the prefecture's longitude, and `withoutPrefecture` those that need `defaultPrefectureCode`.
 */
export async function buildPreview(
  {columns, rows},
  {mapping, defaultPrefectureCode, clients, onProgress},
) {
  const options = {columns, mapping, defaultPrefectureCode};
  const knownKeys = new Set(clients.map(buildDuplicateKey));
  const preview = {
    new: [],
    duplicate: [],
    invalid: [],
    unknownMunicipality: [],
    withoutPrefecture: [],
  };

  function classifyRow({errors, fields}) {
    if (errors.length > 0) {
      return 'invalid';
    }
    const key = buildDuplicateKey(fields);
    if (knownKeys.has(key)) {
      return 'duplicate';
    }
    knownKeys.add(key);
    return 'new';
  }

  function addRow(tableRow) {
    const row = parseClientRow(tableRow, options);
    const group = classifyRow(row);
    preview[group].push(row);
    if (group === 'new' && row.hasUnknownMunicipality) {
      preview.unknownMunicipality.push(row);
    }
    if (row.lacksPrefecture) {
      preview.withoutPrefecture.push(row);
    }
  }

  await forEachInBatches(rows, addRow, {
    costPerBatch: ROWS_PER_BATCH,
    onProgress,
  });
  return preview;
}
