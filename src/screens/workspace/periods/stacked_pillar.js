import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../components/app_context';
import CharacterTile, {
  MISSING_VALUE,
} from '../../../components/chart/character_tile';
import AppText from '../../../components/text/app_text';
import {describeStemRole} from '../../../readings/stem_role';
import {TEXT_VARIANTS} from '../../../theme/typography';

const TILE_SIZE = 32;

/** English text in a narrow column: a word to a line, in the height of `lineCount` lines. */
function ColumnText({text, color, lineCount}) {
  return (
    <AppText
      variant="micro"
      color={color}
      align="center"
      allowFontScaling={false}
      style={{minHeight: lineCount * TEXT_VARIANTS.micro.lineHeight}}>
      {text?.replace(' ', '\n')}
    </AppText>
  );
}

/** The stem of `pillar` over its branch and ten god. A null `pillar` shows dashes. */
export default function StackedPillar({pillar}) {
  const {t} = useTranslation();
  const isEnglish = useLanguage() === 'en';
  const stemRole = pillar ? describeStemRole(t, pillar) : MISSING_VALUE;
  const renderCharacter = (character, captionLineCount) => (
    <>
      <CharacterTile character={character} size={TILE_SIZE} />
      {isEnglish && (
        <ColumnText
          text={character && t(`terms.character.${character}`)}
          color="textSecondary"
          lineCount={captionLineCount}
        />
      )}
    </>
  );
  return (
    <View style={styles.pillar}>
      {renderCharacter(pillar?.stem, 2)}
      {renderCharacter(pillar?.branch, 1)}
      {isEnglish ? (
        <ColumnText text={stemRole} lineCount={2} />
      ) : (
        <AppText variant="caption" isCompact>
          {stemRole}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({pillar: {alignItems: 'center', gap: 3}});
