import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  layOutSheet,
  pressButton,
  pressControl,
} from '../support/app';
import {buildClient, buildNote, buildPartner} from '../support/builders';
import {
  openReportBuilder,
  readSharedText,
  selectReportBuilder,
} from '../support/report_builder';
import {createLapsedServices, createTestServices} from '../support/services';

const getCheckbox = name => screen.getByRole('checkbox', {name});

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('is locked for a %s user', async (tier, createServices) => {
  await openReportBuilder({services: createServices()});

  expect(
    screen.getByRole('heading', {name: 'Reports with your name'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Export PDF'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Preview'})).toBeDisabled();
});

it('unchecks Notes for the next visit', async () => {
  await openReportBuilder({records: {note: [buildNote()]}});
  await pressControl('checkbox', 'Notes');
  expect(getCheckbox('Notes')).toBeChecked();

  await pressButton('Back');
  await selectReportBuilder();

  expect(getCheckbox('Notes')).not.toBeChecked();
});

it('adds compatibility once a partner is chosen', async () => {
  const services = await openReportBuilder({
    records: {client: [buildClient(), buildPartner()]},
  });
  expect(getCheckbox('Compatibility')).toBeDisabled();

  await pressButton('Choose partner');
  await layOutSheet();
  await pressControl('radio', /髙橋/);
  await advanceAppTime(1000);
  await pressButton('Export text');

  expect(readSharedText(services)).toContain('直樹');
});

it('leads to the Name tab when a stroke count is unknown', async () => {
  await openReportBuilder({
    records: {client: [buildClient({givenName: 'Emi'})]},
  });

  await pressButton('Enter strokes');

  expect(screen.getByRole('tab', {name: 'Name'})).toBeSelected();
});

it('cannot export with no section checked', async () => {
  await openReportBuilder();

  screen
    .getAllByRole('checkbox', {checked: true})
    .forEach(checkbox => fireEvent.press(checkbox));

  expect(screen.getByText('Tick at least one section.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export PDF'})).toBeDisabled();
});

it('shows no error when the share sheet is cancelled', async () => {
  const {shareSheet} = await openReportBuilder();
  shareSheet.shareFile.mockResolvedValue('cancelled');

  await pressButton('Export PDF');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('exports once for a double tap', async () => {
  const {shareSheet} = await openReportBuilder();

  fireEvent.press(screen.getByRole('button', {name: 'Export PDF'}));
  await pressButton('Export PDF');

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it('offers the save dialog where the share sheet cannot save', async () => {
  const {dialog, documentPicker, shareSheet, toast} = await openReportBuilder();
  shareSheet.hasSaveTarget = false;
  dialog.requestChoice.mockResolvedValue('save');

  await pressButton('Export PDF');

  expect(documentPicker.saveFile).toHaveBeenCalledTimes(1);
  expect(toast.showMessage).toHaveBeenLastCalledWith('Report saved');
});

it.each(['Export PDF', 'Export text'])(
  'says when %s fails on a full disk',
  async label => {
    const {fileSystem} = await openReportBuilder();
    fileSystem.isFull = true;

    await pressButton(label);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Couldn't export the report/,
    );
  },
);

it('can export again after a timeout', async () => {
  const {pdfRenderer, shareSheet} = await openReportBuilder();
  pdfRenderer.renderPdf.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Export PDF');
  await advanceAppTime(45000);
  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);

  await pressButton('Export PDF');

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it('prints a preview only on request', async () => {
  const {pdfRenderer} = await openReportBuilder();
  await pressControl('checkbox', 'Chart');

  await pressButton('Preview');

  expect(pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

it('retries a preview that failed', async () => {
  const {pdfRenderer} = await openReportBuilder();
  pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('WEBVIEW_ERROR'));
  await pressButton('Preview');

  await pressButton('Retry');

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

it('still exports when the PDF view fails', async () => {
  const {shareSheet} = await openReportBuilder();
  await pressButton('Preview');
  fireEvent(screen.getByTestId('pdf-view'), 'error');

  await pressButton('Export PDF');

  expect(screen.getByText(/You can still export/)).toBeOnTheScreen();
  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});
