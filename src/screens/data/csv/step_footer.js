import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/controls/button';
import PageFooter from '../../../components/layout/page_footer';
import ProgressBar from '../../../components/status/progress_bar';
import {BUTTON_HEIGHT} from '../../../theme/metrics';

/** The main button of a step, below `children`. While `importer` works, progress replaces it. */
export default observer(function StepFooter({
  importer,
  children,
  ...buttonProps
}) {
  const {t} = useTranslation();
  return (
    <PageFooter>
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
    </PageFooter>
  );
});

const styles = StyleSheet.create({
  progress: {minHeight: BUTTON_HEIGHT, justifyContent: 'center'},
});
