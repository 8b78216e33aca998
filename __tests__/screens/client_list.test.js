import {fireEvent, screen} from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  selectLongPressAction,
  sortListRows,
} from '../support/app';
import {buildClient, buildNote, buildPartner} from '../support/builders';

const records = {
  client: [
    buildClient(),
    buildPartner({lastReadingAt: '2027-01-06T00:00:00.000Z'}),
  ],
  note: [buildNote({body: 'カフェを開きたい。'})],
};

it("shows a client's name, birth date and last reading", async () => {
  await launchApp({records});

  expect(
    sortListRows(screen.getAllByTestId('client-row'))[0],
  ).toHaveTextContent(/髙橋 直樹.*20 Sep 1986.*6 Jan/);
});

it('reorders the list from the sort menu', async () => {
  await launchApp({records});

  await pressButton('Sort');
  await pressControl('menuitem', 'By name');

  expect(
    sortListRows(screen.getAllByTestId('client-row'))[0],
  ).toHaveTextContent(/沢田/);
});

it('shows the excerpt of a matching note', async () => {
  await launchApp({records});

  await enterText('Search names, dates and notes', 'かふぇ');

  expect(screen.getByTestId('client-row')).toHaveTextContent(
    /カフェを開きたい。/,
  );
});

describe('a swiped row', () => {
  beforeEach(async () => {
    await launchApp({records});
    fireEvent(
      screen.getByRole('button', {name: /髙橋/}),
      'swipeableOpenStartDrag',
    );
  });

  it('shows its actions', () => {
    expect(screen.getByRole('button', {name: 'Delete'})).toBeOnTheScreen();
  });

  it('closes when a search that matches it is typed', async () => {
    await enterText('Search names, dates and notes', '髙橋');

    expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
  });
});

it.each([
  [true, 1],
  [false, 2],
])(
  'when deletion is confirmed: %s, shows %i rows',
  async (isConfirmed, expected) => {
    const {dialog} = await launchApp({records});
    dialog.requestConfirmation.mockResolvedValue(isConfirmed);

    await selectLongPressAction(/沢田/, 'Delete');

    expect(screen.getAllByTestId('client-row')).toHaveLength(expected);
  },
);

it('offers Retry when a deletion fails', async () => {
  const {dialog, storage} = await launchApp({records});
  dialog.requestConfirmation
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false);
  storage.fault = 'full';

  await selectLongPressAction(/沢田/, 'Delete');

  expect(dialog.requestConfirmation).toHaveBeenLastCalledWith(
    expect.objectContaining({title: "Couldn't delete", confirmLabel: 'Retry'}),
  );
});
