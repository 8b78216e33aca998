import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {BYTE_ORDER_MARK} from '../utils/file_signatures';

const BYTE_ORDER_MARK_BASE64 = '77u/';

/**
 * Files by absolute path. Contents go through blob-util, which hands strings straight to native
 * code; react-native-fs converts them in JavaScript, which takes seconds for a backup.
 */
export default class FileSystem {
  cacheDirectory = CachesDirectoryPath;
  /** On iOS this path changes with each app update, so never store it. */
  documentDirectory = DocumentDirectoryPath;

  /** Creates `path` with its parents, excluded from iCloud backups. */
  makeDirectory(path) {
    return mkdir(path, {NSURLIsExcludedFromBackupKey: true});
  }

  pathExists(path) {
    return exists(path);
  }

  listFileNames(directory) {
    return readdir(directory);
  }

  /** Removes a file or a directory with its contents. An absent `path` is not an error. */
  async removePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  }

  /** `targetPath` must not exist. */
  moveFile(sourcePath, targetPath) {
    return moveFile(sourcePath, targetPath);
  }

  async getFileSize(path) {
    return Number((await stat(path)).size);
  }

  async getFreeByteCount() {
    return (await getFSInfo()).freeSpace;
  }

  /** Resolves to the first `byteCount` bytes of the file, one character each. */
  readSignature(path, byteCount) {
    return read(path, byteCount, 0, 'ascii');
  }

  readText(path) {
    return BlobUtil.fs.readFile(path, 'utf8');
  }

  async writeText(path, text) {
    // iOS drops a leading BOM when it converts a string to an NSString, so the BOM goes as bytes.
    if (text.startsWith(BYTE_ORDER_MARK)) {
      await this.writeBase64(path, BYTE_ORDER_MARK_BASE64);
      await this.appendText(path, text.slice(1));
    } else {
      await BlobUtil.fs.writeFile(path, text, 'utf8');
    }
  }

  appendText(path, text) {
    return BlobUtil.fs.appendFile(path, text, 'utf8');
  }

  readBase64(path) {
    return BlobUtil.fs.readFile(path, 'base64');
  }

  writeBase64(path, base64) {
    return BlobUtil.fs.writeFile(path, base64, 'base64');
  }
}
