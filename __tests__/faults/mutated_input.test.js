import set from 'es-toolkit/compat/set';
import {cloneDeep} from 'es-toolkit/object/cloneDeep';
import {attempt} from 'es-toolkit/util/attempt';
import fc from 'fast-check';
import * as v from 'valibot';
import i18n from '../../src/locales/i18n';
import {ClientFieldsSchema} from '../../src/storage/schemas/client';
import {DateSchema} from '../../src/storage/schemas/fields';
import {analyzeBirthDate} from '../../src/utils/date_parser';
import {
  LOGO_BYTES,
  buildBackupDocument,
  buildSettings,
  buildZip,
  pickBackup,
} from '../support/backup';
import {
  buildClient,
  buildHistoryEntry,
  buildId,
  buildNote,
  buildPartner,
} from '../support/builders';
import {buildClientChart} from '../support/charts';
import {parseClientRows} from '../support/csv';
import {launchProStore, runToCompletion} from '../support/store';
import {
  createMutatedBytesArbitrary,
  createMutatedTextArbitrary,
} from './support/mutations';

function expectMessage(key) {
  for (const language of ['en', 'ja']) {
    expect(i18n.getResourceBundle(language)).toHaveProperty(
      key,
      expect.any(String),
    );
  }
}

describe('a mutated date is valid or has a message', () => {
  it.each([
    '1983/8/21',
    '19000101',
    '2100-12-31',
    'S58.8.21',
    '令和元年五月一日',
    '1983年（昭和58年）8月21日',
    'Aug 21, 1983',
    '29/2/2000',
  ])('from %s', original => {
    fc.assert(
      fc.property(createMutatedTextArbitrary(original), text => {
        const {date, error} = analyzeBirthDate(text);
        if (error) {
          expectMessage(`validation.${error}`);
        } else {
          v.assert(DateSchema, date);
        }
      }),
      {seed: 1, numRuns: 200},
    );
  });
});

describe('each row of a mutated CSV file has a chart or a message', () => {
  const CSV = [
    '氏名,ふりがな,性別,生年月日,出生時刻,出生地,メモ',
    '沢田 恵美,さわだ えみ,女,1988/5/17,14:30,福岡県福岡市中央区天神,"転職,\n""独立"""',
    '髙橋 直樹,,M,昭和61年9月20日,午後0時10分,東京都新宿区,',
  ].join('\r\n');

  function verifyCsv(content) {
    const [fileError, rows] = attempt(() => parseClientRows(content));
    if (fileError) {
      expectMessage(`csv.fileErrors.${fileError.code}.message`);
      return;
    }
    for (const {errors, fields} of rows) {
      for (const {field, messageKey, value} of errors) {
        expectMessage(`csv.fields.${field}`);
        expectMessage(messageKey);
        expect(value).toEqual(expect.any(String));
      }
      if (errors.length === 0) {
        buildClientChart(v.parse(ClientFieldsSchema, fields));
      }
    }
  }

  it.each([
    ['text', createMutatedTextArbitrary(CSV)],
    ['UTF-8 bytes', createMutatedBytesArbitrary(Buffer.from(CSV))],
    [
      'UTF-16 bytes',
      createMutatedBytesArbitrary(Buffer.from(`\uFEFF${CSV}`, 'utf16le')),
    ],
  ])('with mutated %s', (_, contentArbitrary) => {
    fc.assert(fc.property(contentArbitrary, verifyCsv), {
      seed: 1,
      numRuns: 200,
    });
  });
});

describe('a mutated backup is restored in full or refused with a message', () => {
  const DOCUMENT = buildBackupDocument({
    records: {
      client: [buildClient(), buildPartner()],
      note: [buildNote()],
      historyEntry: [buildHistoryEntry()],
      nameOverride: [
        {
          id: buildId(301),
          clientId: buildId(1),
          char: '恵',
          form: 'new',
          strokes: 11,
        },
      ],
      nameForm: [{clientId: buildId(1), form: 'old'}],
      drillStat: [{date: '2026-12-01', asked: 4, correct: 3}],
      settings: [buildSettings({logoUri: 'old.png'})],
    },
  });

  function zipDatabase(text) {
    return buildZip({'database.json': text, 'logo.png': LOGO_BYTES});
  }

  /** Lists `{path, value}` for every value nested in `parent`. */
  function listNestedValues(parent, parentPath = []) {
    return Object.entries(parent).flatMap(([key, value]) => {
      const path = [...parentPath, key];
      const isNested = typeof value === 'object' && value !== null;
      return [
        {path, value},
        ...(isNested ? listNestedValues(value, path) : []),
      ];
    });
  }

  function createReplacementArbitrary({path, value}) {
    return fc
      .oneof(
        fc.constantFrom(
          undefined,
          null,
          '',
          0,
          -1,
          [],
          {},
          buildId(1),
          'constructor',
        ),
        fc.jsonValue({maxDepth: 1}),
        createMutatedTextArbitrary(String(value)),
      )
      .map(replacement =>
        JSON.stringify(set(cloneDeep(DOCUMENT), path, replacement)),
      );
  }

  async function verifyBackup(zipBytes) {
    jest.clearAllTimers();
    const {store, services} = await launchProStore();
    const {status, reason} = await pickBackup({store, services}, zipBytes);
    if (status === 'failed') {
      // The reason of an unexpected exception.
      expect(reason).not.toBe('unreadableFile');
      expectMessage(`backup.errors.${reason}`);
      return;
    }
    await runToCompletion(store.backup.restore.replaceData());
    for (const {id} of store.clients.all) {
      expect((await store.openWorkspace(id)).chart).not.toBeNull();
    }
    expect(await runToCompletion(store.backup.exportFile('share'))).toEqual({
      status: 'completed',
      omittedCount: 0,
    });
  }

  it.each([
    [
      'values',
      fc.oneof(...listNestedValues(DOCUMENT).map(createReplacementArbitrary)),
    ],
    ['JSON text', createMutatedTextArbitrary(JSON.stringify(DOCUMENT))],
  ])('with mutated %s', (_, textArbitrary) =>
    fc.assert(
      fc.asyncProperty(textArbitrary, text => verifyBackup(zipDatabase(text))),
      {seed: 1, numRuns: 60},
    ),
  );

  it('with mutated zip bytes', () =>
    fc.assert(
      fc.asyncProperty(
        createMutatedBytesArbitrary(zipDatabase(JSON.stringify(DOCUMENT))),
        verifyBackup,
      ),
      {seed: 1, numRuns: 60},
    ));
});
