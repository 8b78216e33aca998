import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import {noop} from 'es-toolkit/function/noop';
// eslint-disable-next-line @react-native/no-deep-imports -- The exception decorator has no top-level export.
import ExceptionsManager from 'react-native/Libraries/Core/ExceptionsManager';
import {sanitizeError, sanitizeExceptionData} from '../utils/error_sanitizer';

/**
 * Sends stack frames and the anonymous ID to Crashlytics. An error's message can hold client data,
 * so it is never sent.
 */
export default class CrashReporter {
  crashlytics = null;

  /** Starts reporting. A debug build, or one without Firebase's files, sends no reports. */
  installHandlers() {
    if (__DEV__) {
      return;
    }

    // React Native rethrows a fatal error natively, where Crashlytics and the operating system's
    // own crash reporting record it. Rendering errors take that path without the global handler.
    ExceptionsManager.unstable_setExceptionDecorator(sanitizeExceptionData);

    if (getApps().length === 0) {
      return;
    }

    // getCrashlytics() installs a global handler that sends messages. Ours replaces it.
    const reactNativeHandler = ErrorUtils.getGlobalHandler();
    this.crashlytics = getCrashlytics();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (!isFatal) {
        this.reportError(error);
      }
      reactNativeHandler(sanitizeError(error), isFatal);
    });

    // React Native tracks unhandled rejections only in debug builds.
    global.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (rejectionId, error) => this.reportError(error),
      onHandled: noop,
    });
  }

  /** Tags later reports with `anonymousId`. */
  setAnonymousId(anonymousId) {
    if (this.crashlytics) {
      setUserId(this.crashlytics, anonymousId).catch(noop);
    }
  }

  /** Records the stack frames of `error`, which can be any thrown value, as a non-fatal report. */
  reportError(error) {
    if (this.crashlytics) {
      recordError(this.crashlytics, sanitizeError(error));
    }
  }
}
