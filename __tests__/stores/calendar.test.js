import {reaction} from 'mobx';
import {MS_PER_MINUTE} from '../../src/utils/dates';
import {advanceTime, launchStore} from '../support/store';

// 小暑 (index 12) entered at 10:49.
it.each([
  ['does not notify observers of termEntry within a term month', '10:40', []],
  ['notifies observers of termEntry once at a term entry', '10:47', [12]],
])('%s', async (_, startTime, expected) => {
  jest.setSystemTime(Date.parse(`1997-07-07T${startTime}+09:00`));
  const {store} = await launchStore();
  const termIndexes = [];
  reaction(
    () => store.calendar.termEntry,
    termEntry => termIndexes.push(termEntry.index),
  );

  await advanceTime(5 * MS_PER_MINUTE);

  expect(termIndexes).toEqual(expected);
});
