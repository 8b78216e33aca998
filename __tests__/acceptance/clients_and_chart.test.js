import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  fillRequiredFields,
  launchApp,
  openClient,
  pickOption,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import {buildClient} from '../support/builders';

it('check 1: a fresh install shows the empty list with Add', async () => {
  await launchApp();

  expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: 'Add client'})[0]).toBeEnabled();
});

it('check 2: an unknown birth time gives three pillars and no correction', async () => {
  await launchApp();
  await pressButton('Add client');
  await fillRequiredFields();
  fireEvent(screen.getByLabelText('Time unknown'), 'valueChange', true);

  await pressButton('Save');

  expect(screen.getAllByRole('button', {name: /^\w+ pillar ../})).toHaveLength(
    3,
  );
  expect(screen.getByLabelText(/^No hour pillar/)).toHaveTextContent(/—/);
  expect(screen.getByText('not applied')).toBeOnTheScreen();
});

it('check 4: a municipality 2° west changes the offset by −8 minutes', async () => {
  await launchApp({
    records: {
      client: [buildClient({prefectureCode: '46', municipalityCode: null})],
    },
  });
  await openClient('沢田');
  expect(screen.getByText('−14 min')).toBeOnTheScreen();

  await pressButton('Menu');
  await pressControl('menuitem', 'Edit client');
  await pickOption('Municipality', 'China-cho');
  await pressButton('Save');

  expect(screen.getByText('−22 min')).toBeOnTheScreen();
});

it('check 5: tapping the day pillar expands its hidden stems and the diagram', async () => {
  await launchApp({records: {client: [buildClient()]}});
  await openClient('沢田');

  await pressButton(/^Day pillar 壬申/);

  expect(screen.getByText('Hidden stems of 壬申')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Active in this chart/)).toHaveTextContent(
    /壬.*Friend/,
  );
  expect(
    screen.getByLabelText('Diagram of five-element generation and control'),
  ).toBeOnTheScreen();
});

it('check 6: a typed note survives a force quit, with its date', async () => {
  const services = await launchApp({records: {client: [buildClient()]}});
  await openClient('沢田', 'Notes');
  await enterText("Today's note", '内定が二社。');
  await advanceAppTime(1000);

  await relaunchApp(services);
  await openClient('沢田', 'Notes');

  expect(screen.getByDisplayValue('内定が二社。')).toBeOnTheScreen();
  expect(screen.getByText('Note of 8 Jan 2027')).toBeOnTheScreen();
});
