import {readFileSync} from 'node:fs';

/** Reads a data file of a devDependency. `path` is relative to node_modules. */
export function readPackageFile(path) {
  return readFileSync(new URL(`../../node_modules/${path}`, import.meta.url));
}

export function readPackageJson(path) {
  return JSON.parse(readPackageFile(path));
}
