import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../src/screens/App';
import {nativeComponents} from './native_components';
import {createTestServices, storeRecords} from './services';
import {advanceTime} from './store';

/** Lets the app finish its pending work while the fake clock advances by `durationMs`. */
export function advanceAppTime(durationMs) {
  return act(() => advanceTime(durationMs));
}

/** Stores `records` by type, renders the app, and accepts the disclaimer if it is shown. */
export async function launchApp({
  records = {},
  services = createTestServices(),
  acceptsDisclaimer = true,
} = {}) {
  await storeRecords(services.storage, records);
  // App keeps one store for each services object, so a copy stands for a new process.
  render(<App services={{...services}} nativeComponents={nativeComponents} />);
  await advanceAppTime();
  if (acceptsDisclaimer && screen.queryByTestId('accept-disclaimer')) {
    await pressElement(screen.getByTestId('accept-disclaimer'));
  }
  return services;
}

/** Simulates a force quit, in which nothing more is written, and a new launch. */
export async function relaunchApp(services, options) {
  services.storage.remainingWriteCount = 0;
  screen.unmount();
  await advanceTime();
  jest.clearAllTimers();
  services.storage.remainingWriteCount = Infinity;
  return launchApp({services, ...options});
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceAppTime();
}

/** Presses the control with `role` and `name`. Of several, the last is on the topmost screen. */
export function pressControl(role, name) {
  return pressElement(screen.getAllByRole(role, {name}).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function selectLongPressAction(rowName, actionName) {
  fireEvent(screen.getByRole('button', {name: rowName}), 'longPress');
  await pressControl('menuitem', actionName);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceAppTime();
}

export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText(label, value);
}

export async function pickOption(label, optionName) {
  await pressButton(new RegExp(`^${label}.*:`));
  await pressControl('option', optionName);
}

/** Opens the workspace of the client whose row contains `name`, and then its tab `tabName`. */
export async function openClient(name, tabName) {
  await pressButton(new RegExp(name));
  if (tabName) {
    await pressControl('tab', new RegExp(`^${tabName}`));
  }
}

/** Returns list `rows` in display order. Rows are recycled, so their tree order differs. */
export function sortListRows(rows) {
  const getListIndex = element =>
    element.props.index ?? getListIndex(element.parent);
  return [...rows].sort(
    (first, second) => getListIndex(first) - getListIndex(second),
  );
}

/** Fills the required fields of the open client editor. */
export async function fillRequiredFields({familyName = '沢田'} = {}) {
  await enterText('Family name', familyName);
  await enterText('Given name', '恵美');
  await pressControl('radio', 'Female');
  await pickDateTime('Birth date', '1988-05-17');
  await pickOption('Prefecture', 'Fukuoka');
}

/** A bottom sheet renders its content only after it has been measured. */
export async function layOutSheet() {
  const layout = {x: 0, y: 0, width: 390, height: 844};
  fireEvent(
    screen.getByTestId('sheet').findAll(node => node.props.onLayout)[0],
    'layout',
    {nativeEvent: {layout}},
  );
  await advanceAppTime(500);
}
