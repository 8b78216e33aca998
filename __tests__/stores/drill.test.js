import {MS_PER_DAY, MS_PER_MINUTE} from '../../src/utils/dates';
import {listStoredRecords, storeRecords} from '../support/services';
import {advanceTime, launchStore, relaunchStore} from '../support/store';

function buildStat(date) {
  return {date, asked: 2, correct: 1};
}

async function openDrill(dates = []) {
  const {store, services} = await launchStore({
    records: {drillStat: dates.map(buildStat)},
  });
  await store.drill.load();
  return {store, services, drill: store.drill};
}

async function submitCorrectAnswer(drill) {
  drill.showNextQuestion();
  drill.submitAnswer(drill.question.answer);
  await advanceTime();
}

it.each([
  [[], 0],
  [['2027-01-08'], 1],
  [['2027-01-06', '2027-01-07'], 2],
  [['2027-01-05', '2027-01-06'], 0],
  [['2027-01-05', '2027-01-07', '2027-01-08'], 2],
  [['2027-01-08', '2027-01-09'], 1],
])(
  'on 8 January, counts the dates %j as a streak of %i',
  async (dates, expected) => {
    const {drill} = await openDrill(dates);

    expect(drill.summary.streakDayCount).toBe(expected);
  },
);

it('extends the streak across midnight', async () => {
  jest.setSystemTime(new Date(2026, 11, 31, 23, 59));
  const {drill} = await openDrill();
  await submitCorrectAnswer(drill);

  await advanceTime(MS_PER_MINUTE);
  await submitCorrectAnswer(drill);

  expect(drill.summary.streakDayCount).toBe(2);
});

it("resets today's count at midnight", async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59));
  const {drill} = await openDrill(['2027-01-08']);

  await advanceTime(MS_PER_MINUTE);

  expect(drill.summary.todayStat).toEqual({
    date: '2027-01-09',
    asked: 0,
    correct: 0,
  });
});

it('restarts the streak after a missed day', async () => {
  const {drill} = await openDrill(['2027-01-07', '2027-01-08']);
  jest.setSystemTime(Date.now() + 2 * MS_PER_DAY);
  await advanceTime(MS_PER_MINUTE);

  await submitCorrectAnswer(drill);

  expect(drill.summary.streakDayCount).toBe(1);
});

it('calculates accuracy over all dates', async () => {
  const {drill} = await openDrill(['2026-03-01']);

  await submitCorrectAnswer(drill);

  expect(drill.summary.accuracyPercent).toBe(67);
});

it('counts an answer once', async () => {
  const {drill} = await openDrill();
  await submitCorrectAnswer(drill);

  drill.submitAnswer(drill.question.answer);

  expect(drill.summary.todayStat.asked).toBe(1);
});

it('keeps the counts over a relaunch', async () => {
  const {drill, services} = await openDrill(['2027-01-08']);
  await submitCorrectAnswer(drill);

  const store = await relaunchStore(services);
  await store.drill.load();

  expect(store.drill.summary.todayStat).toMatchObject({asked: 3, correct: 2});
});

it('reads replaced counts on the next load', async () => {
  const {drill, services} = await openDrill(['2027-01-08']);
  await storeRecords(services.storage, {
    drillStat: [{date: '2027-01-08', asked: 10, correct: 9}],
  });

  await drill.load();

  expect(drill.summary.accuracyPercent).toBe(90);
});

it('does not overwrite counts that could not be read', async () => {
  const {drill, services} = await openDrill(['2027-01-08']);
  services.storage.fault = 'unreadable';
  await drill.load();

  await submitCorrectAnswer(drill);

  expect(listStoredRecords(services.storage, 'drillStat')).toEqual([
    {date: '2027-01-08', asked: 2, correct: 1},
  ]);
});

it('saves an answer on retry after a failed write', async () => {
  const {store, drill, services} = await openDrill();
  services.storage.fault = 'full';
  await submitCorrectAnswer(drill);
  services.storage.fault = null;

  await store.retrySaving();

  expect(listStoredRecords(services.storage, 'drillStat')).toEqual([
    {date: '2027-01-08', asked: 1, correct: 1},
  ]);
});
