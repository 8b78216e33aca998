import {test} from './fixtures';

test('presentation mode', async ({app, captureScreen}) => {
  await app.launch({clientCount: 8, billing: 'pro'});
  await app.openClient('沢田');
  await app.selectMenuItem('presentation.start');
  await captureScreen('presentation');
  await app.selectTab('workspace.tabs.compatibility');
  await captureScreen('presentation_no_partner');
});
