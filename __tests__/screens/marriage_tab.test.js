import {screen} from '@testing-library/react-native';
import {launchApp, openClient, pressButton} from '../support/app';
import {buildClient} from '../support/builders';
import {
  createLapsedServices,
  createProServices,
  createTestServices,
} from '../support/services';

async function openMarriage({services = createProServices(), ...fields} = {}) {
  await launchApp({services, records: {client: [buildClient(fields)]}});
  await openClient('沢田', 'Marriage');
}

it('shows where the spouse star appears in the basis of the profile', async () => {
  await openMarriage();

  await pressButton('Show basis');

  expect(screen.getByTestId('spouse-profile')).toHaveTextContent(
    /Year stem \(spouse star\)戊 Seven Killings/,
  );
});

it('names the bond years on the timeline', async () => {
  await openMarriage();

  expect(
    screen.getByRole('img', {
      name: /Bond years: 2027 · 2037 · 2039 · 2048 · 2049$/,
    }),
  ).toBeOnTheScreen();
});

it('lists a bond year with its age and reasons', async () => {
  await openMarriage();

  expect(screen.getAllByTestId('bond-year')[0]).toHaveTextContent(
    /^丁未.*2027 · Age 39.*Spouse star in the branch.*Combines with day master 壬/,
  );
});

it('says so when no year stands out', async () => {
  await openMarriage({birthDate: '2054-09-12'});

  expect(screen.getByText(/^No year stands out/)).toBeOnTheScreen();
});

it.each([
  ['1900-01-01', '2027–2056'],
  ['2100-12-31', '2100–2129'],
])('reads a birth on %s over %s', async (birthDate, expected) => {
  await openMarriage({birthDate});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
])('is locked for a %s user', async (_, createServices) => {
  await openMarriage({services: createServices()});

  expect(screen.queryByTestId(/spouse-profile|bond-year/)).toBeNull();
  expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
});
