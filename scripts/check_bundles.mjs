// Builds both release bundles, compiles them to Hermes bytecode, and checks that they hold
// nothing from the development directories.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';
import {getHermesCompilerPath} from './hermes_paths.mjs';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|__tests__|e2e|benchmarks|node_modules\/react-native-web)\//;
const PROMISE_IMPORT_PATTERN = /(from |require\()['"]promise['"/]/;
const KNOWN_PROMISE_IMPORTER_PATTERN =
  /^node_modules\/(react-native|@react-native-firebase\/crashlytics)\//;

/**
 * Crashlytics sends the message of any unhandled rejection in the `promise` package, and has no
 * switch for that. React Native does not use the package on Hermes, and no other module may.
 */
function assertNoPromisePackageImport({sources, sourcesContent}) {
  const importers = sources
    .filter((source, index) =>
      PROMISE_IMPORT_PATTERN.test(sourcesContent[index]),
    )
    .map(source => relative('.', source))
    .filter(source => !KNOWN_PROMISE_IMPORTER_PATTERN.test(source));
  if (importers.length > 0) {
    throw new Error(
      `The promise package is imported by ${importers.join(', ')}`,
    );
  }
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const sourceMapPath = `${bundlePath}.map`;

  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(getHermesCompilerPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const sourceMap = JSON.parse(readFileSync(sourceMapPath));
  assertNoPromisePackageImport(sourceMap);
  const developmentSources = sourceMap.sources
    .map(source => relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, with no development source.`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkBundle('ios');
checkBundle('android');
