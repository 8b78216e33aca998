import {useTranslation} from 'react-i18next';
import Button from '../controls/button';
import useClientActions from '../hooks/use_client_actions';
import ScrollPage from '../layout/scroll_page';
import EmptyState from '../status/empty_state';

/** The page of a feature that needs two clients. Saving a new client returns to it. */
export default function TooFewClients({title, message}) {
  const {t} = useTranslation();
  const {addClient} = useClientActions();
  return (
    <ScrollPage>
      <EmptyState icon="clients" title={title} message={message}>
        <Button
          icon="add"
          label={t('clients.add')}
          onPress={() => addClient({returnsToCaller: true})}
        />
      </EmptyState>
    </ScrollPage>
  );
}
