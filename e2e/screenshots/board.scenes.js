import {test} from './fixtures';

const SPECIAL_CASES = {
  board_unknown_time: '𠮷田',
  board_daylight_saving: '渡邊',
  board_boundary: '比嘉',
};

test('chart board', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.openClient('沢田');
  await captureScreen('board');
  await page
    .getByText(app.t('method.settings.luckRounding.label'))
    .scrollIntoViewIfNeeded();
  await captureScreen('board_facts');
  await page
    .getByRole('button', {name: `${app.t('terms.pillar.day')} 壬申`})
    .click();
  await captureScreen('board_expanded');
  for (const [sceneName, familyName] of Object.entries(SPECIAL_CASES)) {
    await app.pressButton('common.back');
    await app.openClient(familyName);
    await captureScreen(sceneName);
  }
});
