import {
  enterText,
  launchApp,
  openClient,
  pressButton,
  pressControl,
} from '../support/app';
import {buildClient, buildNote} from '../support/builders';
import {getSharedFile} from '../support/file_services';
import {
  createPlatformShareServices,
  selectBottomTab,
} from '../support/platform';
import {readSharedText, selectReportBuilder} from '../support/report_builder';
import {createProServices} from '../support/services';

it('check 9: shares a PDF with the header and only the chosen sections', async () => {
  const services = await launchApp({
    records: {client: [buildClient()], note: [buildNote()]},
    services: createProServices(createPlatformShareServices()),
  });
  await selectBottomTab('Settings');
  await pressButton(/^Business name and logo/);
  await enterText('Business name', '月見堂');
  await pressButton('Back');
  await selectBottomTab('Clients');
  await openClient('沢田');
  await selectReportBuilder();

  for (const label of [
    'Five-element balance',
    'Topic readings',
    'Luck pillars',
    'Monthly fortune',
    'Marriage timing',
    'Name analysis',
    'Notes',
  ]) {
    await pressControl('checkbox', label);
  }
  await pressButton('Export PDF');

  const html = readSharedText(services);
  expect(getSharedFile(services).mimeType).toBe('application/pdf');
  expect(html).toContain('月見堂');
  expect(html).toContain('働き方を考え直している。');
  expect(
    Array.from(html.matchAll(/<h2>(.+?)<\/h2>/g), match => match[1]),
  ).toEqual(['Chart', 'Notes']);
});
