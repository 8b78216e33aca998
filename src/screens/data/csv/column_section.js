import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import OptionField from '../../../components/forms/option_field';
import {CardList} from '../../../components/layout/card';
import Section from '../../../components/layout/section';
import AppText from '../../../components/text/app_text';
import {IMPORT_FIELDS} from '../../../documents/csv/columns';
import {SPACING} from '../../../theme/metrics';
import {shortenCell} from './cell_text';

/** Shows what each of `columns` is imported as. `onChange` receives its index and its new field. */
export default function ColumnSection({columns, onChange}) {
  const {t} = useTranslation();
  const options = IMPORT_FIELDS.map(field => ({
    value: field,
    label: t([`csv.columns.options.${field}`, `csv.fields.${field}`]),
  }));
  return (
    <Section title={t('csv.columns.title')} footer={t('csv.columns.footer')}>
      <CardList>
        {columns.map(({header, sample}, index) =>
          header || sample ? (
            <View key={index}>
              <OptionField
                name={`mapping.${index}`}
                label={
                  shortenCell(header) ||
                  t('csv.columns.unnamed', {number: index + 1})
                }
                options={options}
                onChange={field => onChange(index, field)}
              />
              <View style={styles.sample}>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}>
                  {sample
                    ? t('csv.columns.sample', {sample: shortenCell(sample)})
                    : t('csv.columns.empty')}
                </AppText>
              </View>
            </View>
          ) : null,
        )}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  sample: {
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'none',
  },
});
