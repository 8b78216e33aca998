import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import PdfRenderer from '../../src/api/PdfRenderer';
import {PAGE_MARGIN_POINTS} from '../../src/documents/report/html';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({
    filePath: '/cache/report4821.pdf',
    numberOfPages: '2',
    base64: '',
  })),
}));

const REQUEST = {html: '<p>命式</p>', fileName: 'report'};

it('asks for white A4 pages with margins, in the default directory', async () => {
  await new PdfRenderer().renderPdf(REQUEST);

  expect(generatePDF).toHaveBeenLastCalledWith({
    ...REQUEST,
    width: 595,
    height: 842,
    paddingTop: PAGE_MARGIN_POINTS,
    paddingRight: PAGE_MARGIN_POINTS,
    paddingBottom: PAGE_MARGIN_POINTS,
    paddingLeft: PAGE_MARGIN_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

it('resolves to the path that the library chose', async () => {
  expect(await new PdfRenderer().renderPdf(REQUEST)).toBe(
    '/cache/report4821.pdf',
  );
});

it.each([
  ['ios', false],
  ['android', true],
])('on %s has needsCssMargins %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(new PdfRenderer().needsCssMargins).toBe(expected);
});
