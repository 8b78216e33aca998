import {Platform} from 'react-native';
import {listContents, unzip, zip} from 'react-native-zip-archive';

/** Zip files by absolute path. */
export default class ZipArchive {
  /** Puts the files of `inputDirectory` at the root of `zipPath`, which must not exist. */
  async createArchive(inputDirectory, zipPath) {
    await zip(inputDirectory, zipPath);
  }

  /** Resolves to `[{path, size, isDirectory, isEncrypted}]`. `size` is the declared, unpacked one. */
  listEntries(zipPath) {
    return listContents(zipPath);
  }

  /** Extracts `entryPath` below `outputDirectory`, and resolves to the path of the file. */
  async extractEntry(zipPath, entryPath, outputDirectory) {
    await unzip(zipPath, outputDirectory, {entries: [entryPath]});
    // Some Windows tools separate with a backslash, which only Android makes a directory of.
    const relativePath =
      Platform.OS === 'android' ? entryPath.replaceAll('\\', '/') : entryPath;
    return `${outputDirectory}/${relativePath}`;
  }
}
