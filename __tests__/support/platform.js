import {Platform} from 'react-native';
import ShareSheet from '../../src/api/ShareSheet';
import {pressControl} from './app';

jest.mock('react-native-share', () => ({open: async () => ({success: true})}));

/**
 * Returns the real share sheet adapter, which follows Platform.OS, and a dialog that confirms
 * everything and answers Android's choice of destination with 'share'.
 */
export function createPlatformShareServices() {
  const shareSheet = new ShareSheet();
  jest.spyOn(shareSheet, 'shareFile');
  return {
    shareSheet,
    dialog: {
      requestConfirmation: async () => true,
      requestChoice: async () => 'share',
    },
  };
}

/** Presses the bottom tab `name`. React Navigation gives it the role 'button' only on iOS. */
export function selectBottomTab(name) {
  return pressControl(Platform.select({ios: 'button', android: 'tab'}), name);
}
