import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CharacterTile from '../../components/chart/character_tile';
import LabeledTile from '../../components/chart/labeled_tile';
import Card from '../../components/layout/card';
import Row from '../../components/layout/row';
import AppText from '../../components/text/app_text';
import {createThemedStyles} from '../../components/themed_styles';
import {
  formatBirthDateTime,
  formatPlaceName,
  joinParts,
} from '../../locales/formatters';
import {RADII, SPACING} from '../../theme/metrics';

const TILE_SIZE = 64;

/** `hidesElement` omits the colour and the caption, either of which would reveal the element. */
function Subject({subject: {position, source, character}, hidesElement}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`trace.source.${source}.${position}`);
  const caption = hidesElement ? null : t(`terms.character.${character}`);
  return (
    <View
      accessible
      role="img"
      aria-label={joinParts(t, [`${label} ${character}`, caption])}
      style={styles.subject}>
      <LabeledTile label={label} caption={caption ?? '?'}>
        {hidesElement ? (
          <View style={styles.neutralTile}>
            <AppText
              variant={null}
              align="center"
              isSerif
              allowFontScaling={false}
              style={styles.neutralCharacter}>
              {character}
            </AppText>
          </View>
        ) : (
          <CharacterTile character={character} size={TILE_SIZE} />
        )}
      </LabeledTile>
    </View>
  );
}

/** The `prompt`, the characters that it asks about, and the birth whose chart they come from. */
export default function DrillQuestion({question, prompt, isAnswered}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {kind, birth, subjects} = question;
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="caption" color="textSecondary" align="center">
          {joinParts(t, [
            formatBirthDateTime(t, birth),
            formatPlaceName(t, birth.prefectureCode),
          ])}
        </AppText>
        <AppText variant="title" align="center" role="heading">
          {prompt}
        </AppText>
      </View>
      <Row gap="lg" justify="center" style={styles.subjects}>
        {subjects.map(subject => (
          <Subject
            key={`${subject.position}.${subject.source}`}
            subject={subject}
            hidesElement={kind === 'elementPolarity' && !isAnswered}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.sm, paddingVertical: SPACING.md},
  subjects: {alignItems: 'flex-start'},
  subject: {flexShrink: 1, width: 112},
  neutralTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  neutralCharacter: {fontSize: 38, lineHeight: 58, includeFontPadding: false},
}));
