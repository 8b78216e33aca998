import {MenuView} from '@react-native-menu/menu';
import {noop} from 'es-toolkit/function/noop';
import {Platform, View} from 'react-native';
import Touchable from '../controls/touchable';
import {ICONS} from '../icon_table';
import {useColors} from '../themed_styles';

function toMenuAction(
  {id, title, icon, isDestructive = false, isChecked},
  colors,
) {
  return {
    id,
    title,
    image: icon && Platform.select({ios: ICONS[icon].symbol}),
    imageColor: isDestructive ? colors.danger : colors.text,
    attributes: {destructive: isDestructive},
    state: isChecked ? 'on' : undefined,
  };
}

/**
 * The system menu of `actions`, each `{id, title, icon, isDestructive, isChecked, onPress}`. A tap
 * on `children` opens it. With `onPress`, a tap calls that instead and a long press opens it.
 */
export default function ContextMenu({actions, label, onPress, ...viewProps}) {
  const colors = useColors();
  const runAction = actionId =>
    actions.find(action => action.id === actionId)?.onPress();
  const menuProps = {
    actions: actions.map(action => toMenuAction(action, colors)),
    isAnchoredToRight: true,
    onPressAction: ({nativeEvent}) => runAction(nativeEvent.event),
  };

  if (!onPress) {
    // In this mode VoiceOver sees only the MenuView, and none of its children.
    return (
      <MenuView
        {...menuProps}
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}>
        <View aria-hidden {...viewProps} />
      </MenuView>
    );
  }
  return (
    <MenuView {...menuProps} shouldOpenOnLongPress>
      <Touchable
        aria-label={label}
        accessibilityActions={actions.map(({id, title}) => ({
          name: id,
          label: title,
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          runAction(nativeEvent.actionName)
        }
        onPress={onPress}
        // Without a handler, releasing a long press would also call onPress.
        onLongPress={noop}
        delayLongPress={300}
        {...viewProps}
      />
    </MenuView>
  );
}
