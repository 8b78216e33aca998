import {test} from './fixtures';

test('typed birth dates', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 2, billing: 'pro'});
  await page.getByRole('searchbox').fill('63/5/17');
  await captureScreen('typed_date_search');
  await app.pressButton('clients.add');
  const input = app.getControl('textbox', 'clients.fields.birthDateText');
  await input.fill('S58.12.21');
  await captureScreen('typed_date');
  await input.fill('3/4/1983');
  await input.blur();
  await captureScreen('typed_date_error');
});
