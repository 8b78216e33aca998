import {test} from './fixtures';

test('trace of a stem and a hidden stem', async ({
  app,
  page,
  captureScreen,
}) => {
  await app.launch({clientCount: 8});
  await app.openClient('沢田', 'trace');
  await app.pressButton('trace.next');
  await app.pressButton('trace.next');
  await captureScreen('trace_stem');
  await page
    .getByRole('radio', {name: app.t('terms.hiddenStemRole.middle')})
    .click();
  await captureScreen('trace_day_count');
  await app.pressButton('trace.next');
  await captureScreen('trace_hidden_stem');
  await app.pressButton('trace.steps.tenGod.title');
  await captureScreen('trace_result');
});

test('trace of the day master and a missing hour', async ({
  app,
  captureScreen,
}) => {
  await app.launch({clientCount: 8});
  await app.openClient('𠮷田', 'trace');
  await app.getControl('radio', 'terms.position.day').click();
  await app.pressButton('trace.next');
  await captureScreen('trace_day_master');
  await app.getControl('radio', 'terms.position.hour').click();
  await captureScreen('trace_missing_hour');
});
