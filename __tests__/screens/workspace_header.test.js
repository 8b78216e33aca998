import {screen} from '@testing-library/react-native';
import {launchApp, openClient} from '../support/app';
import {buildClient} from '../support/builders';
import {createTestServices} from '../support/services';

it.each([
  [390, '1988年（昭和63年）5月17日 14:30・38歳'],
  [320, '1988(昭和63年)5/17 14:30・38歳'],
])('at %i points wide shows the birth as %s', async (width, expected) => {
  const services = createTestServices({getDeviceLocale: () => 'ja-JP'});
  services.initialWindowMetrics.frame.width = width;
  await launchApp({services, records: {client: [buildClient()]}});

  await openClient('沢田');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
