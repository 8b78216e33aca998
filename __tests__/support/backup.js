import {mapValues} from 'es-toolkit/object/mapValues';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {DEFAULT_CALCULATION_METHOD} from '../../src/bazi/calculation_method';
import {BACKUP_TYPES} from '../../src/storage/backup_types';
import {HEADER_KEY, parseHeader} from '../../src/storage/header';
import {buildId, buildNote, buildPartner} from './builders';
import {getSharedFile, setPickedFile} from './file_services';
import {runToCompletion} from './store';

export const LOGO_BYTES = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10, 1);

export function buildSettings(overrides) {
  return {
    businessName: '四柱堂',
    logoUri: null,
    lastBackupAt: null,
    calculationMethod: DEFAULT_CALCULATION_METHOD,
    ...overrides,
  };
}

/** Returns the content of a database JSON. By default it holds 髙橋 and one note. */
export function buildBackupDocument({records, ...overrides} = {}) {
  return {
    format: 'yohashira-backup',
    schemaVersion: 1,
    createdAt: new Date(2026, 11, 24, 9, 30).toISOString(),
    records: {
      client: [buildPartner()],
      note: [
        buildNote({
          id: buildId(102),
          clientId: buildId(2),
          body: '独立の相談。',
        }),
      ],
      ...records,
    },
    ...overrides,
  };
}

/** Returns a zip of `contentsByPath`, each text or bytes. */
export function buildZip(contentsByPath) {
  return zipSync(
    mapValues(contentsByPath, content =>
      typeof content === 'string' ? strToU8(content) : content,
    ),
  );
}

export function buildBackupZip(documentOverrides, otherFiles) {
  return buildZip({
    'database.json': JSON.stringify(buildBackupDocument(documentOverrides)),
    ...otherFiles,
  });
}

export function readDatabaseText(zipBytes) {
  return strFromU8(unzipSync(zipBytes)['database.json']);
}

/** Resolves to the bytes of a shared backup. */
export async function exportBackup({store, services}) {
  await runToCompletion(store.backup.exportFile('share'));
  return getSharedFile(services).bytes;
}

export function pickBackup({store, services}, zipBytes) {
  setPickedFile(services, zipBytes);
  return runToCompletion(store.backup.restore.pickFile());
}

export async function restoreBackup(app, zipBytes) {
  await pickBackup(app, zipBytes);
  return runToCompletion(app.store.backup.restore.replaceData());
}

/** Returns the user's stored records of the current generation, by key without the generation. */
export function readUserData({backend: {values}}) {
  const {generation} = parseHeader(values.get(HEADER_KEY) ?? null);
  const prefix = `${generation}/`;
  return Object.fromEntries(
    Array.from(values)
      .filter(
        ([key]) =>
          key.startsWith(prefix) && BACKUP_TYPES.includes(key.split('/')[1]),
      )
      .map(([key, value]) => [key.slice(prefix.length), JSON.parse(value)]),
  );
}
