import {act, screen} from '@testing-library/react-native';
import {observable, runInAction} from 'mobx';
import {observer} from 'mobx-react';
import useRecoverableText from '../../src/components/hooks/use_recoverable_text';
import {
  advanceAppTime,
  enterText,
  launchApp,
  openClient,
  pressButton,
} from '../support/app';
import {buildClient} from '../support/builders';
import {nativeComponents} from '../support/native_components';
import {listStoredRecords} from '../support/services';

const OVERSIZED_NOTE = 'あ'.repeat(50001);
const {Pager} = nativeComponents;

afterEach(() => {
  jest.restoreAllMocks();
});

/** Types `noteText`, then makes the workspace throw in rendering before the autosave is due. */
async function crashWhileTyping(
  noteText,
  {storageFault = null, fieldText = ''} = {},
) {
  const shouldThrow = observable.box(false);
  const FaultyPager = observer(props => {
    useRecoverableText('Summary', fieldText);
    if (shouldThrow.get()) {
      throw new Error('Scripted rendering error');
    }
    return <Pager {...props} />;
  });
  jest
    .spyOn(nativeComponents, 'Pager')
    .mockImplementation(props => <FaultyPager {...props} />);
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const services = await launchApp({records: {client: [buildClient()]}});
  await openClient('沢田', 'Notes');
  services.storage.fault = storageFault;
  await enterText("Today's note", noteText);
  act(() => runInAction(() => shouldThrow.set(true)));
  await advanceAppTime();
  services.storage.fault = null;
  return services;
}

it('replaces the failed screen with an explanation', async () => {
  await crashWhileTyping('メモ');

  expect(screen.getByText("Couldn't show this screen")).toBeOnTheScreen();
});

it('returns to the client list', async () => {
  await crashWhileTyping('メモ');

  await pressButton('Back to the start');

  expect(screen.getByTestId('client-row')).toBeOnTheScreen();
});

it('saves the note that was being typed', async () => {
  const {storage} = await crashWhileTyping('メモ');

  expect(listStoredRecords(storage, 'note')).toMatchObject([{body: 'メモ'}]);
});

it('keeps a note whose save failed for a retry after returning', async () => {
  const {storage} = await crashWhileTyping('メモ', {storageFault: 'full'});
  await pressButton('Back to the start');

  await pressButton('Retry');

  expect(listStoredRecords(storage, 'note')).toMatchObject([{body: 'メモ'}]);
});

it('offers a note that is too long to save for copying', async () => {
  await crashWhileTyping(OVERSIZED_NOTE);

  expect(screen.getByLabelText("Today's note")).toHaveDisplayValue(
    OVERSIZED_NOTE,
  );
});

it("offers a field's recoverable text for copying", async () => {
  await crashWhileTyping('メモ', {fieldText: '相性について。'});

  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('相性について。');
});

it('stays when the user declines to discard a note that is too long', async () => {
  const {dialog} = await crashWhileTyping(OVERSIZED_NOTE);
  dialog.requestConfirmation.mockResolvedValue(false);

  await pressButton('Back to the start');

  expect(screen.getByDisplayValue(OVERSIZED_NOTE)).toBeOnTheScreen();
});
