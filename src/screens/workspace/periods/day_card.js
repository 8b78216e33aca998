import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CaptionedTile} from '../../../components/chart/character_tile';
import TermButton from '../../../components/glossary/term_button';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import TileConnector from '../../../components/readings/tile_connector';
import AppText from '../../../components/text/app_text';
import {formatDate} from '../../../locales/formatters';
import {describePassages} from '../../../readings/period_text';
import {SPACING} from '../../../theme/metrics';
import PeriodBadges from './period_badges';

const TILE_SIZE = 60;

function LabeledTiles({label, characters}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${characters.join('')}`}
      style={styles.tiles}>
      <Row gap="xs">
        {characters.map(character => (
          <CaptionedTile
            key={character}
            character={character}
            size={TILE_SIZE}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary" isCompact>
        {label}
      </AppText>
    </View>
  );
}

function Connector({hasStemCombination}) {
  const {t} = useTranslation();
  if (!hasStemCombination) {
    return <TileConnector tileSize={TILE_SIZE} icon="arrowLeftRight" />;
  }
  return (
    <TermButton
      termId="relation.stemCombination"
      aria-label={t('terms.relation.stemCombination')}>
      <TileConnector
        tileSize={TILE_SIZE}
        icon="arrowLeftRight"
        label={t('today.combines')}
      />
    </TermButton>
  );
}

/** The pillar of a day `reading` against `dayMaster`, with its headline and passages. */
export default function DayCard({dayMaster, reading}) {
  const {t} = useTranslation();
  const {pillar, hasStemCombination} = reading;
  const branchRelations = reading.relations.filter(
    ({type}) => type !== 'stemCombination',
  );
  return (
    <Card>
      <AppText variant="footnote" color="textSecondary" align="center">
        {formatDate(t, reading.date, 'dateWithWeekday')}
      </AppText>
      <Row justify="center" gap={null} style={styles.comparison}>
        <LabeledTiles label={t('terms.dayMaster')} characters={[dayMaster]} />
        <Connector hasStemCombination={hasStemCombination} />
        <LabeledTiles
          label={t('today.dayPillar')}
          characters={[pillar.stem, pillar.branch]}
        />
      </Row>
      <AppText variant="title" align="center" role="heading">
        {t(reading.headlineKey)}
      </AppText>
      <PeriodBadges
        pillar={pillar}
        relations={branchRelations}
        justify="center"
      />
      <AppText variant="reading">{describePassages(t, reading)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: {alignItems: 'flex-start'},
  tiles: {alignItems: 'center', gap: SPACING.xs},
});
