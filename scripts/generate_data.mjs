// Regenerates src/data and the bundled font from the pinned devDependencies.
import {writeFileSync} from 'node:fs';
import {buildFont, readFontLicense} from './data/font.mjs';
import {buildKanjiForms, buildKanjiStrokes} from './data/kanji.mjs';
import {buildPlaces} from './data/places.mjs';
import {buildSoftwareLicenses} from './data/software_licenses.mjs';
import {buildSolarTerms} from './data/solar_terms.mjs';

/** An editor that normalises Unicode would replace these with their unified forms. */
function escapeCompatibilityIdeographs(json) {
  return json.replace(
    /[\uF900-\uFAFF]/g,
    character => `\\u${character.charCodeAt(0).toString(16)}`,
  );
}

/** Writes one array element per line, so that a diff shows the rows that changed. */
function writeDataFile(fileName, value) {
  const json = Array.isArray(value)
    ? `[\n${value.map(row => JSON.stringify(row)).join(',\n')}\n]`
    : JSON.stringify(value, null, 1);
  writeFileSync(
    `src/data/${fileName}`,
    `${escapeCompatibilityIdeographs(json)}\n`,
  );
}

const kanjiForms = buildKanjiForms();
const fontLicense = readFontLicense();

writeDataFile('solar_terms.json', buildSolarTerms());
writeDataFile('places.json', buildPlaces());
writeDataFile('kanji_strokes.json', buildKanjiStrokes());
writeDataFile('kanji_forms.json', kanjiForms);
writeDataFile('software_licenses.json', buildSoftwareLicenses(fontLicense));
writeFileSync(
  'assets/fonts/NotoSerifJP-SemiBold.ttf',
  await buildFont(kanjiForms),
);
writeFileSync('assets/fonts/OFL.txt', fontLicense);
