import {Picker} from '@react-native-picker/picker';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

/** Opens Android's dialog of `options` when `isOpen`. The widget's own field stays invisible. */
export default function OptionPicker({
  label,
  isOpen,
  options,
  value,
  onChange,
  onClose,
}) {
  const pickerRef = useRef(null);

  useEffect(() => {
    if (isOpen) {
      pickerRef.current.focus();
    }
  }, [isOpen]);

  return (
    <View aria-hidden style={styles.hidden}>
      <Picker
        ref={pickerRef}
        mode="dialog"
        prompt={label}
        selectedValue={value}
        onValueChange={selectedValue => onChange(selectedValue)}
        onBlur={onClose}>
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
