import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../components/cells/row_styles';
import TextButton from '../../components/controls/text_button';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Row from '../../components/layout/row';
import AppText from '../../components/text/app_text';
import Badge from '../../components/text/badge';
import {SPACING} from '../../theme/metrics';
import Checkbox, {CHECKBOX_LABEL_INSET} from './checkbox';

/** `topic` is an item of ReportWording.describeTopics. */
export default function TopicRow({topic, onToggle, onEdit, onMarkReviewed}) {
  const {t} = useTranslation();
  const {title, headline, isOmitted, isRewritten, needsReview} = topic;
  return (
    <View testID={`report-topic-${topic.id}`}>
      <Row gap={null}>
        <Checkbox
          aria-label={t('reportBuilder.topics.include', {title})}
          isChecked={!isOmitted}
          onPress={onToggle}
          style={styles.checkbox}
        />
        <Touchable onPress={onEdit} style={[rowStyles.row, styles.link]}>
          <View style={rowStyles.fill}>
            <Row canWrap>
              <AppText isBold>{title}</AppText>
              {isRewritten && (
                <Badge
                  tone="accent"
                  label={t('reportBuilder.topics.rewritten')}
                />
              )}
              {isOmitted && <Badge label={t('reportBuilder.topics.omitted')} />}
            </Row>
            <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
              {headline}
            </AppText>
          </View>
          <Icon name="chevronRight" size={18} />
        </Touchable>
      </Row>
      {needsReview && (
        <Row justify="space-between" gap={null} canWrap style={styles.review}>
          <Badge tone="warning" label={t('reportBuilder.review.topic')} />
          <TextButton
            label={t('reportBuilder.review.keep')}
            isBold
            onPress={onMarkReviewed}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  link: {flex: 1, paddingLeft: 0},
  review: {
    paddingLeft: CHECKBOX_LABEL_INSET,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
