import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Button from '../../components/controls/button';
import TextButton from '../../components/controls/text_button';
import Row from '../../components/layout/row';
import Banner from '../../components/status/banner';
import TransactionNotice from '../../components/subscription/transaction_notice';
import AppText from '../../components/text/app_text';
import {useColors} from '../../components/themed_styles';
import {SPACING} from '../../theme/metrics';
import useProduct from './use_product';

function Price({status, product, onRetry}) {
  const {t} = useTranslation();
  const colors = useColors();
  if (status === 'unavailable') {
    return (
      <Banner
        message={t('subscription.paywall.storeUnavailable')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  }
  return (
    <View style={styles.price}>
      {status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('subscription.paywall.loadingPrice')}
          color={colors.accent}
          style={styles.priceIndicator}
        />
      ) : (
        <AppText variant="large" align="center" isBold>
          {t(`subscription.paywall.prices.${product.period.unit}`, {
            price: product.displayPrice,
            count: product.period.count,
          })}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('subscription.paywall.renewal')}
      </AppText>
    </View>
  );
}

/** The price, the renewal terms and the actions of the Paywall. */
export default observer(function PurchasePanel() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {subscription} = useStore();
  const {activeTransaction} = subscription;
  const {status, product, loadProduct} = useProduct();
  const [outcome, setOutcome] = useState(null);
  const isPurchasing = activeTransaction === 'purchase';
  const isRestoring = activeTransaction === 'restore';

  async function showOutcome(outcomePromise) {
    setOutcome(null);
    setOutcome(await outcomePromise);
  }

  function retryStore() {
    loadProduct();
    subscription.refresh();
  }

  return (
    <>
      <TransactionNotice outcome={outcome} />
      <Price status={status} product={product} onRetry={retryStore} />
      <View>
        <Button
          label={
            isPurchasing
              ? t('subscription.paywall.purchasing')
              : t('subscription.paywall.subscribe')
          }
          isBusy={isPurchasing}
          disabled={status !== 'ready' || isRestoring}
          onPress={() => showOutcome(subscription.purchase())}
        />
        <Row justify="center" gap={null} canWrap>
          <TextButton
            label={
              isRestoring
                ? t('subscription.restoring')
                : t('subscription.paywall.restore')
            }
            disabled={isPurchasing || isRestoring}
            onPress={() => showOutcome(subscription.restorePurchases())}
          />
          <TextButton
            label={t('subscription.paywall.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <TextButton
            label={t('subscription.paywall.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  price: {gap: SPACING.xs},
  priceIndicator: {height: SPACING.xl},
});
