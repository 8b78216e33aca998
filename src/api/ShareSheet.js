import {Platform} from 'react-native';
import Share from 'react-native-share';
import {toFileUrl} from './file_urls';

export default class ShareSheet {
  /** Android's sheet lists only installed apps, so it may offer no way to save a file. */
  hasSaveTarget = Platform.OS === 'ios';

  /**
   * Shares the file at `path`, which must be in the cache directory. Resolves to 'completed' or
   * 'cancelled', or to 'unknown' on Android, which often reports a completed share as cancelled.
   */
  async shareFile({path, mimeType}) {
    const {success} = await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    if (Platform.OS === 'android') {
      return 'unknown';
    }
    return success ? 'completed' : 'cancelled';
  }
}
