import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import TextButton from '../../src/components/controls/text_button';
import Row from '../../src/components/layout/row';
import AppText from '../../src/components/text/app_text';
import {MAX_DATE, MIN_DATE} from '../../src/utils/dates';
import ModalCard from './modal_card';

const BOUNDS = {date: {min: MIN_DATE, max: MAX_DATE}};
const INPUT_STYLE = {padding: 12, fontSize: 20};

export default function DateTimePicker({
  label,
  mode,
  isOpen,
  value,
  onChange,
  onClose,
}) {
  const {t} = useTranslation();
  const inputRef = useRef(null);

  function confirmValue() {
    if (inputRef.current.reportValidity()) {
      onChange(inputRef.current.value);
      onClose();
    }
  }

  return (
    isOpen && (
      <ModalCard onClose={onClose}>
        <AppText isBold>{label}</AppText>
        <input
          ref={inputRef}
          type={mode}
          aria-label={label}
          required
          defaultValue={value}
          style={INPUT_STYLE}
          {...BOUNDS[mode]}
        />
        <Row justify="flex-end">
          <TextButton
            variant="body"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <TextButton
            variant="body"
            label={t('common.done')}
            isBold
            onPress={confirmValue}
          />
        </Row>
      </ModalCard>
    )
  );
}
