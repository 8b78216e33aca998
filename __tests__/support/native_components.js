import {Children, useState} from 'react';
import {Pressable, Text, TextInput, View} from 'react-native';

function Blur({style}) {
  return <View testID="blur" style={style} />;
}

function ContextMenu({actions, label, onPress, ...viewProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = () => setIsOpen(true);
  const renderAction = action => (
    <Text
      key={action.id}
      role="menuitem"
      onPress={() => {
        setIsOpen(false);
        action.onPress();
      }}>
      {action.title}
    </Text>
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress ?? openMenu}
        onLongPress={openMenu}
        {...viewProps}
      />
      {isOpen && actions.map(renderAction)}
    </>
  );
}

function DateTimePicker({label, isOpen, onChange, onClose}) {
  function confirmValue(value) {
    onChange(value);
    onClose();
  }
  return isOpen && <TextInput aria-label={label} onChangeText={confirmValue} />;
}

function OptionPicker({isOpen, options, onChange, onClose}) {
  const renderOption = option => (
    <Text
      key={option.value}
      role="option"
      onPress={() => {
        onChange(option.value);
        onClose();
      }}>
      {option.label}
    </Text>
  );
  return isOpen && options.map(renderOption);
}

/** Mounts a page when it is first shown, and keeps it. */
function Pager({pageIndex, children}) {
  const [visitedIndexes] = useState(() => new Set());
  visitedIndexes.add(pageIndex);
  return (
    <View>
      {Children.toArray(children).filter((page, index) =>
        visitedIndexes.has(index),
      )}
    </View>
  );
}

function PdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

export const nativeComponents = {
  Blur,
  ContextMenu,
  DateTimePicker,
  OptionPicker,
  Pager,
  PdfView,
};
