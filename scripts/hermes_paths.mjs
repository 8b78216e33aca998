const BINARY_DIRECTORY = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
}[process.platform];

/** The compiler that the phone builds use. */
export function getHermesCompilerPath() {
  return `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORY}/hermesc`;
}

/** A desktop interpreter, Hermes 0.12. */
export function getHermesInterpreterPath() {
  return `node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`;
}
