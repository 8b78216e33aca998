import i18n from '../../src/locales/i18n';
import {PaidFeatureError} from '../../src/stores/paid_features';
import {classifyReportError} from '../../src/stores/report_errors';
import {buildClient, buildId, buildNote} from '../support/builders';
import {getSharedFile} from '../support/file_services';
import {readSharedText} from '../support/report_builder';
import {PNG_BASE64} from '../support/report_services';
import {UNPAID_TIERS, createProServices} from '../support/services';
import {advanceTime, launchStore, relaunchStore} from '../support/store';

const t = i18n.getFixedT('ja');

async function openReport({
  services = createProServices(),
  client = buildClient(),
} = {}) {
  const {store} = await launchStore({
    records: {client: [client], note: [buildNote()]},
    services,
  });
  const workspace = await store.openWorkspace(buildId(1));
  return {store, services, workspace, report: workspace.report};
}

function shareReport(report, format = 'pdf') {
  return report.exportReport(t, {format, destination: 'share'});
}

function stallNextRender({pdfRenderer}) {
  pdfRenderer.renderPdf.mockReturnValueOnce(new Promise(() => {}));
}

it.each([
  ['pdf', '鑑定書_沢田_恵美_2027-01-08.pdf', 'application/pdf'],
  ['text', '鑑定書_沢田_恵美_2027-01-08.txt', 'text/plain'],
])('shares the %s format as %s', async (format, fileName, mimeType) => {
  const {report, services} = await openReport();

  await shareReport(report, format);

  expect(getSharedFile(services)).toMatchObject({fileName, mimeType});
});

it('starts the text format with a UTF-8 byte order mark', async () => {
  const {report, services} = await openReport();

  await shareReport(report, 'text');

  expect(Array.from(getSharedFile(services).bytes.slice(0, 3))).toEqual([
    0xef, 0xbb, 0xbf,
  ]);
});

it('keeps path characters of a name out of the file name', async () => {
  const {report, services} = await openReport({
    client: buildClient({familyName: 'a/../b%'}),
  });

  await shareReport(report);

  expect(getSharedFile(services).fileName).toBe(
    '鑑定書_a_b_恵美_2027-01-08.pdf',
  );
});

it.each(['pdf', 'text'])(
  'leaves notes out of the %s format by default',
  async format => {
    const {report, services} = await openReport();

    await shareReport(report, format);

    expect(readSharedText(services)).not.toContain('働き方を考え直している');
  },
);

it('embeds the logo as a data URI', async () => {
  const {store, report, services} = await openReport();
  services.imagePicker.pickImage.mockResolvedValue(PNG_BASE64);
  await store.branding.pickLogo();

  await shareReport(report);

  expect(readSharedText(services)).toContain(
    `data:image/png;base64,${PNG_BASE64}`,
  );
});

it('finishes an export whose workspace closes meanwhile', async () => {
  const {workspace, report} = await openReport();

  const result = shareReport(report);
  workspace.close();

  expect(await result).toBe('completed');
});

it('gives each preview a new path', async () => {
  const {report} = await openReport();

  expect(await report.createPreview(t)).not.toBe(await report.createPreview(t));
});

it('leaves no report file after the next launch', async () => {
  const {report, services} = await openReport();
  await report.createPreview(t);
  await shareReport(report);

  await relaunchStore(services);

  expect(services.fileSystem.files.size).toBe(0);
});

it('holds an export back until a stalled preview has timed out', async () => {
  const {report, services} = await openReport();
  stallNextRender(services);
  const previewFailure = report.createPreview(t).catch(classifyReportError);
  await advanceTime();
  const result = shareReport(report);

  await advanceTime(44000);
  expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);

  await advanceTime(1000);
  expect(await previewFailure).toBe('timedOut');
  expect(await result).toBe('completed');
});

it.each([
  ['absent', '/tmp/absent.pdf'],
  ['empty', '/tmp/empty.pdf'],
])('shares nothing when the rendered file is %s', async (description, path) => {
  const {report, services} = await openReport();
  await services.fileSystem.writeText('/tmp/empty.pdf', '');
  services.pdfRenderer.renderPdf.mockResolvedValue(path);

  expect(await shareReport(report).catch(classifyReportError)).toBe('failed');
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('removes the rendered file when it cannot be moved', async () => {
  const {report, services} = await openReport();
  jest
    .spyOn(services.fileSystem, 'moveFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(shareReport(report)).rejects.toThrow('ENOSPC');

  expect(services.fileSystem.files.size).toBe(0);
});

it('refuses to print when the logo file is missing', async () => {
  const {store, report} = await openReport();
  store.settings.update({logoUri: 'missing.png'});

  expect(await shareReport(report).catch(classifyReportError)).toBe(
    'logoUnreadable',
  );
});

describe.each(UNPAID_TIERS)('for a %s user', (tier, createServices) => {
  it.each([
    ['a PDF', report => shareReport(report, 'pdf')],
    ['a text export', report => shareReport(report, 'text')],
    ['a preview', report => report.createPreview(t)],
    ['a message', ({wording}) => wording.saveMessage('Thank you')],
    [
      'a rewrite',
      ({wording}) =>
        wording.rewriteTopic(wording.describeTopics(t)[0], {
          headline: 'A',
          body: 'B',
        }),
    ],
    ['an omission', async ({wording}) => wording.setTopicOmitted('work', true)],
  ])('refuses %s', async (description, runAction) => {
    const {report} = await openReport({services: createServices()});

    await expect(runAction(report)).rejects.toThrow(PaidFeatureError);
  });
});
