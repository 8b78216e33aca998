import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFullName} from '../../locales/formatters';
import {useStore} from '../app_context';
import useConfirmedDeletion from './use_confirmed_deletion';

/** Returns what a user can do with a client from any screen. */
export default function useClientActions() {
  const {t} = useTranslation();
  const {clients} = useStore();
  const navigation = useNavigation();
  const confirmAndDelete = useConfirmedDeletion();

  return useMemo(
    () => ({
      /**
       * At the client limit, the Paywall comes first. With `returnsToCaller`, saving goes back
       * instead of opening the new workspace.
       */
      addClient: ({returnsToCaller = false} = {}) => {
        const editorRoute = {name: 'ClientEditor', params: {returnsToCaller}};
        if (clients.canAddClient) {
          navigation.navigate(editorRoute.name, editorRoute.params);
        } else {
          navigation.navigate('Paywall', {
            feature: 'unlimitedClients',
            nextRoute: editorRoute,
          });
        }
      },
      openClient: client =>
        navigation.navigate('Workspace', {clientId: client.id}),
      editClient: client =>
        navigation.navigate('ClientEditor', {clientId: client.id}),
      /** Resolves to whether the client was deleted. */
      deleteClient: client =>
        confirmAndDelete({
          title: t('clients.deletion.title', {name: formatFullName(client)}),
          message: t('clients.deletion.message'),
          doneMessage: t('clients.deletion.done'),
          deleteRecord: () => clients.deleteClient(client.id),
        }),
    }),
    [t, clients, navigation, confirmAndDelete],
  );
}
