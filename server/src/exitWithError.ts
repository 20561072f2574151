/** Prints the root cause without a stack trace and exits with status 1. */
export function exitWithError(summary: string, error: unknown): never {
  console.error(`${summary}: ${getRootCauseMessage(error)}`);
  process.exit(1);
}

function getRootCauseMessage(error: unknown): string {
  if (error instanceof AggregateError)
    return error.errors.map(getRootCauseMessage).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined
    ? error.message
    : getRootCauseMessage(error.cause);
}
