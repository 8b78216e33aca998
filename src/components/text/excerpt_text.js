import {createThemedStyles} from '../themed_styles';
import AppText from './app_text';

/** Shows an `excerpt` from findExcerpt with its match marked. */
export default function ExcerptText({excerpt, ...textProps}) {
  const styles = useStyles();
  return (
    <AppText variant="footnote" color="textSecondary" {...textProps}>
      {excerpt.before}
      <AppText variant={null} color="accent" isBold style={styles.match}>
        {excerpt.match}
      </AppText>
      {excerpt.after}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {backgroundColor: colors.accentTint},
}));
