import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { RunningClock } from '../fakeClock.js';
import { createScenario } from '../scenario.js';
import { connectEventsSocket } from '../socketClient.js';
import { createTestEnvironment } from '../testApp.js';
import {
  SERVER_DIRECTORY,
  startServerProcess,
} from '../processes/serverProcess.js';

const { environment, database } = await createTestEnvironment();

it('is 0 for a server that receives SIGTERM with an open socket', async () => {
  const { url, stopProcess } = await startServerProcess(environment);
  const clock = new RunningClock();
  const { driver } = await createScenario({ database, clock, url });
  await connectEventsSocket(url, driver.token);

  expect(await stopProcess('SIGTERM')).toBe(0);
});

it('is 1 for an admin command that fails', () => {
  const result = spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'src/cli/main.ts',
      'list-drivers',
      '--company',
      'UNKNOWN1',
    ],
    {
      cwd: SERVER_DIRECTORY,
      env: environment,
      encoding: 'utf8',
    },
  );

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('No company has code=UNKNOWN1');
});
