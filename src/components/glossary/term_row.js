import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinParts} from '../../locales/formatters';
import {joinCharacterGroups} from '../../readings/line_breaks';
import {SPACING} from '../../theme/metrics';
import {rowStyles} from '../cells/row_styles';
import Icon from '../icon';
import Row from '../layout/row';
import AppText from '../text/app_text';
import TermButton from './term_button';
import TermReading from './term_reading';
import TermTile from './term_tile';

export default function TermRow({entry}) {
  const {t} = useTranslation();
  return (
    <TermButton
      termId={entry.id}
      testID="term-row"
      aria-label={joinParts(t, [entry.term, entry.reading])}
      style={rowStyles.row}>
      <TermTile termId={entry.id} size={40} />
      <View style={styles.text}>
        <Row gap={null} canWrap style={styles.names}>
          <AppText variant="heading">{entry.term}</AppText>
          <TermReading entry={entry} variant="caption" />
        </Row>
        <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
          {joinCharacterGroups(entry.body)}
        </AppText>
      </View>
      <Icon name="chevronRight" size={18} />
    </TermButton>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
  names: {columnGap: SPACING.sm, alignItems: 'baseline'},
});
