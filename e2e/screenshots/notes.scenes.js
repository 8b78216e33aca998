import {test} from './fixtures';

test('notes', async ({app, page, captureScreen}) => {
  await app.launch({clientCount: 8});
  await app.openClient('沢田', 'notes');
  const editor = app.getControl('textbox', 'notes.editorLabel');
  await editor.fill(
    '内定が二社。条件より、裁量の大きさで迷っている様子。次回はご家族の命式も見たいとのこと。',
  );
  await page.getByText(app.t('notes.status.saved'), {exact: true}).waitFor();
  await captureScreen('notes');
  await app.pressButton('notes.search');
  await app.getControl('searchbox', 'notes.search').fill('大運');
  await captureScreen('notes_search');
  await app.pressButton('notes.closeSearch');
  await page
    .getByRole('button')
    .filter({has: page.getByText(app.t('notes.type.note'), {exact: true})})
    .first()
    .click();
  await captureScreen('note_editor');
  await app.pressButton('common.cancel');
  await app.pressButton('notes.recordReading');
  await captureScreen('reading_editor');
  await app.pressPickerRow('notes.fields.partner');
  await captureScreen('client_picker');
  await app.pressButton('common.close');
  await app.pressButton('common.cancel');
  await app.setStorageFault('full');
  await editor.fill('保存できないメモ');
  await app.getControl('button', 'common.retry').waitFor();
  await captureScreen('notes_unsaved');
  await app.setStorageFault(null);
  await app.pressButton('common.retry');
  await editor.fill('来年の転職の時期について相談。'.repeat(3400));
  await captureScreen('notes_too_long');
});
