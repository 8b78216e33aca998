import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CharacterTile from '../../../components/chart/character_tile';
import LabeledTile from '../../../components/chart/labeled_tile';
import TermButton from '../../../components/glossary/term_button';
import Row from '../../../components/layout/row';
import TileConnector from '../../../components/readings/tile_connector';
import {
  ELEMENT_LINKS,
  formatPolarityAndElement,
} from '../../../readings/trace/phrases';

const TILE_SIZE = 72;
const DIRECTION_ICONS = {
  none: 'equal',
  outgoing: 'arrowRight',
  incoming: 'arrowLeft',
};

/** Returns the `{label, icon}` between the two stems at `stepId`, or null before they are compared. */
function describeConnector(t, {tenGodGroup, isSamePolarity, tenGod}, stepId) {
  const {type, direction} = ELEMENT_LINKS[tenGodGroup];
  switch (stepId) {
    case 'elements':
      return {label: t(`trace.link.${type}`), icon: DIRECTION_ICONS[direction]};
    case 'polarity':
      return isSamePolarity
        ? {label: t('trace.link.same'), icon: 'equal'}
        : {label: t('trace.link.opposite'), icon: 'arrowLeftRight'};
    case 'tenGod':
      return {
        label: t(`terms.tenGod.${tenGod}`),
        icon: DIRECTION_ICONS[direction],
      };
    default:
      return null;
  }
}

function StemButton({stem, label, isSelected, onOpenTerm}) {
  const {t} = useTranslation();
  return (
    <TermButton
      termId={`stem.${stem}`}
      onPress={onOpenTerm}
      style={styles.stem}>
      <LabeledTile label={label} caption={formatPolarityAndElement(t, stem)}>
        <CharacterTile
          character={stem}
          size={TILE_SIZE}
          isSelected={isSelected}
        />
      </LabeledTile>
    </TermButton>
  );
}

/** The day master beside the traced stem, or alone when it is the traced stem. */
export default function StemPairFigure({trace, stepId, onOpenTerm}) {
  const {t} = useTranslation();
  const {chart, pillar, stem, isHidden, derivation} = trace;
  const source = isHidden ? 'hiddenStem' : 'stem';
  return (
    <Row gap={null} justify="center" style={styles.figure}>
      <StemButton
        stem={chart.dayMaster}
        label={t('terms.dayMaster')}
        isSelected={stepId === 'dayMaster'}
        onOpenTerm={onOpenTerm}
      />
      {derivation && (
        <>
          <TileConnector
            tileSize={TILE_SIZE}
            {...describeConnector(t, derivation, stepId)}
          />
          <StemButton
            stem={stem}
            label={t(`trace.source.${source}.${pillar.position}`)}
            isSelected={stepId === 'stem'}
            onOpenTerm={onOpenTerm}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'flex-start'},
  stem: {flex: 1, maxWidth: 112},
});
