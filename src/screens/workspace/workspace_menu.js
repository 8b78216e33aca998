import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useNativeComponents, useStore} from '../../components/app_context';
import {IconTarget} from '../../components/controls/icon_button';
import useClientActions from '../../components/hooks/use_client_actions';
import useEndPresentation from '../../components/hooks/use_end_presentation';

export default observer(function WorkspaceMenu({client}) {
  const {t} = useTranslation();
  const {ContextMenu} = useNativeComponents();
  const navigation = useNavigation();
  const {editClient, deleteClient} = useClientActions();
  const {presentation} = useStore();
  const endPresentation = useEndPresentation();

  async function deleteAndLeave() {
    if (await deleteClient(client)) {
      navigation.popTo('Tabs');
    }
  }

  const presentationActions = [
    {
      id: 'endPresentation',
      title: t('presentation.end'),
      icon: 'close',
      onPress: endPresentation,
    },
  ];
  const practitionerActions = [
    {
      id: 'startPresentation',
      title: t('presentation.start'),
      icon: 'presentation',
      onPress: () => presentation.startPresentation(client.id),
    },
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
    <ContextMenu
      label={t('workspace.menu')}
      actions={
        presentation.isActive ? presentationActions : practitionerActions
      }>
      <IconTarget icon="menu" />
    </ContextMenu>
  );
});
