import {unzipSync, zipSync} from 'fflate';

/** Writes and reads real zip files on a MemoryFileSystem. */
export default class MemoryZipArchive {
  constructor(fileSystem) {
    this.fileSystem = fileSystem;
  }

  async createArchive(inputDirectory, zipPath) {
    const fileNames = await this.fileSystem.listFileNames(inputDirectory);
    const files = fileNames.map(fileName => [
      fileName,
      this.fileSystem.readBytes(`${inputDirectory}/${fileName}`),
    ]);
    this.fileSystem.writeBytes(zipPath, zipSync(Object.fromEntries(files)));
  }

  async listEntries(zipPath) {
    const entries = [];
    unzipSync(this.fileSystem.readBytes(zipPath), {
      filter({name, originalSize}) {
        entries.push({
          path: name,
          size: originalSize,
          isDirectory: name.endsWith('/'),
          isEncrypted: false,
        });
        return false;
      },
    });
    return entries;
  }

  async extractEntry(zipPath, entryPath, outputDirectory) {
    const files = unzipSync(this.fileSystem.readBytes(zipPath), {
      filter: ({name}) => name === entryPath,
    });
    const path = `${outputDirectory}/${entryPath}`;
    this.fileSystem.writeBytes(path, files[entryPath]);
    return path;
  }
}
