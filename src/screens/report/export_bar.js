import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import PageFooter, {FooterButton} from '../../components/layout/page_footer';
import Row from '../../components/layout/row';
import Banner from '../../components/status/banner';
import useReportExport from './use_report_export';

/** The export buttons at the foot of a screen, under the reason for a failure. */
export default observer(function ExportBar({report}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activeFormat, failure, exportReport} = useReportExport(report);
  const hasSections = report.sections.length > 0;

  const renderButton = (format, variant) => (
    <FooterButton
      variant={variant}
      label={t(`reportBuilder.export.${format}`)}
      isBusy={activeFormat === format}
      disabled={!hasSections || activeFormat !== null}
      onPress={() => exportReport(format)}
    />
  );

  return (
    <PageFooter>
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
    </PageFooter>
  );
});
