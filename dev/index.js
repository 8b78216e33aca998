// The browser preview. docs/architecture.md lists its URL parameters.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {noop} from 'es-toolkit/function/noop';
import {AppRegistry} from 'react-native';
import {v4 as createUuid} from 'uuid';
import packageManifest from '../package.json';
import App from '../src/screens/App';
import FakeBilling from './billing.fake';
import {seedEmptyStorage} from './samples/seed';
import {
  createBrowserDocumentPicker,
  createBrowserShareSheet,
} from './services/browser_transfers';
import BrowserDialog from './services/BrowserDialog';
import BrowserFileSystem from './services/BrowserFileSystem';
import BrowserImagePicker from './services/BrowserImagePicker';
import BrowserLifecycle from './services/BrowserLifecycle';
import BrowserPdfRenderer from './services/BrowserPdfRenderer';
import BrowserToast from './services/BrowserToast';
import {createPreviewClock} from './services/clock';
import FaultyStorage from './services/FaultyStorage';
import MemoryZipArchive from './services/MemoryZipArchive';
import Blur from './views/blur';
import ContextMenu from './views/context_menu';
import DateTimePicker from './views/date_time_picker';
import {suppressClicksAfterDrags} from './views/drag_gestures';
import OptionPicker from './views/option_picker';
import Overlays from './views/overlays';
import Pager from './views/pager';
import PdfView from './views/pdf_view';
import './preview.css';

const parameters = new URLSearchParams(window.location.search);
const clock = createPreviewClock(parameters.get('today'));
const fileSystem = new BrowserFileSystem();

const services = {
  appLifecycle: new BrowserLifecycle(),
  appVersion: packageManifest.version,
  billing: new FakeBilling({
    clock,
    result: parameters.get('billing') ?? 'free',
  }),
  clock,
  // React already logs a rendering error to the browser console.
  crashReporter: {setAnonymousId: noop, reportError: noop},
  createUuid,
  dialog: new BrowserDialog(),
  documentPicker: createBrowserDocumentPicker(fileSystem),
  fileSystem,
  getDeviceLocale: () => parameters.get('language') ?? navigator.language,
  imagePicker: new BrowserImagePicker(),
  initialWindowMetrics: null,
  pdfRenderer: new BrowserPdfRenderer(fileSystem),
  random: Math.random,
  shareSheet: createBrowserShareSheet(fileSystem),
  storage: new FaultyStorage(createAsyncStorage('yohashira')),
  toast: new BrowserToast(),
  zipArchive: new MemoryZipArchive(fileSystem),
};

const nativeComponents = {
  Blur,
  ContextMenu,
  DateTimePicker,
  OptionPicker,
  Pager,
  PdfView,
};

function PreviewApp() {
  return (
    <>
      <App services={services} nativeComponents={nativeComponents} />
      <Overlays dialog={services.dialog} toast={services.toast} />
    </>
  );
}

async function startPreview() {
  await seedEmptyStorage(services.storage, {
    clientCount: Number(parameters.get('clientCount')),
    now: services.clock.now(),
  });
  services.storage.fault = parameters.get('storage');
  // For scripting a stand-in from the browser console or from Playwright.
  window.previewServices = services;
  suppressClicksAfterDrags();
  AppRegistry.registerComponent('Preview', () => PreviewApp);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
