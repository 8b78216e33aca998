import {screen} from '@testing-library/react-native';
import {launchApp, pressButton} from '../support/app';

beforeEach(async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton('Licences');
});

it("expands a package to its licence's text", async () => {
  await pressButton(/^date-fns/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

it('joins the hard-wrapped lines of a paragraph', async () => {
  await pressButton(/^date-fns/);

  expect(
    screen.getByText(/obtaining a copy of this software/, {
      normalizer: text => text,
    }),
  ).toBeOnTheScreen();
});

it('lists a package without a licence file as plain text', () => {
  expect(screen.getByText('react-native-sfsymbols')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /sfsymbols/})).toBeNull();
});
