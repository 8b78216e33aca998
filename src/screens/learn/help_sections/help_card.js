import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import {CardList} from '../../../components/layout/card';
import FadeIn from '../../../components/layout/fade_in';
import AppText from '../../../components/text/app_text';
import {SPACING} from '../../../theme/metrics';

export function Paragraph({children}) {
  return <AppText variant="reading">{children}</AppText>;
}

/** A card that expands to `children`. Its title and summary are under the key `help.<name>`. */
export default function HelpCard({name, children}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <CardList>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}>
        <View style={rowStyles.fill}>
          <AppText variant="heading">{t(`help.${name}.title`)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t(`help.${name}.summary`)}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} />
      </Touchable>
      {isExpanded && <FadeIn style={styles.content}>{children}</FadeIn>}
    </CardList>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg},
});
