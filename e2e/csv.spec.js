import {readFile} from 'node:fs/promises';
import Encoding from 'encoding-japanese';
import {SAMPLE_SHEET} from '../dev/samples/client_sheet';
import {openCsvImport, pickCsvFile} from './support/csv';
import {expect, test} from './support/fixtures';
import {getRow} from './support/rows';

test('a CP932 list imports, and its export holds only duplicates', async ({
  app,
  page,
}) => {
  await app.launch({billing: 'pro'});
  await openCsvImport(app);
  await pickCsvFile(
    app,
    Encoding.convert(SAMPLE_SHEET, {
      from: 'UNICODE',
      to: 'SJIS',
      type: 'array',
    }),
  );
  await app.pickOption('csv.prefecture.label', '13');
  await page.getByRole('button', {name: 'Add 5 clients'}).click();
  await app.pressButton('backup.showClients');

  await app.load({billing: 'pro'});
  await expect(app.getClientRow('髙木 早苗')).toBeVisible();
  await app.selectTab('settings.title');
  const exportedBytes = await readFile(
    await app.downloadFile(getRow(app, 'csv.export.title')),
  );
  await openCsvImport(app);
  await pickCsvFile(app, exportedBytes);

  await expect(
    page.getByRole('button', {name: 'Duplicates: 5 rows'}),
  ).toBeVisible();
  await expect(
    app.getControl('button', 'csv.preview.nothingToAdd'),
  ).toBeDisabled();
});
