import {expect} from '@playwright/test';
import {CLIENT} from '../support/clients';
import {test} from './fixtures';
import {scrollToTop} from './scrolling';

test('name', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田', 'name');
  await captureScreen('name');
  await page.getByRole('button', {name: /^恵/}).click();
  await app.pressButton('name.editor.increase');
  await app.pressButton('common.save');
  await page.getByRole('button', {name: /^恵/}).click();
  // Focusing the input while the sheet slides in makes the browser scroll the sheet's container.
  await expect(app.getControl('button', 'common.save')).toBeInViewport({
    ratio: 1,
  });
  await app.getControl('textbox', 'name.editor.label').fill('65');
  await app.pressButton('common.save');
  await captureScreen('name_editor');
  await app.pressButton('common.close');
  await page.getByTestId('sheet').waitFor({state: 'detached'});
  await scrollToTop(app.getControl('heading', 'name.threeTalents.title'));
  await captureScreen('name_three_talents');
  await page.getByText(app.t('name.method')).scrollIntoViewIfNeeded();
  await captureScreen('name_cross_check');
});

test('name with missing counts', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('佐々木', 'name');
  await captureScreen('name_missing');
});

test('long name', async ({app, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await app.pressButton('clients.add');
  await app.fillClientEditor({
    ...CLIENT,
    familyName: 'Wolfeschlegel',
    givenName: '寿限無五劫'.repeat(10),
  });
  await app.pressButton('common.save');
  await app.selectTab('workspace.tabs.name');
  await captureScreen('name_long');
});

test('locked name', async ({app, captureScreen}) => {
  await app.launch({clientCount: 2});
  await app.openClient('沢田', 'name');
  await captureScreen('name_locked');
});

test('name with nothing to count', async ({app, captureScreen}) => {
  await app.launch({billing: 'pro'});
  await app.pressButton('clients.add');
  await app.fillClientEditor({...CLIENT, givenName: '\uFE00'});
  await app.pressButton('common.save');
  await app.selectTab('workspace.tabs.name');
  await captureScreen('name_uncountable');
});
