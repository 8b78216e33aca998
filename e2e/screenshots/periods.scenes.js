import {test} from './fixtures';
import {scrollToTop} from './scrolling';

/** Presses the last button whose name matches `name`, and scrolls it to the top of its page. */
async function expandRow(page, name) {
  const row = page.getByRole('button', {name}).last();
  await row.click();
  await scrollToTop(row);
}

test('today and this week', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.openClient('沢田', 'today');
  await captureScreen('today');
  await scrollToTop(app.getControl('heading', 'today.scoresTitle'));
  await captureScreen('today_scores');
  await app.selectTab('workspace.tabs.week');
  await captureScreen('week');
  await expandRow(page, /庚寅/);
  await captureScreen('week_expanded');
});

test('monthly', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田', 'monthly');
  await captureScreen('monthly');
  await expandRow(page, /乙巳/);
  await captureScreen('monthly_expanded');
});

test('luck', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田', 'luck');
  await captureScreen('luck');
  await expandRow(page, /42.*癸丑/);
  await captureScreen('luck_expanded');
});

test('a year without a birth time', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('𠮷田', 'luck');
  await page.getByRole('button', {name: /^2027/}).click();
  await scrollToTop(page.getByRole('heading', {name: /^2027/}));
  await captureScreen('luck_year_unknown_time');
});

test('locked periods', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.openClient('𠮷田', 'luck');
  await captureScreen('luck_locked');
  await app.selectTab('workspace.tabs.monthly');
  await captureScreen('monthly_locked');
});

test('periods in the middle of a year', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro', today: '2031-09-20'});
  await app.openClient('沢田', 'monthly');
  await captureScreen('monthly_two_years');
  await app.selectTab('workspace.tabs.luck');
  await page.getByRole('button', {name: /^2031/}).click();
  await captureScreen('luck_year');
});

test('today for a future birth', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, today: '1982-06-01'});
  await app.openClient('𠮷田', 'today');
  await page.getByText(app.t('today.beforeBirth')).scrollIntoViewIfNeeded();
  await captureScreen('today_future_birth');
});
