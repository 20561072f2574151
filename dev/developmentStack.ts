import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createLogger, createServer, mergeConfig, type Logger } from 'vite';
import { loadEnvironment } from '../server/src/config';
import { migrateDatabase } from '../server/src/db/migrate';
import { buildVideoPage } from '../server/video-page/build';
import { DATA_DIRECTORY } from './paths';
import { SAMPLE_COMPANIES } from './seed/sampleCompanies';
import { seedDatabase } from './seed/seedDatabase';
import { startBackend, type Backend } from './services/backend';
import { startMetro } from './services/metro';
import { createDatabaseIfMissing, getDatabaseUrl } from './services/postgres';
import { assertPortsAvailable } from './services/prerequisites';
import { requestOfficerToken } from './services/signIn';
import { createBackendPlugin } from './vite/backendPlugin';
import { createViteConfig } from './vite/viteConfig';

const PORTS = { server: 3000, Metro: 8081, preview: 5173 };

function loadSecretKey(): string {
  const filePath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(filePath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(filePath, 'utf8');
}

/** Omits the stack trace that Vite prints whenever a closing tab resets a proxied WebSocket. */
function createViteLogger(): Logger {
  const logger = createLogger('error', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) logger.error(message, options);
    },
  };
}

async function startPreview(backend: Backend): Promise<void> {
  // Signs in once per process, so that reloads and further tabs do not reach the sign-in rate limits.
  const officerTokens = await Promise.all(
    SAMPLE_COMPANIES.map(company => requestOfficerToken(backend, company)),
  );
  backend.smtpServer.clearEmails();

  const viteServer = await createServer(
    mergeConfig(createViteConfig('development'), {
      customLogger: createViteLogger(),
      plugins: [createBackendPlugin(backend, officerTokens)],
      server: {
        host: '127.0.0.1',
        port: PORTS.preview,
        strictPort: true,
        warmup: { clientFiles: ['./*.html'] },
      },
    }),
  );
  await viteServer.listen();
}

function printSummary(): void {
  const logins = SAMPLE_COMPANIES.flatMap(({ code, drivers }) =>
    drivers.map(
      ({ email, historyDayCount }) =>
        `${code}  ${email}${historyDayCount ? '  (with history)' : ''}`,
    ),
  );
  console.log(`
  Preview      http://localhost:${PORTS.preview}
  Server       http://localhost:${PORTS.server}
  Metro        http://localhost:${PORTS.Metro}

  Test logins  ${logins.join('\n               ')}

  Sign-in codes appear here and in the preview's inbox. Ctrl-C stops everything.
`);
}

export async function runDevelopmentStack(): Promise<void> {
  // Every service but Metro runs in this process, and Metro is stopped on exit.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }

  const databaseUrl = getDatabaseUrl();
  await assertPortsAvailable(PORTS);
  await createDatabaseIfMissing(databaseUrl);
  console.log('Starting the server, Metro and the preview…');
  await Promise.all([migrateDatabase(databaseUrl), buildVideoPage()]);

  const { PUBLIC_URL, TURN_URLS, TURN_SECRET } = loadEnvironment();
  const backend = await startBackend({
    DATABASE_URL: databaseUrl,
    PORT: String(PORTS.server),
    PUBLIC_URL: PUBLIC_URL || `http://localhost:${PORTS.server}`,
    SECRET_KEY: loadSecretKey(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    TURN_URLS,
    TURN_SECRET,
  });
  startMetro(PORTS.Metro);
  await seedDatabase(backend.config, new Date());
  await startPreview(backend);

  backend.smtpServer.subscribeToEmails(({ recipient, signInCode }) => {
    if (!signInCode) return;
    console.log(`  Sign-in code for ${recipient}: ${signInCode}`);
  });
  printSummary();
}
