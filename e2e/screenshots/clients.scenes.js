import {CLIENT} from '../support/clients';
import {test} from './fixtures';

test('client editor', async ({app, captureScreen}) => {
  await app.launch();
  await captureScreen('clients_empty');
  await app.pressButton('clients.add');
  await app.pressButton('common.save');
  await captureScreen('editor_errors');
  await app.fillClientEditor(CLIENT);
  await captureScreen('editor');
  await app.setStorageFault('full');
  await app.pressButton('common.save');
  await captureScreen('editor_save_failed');
});

test('long name', async ({app, captureScreen}) => {
  await app.launch();
  await app.pressButton('clients.add');
  await app.fillClientEditor({
    ...CLIENT,
    familyName: '勅使河原'.repeat(6),
    givenName: 'Alexandra Victoria',
  });
  await app.pressButton('common.save');
  await app.selectTab('workspace.tabs.notes');
  await captureScreen('notes_empty_long_name');
  await app.pressButton('common.back');
  await captureScreen('clients_long_name');
});

test('client list', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 128});
  await captureScreen('clients');
  await app.dragHorizontally({startX: 330, endX: 130, y: 260});
  await captureScreen('clients_swiped');
  await page.getByRole('searchbox').fill('かふぇ');
  await captureScreen('clients_search');
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen('clients_no_matches');
});

test('stored client', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.setStorageFault('unreadable');
  await app.getClientRow('𠮷田').click();
  await captureScreen('workspace_load_failed');
  await app.setStorageFault(null);
  await app.pressButton('common.retry');
  await app.selectMenuItem('clients.edit');
  await captureScreen('editor_unknown_time');
});
