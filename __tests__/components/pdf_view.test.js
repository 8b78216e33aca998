import {fireEvent, render, screen} from '@testing-library/react-native';
import PdfView from '../../src/components/native/pdf_view';

jest.mock('react-native-pdf', () => 'Pdf');

const PATH = '/cache/preview.pdf';

it('gives the library a file URL', () => {
  render(<PdfView path={PATH} />);

  expect(screen.root.props.source).toEqual({uri: 'file:///cache/preview.pdf'});
});

it.each([
  ['loadComplete', [7, PATH], {pageNumber: 1, pageCount: 7}],
  ['pageChanged', [3, 7], {pageNumber: 3, pageCount: 7}],
])('reports the page on %s', (eventName, eventArguments, expected) => {
  const onPageChange = jest.fn();
  render(<PdfView path={PATH} onPageChange={onPageChange} />);

  fireEvent(screen.root, eventName, ...eventArguments);

  expect(onPageChange).toHaveBeenCalledWith(expected);
});

it('passes on a load error', () => {
  const onError = jest.fn();
  render(<PdfView path={PATH} onError={onError} />);

  screen.root.props.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
