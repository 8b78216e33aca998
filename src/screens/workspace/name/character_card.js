import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {useColors} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {getStrokePolarity} from '../../../name_analysis/arrangements';
import {NAME_PARTS} from '../../../name_analysis/characters';
import {RADII, SPACING} from '../../../theme/metrics';
import PolarityMark from './polarity_mark';

export function NameGlyph({char}) {
  return (
    <AppText
      variant={null}
      isSerif
      allowFontScaling={false}
      style={styles.glyph}>
      {char}
    </AppText>
  );
}

function getChipColors({strokes, isOverridden}) {
  if (strokes === null) {
    return {background: 'warningTint', content: 'warning'};
  }
  return isOverridden
    ? {background: 'accent', content: 'onAccent'}
    : {background: 'accentTint', content: 'accent'};
}

function CharacterButton({character, onPress}) {
  const {t} = useTranslation();
  const colors = useColors();
  const {char, strokes, isOverridden} = character;
  const isCounted = strokes !== null;
  const polarity = isCounted ? getStrokePolarity(strokes) : null;
  const {background, content} = getChipColors(character);
  return (
    <Touchable
      aria-label={joinParts(t, [
        char,
        isCounted
          ? t('name.strokes', {count: strokes})
          : t('name.unknownStrokes'),
        isCounted && t(`terms.polarity.${polarity}`),
        isOverridden && t('name.overridden'),
      ])}
      accessibilityHint={t('name.editHint')}
      onPress={onPress}
      style={styles.character}>
      <Row gap="xs">
        {isCounted && <PolarityMark polarity={polarity} size={10} />}
        <AppText variant="caption" color="textSecondary" isCompact>
          {isCounted ? t(`terms.polarity.${polarity}`) : ' '}
        </AppText>
      </Row>
      <NameGlyph char={char} />
      <Row
        gap="xs"
        style={[styles.chip, {backgroundColor: colors[background]}]}>
        <AppText variant="footnote" color={content} isBold isCompact>
          {isCounted ? t('name.shortStrokes', {strokes}) : '?'}
        </AppText>
        <Icon name="edit" size={12} color={content} />
      </Row>
      {isOverridden && (
        <AppText variant="caption" color="textSecondary" isCompact>
          {t('name.overridden')}
        </AppText>
      )}
    </Touchable>
  );
}

/** The counted `characters`. The given name moves to its own line when both do not fit on one. */
export default function CharacterCard({characters, onEditCharacter}) {
  return (
    <Card style={styles.card}>
      {NAME_PARTS.map(part => {
        const partCharacters = characters.filter(
          character => character.part === part,
        );
        return (
          <View
            key={part}
            style={[styles.part, {flexGrow: partCharacters.length}]}>
            {partCharacters.map((character, index) => (
              <CharacterButton
                key={index}
                character={character}
                onPress={() => onEditCharacter(character)}
              />
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: SPACING.sm,
  },
  part: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: SPACING.md,
  },
  character: {minWidth: 66, alignItems: 'center', gap: 2},
  glyph: {fontSize: 44, lineHeight: 56, includeFontPadding: false},
  chip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
