import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import TextButton from '../../components/controls/text_button';
import ScrollPage from '../../components/layout/scroll_page';
import PaidFeature from '../../components/subscription/paid_feature';
import {SPACING} from '../../theme/metrics';
import ExportBar from './export_bar';
import ReviewBanner from './review_banner';
import SectionChecklist from './section_checklist';
import withWorkspace from './with_workspace';
import WordingSection from './wording_section';

/** Chooses what goes into a client's report, and exports it. */
const ReportBuilder = observer(function ReportBuilder({navigation, workspace}) {
  const {t} = useTranslation();
  const {subscription} = useStore();
  const {clientId, report} = workspace;
  const canPreview =
    subscription.canUse('report') && report.sections.length > 0;

  // Notes are private, so each visit must choose them anew.
  useEffect(() => () => report.excludeNotes(), [report]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <TextButton
          variant="body"
          label={t('reportBuilder.preview.title')}
          isBold
          disabled={!canPreview}
          onPress={() => navigation.navigate('ReportPreview', {clientId})}
        />
      ),
    });
  }, [t, navigation, clientId, canPreview]);

  return (
    <PaidFeature feature="report">
      <ScrollPage contentStyle={styles.content}>
        <ReviewBanner
          wording={report.wording}
          onReview={() => navigation.navigate('ReportTopics', {clientId})}
        />
        <SectionChecklist workspace={workspace} />
        <WordingSection workspace={workspace} />
      </ScrollPage>
      <ExportBar report={report} />
    </PaidFeature>
  );
});

export default withWorkspace(ReportBuilder);

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, paddingBottom: SPACING.lg},
});
