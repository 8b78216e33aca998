import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import Banner from '../../components/status/banner';
import {describeLastBackup, describeReminder} from '../data/backup_text';
import PaidLinkRow from './paid_link_row';

export default observer(function BackupSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {backup, settings} = useStore();
  const openBackup = () => navigation.navigate('Backup');
  return (
    <Section title={t('backup.sectionTitle')}>
      {backup.isOverdue && (
        <Banner
          message={describeReminder(t, settings.lastBackupAt)}
          actionLabel={t('backup.reminder.action')}
          onAction={openBackup}
        />
      )}
      <CardList>
        <PaidLinkRow
          feature="backup"
          icon="archive"
          label={t('backup.title')}
          description={describeLastBackup(t, settings.lastBackupAt)}
          onPress={openBackup}
          onLockedPress={openBackup}
        />
      </CardList>
    </Section>
  );
});
