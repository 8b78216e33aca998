import {CLIENT} from './support/clients';
import {expect, test} from './support/fixtures';

test('a purchase at the client limit adds a fourth client and holds offline', async ({
  app,
  page,
}) => {
  await app.launch({clientCount: 3});
  await app.pressButton('clients.add');
  await app.pressButton('subscription.paywall.subscribe');
  await app.fillClientEditor({...CLIENT, familyName: '四谷'});
  await app.pressButton('common.save');
  await app.getControl('tab', 'workspace.tabs.monthly').waitFor();

  await app.load({billing: 'error'});
  await expect(app.getClientRow('四谷')).toBeVisible();
  await app.selectTab('settings.title');

  await expect(page.getByText("Couldn't verify subscription")).toBeVisible();
  await expect(page.getByText('Yohashira Pro')).toBeVisible();
});
