import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {advanceElement, getElement} from '../../../bazi/elements';
import {getTenGod} from '../../../bazi/ten_gods';
import {CaptionedTile} from '../../../components/chart/character_tile';
import ElementDiagram from '../../../components/chart/element_diagram';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {RADII, SPACING} from '../../../theme/metrics';

function HiddenStem({part, dayMaster, isActive}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tenGod = t(`terms.tenGod.${getTenGod(dayMaster, part.stem)}`);
  const dayRange = t(
    part.role === 'main'
      ? 'board.detail.openDayRange'
      : 'board.detail.dayRange',
    {
      role: t(`terms.hiddenStemRole.${part.role}`),
      firstDay: part.firstDay,
      lastDay: part.lastDay,
    },
  );
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts(t, [
        part.stem,
        tenGod,
        dayRange,
        isActive && t('board.detail.active'),
      ])}
      style={[styles.hiddenStem, isActive && styles.activeHiddenStem]}>
      <CaptionedTile character={part.stem} size={36} />
      <AppText variant="footnote" align="center" isBold isCompact>
        {tenGod}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" isCompact>
        {dayRange}
      </AppText>
    </View>
  );
}

/** The hidden stems of `pillar`, and the place of its stem among the five elements. */
export default function PillarDetail({chart, pillar}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const element = getElement(pillar.stem);
  const getElementName = stepCount =>
    t(`terms.element.${advanceElement(element, stepCount)}`);
  return (
    <Card>
      <SectionHeading
        title={t('board.detail.title', {
          pillar: t(`terms.pillar.${pillar.position}`),
          characters: pillar.stem + pillar.branch,
        })}
        note={t('board.detail.dayCount', {dayCount: chart.termDayCount})}
      />
      <Row gap="xs" style={styles.hiddenStems}>
        {pillar.hiddenStems.map(part => (
          <HiddenStem
            key={part.role}
            part={part}
            dayMaster={chart.dayMaster}
            isActive={part.stem === pillar.activeHiddenStem}
          />
        ))}
      </Row>
      <ElementDiagram dayMaster={chart.dayMaster} focusElement={element} />
      <AppText variant="footnote" align="center">
        {t('board.diagram.summary', {
          stem: pillar.stem,
          element: getElementName(0),
          generated: getElementName(1),
          controlled: getElementName(2),
          controller: getElementName(3),
          generator: getElementName(4),
        })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  hiddenStems: {alignItems: 'stretch'},
  hiddenStem: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  activeHiddenStem: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
  },
}));
