import fc from 'fast-check';
import {findExcerpt} from '../../src/utils/excerpt';
import {foldText} from '../../src/utils/text_folding';

it.each([
  [
    '昨日 渡邊 さんと',
    '渡辺',
    {before: '昨日 ', match: '渡邊', after: ' さんと'},
  ],
  ['ﾃﾞｻﾞｲﾝの仕事', 'ざいん', {before: 'ﾃﾞ', match: 'ｻﾞｲﾝ', after: 'の仕事'}],
  ['𩸽と𠮷田', '吉', {before: '𩸽と', match: '𠮷', after: '田'}],
  ['一行目\n二行目', '目二', {before: '一行', match: '目 二', after: '行目'}],
])('finds in %j the original spelling of %s', (text, foldedQuery, expected) => {
  expect(findExcerpt(text, foldedQuery)).toEqual(expected);
});

it('shortens the text before a late match', () => {
  expect(findExcerpt(`${'あ'.repeat(100)}転職`, '転職').before).toBe(
    `…${'あ'.repeat(12)}`,
  );
});

it('returns null when nothing matches', () => {
  expect(findExcerpt('転職', '結婚')).toBeNull();
});

it('returns a match that folds to the query', () => {
  const text = fc.string({
    unit: fc.constantFrom(
      'あ',
      'ガ',
      'ｶﾞ',
      '邊',
      '𠮷',
      '𩸽',
      '辻\u{E0100}',
      'Ａ',
      ' ',
      '\n',
    ),
  });

  fc.assert(
    fc.property(text, text, text, (before, middle, after) => {
      const foldedQuery = foldText(middle);
      fc.pre(foldedQuery !== '');

      expect(
        foldText(findExcerpt(before + middle + after, foldedQuery).match),
      ).toBe(foldedQuery);
    }),
    {seed: 1, numRuns: 500},
  );
});
