import {screen, within} from '@testing-library/react-native';
import {DEFAULT_CALCULATION_METHOD} from '../../src/bazi/calculation_method';
import {STEP_DURATION_MS} from '../../src/screens/workspace/trace/use_step_player';
import {
  advanceAppTime,
  launchApp,
  layOutSheet,
  openClient,
  pressButton,
  pressControl,
} from '../support/app';
import {buildSettings} from '../support/backup';
import {buildClient} from '../support/builders';

async function openTrace(clientOverrides) {
  await launchApp({records: {client: [buildClient(clientOverrides)]}});
  await openClient('沢田', 'Trace');
}

it('steps forward', async () => {
  await openTrace();

  await pressButton('Next step');

  expect(screen.getByText('丁 is Yin Fire')).toBeOnTheScreen();
});

it('steps back', async () => {
  await openTrace();
  await pressButton('Compare yin and yang');

  await pressButton('Previous step');

  expect(screen.getByText('Water controls Fire')).toBeOnTheScreen();
});

it('starts at the day count when a hidden stem is chosen', async () => {
  await openTrace();
  await pressButton('Next step');

  await pressControl('radio', /^Middle 庚/);

  expect(screen.getByText('Day 12 of the term')).toBeOnTheScreen();
});

it('opens the editor from the missing hour pillar', async () => {
  await openTrace({birthTime: null});
  await pressControl('radio', 'Hour');

  await pressButton('Add birth time');

  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('沢田');
});

it('autoplays to the last step and stops', async () => {
  await openTrace();
  await pressButton('Autoplay');

  for (let stepCount = 0; stepCount < 6; stepCount++) {
    await advanceAppTime(STEP_DURATION_MS);
  }

  expect(screen.getByText('To 壬, 丁 is Direct Wealth')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Replay'})).toBeOnTheScreen();
});

it('replays from the first step', async () => {
  await openTrace();
  await pressButton('Name the ten god');

  await pressButton('Replay');
  await advanceAppTime(STEP_DURATION_MS);

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

it('stops autoplay when the tab is left', async () => {
  await openTrace();
  await pressButton('Autoplay');

  await pressControl('tab', /^Chart board/);
  await pressControl('tab', /^Trace/);
  await advanceAppTime(STEP_DURATION_MS);

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

it('stops autoplay when the screen loses focus', async () => {
  await openTrace();
  await pressButton('Autoplay');

  await pressButton('Menu');
  await pressControl('menuitem', /^Edit/);
  await pressButton('Cancel');
  await advanceAppTime(STEP_DURATION_MS);

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

it('opens the glossary entry of a term', async () => {
  await openTrace();

  await pressButton('Water');
  await layOutSheet();

  expect(
    within(screen.getByTestId('sheet')).getByRole('heading', {name: 'Water'}),
  ).toBeOnTheScreen();
});

it.each(['Water', 'Month stem'])(
  'stops autoplay when %s is opened',
  async termName => {
    await openTrace();
    await pressButton('Autoplay');

    await pressButton(termName);
    await advanceAppTime(STEP_DURATION_MS);

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  },
);

it('shows no day range for a single hidden stem', async () => {
  const calculationMethod = {
    ...DEFAULT_CALCULATION_METHOD,
    hiddenStemTable: 'mainOnly',
  };
  await launchApp({
    records: {
      client: [buildClient()],
      settings: [buildSettings({calculationMethod})],
    },
  });
  await openClient('沢田', 'Trace');
  await pressControl('radio', /^Main 丙/);

  await pressButton('Next step');

  expect(screen.getByText('Every day of the term')).toBeOnTheScreen();
});
