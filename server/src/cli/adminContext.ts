import type { Database } from '../db/database.js';

export interface AdminContext {
  /** A function, so that help and usage errors need no DATABASE_URL. */
  getDatabase: () => Database;
  printLine: (line: string) => void;
  /** The base of relative file paths. */
  workingDirectory: string;
}
