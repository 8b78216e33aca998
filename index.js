import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {v4 as createUuid} from 'uuid';
import appConfig from './app.json';
import packageManifest from './package.json';
import AppLifecycle from './src/api/AppLifecycle';
import Billing from './src/api/Billing';
import CrashReporter from './src/api/CrashReporter';
import Dialog from './src/api/Dialog';
import Storage from './src/api/Storage';
import Toast from './src/api/Toast';
import Blur from './src/components/native/blur';
import ContextMenu from './src/components/native/context_menu';
import DateTimePicker from './src/components/native/date_time_picker';
import OptionPicker from './src/components/native/option_picker';
import Pager from './src/components/native/pager';
import App from './src/screens/App';

const crashReporter = new CrashReporter();
crashReporter.installHandlers();

const clock = {now: Date.now};

const services = {
  appLifecycle: new AppLifecycle(),
  appVersion: packageManifest.version,
  billing: new Billing(clock),
  clock,
  crashReporter,
  createUuid,
  dialog: new Dialog(),
  getDeviceLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  initialWindowMetrics,
  random: Math.random,
  storage: new Storage(),
  toast: new Toast(),
};

const nativeComponents = {
  Blur,
  ContextMenu,
  DateTimePicker,
  OptionPicker,
  Pager,
};

function PhoneApp() {
  return <App services={services} nativeComponents={nativeComponents} />;
}

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
