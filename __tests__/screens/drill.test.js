import {screen} from '@testing-library/react-native';
import {launchApp, pressButton} from '../support/app';
import {answerTenGodQuestion, openTenGodDrill} from '../support/drill';

it.each([
  [true, /^Correct\. .+ group\. Their polarities/],
  [false, /^Not quite\. .+ group\. Their polarities/],
])('gives the derivation when isCorrect is %s', async (isCorrect, expected) => {
  await launchApp();
  await openTenGodDrill();

  await answerTenGodQuestion({isCorrect});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('marks the correct and the selected choice after an incorrect answer', async () => {
  await launchApp();
  await openTenGodDrill();

  await answerTenGodQuestion({isCorrect: false});

  expect(screen.getByLabelText(/Correct answer$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Your answer, incorrect$/)).toBeOnTheScreen();
});

it('shows the streak and accuracy on the Learn tab', async () => {
  await launchApp();
  await openTenGodDrill();
  await answerTenGodQuestion({isCorrect: true});

  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Drill · 1-day streak · 100% correct'}),
  ).toBeOnTheScreen();
});

it('loads the statistics on Retry after a failed read', async () => {
  const services = await launchApp({
    records: {drillStat: [{date: '2027-01-08', asked: 5, correct: 2}]},
  });
  services.storage.fault = 'unreadable';
  await pressButton(/^Learn/);
  await pressButton(/^Drill/);
  services.storage.fault = null;

  await pressButton('Retry');

  expect(screen.getByLabelText('Today: 2 correct out of 5')).toBeOnTheScreen();
});
