import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/controls/button';
import EmptyState from '../../../components/status/empty_state';

export default function MissingHour({clientId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clock"
      title={t('trace.missingHour.title')}
      message={t('trace.missingHour.message')}>
      <Button
        label={t('trace.missingHour.action')}
        variant="secondary"
        onPress={() => navigation.navigate('ClientEditor', {clientId})}
      />
    </EmptyState>
  );
}
