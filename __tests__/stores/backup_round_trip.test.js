import {mapValues} from 'es-toolkit/object/mapValues';
import fc from 'fast-check';
import {CALCULATION_METHOD_OPTIONS} from '../../src/bazi/calculation_method';
import {TOPIC_IDS} from '../../src/readings/topics';
import {BACKUP_TYPES} from '../../src/storage/backup_types';
import {isBlank} from '../../src/utils/text';
import {
  LOGO_BYTES,
  buildSettings,
  exportBackup,
  readUserData,
  restoreBackup,
} from '../support/backup';
import {
  buildClient,
  buildHistoryEntry,
  buildId,
  buildNote,
} from '../support/builders';
import {launchProStore} from '../support/store';

// JSON syntax, line ends, a BOM, a compatibility ideograph, a lone surrogate and U+FFFD.
const SPECIAL_CHARACTERS = [
  '"',
  '\\',
  ']',
  '\n',
  '\r',
  '\0',
  '\u2028',
  '\uFEFF',
  '\uFA19',
  '𠮷',
  '\uD842',
  '\uFFFD',
];

const LOGOS = {
  'a.png': LOGO_BYTES,
  'a.jpg': Uint8Array.of(255, 216, 255, 224, 0, 16, 74, 70, 73, 70),
};

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...SPECIAL_CHARACTERS),
      fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    ),
    minLength: 1,
    maxLength: 40,
  })
  .filter(text => !isBlank(text));
const formArbitrary = fc.constantFrom('new', 'old');

function createListArbitrary(fieldArbitraries, buildRecord, options) {
  return fc
    .array(fc.record(fieldArbitraries), options)
    .map(records =>
      records.map((fields, index) =>
        buildRecord({...fields, id: buildId(index)}),
      ),
    );
}

const clientsArbitrary = createListArbitrary(
  {
    familyName: textArbitrary,
    addressDetail: fc.option(textArbitrary),
    birthTime: fc.constantFrom(null, '23:59'),
  },
  buildClient,
  {minLength: 1},
);

const settingsArbitrary = fc
  .record({
    businessName: fc.option(textArbitrary),
    logoUri: fc.constantFrom(null, ...Object.keys(LOGOS)),
    calculationMethod: fc.record(
      mapValues(CALCULATION_METHOD_OPTIONS, values =>
        fc.constantFrom(...values),
      ),
    ),
  })
  .map(buildSettings);

const recordsArbitrary = clientsArbitrary.chain(clients => {
  const clientId = fc.constantFrom(...clients.map(client => client.id));
  return fc.record({
    client: fc.constant(clients),
    note: createListArbitrary({clientId, body: textArbitrary}, buildNote),
    historyEntry: createListArbitrary(
      {
        clientId,
        summary: textArbitrary,
        partnerClientId: fc.option(fc.oneof(clientId, fc.uuid())),
      },
      buildHistoryEntry,
    ),
    nameOverride: createListArbitrary(
      {clientId, form: formArbitrary, strokes: fc.integer({min: 1, max: 64})},
      fields => ({...fields, char: '𠮷'}),
    ),
    nameForm: fc.array(fc.record({clientId, form: formArbitrary})),
    reportMessage: fc.array(fc.record({clientId, body: textArbitrary})),
    topicEdit: fc.array(
      fc.record({
        clientId,
        topicId: fc.constantFrom(...TOPIC_IDS),
        isOmitted: fc.boolean(),
        headline: fc.option(textArbitrary),
        body: fc.option(textArbitrary),
        chartHash: fc.uuid(),
      }),
    ),
    drillStat: fc.array(
      fc.record({
        date: fc.constantFrom('2026-12-31', '2027-01-01'),
        asked: fc.constant(9),
        correct: fc.nat(9),
      }),
    ),
    settings: fc.tuple(settingsArbitrary),
  });
});

/** The logo is compared by its bytes and extension, because a restore renames it. */
function readState({store, services}) {
  const {logoPath} = store.settings;
  const records = readUserData(services.storage);
  records['settings/main'].logoUri = logoPath?.slice(-3);
  return {
    records,
    logoBytes: logoPath && services.fileSystem.readBytes(logoPath),
  };
}

it('generates every type that a backup holds', () => {
  const [records] = fc.sample(recordsArbitrary, {seed: 11, numRuns: 1});

  expect(new Set(Object.keys(records))).toEqual(new Set(BACKUP_TYPES));
});

it('export, then restore on another phone, returns equal data', () =>
  fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      recordsArbitrary,
      async (sourceRecords, targetRecords) => {
        const source = await launchProStore(sourceRecords);
        const target = await launchProStore(targetRecords);
        if (source.store.settings.logoPath) {
          source.services.fileSystem.writeBytes(
            source.store.settings.logoPath,
            LOGOS[source.store.settings.logoUri],
          );
        }

        await restoreBackup(target, await exportBackup(source));

        expect(readState(target)).toEqual(readState(source));
      },
    ),
    {seed: 11, numRuns: 60},
  ));
