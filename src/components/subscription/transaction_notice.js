import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../app_context';
import Banner from '../status/banner';

const OUTCOME_TONES = {
  cancelled: 'info',
  restored: 'info',
  nothingToRestore: 'warning',
  failed: 'error',
};

/** Explains the `outcome` of a purchase or a restore, or else a purchase that is still pending. */
export default observer(function TransactionNotice({outcome}) {
  const {t} = useTranslation();
  const {isPurchasePending} = useStore().subscription;
  const tone = OUTCOME_TONES[outcome];
  if (tone) {
    return (
      <Banner tone={tone} message={t(`subscription.outcomes.${outcome}`)} />
    );
  }
  if (isPurchasePending) {
    return <Banner tone="info" message={t('subscription.outcomes.pending')} />;
  }
  return null;
});
