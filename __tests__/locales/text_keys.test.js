import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {difference} from 'es-toolkit/array/difference';
import {flattenObject} from 'es-toolkit/object/flattenObject';
import en from '../../src/locales/en';
import ja from '../../src/locales/ja';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const japaneseKeys = Object.keys(flattenObject(ja));
const englishKeys = Object.keys(flattenObject(en)).map(key =>
  key.replace(PLURAL_SUFFIX_PATTERN, ''),
);

function listLiteralKeysInSource() {
  return readdirSync('src', {recursive: true})
    .filter(path => path.endsWith('.js'))
    .flatMap(path =>
      Array.from(
        readFileSync(join('src', path), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
        match => match[1],
      ),
    );
}

it('has English text for every Japanese key', () => {
  expect(difference(japaneseKeys, englishKeys)).toEqual([]);
});

it('has Japanese text for every English key', () => {
  expect(difference(englishKeys, japaneseKeys)).toEqual([]);
});

it('has text for every literal key in the source', () => {
  expect(difference(listLiteralKeysInSource(), japaneseKeys)).toEqual([]);
});
