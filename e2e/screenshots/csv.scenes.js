import {SAMPLE_SHEET, buildSampleSheet} from '../../dev/samples/client_sheet';
import {formatCount} from '../../src/locales/formatters';
import {openCsvImport, pickCsvFile} from '../support/csv';
import {getRow, pressRow} from '../support/rows';
import {pauseService, setDiskFull} from '../support/service_faults';
import {test} from './fixtures';

function openRowGroup(app, rowGroup) {
  return app.pressPickerRow(`csv.groups.${rowGroup}.title`);
}

function confirmImport({page, t}, clientCount) {
  return page
    .getByRole('button', {
      name: formatCount(t, 'csv.preview.confirm', clientCount),
    })
    .click();
}

test('csv import', async ({app, page, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await openCsvImport(app);
  await captureScreen('csv_start');
  await pickCsvFile(app, SAMPLE_SHEET);
  await captureScreen('csv_preview');
  await page.getByText(app.t('csv.columns.footer')).scrollIntoViewIfNeeded();
  await captureScreen('csv_columns');
  await app.setStorageFault('full');
  await confirmImport(app, 4);
  await captureScreen('csv_write_failed');
  await app.setStorageFault(null);
  await confirmImport(app, 4);
  await captureScreen('csv_result');
});

test('csv rows', async ({app, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await openCsvImport(app);
  await pickCsvFile(
    app,
    `${SAMPLE_SHEET}\r\n${'長'.repeat(60)} 花子,,,,,東京,`,
  );
  for (const rowGroup of ['new', 'duplicate', 'invalid']) {
    await openRowGroup(app, rowGroup);
    await captureScreen(`csv_rows_${rowGroup}`);
    await app.pressButton('common.back');
  }
  await app.pressButton('csv.preview.showRows');
  await captureScreen('csv_rows_unknown_municipality');
});

test('csv faults', async ({app, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await openCsvImport(app);
  await pickCsvFile(app, 'PK', {name: '顧客名簿.xlsx'});
  await captureScreen('csv_refused');
  await pickCsvFile(app, '林 誠,男,1972/11/29', {
    buttonKey: 'csv.file.chooseAnother',
  });
  await captureScreen('csv_unmapped');
});

test('csv progress', async ({app, page, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await openCsvImport(app);
  await pickCsvFile(app, buildSampleSheet(1000));
  await page.evaluate(() => {
    const {storage} = window.previewServices;
    let writeCount = 0;
    storage.setMany = () =>
      new Promise(resolve => writeCount++ < 1 && resolve());
  });
  await confirmImport(app, 1000);
  await page.getByText('25%').waitFor();
  await captureScreen('csv_progress');
});

test('csv settings', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 1});
  await app.selectTab('settings.title');
  await getRow(app, 'csv.title').scrollIntoViewIfNeeded();
  await captureScreen('csv_locked');
  await pressRow(app, 'csv.export.title');
  await app.pressButton('subscription.paywall.subscribe');
  const resumeExport = await pauseService(page, 'fileSystem', 'writeText');
  await pressRow(app, 'csv.export.title');
  await captureScreen('csv_exporting');
  await setDiskFull(page, true);
  await resumeExport();
  await captureScreen('csv_export_failed');
});
