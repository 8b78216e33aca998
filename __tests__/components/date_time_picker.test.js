import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import DateTimePicker from '../../src/components/native/date_time_picker';
import i18n from '../../src/locales/i18n';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

function renderPicker(props) {
  render(
    <I18nextProvider i18n={i18n}>
      <DateTimePicker isOpen onClose={jest.fn()} {...props} />
    </I18nextProvider>,
  );
  return DateTimePickerModal.mock.lastCall[0];
}

describe.each([
  ['date', '1948-05-02', '1948-05-02T12:00Z'],
  ['time', '00:30', '2000-01-01T00:30Z'],
])('the %s wheel', (mode, value, instant) => {
  it('receives its value in UTC', () => {
    expect(renderPicker({mode, value})).toMatchObject({
      date: new Date(instant),
      timeZoneName: 'UTC',
    });
  });

  it('returns its value from UTC', () => {
    const onChange = jest.fn();

    renderPicker({mode, value, onChange}).onConfirm(new Date(instant));

    expect(onChange).toHaveBeenCalledWith(value);
  });
});
