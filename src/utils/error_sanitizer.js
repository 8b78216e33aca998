const REDACTED_MESSAGE = 'Message redacted';

// A Hermes frame in a release bundle. The directory is matched but not captured.
const FRAME_PATTERN =
  /^ {4}at ([\w$.? ]+) \((address at )?(?:.*\/)?(index\.android\.bundle|main\.jsbundle):(\d+):(\d+)\)$/;

/**
 * Returns the bundle frames of `error`, which can be any thrown value. A stack starts with the
 * name and message, whose lines can imitate frames, so a stack that starts otherwise gives none.
 */
function extractFrames(error) {
  try {
    const header = `${Error.prototype.toString.call(error)}\n`;
    if (!error.stack.startsWith(header)) {
      return [];
    }
    return error.stack
      .slice(header.length)
      .split('\n')
      .map(line => FRAME_PATTERN.exec(line))
      .filter(Boolean)
      .map(([, methodName, addressPrefix = '', file, lineNumber, column]) => ({
        methodName,
        addressPrefix,
        file,
        lineNumber: Number(lineNumber),
        column: Number(column),
      }));
  } catch {
    // `error` has no readable stack. Rethrowing would make React Native send it unsanitized.
    return [];
  }
}

function formatFrame({methodName, addressPrefix, file, lineNumber, column}) {
  return `    at ${methodName} (${addressPrefix}${file}:${lineNumber}:${column})`;
}

/** Returns a new Error with a constant message and only the stack frames of `error`. */
export function sanitizeError(error) {
  const sanitizedError = new Error(REDACTED_MESSAGE);
  sanitizedError.stack = [
    sanitizedError.toString(),
    ...extractFrames(error).map(formatFrame),
  ].join('\n');
  return sanitizedError;
}

/** Does the same for the `exceptionData` that React Native hands to its native side. */
export function sanitizeExceptionData(exceptionData) {
  const frames = extractFrames({
    name: exceptionData.name ?? '',
    message: exceptionData.originalMessage ?? exceptionData.message,
    stack: exceptionData.extraData?.rawStack,
  });
  return {
    id: exceptionData.id,
    isFatal: exceptionData.isFatal,
    name: 'Error',
    message: REDACTED_MESSAGE,
    originalMessage: null,
    componentStack: null,
    extraData: {},
    stack: frames.map(({addressPrefix, column, ...frame}) => ({
      ...frame,
      // React Native's columns are zero-based, which a bytecode address already is.
      column: addressPrefix ? column : column - 1,
    })),
  };
}
