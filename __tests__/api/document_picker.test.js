import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import DocumentPicker from '../../src/api/DocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: {allFiles: '*/*'},
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const FILE = {
  path: '/cache/a.zip',
  fileName: 'a.zip',
  mimeType: 'application/zip',
};
const picker = new DocumentPicker();

it('returns the picked file', async () => {
  pick.mockResolvedValue([
    {uri: 'content://a', name: 'a.zip', size: 3, type: null},
  ]);

  expect(await picker.pickFile()).toEqual({
    uri: 'content://a',
    name: 'a.zip',
    size: 3,
  });
});

it('returns null when picking is cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await picker.pickFile()).toBeNull();
});

it('decodes the path of a local copy', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///my%20cache/1/picked_file'},
  ]);

  expect(await picker.copyToCache({uri: 'content://a'})).toBe(
    '/my cache/1/picked_file',
  );
});

it('rejects when a local copy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No data was copied'},
  ]);

  await expect(picker.copyToCache({uri: 'content://a'})).rejects.toThrow();
});

it('reports a cancelled save dialog', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await picker.saveFile(FILE)).toBe('cancelled');
});

it('rejects when saving resolves with an error', async () => {
  saveDocuments.mockResolvedValue([
    {uri: 'content://a', name: null, error: 'No space'},
  ]);

  await expect(picker.saveFile(FILE)).rejects.toThrow();
});
