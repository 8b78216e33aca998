import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../../components/app_context';
import Button from '../../components/controls/button';
import useChangeAnnouncement from '../../components/hooks/use_change_announcement';
import ScrollPage from '../../components/layout/scroll_page';
import EmptyState from '../../components/status/empty_state';
import ProgressBar from '../../components/status/progress_bar';
import PaidFeature from '../../components/subscription/paid_feature';
import BackupExportCard from './backup_export_card';
import {describeFailure} from './backup_text';
import RestoreCard from './restore_card';
import RestoreReview from './restore_review';

export default observer(function Backup({navigation}) {
  const {t} = useTranslation();
  const {toast} = useServices();
  const {backup, clients} = useStore();
  const {restore} = backup;
  const [restoreResult, setRestoreResult] = useState(null);
  const isRestored = restoreResult?.status === 'completed';
  const errorMessage =
    restoreResult?.status === 'failed'
      ? describeFailure(t, restoreResult)
      : null;
  const isWorking =
    backup.progress !== null ||
    ['validating', 'restoring'].includes(restore.status);

  usePreventRemove(isWorking, () => toast.showMessage(t('backup.pleaseWait')));
  useEffect(() => () => restore.discardCandidate(), [restore]);
  useChangeAnnouncement(isRestored ? t('backup.restored.title') : errorMessage);

  async function runRestoreStep(runStep) {
    setRestoreResult(null);
    setRestoreResult(await runStep());
  }

  if (restore.status === 'restoring') {
    return (
      <ScrollPage key="restoring">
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
  if (isRestored) {
    return (
      <ScrollPage key="restored">
        <EmptyState
          icon="checkCircle"
          title={t('backup.restored.title')}
          message={t('backup.restored.message', {count: clients.count})}>
          <Button
            label={t('backup.restored.showClients')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Clients'})}
          />
        </EmptyState>
      </ScrollPage>
    );
  }
  return (
    <ScrollPage key="overview">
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
