import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../../components/app_context';
import FeatureRow from '../../components/cells/feature_row';
import LinkRow from '../../components/cells/link_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import TransactionNotice from '../../components/subscription/transaction_notice';
import VerificationBanner from '../../components/subscription/verification_banner';
import {FREE_CLIENT_LIMIT} from '../../stores/paid_features';

const STATUS_ICONS = {free: 'clients', pro: 'subscription', unverified: 'lock'};

export default observer(function SubscriptionSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing, toast} = useServices();
  const {subscription} = useStore();
  const {status, activeTransaction} = subscription;
  const [restoreOutcome, setRestoreOutcome] = useState(null);

  useEffect(
    () => navigation.addListener('blur', () => setRestoreOutcome(null)),
    [navigation],
  );

  async function restorePurchases() {
    setRestoreOutcome(null);
    setRestoreOutcome(await subscription.restorePurchases());
  }

  async function openManagement() {
    try {
      await billing.openManagement();
    } catch {
      toast.showMessage(t('subscription.settings.manageFailed'));
    }
  }

  return (
    <Section title={t('subscription.settings.title')}>
      <VerificationBanner />
      <TransactionNotice outcome={restoreOutcome} />
      <CardList>
        <FeatureRow
          icon={STATUS_ICONS[status]}
          title={t(`subscription.statuses.${status}.title`)}
          description={t(`subscription.statuses.${status}.description`, {
            limit: FREE_CLIENT_LIMIT,
          })}
        />
        {status === 'free' && (
          <LinkRow
            icon="subscription"
            label={t('subscription.settings.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <LinkRow
          icon="reset"
          label={
            activeTransaction === 'restore'
              ? t('subscription.restoring')
              : t('subscription.settings.restore')
          }
          trailingIcon={null}
          disabled={activeTransaction !== null}
          onPress={restorePurchases}
        />
        <LinkRow
          icon="settings"
          label={t('subscription.settings.manage')}
          trailingIcon="externalLink"
          onPress={openManagement}
        />
      </CardList>
    </Section>
  );
});
