import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getElement} from '../../bazi/elements';
import {SPACING} from '../../theme/metrics';
import {useLanguage} from '../app_context';
import AppText from '../text/app_text';
import {createThemedStyles, useColors} from '../themed_styles';

export const MISSING_VALUE = '—';

const FONT_SIZE_RATIO = 0.6;
// The font sets kanji slightly below the middle of a line, so the line is shorter than the tile.
const LINE_HEIGHT_RATIO = 0.94;
const RADIUS_RATIO = 0.22;
const RING_OFFSET = 4;

/** A stem or branch on its element's tint. A null `character` shows a dash. */
export default function CharacterTile({character, size, isSelected = false}) {
  const colors = useColors();
  const styles = useStyles();
  const element = character && getElement(character);
  const borderRadius = size * RADIUS_RATIO;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: element
            ? colors[`${element}Tint`]
            : colors.surfaceMuted,
        },
      ]}>
      <AppText
        variant={null}
        color={element ?? 'textSecondary'}
        isSerif
        allowFontScaling={false}
        style={[
          styles.character,
          {
            fontSize: size * FONT_SIZE_RATIO,
            lineHeight: size * LINE_HEIGHT_RATIO,
          },
        ]}>
        {character ?? MISSING_VALUE}
      </AppText>
      {isSelected && (
        <View
          style={[styles.ring, {borderRadius: borderRadius + RING_OFFSET}]}
        />
      )}
    </View>
  );
}

/** A CharacterTile that in English has the character's name beneath, such as "Yang Water". */
export function CaptionedTile(tileProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const {character} = tileProps;
  return (
    <View style={styles.captioned}>
      <CharacterTile {...tileProps} />
      {language === 'en' && (
        <AppText
          variant="micro"
          color="textSecondary"
          align="center"
          allowFontScaling={false}>
          {character ? t(`terms.character.${character}`) : ' '}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {alignItems: 'center'},
  character: {includeFontPadding: false},
  ring: {
    position: 'absolute',
    top: -RING_OFFSET,
    right: -RING_OFFSET,
    bottom: -RING_OFFSET,
    left: -RING_OFFSET,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  captioned: {alignItems: 'center', gap: SPACING.xs},
}));
