import {Children} from 'react';
import {StyleSheet, Text} from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  SERIF_STYLE,
  TEXT_VARIANTS,
} from '../../theme/typography';
import {useLanguage} from '../app_context';
import {useColors} from '../themed_styles';

// Kana, kanji, and the surrogate pairs of supplementary kanji and variation selectors.
const JAPANESE_RUN_PATTERN =
  /([\u3001-\u9FFF\uF900-\uFAFF]+(?:\uDB40[\uDD00-\uDDEF])?|[\uD840-\uD87F][\uDC00-\uDFFF])/;

/** Without a Japanese device language, the system font draws Chinese glyph shapes. */
function applyJapaneseFont(child) {
  if (typeof child !== 'string') {
    return child;
  }
  // Splitting on a capturing group puts the captured runs at the odd indexes.
  return child.split(JAPANESE_RUN_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.serif}>
        {part}
      </Text>
    ),
  );
}

/**
 * All text of the app. `variant` is a key of TEXT_VARIANTS, or null to inherit from enclosing
 * text. `color` is a colour token. `isCompact` limits how far the system text size enlarges it.
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  isBold = false,
  isSerif = false,
  isCompact = false,
  style,
  children,
  ...textProps
}) {
  const colors = useColors();
  const language = useLanguage();
  const hasJapaneseFont =
    language === 'ja' || isSerif || Boolean(TEXT_VARIANTS[variant]?.fontFamily);
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      style={[
        styles[variant],
        isBold && styles.bold,
        isSerif && styles.serif,
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}>
      {hasJapaneseFont ? children : Children.map(children, applyJapaneseFont)}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  bold: {fontWeight: '600'},
  serif: SERIF_STYLE,
});
