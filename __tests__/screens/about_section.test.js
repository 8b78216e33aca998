import {screen} from '@testing-library/react-native';
import {launchApp, pressButton} from '../support/app';

it.each([
  ['Terms of use', /holds up to 3 clients/],
  ['Privacy policy', /installation and session IDs/],
])('opens "%s" from Settings', async (label, expectedText) => {
  await launchApp();
  await pressButton(/^Settings/);

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
