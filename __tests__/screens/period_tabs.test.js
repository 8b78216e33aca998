import {act, screen} from '@testing-library/react-native';
import {MS_PER_MINUTE} from '../../src/utils/dates';
import {
  advanceAppTime,
  launchApp,
  openClient,
  pressButton,
} from '../support/app';
import {buildClient, buildHistoryEntry} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
} from '../support/services';

async function openTab(
  tabName,
  {services, clientFields, historyEntry = []} = {},
) {
  const launchedServices = await launchApp({
    services,
    records: {client: [buildClient(clientFields)], historyEntry},
  });
  await openClient('沢田', tabName);
  return launchedServices;
}

function queryButtons(name) {
  return screen.queryAllByRole('button', {name});
}

describe('Today', () => {
  it('reads the day pillar against the day master', async () => {
    await openTab('Today');

    expect(screen.getByLabelText("Today's pillar 丁亥")).toBeOnTheScreen();
    expect(screen.getByText('A day to put things in order')).toBeOnTheScreen();
  });

  it('shows the current luck period, year and month', async () => {
    await openTab('Today');

    expect(
      screen.getByLabelText('Luck period · 癸丑 · Rob Wealth'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Current year · 丙午 · Indirect Wealth'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Current month · 辛丑 · Direct Resource'),
    ).toBeOnTheScreen();
  });

  it('opens Notes from the last reading', async () => {
    await openTab('Today', {historyEntry: [buildHistoryEntry()]});

    await pressButton(/Last reading · 3 Apr 2026/);

    expect(screen.getByRole('tab', {name: 'Notes'})).toBeSelected();
  });

  it('records the first reading', async () => {
    await openTab('Today');

    await pressButton(/Record the first reading/);
    await pressButton('Save');

    expect(screen.getByText('Last reading · 8 Jan 2027')).toBeOnTheScreen();
  });

  it('changes to the next day at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 59));
    await openTab('Today');

    await advanceAppTime(MS_PER_MINUTE);

    expect(screen.getByLabelText("Today's pillar 戊子")).toBeOnTheScreen();
  });

  it('changes to the current day on return to the foreground', async () => {
    const {appLifecycle} = await openTab('Today');

    jest.setSystemTime(new Date(2027, 0, 10, 8));
    await act(async () => appLifecycle.setForeground(true));

    expect(screen.getByLabelText("Today's pillar 己丑")).toBeOnTheScreen();
  });
});

describe('This week', () => {
  it('opens a day to its reading', async () => {
    await openTab('This week');

    await pressButton(
      'Sat 9 Jan · 戊子 · Seven Killings · Overall 4 out of 5 · A day to face the hard task',
    );

    expect(screen.getByText(/^Urgent requests may arrive/)).toBeOnTheScreen();
  });

  it('says which score the bars show', async () => {
    await openTab('This week');

    expect(screen.getByText(/^Bars show the overall score/)).toBeOnTheScreen();
  });

  it('moves on by one day at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 59));
    await openTab('This week');

    await advanceAppTime(MS_PER_MINUTE);

    const rows = queryButtons(/Overall/);
    expect(rows[0]).toHaveAccessibleName(/^Today · Sat 9 Jan/);
    expect(rows.at(-1)).toHaveAccessibleName(/^Fri 15 Jan/);
  });
});

describe('Monthly', () => {
  it('names the best month of an axis', async () => {
    await openTab('Monthly', {services: createProServices()});

    expect(screen.getByLabelText(/^Best for work.*8 Aug/)).toBeOnTheScreen();
  });

  it('opens a month to its advice and reasons', async () => {
    await openTab('Monthly', {services: createProServices()});

    await pressButton(/乙巳/);

    expect(screen.getByText(/^You see room for improvement/)).toBeOnTheScreen();
    expect(screen.getByText(/^A Hurting Officer stem/)).toBeOnTheScreen();
  });
});

describe('Luck', () => {
  it('opens the current period to its reading on the free tier', async () => {
    await openTab('Luck');

    await pressButton('Age 33–42 · 癸丑 · Rob Wealth · Stage: Decline · Now');

    expect(screen.getByText('A decade of allies and rivals')).toBeOnTheScreen();
  });

  it('says that life stages are not about lifespan', async () => {
    await openTab('Luck');

    expect(screen.getByText(/nothing of health or lifespan/)).toBeOnTheScreen();
  });

  it.each([
    [null, 1],
    ['14:30', 0],
  ])(
    'with birthTime %s has %i notes that the start age is an estimate',
    async (birthTime, expectedCount) => {
      await openTab('Luck', {clientFields: {birthTime}});

      expect(screen.queryAllByText(/start age is an estimate/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('names the year in which a luck period changes', async () => {
    await openTab('Luck', {services: createProServices()});

    await pressButton(/^2031/);

    expect(
      screen.getByText(
        'The luck period changes to 壬子 on the birthday in 2031.',
      ),
    ).toBeOnTheScreen();
  });

  it('marks the previous year as current before 立春', async () => {
    await openTab('Luck', {services: createProServices()});

    expect(queryButtons(/^2026 · Age 38 · 丙午.*Now$/)).toHaveLength(1);
  });

  it('does not render the years far from the current one', async () => {
    await openTab('Luck', {services: createProServices()});

    expect(queryButtons(/^2088/)).toEqual([]);
  });

  it('shows six pillars for the selected year', async () => {
    await openTab('Luck', {services: createProServices()});

    await pressButton(/^2027/);

    expect(
      screen
        .getAllByRole('img', {name: / pillar/})
        .map(column => column.props['aria-label']),
    ).toEqual([
      'Hour pillar · 丁未 · Direct Wealth',
      'Day pillar · 壬申 · Day master',
      'Month pillar · 丁巳 · Direct Wealth',
      'Year pillar · 戊辰 · Seven Killings',
      'Luck pillar · 癸丑 · Rob Wealth',
      'Annual pillar · 丁未 · Direct Wealth',
    ]);
  });
});

describe.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('for a %s user', (_, createServices) => {
  it.each(['Monthly', 'Luck'])('locks the scores of %s', async tabName => {
    await openTab(tabName, {services: createServices()});

    expect(queryButtons(/Overall/)).toHaveLength(0);
    expect(queryButtons('Upgrade')).toHaveLength(1);
  });
});

describe.each([
  ['1900-01-01', 'Luck period · 己丑 · Direct Wealth', /^2000 · Age 100/],
  ['2027-06-01', 'Luck period · Not yet born', /^2027 · Age 0/],
  ['2100-12-31', 'Luck period · Not yet born', /^2100 · Age 0/],
])('for a birth on %s', (birthDate, expectedLuckLabel, expectedYearName) => {
  const clientFields = {birthDate};

  it('names the luck period on Today', async () => {
    await openTab('Today', {clientFields});

    expect(screen.getByLabelText(expectedLuckLabel)).toBeOnTheScreen();
  });

  it.each([
    ['This week', 7],
    ['Monthly', 12],
  ])('fills %s with %i rows', async (tabName, expectedRowCount) => {
    await openTab(tabName, {services: createProServices(), clientFields});

    expect(queryButtons(/Overall/)).toHaveLength(expectedRowCount);
  });

  it('opens the timeline at the year nearest to today', async () => {
    await openTab('Luck', {services: createProServices(), clientFields});

    expect(queryButtons(expectedYearName)).toHaveLength(1);
  });
});
