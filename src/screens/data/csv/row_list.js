import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ListPage from '../../../components/layout/list_page';
import AppText from '../../../components/text/app_text';
import {formatCount, joinParts} from '../../../locales/formatters';
import {SPACING} from '../../../theme/metrics';
import PreviewRow from './preview_row';

/** Lists the rows of `rowGroup`, a key of the preview of `importer`. */
export default observer(function RowList({importer, rowGroup}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rows = importer.preview?.[rowGroup] ?? [];
  const title = joinParts(t, [
    t(`csv.groups.${rowGroup}.title`),
    formatCount(t, 'csv.rowCount', rows.length),
  ]);

  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <ListPage
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderRow={row => <PreviewRow row={row} />}
      ListHeaderComponent={
        <AppText variant="footnote" color="textSecondary" style={styles.header}>
          {t(`csv.groups.${rowGroup}.explanation`)}
        </AppText>
      }
    />
  );
});

const styles = StyleSheet.create({header: {paddingVertical: SPACING.md}});
