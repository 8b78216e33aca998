import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../locales/formatters';
import {useStore} from '../app_context';
import ScrollPage from '../layout/scroll_page';
import EmptyState from './empty_state';

/** Fills the screen while the device's date is outside the supported years. */
export default observer(function UnsupportedDate() {
  const {t} = useTranslation();
  const {today} = useStore().calendar;
  return (
    <ScrollPage>
      <EmptyState
        icon="warning"
        title={t('common.unsupportedDate.title')}
        message={t('common.unsupportedDate.message', {
          date: formatDate(t, today),
        })}
      />
    </ScrollPage>
  );
});
