import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {CALCULATION_METHOD_OPTIONS} from '../../src/bazi/calculation_method';
import i18n from '../../src/locales/i18n';
import {BOND_POINTS} from '../../src/readings/marriage';
import {SCORE_RULES} from '../../src/readings/period_scores';
import {HiddenStemsHelp} from '../../src/screens/learn/help_sections/chart_help';
import {launchApp, pressButton, pressElement} from '../support/app';

async function openHelp() {
  await launchApp();
  await pressElement(screen.getByLabelText('Learn'));
  await pressButton(/^Calculation help/);
}

it('names the method in use', async () => {
  await openHelp();

  expect(screen.getByText('Three-part')).toBeOnTheScreen();
});

it.each([
  [/^Daylight saving/, /1949.*3 Apr.*11 Sep/],
  [/^Hidden stems/, /寅.*戊 1–7.*丙 8–14.*甲 15 on/],
  [/^Ten gods/, /Controls the day master.*Seven Killings.*Direct Officer/],
  [/^Strength/, /Month.*Stem: 10.*Branch: 30/],
  [/^Life stages/, /乙.*午.*Backward/],
  [/^Relations/, /Clash.*子午 丑未 寅申 卯酉 辰戌 巳亥/],
  [/^Period scores/, /Work: Clash with the month branch.*−1/],
  [/^Bond years/, /Combination with the day branch.*\+2/],
  [/^Name strokes/, '德: 15 strokes'],
])('expands %s to a table with the row %s', async (cardName, expectedRow) => {
  await openHelp();

  await pressButton(cardName);

  expect(screen.getByLabelText(expectedRow)).toBeOnTheScreen();
});

it('resolves every key and placeholder of every card', async () => {
  await openHelp();

  for (const card of screen.getAllByRole('button', {expanded: false})) {
    await pressElement(card);
  }

  expect(screen.queryAllByText(/\{\{|\b(help|terms|scores)\.\w/)).toEqual([]);
});

it('shows the hidden-stem table of the selected method', () => {
  render(
    <I18nextProvider i18n={i18n.cloneInstance({lng: 'en'})}>
      <HiddenStemsHelp method={{hiddenStemTable: 'twentyEight'}} />
    </I18nextProvider>,
  );

  expect(screen.getByLabelText(/午.*己 1–19.*丁 20 on/)).toBeOnTheScreen();
});

it('has text for every method value', () => {
  const keys = Object.entries(CALCULATION_METHOD_OPTIONS).flatMap(
    ([setting, values]) =>
      values.map(value => `method.settings.${setting}.${value}.description`),
  );

  expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
});

it('has text for every scoring condition', () => {
  const keys = [BOND_POINTS, ...Object.values(SCORE_RULES)]
    .flatMap(Object.keys)
    .map(condition => `help.conditions.${condition}`);

  expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
});
