import * as v from 'valibot';
import {
  ClientFieldsSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
} from '../../storage/schemas/client';
import {MAX_NOTE_LENGTH, NoteFieldsSchema} from '../../storage/schemas/note';
import {parseBirthplace} from './birthplace';
import {IMPORT_FIELDS, hasSeveralColumns} from './columns';
import {
  hasLostCharacters,
  isConvertedToDate,
  unescapeTextCell,
} from './text_cells';
import {parseDateCell, parseSexCell, parseTimeCell} from './value_cells';

const NAME_FIELDS = [
  'fullName',
  'familyName',
  'givenName',
  'fullNameKana',
  'familyNameKana',
];
const MAX_LENGTHS = {
  familyName: MAX_NAME_LENGTH,
  givenName: MAX_NAME_LENGTH,
  familyNameKana: MAX_NAME_LENGTH,
  addressDetail: MAX_ADDRESS_LENGTH,
  note: MAX_NOTE_LENGTH,
};
const NAME_SEPARATOR_PATTERN = /[\s,]+/;
const HONORIFIC_PATTERN = /(様|さん)$/;
const REMARK_PATTERN = /[(（【※]/;

function readCells(cells, mapping, addError) {
  const texts = {};
  IMPORT_FIELDS.forEach(field => {
    const cell = cells[mapping.indexOf(field)] ?? '';
    if (NAME_FIELDS.includes(field) && hasLostCharacters(cell)) {
      addError(field, 'csv.cellErrors.lostCharacters', cell);
    }
    if (field === 'addressDetail' && isConvertedToDate(cell)) {
      addError(field, 'csv.cellErrors.convertedToDate', cell);
    }
    texts[field] = unescapeTextCell(cell);
  });
  return texts;
}

function readName({fullName, familyName, givenName}, addError) {
  if (fullName === '' || (familyName && givenName)) {
    return {familyName, givenName};
  }
  if (REMARK_PATTERN.test(fullName)) {
    addError('fullName', 'csv.cellErrors.nameWithRemark', fullName);
    return {};
  }
  const parts = fullName
    .replace(HONORIFIC_PATTERN, '')
    .trim()
    .split(NAME_SEPARATOR_PATTERN);
  if (parts.length !== 2) {
    addError('fullName', 'csv.cellErrors.unsplittableName', fullName);
    return {};
  }
  return {familyName: parts[0], givenName: parts[1]};
}

function readSex(texts, addError) {
  const sex = parseSexCell(texts.sex);
  if (!sex) {
    addError('sex', 'csv.cellErrors.unreadableSex', texts.sex);
    return {};
  }
  return {sex};
}

function readBirth({birthDate, birthTime}, addError) {
  const dateCell = parseDateCell(birthDate);
  const timeCell = parseTimeCell(birthTime);
  if (dateCell.errorKey) {
    addError('birthDate', dateCell.errorKey, birthDate);
  }
  if (timeCell.errorKey) {
    addError('birthTime', timeCell.errorKey, birthTime);
  } else if (birthTime && dateCell.time && dateCell.time !== timeCell.time) {
    addError('birthTime', 'csv.cellErrors.conflictingTimes', birthTime);
  }
  return {birthDate: dateCell.date, birthTime: timeCell.time ?? dateCell.time};
}

/** Several note columns become one note, each part under its header. */
function readNote(cells, {columns, mapping}, addError) {
  const hasSeveralNotes = hasSeveralColumns(mapping, 'note');
  const parts = [];
  mapping.forEach((field, index) => {
    if (field === 'note' && cells[index]) {
      const header = hasSeveralNotes && columns[index].header;
      parts.push(header ? `${header}\n${cells[index]}` : cells[index]);
    }
  });
  const body = parts.join('\n\n');
  if (body && !v.is(NoteFieldsSchema, {body})) {
    addError('note', 'validation.tooLong', body);
  }
  return body || null;
}

/** A field is undefined when its cell already has an error, which is not reported twice. */
function validateFields(fields, addError) {
  v.safeParse(ClientFieldsSchema, fields).issues?.forEach(issue => {
    const field = issue.path[0].key;
    if (fields[field] !== undefined) {
      addError(field, `validation.${issue.message}`, fields[field]);
    }
  });
}

/**
 * Reads one table row as a client. `options` are the table's `columns`, their `mapping` and the
 * `defaultPrefectureCode`. The result's `fields` are valid when its `errors` are empty. An error is
 * `{field, messageKey, value, maxLength}`.
 */
export function parseClientRow({rowNumber, cells}, options) {
  const errors = [];
  const addError = (field, messageKey, value) =>
    errors.push({field, messageKey, value, maxLength: MAX_LENGTHS[field]});

  // An unquoted delimiter shifts every cell after it into the wrong column.
  const extraCell = cells.slice(options.columns.length).find(Boolean);
  if (extraCell) {
    addError('extraCell', 'csv.cellErrors.extraCell', extraCell);
  }

  const texts = readCells(cells, options.mapping, addError);
  const birthplace = parseBirthplace(
    texts.prefecture,
    texts.municipality,
    options.defaultPrefectureCode,
  );
  const {prefectureCode, municipalityCode, remainder = ''} = birthplace;
  const fields = {
    ...readName(texts, addError),
    familyNameKana:
      texts.familyNameKana ||
      texts.fullNameKana.split(NAME_SEPARATOR_PATTERN)[0] ||
      null,
    ...readSex(texts, addError),
    ...readBirth(texts, addError),
    prefectureCode,
    municipalityCode,
    addressDetail: `${remainder} ${texts.addressDetail}`.trim() || null,
  };
  if (birthplace.errorKey) {
    const placeText = `${texts.prefecture} ${texts.municipality}`.trim();
    addError('birthplace', birthplace.errorKey, placeText);
  }
  validateFields(fields, addError);

  return {
    rowNumber,
    name: texts.fullName || `${texts.familyName} ${texts.givenName}`.trim(),
    fields,
    noteBody: readNote(cells, options, addError),
    errors,
    lacksPrefecture: Boolean(birthplace.lacksPrefecture),
    hasUnknownMunicipality: municipalityCode === null && remainder !== '',
  };
}
