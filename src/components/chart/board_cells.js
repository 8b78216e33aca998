import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinParts} from '../../locales/formatters';
import {RADII, SPACING} from '../../theme/metrics';
import Touchable from '../controls/touchable';
import TermButton from '../glossary/term_button';
import Row from '../layout/row';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import {createThemedStyles} from '../themed_styles';
import CharacterTile, {CaptionedTile} from './character_tile';

// Shares of the pillar's tile size, so that three hidden stems are narrower than the tile above.
const ACTIVE_STEM_SIZE_RATIO = 0.42;
const INACTIVE_STEM_SIZE_RATIO = 0.23;

/** A TermButton that fills its cell. Cells touch, so a hit slop would take a neighbour's taps. */
export function TermCell(buttonProps) {
  const styles = useStyles();
  return <TermButton style={styles.termCell} {...buttonProps} />;
}

/** A null `tenGod` marks the day master. */
export function TenGodCell({tenGod}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = tenGod ? t(`terms.tenGod.${tenGod}`) : t('terms.dayMaster');
  return (
    <TermCell
      termId={tenGod ? `tenGod.${tenGod}` : 'dayMaster'}
      aria-label={name}>
      <View style={!tenGod && styles.dayMaster}>
        <AppText
          variant="caption"
          color={tenGod ? 'text' : 'accent'}
          align="center"
          isBold
          isCompact>
          {name.replace(' ', '\n')}
        </AppText>
      </View>
    </TermCell>
  );
}

export function PillarCell({pillar, tileSize, isExpanded, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!pillar) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('board.unknownHour')}
        style={styles.tiles}>
        <CaptionedTile character={null} size={tileSize} />
        <CaptionedTile character={null} size={tileSize} />
      </View>
    );
  }
  const {position, stem, branch} = pillar;
  return (
    <Touchable
      aria-label={joinParts(t, [
        `${t(`terms.pillar.${position}`)} ${stem}${branch}`,
        t(`terms.character.${stem}`),
        t(`terms.character.${branch}`),
      ])}
      aria-expanded={isExpanded}
      accessibilityHint={t('board.pillarHint')}
      onPress={onPress}
      style={styles.tiles}>
      <CaptionedTile character={stem} size={tileSize} isSelected={isExpanded} />
      <CaptionedTile character={branch} size={tileSize} />
    </Touchable>
  );
}

export function HiddenStemsCell({pillar, tileSize}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stems = pillar.hiddenStems.map(part => part.stem);
  return (
    <TermCell
      termId={`stem.${pillar.activeHiddenStem}`}
      aria-label={t('board.hiddenStemsLabel', {
        stems: joinParts(t, stems),
        activeStem: pillar.activeHiddenStem,
      })}>
      <Row style={styles.hiddenStems}>
        {stems.map(stem =>
          stem === pillar.activeHiddenStem ? (
            <CharacterTile
              key={stem}
              character={stem}
              size={Math.round(tileSize * ACTIVE_STEM_SIZE_RATIO)}
            />
          ) : (
            <AppText
              key={stem}
              variant="footnote"
              color="textSecondary"
              isSerif
              allowFontScaling={false}
              style={{
                fontSize: Math.floor(tileSize * INACTIVE_STEM_SIZE_RATIO),
              }}>
              {stem}
            </AppText>
          ),
        )}
      </Row>
    </TermCell>
  );
}

export function LifeStageCell({pillar}) {
  const {t} = useTranslation();
  return (
    <TermCell termId={`lifeStage.${pillar.lifeStage}`}>
      <AppText variant="caption" align="center" isCompact>
        {t(`terms.lifeStage.${pillar.lifeStage}`)}
      </AppText>
    </TermCell>
  );
}

export function VoidCell() {
  const {t} = useTranslation();
  return (
    <TermCell termId="voidBranches">
      <Badge label={t('terms.void')} />
    </TermCell>
  );
}

const useStyles = createThemedStyles(colors => ({
  termCell: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  dayMaster: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
  tiles: {gap: 6, paddingVertical: SPACING.xs},
  hiddenStems: {gap: 1},
}));
