import {existsSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
// Crashlytics needs these.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

function listPermissions(manifestPath) {
  const {manifest} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName === 'uses-permission',
  }).parse(readFileSync(manifestPath));
  return manifest['uses-permission'] ?? [];
}

export function findPermissionErrors() {
  const removedNames = listPermissions(ANDROID_MANIFEST_PATH)
    .filter(({node}) => node === 'remove')
    .map(({name}) => name);
  const knownNames = [...EXPECTED_PERMISSIONS, ...removedNames];
  return Object.keys(JSON.parse(readFileSync('package.json')).dependencies)
    .flatMap(packageName => [
      `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
      `node_modules/${packageName}/android/src/main/AndroidManifestNew.xml`,
    ])
    .filter(path => existsSync(path))
    .flatMap(path =>
      listPermissions(path)
        .filter(({name}) => !knownNames.includes(name))
        .map(({name}) => `${path}: adds ${name} to the app`),
    );
}
