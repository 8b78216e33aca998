import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import Icon from '../icon';
import Row from '../layout/row';
import Badge from '../text/badge';
import TermButton from './term_button';

/** The glossary terms `termIds` that an explanation uses, each a button that opens its entry. */
export default function StudyTerms({termIds, justify, onOpenTerm}) {
  const {t} = useTranslation();
  return (
    <Row justify={justify} canWrap style={styles.row}>
      <Icon name="book" size={16} />
      {termIds.map(termId => (
        <TermButton
          key={termId}
          termId={termId}
          onPress={onOpenTerm}
          style={styles.button}>
          <Badge
            label={t([`trace.concepts.${termId}`, `terms.${termId}`])}
            tone="accent"
          />
        </TermButton>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
