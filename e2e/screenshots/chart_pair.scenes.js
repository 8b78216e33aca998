import {CLIENT} from '../support/clients';
import {test} from './fixtures';
import {scrollToTop} from './scrolling';

async function selectClient(app, buttonKey, name) {
  await app.pressButton(buttonKey);
  const option = app.page.getByRole('radio', {name});
  await option.click();
  await option.waitFor({state: 'detached'});
}

test('compatibility', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田', 'compatibility');
  await captureScreen('compatibility_unselected');
  await selectClient(app, 'compatibility.choosePartner', '髙橋');
  await captureScreen('compatibility');
  await scrollToTop(app.getControl('heading', 'compatibility.summaryTitle'));
  await captureScreen('compatibility_summary');
  await app.pressPickerRow('compatibility.partner');
  await captureScreen('compatibility_picker');
});

test('compare', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.selectTab('compare.title');
  await captureScreen('compare_unselected');
  await selectClient(app, 'compare.sides.0.choose', '沢田');
  await selectClient(app, 'compare.sides.1.choose', '髙橋');
  await captureScreen('compare');
  await app.getControl('switch', 'compare.showAllTypes').click();
  await page.getByRole('button', {name: app.t('terms.relation.clash')}).click();
  await captureScreen('compare_highlighted');
});

test('compare a long name with an unknown birth time', async ({
  app,
  captureScreen,
}) => {
  await app.launch({clientCount: 3, billing: 'pro'});
  await app.pressButton('clients.add');
  await app.fillClientEditor({...CLIENT, familyName: '寿限無五劫'.repeat(10)});
  await app.pressButton('common.save');
  await app.pressButton('common.back');
  await app.selectTab('compare.title');
  await selectClient(app, 'compare.sides.0.choose', '寿限無');
  await selectClient(app, 'compare.sides.1.choose', '佐々木');
  await app.page.getByRole('status').last().scrollIntoViewIfNeeded();
  await captureScreen('compare_long_name');
});

for (const [state, parameters] of Object.entries({
  one_client: {clientCount: 1, billing: 'pro'},
  locked: {clientCount: 2},
})) {
  test(`compare and compatibility: ${state}`, async ({app, captureScreen}) => {
    await app.launch(parameters);
    await app.selectTab('compare.title');
    await captureScreen(`compare_${state}`);
    await app.selectTab('clients.title');
    await app.openClient('沢田', 'compatibility');
    await captureScreen(`compatibility_${state}`);
  });
}
