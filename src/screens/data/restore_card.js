import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Button from '../../components/controls/button';
import Card from '../../components/layout/card';
import Banner from '../../components/status/banner';
import ProgressBar from '../../components/status/progress_bar';
import AppText from '../../components/text/app_text';

export default observer(function RestoreCard({errorMessage, onPickFile}) {
  const {t} = useTranslation();
  const {isExporting, restore} = useStore().backup;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('backup.restore.title')}
      </AppText>
      <AppText color="textSecondary">{t('backup.restore.description')}</AppText>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {restore.status === 'validating' && (
        <ProgressBar
          label={t('backup.restore.progress')}
          fraction={restore.progress}
        />
      )}
      <Button
        icon="import"
        variant="secondary"
        label={t('backup.restore.action')}
        isBusy={restore.status !== 'idle'}
        disabled={isExporting}
        onPress={onPickFile}
      />
    </Card>
  );
});
