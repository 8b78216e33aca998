import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {advanceElement, getElement, getPolarity} from '../../../bazi/elements';
import {getTenGod} from '../../../bazi/ten_gods';
import CharacterTile, {
  CaptionedTile,
} from '../../../components/chart/character_tile';
import ElementDiagram from '../../../components/chart/element_diagram';
import TermButton from '../../../components/glossary/term_button';
import Card, {Divider} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../../theme/metrics';

/** `type` is 'stem' or 'branch'. */
function PillarCharacter({type, character}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const typeName = t(`board.rows.${type}`);
  const description = t(`board.detail.${type}Description`, {
    name: t(`terms.character.${character}`),
    polarity: t(`terms.polarity.${getPolarity(character)}`),
    element: t(`terms.element.${getElement(character)}`),
  });
  return (
    <TermButton
      termId={`${type}.${character}`}
      aria-label={joinParts(t, [`${typeName} ${character}`, description])}
      style={styles.character}>
      <CharacterTile character={character} size={36} />
      <View style={styles.characterText}>
        <AppText variant="caption" color="textSecondary" isCompact>
          {typeName}
        </AppText>
        <AppText variant="footnote" isBold isCompact>
          {description}
        </AppText>
      </View>
    </TermButton>
  );
}

function HiddenStem({part, dayMaster, isActive, showsDayRange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tenGod = t(`terms.tenGod.${getTenGod(dayMaster, part.stem)}`);
  const role = t(`terms.hiddenStemRole.${part.role}`);
  const rangeKey =
    part.role === 'main'
      ? 'board.detail.openDayRange'
      : 'board.detail.dayRange';
  const caption = showsDayRange
    ? t(rangeKey, {role, firstDay: part.firstDay, lastDay: part.lastDay})
    : role;
  return (
    <TermButton
      termId={`stem.${part.stem}`}
      aria-label={joinParts(t, [
        part.stem,
        tenGod,
        caption,
        isActive && t('board.detail.active'),
      ])}
      style={[styles.hiddenStem, isActive && styles.activeHiddenStem]}>
      <CaptionedTile character={part.stem} size={36} />
      <AppText variant="footnote" align="center" isBold isCompact>
        {tenGod}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" isCompact>
        {caption}
      </AppText>
    </TermButton>
  );
}

/** The characters and hidden stems of `pillar`, and the place of its stem among the five elements. */
export default function PillarDetail({chart, pillar}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const element = getElement(pillar.stem);
  // A branch with one hidden stem is read alike on every day of the term.
  const dependsOnDayCount = pillar.hiddenStems.length > 1;
  const getElementName = stepCount =>
    t(`terms.element.${advanceElement(element, stepCount)}`);
  return (
    <Card>
      <Row>
        <PillarCharacter type="stem" character={pillar.stem} />
        <PillarCharacter type="branch" character={pillar.branch} />
      </Row>
      <Divider />
      <SectionHeading
        title={t('board.detail.title', {
          pillar: t(`terms.pillar.${pillar.position}`),
          characters: pillar.stem + pillar.branch,
        })}
        note={
          dependsOnDayCount &&
          t('board.detail.dayCount', {dayCount: chart.termDayCount})
        }
      />
      <Row gap="xs" style={styles.hiddenStems}>
        {pillar.hiddenStems.map(part => (
          <HiddenStem
            key={part.role}
            part={part}
            dayMaster={chart.dayMaster}
            isActive={part.stem === pillar.activeHiddenStem}
            showsDayRange={dependsOnDayCount}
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
  character: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  characterText: {flex: 1},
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
