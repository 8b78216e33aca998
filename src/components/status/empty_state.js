import {View} from 'react-native';
import {RADII, SPACING} from '../../theme/metrics';
import Icon from '../icon';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';

/** Says why there is nothing to show, under an `icon` or `illustration`. `children` are actions. */
export default function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconBackground}>
          <Icon name={icon} size={28} color="accent" />
        </View>
      )}
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  iconBackground: {
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
}));
