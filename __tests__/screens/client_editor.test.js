import {fireEvent, screen} from '@testing-library/react-native';
import {
  enterText,
  fillRequiredFields,
  launchApp,
  pickDateTime,
  pickOption,
  pressButton,
  selectLongPressAction,
} from '../support/app';
import {buildClient} from '../support/builders';
import {listStoredRecords} from '../support/services';

async function openFilledEditor() {
  const services = await launchApp();
  await pressButton('Add client');
  await fillRequiredFields();
  return services;
}

it('starts with the names, sex, date and prefecture unset', async () => {
  await launchApp();
  await pressButton('Add client');

  await pressButton('Save');

  expect(
    screen.getAllByRole('alert').map(alert => alert.children.join('')),
  ).toEqual([
    'Fill in this field',
    'Fill in this field',
    'Choose one',
    'Choose a date',
    'Choose one',
  ]);
});

it('names the limit of a name that is too long', async () => {
  await openFilledEditor();
  await enterText('Family name', 'あ'.repeat(51));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 50 characters or fewer',
  );
});

it('previews the pillars before saving', async () => {
  await openFilledEditor();

  await pickDateTime('Birth time', '14:30');

  expect(screen.getByText('丁未')).toBeOnTheScreen();
});

it('clears the municipality when the prefecture changes', async () => {
  const {storage} = await openFilledEditor();
  await pickOption('Municipality', 'Kurume-shi');

  await pickOption('Prefecture', 'Tokyo');
  await pressButton('Save');

  expect(listStoredRecords(storage, 'client')).toMatchObject([
    {prefectureCode: '13', municipalityCode: null},
  ]);
});

it('saves once on a double tap', async () => {
  const {storage} = await openFilledEditor();

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await pressButton('Save');

  expect(listStoredRecords(storage, 'client')).toHaveLength(1);
});

it('saves on Retry after a failed write', async () => {
  const {storage} = await openFilledEditor();
  storage.fault = 'full';
  await pressButton('Save');
  storage.fault = null;

  await pressButton('Retry');

  expect(listStoredRecords(storage, 'client')).toMatchObject([
    {familyName: '沢田'},
  ]);
});

it('stays open when the user declines to discard', async () => {
  const {dialog} = await openFilledEditor();
  dialog.requestConfirmation.mockResolvedValue(false);

  await pressButton('Cancel');

  expect(screen.getByLabelText('Family name')).toBeOnTheScreen();
});

it('closes when the user agrees to discard', async () => {
  await openFilledEditor();

  await pressButton('Cancel');

  expect(screen.queryByLabelText('Family name')).toBeNull();
});

it('closes an unchanged editor without asking', async () => {
  const {dialog} = await launchApp({records: {client: [buildClient()]}});
  await selectLongPressAction(/沢田/, 'Edit');

  await pressButton('Cancel');

  expect(dialog.requestConfirmation).not.toHaveBeenCalled();
});

it('returns to the list after deleting the client', async () => {
  await launchApp({records: {client: [buildClient()]}});
  await selectLongPressAction(/沢田/, 'Edit');

  await pressButton('Delete client');

  expect(screen.getByText('No clients yet')).toBeOnTheScreen();
});
