import {test} from './fixtures';

test('calculation method', async ({app, page, captureScreen}) => {
  const selectOption = key =>
    page
      .getByRole('radio', {name: app.t(`method.settings.${key}.name`)})
      .click();

  await app.launch({clientCount: 8});
  await app.selectTab('settings.title');
  await page.getByRole('button', {name: app.t('method.open')}).click();
  await selectOption('timeCorrection.longitude');
  await captureScreen('method');
  await selectOption('hiddenStemTable.mainOnly');
  await app.getControl('button', 'method.reset').scrollIntoViewIfNeeded();
  await captureScreen('method_reset');
  await app.pressButton('common.back');
  await app.selectTab('clients.title');
  await app.openClient('沢田');
  await page
    .getByText(app.t('method.settings.luckRounding.label'))
    .scrollIntoViewIfNeeded();
  await captureScreen('method_on_board');
  await app.pressButton('common.back');
  await app.openClient('沢田', 'trace');
  await page
    .getByRole('radio', {name: app.t('terms.hiddenStemRole.main')})
    .click();
  await app.pressButton('trace.next');
  await captureScreen('method_on_trace');
});

test('help under another method', async ({app, page, captureScreen}) => {
  const pressRow = key => page.getByRole('button', {name: app.t(key)}).click();

  await app.launch();
  await app.selectTab('settings.title');
  await pressRow('help.title');
  await pressRow('method.open');
  await page
    .getByRole('radio', {
      name: app.t('method.settings.hiddenStemTable.mainOnly.name'),
    })
    .click();
  await app.pressButton('common.back');
  await captureScreen('method_help');
  await pressRow('help.hiddenStems.summary');
  await page
    .getByText(app.t('help.hiddenStems.mainOnlyUsage'))
    .scrollIntoViewIfNeeded();
  await captureScreen('method_help_main_only');
  await app.pressButton('common.back');
  await page
    .getByRole('button', {name: app.t('method.open')})
    .scrollIntoViewIfNeeded();
  await captureScreen('method_section');
});
