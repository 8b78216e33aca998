import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import DateTimeField from '../../components/forms/date_time_field';
import OptionField from '../../components/forms/option_field';
import SegmentedField from '../../components/forms/segmented_field';
import SwitchRow from '../../components/forms/switch_row';
import TextField from '../../components/forms/text_field';
import TypedDateField from '../../components/forms/typed_date_field';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import {formatBirthDate, formatPlaceName} from '../../locales/formatters';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  SEXES,
} from '../../storage/schemas/client';
import {listMunicipalities, listPrefectures} from '../../utils/places';

const INITIAL_WHEEL_DATE = '1985-01-01';
const INITIAL_WHEEL_TIME = '12:00';

function getFieldProps(t, name) {
  return {name, label: t(`clients.fields.${name}`)};
}

export function NameSection() {
  const {t} = useTranslation();
  const {setFocus} = useFormContext();
  const getNextFieldProps = nextName => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  });
  return (
    <Section title={t('clients.sections.name')}>
      <CardList>
        <TextField
          {...getFieldProps(t, 'familyName')}
          placeholder={t('clients.placeholders.familyName')}
          {...getNextFieldProps('givenName')}
          maxLength={MAX_NAME_LENGTH}
        />
        <TextField
          {...getFieldProps(t, 'givenName')}
          placeholder={t('clients.placeholders.givenName')}
          {...getNextFieldProps('familyNameKana')}
          maxLength={MAX_NAME_LENGTH}
        />
        <TextField
          {...getFieldProps(t, 'familyNameKana')}
          placeholder={t('clients.placeholders.familyNameKana')}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
        />
        <SegmentedField
          {...getFieldProps(t, 'sex')}
          options={SEXES.map(sex => ({
            value: sex,
            label: t(`clients.sex.${sex}`),
          }))}
        />
      </CardList>
    </Section>
  );
}

export function BirthSection() {
  const {t} = useTranslation();
  const {field: unknownTimeField} = useController({name: 'isBirthTimeUnknown'});
  return (
    <Section title={t('clients.sections.birth')}>
      <CardList>
        <TypedDateField
          {...getFieldProps(t, 'birthDate')}
          inputLabel={t('clients.fields.birthDateText')}
          inputPlaceholder={t('clients.placeholders.birthDateText')}
          initialValue={INITIAL_WHEEL_DATE}
          formatValue={date => formatBirthDate(t, date)}
        />
        <DateTimeField
          {...getFieldProps(t, 'birthTime')}
          mode="time"
          placeholder={t('clients.optionalTime')}
          initialValue={INITIAL_WHEEL_TIME}
          disabledText={
            unknownTimeField.value ? t('clients.unknownTime') : null
          }
        />
        <SwitchRow
          label={t('clients.fields.isBirthTimeUnknown')}
          value={unknownTimeField.value}
          onChange={unknownTimeField.onChange}
        />
      </CardList>
    </Section>
  );
}

export function BirthplaceSection() {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const prefectureCode = useWatch({name: 'prefectureCode'});
  const toOption = ({code}) => ({value: code, label: formatPlaceName(t, code)});
  return (
    <Section title={t('clients.sections.birthplace')}>
      <CardList>
        <OptionField
          {...getFieldProps(t, 'prefectureCode')}
          options={listPrefectures().map(toOption)}
          onChange={() =>
            setValue('municipalityCode', null, {shouldDirty: true})
          }
        />
        <OptionField
          // The native picker maps its events by index, so a new list needs a new picker.
          key={prefectureCode}
          {...getFieldProps(t, 'municipalityCode')}
          options={listMunicipalities(prefectureCode).map(toOption)}
          disabledText={prefectureCode ? null : t('clients.prefectureFirst')}
        />
        <TextField
          {...getFieldProps(t, 'addressDetail')}
          placeholder={t('clients.placeholders.addressDetail')}
          maxLength={MAX_ADDRESS_LENGTH}
          enterKeyHint="done"
        />
      </CardList>
    </Section>
  );
}
