import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Card from '../../components/layout/card';
import Row from '../../components/layout/row';
import AppText from '../../components/text/app_text';
import Badge from '../../components/text/badge';
import {createThemedStyles} from '../../components/themed_styles';
import {joinParts} from '../../locales/formatters';
import {RADII, SPACING} from '../../theme/metrics';

function listProgressLabels(t, {status, summary}) {
  if (status === 'failed') {
    return [t('drill.card.loadFailed')];
  }
  if (summary.accuracyPercent === null) {
    return [t('drill.card.start')];
  }
  return [
    t('drill.card.streak', {dayCount: summary.streakDayCount}),
    t('drill.card.accuracy', {percent: summary.accuracyPercent}),
  ];
}

/** Opens the drill, and shows the learner's streak and accuracy. */
export default observer(function DrillCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {drill} = useStore();
  const styles = useStyles();
  const progressLabels = listProgressLabels(t, drill);

  useFocusEffect(
    useCallback(() => {
      drill.load();
    }, [drill]),
  );

  return (
    <Touchable
      aria-label={joinParts(t, [t('drill.title'), ...progressLabels])}
      accessibilityHint={t('drill.card.description')}
      onPress={() => navigation.navigate('Drill')}>
      <Card>
        <Row gap="md">
          <View style={styles.iconBackground}>
            <Icon name="drill" size={24} color="onAccent" />
          </View>
          <View style={styles.text}>
            <AppText variant="heading">{t('drill.title')}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {t('drill.card.description')}
            </AppText>
          </View>
          <Icon name="chevronRight" />
        </Row>
        <Row canWrap>
          {progressLabels.map(label => (
            <Badge
              key={label}
              label={label}
              tone={drill.status === 'failed' ? 'warning' : 'accent'}
            />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  iconBackground: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.accent,
  },
  text: {flex: 1},
}));
