import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FREE_CLIENT_LIMIT} from '../../stores/paid_features';
import {SPACING} from '../../theme/metrics';
import Button from '../controls/button';
import Icon from '../icon';
import Card from '../layout/card';
import AppText from '../text/app_text';
import VerificationBanner from './verification_banner';

/** Says what the locked `feature` gives, and leads to the Paywall. */
export default function LockedCard({feature}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="lock" size={26} color="accent" />
        <AppText variant="title" align="center" role="heading">
          {t(`subscription.features.${feature}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`subscription.features.${feature}.description`, {
            limit: FREE_CLIENT_LIMIT,
          })}
        </AppText>
      </View>
      <VerificationBanner />
      <Button
        label={t('subscription.upgrade')}
        onPress={() => navigation.navigate('Paywall', {feature})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 360,
    gap: SPACING.lg,
    padding: SPACING.xl,
    overflow: 'visible',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.14)',
  },
  summary: {alignItems: 'center', gap: SPACING.sm},
});
