import {valibotResolver} from '@hookform/resolvers/valibot';
import {ClientFieldsSchema} from '../../storage/schemas/client';
import {
  analyzeBirthDate,
  formatDateInput,
  parseBirthDate,
} from '../../utils/date_parser';
import {isBlank} from '../../utils/text';

/** Returns the form values for `client`, or unset values for a new client. `birthDate` is free text. */
export function toFormValues(client = {}) {
  return {
    familyName: client.familyName ?? '',
    givenName: client.givenName ?? '',
    familyNameKana: client.familyNameKana ?? '',
    sex: client.sex ?? null,
    birthDate: client.birthDate ? formatDateInput(client.birthDate) : '',
    birthTime: client.birthTime ?? null,
    isBirthTimeUnknown: client.birthTime === null,
    prefectureCode: client.prefectureCode ?? null,
    municipalityCode: client.municipalityCode ?? null,
    addressDetail: client.addressDetail ?? '',
  };
}

/** Returns the client fields for the form `values`. Text is trimmed but never normalised. */
export function toClientFields({isBirthTimeUnknown, ...values}) {
  return {
    ...values,
    familyName: values.familyName.trim(),
    givenName: values.givenName.trim(),
    familyNameKana: values.familyNameKana.trim() || null,
    birthDate: parseBirthDate(values.birthDate),
    birthTime: isBirthTimeUnknown ? null : values.birthTime,
    addressDetail: values.addressDetail.trim() || null,
  };
}

const resolveClientFields = valibotResolver(ClientFieldsSchema);

/** The react-hook-form resolver of the client editor. */
export async function resolveClientForm(values, context, options) {
  const result = await resolveClientFields(
    toClientFields(values),
    context,
    options,
  );
  // The schema sees a refused text only as a missing date; the parser knows the cause.
  if (result.errors.birthDate && !isBlank(values.birthDate)) {
    result.errors.birthDate.message = analyzeBirthDate(values.birthDate).error;
  }
  return result;
}
