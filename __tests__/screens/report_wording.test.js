import {screen} from '@testing-library/react-native';
import {enterText, pressButton, pressControl} from '../support/app';
import {buildId} from '../support/builders';
import {openReportBuilder, readSharedText} from '../support/report_builder';

const EDIT_OF_ANOTHER_CHART = {
  clientId: buildId(1),
  topicId: 'character',
  isOmitted: false,
  headline: 'My headline',
  body: null,
  chartHash: buildId(9),
};

async function exportText(services) {
  await pressButton('Export text');
  return readSharedText(services);
}

async function openCharacterEditor() {
  await pressButton(/^Edit topics/);
  await pressButton(/^Basic character/);
}

it('prints the personal message', async () => {
  const services = await openReportBuilder();

  await pressButton(/^Personal message/);
  await enterText('Personal message', 'See you in spring.');
  await pressButton('Save');

  expect(await exportText(services)).toContain('See you in spring.');
});

it('keeps a message that could not be saved for a retry', async () => {
  const services = await openReportBuilder();
  await pressButton(/^Personal message/);
  await enterText('Personal message', 'See you in spring.');
  services.storage.fault = 'full';
  await pressButton('Save');

  services.storage.fault = null;
  await pressButton('Retry');

  expect(await exportText(services)).toContain('See you in spring.');
});

it('prints a rewritten topic', async () => {
  const services = await openReportBuilder();

  await openCharacterEditor();
  await enterText('Reading', 'My own reading.');
  await pressButton('Save');
  await pressButton('Back');

  expect(await exportText(services)).toContain('My own reading.');
});

it('refuses a blank reading', async () => {
  await openReportBuilder();

  await openCharacterEditor();
  await enterText('Reading', ' ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
});

it('omits an unchecked topic', async () => {
  const services = await openReportBuilder();
  expect(await exportText(services)).toContain('Basic character');

  await pressButton(/^Edit topics/);
  await pressControl('checkbox', 'Include Basic character');
  await pressButton('Back');

  expect(await exportText(services)).not.toContain('Basic character');
});

it('resets a topic to the original', async () => {
  const services = await openReportBuilder({
    records: {topicEdit: [EDIT_OF_ANOTHER_CHART]},
  });

  await openCharacterEditor();
  await pressButton('Reset to the original');
  await pressButton('Back');

  expect(await exportText(services)).not.toContain('My headline');
});

it('marks an edit of another chart until it is kept', async () => {
  await openReportBuilder({records: {topicEdit: [EDIT_OF_ANOTHER_CHART]}});
  await pressButton('Review');
  expect(screen.getByTestId('report-topic-character')).toHaveTextContent(
    /Needs another look/,
  );

  await pressButton('Keep as is');

  expect(screen.queryByRole('alert')).toBeNull();
});
