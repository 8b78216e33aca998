import {pressRow} from '../support/rows';
import {test} from './fixtures';

const SHEET_ANIMATION_TIME_MS = 1200;
const HELP_CARDS = [
  'daylightSaving',
  'hiddenStems',
  'tenGods',
  'lifeStages',
  'relations',
  'scores',
  'nameStrokes',
  'schools',
];

test('glossary', async ({app, page, captureScreen}) => {
  await app.launch();
  await app.selectTab('learn.title');
  await captureScreen('learn');
  const searchField = app.getControl('searchbox', 'learn.search');
  await searchField.fill('甲');
  await captureScreen('learn_search');
  await page.getByRole('button', {name: app.t('terms.character.甲')}).click();
  await captureScreen('learn_term');
  await app.pressButton('common.close');
  await searchField.fill('干合');
  await pressRow(app, 'terms.relation.stemCombination');
  await captureScreen('learn_term_pairs');
  await app.pressButton('common.close');
  await searchField.fill('tarot');
  await captureScreen('learn_no_matches');
});

test('term on the board', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.openClient('沢田');
  await app.pressButton('terms.tenGod.sevenKillings');
  // A click during the animation can scroll the sheet's container.
  await page.waitForTimeout(SHEET_ANIMATION_TIME_MS);
  await app.pressButton('terms.tenGodGroup.officer');
  await captureScreen('board_related_term');
});

test('help', async ({app, page, captureScreen}) => {
  await app.launch();
  await app.selectTab('learn.title');
  await page.getByRole('button', {name: app.t('help.title')}).click();
  await captureScreen('help');
  for (const name of HELP_CARDS) {
    const header = page.getByRole('button', {
      name: app.t(`help.${name}.summary`),
    });
    await header.click();
    await header.evaluate(element => element.scrollIntoView());
    await captureScreen(`help_${name}`);
  }
});
