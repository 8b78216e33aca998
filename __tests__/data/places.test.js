import places from '../../src/data/places.json';
import {getLongitude, getPlace, listPrefectures} from '../../src/utils/places';

it('has 47 prefectures', () => {
  expect(listPrefectures()).toHaveLength(47);
});

it('has 1,741 municipalities and 171 wards', () => {
  expect(places.filter(place => place.code.length === 5)).toHaveLength(
    1741 + 171,
  );
});

it('has only longitudes within Japan', () => {
  expect(
    places.filter(({longitude}) => !(longitude > 122.9 && longitude < 145.9)),
  ).toEqual([]);
});

it.each([
  ['40130', '福岡市', 'ふくおかし', 'Fukuoka-shi'],
  ['22100', '静岡市', 'しずおかし', 'Shizuoka-shi'],
  ['01101', '札幌市中央区', 'さっぽろしちゅうおうく', 'Sapporo-shi Chuo-ku'],
  ['46534', '知名町', 'ちなちょう', 'China-cho'],
  ['29203', '大和郡山市', 'やまとこおりやまし', 'Yamatokoriyama-shi'],
  ['12218', '勝浦市', 'かつうらし', 'Katsuura-shi'],
  ['01361', '江差町', 'えさしちょう', 'Esashi-cho (江差町)'],
  ['13401', '八丈町', 'はちじょうまち', 'Hachijo-machi'],
])('names %s %s', (code, name, kana, romanizedName) => {
  expect(getPlace(code)).toMatchObject({name, kana, romanizedName});
});

it("uses the capital's longitude when no municipality is chosen", () => {
  expect(
    getLongitude({prefectureCode: '40', municipalityCode: null}),
  ).toBeCloseTo(130.4, 1);
});
