import {CLIENT} from '../support/clients';
import {
  fillBranding,
  openReportBuilder,
  toggleSections,
} from '../support/report_builder';
import {pressRow} from '../support/rows';
import {setDiskFull} from '../support/service_faults';
import {test} from './fixtures';

test('report builder', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 2, billing: 'pro'});
  await openReportBuilder(app);
  await captureScreen('report_builder');
  await pressRow(app, 'branding.title');
  await captureScreen('branding_empty');
  await fillBranding(app, '月見堂 鑑定室');
  await captureScreen('branding');
  await app.pressButton('common.back');
  await pressRow(app, 'reportBuilder.message.title');
  await captureScreen('report_message');
  await app
    .getControl('textbox', 'reportBuilder.message.title')
    .fill('本日はお越しいただき、ありがとうございました。'.repeat(8));
  await app.setStorageFault('full');
  await app.pressButton('common.save');
  await captureScreen('report_message_failed');
  await app.setStorageFault(null);
  await app.pressButton('common.retry');
  await toggleSections(app, ['topics', 'monthly', 'marriage', 'name']);
  await app.pressButton('reportBuilder.preview.title');
  await page.getByTestId('pdf-page').first().waitFor();
  await captureScreen('report_preview');
});

test('edited topics', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 2, billing: 'pro'});
  await openReportBuilder(app);
  await app.pressButton('reportBuilder.unavailable.noPartner.action');
  await page.getByRole('radio').last().click();
  await pressRow(app, 'reportBuilder.topics.title');
  await page.getByRole('checkbox').nth(2).click();
  await pressRow(app, 'topics.character.title');
  await app
    .getControl('textbox', 'reportBuilder.topicEditor.headline')
    .fill('静かな強さを持つ人');
  await app.pressButton('common.save');
  await captureScreen('report_topics');
  await app.pressButton('common.back');
  await app.pressButton('common.back');
  await app.selectMenuItem('clients.edit');
  await app.pickDateTime('clients.fields.birthTime', '03:00');
  await app.pressButton('common.save');
  await app.selectMenuItem('reportBuilder.title');
  await captureScreen('report_builder_review');
  await app.pressButton('reportBuilder.review.action');
  await captureScreen('report_topics_review');
  await pressRow(app, 'topics.character.title');
  await captureScreen('report_topic_editor');
  await app
    .getControl('textbox', 'reportBuilder.topicEditor.headline')
    .fill('');
  await app.pressButton('common.save');
  await captureScreen('report_topic_editor_invalid');
});

test('report failures and long text', async ({app, page, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await app.pressButton('clients.add');
  await app.fillClientEditor({
    ...CLIENT,
    familyName: 'Wolfeschlegel',
    givenName: '寿限無五劫'.repeat(10),
  });
  await app.pressButton('common.save');
  await app.selectMenuItem('reportBuilder.title');
  await pressRow(app, 'branding.title');
  await fillBranding(app, '月見堂鑑定'.repeat(10));
  await app
    .getControl('textbox', 'branding.businessName')
    .pressSequentially('!');
  await page.evaluate(() => {
    window.previewServices.imagePicker.pickImage = async () => 'R0lGODlhAQAB';
    window.previewServices.pdfRenderer.renderPdf = () => new Promise(() => {});
  });
  await app.pressButton('branding.logo.replace');
  await captureScreen('branding_errors');
  await app.getControl('textbox', 'branding.businessName').fill('月見堂');
  await app.pressButton('common.back');
  await setDiskFull(page, true);
  await app.pressButton('reportBuilder.export.text');
  await page
    .getByText(app.t('reportBuilder.wordingFooter'))
    .scrollIntoViewIfNeeded();
  await captureScreen('report_builder_failed');
  await app.pressButton('reportBuilder.preview.title');
  await captureScreen('report_preview_loading');
  await app.pressButton('common.back');
  await page.evaluate(() => window.previewServices.fileSystem.files.clear());
  await app.pressButton('reportBuilder.preview.title');
  await captureScreen('report_preview_failed');
  await app.pressButton('reportBuilder.openBranding');
  await captureScreen('branding_logo_unreadable');
  await app.pressButton('common.back');
  await app.pressButton('common.back');
  await toggleSections(app, [
    'chart',
    'balance',
    'topics',
    'luck',
    'monthly',
    'marriage',
  ]);
  await captureScreen('report_builder_empty');
});

test('locked report builder', async ({app, captureScreen}) => {
  await app.launch({clientCount: 2});
  await openReportBuilder(app);
  await captureScreen('report_builder_locked');
});
