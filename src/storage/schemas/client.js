import * as v from 'valibot';
import {isMunicipalityOf, isPrefectureCode} from '../../utils/places';
import {
  DateSchema,
  TimestampSchema,
  UuidSchema,
  createOptionalSchema,
  createRequiredTextSchema,
  createTextSchema,
} from './fields';

export const MAX_NAME_LENGTH = 50;
export const MAX_ADDRESS_LENGTH = 200;
export const SEXES = ['female', 'male'];

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const birthEntries = {
  birthDate: DateSchema,
  birthTime: createOptionalSchema(
    v.pipe(v.string(), v.regex(TIME_PATTERN, 'impossibleTime')),
  ),
  prefectureCode: v.custom(isPrefectureCode, 'selectionRequired'),
  municipalityCode: createOptionalSchema(v.string()),
};

const editableEntries = {
  familyName: createRequiredTextSchema(MAX_NAME_LENGTH),
  givenName: createRequiredTextSchema(MAX_NAME_LENGTH),
  familyNameKana: createOptionalSchema(createTextSchema(MAX_NAME_LENGTH)),
  sex: v.picklist(SEXES, 'selectionRequired'),
  ...birthEntries,
  addressDetail: createOptionalSchema(createTextSchema(MAX_ADDRESS_LENGTH)),
};

const municipalityCheck = v.forward(
  v.partialCheck(
    [['prefectureCode'], ['municipalityCode']],
    ({prefectureCode, municipalityCode}) =>
      municipalityCode === null ||
      isMunicipalityOf(municipalityCode, prefectureCode),
    'municipalityMismatch',
  ),
  ['municipalityCode'],
);

/** The fields that decide the pillars. */
export const BirthFieldsSchema = v.pipe(
  v.object(birthEntries),
  municipalityCheck,
);

/** The fields that a user enters. */
export const ClientFieldsSchema = v.pipe(
  v.object(editableEntries),
  municipalityCheck,
);

export const ClientSchema = v.pipe(
  v.object({
    id: UuidSchema,
    ...editableEntries,
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
    // 00:00 UTC on the date of the latest history entry, so no time zone can shift the date.
    lastReadingAt: createOptionalSchema(TimestampSchema),
  }),
  municipalityCheck,
);
