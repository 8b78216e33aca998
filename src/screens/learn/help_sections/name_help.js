import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {corrections} from '../../../data/kanji_strokes.json';
import {MAX_GRID_NUMBER, WRAP_STEP} from '../../../name_analysis/grids';
import {Paragraph} from './help_card';

export function NameStrokesHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>{t('help.nameStrokes.counting')}</Paragraph>
      <Paragraph>
        {t('help.nameStrokes.grids', {
          maxNumber: MAX_GRID_NUMBER,
          wrapStep: WRAP_STEP,
        })}
      </Paragraph>
      <Paragraph>{t('help.nameStrokes.unlisted')}</Paragraph>
      <Paragraph>{t('help.nameStrokes.corrections')}</Paragraph>
      <Row gap="md" canWrap>
        {Object.entries(corrections).map(([character, strokeCount]) => (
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
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({correction: {minWidth: 42}});
