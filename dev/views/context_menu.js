import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {rowStyles} from '../../src/components/cells/row_styles';
import Touchable from '../../src/components/controls/touchable';
import Icon from '../../src/components/icon';
import AppText from '../../src/components/text/app_text';
import ModalCard from './modal_card';

function MenuItem({action, onPress}) {
  const color = action.isDestructive ? 'danger' : 'text';
  const icon = action.isChecked ? 'check' : action.icon;
  return (
    <Touchable role="menuitem" onPress={onPress} style={rowStyles.row}>
      <AppText color={color} style={rowStyles.fill}>
        {action.title}
      </AppText>
      {icon && <Icon name={icon} color={color} />}
    </Touchable>
  );
}

export default function ContextMenu({actions, label, onPress, ...viewProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = () => setIsOpen(true);

  function runAction(action) {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={onPress ?? openMenu}
        onLongPress={openMenu}
        {...viewProps}
      />
      {isOpen && (
        <ModalCard
          role="menu"
          onClose={() => setIsOpen(false)}
          style={styles.menu}>
          {actions.map(action => (
            <MenuItem
              key={action.id}
              action={action}
              onPress={() => runAction(action)}
            />
          ))}
        </ModalCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({menu: {gap: 0, padding: 0}});
