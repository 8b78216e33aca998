import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import Row from '../../../components/layout/row';
import ScoreReason from '../../../components/readings/score_reason';
import AppText from '../../../components/text/app_text';
import {
  BASE_SCORE,
  MAX_SCORE,
  MIN_SCORE,
  SCORE_AXES,
} from '../../../readings/period_scores';
import {describeScores} from '../../../readings/period_text';
import {SPACING} from '../../../theme/metrics';
import ScoreMeter from './score_meter';

/** The four `scores` of a period, each with every reason for it. */
export default function ScoreBreakdown({scores}) {
  const {t} = useTranslation();
  return (
    <View style={styles.axes}>
      {SCORE_AXES.map(axis => (
        <View key={axis} style={styles.axis}>
          <Row
            accessible
            role="img"
            aria-label={describeScores(t, scores, [axis])}>
            <AppText variant="footnote" isBold style={rowStyles.fill}>
              {t(`scores.axes.${axis}`)}
            </AppText>
            <ScoreMeter score={scores[axis].score} />
            <AppText variant="footnote" isBold style={styles.score}>
              {scores[axis].score}
            </AppText>
          </Row>
          {scores[axis].reasons.map(reason => (
            <ScoreReason
              key={reason.condition}
              points={reason.points}
              text={t(reason.textKey)}
            />
          ))}
          {scores[axis].reasons.length === 0 && (
            <AppText variant="footnote" color="textSecondary">
              {t('scores.noReasons')}
            </AppText>
          )}
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('scores.method', {
          baseScore: BASE_SCORE,
          minScore: MIN_SCORE,
          maxScore: MAX_SCORE,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axes: {gap: SPACING.md},
  axis: {gap: SPACING.xs},
  score: {fontVariant: ['tabular-nums']},
});
