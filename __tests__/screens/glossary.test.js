import {fireEvent, screen, within} from '@testing-library/react-native';
import {sumBy} from 'es-toolkit/math/sumBy';
import {AccessibilityInfo, StyleSheet} from 'react-native';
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
import {createTestServices} from '../support/services';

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

  it('shows a pair of stems with no line-break opportunity', async () => {
    await enterText('Search terms', '干合');

    await openTerm(/^Stem combination/);

    expect(screen.getByTestId('sheet')).toHaveTextContent(/甲\u2060己/);
  });

  it('opens a related term in the same sheet', async () => {
    await openTerm(/^Four Pillars/);

    await pressButton('Five elements');

    expect(getSheetTitle()).toHaveTextContent('Five elements');
  });

  it('announces a related term to screen readers', async () => {
    await openTerm(/^Four Pillars/);

    await pressButton('Five elements');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Five elements',
    );
  });

  it('closes the sheet on the escape gesture of VoiceOver', async () => {
    await openTerm(/^Four Pillars/);

    fireEvent(getSheetTitle(), 'accessibilityEscape');
    await advanceAppTime(1000);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('hides the backdrop from screen readers', async () => {
    await openTerm(/^Four Pillars/);

    expect(screen.getByTestId('sheet-backdrop')).toHaveProp(
      'accessible',
      false,
    );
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

it('applies the bottom safe-area inset to the sheet once', async () => {
  const bottomInset = 34;
  await launchApp({
    services: createTestServices({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, width: 390, height: 844},
        insets: {top: 47, right: 0, bottom: bottomInset, left: 0},
      },
    }),
  });
  await pressElement(screen.getByLabelText('Learn'));

  await openTerm(/^Four Pillars/);

  const views = screen
    .getByTestId('sheet')
    .findAll(node => node.type === 'View');
  expect(
    sumBy(
      views,
      view => StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0,
    ),
  ).toBe(bottomInset);
});

it('opens the entry of the stem combination on Today', async () => {
  await launchApp({records: {client: [buildClient()]}});
  await openClient('沢田', 'Today');

  await openTerm('Stem combination');

  expect(getSheetTitle()).toHaveTextContent('Stem combination');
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
