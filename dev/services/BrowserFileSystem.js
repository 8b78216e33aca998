import {fromByteArray, toByteArray} from 'base64-js';
import MemoryFileSystem from './MemoryFileSystem';

/** Also keeps the document directory in localStorage, so that the logo survives a reload. */
export default class BrowserFileSystem extends MemoryFileSystem {
  constructor() {
    super();
    Object.entries(localStorage)
      .filter(([path]) => path.startsWith(this.documentDirectory))
      .forEach(([path, base64]) => this.files.set(path, toByteArray(base64)));
  }

  writeBytes(path, bytes) {
    super.writeBytes(path, bytes);
    if (path.startsWith(this.documentDirectory)) {
      localStorage.setItem(path, fromByteArray(bytes));
    }
  }

  removePath(path) {
    this.listPaths(path).forEach(filePath => localStorage.removeItem(filePath));
    return super.removePath(path);
  }
}
