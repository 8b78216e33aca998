import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import {CardList} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {joinParts} from '../../../locales/formatters';

function GridRow({grid}) {
  const {t} = useTranslation();
  const {label, number, title, scope, rating, ratingLabel, meaning} = grid;
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts(t, [
        `${label} ${number}`,
        ratingLabel,
        title,
        scope,
        meaning,
      ])}
      style={rowStyles.stack}>
      <Row gap="md">
        <View style={styles.number}>
          <AppText variant="caption" color="textSecondary" isCompact>
            {label}
          </AppText>
          <AppText variant="display" isCompact style={styles.digits}>
            {number}
          </AppText>
        </View>
        <Row justify="space-between" gap="xs" canWrap style={rowStyles.fill}>
          <View style={styles.titles}>
            <AppText isSerif>{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {scope}
            </AppText>
          </View>
          <Badge
            label={ratingLabel}
            tone={rating === 'fortunate' ? 'accent' : 'neutral'}
          />
        </Row>
      </Row>
      <AppText variant="reading">{meaning}</AppText>
    </View>
  );
}

/** The five `grids` of describeNameResults, each with its meaning. */
export default function GridList({grids}) {
  const {t} = useTranslation();
  return (
    <CardList aria-label={t('name.gridsTitle')}>
      {grids.map(grid => (
        <GridRow key={grid.gridId} grid={grid} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  number: {minWidth: 44, alignItems: 'center'},
  titles: {maxWidth: '100%'},
  digits: {lineHeight: 34},
});
