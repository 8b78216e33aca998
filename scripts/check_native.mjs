// Checks what can be checked without Xcode or the Android SDK: that the native sources and
// project files parse, that the Xcode project and the files on disk agree, that both billing
// modules export each method that JavaScript calls, and that no library adds an Android permission.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {extname, join} from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import xcode from 'xcode';

const XCODE_PROJECT_PATH = 'ios/Yohashira.xcodeproj/project.pbxproj';
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
// Crashlytics needs these.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];
const BILLING_EXPORT_PATTERNS = {
  'ios/Yohashira/StoreBilling.swift': /@objc func (\w+)/g,
  'ios/Yohashira/StoreBillingBridge.m': /RCT_EXTERN_METHOD\((\w+)/g,
  'android/app/src/main/java/jp/yohashira/app/StoreBillingModule.kt':
    /@ReactMethod\s+fun (\w+)/g,
};

registerDynamicLanguage({kotlin, swift});

function findSyntaxErrors(language, source) {
  return parse(language, source)
    .root()
    .findAll({rule: {kind: 'ERROR'}})
    .map(node => `syntax error at line ${node.range().start.line + 1}`);
}

function findXmlErrors(source) {
  const result = XMLValidator.validate(source);
  return result === true
    ? []
    : [`${result.err.msg} at line ${result.err.line}`];
}

const CHECKS_BY_EXTENSION = {
  '.kt': source => findSyntaxErrors('kotlin', source),
  '.swift': source => findSyntaxErrors('swift', source),
  '.plist': findXmlErrors,
  '.storyboard': findXmlErrors,
  '.xcprivacy': findXmlErrors,
  '.xml': findXmlErrors,
};

function findXcodeProjectErrors(sourcePaths) {
  const references = Object.values(
    xcode.project(XCODE_PROJECT_PATH).parseSync().pbxFileReferenceSection(),
  );
  const referencedPaths = references
    .map(reference => reference.path?.replaceAll('"', '') ?? '')
    .filter(path => /^(Yohashira|\.\.)\//.test(path))
    .map(path => join('ios', path));
  return [
    ...referencedPaths
      .filter(path => !existsSync(path))
      .map(path => `${path}: in the Xcode project but not on disk`),
    ...sourcePaths
      .filter(
        path => /\.(swift|mm?)$/.test(path) && !referencedPaths.includes(path),
      )
      .map(path => `${path}: not in the Xcode project`),
  ];
}

function listMethodNames(path, pattern) {
  return Array.from(
    readFileSync(path, 'utf8').matchAll(pattern),
    match => match[1],
  );
}

function findBillingExportErrors() {
  const calledNames = listMethodNames(
    'src/api/Billing.js',
    /nativeModule\.(\w+)\(/g,
  );
  return Object.entries(BILLING_EXPORT_PATTERNS).flatMap(([path, pattern]) => {
    const exportedNames = listMethodNames(path, pattern);
    return calledNames
      .filter(name => !exportedNames.includes(name))
      .map(name => `${path}: does not export ${name}`);
  });
}

function listPermissions(manifestPath) {
  const {manifest} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName === 'uses-permission',
  }).parse(readFileSync(manifestPath));
  return manifest['uses-permission'] ?? [];
}

function findPermissionErrors() {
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

const paths = execFileSync(
  'git',
  ['ls-files', '--cached', '--others', '--exclude-standard', 'ios', 'android'],
  {encoding: 'utf8'},
).split('\n');
const checkedPaths = paths.filter(path => extname(path) in CHECKS_BY_EXTENSION);
const errors = [
  ...checkedPaths.flatMap(path =>
    CHECKS_BY_EXTENSION[extname(path)](readFileSync(path, 'utf8')).map(
      error => `${path}: ${error}`,
    ),
  ),
  ...findXcodeProjectErrors(paths),
  ...findBillingExportErrors(),
  ...findPermissionErrors(),
];

if (errors.length > 0) {
  throw new Error(`Invalid native files:\n${errors.join('\n')}`);
}
console.log(`${checkedPaths.length} native files and the Xcode project parse.`);
