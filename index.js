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
import DocumentPicker from './src/api/DocumentPicker';
import FileSystem from './src/api/FileSystem';
import ImagePicker from './src/api/ImagePicker';
import PdfRenderer from './src/api/PdfRenderer';
import ShareSheet from './src/api/ShareSheet';
import Storage from './src/api/Storage';
import Toast from './src/api/Toast';
import ZipArchive from './src/api/ZipArchive';
import Blur from './src/components/native/blur';
import ContextMenu from './src/components/native/context_menu';
import DateTimePicker from './src/components/native/date_time_picker';
import OptionPicker from './src/components/native/option_picker';
import Pager from './src/components/native/pager';
import PdfView from './src/components/native/pdf_view';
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
  documentPicker: new DocumentPicker(),
  fileSystem: new FileSystem(),
  getDeviceLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  imagePicker: new ImagePicker(),
  initialWindowMetrics,
  pdfRenderer: new PdfRenderer(),
  random: Math.random,
  shareSheet: new ShareSheet(),
  storage: new Storage(),
  toast: new Toast(),
  zipArchive: new ZipArchive(),
};

const nativeComponents = {
  Blur,
  ContextMenu,
  DateTimePicker,
  OptionPicker,
  Pager,
  PdfView,
};

function PhoneApp() {
  return <App services={services} nativeComponents={nativeComponents} />;
}

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
