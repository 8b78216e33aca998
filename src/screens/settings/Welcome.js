import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import AppMark from '../../components/app_mark';
import Button from '../../components/controls/button';
import ScrollPage from '../../components/layout/scroll_page';
import AppText from '../../components/text/app_text';
import {SPACING} from '../../theme/metrics';
import DisclaimerPoints from './disclaimer_points';

/** The first-run screen, which shows the disclaimer once. */
export default function Welcome() {
  const {t} = useTranslation();
  const {preferences} = useStore();
  return (
    <ScrollPage contentStyle={styles.content}>
      <View style={styles.brand}>
        <AppMark size={88} />
        <AppText variant="display" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('settings.welcome.tagline')}
        </AppText>
      </View>
      <DisclaimerPoints />
      <Button
        testID="accept-disclaimer"
        label={t('settings.welcome.accept')}
        onPress={() => preferences.update({hasAcceptedDisclaimer: true})}
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: SPACING.xl},
  brand: {alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm},
});
