import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import kanjiStrokes from '../../../data/kanji_strokes.json';
import {MAX_GRID_NUMBER} from '../../../name_analysis/grids';
import {Paragraph} from './help_card';

// Metro defers a named import until its first use, but not a default import. Exporting by name
// keeps the stroke table from loading at launch.
export function NameStrokesHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>{t('help.nameStrokes.counting')}</Paragraph>
      <Paragraph>
        {t('help.nameStrokes.grids', {maxNumber: MAX_GRID_NUMBER})}
      </Paragraph>
      <Paragraph>{t('help.nameStrokes.unlisted')}</Paragraph>
      <Paragraph>{t('help.nameStrokes.corrections')}</Paragraph>
      <Row gap="md" canWrap>
        {Object.entries(kanjiStrokes.corrections).map(
          ([character, strokeCount]) => (
            <Row
              key={character}
              gap="xs"
              accessible
              role="group"
              aria-label={t('help.nameStrokes.correction', {
                character,
                strokeCount,
              })}
              style={styles.correction}>
              <AppText variant="title">{character}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {strokeCount}
              </AppText>
            </Row>
          ),
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({correction: {minWidth: 42}});
