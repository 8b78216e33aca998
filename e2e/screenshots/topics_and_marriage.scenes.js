import {CLIENT} from '../support/clients';
import {test} from './fixtures';
import {scrollToTop} from './scrolling';

async function showBasis({page, t}, testId) {
  const card = page.getByTestId(testId);
  await card.getByRole('button', {name: t('basis.show')}).click();
  await scrollToTop(card.getByRole('button', {name: t('basis.hide')}));
}

test('topics', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田', 'topics');
  await captureScreen('topics');
  for (const [sceneName, topicId] of [
    ['topics_basis', 'character'],
    ['topics_career_change', 'careerChange'],
    ['topics_turning_points', 'turningPoints'],
  ]) {
    await showBasis(app, `topic-${topicId}`);
    await captureScreen(sceneName);
  }
});

test('marriage', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田', 'marriage');
  await showBasis(app, 'spouse-profile');
  await captureScreen('marriage_basis');
  await scrollToTop(page.getByTestId('bond-years'));
  await captureScreen('marriage_years');
});

test('topics and marriage without a birth time', async ({
  app,
  captureScreen,
}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('𠮷田', 'topics');
  await showBasis(app, 'topic-juniors');
  await captureScreen('topics_unknown_time');
  await app.selectTab('workspace.tabs.marriage');
  await captureScreen('marriage_unknown_time');
});

test('marriage without a bond year', async ({app, page, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await app.pressButton('clients.add');
  await app.fillClientEditor({...CLIENT, birthDate: '2054-09-12'});
  await app.pressButton('common.save');
  await app.selectTab('workspace.tabs.marriage');
  await scrollToTop(page.getByTestId('bond-years'));
  await captureScreen('marriage_no_years');
});

test('locked topics and marriage', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.openClient('沢田', 'topics');
  await scrollToTop(app.getControl('button', 'basis.show'));
  await captureScreen('topics_locked');
  await app.selectTab('workspace.tabs.marriage');
  await captureScreen('marriage_locked');
});
