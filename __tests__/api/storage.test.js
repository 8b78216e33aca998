import {mkdir} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Storage from '../../src/api/Storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

it.each([
  [
    'ios',
    [['/Library/Application Support', {NSURLIsExcludedFromBackupKey: true}]],
  ],
  ['android', []],
])('on %s sets the backup exclusions %j', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await new Storage().open();

  expect(mkdir.mock.calls).toEqual(expectedCalls);
});

it('reads a written key, and null for a removed one', async () => {
  const storage = new Storage();
  await storage.setMany({kept: '1', removed: '2'});

  await storage.removeMany(['removed']);

  expect(await storage.getMany(['kept', 'removed'])).toEqual({
    kept: '1',
    removed: null,
  });
});
