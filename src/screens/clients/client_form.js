import {valibotResolver} from '@hookform/resolvers/valibot';
import {ClientFieldsSchema} from '../../storage/schemas/client';

/** Returns the form values for `client`, or unset values for a new client. */
export function toFormValues(client = {}) {
  return {
    familyName: client.familyName ?? '',
    givenName: client.givenName ?? '',
    familyNameKana: client.familyNameKana ?? '',
    sex: client.sex ?? null,
    birthDate: client.birthDate ?? null,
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
    birthTime: isBirthTimeUnknown ? null : values.birthTime,
    addressDetail: values.addressDetail.trim() || null,
  };
}

const resolveClientFields = valibotResolver(ClientFieldsSchema);

/** The react-hook-form resolver of the client editor. */
export function resolveClientForm(values, context, options) {
  return resolveClientFields(toClientFields(values), context, options);
}
