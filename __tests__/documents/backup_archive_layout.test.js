import {findBackupPrefix} from '../../src/documents/backup/archive_layout';

function buildEntry(overrides) {
  return {
    path: 'database.json',
    size: 100,
    isDirectory: false,
    isEncrypted: false,
    ...overrides,
  };
}

it('accepts exactly 150 MB', () => {
  expect(findBackupPrefix([buildEntry({size: 150000000})])).toBe('');
});

it.each([
  ['tooLarge', {path: 'logo.png', size: 149999901}],
  ['encrypted', {path: 'logo.png', isEncrypted: true}],
  ['multipleBackups', {path: 'database.json'}],
  ['multipleBackups', {path: 'old/database.json'}],
  ['unsafePath', {path: '/logo.png'}],
  ['unsafePath', {path: 'C:\\logo.png'}],
  ['unsafePath', {path: 'a\\..\\..\\logo.png'}],
  ['unsafePath', {path: '__MACOSX/../../logo.png'}],
])('reports %s for the second entry %j', (reason, overrides) => {
  expect(() => findBackupPrefix([buildEntry(), buildEntry(overrides)])).toThrow(
    reason,
  );
});
