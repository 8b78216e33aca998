import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeFact, formatBasisItem} from '../../readings/basis';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import {useLanguage} from '../app_context';
import FactRow from '../cells/fact_row';
import ElementText from '../chart/element_text';
import TermButton from '../glossary/term_button';
import AppText from '../text/app_text';
import MiniBoard from './mini_board';

function BasisRow({fact}) {
  const {t} = useTranslation();
  const hasCaption = useLanguage() === 'en';
  const item = describeFact(t, fact);
  const rowProps = {'aria-label': formatBasisItem(t, item), style: styles.row};
  const content = (
    <FactRow label={item.label} detail={hasCaption && item.caption}>
      <AppText align="right" style={styles.value}>
        {item.characters && (
          <ElementText characters={item.characters} variant="heading" />
        )}
        {item.characters && ' '}
        {item.uncaptionedValue ?? item.value}
      </AppText>
    </FactRow>
  );
  return item.termId ? (
    <TermButton termId={item.termId} {...rowProps}>
      {content}
    </TermButton>
  ) : (
    <View accessible role="group" {...rowProps}>
      {content}
    </View>
  );
}

/** The facts of `basis`, marked on a mini board of `chart` and listed with their values. */
export default function BasisPanel({chart, basis}) {
  const {t} = useTranslation();
  const hasShareCells = basis.some(
    fact => fact.isShare && fact.cells.length > 0,
  );
  return (
    <View style={styles.panel}>
      <View style={styles.board}>
        <MiniBoard chart={chart} basis={basis} />
        {hasShareCells && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('basis.board.shareNote')}
          </AppText>
        )}
      </View>
      {basis.map((fact, index) => (
        <BasisRow key={index} fact={fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {paddingBottom: SPACING.xs},
  board: {paddingHorizontal: SPACING.lg},
  row: {minHeight: MIN_TARGET_SIZE},
  value: {flex: 1},
});
