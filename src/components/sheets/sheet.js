import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme/metrics';
import IconButton from '../controls/icon_button';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';

// Dark enough to show the sheet's edge in the dark theme.
const BACKDROP_OPACITY = 0.55;
// The backdrop has no label, and screen readers have the close button.
const BACKDROP_PROPS = {accessible: false, importantForAccessibility: 'no'};

/**
 * A bottom sheet with a title and a close button, and a back button when `onBack` is given. Open
 * it with `ref.current.show()`. ActionSheet applies the bottom safe-area inset.
 */
export default function Sheet({ref, title, onBack, children, ...sheetProps}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const closeSheet = () => ref.current.hide();
  return (
    <ActionSheet
      ref={ref}
      safeAreaInsets={insets}
      testIDs={{modal: 'sheet', backdrop: 'sheet-backdrop'}}
      backdropProps={BACKDROP_PROPS}
      defaultOverlayOpacity={BACKDROP_OPACITY}
      containerStyle={styles.container}
      {...sheetProps}>
      <View onAccessibilityEscape={closeSheet} style={styles.content}>
        <Row gap={null} style={[styles.header, !onBack && styles.inset]}>
          {onBack && (
            <IconButton icon="back" label={t('common.back')} onPress={onBack} />
          )}
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.close')}
            onPress={closeSheet}
          />
        </Row>
        {children}
      </View>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
  },
  content: {flexShrink: 1},
  header: {padding: SPACING.sm},
  inset: {paddingLeft: SPACING.lg},
  title: {flex: 1},
}));
