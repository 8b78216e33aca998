import {memoize} from 'es-toolkit/function/memoize';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useLayoutEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppContext, LanguageContext, useStore} from '../components/app_context';
import {RecoverableTextContext} from '../components/hooks/use_recoverable_text';
import {HeaderlessScreenFrame} from '../components/layout/screen_frame';
import LoadStatus from '../components/status/load_status';
import UnsupportedDate from '../components/status/unsupported_date';
import {createThemedStyles} from '../components/themed_styles';
import i18n from '../locales/i18n';
import {createRootStore} from '../stores/Root';
import CrashRecovery from './crash/CrashRecovery';
import Welcome from './settings/Welcome';
import RootStack from './stacks/RootStack';

const AppContent = observer(function AppContent() {
  const store = useStore();
  if (store.status !== 'ready') {
    return (
      <HeaderlessScreenFrame>
        <LoadStatus
          hasFailed={store.status === 'failed'}
          failureKey={
            store.isReloadPending ? 'common.reloadFailed' : 'common.loadFailed'
          }
          onRetry={() => store.launch()}
        />
      </HeaderlessScreenFrame>
    );
  }
  if (!store.calendar.isTodaySupported) {
    return (
      <HeaderlessScreenFrame>
        <UnsupportedDate />
      </HeaderlessScreenFrame>
    );
  }
  if (!store.preferences.hasAcceptedDisclaimer) {
    return (
      <HeaderlessScreenFrame>
        <Welcome />
      </HeaderlessScreenFrame>
    );
  }
  return <RootStack />;
});

// Android remounts the app in the same runtime, for example after a change of font size. A
// second store would compete with the first for the same storage.
const getRootStore = memoize(
  services => {
    const store = createRootStore(services);
    store.launch();
    return store;
  },
  {cache: new WeakMap()},
);

/** The whole app. An entry point hands in the `services` and `nativeComponents` it runs on. */
export default observer(function App({services, nativeComponents}) {
  const [context] = useState(() => ({
    store: getRootStore(services),
    services,
    nativeComponents,
  }));
  const {store} = context;
  const [recoverableTexts] = useState(() => new Set());
  const isDark = useColorScheme() === 'dark';
  const styles = useStyles();

  useLayoutEffect(
    () =>
      reaction(
        () => store.preferences.language,
        language => i18n.changeLanguage(language),
        {fireImmediately: true},
      ),
    [store],
  );

  return (
    <AppContext value={context}>
      <LanguageContext value={store.preferences.language}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <RecoverableTextContext value={recoverableTexts}>
                <ErrorBoundary
                  FallbackComponent={CrashRecovery}
                  onError={error => services.crashReporter.reportError(error)}>
                  <AppContent />
                </ErrorBoundary>
              </RecoverableTextContext>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </LanguageContext>
    </AppContext>
  );
});

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
