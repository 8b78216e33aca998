import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeReadingBody} from '../../readings/reading';
import {SPACING} from '../../theme/metrics';
import {rowStyles} from '../cells/row_styles';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import {CardList} from '../layout/card';
import FadeIn from '../layout/fade_in';
import AppText from '../text/app_text';
import BasisPanel from './basis_panel';

/** A topic or spouse profile of `chart`, with a control that shows its basis. */
export default function ReadingCard({chart, reading, testID}) {
  const {t} = useTranslation();
  const [isBasisShown, setIsBasisShown] = useState(false);
  const {title, headline, passages} = describeReadingBody(t, reading);
  return (
    <CardList testID={testID}>
      <View style={styles.text}>
        <AppText variant="footnote" color="accent" role="heading" isBold>
          {title}
        </AppText>
        <AppText variant="title">{headline}</AppText>
        {passages.map(passage => (
          <AppText key={passage} variant="reading">
            {passage}
          </AppText>
        ))}
      </View>
      <View>
        <Touchable
          aria-expanded={isBasisShown}
          accessibilityHint={title}
          onPress={() => setIsBasisShown(!isBasisShown)}
          style={[rowStyles.row, styles.toggle]}>
          <AppText variant="footnote" color="accent" isBold>
            {isBasisShown ? t('basis.hide') : t('basis.show')}
          </AppText>
          <Icon
            name={isBasisShown ? 'chevronUp' : 'chevronDown'}
            size={16}
            color="accent"
          />
        </Touchable>
        {isBasisShown && (
          <FadeIn>
            <BasisPanel chart={chart} basis={reading.basis} />
          </FadeIn>
        )}
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  text: {gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md},
  toggle: {gap: SPACING.sm},
});
