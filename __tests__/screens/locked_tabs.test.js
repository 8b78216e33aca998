import {screen} from '@testing-library/react-native';
import {launchApp, openClient} from '../support/app';
import {buildClient} from '../support/builders';
import {createProServices} from '../support/services';

const records = {client: [buildClient()]};

it.each([
  ['Monthly', 'Find the right month'],
  ['Marriage', 'See when bonds move'],
  ['Compatibility', 'Read two people together'],
  ['Name', 'Read the name too'],
])('locks the %s tab on the free tier', async (tabName, title) => {
  await launchApp({records});

  await openClient('沢田', `${tabName}, locked`);

  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
});

it('locks no tab for a subscriber', async () => {
  await launchApp({records, services: createProServices()});

  await openClient('沢田', 'Monthly');

  expect(screen.queryAllByRole('tab', {name: /locked/})).toEqual([]);
  expect(screen.queryByRole('button', {name: 'Upgrade'})).toBeNull();
});
