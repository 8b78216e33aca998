import {test} from './fixtures';

function scriptBilling(page, script) {
  return page.evaluate(properties => {
    Object.assign(window.previewServices.billing, properties);
  }, script);
}

test('locked features', async ({app, captureScreen}) => {
  await app.launch({clientCount: 3});
  await app.openClient('沢田', 'topics');
  await captureScreen('locked_block');
  for (const tabId of ['monthly', 'marriage', 'compatibility', 'name']) {
    await app.selectTab(`workspace.tabs.${tabId}`);
    await captureScreen(`locked_tab_${tabId}`);
  }
});

test('paywall and legal pages', async ({app, captureScreen}) => {
  await app.launch({clientCount: 3});
  await app.openClient('沢田', 'monthly');
  await app.pressButton('subscription.upgrade');
  await captureScreen('paywall');
  await app.pressButton('subscription.paywall.terms');
  await captureScreen('terms');
  await app.pressButton('common.close');
  await app.pressButton('subscription.paywall.privacy');
  await captureScreen('privacy');
});

test('paywall outcomes', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 3});
  await app.pressButton('clients.add');
  await app.pressButton('subscription.paywall.restore');
  await captureScreen('paywall_nothing_to_restore');
  for (const [purchaseOutcome, sceneName] of [
    ['cancelled', 'paywall_cancelled'],
    ['error', 'paywall_failed'],
    ['pending', 'paywall_pending'],
    ['timeout', 'paywall_purchasing'],
  ]) {
    await scriptBilling(page, {purchaseOutcome});
    await app.pressButton('subscription.paywall.subscribe');
    await captureScreen(sceneName);
  }
});

test('paywall and store availability', async ({app, captureScreen}) => {
  await app.launch({clientCount: 3, billing: 'timeout'});
  await app.pressButton('clients.add');
  await captureScreen('paywall_loading');
  await app.load({billing: 'error'});
  await app.pressButton('clients.add');
  await captureScreen('paywall_unavailable');
  await app.load();
  await app.pressButton('clients.add');
  await app.pressButton('subscription.paywall.subscribe');
  await captureScreen('paywall_success');
});

test('subscription statuses', async ({app, captureScreen}) => {
  await app.launch();
  await app.selectTab('settings.title');
  await captureScreen('subscription_free');
  await app.load({billing: 'pro'});
  await app.selectTab('settings.title');
  await app.pressButton('subscription.settings.restore');
  await captureScreen('subscription_pro');
  await app.load({billing: 'error', today: '2027-03-01'});
  await app.selectTab('settings.title');
  await captureScreen('subscription_unverified');
});
