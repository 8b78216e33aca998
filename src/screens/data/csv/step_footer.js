import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/controls/button';
import usePagePadding from '../../../components/layout/use_page_padding';
import ProgressBar from '../../../components/status/progress_bar';
import {createThemedStyles} from '../../../components/themed_styles';
import {BUTTON_HEIGHT, SPACING} from '../../../theme/metrics';

/** The main button of a step, below `children`. While `importer` works, progress replaces it. */
export default observer(function StepFooter({
  importer,
  children,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pagePadding = usePagePadding();
  return (
    <View style={[styles.footer, pagePadding]}>
      {children}
      {importer.activity ? (
        <View style={styles.progress}>
          <ProgressBar
            label={t(`csv.activities.${importer.activity}`)}
            fraction={importer.progress}
          />
        </View>
      ) : (
        <Button {...buttonProps} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  progress: {minHeight: BUTTON_HEIGHT, justifyContent: 'center'},
}));
