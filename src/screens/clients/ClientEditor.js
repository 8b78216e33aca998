import {observer} from 'mobx-react';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import EditorForm from '../../components/forms/editor_form';
import useClientActions from '../../components/hooks/use_client_actions';
import {resolveClientForm, toFormValues} from './client_form';
import {BirthSection, BirthplaceSection, NameSection} from './client_sections';
import PillarPreview from './pillar_preview';

/** Edits the client `route.params.clientId`, or adds a client when there is none. */
export default observer(function ClientEditor({route, navigation}) {
  const {t} = useTranslation();
  const {clients, presentation} = useStore();
  const {deleteClient} = useClientActions();
  const [client] = useState(() => clients.getClient(route.params.clientId));
  const form = useForm({
    defaultValues: toFormValues(client),
    resolver: resolveClientForm,
  });

  // Some tabs link here during a presentation, and deleting would return to the client list.
  const canDelete = client && !presentation.isActive;

  // popTo returns to the workspace beneath the editor, or replaces the editor with a new one.
  const openWorkspace = savedClient =>
    navigation.popTo('Workspace', {clientId: savedClient.id});

  return (
    <EditorForm
      form={form}
      onSave={fields =>
        client
          ? clients.updateClient(client.id, fields)
          : clients.addClient(fields)
      }
      onSaved={route.params.returnsToCaller ? undefined : openWorkspace}
      deleteLabel={t('clients.delete')}
      onDelete={canDelete && (() => deleteClient(client))}
      onDeleted={() => navigation.popTo('Tabs')}>
      <NameSection />
      <BirthSection />
      <BirthplaceSection />
      <PillarPreview />
    </EditorForm>
  );
});
