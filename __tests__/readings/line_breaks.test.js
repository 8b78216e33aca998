import {joinCharacterGroups} from '../../src/readings/line_breaks';

it.each([
  ['甲己 and 乙庚', '甲\u2060己 and 乙\u2060庚'],
  ['申子辰は水', '申\u2060子\u2060辰は水'],
  ['甲子から', '甲\u2060子から'],
])('inserts word joiners into the groups of %s', (text, expected) => {
  expect(joinCharacterGroups(text)).toBe(expected);
});

it('does not change a single stem or branch', () => {
  expect(joinCharacterGroups('甲と己、子')).toBe('甲と己、子');
});
