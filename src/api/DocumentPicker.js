import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {toFilePath, toFileUrl} from './file_urls';

const LOCAL_COPY_NAME = 'picked_file';

function mapCancellationToNull(error) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export default class DocumentPicker {
  /** Resolves to `{uri, name, size}`, or to null on cancel. `name` and `size` can be null. */
  async pickFile() {
    // Providers disagree on the types of zip and CSV files, so the content is validated instead.
    const files = await pick({type: [types.allFiles]}).catch(
      mapCancellationToNull,
    );
    return (
      files && {uri: files[0].uri, name: files[0].name, size: files[0].size}
    );
  }

  /** Copies a picked file, once, into a new directory of the cache, and resolves to its path. */
  async copyToCache({uri}) {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: LOCAL_COPY_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error('keepLocalCopy returned the status "error"');
    }
    return toFilePath(copy.localUri);
  }

  /** Shows the system save dialog. Resolves to 'completed' or 'cancelled'. */
  async saveFile({path, fileName, mimeType}) {
    const results = await saveDocuments({
      sourceUris: [toFileUrl(path)],
      fileName,
      mimeType,
      copy: true,
    }).catch(mapCancellationToNull);
    if (results?.[0].error) {
      throw new Error('saveDocuments returned an error');
    }
    return results ? 'completed' : 'cancelled';
  }
}
