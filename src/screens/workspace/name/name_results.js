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
import NamePassage from './name_passage';
import PolarityMark from './polarity_mark';

// The three talents run from heaven on the left to earth on the right.
const DIRECTION_ICONS = {down: 'arrowRight', up: 'arrowLeft'};

function formatGrid(t, grids, gridId) {
  return `${t(`name.grids.${gridId}.label`)} ${grids[gridId]}`;
}

function TalentElement({grids, gridId, element}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.talent}>
      <ElementLabel element={element} variant="title" />
      <AppText variant="caption" color="textSecondary" align="center" isCompact>
        {formatGrid(t, grids, gridId)}
      </AppText>
    </View>
  );
}

function TalentLink({link}) {
  return (
    <Icon
      name={DIRECTION_ICONS[link.direction] ?? 'equal'}
      size={24}
      color="accent"
    />
  );
}

function ThreeTalentsCard({grids, threeTalents: {elements, links}}) {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeading
        title={t('name.threeTalents.title')}
        note={t('name.threeTalents.note')}
      />
      <Row gap={null}>
        <TalentElement
          grids={grids}
          gridId="heaven"
          element={elements.heaven}
        />
        <TalentLink link={links[0]} />
        <TalentElement
          grids={grids}
          gridId="person"
          element={elements.person}
        />
        <TalentLink link={links[1]} />
        <TalentElement grids={grids} gridId="earth" element={elements.earth} />
      </Row>
      <Divider />
      {links.map(({id, title, typeLabel, text}) => (
        <NamePassage
          key={id}
          title={title}
          badge={<Badge label={typeLabel} />}
          text={text}
        />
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
        gap="md"
        canWrap>
        {polarities.map((polarity, index) => (
          <View key={index} style={styles.polarity}>
            <PolarityMark polarity={polarity} size={18} />
            <AppText variant="caption" color="textSecondary" isCompact>
              {t(`terms.polarity.${polarity}`)}
            </AppText>
          </View>
        ))}
      </Row>
      <AppText variant="reading">{text}</AppText>
    </Card>
  );
}

function CrossCheckCard({grids, crossCheck: {headline, basis, checks}}) {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('name.crossCheck.title')} note={basis} />
      <View style={styles.headline}>
        <AppText isBold>{headline}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('name.crossCheck.note')}
        </AppText>
      </View>
      <Divider />
      {checks.map(({gridId, element, isFavorable, outcomeLabel, text}) => (
        <NamePassage
          key={gridId}
          title={formatGrid(t, grids, gridId)}
          badge={
            <Badge
              label={outcomeLabel}
              tone={isFavorable ? 'accent' : 'neutral'}
            />
          }
          text={text}>
          <ElementLabel element={element} />
        </NamePassage>
      ))}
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
      <ThreeTalentsCard grids={results.grids} threeTalents={threeTalents} />
      <YinYangCard yinYang={yinYang} />
      <CrossCheckCard grids={results.grids} crossCheck={crossCheck} />
    </>
  );
}

const styles = StyleSheet.create({
  talent: {flex: 1, alignSelf: 'flex-start', alignItems: 'center'},
  polarity: {alignItems: 'center', gap: SPACING.xs},
  headline: {gap: SPACING.xs},
});
