import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import RelationBadge from '../../../components/chart/relation_badge';
import TermButton from '../../../components/glossary/term_button';
import Row from '../../../components/layout/row';
import Badge from '../../../components/text/badge';
import {MIN_TARGET_SIZE, SPACING} from '../../../theme/metrics';

/** The facts behind the reading of a period's `pillar`. Each opens its glossary entry. */
export default function PeriodBadges({pillar, relations = [], justify}) {
  const {t} = useTranslation();
  const {stemTenGod, lifeStage, isVoid} = pillar;
  return (
    <Row gap={null} justify={justify} canWrap style={styles.badges}>
      <TermButton termId={`tenGod.${stemTenGod}`} style={styles.target}>
        <Badge label={t(`terms.tenGod.${stemTenGod}`)} tone="accent" />
      </TermButton>
      <TermButton termId={`lifeStage.${lifeStage}`} style={styles.target}>
        <Badge
          label={t('luck.lifeStageLabel', {
            lifeStage: t(`terms.lifeStage.${lifeStage}`),
          })}
        />
      </TermButton>
      {relations.map(relation => (
        <TermButton
          key={relation.type}
          termId={`relation.${relation.type}`}
          style={styles.target}>
          <RelationBadge relation={relation} />
        </TermButton>
      ))}
      {isVoid && (
        <TermButton termId="voidBranches" style={styles.target}>
          <Badge label={t('terms.void')} />
        </TermButton>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than the badges, and supply most of the space around them.
  badges: {columnGap: SPACING.sm, marginVertical: -SPACING.sm},
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
