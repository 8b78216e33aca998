import {exists, unlink} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import FileSystem from '../../src/api/FileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({fs: {appendFile: jest.fn()}}));

afterEach(() => jest.clearAllMocks());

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
