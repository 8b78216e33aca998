import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/layout/card';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {RADII, SPACING} from '../../../theme/metrics';

/** One `section` of describeCompatibility: each passage above the facts that selected it. */
export default function SummarySection({section}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <SectionHeading title={section.title} />
      {section.passages.map(({text, basis}) => (
        <View key={text} style={styles.passage}>
          <AppText variant="reading">{text}</AppText>
          <View accessible style={styles.basis}>
            <AppText variant="caption" color="accent" isBold>
              {t('compatibility.basis.label')}
            </AppText>
            {basis.map(line => (
              <AppText key={line} variant="footnote" color="textSecondary">
                {line}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  passage: {gap: SPACING.sm},
  basis: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
