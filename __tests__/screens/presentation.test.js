import {act, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import App from '../../src/screens/App';
import {
  advanceAppTime,
  enterText,
  launchApp,
  layOutSheet,
  openClient,
  pressButton,
  pressControl,
} from '../support/app';
import {
  buildClient,
  buildHistoryEntry,
  buildPartner,
} from '../support/builders';
import {nativeComponents} from '../support/native_components';
import {createProServices, listStoredRecords} from '../support/services';

const OVERSIZED_NOTE = 'あ'.repeat(50001);
const WITH_HIDDEN = {includeHiddenElements: true};

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function openWorkspace({
  tabName,
  services,
  clients = [buildClient(), buildPartner()],
} = {}) {
  const launchedServices = await launchApp({
    services,
    records: {client: clients, historyEntry: [buildHistoryEntry()]},
  });
  await openClient('沢田', tabName);
  return launchedServices;
}

async function startPresentation() {
  await pressButton('Menu');
  await pressControl('menuitem', 'Presentation mode');
}

async function pressAndroidBack() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.calls[0];
  act(() => {
    handleBackPress();
  });
  await advanceAppTime();
}

describe('what is hidden', () => {
  it('replaces the Notes tab with the board', async () => {
    await openWorkspace({tabName: 'Notes'});

    await startPresentation();

    expect(screen.queryByLabelText('Notes')).toBeNull();
    expect(screen.queryByText(/転職の時期/, WITH_HIDDEN)).toBeNull();
    expect(screen.getByLabelText('Chart board')).toBeSelected();
  });

  it('saves the note that was being typed', async () => {
    const {storage} = await openWorkspace({tabName: 'Notes'});
    await enterText("Today's note", 'メモ');

    await startPresentation();

    expect(listStoredRecords(storage, 'note')).toMatchObject([{body: 'メモ'}]);
  });

  it('hides the last reading on Today', async () => {
    await openWorkspace({tabName: 'Today'});
    expect(screen.getByText(/Last reading/)).toBeOnTheScreen();

    await startPresentation();

    expect(screen.queryByText(/Last reading/)).toBeNull();
  });

  it('leaves only its own end in the menu', async () => {
    await openWorkspace();
    await startPresentation();

    await pressButton('Menu');

    expect(screen.getByRole('menuitem')).toHaveTextContent(
      'End presentation mode',
    );
  });

  it('renders no other client, even behind the blur of a locked tab', async () => {
    await openWorkspace({tabName: 'Compatibility'});

    await startPresentation();

    expect(screen.queryByText(/髙橋|直樹/, WITH_HIDDEN)).toBeNull();
  });

  it('does not offer to add a second client', async () => {
    await openWorkspace({
      tabName: 'Compatibility',
      services: createProServices(),
      clients: [buildClient()],
    });

    await startPresentation();

    expect(screen.getByText('No partner chosen')).toBeOnTheScreen();
  });

  it('keeps a chosen partner without the picker', async () => {
    await openWorkspace({
      tabName: 'Compatibility',
      services: createProServices(),
    });
    await pressButton('Choose a partner');
    await layOutSheet();
    await pressControl('radio', /髙橋/);
    await advanceAppTime(1000);

    await startPresentation();

    expect(screen.getByText('髙橋 直樹')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Partner:/)).toBeNull();
  });

  it('offers no deletion in an editor that a tab opens', async () => {
    await openWorkspace({
      tabName: 'Trace',
      clients: [buildClient({birthTime: null})],
    });
    await startPresentation();

    await pressControl('radio', /^Hour/);
    await pressButton('Add birth time');

    expect(screen.getByLabelText('Family name')).toBeOnTheScreen();
    expect(screen.queryByText('Delete client')).toBeNull();
  });
});

describe('leaving', () => {
  it('removes the back button', async () => {
    await openWorkspace();

    await startPresentation();

    expect(screen.queryByLabelText('Back')).toBeNull();
  });

  it('disables the iOS back swipe', async () => {
    await openWorkspace();

    await startPresentation();

    expect(
      screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled,
    ).toBe(false);
  });

  it("refuses Android's back, without offering to discard an unsaved note", async () => {
    const {dialog, toast} = await openWorkspace({tabName: 'Notes'});
    await enterText("Today's note", OVERSIZED_NOTE);
    await startPresentation();

    await pressAndroidBack();

    expect(toast.showMessage).toHaveBeenCalledWith(
      'End presentation mode to go back',
    );
    expect(dialog.requestConfirmation).not.toHaveBeenCalled();
  });

  it('stays on when its end is not confirmed', async () => {
    const {dialog} = await openWorkspace();
    await startPresentation();
    dialog.requestConfirmation.mockResolvedValue(false);

    await pressButton('End presentation mode');

    expect(screen.getByText('Presentation mode is on')).toBeOnTheScreen();
  });

  it('goes back to the list once it is ended', async () => {
    await openWorkspace();
    await startPresentation();
    await pressButton('End presentation mode');

    await pressAndroidBack();

    expect(screen.getAllByTestId('client-row')).toHaveLength(2);
  });

  it('returns to the workspace when the app is remounted', async () => {
    await openWorkspace();
    await startPresentation();
    const {props} = screen.UNSAFE_root.findByProps({nativeComponents});

    screen.unmount();
    render(<App {...props} />);
    await advanceAppTime();

    expect(screen.getByText('Presentation mode is on')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chart board')).toBeSelected();
  });
});

describe('after a rendering error', () => {
  beforeEach(async () => {
    const pagerSpy = jest.spyOn(nativeComponents, 'Pager');
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await openWorkspace({tabName: 'Notes'});
    await enterText("Today's note", OVERSIZED_NOTE);
    await startPresentation();
    pagerSpy.mockImplementation(() => {
      throw new Error('Scripted rendering error');
    });
    await pressControl('tab', 'Today');
  });

  it('offers only to end presentation mode', () => {
    expect(screen.getByRole('button')).toHaveAccessibleName(
      'End presentation mode',
    );
  });

  it('hides the unsaved note', () => {
    expect(screen.queryByLabelText("Today's note")).toBeNull();
  });

  it('offers the unsaved note once presentation mode is ended', async () => {
    await pressButton('End presentation mode');

    expect(screen.getByDisplayValue(OVERSIZED_NOTE)).toBeOnTheScreen();
  });
});
