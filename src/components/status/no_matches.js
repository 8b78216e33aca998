import {useTranslation} from 'react-i18next';
import Button from '../controls/button';
import EmptyState from './empty_state';

export default function NoMatches({onClearSearch}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}>
      <Button
        variant="secondary"
        label={t('common.noMatches.showAll')}
        onPress={onClearSearch}
      />
    </EmptyState>
  );
}
