import {HEADER_KEY} from '../../src/storage/header';
import {
  chooseBackupFile,
  confirmRestore,
  exportBackup,
  openBackup,
} from '../support/backup';
import {pauseService} from '../support/service_faults';
import {test} from './fixtures';

/** Makes storage unreadable as soon as a restore has switched the generation. */
function scriptReloadFailure(page) {
  return page.evaluate(headerKey => {
    const {storage} = window.previewServices;
    const setMany = storage.setMany.bind(storage);
    storage.setMany = async valuesByKey => {
      await setMany(valuesByKey);
      if (headerKey in valuesByKey) {
        storage.fault = 'unreadable';
      }
    };
  }, HEADER_KEY);
}

test('first run', async ({app, page, captureScreen}) => {
  await app.load();
  await page.getByTestId('accept-disclaimer').waitFor();
  await captureScreen('welcome');
});

test('unreadable storage', async ({app, captureScreen}) => {
  await app.load({storage: 'unreadable'});
  await app.getControl('button', 'common.retry').waitFor();
  await captureScreen('load_failed');
  await pauseService(app.page, 'storage', 'open');
  await app.pressButton('common.retry');
  await captureScreen('loading');
});

test('unsupported device date', async ({app, captureScreen}) => {
  await app.load({today: '2101-06-01'});
  await app.getControl('heading', 'common.unsupportedDate.title').waitFor();
  await captureScreen('unsupported_date');
});

test('unreadable storage after a restore', async ({
  app,
  page,
  captureScreen,
}) => {
  await app.launch({clientCount: 1, billing: 'pro'});
  await openBackup(app);
  await chooseBackupFile(app, await exportBackup(app));
  await scriptReloadFailure(page);
  await confirmRestore(app);
  await app.getControl('heading', 'common.reloadFailed.title').waitFor();
  await captureScreen('reload_failed');
});
