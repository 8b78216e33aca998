import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import ScrollPage from '../../components/layout/scroll_page';
import EmptyState from '../../components/status/empty_state';
import ProgressBar from '../../components/status/progress_bar';
import PaidFeature from '../../components/subscription/paid_feature';
import {formatCount} from '../../locales/formatters';
import BackupExportCard from './backup_export_card';
import {describeFailure} from './backup_text';
import CompletionPage from './completion_page';
import RestoreCard from './restore_card';
import RestoreReview from './restore_review';
import useNavigationLock from './use_navigation_lock';

export default observer(function Backup() {
  const {t} = useTranslation();
  const {backup, clients} = useStore();
  const {restore} = backup;
  const [restoreResult, setRestoreResult] = useState(null);
  const errorMessage =
    restoreResult?.status === 'failed'
      ? describeFailure(t, restoreResult)
      : null;
  const isWorking =
    backup.progress !== null ||
    ['validating', 'restoring'].includes(restore.status);

  useNavigationLock(isWorking);
  useEffect(() => () => restore.discardCandidate(), [restore]);

  async function runRestoreStep(runStep) {
    setRestoreResult(null);
    setRestoreResult(await runStep());
  }

  if (restore.status === 'restoring') {
    return (
      <ScrollPage>
        <EmptyState
          icon="import"
          title={t('backup.restoring.title')}
          message={t('backup.restoring.message')}>
          <ProgressBar
            label={t('backup.restoring.progress')}
            fraction={restore.progress}
          />
        </EmptyState>
      </ScrollPage>
    );
  }
  if (restore.status === 'confirming') {
    return (
      <PaidFeature feature="restore">
        <RestoreReview
          candidate={restore.candidate}
          errorMessage={errorMessage}
          onConfirm={() => runRestoreStep(restore.replaceData)}
          onCancel={() => runRestoreStep(restore.discardCandidate)}
        />
      </PaidFeature>
    );
  }
  if (restoreResult?.status === 'completed') {
    return (
      <CompletionPage
        title={t('backup.restored.title')}
        message={formatCount(t, 'backup.restored.message', clients.count)}
      />
    );
  }
  return (
    <ScrollPage>
      <PaidFeature feature="backup" isInline>
        <BackupExportCard />
      </PaidFeature>
      <PaidFeature feature="restore" isInline>
        <RestoreCard
          errorMessage={errorMessage}
          onPickFile={() => runRestoreStep(restore.pickFile)}
        />
      </PaidFeature>
    </ScrollPage>
  );
});
