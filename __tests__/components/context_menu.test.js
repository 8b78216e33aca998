import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import ContextMenu from '../../src/components/native/context_menu';

jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));

function renderMenu({action, onPress} = {}) {
  const onAction = jest.fn();
  render(
    <ContextMenu
      label="Menu"
      actions={[{id: 'delete', title: 'Delete', onPress: onAction, ...action}]}
      onPress={onPress}
    />,
  );
  return onAction;
}

it.each([
  [{icon: 'delete'}, {image: 'trash'}],
  [{isDestructive: true}, {attributes: {destructive: true}}],
  [{isChecked: true}, {state: 'on'}],
])('passes the action %j as %j', (action, expected) => {
  renderMenu({action});

  expect(screen.root.props.actions).toMatchObject([expected]);
});

it('runs the chosen action', () => {
  const onAction = renderMenu();

  fireEvent(screen.root, 'pressAction', {nativeEvent: {event: 'delete'}});

  expect(onAction).toHaveBeenCalledTimes(1);
});

it('labels the native view as a button when a tap opens the menu', () => {
  renderMenu();

  expect(screen.getByRole('button', {name: 'Menu'}).type).toBe('MenuView');
});

describe('with onPress', () => {
  it('opens on a long press', () => {
    renderMenu({onPress: jest.fn()});

    expect(screen.root.props.shouldOpenOnLongPress).toBe(true);
  });

  it.each([
    ['press', 1],
    ['longPress', 0],
  ])('after a %s, has called onPress %i times', async (gesture, expected) => {
    const onPress = jest.fn();
    renderMenu({onPress});

    await userEvent[gesture](screen.getByLabelText('Menu'));

    expect(onPress).toHaveBeenCalledTimes(expected);
  });

  it('runs an action that a screen reader chooses', () => {
    const onAction = renderMenu({onPress: jest.fn()});

    fireEvent(screen.getByLabelText('Menu'), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    });

    expect(onAction).toHaveBeenCalledTimes(1);
  });
});
