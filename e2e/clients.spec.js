import {CLIENT} from './support/clients';
import {expect, test} from './support/fixtures';

for (const language of ['ja', 'en']) {
  test.describe(`in ${language}`, () => {
    test.use({language});

    test('a note on a new client is found by search after a restart', async ({
      app,
      page,
    }) => {
      await app.launch();
      await app.pressButton('clients.add');
      await app.fillClientEditor(CLIENT);
      await app.pressButton('common.save');
      await app.selectTab('workspace.tabs.notes');
      await app
        .getControl('textbox', 'notes.editorLabel')
        .fill('カフェを開きたい。');
      await page
        .getByText(app.t('notes.status.saved'), {exact: true})
        .waitFor();

      await page.reload();
      await page.getByRole('searchbox').fill('かふぇ');

      await expect(app.getClientRow('沢田')).toContainText(
        'カフェを開きたい。',
      );
    });
  });
}

for (const timezoneId of [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
]) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a birth in daylight saving time has the same hour pillar', async ({
      app,
      page,
    }) => {
      await app.launch({clientCount: 4});

      await app.openClient('渡邊');

      await expect(
        page.getByRole('button', {name: 'Hour pillar 壬辰'}),
      ).toBeVisible();
    });
  });
}

test('swiping the workspace moves to the next tab', async ({app}) => {
  await app.launch({clientCount: 1});
  await app.openClient('沢田');

  await app.dragHorizontally({startX: 330, endX: 60, y: 250});

  await expect(app.getControl('tab', 'workspace.tabs.board')).toHaveAttribute(
    'aria-selected',
    'false',
  );
});

test('swiping a row leads to deleting the client', async ({app, page}) => {
  await app.launch({clientCount: 1});
  const {y} = await app.getClientRow('沢田').boundingBox();

  await app.dragHorizontally({startX: 330, endX: 100, y: y + 30});
  await app.pressButton('common.delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();

  await expect(page.getByText('No clients yet')).toBeVisible();
});
