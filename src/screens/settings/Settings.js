import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../components/app_context';
import AppMark from '../../components/app_mark';
import ScrollPage from '../../components/layout/scroll_page';
import AppText from '../../components/text/app_text';
import {SPACING} from '../../theme/metrics';
import AboutSection from './about_section';
import BackupSection from './backup_section';
import BrandingSection from './branding_section';
import CsvSection from './csv_section';
import LanguageSection from './language_section';
import MethodSection from './method_section';
import SubscriptionSection from './subscription_section';

export default function Settings() {
  const {t} = useTranslation();
  const {appVersion} = useServices();
  return (
    <ScrollPage contentStyle={styles.content}>
      <SubscriptionSection />
      <MethodSection />
      <BrandingSection />
      <BackupSection />
      <CsvSection />
      <LanguageSection />
      <AboutSection />
      <View style={styles.footer}>
        <AppMark size={44} />
        <AppText variant="heading">{t('common.appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.version', {version: appVersion})}
        </AppText>
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
  footer: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg},
});
