import {useIsFocused} from '@react-navigation/native';
import {uniq} from 'es-toolkit/array/uniq';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices, useStore} from '../../components/app_context';
import AppMark from '../../components/app_mark';
import FeatureRow from '../../components/cells/feature_row';
import {CardList, Divider} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import VerificationBanner from '../../components/subscription/verification_banner';
import AppText from '../../components/text/app_text';
import {FREE_CLIENT_LIMIT, PAID_FEATURES} from '../../stores/paid_features';
import {SPACING} from '../../theme/metrics';
import PurchasePanel from './purchase_panel';

const FEATURE_GROUPS = uniq(
  Object.values(PAID_FEATURES).map(({group}) => group),
);
const GROUP_ICONS = {
  clients: 'clients',
  readings: 'scroll',
  comparison: 'compare',
  reports: 'document',
  data: 'archive',
};

/**
 * Sells the subscription, and closes once it is active. The optional `route.params` are `feature`,
 * the paid feature that was refused, and `nextRoute` (`{name, params}`), which opens on success.
 */
export default observer(function Paywall({route, navigation}) {
  const {feature, nextRoute} = route.params ?? {};
  const {t} = useTranslation();
  const {toast} = useServices();
  const {isPro, status} = useStore().subscription;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPro || !isFocused) {
      return;
    }
    toast.showMessage(t('subscription.paywall.success'));
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }, [isPro, isFocused, nextRoute, navigation, toast, t]);

  return (
    <>
      <ScrollPage style={styles.summary} contentStyle={styles.summaryContent}>
        {status === 'unverified' && <VerificationBanner />}
        <View style={styles.brand}>
          <AppMark size={72} />
          <AppText variant="display" align="center" role="heading">
            {t('subscription.productName')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {feature === 'unlimitedClients'
              ? t('subscription.paywall.clientLimitReached')
              : t('subscription.paywall.tagline')}
          </AppText>
        </View>
        <CardList>
          {FEATURE_GROUPS.map(group => (
            <FeatureRow
              key={group}
              icon={GROUP_ICONS[group]}
              title={t(`subscription.groups.${group}.title`)}
              description={t(`subscription.groups.${group}.description`, {
                limit: FREE_CLIENT_LIMIT,
              })}
            />
          ))}
        </CardList>
      </ScrollPage>
      <Divider />
      <ScrollPage style={styles.panel} alwaysBounceVertical={false}>
        <PurchasePanel />
      </ScrollPage>
    </>
  );
});

const styles = StyleSheet.create({
  summary: {flex: 1},
  summaryContent: {
    justifyContent: 'center',
    paddingTop: 0,
    paddingBottom: SPACING.md,
  },
  brand: {alignItems: 'center', gap: SPACING.xs},
  // The price stays in view. The panel scrolls only at large text sizes.
  panel: {flexGrow: 0, maxHeight: '60%'},
});
