import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useLanguage} from '../../../components/app_context';
import ExpandableRow from '../../../components/cells/expandable_row';
import {rowStyles} from '../../../components/cells/row_styles';
import Row from '../../../components/layout/row';
import PillarTiles from '../../../components/readings/pillar_tiles';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {joinParts} from '../../../locales/formatters';
import {
  describeAgeRange,
  describePassages,
  describePeriodPillar,
} from '../../../readings/period_text';
import {COMPACT_MAX_FONT_SCALE} from '../../../theme/typography';
import PeriodBadges from './period_badges';

const AGE_RANGE_WIDTH = 72;

/** One element of buildLuckReadings, which opens to its text. */
export default function LuckRow({reading}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    COMPACT_MAX_FONT_SCALE,
  );
  const {pillar, isCurrent} = reading;
  const isBeforeStart = reading.number === 0;
  const ageRange = describeAgeRange(t, reading);
  const lifeStage = t(`terms.lifeStage.${pillar.lifeStage}`);
  const description = isBeforeStart ? t('luck.beforeStart.label') : lifeStage;

  const summary = (
    <Row>
      <AppText
        variant="footnote"
        color={isCurrent ? 'accent' : 'text'}
        isBold={isCurrent}
        isCompact
        style={{width: AGE_RANGE_WIDTH * fontScale}}>
        {ageRange}
      </AppText>
      <PillarTiles pillar={pillar} />
      <Row gap="xs" justify="space-between" canWrap style={rowStyles.fill}>
        <View style={[styles.names, language === 'ja' && styles.inlineNames]}>
          {!isBeforeStart && (
            <AppText variant="footnote" isBold isCompact>
              {t(`terms.tenGod.${pillar.stemTenGod}`)}
            </AppText>
          )}
          <AppText variant="footnote" color="textSecondary" isCompact>
            {description}
          </AppText>
        </View>
        {(pillar.isVoid || isCurrent) && (
          <Row gap="xs" canWrap>
            {pillar.isVoid && <Badge label={t('terms.void')} />}
            {isCurrent && <Badge label={t('luck.current')} tone="accent" />}
          </Row>
        )}
      </Row>
    </Row>
  );

  return (
    <ExpandableRow
      label={joinParts(t, [
        ageRange,
        describePeriodPillar(t, pillar),
        isBeforeStart ? description : t('luck.lifeStageLabel', {lifeStage}),
        pillar.isVoid && t('terms.void'),
        isCurrent && t('luck.current'),
      ])}
      summary={summary}
      isDense>
      <AppText variant="heading" role="heading">
        {t(reading.headlineKey)}
      </AppText>
      <PeriodBadges pillar={pillar} />
      <AppText variant="reading">{describePassages(t, reading)}</AppText>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  names: {maxWidth: '100%'},
  inlineNames: {flexDirection: 'row', gap: 6},
});
