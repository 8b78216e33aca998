import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {CLIENT_SORT_ORDERS} from '../../utils/client_order';
import {useNativeComponents, useStore} from '../app_context';
import {IconTarget} from '../controls/icon_button';

export default observer(function SortMenuButton() {
  const {t} = useTranslation();
  const {clients, preferences} = useStore();
  const {ContextMenu} = useNativeComponents();
  if (clients.count === 0) {
    return null;
  }
  const actions = CLIENT_SORT_ORDERS.map(clientSortOrder => ({
    id: clientSortOrder,
    title: t(`clients.sortOrder.${clientSortOrder}`),
    isChecked: clientSortOrder === preferences.clientSortOrder,
    onPress: () => preferences.update({clientSortOrder}),
  }));
  return (
    <ContextMenu label={t('clients.sort')} actions={actions}>
      <IconTarget icon="sort" size={22} />
    </ContextMenu>
  );
});
