import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinParts} from '../../locales/formatters';
import {RADII, SPACING} from '../../theme/metrics';
import Touchable from '../controls/touchable';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';
import CharacterTile, {CaptionedTile} from './character_tile';

/** A null `tenGod` marks the day master. */
export function TenGodCell({tenGod}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = tenGod ? t(`terms.tenGod.${tenGod}`) : t('terms.dayMaster');
  return (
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

export function HiddenStemsCell({pillar}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stems = pillar.hiddenStems.map(part => part.stem);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('board.hiddenStemsLabel', {
        stems: joinParts(t, stems),
        activeStem: pillar.activeHiddenStem,
      })}
      style={styles.hiddenStems}>
      {stems.map(stem =>
        stem === pillar.activeHiddenStem ? (
          <CharacterTile key={stem} character={stem} size={24} />
        ) : (
          <AppText
            key={stem}
            variant="footnote"
            color="textSecondary"
            isSerif
            allowFontScaling={false}>
            {stem}
          </AppText>
        ),
      )}
    </Row>
  );
}

export function LifeStageCell({pillar}) {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" align="center" isCompact>
      {t(`terms.lifeStage.${pillar.lifeStage}`)}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  dayMaster: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
  tiles: {gap: 6},
  hiddenStems: {gap: 1},
}));
