import { afterAll, expect, it } from 'vitest';
import { createAdminCli } from '../adminCli.js';
import { ApiClient } from '../apiClient.js';
import { FakeClock } from '../fakeClock.js';
import { createScenario } from '../scenario.js';
import { connectEventsSocket } from '../socketClient.js';
import { createTestEnvironment } from '../testApp.js';
import {
  expectVideoInBothDirections,
  launchVideoBrowser,
} from '../videoBrowser.js';
import { startVideoCall } from '../videoCall.js';
import { startServerProcess } from './serverProcess.js';

const { environment, database } = await createTestEnvironment();
const { runCommand } = await createAdminCli({ database });
const [driverServer, officerServer, browser] = await Promise.all([
  startServerProcess(environment, { registerCleanup: afterAll }),
  startServerProcess(environment, { registerCleanup: afterAll }),
  launchVideoBrowser(),
]);

/** The driver's requests go to one process and the officer's to the other. */
async function createSplitScenario() {
  const clock = new FakeClock();
  clock.setTime(new Date().toISOString());
  const scenario = await createScenario({
    database,
    clock,
    url: driverServer.url,
  });
  scenario.officer.api = new ApiClient(officerServer.url).withToken(
    scenario.officer.token,
  );
  return scenario;
}

it('completes a video roll call between two processes', async () => {
  const scenario = await createSplitScenario();
  const call = await startVideoCall(scenario);
  const [driverPage, officerPage] = await Promise.all([
    browser.openVideoPage(driverServer.url, call.driverToken),
    browser.openVideoPage(officerServer.url, call.officerToken),
  ]);
  await expectVideoInBothDirections(driverPage, officerPage);

  await scenario.recordVerdict(call.rollCallId, {
    verificationMethod: 'video',
  });

  expect(await scenario.getRollCall(call.rollCallId)).toMatchObject({
    status: 'approved',
    verificationMethod: 'video',
  });
  await driverPage.expectLastMessage({ type: 'state', state: 'ended' });
});

it("closes a deactivated driver's sockets on both processes", async () => {
  const { company, driver } = await createSplitScenario();
  const sockets = await Promise.all(
    [driverServer, officerServer].map(({ url }) =>
      connectEventsSocket(url, driver.token),
    ),
  );

  await runCommand(
    `deactivate-driver --company ${company.code} --email ${driver.email}`,
  );

  for (const socket of sockets)
    expect(await socket.waitForEvent('disconnect')).toBe(
      'io server disconnect',
    );
});
