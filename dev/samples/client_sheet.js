import {MS_PER_DAY, toDateString} from '../../src/utils/dates';
import {getPlace, listAllMunicipalities} from '../../src/utils/places';
import {pickInteger, pickItem} from '../../src/utils/sampling';
import {createSeededRandom} from './random';
import {FAMILY_NAMES, GIVEN_NAMES, NOTE_SENTENCES} from './sample_text';

const HEADER_LINE = '氏名,フリガナ,性別,生年月日,出生時刻,出生地,備考';

/** A hand-kept list: four valid rows, a duplicate, a row with no birthplace and two faulty rows. */
export const SAMPLE_SHEET = [
  '顧客名簿 2026年,,,,,,',
  ',,,,,,',
  HEADER_LINE,
  '髙木　早苗,タカギ サナエ,女,昭和58年8月21日,午後2時30分,福岡県福岡市博多区,独立の時期を相談',
  '山﨑 健太,ヤマザキ ケンタ,男,1979/11/3,6:05,東京都新宿区,',
  '小川 千夏,オガワ チナツ,女,H2.7.14,不明,埼玉県浦和市,"紹介者あり\n次回は春"',
  '森 大輔,モリ ダイスケ,男,19720229,23時10分,札幌市,',
  '山﨑 健太,ヤマザキ ケンタ,男,S54.11.3,,東京都,',
  '原田 桃子,ハラダ モモコ,女,1995/4/9,,,',
  '?田 真由美,ヨシダ マユミ,女,1968/1/30,,大阪府,',
  '石井隆,イシイタカシ,男,58/8/21,午後12時30分,愛知県,',
].join('\r\n');

/** Returns the CSV text of `rowCount` distinct, valid clients, each with an address and a note. */
export function buildSampleSheet(rowCount, seed = 1) {
  const random = createSeededRandom(seed);
  const municipalities = listAllMunicipalities();
  const lines = Array.from({length: rowCount}, (_, index) => {
    const [familyName, kana] = pickItem(random, FAMILY_NAMES);
    const {name, prefectureCode} = pickItem(random, municipalities);
    return [
      `${familyName} ${pickItem(random, GIVEN_NAMES.female)}`,
      kana,
      '女',
      toDateString(index * MS_PER_DAY).replace(/-0?/g, '/'),
      `${pickInteger(random, 24)}時${pickInteger(random, 60)}分`,
      `${getPlace(prefectureCode).name}${name}本町${index + 1}`,
      pickItem(random, NOTE_SENTENCES),
    ].join(',');
  });
  return [HEADER_LINE, ...lines].join('\r\n');
}
