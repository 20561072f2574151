import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { ApiClient, getSuccessBody } from '../apiClient.js';
import {
  SERVER_DIRECTORY,
  startServerProcess,
} from '../processes/serverProcess.js';
import { createScenario } from '../scenario.js';
import { createTestApp } from '../testApp.js';
import { cloneDatabase } from '../testDatabase.js';
import { createTemporaryDirectory } from './serviceResources.js';

const runProgram = promisify(execFile);

const app = await createTestApp();
const backupDirectory = await createTemporaryDirectory();

/** Returns the environment of a new database and media directory with the same contents. */
async function backUpAndRestore() {
  const dumpPath = join(backupDirectory, 'shirafu.dump');
  const mediaDirectory = join(backupDirectory, 'media');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    app.config.databaseUrl,
  ]);
  await cp(app.mediaDirectory, mediaDirectory, { recursive: true });

  const emptyDatabase = await cloneDatabase();
  onTestFinished(emptyDatabase.drop);
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${emptyDatabase.url}`,
    dumpPath,
  ]);
  return {
    ...app.environment,
    DATABASE_URL: emptyDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory,
  };
}

async function downloadContents(api: ApiClient, path: string) {
  const response = await api.get(path);
  return { body: getSuccessBody(response), text: response.text };
}

it('serves a restored backup unchanged from the built server', async () => {
  app.clock.setTime(new Date().toISOString());
  const scenario = await createScenario(app);
  const { id, photoKey } = await scenario.createDecidedRollCall();
  await scenario.confirmRollCall(id);
  await runProgram('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });

  const restoredServer = await startServerProcess(await backUpAndRestore(), {
    nodeArguments: ['dist/main.js'],
  });

  const restoredApi = new ApiClient(restoredServer.url).withToken(
    scenario.manager.token,
  );
  for (const path of [
    `/officer/rollcalls/${id}`,
    `/officer/media/${photoKey}`,
    '/officer/exports/rollcalls.csv',
    '/officer/exports/trips.csv',
  ]) {
    expect(await downloadContents(restoredApi, path)).toEqual(
      await downloadContents(scenario.manager.api, path),
    );
  }
});
