import {screen, within} from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  launchApp,
  layOutSheet,
  openClient,
  pressButton,
  pressControl,
  pressElement,
  sortListRows,
} from '../support/app';
import {buildClient} from '../support/builders';

function getFirstRow() {
  return sortListRows(screen.getAllByTestId('term-row'))[0];
}

function getSheetTitle() {
  return within(screen.getByTestId('sheet')).getAllByRole('heading')[0];
}

async function openTerm(name) {
  await pressButton(name);
  await layOutSheet();
}

describe('the Learn tab', () => {
  beforeEach(async () => {
    await launchApp();
    await pressElement(screen.getByLabelText('Learn'));
  });

  it('starts with the first of the basics', () => {
    expect(getFirstRow()).toHaveTextContent(/^Four Pillars四柱推命/);
  });

  it('finds an entry by a Japanese alias', async () => {
    await enterText('Search terms', '天中殺');

    expect(getFirstRow()).toHaveTextContent(/^Void branches/);
    expect(screen.getByText('1 term')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await pressControl('radio', 'Stems');

    expect(screen.getByText('10 terms')).toBeOnTheScreen();
  });

  it('searches every category for a new query', async () => {
    await pressControl('radio', 'Stems');

    await enterText('Search terms', '七殺');

    expect(getFirstRow()).toHaveTextContent(/^Seven Killings/);
  });

  it('offers the whole list when nothing matches', async () => {
    await enterText('Search terms', 'tarot');

    await pressButton('Show all');

    expect(getFirstRow()).toHaveTextContent(/^Four Pillars/);
  });

  it('opens a related term in the same sheet', async () => {
    await openTerm(/^Four Pillars/);

    await pressButton('Five elements');

    expect(getSheetTitle()).toHaveTextContent('Five elements');
  });

  it('returns from a related term', async () => {
    await openTerm(/^Four Pillars/);
    await pressButton('Five elements');

    await pressButton('Back');

    expect(getSheetTitle()).toHaveTextContent('Four Pillars');
  });

  it('opens another entry after the sheet is closed', async () => {
    await openTerm(/^Four Pillars/);
    await pressButton('Close');
    await advanceAppTime(1000);

    await openTerm(/^Pillar/);

    expect(getSheetTitle()).toHaveTextContent('Pillar');
  });
});

describe('the chart board', () => {
  beforeEach(async () => {
    await launchApp({records: {client: [buildClient()]}});
    await openClient('沢田');
  });

  it.each([
    ['Month', 'Month pillar'],
    ['Seven Killings', 'Seven Killings'],
    ['Day master', 'Day master'],
    ['Tomb', 'Tomb'],
    ['Ten god', 'Ten gods'],
    ['Stem', 'Heavenly stem'],
    ['Branch', 'Earthly branch'],
    ['Hidden', 'Hidden stems'],
    ['Stage', 'Life stages'],
    ['Weak 26%', 'Weak'],
    ['Void branches', 'Void branches'],
    [/^Start of Summer/, 'Start of Summer'],
    [/^Punishment/, 'Punishment'],
  ])('opens the entry of %s', async (buttonName, expectedTitle) => {
    await openTerm(buttonName);

    expect(getSheetTitle()).toHaveTextContent(expectedTitle);
  });

  it.each([
    [/^Stem 壬/, 'Yang Water'],
    [/^Branch 申/, 'Monkey'],
    [/^庚/, 'Yang Metal'],
  ])(
    'opens the entry of %s in the expanded pillar',
    async (buttonName, expectedTitle) => {
      await pressButton(/^Day pillar 壬申/);

      await openTerm(buttonName);

      expect(getSheetTitle()).toHaveTextContent(expectedTitle);
    },
  );
});
