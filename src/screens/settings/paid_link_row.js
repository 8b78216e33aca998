import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';

/** A LinkRow. While `feature` is locked, it shows a lock and calls `onLockedPress`. */
export default observer(function PaidLinkRow({
  feature,
  onLockedPress,
  ...rowProps
}) {
  const {t} = useTranslation();
  const {subscription} = useStore();
  if (subscription.canUse(feature)) {
    return <LinkRow {...rowProps} />;
  }
  return (
    <LinkRow
      {...rowProps}
      aria-label={t('subscription.lockedTab', {name: rowProps.label})}
      trailingIcon="lock"
      disabled={false}
      onPress={onLockedPress}
    />
  );
});
