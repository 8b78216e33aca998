const FOREIGN_PLACE_PATTERNS = [
  /^(海外|中国|台湾|香港|韓国|北?朝鮮|満[州洲]|米国|英国)/,
  // A name in katakana.
  /^[ァ-ヺ][ァ-ヺー]/,
  // An administrative unit that Japan does not have.
  /^.{2,3}(省|特別市|広域市)/,
];

// With 市, these have the form of an abolished Japanese city, so only a list tells them apart.
// prettier-ignore
const FOREIGN_CITY_NAMES = [
  '台北', '新北', '台中', '台南', '台東', '高雄', '桃園', '基隆', '新竹', '嘉義', '花蓮',
  '北京', '上海', '天津', '重慶', '南京', '蘇州', '杭州', '広州', '福州', '武漢', '西安', '成都',
  '深圳', '厦門', '青島', '大連', '旅順', '瀋陽', '奉天', '長春', '新京', '吉林', '哈爾浜',
  '釜山', '仁川', '大邱', '光州', '蔚山', '京城', '平壌',
];

/** Returns whether `text` starts with a place that is known to be outside Japan. */
export function isForeignPlace(text) {
  return (
    FOREIGN_PLACE_PATTERNS.some(pattern => pattern.test(text)) ||
    FOREIGN_CITY_NAMES.some(name => text.startsWith(`${name}市`))
  );
}
