import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useNativeComponents} from '../../components/app_context';
import {IconTarget} from '../../components/controls/icon_button';
import useClientActions from '../../components/hooks/use_client_actions';

export default function WorkspaceMenu({client}) {
  const {t} = useTranslation();
  const {ContextMenu} = useNativeComponents();
  const navigation = useNavigation();
  const {editClient, deleteClient} = useClientActions();

  async function deleteAndLeave() {
    if (await deleteClient(client)) {
      navigation.popTo('Tabs');
    }
  }

  const actions = [
    {
      id: 'report',
      title: t('reportBuilder.title'),
      icon: 'document',
      onPress: () =>
        navigation.navigate('ReportBuilder', {clientId: client.id}),
    },
    {
      id: 'recordReading',
      title: t('notes.recordReading'),
      icon: 'calendarAdd',
      onPress: () =>
        navigation.navigate('HistoryEntryEditor', {clientId: client.id}),
    },
    {
      id: 'edit',
      title: t('clients.edit'),
      icon: 'edit',
      onPress: () => editClient(client),
    },
    {
      id: 'delete',
      title: t('clients.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: deleteAndLeave,
    },
  ];
  return (
    <ContextMenu label={t('workspace.menu')} actions={actions}>
      <IconTarget icon="menu" />
    </ContextMenu>
  );
}
