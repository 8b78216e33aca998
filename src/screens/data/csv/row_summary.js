import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import {CardList} from '../../../components/layout/card';
import Banner from '../../../components/status/banner';
import AppText from '../../../components/text/app_text';
import {formatCount, formatInteger} from '../../../locales/formatters';

const GROUP_ICONS = {
  new: {name: 'checkCircle', color: 'accent'},
  duplicate: {name: 'equal', color: 'textSecondary'},
  invalid: {name: 'warning', color: 'danger'},
};

function GroupRow({rowGroup, rowCount, onPress}) {
  const {t} = useTranslation();
  const icon = GROUP_ICONS[rowGroup];
  const color = rowCount === 0 ? 'textSecondary' : icon.color;
  const title = t(`csv.groups.${rowGroup}.title`);
  return (
    <Touchable
      aria-label={`${title}: ${formatCount(t, 'csv.rowCount', rowCount)}`}
      disabled={rowCount === 0}
      onPress={onPress}
      style={rowStyles.row}>
      <Icon name={icon.name} color={color} />
      <View style={rowStyles.fill}>
        <AppText>{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t(`csv.groups.${rowGroup}.description`)}
        </AppText>
      </View>
      <AppText variant="title" color={color} isCompact>
        {formatInteger(rowCount)}
      </AppText>
      <Icon name="chevronRight" size={18} />
    </Touchable>
  );
}

/** Counts the rows of `preview` by group. Each count opens its rows. */
export default function RowSummary({preview}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openGroup = rowGroup => navigation.push('CsvImport', {rowGroup});
  const unknownCount = preview.unknownMunicipality.length;
  return (
    <>
      <CardList>
        {Object.keys(GROUP_ICONS).map(rowGroup => (
          <GroupRow
            key={rowGroup}
            rowGroup={rowGroup}
            rowCount={preview[rowGroup].length}
            onPress={() => openGroup(rowGroup)}
          />
        ))}
      </CardList>
      {unknownCount > 0 && (
        <Banner
          tone="info"
          message={formatCount(
            t,
            'csv.preview.unknownMunicipality',
            unknownCount,
          )}
          actionLabel={t('csv.preview.showRows')}
          onAction={() => openGroup('unknownMunicipality')}
        />
      )}
    </>
  );
}
