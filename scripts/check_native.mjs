// Checks what can be checked without Xcode or the Android SDK: that the native sources and
// project files parse, that the Xcode project and the files on disk agree, that both billing
// modules export each method that JavaScript calls, and that no library adds an Android permission.
import {execFileSync} from 'node:child_process';
import {findPermissionErrors} from './native/android_permissions.mjs';
import {findBillingExportErrors} from './native/billing_exports.mjs';
import {canCheckSyntax, findSyntaxErrors} from './native/syntax.mjs';
import {findXcodeProjectErrors} from './native/xcode_project.mjs';

const paths = execFileSync(
  'git',
  ['ls-files', '--cached', '--others', '--exclude-standard', 'ios', 'android'],
  {encoding: 'utf8'},
).split('\n');
const checkedPaths = paths.filter(canCheckSyntax);
const errors = [
  ...checkedPaths.flatMap(findSyntaxErrors),
  ...findXcodeProjectErrors(paths),
  ...findBillingExportErrors(),
  ...findPermissionErrors(),
];

if (errors.length > 0) {
  throw new Error(`Invalid native files:\n${errors.join('\n')}`);
}
console.log(`${checkedPaths.length} native files and the Xcode project parse.`);
