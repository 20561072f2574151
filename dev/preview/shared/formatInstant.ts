/** Formats an ISO 8601 instant as `Tue 17:30`. */
export function formatInstant(instant: string): string {
  return new Date(instant).toLocaleString('en-GB', {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}
