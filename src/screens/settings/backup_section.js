import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import Banner from '../../components/status/banner';
import {describeLastBackup, describeReminder} from '../data/backup_text';

export default observer(function BackupSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {backup, settings, subscription} = useStore();
  const isLocked = !subscription.canUse('backup');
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
        <LinkRow
          icon="archive"
          label={t('backup.title')}
          description={describeLastBackup(t, settings.lastBackupAt)}
          aria-label={
            isLocked
              ? t('subscription.lockedTab', {name: t('backup.title')})
              : undefined
          }
          trailingIcon={isLocked ? 'lock' : 'chevronRight'}
          onPress={openBackup}
        />
      </CardList>
    </Section>
  );
});
