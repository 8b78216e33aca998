import {existsSync} from 'node:fs';
import {join} from 'node:path';
import xcode from 'xcode';

const XCODE_PROJECT_PATH = 'ios/Yohashira.xcodeproj/project.pbxproj';

export function findXcodeProjectErrors(sourcePaths) {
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
