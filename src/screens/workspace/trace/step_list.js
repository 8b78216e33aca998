import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import {CardList} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {MIN_TARGET_SIZE, SPACING} from '../../../theme/metrics';

function getStepIcon(index, currentIndex) {
  if (index === currentIndex) {
    return 'circleDot';
  }
  return index < currentIndex ? 'checkCircle' : 'circle';
}

export default function StepList({stepIds, stepIndex, onSelectStep}) {
  const {t} = useTranslation();
  return (
    <CardList>
      {stepIds.map((stepId, index) => {
        const isCurrent = index === stepIndex;
        const color = isCurrent ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={stepId}
            aria-selected={isCurrent}
            onPress={() => onSelectStep(index)}>
            <Row style={styles.row}>
              <Icon name={getStepIcon(index, stepIndex)} color={color} />
              <AppText color={color} isBold={isCurrent} style={styles.title}>
                {t(`trace.steps.${stepId}.title`)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: {flex: 1},
});
