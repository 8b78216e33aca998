import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../components/app_context';
import Button from '../../components/controls/button';
import useExportDestination from '../../components/hooks/use_export_destination';
import Row from '../../components/layout/row';
import usePagePadding from '../../components/layout/use_page_padding';
import Banner from '../../components/status/banner';
import {createThemedStyles} from '../../components/themed_styles';
import {classifyReportError} from '../../stores/models/Report';
import {SPACING} from '../../theme/metrics';

function useReportExport(report) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {toast} = useServices();
  const chooseDestination = useExportDestination();
  const [activeFormat, setActiveFormat] = useState(null);
  const [failure, setFailure] = useState(null);
  // A second tap can arrive before the buttons render as disabled.
  const isExportingRef = useRef(false);

  useEffect(
    () => navigation.addListener('blur', () => setFailure(null)),
    [navigation],
  );

  function showFailure(reason) {
    // The user may have left while the file was being written.
    if (navigation.isFocused()) {
      setFailure(reason);
    } else {
      toast.showMessage(t(`reportBuilder.errors.${reason}`));
    }
  }

  async function exportReport(format) {
    const destination = await chooseDestination();
    if (!destination || isExportingRef.current) {
      return;
    }
    isExportingRef.current = true;
    setActiveFormat(format);
    setFailure(null);
    try {
      const result = await report.exportReport(t, {format, destination});
      if (destination === 'save' && result === 'completed') {
        toast.showMessage(t('reportBuilder.saved'));
      }
    } catch (error) {
      showFailure(classifyReportError(error));
    }
    isExportingRef.current = false;
    setActiveFormat(null);
  }

  return {activeFormat, failure, exportReport};
}

/** The export buttons at the foot of a screen, under the reason for a failure. */
export default observer(function ExportBar({report}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const pagePadding = usePagePadding();
  const {activeFormat, failure, exportReport} = useReportExport(report);
  const hasSections = report.sections.length > 0;

  const renderButton = (format, variant) => (
    <Button
      variant={variant}
      label={t(`reportBuilder.export.${format}`)}
      isBusy={activeFormat === format}
      disabled={!hasSections || activeFormat !== null}
      onPress={() => exportReport(format)}
      style={styles.button}
    />
  );

  return (
    <View style={[styles.bar, pagePadding]}>
      {!hasSections && (
        <Banner tone="info" message={t('reportBuilder.noSections')} />
      )}
      {failure && (
        <Banner
          tone="error"
          message={t(`reportBuilder.errors.${failure}`)}
          actionLabel={t('reportBuilder.openBranding')}
          onAction={
            failure === 'logoUnreadable'
              ? () => navigation.navigate('Branding')
              : null
          }
        />
      )}
      <Row canWrap>
        {renderButton('text', 'secondary')}
        {renderButton('pdf', 'primary')}
      </Row>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm},
}));
