import {getYear} from './dates';

/** Japanese eras, newest first. */
export const ERAS = [
  {name: '令和', romanizedName: 'Reiwa', initial: 'R', firstDate: '2019-05-01'},
  {
    name: '平成',
    romanizedName: 'Heisei',
    initial: 'H',
    firstDate: '1989-01-08',
  },
  {name: '昭和', romanizedName: 'Showa', initial: 'S', firstDate: '1926-12-25'},
  {
    name: '大正',
    romanizedName: 'Taisho',
    initial: 'T',
    firstDate: '1912-07-30',
  },
  {name: '明治', romanizedName: 'Meiji', initial: 'M', firstDate: '1868-10-23'},
];

export function findEra(date) {
  return ERAS.find(era => date >= era.firstDate);
}

/** Returns the era year of `date`, such as 昭和63年 or 令和元年. */
export function formatEraYear(date) {
  const era = findEra(date);
  const eraYear = getYear(date) - getYear(era.firstDate) + 1;
  return `${era.name}${eraYear === 1 ? '元' : eraYear}年`;
}
