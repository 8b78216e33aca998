import * as v from 'valibot';
import {ClientFieldsSchema} from '../../src/storage/schemas/client';
import {buildClientFields} from '../support/builders';

it.each([
  ['familyName', '\u3000 ', 'required'],
  ['givenName', 'あ'.repeat(51), 'tooLong'],
  ['sex', null, 'selectionRequired'],
  ['birthDate', null, 'dateRequired'],
  ['birthDate', '1990-02-30', 'impossibleDate'],
  ['birthDate', '1900-02-29', 'impossibleDate'],
  ['birthDate', '1899-12-31', 'dateOutOfRange'],
  ['birthDate', '2101-01-01', 'dateOutOfRange'],
  ['birthTime', '24:00', 'impossibleTime'],
  ['prefectureCode', '48', 'selectionRequired'],
  ['municipalityCode', '13104', 'municipalityMismatch'],
  ['municipalityCode', '40', 'municipalityMismatch'],
])('refuses the %s %j as %s', (field, value, expectedMessage) => {
  const {issues} = v.safeParse(
    ClientFieldsSchema,
    buildClientFields({[field]: value}),
  );

  expect(v.flatten(issues).nested).toEqual({[field]: [expectedMessage]});
});

it('counts a supplementary character once toward the name limit', () => {
  expect(
    v.is(ClientFieldsSchema, buildClientFields({familyName: '𠮷'.repeat(50)})),
  ).toBe(true);
});
