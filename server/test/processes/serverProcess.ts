import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { startProcess, type RegisterCleanup } from './childProcess.js';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);

/** Empty values keep a developer's server/.env from pointing the process at real services. */
const DISABLED_SERVICES = {
  S3_BUCKET: '',
  S3_REGION: '',
  S3_ENDPOINT: '',
  S3_ACCESS_KEY_ID: '',
  S3_SECRET_ACCESS_KEY: '',
  TURN_URLS: '',
  TURN_SECRET: '',
};

interface ServerProcessOptions {
  nodeArguments?: string[];
  registerCleanup?: RegisterCleanup;
}

/** Runs the server's entry point in its own process, on the system clock. */
export async function startServerProcess(
  environment: Record<string, string>,
  {
    nodeArguments = ['--import', 'tsx', 'src/main.ts'],
    registerCleanup = onTestFinished,
  }: ServerProcessOptions = {},
) {
  const { pid, stopProcess, waitUntilReady } = await startProcess(
    process.execPath,
    nodeArguments,
    {
      cwd: SERVER_DIRECTORY,
      env: { ...DISABLED_SERVICES, ...environment, LOG_LEVEL: 'info' },
    },
    registerCleanup,
  );
  return { url: await waitUntilReady(parseListeningUrl), pid, stopProcess };
}

function parseListeningUrl(output: string) {
  const url = /"url":"([^"]+)"/.exec(output)?.[1];
  assert(url, 'The server has not logged its URL');
  return url;
}
