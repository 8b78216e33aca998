import {exists, unlink} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import FileSystem from '../../src/api/FileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {appendFile: jest.fn(), writeFile: jest.fn()},
}));

afterEach(() => jest.resetAllMocks());

it.each([
  [true, 1],
  [false, 0],
])(
  'when the path exists: %s, unlinks %i times',
  async (isPresent, expected) => {
    exists.mockResolvedValue(isPresent);

    await new FileSystem().removePath('/cache/transfers');

    expect(unlink).toHaveBeenCalledTimes(expected);
  },
);

it('hands text to native code unconverted', async () => {
  await new FileSystem().appendText('/cache/a.json', '沢田');

  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    '/cache/a.json',
    '沢田',
    'utf8',
  );
});

/** Records written bytes. Like NSString, it drops the leading BOM of each string it receives. */
function mockIosWrites() {
  const chunks = [];
  const writeChunk = (path, data, encoding) =>
    chunks.push(Buffer.from(data.replace(/^\uFEFF/, ''), encoding));
  BlobUtil.fs.writeFile.mockImplementation(writeChunk);
  BlobUtil.fs.appendFile.mockImplementation(writeChunk);
  return chunks;
}

it.each([
  ['with a BOM', '\uFEFF姓', 'efbbbfe5a793'],
  ['without a BOM', '姓', 'e5a793'],
])('writes every byte of text %s', async (description, text, expected) => {
  const chunks = mockIosWrites();

  await new FileSystem().writeText('/cache/a.csv', text);

  expect(Buffer.concat(chunks).toString('hex')).toBe(expected);
});
