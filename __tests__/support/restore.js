import {range} from 'es-toolkit/math/range';
import {HEADER_KEY} from '../../src/storage/header';
import {
  LOGO_BYTES,
  buildBackupZip,
  buildSettings,
  readUserData,
  restoreBackup,
} from './backup';
import {buildClient, buildId, buildNote, buildPartner} from './builders';
import {createProServices} from './services';
import {launchStore} from './store';

export const OLD_LOGO_BYTES = Uint8Array.of(255, 216, 255);
// The client with buildId(1) is in both the old data and the backup. The notes take three writes.
export const BACKUP_ZIP = buildBackupZip(
  {
    records: {
      client: [buildClient({givenName: '恵'}), buildPartner()],
      note: range(600).map(number =>
        buildNote({id: buildId(1000 + number), body: '独立の相談。'}),
      ),
      drillStat: [{date: '2026-12-01', asked: 4, correct: 3}],
      settings: [buildSettings({businessName: '新堂', logoUri: 'old.png'})],
    },
  },
  {'logo.png': LOGO_BYTES},
);

export function launchWithOldData(records) {
  const services = createProServices();
  services.fileSystem.writeBytes('/documents/logo/old.png', OLD_LOGO_BYTES);
  return launchStore({
    records: {
      client: [buildClient()],
      note: [buildNote()],
      settings: [buildSettings({logoUri: 'old.png'})],
      ...records,
    },
    services,
  });
}

/** Returns the stored data, with the bytes of the logo in place of its generated name. */
export function readState({storage, fileSystem}) {
  const {
    'settings/main': {logoUri, ...settings},
    ...records
  } = readUserData(storage);
  return {
    records,
    settings,
    logoBytes: fileSystem.readBytes(`/documents/logo/${logoUri}`),
  };
}

export async function readRestoredState() {
  const app = await launchWithOldData();
  await restoreBackup(app, BACKUP_ZIP);
  return readState(app.services);
}

/** Calls `listener` when the restore switches the header. */
export function listenToSwitch({storage}, listener) {
  jest.spyOn(storage, 'setMany').mockImplementation(async values => {
    storage.backend.setMany(values);
    if (HEADER_KEY in values) {
      listener();
    }
  });
}
