import {BRANCHES, STEMS} from '../bazi/cycle';

const WORD_JOINER = '\u2060';
const CHARACTER_GROUP_PATTERN = new RegExp(
  `[${STEMS.join('')}${BRANCHES.join('')}]{2,}`,
  'g',
);

/** Returns `text` with no line-break opportunity inside a group such as 甲己 or 申子辰. */
export function joinCharacterGroups(text) {
  return text.replace(CHARACTER_GROUP_PATTERN, group =>
    Array.from(group).join(WORD_JOINER),
  );
}
