import Encoding from 'encoding-japanese';
import {range} from 'es-toolkit/math/range';
import subsetFont from 'subset-font';
import {kanjiEntries} from './kanji.mjs';
import {readPackageFile} from './package_files.mjs';

const FONT_PACKAGE = '@expo-google-fonts/noto-serif-jp';
const CODE_POINT_RANGES = [
  [0x20, 0x17f], // Latin
  [0x2010, 0x203b], // Punctuation
  [0x2212, 0x2212], // Minus sign
  [0x25cb, 0x25cf], // Yin and yang circles
  [0x3000, 0x30ff], // CJK punctuation and kana
  [0xff01, 0xff9f], // Full-width and half-width forms
];

/** The IBM extension kanji occupy the CP932 lead bytes 0xFA to 0xFC. */
function listIbmExtensionKanji() {
  return range(0xfa, 0xfd).flatMap(leadByte =>
    range(0x40, 0xfd).map(trailByte =>
      Encoding.convert([leadByte, trailByte], {
        from: 'SJIS',
        to: 'UNICODE',
        type: 'string',
      }),
    ),
  );
}

/** Returns Noto Serif JP SemiBold, reduced to the characters of Japanese names and prose. */
export function buildFont({newForms, variants}) {
  const characters = [
    ...CODE_POINT_RANGES.map(([first, last]) =>
      String.fromCodePoint(...range(first, last + 1)),
    ),
    ...kanjiEntries
      .filter(entry => entry.codepoints.jis208 || entry.grade)
      .map(entry => entry.literal),
    ...Object.entries({...newForms, ...variants}).flat(),
    ...listIbmExtensionKanji(),
  ];
  return subsetFont(
    readPackageFile(`${FONT_PACKAGE}/600SemiBold/NotoSerifJP_600SemiBold.ttf`),
    characters.join(''),
    {targetFormat: 'sfnt', noLayoutClosure: true},
  );
}

export function readFontLicense() {
  return readPackageFile(`${FONT_PACKAGE}/LICENSE_FONT`).toString();
}
