export const BUNDLE_FRAME =
  '    at saveClient (address at index.android.bundle:1:4821)';
export const SANITIZED_STACK = `Error: Message redacted\n${BUNDLE_FRAME}`;

/** Returns an error with `message` and the stack that Hermes gives it in a release build. */
export function buildReleaseError(message, frameLines = [BUNDLE_FRAME]) {
  const error = new TypeError(message);
  error.stack = [error.toString(), ...frameLines].join('\n');
  return error;
}
