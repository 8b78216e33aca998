import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ELEMENTS} from '../../../bazi/elements';
import {getElementPercent, isNearBalanced} from '../../../bazi/strength';
import ElementLabel from '../../../components/chart/element_label';
import TermButton from '../../../components/glossary/term_button';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {useColors} from '../../../components/themed_styles';
import {formatPercent, formatStrength} from '../../../locales/formatters';
import {MIN_TARGET_SIZE, SPACING} from '../../../theme/metrics';

export default function StrengthCard({chart}) {
  const {t} = useTranslation();
  const colors = useColors();
  const presentElements = ELEMENTS.filter(
    element => chart.elementWeights[element] > 0,
  );
  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap={null} canWrap style={styles.terms}>
        <Row gap={null} canWrap style={styles.terms}>
          <TermButton
            termId={chart.isStrong ? 'strong' : 'weak'}
            style={styles.term}>
            <AppText variant="title">{formatStrength(t, chart)}</AppText>
          </TermButton>
          {isNearBalanced(chart) && (
            <TermButton termId="nearBalanced" style={styles.term}>
              <Badge label={t('board.nearBalanced')} />
            </TermButton>
          )}
        </Row>
        <TermButton termId="favorableElements" style={styles.term}>
          <Row gap="xs" canWrap>
            <AppText variant="caption" color="textSecondary" isCompact>
              {t('board.favorableElements')}
            </AppText>
            {chart.favorableElements.map(element => (
              <ElementLabel key={element} element={element} />
            ))}
          </Row>
        </TermButton>
      </Row>
      <View aria-hidden style={styles.bar}>
        {presentElements.map(element => (
          <View
            key={element}
            style={[
              styles.segment,
              {
                flex: chart.elementWeights[element],
                backgroundColor: colors[element],
              },
            ]}
          />
        ))}
      </View>
      <Row justify="space-between" gap={null}>
        {ELEMENTS.map(element => (
          <TermButton
            key={element}
            termId={`element.${element}`}
            style={styles.share}>
            <ElementLabel element={element} variant="footnote" />
            <AppText variant="footnote" color="textSecondary" isCompact>
              {formatPercent(getElementPercent(chart, element))}
            </AppText>
          </TermButton>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingVertical: SPACING.sm},
  terms: {columnGap: SPACING.sm},
  term: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  bar: {flexDirection: 'row', gap: 2, height: 10},
  segment: {borderRadius: 3},
  share: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
