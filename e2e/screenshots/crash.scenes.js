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

/** Makes Date.parse throw, and opens the Today tab, which calls it in rendering. */
async function crashWorkspace(app) {
  await app.page.evaluate(() => {
    console.error = () => {};
    Date.parse = () => {
      throw new Error('Scripted rendering error');
    };
  });
  await app.selectTab('workspace.tabs.today');
}

test('crash recovery', async ({app, page, captureScreen}) => {
  await app.launch();
  await scriptRenderingError(page);
  await app.selectTab('settings.title');
  await captureScreen('crash_recovery');
});

test('crash recovery with unsaved text', async ({app, captureScreen}) => {
  await app.launch({clientCount: 1});
  await app.openClient('', 'notes');
  await app
    .getControl('textbox', 'notes.editorLabel')
    .fill('来年の転職の時期について相談。'.repeat(3400));
  await crashWorkspace(app);
  await captureScreen('crash_recovery_unsaved');
});

test('crash in presentation mode', async ({app, captureScreen}) => {
  await app.launch({clientCount: 1});
  await app.openClient('');
  await app.selectMenuItem('presentation.start');
  await crashWorkspace(app);
  await captureScreen('crash_presentation');
});
