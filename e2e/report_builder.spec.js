import {readFile} from 'node:fs/promises';
import {CLIENT} from './support/clients';
import {expect, test} from './support/fixtures';
import {
  fillBranding,
  openReportBuilder,
  toggleSections,
} from './support/report_builder';
import {pressRow} from './support/rows';

const UNCHECKED_SECTIONS = [
  'balance',
  'topics',
  'luck',
  'monthly',
  'marriage',
  'name',
];

/** Reads the file at `path` in `page`, because unpdf does not load on Node 20. */
async function readPdf(page, path) {
  return page.evaluate(
    async base64 => (await import('/pdf_reader.js')).describePdf(base64),
    await readFile(path, 'base64'),
  );
}

test('exports an A4 PDF with the header and only the chosen sections', async ({
  app,
  page,
}) => {
  await app.launch({billing: 'pro'});
  await app.pressButton('clients.add');
  await app.fillClientEditor(CLIENT);
  await app.pressButton('common.save');
  await app.selectTab('workspace.tabs.notes');
  await page.locator('textarea').fill('Thinking of <b>moving</b> house.');
  await app.selectMenuItem('reportBuilder.title');
  await pressRow(app, 'branding.title');
  await fillBranding(app, 'Moon & Pine');
  await app.pressButton('common.back');
  await toggleSections(app, [...UNCHECKED_SECTIONS, 'notes']);

  const pdfPath = await app.downloadFile(
    app.getControl('button', 'reportBuilder.export.pdf'),
  );
  const {sizeMillimetres, text, imageCount} = await readPdf(page, pdfPath);

  expect(sizeMillimetres).toEqual([210, 297]);
  expect(imageCount).toBe(1);
  expect(text).toContain('Moon & Pine');
  expect(text).toContain('Chart');
  expect(text).toContain('Thinking of <b>moving</b> house.');
  for (const section of [...UNCHECKED_SECTIONS, 'compatibility']) {
    expect(text).not.toContain(app.t(`report.sections.${section}`));
  }
});

test('previews the pages of the report', async ({app, page}) => {
  await app.launch({billing: 'pro', clientCount: 2});
  await openReportBuilder(app);
  await toggleSections(app, UNCHECKED_SECTIONS);

  await app.pressButton('reportBuilder.preview.title');

  await page.getByTestId('pdf-page').first().waitFor();
  await expect(page.getByText(/^Page 1 of \d$/)).toBeVisible();
});
