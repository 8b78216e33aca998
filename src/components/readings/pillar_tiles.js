import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../app_context';
import CharacterTile from '../chart/character_tile';
import Row from '../layout/row';
import AppText from '../text/app_text';

const TILE_SIZE = 32;

/** In English, the names of a pillar's two characters, one on each line. */
export function PillarCaption({pillar: {stem, branch}}) {
  const {t} = useTranslation();
  return (
    useLanguage() === 'en' && (
      <AppText
        variant="micro"
        color="textSecondary"
        align="center"
        allowFontScaling={false}>
        {`${t(`terms.character.${stem}`)}\n${t(`terms.character.${branch}`)}`}
      </AppText>
    )
  );
}

/** The stem and branch of `pillar` side by side, for a list row. */
export default function PillarTiles({pillar}) {
  return (
    <View style={styles.pillar}>
      <Row gap="xs">
        <CharacterTile character={pillar.stem} size={TILE_SIZE} />
        <CharacterTile character={pillar.branch} size={TILE_SIZE} />
      </Row>
      <PillarCaption pillar={pillar} />
    </View>
  );
}

const styles = StyleSheet.create({pillar: {alignItems: 'center', gap: 2}});
