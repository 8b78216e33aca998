import {useTranslation} from 'react-i18next';
import Button from '../../../components/controls/button';
import useClientActions from '../../../components/hooks/use_client_actions';
import EmptyState from '../../../components/status/empty_state';

export default function MissingHour({client}) {
  const {t} = useTranslation();
  const {editClient} = useClientActions();
  return (
    <EmptyState
      icon="clock"
      title={t('trace.missingHour.title')}
      message={t('trace.missingHour.message')}>
      <Button
        label={t('trace.missingHour.action')}
        onPress={() => editClient(client)}
      />
    </EmptyState>
  );
}
