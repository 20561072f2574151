import { assertServerPackagesInstalled } from './services/prerequisites';
import { SetupError } from './services/SetupError';

try {
  assertServerPackagesInstalled();
  // Imported after the check, because it loads the server's packages.
  const { runDevelopmentStack } = await import('./developmentStack');
  await runDevelopmentStack();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
