import {Picker} from '@react-native-picker/picker';
import {useColors} from '../themed_styles';

/** An inline wheel of `options`, shown while `isOpen`. */
export default function OptionPicker({
  label,
  isOpen,
  options,
  value,
  onChange,
}) {
  const colors = useColors();
  if (!isOpen) {
    return null;
  }
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={{color: colors.text}}>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
