import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {
  MAX_DATE,
  MIN_DATE,
  toDateString,
  toTimeString,
  toWallTime,
} from '../../utils/dates';
import {useLanguage} from '../app_context';
import {useColors} from '../themed_styles';

// The wheel works in UTC, where no daylight saving can move a date or a time.
const MODES = {
  date: {
    parseValue: date => toWallTime(date, '12:00'),
    formatValue: toDateString,
    bounds: {
      minimumDate: new Date(toWallTime(MIN_DATE)),
      maximumDate: new Date(toWallTime(MAX_DATE, '12:00')),
    },
  },
  time: {
    parseValue: time => toWallTime('2000-01-01', time),
    formatValue: toTimeString,
  },
};
const WHEEL_LOCALES = {ja: 'ja-JP', en: 'en-GB'};

/** A wheel for `value`: 'YYYY-MM-DD' when `mode` is 'date', and 'HH:mm' when it is 'time'. */
export default function DateTimePicker({
  mode,
  isOpen,
  value,
  onChange,
  onClose,
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const {parseValue, formatValue, bounds} = MODES[mode];
  const date = useMemo(() => new Date(parseValue(value)), [parseValue, value]);

  function confirmDate(selectedDate) {
    // Android reopens its dialog if the value changes while it is still visible.
    onClose();
    onChange(formatValue(selectedDate.getTime()));
  }

  return (
    <DateTimePickerModal
      {...bounds}
      mode={mode}
      isVisible={isOpen}
      date={date}
      display="spinner"
      timeZoneName="UTC"
      is24Hour
      locale={WHEEL_LOCALES[language]}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      buttonTextColorIOS={colors.accent}
      positiveButton={{label: t('common.done')}}
      negativeButton={{label: t('common.cancel')}}
      onConfirm={confirmDate}
      onCancel={onClose}
      onError={onClose}
    />
  );
}
