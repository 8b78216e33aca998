import {getRelationTypes} from '../../src/bazi/relations';

it.each([
  ['己', '甲', ['stemCombination']],
  ['甲', '庚', []],
  ['子', '辰', ['halfTrine']],
  ['申', '辰', []],
  ['寅', '申', ['clash', 'punishment']],
  ['巳', '寅', ['punishment', 'harm']],
  ['午', '午', ['punishment']],
  ['子', '子', []],
])('relates %s and %s as %j', (first, second, expected) => {
  expect(getRelationTypes(first, second)).toEqual(expected);
});
