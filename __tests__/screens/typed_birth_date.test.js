import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  launchApp,
  pickDateTime,
  pressButton,
  selectLongPressAction,
} from '../support/app';
import {buildClient} from '../support/builders';
import {listStoredRecords} from '../support/services';

const INPUT_LABEL = 'Or type it';

/** Edits the client born on 1988-05-17, and types `text` as the birth date. */
async function typeBirthDate(text) {
  const services = await launchApp({records: {client: [buildClient()]}});
  await selectLongPressAction(/沢田/, 'Edit');
  await enterText(INPUT_LABEL, text);
  return services;
}

async function blurInput() {
  fireEvent(screen.getByLabelText(INPUT_LABEL), 'blur');
  await advanceAppTime();
}

it('shows how the text is read', async () => {
  await typeBirthDate('S58.8.21');

  expect(screen.getByLabelText('Birth date: 21 Aug 1983')).toBeOnTheScreen();
});

it('saves the typed date', async () => {
  const {storage} = await typeBirthDate('昭和58年8月21日');

  await pressButton('Save');

  expect(listStoredRecords(storage, 'client')).toMatchObject([
    {birthDate: '1983-08-21'},
  ]);
});

it('drops the earlier date when the text is invalid', async () => {
  await typeBirthDate('1988/05/');

  expect(screen.getByLabelText('Birth date: Select')).toBeOnTheScreen();
});

it('blocks Save with the cause when the text is invalid', async () => {
  const {storage} = await typeBirthDate('昭和64年1月8日');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This date is outside that era',
  );
  expect(listStoredRecords(storage, 'client')).toEqual([buildClient()]);
});

it('shows no error while the date is being typed', async () => {
  await typeBirthDate('S58.');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the cause when the input loses focus', async () => {
  await typeBirthDate('平成2年2月30日');

  await blurInput();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This date does not exist',
  );
});

it("replaces invalid text and its error with the wheel's date", async () => {
  await typeBirthDate('58/8/21');
  await blurInput();

  await pickDateTime('Birth date', '1983-08-21');

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('1983/08/21');
  expect(screen.queryByRole('alert')).toBeNull();
});
