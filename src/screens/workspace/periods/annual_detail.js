import {groupBy} from 'es-toolkit/array/groupBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DISPLAY_POSITIONS} from '../../../bazi/cycle';
import {rowStyles} from '../../../components/cells/row_styles';
import RelationBadge from '../../../components/chart/relation_badge';
import IconButton from '../../../components/controls/icon_button';
import Card, {Divider} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import Section from '../../../components/layout/section';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {buildAnnualDetail} from '../../../readings/annual_flow';
import {describeStemRole} from '../../../readings/stem_role';
import {SPACING} from '../../../theme/metrics';
import PeriodBadges from './period_badges';
import ScoreBreakdown from './score_breakdown';
import StackedPillar from './stacked_pillar';

const COLUMN_POSITIONS = [...DISPLAY_POSITIONS, 'luck', 'annual'];

function PillarColumn({position, pillar}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNatal = DISPLAY_POSITIONS.includes(position);
  const label = pillar
    ? joinParts(t, [
        t(`terms.pillar.${position}`),
        pillar.stem + pillar.branch,
        describeStemRole(t, pillar),
      ])
    : t('board.unknownHour');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.column, position === 'luck' && styles.firstPeriodColumn]}>
      <AppText
        variant="caption"
        color={isNatal ? 'textSecondary' : 'accent'}
        isBold={!isNatal}
        allowFontScaling={false}>
        {t(`terms.position.${position}`)}
      </AppText>
      <StackedPillar pillar={pillar} />
    </View>
  );
}

/** The `relations` between one pair of pillars. */
function PairRow({relations}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [first, second] = relations[0].positions.map(position =>
    t(`terms.position.${position}`),
  );
  return (
    <Row accessible>
      <AppText variant="footnote" style={styles.pairLabel}>
        {t('luck.timeline.positionPair', {first, second})}
      </AppText>
      <Row gap="xs" justify="flex-end" canWrap style={rowStyles.fill}>
        {relations.map(relation => (
          <RelationBadge key={relation.type} relation={relation} />
        ))}
      </Row>
    </Row>
  );
}

function RelationList({title, relations}) {
  const {t} = useTranslation();
  const relationsByPair = groupBy(relations, ({positions}) => positions.join());
  return (
    <Section title={title}>
      {Object.entries(relationsByPair).map(([pair, pairRelations]) => (
        <PairRow key={pair} relations={pairRelations} />
      ))}
      {relations.length === 0 && (
        <AppText variant="footnote">{t('luck.timeline.noRelations')}</AppText>
      )}
    </Section>
  );
}

/** The natal pillars of `chart` beside the luck period and the year at `age`. */
export default function AnnualDetail({chart, age, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {year, pillars, luckPeriod, relations, scores} = buildAnnualDetail(
    chart,
    age,
  );
  return (
    <Card>
      <Row>
        <AppText variant="heading" role="heading" style={rowStyles.fill}>
          {joinParts(t, [
            t('luck.timeline.year', {year}),
            t('format.age', {age}),
          ])}
        </AppText>
        <IconButton
          icon="close"
          size={20}
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </Row>
      <View style={styles.columns}>
        {COLUMN_POSITIONS.map(position => (
          <PillarColumn
            key={position}
            position={position}
            pillar={pillars[position]}
          />
        ))}
      </View>
      {age > 0 && age === luckPeriod.startAge && (
        <AppText variant="caption" color="textSecondary">
          {t('luck.timeline.luckChange', {
            year,
            characters: luckPeriod.stem + luckPeriod.branch,
          })}
        </AppText>
      )}
      <Divider />
      <RelationList
        title={t('luck.timeline.relations')}
        relations={relations}
      />
      <Divider />
      <RelationList
        title={t('luck.timeline.natalRelations')}
        relations={chart.relations}
      />
      <Divider />
      <Section title={t('luck.timeline.scores')}>
        <PeriodBadges pillar={pillars.annual} />
        <ScoreBreakdown scores={scores} />
      </Section>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  pairLabel: {width: '34%'},
  closeButton: {margin: -SPACING.md},
  columns: {flexDirection: 'row', marginHorizontal: -SPACING.md},
  column: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  firstPeriodColumn: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
