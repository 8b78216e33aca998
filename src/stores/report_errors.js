import {TimeoutError} from 'es-toolkit/error/TimeoutError';

export class UnreadableLogoError extends Error {
  constructor() {
    super('the file at logoPath is absent, or not a PNG or JPEG');
    this.name = 'UnreadableLogoError';
  }
}

/** Returns 'timedOut', 'logoUnreadable' or 'failed' for an `error` of an export or preview. */
export function classifyReportError(error) {
  if (error instanceof TimeoutError) {
    return 'timedOut';
  }
  return error instanceof UnreadableLogoError ? 'logoUnreadable' : 'failed';
}
