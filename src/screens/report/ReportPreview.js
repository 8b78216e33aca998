import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useNativeComponents} from '../../components/app_context';
import Button from '../../components/controls/button';
import Row from '../../components/layout/row';
import ScrollPage from '../../components/layout/scroll_page';
import EmptyState from '../../components/status/empty_state';
import PaidFeature from '../../components/subscription/paid_feature';
import AppText from '../../components/text/app_text';
import Badge from '../../components/text/badge';
import {createThemedStyles, useColors} from '../../components/themed_styles';
import {classifyReportError} from '../../stores/report_errors';
import {SPACING} from '../../theme/metrics';
import ExportBar from './export_bar';
import withWorkspace from './with_workspace';

/** Prints once when it mounts: replacing a PDF view that is still drawing can crash Android. */
function PreviewPages({report, onFailure}) {
  const {t} = useTranslation();
  const {PdfView} = useNativeComponents();
  const colors = useColors();
  const styles = useStyles();
  const [path, setPath] = useState(null);
  const [page, setPage] = useState(null);
  const handleViewError = useCallback(
    () => onFailure('viewFailed'),
    [onFailure],
  );

  useEffect(() => {
    report
      .createPreview(t)
      .then(setPath, error => onFailure(classifyReportError(error)));
  }, [t, report, onFailure]);

  if (!path) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText role="status" color="textSecondary" align="center">
          {t('reportBuilder.preview.loading')}
        </AppText>
      </View>
    );
  }
  return (
    <View
      role="document"
      aria-label={t('reportBuilder.preview.title')}
      style={styles.pages}>
      <PdfView
        path={path}
        onPageChange={setPage}
        onError={handleViewError}
        style={styles.pages}
      />
      {page && (
        <View style={styles.pageIndicator}>
          <Badge tone="accent" label={t('reportBuilder.preview.page', page)} />
        </View>
      )}
    </View>
  );
}

/** Shows the PDF as it would be exported. Exporting does not wait for it. */
function ReportPreview({navigation, workspace: {report}}) {
  const {t} = useTranslation();
  const [failure, setFailure] = useState(null);
  return (
    <PaidFeature feature="report">
      {failure ? (
        <ScrollPage>
          <EmptyState
            icon="warning"
            title={t('reportBuilder.preview.failed')}
            message={t(`reportBuilder.errors.${failure}`)}>
            <Row justify="center" canWrap>
              {failure === 'logoUnreadable' && (
                <Button
                  variant="secondary"
                  label={t('reportBuilder.openBranding')}
                  onPress={() => navigation.navigate('Branding')}
                />
              )}
              <Button
                variant="secondary"
                label={t('common.retry')}
                onPress={() => setFailure(null)}
              />
            </Row>
          </EmptyState>
        </ScrollPage>
      ) : (
        <PreviewPages report={report} onFailure={setFailure} />
      )}
      <ExportBar report={report} />
    </PaidFeature>
  );
}

export default withWorkspace(ReportPreview);

const useStyles = createThemedStyles(colors => ({
  progress: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  pages: {flex: 1, backgroundColor: colors.surfaceMuted},
  pageIndicator: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
}));
