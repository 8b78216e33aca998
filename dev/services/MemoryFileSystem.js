import {fromByteArray, toByteArray} from 'base64-js';

/** Keeps files as bytes by path. Setting `isFull` makes writes reject. */
export default class MemoryFileSystem {
  cacheDirectory = '/cache';
  documentDirectory = '/documents';
  files = new Map();
  isFull = false;

  listPaths(path) {
    return Array.from(this.files.keys()).filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
  }

  readBytes(path) {
    if (!this.files.has(path)) {
      throw new Error('ENOENT: no such file');
    }
    return this.files.get(path);
  }

  writeBytes(path, bytes) {
    if (this.isFull) {
      throw new Error('ENOSPC: no space left on device');
    }
    this.files.set(path, bytes);
  }

  // Directories exist only as parts of file paths.
  async makeDirectory() {}

  async pathExists(path) {
    return this.listPaths(path).length > 0;
  }

  async listFileNames(directory) {
    return this.listPaths(directory).map(path =>
      path.slice(directory.length + 1),
    );
  }

  async removePath(path) {
    this.listPaths(path).forEach(filePath => this.files.delete(filePath));
  }

  async moveFile(sourcePath, targetPath) {
    this.writeBytes(targetPath, this.readBytes(sourcePath));
    await this.removePath(sourcePath);
  }

  async getFileSize(path) {
    return this.readBytes(path).length;
  }

  async getFreeByteCount() {
    return this.isFull ? 0 : Infinity;
  }

  async readSignature(path, byteCount) {
    return String.fromCharCode(...this.readBytes(path).subarray(0, byteCount));
  }

  async readText(path) {
    return new TextDecoder('utf-8', {ignoreBOM: true}).decode(
      this.readBytes(path),
    );
  }

  async writeText(path, text) {
    this.writeBytes(path, new TextEncoder().encode(text));
  }

  async appendText(path, text) {
    const head = this.readBytes(path);
    const tail = new TextEncoder().encode(text);
    const bytes = new Uint8Array(head.length + tail.length);
    bytes.set(head);
    bytes.set(tail, head.length);
    this.writeBytes(path, bytes);
  }

  async readBase64(path) {
    return fromByteArray(this.readBytes(path));
  }

  async writeBase64(path, base64) {
    this.writeBytes(path, toByteArray(base64));
  }
}
