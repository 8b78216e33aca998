/* eslint-disable @react-native/no-deep-imports -- The tests run React Native's own error path. */
import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import ExceptionsManager from 'react-native/Libraries/Core/ExceptionsManager';
import NativeExceptionsManager from 'react-native/Libraries/Core/NativeExceptionsManager';
import CrashReporter from '../../src/api/CrashReporter';
import {launchApp, pressButton} from '../support/app';
import {buildClient} from '../support/builders';
import {buildReleaseError, SANITIZED_STACK} from '../support/errors';
import {nativeComponents} from '../support/native_components';
import {createTestServices} from '../support/services';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('react-native/Libraries/Core/NativeExceptionsManager', () => ({
  __esModule: true,
  default: {reportException: jest.fn()},
}));

const SANITIZED_REPORT = {message: 'Message redacted', stack: SANITIZED_STACK};
const SANITIZED_FATAL_EXCEPTION = {
  id: expect.any(Number),
  isFatal: true,
  name: 'Error',
  message: 'Message redacted',
  originalMessage: null,
  componentStack: null,
  extraData: {},
  stack: [
    {
      methodName: 'saveClient',
      file: 'index.android.bundle',
      lineNumber: 1,
      column: 4821,
    },
  ],
};

const crashlytics = {};
const firebaseHandler = jest.fn();
let globalHandler;
let rejectionTracker;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ExceptionsManager.unstable_setExceptionDecorator(null);
  globalHandler = ExceptionsManager.handleException;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => {
      globalHandler = handler;
    },
  };
  global.HermesInternal = {
    enablePromiseRejectionTracker: tracker => {
      rejectionTracker = tracker;
    },
  };
  setUserId.mockResolvedValue(null);
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockImplementation(() => {
    globalHandler = firebaseHandler;
    return crashlytics;
  });
});

afterEach(() => {
  jest.restoreAllMocks();
});

function runAsReleaseBuild(operation) {
  global.__DEV__ = false;
  try {
    operation();
  } finally {
    global.__DEV__ = true;
  }
}

function installReporter() {
  const crashReporter = new CrashReporter();
  runAsReleaseBuild(() => crashReporter.installHandlers());
  return crashReporter;
}

function listReports() {
  return recordError.mock.calls.map(([, {message, stack}]) => ({
    message,
    stack,
  }));
}

describe.each([
  '沢田 恵美 has no chart',
  'Invalid client\n    at 沢田 (恵美.js:1988:517)',
  'Invalid client\n    at Sawada (address at index.android.bundle:1:19880517)',
  'TypeError: Sawada\nEmi@main.jsbundle:1:2\n',
])('an error with the message %j', message => {
  it('is reported without it when thrown', () => {
    installReporter();

    runAsReleaseBuild(() => globalHandler(buildReleaseError(message), true));

    expect(NativeExceptionsManager.reportException.mock.calls).toEqual([
      [SANITIZED_FATAL_EXCEPTION],
    ]);
  });

  it('is reported without it when thrown as non-fatal', () => {
    installReporter();

    runAsReleaseBuild(() => globalHandler(buildReleaseError(message), false));

    expect(listReports()).toEqual([SANITIZED_REPORT]);
  });

  it('is reported without it when rejected', () => {
    installReporter();

    rejectionTracker.onUnhandled(1, buildReleaseError(message));

    expect(listReports()).toEqual([SANITIZED_REPORT]);
  });

  it('is reported without it when raised in rendering a screen', async () => {
    const services = createTestServices({crashReporter: installReporter()});
    jest.spyOn(nativeComponents, 'Pager').mockImplementation(() => {
      throw buildReleaseError(message);
    });
    await launchApp({services, records: {client: [buildClient()]}});

    await pressButton(/沢田/);

    expect(listReports()).toEqual([SANITIZED_REPORT]);
  });

  it('is reported without it when raised in rendering outside the boundary', () => {
    installReporter();
    const error = Object.assign(buildReleaseError(message), {
      componentStack: '\n    at App',
    });

    // The renderer calls this directly, and not through the global handler.
    runAsReleaseBuild(() => ExceptionsManager.handleException(error, true));

    expect(NativeExceptionsManager.reportException.mock.calls).toEqual([
      [SANITIZED_FATAL_EXCEPTION],
    ]);
  });
});

it('reports a thrown string without its text', () => {
  installReporter();

  runAsReleaseBuild(() => globalHandler('沢田', true));

  expect(NativeExceptionsManager.reportException.mock.calls).toEqual([
    [{...SANITIZED_FATAL_EXCEPTION, stack: []}],
  ]);
});

it("never calls Firebase's global handler", () => {
  installReporter();

  runAsReleaseBuild(() => globalHandler('沢田', true));

  expect(firebaseHandler).not.toHaveBeenCalled();
});

it('tags reports with the anonymous ID', () => {
  installReporter().setAnonymousId('anonymous-id');

  expect(setUserId).toHaveBeenCalledWith(crashlytics, 'anonymous-id');
});

it("keeps React Native's handler in a debug build", () => {
  new CrashReporter().installHandlers();

  expect(globalHandler).toBe(ExceptionsManager.handleException);
});

it("redacts a fatal error in a build without Firebase's files", () => {
  getApps.mockReturnValue([]);
  installReporter();

  runAsReleaseBuild(() => globalHandler(buildReleaseError('沢田'), true));

  expect(NativeExceptionsManager.reportException.mock.calls).toEqual([
    [SANITIZED_FATAL_EXCEPTION],
  ]);
});

it("makes no Crashlytics call without Firebase's files", () => {
  getApps.mockReturnValue([]);
  const crashReporter = installReporter();

  crashReporter.setAnonymousId('anonymous-id');
  crashReporter.reportError(new Error('failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(setUserId).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
