import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ElementLabel from '../../../components/chart/element_label';
import Icon from '../../../components/icon';
import Card, {Divider} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {joinParts} from '../../../locales/formatters';
import {describeNameResults} from '../../../readings/name';
import {SPACING} from '../../../theme/metrics';
import GridList from './grid_list';
import PolarityMark from './polarity_mark';

// The three talents run from heaven on the left to earth on the right.
const DIRECTION_ICONS = {down: 'arrowRight', up: 'arrowLeft'};

function TalentElement({gridId, element}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.talent}>
      <ElementLabel element={element} variant="title" />
      <AppText variant="caption" color="textSecondary" isCompact>
        {t(`name.grids.${gridId}.label`)}
      </AppText>
    </View>
  );
}

function TalentLink({link}) {
  return <Icon name={DIRECTION_ICONS[link.direction] ?? 'equal'} size={18} />;
}

function ThreeTalentsCard({threeTalents: {elements, links}}) {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('name.threeTalents.title')} />
      <Row justify="space-evenly" gap={null}>
        <TalentElement gridId="heaven" element={elements.heaven} />
        <TalentLink link={links[0]} />
        <TalentElement gridId="person" element={elements.person} />
        <TalentLink link={links[1]} />
        <TalentElement gridId="earth" element={elements.earth} />
      </Row>
      <Divider />
      {links.map(({id, title, typeLabel, text}) => (
        <View key={id} accessible style={styles.passage}>
          <Row justify="space-between">
            <AppText
              variant="footnote"
              color="textSecondary"
              isBold
              style={styles.passageTitle}>
              {title}
            </AppText>
            <Badge label={typeLabel} />
          </Row>
          <AppText variant="reading">{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

function YinYangCard({yinYang: {polarities, patternLabel, text}}) {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('name.yinYang.title')}>
        <Badge label={patternLabel} />
      </SectionHeading>
      <Row
        accessible
        role="img"
        aria-label={joinParts(
          t,
          polarities.map(polarity => t(`terms.polarity.${polarity}`)),
        )}
        canWrap>
        {polarities.map((polarity, index) => (
          <PolarityMark key={index} polarity={polarity} size={18} />
        ))}
      </Row>
      <AppText variant="reading">{text}</AppText>
    </Card>
  );
}

function CrossCheckCard({crossCheck: {headline, basis, checks}}) {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('name.crossCheck.title')} note={basis} />
      <AppText isBold>{headline}</AppText>
      <Divider />
      {checks.map(
        ({gridId, label, element, isFavorable, outcomeLabel, text}) => (
          <View key={gridId} accessible style={styles.passage}>
            <Row justify="space-between" canWrap>
              <Row>
                <AppText variant="footnote" color="textSecondary" isBold>
                  {label}
                </AppText>
                <ElementLabel element={element} />
              </Row>
              <Badge
                label={outcomeLabel}
                tone={isFavorable ? 'accent' : 'neutral'}
              />
            </Row>
            <AppText variant="reading">{text}</AppText>
          </View>
        ),
      )}
    </Card>
  );
}

/** The cards for the `results` of analyzeName. */
export default function NameResults({results}) {
  const {t} = useTranslation();
  const {grids, threeTalents, yinYang, crossCheck} = describeNameResults(
    t,
    results,
  );
  return (
    <>
      <GridList grids={grids} />
      <ThreeTalentsCard threeTalents={threeTalents} />
      <YinYangCard yinYang={yinYang} />
      <CrossCheckCard crossCheck={crossCheck} />
    </>
  );
}

const styles = StyleSheet.create({
  talent: {alignItems: 'center'},
  passage: {gap: SPACING.xs},
  passageTitle: {flexShrink: 1},
});
