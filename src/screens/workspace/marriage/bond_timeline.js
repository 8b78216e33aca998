import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';
import Row from '../../../components/layout/row';
import DiagramText from '../../../components/readings/diagram_text';
import AppText from '../../../components/text/app_text';
import {useColors} from '../../../components/themed_styles';
import {buildBondTimeline} from '../../../diagrams/bond_timeline';
import {joinParts} from '../../../locales/formatters';
import {SPACING} from '../../../theme/metrics';

const OTHER_YEAR_OPACITY = 0.3;

function Bar({isBondYear, ...rectProps}) {
  const colors = useColors();
  return (
    <Rect
      {...rectProps}
      rx={2}
      fill={colors.accent}
      opacity={isBondYear ? 1 : OTHER_YEAR_OPACITY}
    />
  );
}

function VoidMarker({x, y}) {
  const colors = useColors();
  return (
    <Circle cx={x} cy={y} r={2.75} fill="none" stroke={colors.textSecondary} />
  );
}

function YearColumn({bar, baselineY}) {
  return (
    <G>
      <Bar {...bar.rect} isBondYear={bar.isBondYear} />
      {bar.isBondYear && (
        <DiagramText x={bar.centerX} y={bar.rect.y - 4} color="accent">
          {bar.points}
        </DiagramText>
      )}
      {bar.isVoid && <VoidMarker x={bar.centerX} y={baselineY + 8} />}
      {bar.hasYearLabel && (
        <DiagramText x={bar.centerX} y={baselineY + 26}>
          {bar.year}
        </DiagramText>
      )}
    </G>
  );
}

function LegendItem({label, children}) {
  return (
    <Row gap="xs">
      <Svg width={8} height={12}>
        {children}
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

/** The points of each of `years` as bars, with the `bondYears` emphasised. */
export default function BondTimeline({years, bondYears}) {
  const {t} = useTranslation();
  const {width, height, baselineY, bars} = buildBondTimeline(years);
  const yearNumbers = bondYears.map(({year}) => year);
  return (
    <View
      accessible
      role="img"
      aria-label={t('marriage.timeline.label', {
        years: joinParts(t, yearNumbers),
      })}
      style={styles.timeline}>
      <View style={{aspectRatio: width / height}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {bars.map(bar => (
            <YearColumn key={bar.year} bar={bar} baselineY={baselineY} />
          ))}
        </Svg>
      </View>
      <Row gap="md" justify="center" canWrap>
        <LegendItem label={t('marriage.timeline.bondYear')}>
          <Bar width={7} height={12} isBondYear />
        </LegendItem>
        <LegendItem label={t('marriage.timeline.otherYear')}>
          <Bar y={5} width={7} height={7} />
        </LegendItem>
        <LegendItem label={t('terms.void')}>
          <VoidMarker x={4} y={6} />
        </LegendItem>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.sm,
  },
});
