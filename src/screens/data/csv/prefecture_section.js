import {useTranslation} from 'react-i18next';
import OptionField from '../../../components/forms/option_field';
import {CardList} from '../../../components/layout/card';
import Section from '../../../components/layout/section';
import {formatCount, formatPlaceName} from '../../../locales/formatters';
import {listPrefectures} from '../../../utils/places';

/** Chooses the prefecture of the `rowCount` rows that name none. */
export default function PrefectureSection({rowCount, onChange}) {
  const {t} = useTranslation();
  return (
    <Section
      title={formatCount(t, 'csv.prefecture.title', rowCount)}
      footer={t('csv.prefecture.footer')}>
      <CardList>
        <OptionField
          name="defaultPrefectureCode"
          label={t('csv.prefecture.label')}
          options={listPrefectures().map(({code}) => ({
            value: code,
            label: formatPlaceName(t, code),
          }))}
          onChange={onChange}
        />
      </CardList>
    </Section>
  );
}
