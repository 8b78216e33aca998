import {Alert} from 'react-native';
import Dialog from '../../src/api/Dialog';

it.each([
  [
    'confirmed',
    buttons => buttons.find(button => button.text === 'Delete').onPress(),
    true,
  ],
  [
    'cancelled',
    buttons => buttons.find(button => button.text === 'Cancel').onPress(),
    false,
  ],
  ['dismissed', (buttons, options) => options.onDismiss(), false],
])('resolves a dialog that is %s', async (_, answerAlert, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, message, buttons, options) =>
      answerAlert(buttons, options),
    );

  expect(
    await new Dialog().requestConfirmation({
      title: 'Delete?',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    }),
  ).toBe(expected);
});
