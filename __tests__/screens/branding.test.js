import {screen, within} from '@testing-library/react-native';
import {enterText, launchApp, pressButton, relaunchApp} from '../support/app';
import {PNG_BASE64} from '../support/report_services';

async function openBranding() {
  await pressButton(/^Settings/);
  await pressButton(/^Business name and logo/);
}

async function launchAndPickLogo(base64) {
  const services = await launchApp();
  services.imagePicker.pickImage.mockResolvedValue(base64);
  await openBranding();
  await pressButton('Choose a logo');
  return services;
}

it('shows the business name in the header preview', async () => {
  await launchApp();
  await openBranding();

  await enterText('Business name', 'Tsukimido');

  expect(
    within(screen.getByTestId('header-preview')).getByText('Tsukimido'),
  ).toBeOnTheScreen();
});

it('says when the business name is too long', async () => {
  await launchApp();
  await openBranding();

  await enterText('Business name', 'a'.repeat(51));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 50 characters or fewer',
  );
});

it('shows the chosen logo in the header preview', async () => {
  await launchAndPickLogo(PNG_BASE64);

  expect(screen.getByLabelText('Logo').props.source).toEqual({
    uri: `data:image/png;base64,${PNG_BASE64}`,
  });
});

it('removes the logo', async () => {
  await launchAndPickLogo(PNG_BASE64);

  await pressButton('Remove the logo');

  expect(screen.queryByLabelText('Logo')).toBeNull();
});

it('shows no error when the picker is cancelled', async () => {
  await launchAndPickLogo(null);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('says why a GIF is rejected', async () => {
  await launchAndPickLogo('R0lGODlhAQABAAAAACw=');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a PNG or JPEG/);
});

it('says when the logo file is missing', async () => {
  const services = await launchAndPickLogo(PNG_BASE64);
  services.fileSystem.files.clear();

  await relaunchApp(services);
  await openBranding();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Couldn't read the saved logo/,
  );
});
