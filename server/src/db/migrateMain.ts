import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { exitWithError } from '../exitWithError.js';
import { migrateDatabase } from './migrate.js';

try {
  await migrateDatabase(parseDatabaseUrl(loadEnvironment()));
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError('Migration failed', error);
}
