import {test} from './fixtures';

test('settings', async ({app, page, captureScreen}) => {
  await app.launch();
  await app.selectTab('settings.title');
  await captureScreen('settings');
  await app
    .getControl('button', 'settings.licenses.title')
    .scrollIntoViewIfNeeded();
  await captureScreen('settings_about');
  await app.pressButton('settings.disclaimer.title');
  await captureScreen('disclaimer');
  await app.pressButton('common.back');
  await app.pressButton('settings.licenses.title');
  await captureScreen('licenses');
  await page.getByRole('button', {name: /^date-fns/}).click();
  await captureScreen('licenses_expanded');
});
