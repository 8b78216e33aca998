import {screen} from '@testing-library/react-native';
import {launchApp, pressButton} from '../support/app';
import {answerTenGodQuestion, openTenGodDrill} from '../support/drill';

it('check 12: three right answers out of four give 75% and a streak of 1', async () => {
  await launchApp();
  await openTenGodDrill();

  for (const isCorrect of [true, false, true, true]) {
    await answerTenGodQuestion({isCorrect});
    await pressButton('Next question');
  }

  expect(screen.getByLabelText('Accuracy: 75%')).toHaveTextContent(/^75%/);
  expect(screen.getByLabelText('Day streak: 1')).toHaveTextContent(/^1\D/);
});
