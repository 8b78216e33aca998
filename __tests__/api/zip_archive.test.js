import {Platform} from 'react-native';
import {unzip} from 'react-native-zip-archive';
import ZipArchive from '../../src/api/ZipArchive';

jest.mock('react-native-zip-archive', () => ({unzip: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

it('extracts only the named entry', async () => {
  await new ZipArchive().extractEntry('/a.zip', 'b/database.json', '/output');

  expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', {
    entries: ['b/database.json'],
  });
});

it.each([
  ['ios', '/output/b\\database.json'],
  ['android', '/output/b/database.json'],
])(
  'on %s, finds an entry with a backslash at %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(
      await new ZipArchive().extractEntry(
        '/a.zip',
        'b\\database.json',
        '/output',
      ),
    ).toBe(expected);
  },
);
