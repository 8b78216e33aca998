import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../app_context';
import Banner from '../status/banner';

/** Shown from a failed entitlement check until one succeeds. */
export default observer(function VerificationBanner() {
  const {t} = useTranslation();
  const {subscription} = useStore();
  if (!subscription.hasCheckFailed) {
    return null;
  }
  if (subscription.isChecking) {
    return <Banner tone="info" message={t('subscription.checking')} />;
  }
  return (
    <Banner
      message={t('subscription.checkFailed')}
      actionLabel={t('common.retry')}
      onAction={() => subscription.refresh()}
    />
  );
});
