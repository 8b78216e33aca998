// Births that other Four Pillars tools are known to get wrong. Pillars and hidden stems are in
// year, month, day, hour order.
// prettier-ignore
const ROWS = [
  ['an ordinary birth', '1988-05-17', '14:30', 'female', 130.4, -15, '戊辰 丁巳 壬申 丁未', '癸庚壬乙', 26, 'backward', 3],
  ['an unknown time', '1988-05-17', null, 'female', 130.4, null, '戊辰 丁巳 壬申', '癸庚壬', 32, 'backward', 3],
  ['the morning before a term entry', '1997-07-07', '10:00', 'female', 135.5, -3, '丁丑 丙午 庚戌 辛巳', '己丁戊丙', 51, 'forward', 0],
  ['a birth after 立春 on the previous solar day', '1984-02-05', '00:30', 'female', 127.68, -43, '甲子 丙寅 戊辰 甲子', '壬戊乙壬', 40, 'backward', 0],
  ['a birth before 立春 at a later solar time', '1984-02-05', '00:05', 'male', 145.55, 28, '癸亥 乙丑 己巳 甲子', '壬己丙癸', 38, 'backward', 9],
  ['a birth after Lunar New Year', '2025-01-30', '12:00', 'female', 139.64, 5, '甲辰 丁丑 己亥 庚午', '戊己壬丁', 56, 'backward', 8],
  ['the late 子 hour', '1988-08-02', '23:30', 'female', 135, -6, '戊辰 己未 己丑 丙子', '戊己己癸', 79, 'backward', 8],
  ['an hour moved by solar time', '1992-01-06', '13:20', 'female', 130.4, -24, '辛未 辛丑 辛巳 甲午', '丁癸戊丙', 65, 'forward', 9],
  ['daylight saving time', '1950-07-15', '09:20', 'female', 139.7, 13, '庚寅 癸未 辛亥 壬辰', '戊丁戊乙', 49, 'backward', 2],
  ['an unknown time on the date of 立春', '1983-02-04', null, 'female', 139.7, null, '壬戌 癸丑 癸亥', '戊己壬', 63, 'backward', 9],
  ['the first supported date', '1900-01-01', '00:10', 'male', 127.8, -32, '己亥 丙子 癸酉 甲子', '壬癸辛癸', 65, 'backward', 8],
  ['the last supported date', '2100-12-31', '23:50', 'male', 141.25, 22, '庚申 戊子 戊申 壬子', '庚癸庚癸', 25, 'forward', 1],
];

export const WORKED_EXAMPLES = ROWS.map(row => {
  const [title, birthDate, birthTime, sex, longitude, ...results] = row;
  const [
    offsetMinutes,
    pillars,
    hiddenStems,
    strengthPercent,
    direction,
    startAge,
  ] = results;
  return {
    title,
    birth: {birthDate, birthTime, sex, longitude},
    expected: {
      offsetMinutes,
      pillars,
      hiddenStems,
      strengthPercent,
      luck: {direction, startAge},
    },
  };
});
