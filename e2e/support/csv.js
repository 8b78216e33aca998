import {pressRow} from './rows';

export async function openCsvImport(app) {
  await app.selectTab('settings.title');
  await pressRow(app, 'csv.title');
}

/** Presses the button with the text of `buttonKey`, and picks a file `name` that holds `content`. */
export async function pickCsvFile(
  app,
  content,
  {name = '顧客名簿.csv', buttonKey = 'csv.file.choose'} = {},
) {
  await app.chooseFile(buttonKey, {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
