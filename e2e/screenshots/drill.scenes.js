import {pressRow} from '../support/rows';
import {test} from './fixtures';

const PROMPT_KEYS = {
  ten_god: 'drill.tenGod.prompt',
  element_polarity: 'drill.elementPolarity.prompt',
  element_cycle: 'drill.elementCycle.prompt.wealth',
  hidden_stem: 'drill.hiddenStem.prompt',
  void_branches: 'drill.voidBranches.prompt',
  relation_partner: 'drill.relationPartner.prompt.clash',
  relation_type: 'drill.relationType.prompt',
};

async function openLearnTab(app) {
  await app.launch();
  await app.selectTab('learn.title');
}

function pressFirstChoice(app) {
  return app.page.getByTestId('drill-choice').first().click();
}

/** Answers the random questions until one has the prompt `promptKey`, with any values. */
async function answerUntilPrompt(app, promptKey) {
  const pattern = app.t(promptKey, {element: '.+', dayCount: '.+'});
  const prompt = app.page.getByRole('heading', {name: new RegExp(pattern)});
  await app.page.getByTestId('drill-choice').first().waitFor();
  while (!(await prompt.isVisible())) {
    await pressFirstChoice(app);
    await app.pressButton('drill.next');
  }
}

for (const [kind, promptKey] of Object.entries(PROMPT_KEYS)) {
  test(`drill question: ${kind}`, async ({app, captureScreen}) => {
    await openLearnTab(app);
    await pressRow(app, 'drill.title');
    await answerUntilPrompt(app, promptKey);
    await captureScreen(`drill_${kind}`);
    await pressFirstChoice(app);
    await captureScreen(`drill_${kind}_answered`);
  });
}

test('drill feedback', async ({app, page, captureScreen}) => {
  await openLearnTab(app);
  await pressRow(app, 'drill.title');
  await app.getControl('radio', 'drill.topics.tenGods').click();
  await pressFirstChoice(app);
  for (const result of ['correct', 'incorrect']) {
    const verdict = page.getByText(app.t(`drill.${result}`), {exact: true});
    while (!(await verdict.isVisible())) {
      await app.pressButton('drill.next');
      await pressFirstChoice(app);
    }
    await captureScreen(`drill_${result}`);
  }
  await app.pressButton('common.back');
  await captureScreen('drill_card');
  await app.setStorageFault('unreadable');
  await pressRow(app, 'drill.title');
  await captureScreen('drill_load_failed');
});
