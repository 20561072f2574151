import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { createDatabase, type Database } from '../db/database.js';
import { exitWithError } from '../exitWithError.js';
import { createAdminProgram } from './adminProgram.js';

let database: Database | undefined;

try {
  await createAdminProgram({
    getDatabase: () =>
      (database ??= createDatabase(parseDatabaseUrl(loadEnvironment()))),
    printLine: console.log,
    // npm changes to the package's directory and keeps the caller's in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  }).parseAsync();
  await database?.$client.end();
} catch (error) {
  exitWithError('error', error);
}
