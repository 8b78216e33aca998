import {mapValues} from 'es-toolkit/object/mapValues';
import * as v from 'valibot';
import {CALCULATION_METHOD_OPTIONS} from '../../bazi/calculation_method';
import {
  TimestampSchema,
  createOptionalSchema,
  createTextSchema,
} from './fields';

export const MAX_BUSINESS_NAME_LENGTH = 50;

const LOGO_FILE_NAME_PATTERN = /^[\w-]+\.(png|jpg)$/;

export const SettingsSchema = v.object({
  businessName: createOptionalSchema(
    createTextSchema(MAX_BUSINESS_NAME_LENGTH),
  ),
  // A file name in the logo directory, whose path changes with iOS app updates.
  logoUri: createOptionalSchema(
    v.pipe(v.string(), v.regex(LOGO_FILE_NAME_PATTERN)),
  ),
  lastBackupAt: createOptionalSchema(TimestampSchema),
  calculationMethod: v.object(
    mapValues(CALCULATION_METHOD_OPTIONS, values => v.picklist(values)),
  ),
});
