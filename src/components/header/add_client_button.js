import {useTranslation} from 'react-i18next';
import IconButton from '../controls/icon_button';
import useClientActions from '../hooks/use_client_actions';

export default function AddClientButton() {
  const {t} = useTranslation();
  const {addClient} = useClientActions();
  return (
    <IconButton
      icon="add"
      size={26}
      label={t('clients.add')}
      onPress={() => addClient()}
    />
  );
}
