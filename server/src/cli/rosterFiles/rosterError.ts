const MAX_LISTED_ERROR_COUNT = 200;

export class RosterError extends Error {
  constructor(errorMessages: string[]) {
    const lines = errorMessages.slice(0, MAX_LISTED_ERROR_COUNT);
    if (errorMessages.length > lines.length)
      lines.push(`... and ${errorMessages.length - lines.length} more.`);
    super(['Nothing was imported.', ...lines].join('\n  '));
  }
}
