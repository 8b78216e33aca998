import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describePairRelation} from '../../readings/chart_pair';
import {SPACING} from '../../theme/metrics';
import {useLanguage} from '../app_context';
import {rowStyles} from '../cells/row_styles';
import ElementText from '../chart/element_text';
import Touchable from '../controls/touchable';
import SwitchRow from '../forms/switch_row';
import {CardList} from '../layout/card';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import {createThemedStyles} from '../themed_styles';
import {LineSample} from './relation_lines';

function RelationEnd({relation, names, sideIndex}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const character = relation.characters[sideIndex];
  const isMirrored = sideIndex === 1;
  const textProps = {align: isMirrored ? 'right' : 'left', isCompact: true};
  return (
    <View style={[styles.end, isMirrored && styles.mirrored]}>
      <ElementText characters={character} />
      <View style={rowStyles.fill}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          {...textProps}>
          {names[sideIndex]}
        </AppText>
        <AppText variant="footnote" {...textProps}>
          {t(`terms.position.${relation.positions[sideIndex]}`)}
        </AppText>
        {language === 'en' && (
          <AppText variant="micro" color="textSecondary" {...textProps}>
            {t(`terms.character.${character}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

function RelationRow({relation, names, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={describePairRelation(t, relation, names)}
      aria-selected={isSelected}
      accessibilityHint={t('compare.relationHint')}
      onPress={onPress}
      style={[rowStyles.row, styles.row, isSelected && styles.selected]}>
      <RelationEnd relation={relation} names={names} sideIndex={0} />
      <View style={styles.type}>
        <Badge
          label={t(`terms.relation.${relation.type}`)}
          tone={isSelected ? 'accent' : 'neutral'}
        />
        <LineSample type={relation.type} />
      </View>
      <RelationEnd relation={relation} names={names} sideIndex={1} />
    </Touchable>
  );
}

/** The `relations` between two charts, and the switch that adds the three secondary types. */
export default function RelationList({
  relations,
  names,
  selectedId,
  onPressRelation,
  showsAllTypes,
  onChangeShowsAllTypes,
}) {
  const {t} = useTranslation();
  return (
    <CardList aria-label={t('compare.relationsTitle')}>
      <SwitchRow
        label={t('compare.showAllTypes')}
        value={showsAllTypes}
        onChange={onChangeShowsAllTypes}
      />
      {relations.map(relation => (
        <RelationRow
          key={relation.id}
          relation={relation}
          names={names}
          isSelected={relation.id === selectedId}
          onPress={() => onPressRelation(relation.id)}
        />
      ))}
      {relations.length === 0 && (
        <AppText color="textSecondary" style={rowStyles.stack}>
          {showsAllTypes
            ? t('compare.noRelations')
            : t('compare.noPrimaryRelations')}
        </AppText>
      )}
    </CardList>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {gap: SPACING.xs, paddingVertical: SPACING.sm},
  selected: {backgroundColor: colors.accentTint},
  end: {
    flex: 1,
    minWidth: 78,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  mirrored: {flexDirection: 'row-reverse'},
  type: {flexShrink: 1, alignItems: 'center', gap: SPACING.xs},
}));
