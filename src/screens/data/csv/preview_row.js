import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {
  formatBirthDateTime,
  formatInteger,
  formatPlaceName,
  joinParts,
} from '../../../locales/formatters';
import {shortenCell} from './cell_text';

function CellError({error: {field, messageKey, value, maxLength}}) {
  const {t} = useTranslation();
  return (
    <View>
      <AppText variant="footnote" isBold>
        {t('csv.row.cell', {
          field: t(`csv.fields.${field}`),
          value: shortenCell(value) || t('csv.row.emptyCell'),
        })}
      </AppText>
      <AppText variant="footnote" color="danger">
        {t(messageKey, {maxLength: maxLength && formatInteger(maxLength)})}
      </AppText>
    </View>
  );
}

function ClientFields({fields, noteBody}) {
  const {t} = useTranslation();
  const lines = [
    joinParts(t, [
      t(`clients.sex.${fields.sex}`),
      formatBirthDateTime(t, fields),
      fields.birthTime === null && t('csv.row.unknownTime'),
    ]),
    joinParts(t, [
      formatPlaceName(t, fields.prefectureCode),
      fields.municipalityCode && formatPlaceName(t, fields.municipalityCode),
      fields.addressDetail && shortenCell(fields.addressDetail),
    ]),
    noteBody &&
      t('csv.row.cell', {
        field: t('csv.fields.note'),
        value: shortenCell(noteBody),
      }),
  ];
  return (
    <AppText variant="footnote" color="textSecondary">
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}

/** One row of the file: the client as it was read, or each of its errors. */
export default function PreviewRow({row}) {
  const {t} = useTranslation();
  const {rowNumber, name, fields, noteBody, errors} = row;
  return (
    <View accessible style={rowStyles.stack}>
      <Row>
        <AppText variant="heading" numberOfLines={1} style={rowStyles.fill}>
          {shortenCell(name) || t('csv.row.noName')}
        </AppText>
        <Badge label={t('csv.row.number', {rowNumber})} />
      </Row>
      {errors.map((error, index) => (
        <CellError key={index} error={error} />
      ))}
      {errors.length === 0 && (
        <ClientFields fields={fields} noteBody={noteBody} />
      )}
    </View>
  );
}
