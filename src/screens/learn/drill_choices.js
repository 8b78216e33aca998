import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import AppText from '../../components/text/app_text';
import {createThemedStyles} from '../../components/themed_styles';
import {joinParts} from '../../locales/formatters';
import {RADII, SPACING} from '../../theme/metrics';

const RESULTS = {
  correct: {
    color: 'accent',
    icon: 'checkCircle',
    textKey: 'drill.correctChoice',
  },
  incorrect: {color: 'danger', icon: 'clear', textKey: 'drill.incorrectChoice'},
  unselected: {color: 'textSecondary'},
};

function getResult(choice, answer, selectedChoice) {
  if (choice === answer) {
    return 'correct';
  }
  return choice === selectedChoice ? 'incorrect' : 'unselected';
}

function GradedChoice({label, result}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {color, icon, textKey} = RESULTS[result];
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts(t, [label, textKey && t(textKey)])}
      style={[styles.choice, styles[result]]}>
      <AppText
        variant="large"
        color={color}
        isBold={result === 'correct'}
        style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} color={color} />}
    </View>
  );
}

/** The choices of `question`: buttons while `selectedChoice` is null, and graded after that. */
export default function DrillChoices({
  question,
  selectedChoice,
  formatChoice,
  onSelectChoice,
}) {
  const styles = useStyles();
  return (
    <View style={styles.choices}>
      {question.choices.map(choice =>
        selectedChoice === null ? (
          <Touchable
            key={choice}
            testID="drill-choice"
            aria-label={formatChoice(choice)}
            onPress={() => onSelectChoice(choice)}
            style={styles.choice}>
            <AppText variant="large" style={styles.label}>
              {formatChoice(choice)}
            </AppText>
          </Touchable>
        ) : (
          <GradedChoice
            key={choice}
            label={formatChoice(choice)}
            result={getResult(choice, question.answer, selectedChoice)}
          />
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  choices: {gap: SPACING.sm},
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  correct: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  incorrect: {borderColor: colors.danger, backgroundColor: colors.dangerTint},
  label: {flex: 1},
}));
