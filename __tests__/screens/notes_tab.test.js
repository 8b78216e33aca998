import {screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  launchApp,
  layOutSheet,
  openClient,
  pickDateTime,
  pressButton,
  pressControl,
  selectLongPressAction,
  sortListRows,
} from '../support/app';
import {
  buildClient,
  buildHistoryEntry,
  buildId,
  buildNote,
  buildPartner,
} from '../support/builders';
import {listStoredRecords} from '../support/services';

async function openNotes(historyEntry = buildHistoryEntry()) {
  const services = await launchApp({
    records: {
      client: [buildClient(), buildPartner()],
      note: [buildNote()],
      historyEntry: [historyEntry],
    },
  });
  await openClient('沢田', 'Notes');
  return services;
}

function getHistoryRows() {
  return sortListRows(screen.getAllByRole('button', {name: /\d{4}/}));
}

it('records a reading with a partner', async () => {
  await openNotes();
  await pressButton('Record reading');
  await enterText('Summary', '相性について。');
  await pressButton(/^Partner/);
  await layOutSheet();
  await pressControl('radio', /髙橋/);

  await pressButton('Save');

  expect(getHistoryRows()[0]).toHaveTextContent(
    /8 Jan 2027.*相性について。With 髙橋 直樹/,
  );
});

it('refuses a reading dated in the future', async () => {
  await openNotes();
  await pressButton('Record reading');
  await pickDateTime('Date', '2027-01-09');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose today or an earlier date',
  );
});

it('shows a reading whose partner was deleted', async () => {
  await openNotes(buildHistoryEntry({partnerClientId: buildId(9)}));

  expect(screen.getByText('With a deleted client')).toBeOnTheScreen();
});

it('edits an earlier note', async () => {
  await openNotes();
  await pressButton(/働き方/);
  await enterText('Note of 12 Oct 2026', '書き直した。');

  await pressButton('Save');

  expect(getHistoryRows()[0]).toHaveTextContent(/書き直した。/);
});

it.each([
  ['note', /働き方/],
  ['historyEntry', /転職/],
])('deletes a %s', async (type, rowName) => {
  const {storage} = await openNotes();

  await selectLongPressAction(rowName, 'Delete');

  expect(listStoredRecords(storage, type)).toEqual([]);
});

it('reverses the order of the history', async () => {
  await openNotes();

  await pressButton('Newest first');

  expect(getHistoryRows()[0]).toHaveTextContent(/3 Apr 2026/);
});

it('searches the history', async () => {
  await openNotes();
  await pressButton('Search notes and readings');

  await enterText('Search notes and readings', '轉職');

  expect(screen.getByRole('button', {name: /\d{4}/})).toHaveTextContent(
    /転職の時期/,
  );
});

it('says by how much a note is too long', async () => {
  await openNotes();

  await enterText("Today's note", 'あ'.repeat(50002));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A note holds 50,000 characters. Remove 2 characters to save it.',
  );
});

it('asks before leaving with a note that is too long', async () => {
  const {dialog} = await openNotes();
  dialog.requestConfirmation.mockResolvedValue(false);
  await enterText("Today's note", 'あ'.repeat(50001));

  await pressButton('Back');

  expect(screen.getByLabelText("Today's note")).toBeOnTheScreen();
});

describe('after a failed autosave', () => {
  async function failAutosave() {
    const {storage} = await openNotes();
    storage.fault = 'full';
    await enterText("Today's note", 'メモ');
    await advanceAppTime(1000);
    storage.fault = null;
  }

  it('shows the note as not saved', async () => {
    await failAutosave();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('saves on Retry', async () => {
    await failAutosave();

    await pressButton('Retry');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
