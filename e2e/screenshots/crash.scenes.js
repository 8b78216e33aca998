import {test} from './fixtures';

/** Makes reading `appVersion` throw, as Settings does in rendering, and silences React's log. */
function scriptRenderingError(page) {
  return page.evaluate(() => {
    console.error = () => {};
    Object.defineProperty(window.previewServices, 'appVersion', {
      get() {
        throw new Error('Scripted rendering error');
      },
    });
  });
}

async function crashMountedSettings(page) {
  await scriptRenderingError(page);
  // Settings is still mounted, and renders again when the language is set.
  await page.evaluate(async modulePath => {
    const {default: i18n} = await import(modulePath);
    i18n.changeLanguage(i18n.language);
  }, `/@fs${process.cwd()}/src/locales/i18n.js`);
}

test('crash recovery', async ({app, page, captureScreen}) => {
  await app.launch();
  await scriptRenderingError(page);
  await app.selectTab('settings.title');
  await captureScreen('crash_recovery');
});

test('crash recovery with unsaved text', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 1});
  await app.selectTab('settings.title');
  await app.selectTab('clients.title');
  await app.openClient('', 'notes');
  await app
    .getControl('textbox', 'notes.editorLabel')
    .fill('来年の転職の時期について相談。'.repeat(3400));
  await crashMountedSettings(page);
  await captureScreen('crash_recovery_unsaved');
});

test('crash in presentation mode', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 1});
  await app.selectTab('settings.title');
  await app.selectTab('clients.title');
  await app.openClient('');
  await app.selectMenuItem('presentation.start');
  await crashMountedSettings(page);
  await captureScreen('crash_presentation');
});
