import {screen} from '@testing-library/react-native';
import {getTenGod} from '../../src/bazi/ten_gods';
import terms from '../../src/locales/en/terms';
import {pressButton, pressControl, pressElement} from './app';
import {selectBottomTab} from './platform';

export async function openTenGodDrill() {
  await selectBottomTab('Learn');
  await pressButton(/^Drill/);
  await pressControl('radio', 'Ten gods');
}

/** Solves the ten-god question on the screen, and presses the right choice or a wrong one. */
export function answerTenGodQuestion({isCorrect}) {
  const [dayMaster, stem] = screen
    .getAllByRole('img')
    .map(tile => tile.props['aria-label'].match(/\p{Script=Han}/u)[0]);
  const answer = terms.tenGod[getTenGod(dayMaster, stem)];
  const correctChoice = screen.getByRole('button', {
    name: new RegExp(` ${answer}$`),
  });
  const incorrectChoice = screen
    .getAllByTestId('drill-choice')
    .find(choice => choice !== correctChoice);
  return pressElement(isCorrect ? correctChoice : incorrectChoice);
}
