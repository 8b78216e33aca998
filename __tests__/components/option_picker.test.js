import {render, screen} from '@testing-library/react-native';
import IosOptionPicker from '../../src/components/native/option_picker.ios.js';
import AndroidOptionPicker from '../../src/components/native/option_picker.js';

jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(props => <native-picker testID="picker" {...props} />, {
    Item: 'PickerItem',
  }),
}));

const OPTIONS = [
  {value: '', label: 'Not selected'},
  {value: '40', label: 'Fukuoka'},
];

function renderPicker(OptionPicker, props) {
  const focus = jest.fn();
  render(<OptionPicker isOpen options={OPTIONS} value="" {...props} />, {
    createNodeMock: () => ({focus}),
  });
  const picker = screen.queryByTestId('picker', {includeHiddenElements: true});
  return {focus, picker};
}

describe.each([
  ['iOS', IosOptionPicker],
  ['Android', AndroidOptionPicker],
])('on %s', (platform, OptionPicker) => {
  it('passes each option as a direct child', () => {
    const {picker} = renderPicker(OptionPicker);

    expect(picker.props.children.map(item => item.props)).toEqual(OPTIONS);
  });

  it('selects value', () => {
    const {picker} = renderPicker(OptionPicker, {value: '40'});

    expect(picker.props.selectedValue).toBe('40');
  });

  it('reports the chosen value without its index', () => {
    const onChange = jest.fn();
    const {picker} = renderPicker(OptionPicker, {onChange});

    picker.props.onValueChange('40', 1);

    expect(onChange).toHaveBeenCalledWith('40');
  });
});

it('shows no iOS wheel while closed', () => {
  const {picker} = renderPicker(IosOptionPicker, {isOpen: false});

  expect(picker).toBeNull();
});

it.each([
  [true, 1],
  [false, 0],
])(
  'when isOpen is %s, opens the Android dialog %i times',
  (isOpen, expected) => {
    const {focus} = renderPicker(AndroidOptionPicker, {isOpen});

    expect(focus).toHaveBeenCalledTimes(expected);
  },
);

it('reports that the Android dialog has closed', () => {
  const onClose = jest.fn();
  const {picker} = renderPicker(AndroidOptionPicker, {onClose});

  picker.props.onBlur();

  expect(onClose).toHaveBeenCalledTimes(1);
});
