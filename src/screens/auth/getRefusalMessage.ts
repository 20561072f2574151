import { ApiError, isTransientError } from '../../api/errors';

/** Returns the server's reason for refusing the driver's input, or rethrows any other error. */
export function getRefusalMessage(error: unknown): string {
  if (
    !(error instanceof ApiError) ||
    isTransientError(error) ||
    !error.localizedMessage
  ) {
    throw error;
  }
  return Object.values(error.fieldErrors)[0] ?? error.localizedMessage;
}
