import {buildFileName} from '../../src/utils/file_names';

it.each([
  ['𠮷田 陽子', '鑑定書_𠮷田_陽子.pdf'],
  ['../a/b', '鑑定書__a_b.pdf'],
  ['50%#?\n', '鑑定書_50_.pdf'],
  ['a\u202Eb\uD842', '鑑定書_a_b_.pdf'],
])('turns the name %j into %s', (name, expected) => {
  expect(buildFileName(['鑑定書', name], 'pdf')).toBe(expected);
});

it('stays within 255 bytes', () => {
  const part = '𠮷'.repeat(100);

  expect(
    Buffer.byteLength(buildFileName([part, part, part], 'pdf')),
  ).toBeLessThanOrEqual(255);
});
