import {screen, within} from '@testing-library/react-native';
import {DEFAULT_CALCULATION_METHOD} from '../../src/bazi/calculation_method';
import {launchApp, openClient, pressButton, pressControl} from '../support/app';
import {buildClient} from '../support/builders';

function launchWithMethod(changes, clientFields) {
  return launchApp({
    records: {
      client: [buildClient(clientFields)],
      settings: [
        {calculationMethod: {...DEFAULT_CALCULATION_METHOD, ...changes}},
      ],
    },
  });
}

async function openMethodScreen() {
  await pressButton('Settings');
  await pressButton(/^Match your school/);
}

it('changes the day master in the client list', async () => {
  await launchWithMethod({}, {birthDate: '1988-08-02', birthTime: '23:50'});
  await openMethodScreen();

  await pressControl('radio', /^Day changes at 23:00/);
  await pressButton('Back');
  await pressButton('Clients');

  expect(
    within(screen.getByTestId('client-row')).getByText('庚'),
  ).toBeOnTheScreen();
});

it('resets every setting', async () => {
  await launchWithMethod({timeCorrection: 'none', luckRounding: 'up'});
  await openMethodScreen();

  await pressButton('Reset to defaults');

  expect(
    screen.getAllByRole('radio', {name: /\(default\)/, checked: true}),
  ).toHaveLength(4);
});

it('names the method on the board', async () => {
  await launchWithMethod({luckRounding: 'up'});

  await openClient('沢田');

  expect(screen.getByText(/Luck start age: Rounded up/)).toBeOnTheScreen();
});

it.each([
  ['longitude', 'Local mean time', '14:12'],
  ['none', 'Standard time', '14:30'],
])(
  'with timeCorrection %s, shows %s %s on the board',
  async (timeCorrection, label, time) => {
    await launchWithMethod({timeCorrection});

    await openClient('沢田');

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(time)).toBeOnTheScreen();
    expect(screen.queryByText(/True solar time|equation of time/)).toBeNull();
  },
);

it('shows a main stem without a day range under mainOnly', async () => {
  await launchWithMethod({hiddenStemTable: 'mainOnly'});
  await openClient('沢田');

  await pressButton(/壬申/);

  expect(screen.getByText('Main')).toBeOnTheScreen();
});
