import assert from 'node:assert/strict';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { ApiClient } from '../test/apiClient.js';
import { createEnvironmentVariables } from '../test/environmentVariables.js';
import { RunningClock } from '../test/fakeClock.js';
import type { RegisterCleanup } from '../test/processes/childProcess.js';
import { startServerProcess } from '../test/processes/serverProcess.js';
import { createScenario } from '../test/scenario.js';
import {
  createTemporaryDirectory,
  findAvailablePort,
} from '../test/services/serviceResources.js';
import { startSmtpServer } from '../test/smtpServer.js';
import { waitUntil } from '../test/waitUntil.js';
import { DriverSimulation } from './driverSimulation.js';
import type { FaultPlan, ProcessFault } from './faultPlan.js';
import { startFaultProxy } from './faultProxy.js';
import { startPostgresCluster } from './postgresCluster.js';

/** Starts the built server with its own PostgreSQL cluster, media directory and SMTP server. */
async function startDeployment(registerCleanup: RegisterCleanup) {
  const cluster = await startPostgresCluster(
    await createTemporaryDirectory(registerCleanup),
    registerCleanup,
  );
  await migrateDatabase(cluster.url);
  const database = createDatabase(cluster.url);
  registerCleanup(() => database.$client.end());

  const { smtpUrl } = await startSmtpServer({}, registerCleanup);
  const mediaDirectory = await createTemporaryDirectory(registerCleanup);
  const environment = createEnvironmentVariables({
    DATABASE_URL: cluster.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: String(await findAvailablePort()),
    SMTP_URL: smtpUrl,
  });
  const startServer = () =>
    startServerProcess(environment, {
      nodeArguments: ['dist/main.js'],
      registerCleanup,
    });
  let server = await startServer();

  async function applyProcessFault({ type }: ProcessFault) {
    if (type === 'serverKill') {
      const exitCode = await server.stopProcess('SIGKILL');
      assert.equal(exitCode, null, 'The server had exited before SIGKILL');
      server = await startServer();
    } else {
      await cluster.restartCluster(
        type === 'postgresCrash' ? 'immediate' : 'fast',
      );
    }
  }

  return {
    serverUrl: server.url,
    database,
    mediaDirectory,
    applyProcessFault,
  };
}

/** Runs the plan's roll calls and faults concurrently. Resolves when both have finished. */
export async function runFaultPlan(
  plan: FaultPlan,
  registerCleanup: RegisterCleanup,
) {
  const { serverUrl, database, mediaDirectory, applyProcessFault } =
    await startDeployment(registerCleanup);
  const proxy = await startFaultProxy(
    serverUrl,
    plan.networkFaults,
    registerCleanup,
  );
  const scenario = await createScenario({
    database,
    clock: new RunningClock(),
    url: proxy.url,
  });
  const drivers = await Promise.all(
    plan.rollCallsByDriver.map(async plannedRollCalls => ({
      plannedRollCalls,
      simulation: new DriverSimulation(await scenario.addDriver()),
    })),
  );
  const simulations = drivers.map(driver => driver.simulation);

  async function applyProcessFaults() {
    const faults = plan.processFaults.toSorted(
      (first, second) =>
        first.finishedRollCallCount - second.finishedRollCallCount,
    );
    for (const fault of faults) {
      await waitUntil(() => {
        const { length } = simulations.flatMap(({ rollCalls }) => rollCalls);
        assert(
          length >= fault.finishedRollCallCount,
          `No progress after finishedRollCallCount=${length}`,
        );
      });
      await applyProcessFault(fault);
    }
  }

  await Promise.all([
    applyProcessFaults(),
    ...drivers.map(({ simulation, plannedRollCalls }) =>
      simulation.runPlan(plannedRollCalls),
    ),
  ]);
  await proxy.waitForRepeats();

  return {
    /** Bypasses the proxy. */
    api: new ApiClient(serverUrl),
    managerToken: scenario.manager.token,
    simulations,
    database,
    mediaDirectory,
    appliedFaults: [...proxy.appliedFaults, ...plan.processFaults],
  };
}

export type FaultRun = Awaited<ReturnType<typeof runFaultPlan>>;
