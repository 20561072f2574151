const MAX_LISTED_PROBLEM_COUNT = 200;

export class RosterError extends Error {
  constructor(problems: string[]) {
    const lines = problems.slice(0, MAX_LISTED_PROBLEM_COUNT);
    if (problems.length > lines.length)
      lines.push(`... and ${problems.length - lines.length} more.`);
    super(['Nothing was imported.', ...lines].join('\n  '));
  }
}
