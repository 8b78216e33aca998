import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import FeatureRow from '../../components/cells/feature_row';
import Button from '../../components/controls/button';
import useExportDestination from '../../components/hooks/use_export_destination';
import Card from '../../components/layout/card';
import Banner from '../../components/status/banner';
import ProgressBar from '../../components/status/progress_bar';
import AppText from '../../components/text/app_text';
import {createThemedStyles} from '../../components/themed_styles';
import {RADII} from '../../theme/metrics';
import {
  describeFailure,
  describeLastBackup,
  describeReminder,
} from './backup_text';

/** Returns the props of the Banner for a `result` of Backup.exportFile, or null. */
function describeResult(t, result) {
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'failed') {
    return {tone: 'error', message: describeFailure(t, result)};
  }
  const message = t(`backup.export.${result.status}`);
  if (result.omittedCount === 0) {
    return {tone: 'info', message};
  }
  const omission = t('backup.export.omitted', {count: result.omittedCount});
  return {
    tone: 'warning',
    message: [message, omission].join(t('format.sentenceSeparator')),
  };
}

const BackupStatus = observer(function BackupStatus() {
  const {t} = useTranslation();
  const {backup, settings} = useStore();
  const styles = useStyles();
  const {lastBackupAt} = settings;
  const changeState = backup.hasChanges ? 'changed' : 'current';
  const state = lastBackupAt ? changeState : 'never';
  return (
    <View style={styles.status}>
      <FeatureRow
        icon={state === 'current' ? 'checkCircle' : 'clock'}
        title={describeLastBackup(t, lastBackupAt)}
        description={t(`backup.states.${state}`)}
      />
    </View>
  );
});

export default observer(function BackupExportCard() {
  const {t} = useTranslation();
  const {backup, settings, subscription} = useStore();
  const chooseDestination = useExportDestination();
  const [result, setResult] = useState(null);
  const notice = result && describeResult(t, result);

  async function exportBackup() {
    const destination = await chooseDestination(t('backup.export.destination'));
    // The subscription can lapse while the dialog is open.
    if (destination && subscription.canUse('backup')) {
      setResult(null);
      setResult(await backup.exportFile(destination));
    }
  }

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('backup.export.title')}
      </AppText>
      <AppText color="textSecondary">{t('backup.export.description')}</AppText>
      <BackupStatus />
      {notice && <Banner {...notice} />}
      {!notice && backup.isOverdue && (
        <Banner message={describeReminder(t, settings.lastBackupAt)} />
      )}
      {backup.progress !== null && (
        <ProgressBar
          label={t('backup.export.progress')}
          fraction={backup.progress}
        />
      )}
      <Button
        icon="export"
        label={t('backup.export.action')}
        isBusy={backup.isExporting}
        disabled={backup.restore.status !== 'idle'}
        onPress={exportBackup}
      />
      <AppText variant="caption" color="textSecondary">
        {t('backup.export.privacy')}
      </AppText>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  status: {borderRadius: RADII.control, backgroundColor: colors.background},
}));
