import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { mailOutbox, rollCalls } from '../../src/db/schema.js';
import { addDays, addMinutes } from '../../src/time.js';
import { createAdminCli } from '../adminCli.js';
import { ApiClient } from '../apiClient.js';
import { createOfficer } from '../factories.js';
import { createScenario } from '../scenario.js';
import { connectEventsSocket } from '../socketClient.js';
import { createTestApp } from '../testApp.js';
import {
  expectVideoInBothDirections,
  launchVideoBrowser,
} from '../videoBrowser.js';
import { startVideoCall } from '../videoCall.js';
import { startBarrierSmtpServer } from './barrierSmtpServer.js';
import { startServerProcess } from './serverProcess.js';

/** Runs no jobs. Its clock dates the records that the two processes then find. */
const app = await createTestApp();
const { runCommand } = await createAdminCli(app);

function createScenarioAt(time: Date, url = app.url) {
  app.clock.setTime(time.toISOString());
  return createScenario({ ...app, url });
}

// Created first, because the purge runs when a process starts.
const expiredScenario = await createScenarioAt(addDays(new Date(), -400));
const expiredRollCall = await expiredScenario.createDecidedRollCall();

const { smtpUrl, mails } = await startBarrierSmtpServer(2);
const environment = { ...app.environment, SMTP_URL: smtpUrl };
const [driverServer, officerServer, browser] = await Promise.all([
  startServerProcess(environment, { registerCleanup: afterAll }),
  startServerProcess(environment, { registerCleanup: afterAll }),
  launchVideoBrowser(),
]);

it('completes a video roll call with the officer on the other process', async () => {
  const scenario = await createScenarioAt(new Date(), driverServer.url);
  scenario.officer.api = new ApiClient(officerServer.url).withToken(
    scenario.officer.token,
  );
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
  const { company, driver } = await createScenarioAt(new Date());
  const sockets = await Promise.all(
    [driverServer, officerServer].map(({ url }) =>
      connectEventsSocket(url, driver.token),
    ),
  );

  await runCommand(
    `deactivate-driver --company ${company.code} --email ${driver.email}`,
  );

  for (const socket of sockets) {
    expect(await socket.waitForEvent('disconnect')).toBe(
      'io server disconnect',
    );
  }
});

describe('jobs on both processes', () => {
  const pollRollCallRows = (id: string) =>
    expect.poll(() =>
      app.database.select().from(rollCalls).where(eq(rollCalls.id, id)),
    );

  it('purge an expired roll call', async () => {
    await pollRollCallRows(expiredRollCall.id).toEqual([]);
  });

  it('handle a timed-out positive reading exactly once', async () => {
    const scenario = await createScenarioAt(addMinutes(new Date(), -11));
    const secondManager = await createOfficer(app, {
      companyId: scenario.company.id,
      role: 'manager',
    });

    const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.2 });

    await pollRollCallRows(id).toMatchObject([
      { cancelReason: 'queue_timeout' },
    ]);
    await expect.poll(() => app.database.$count(mailOutbox)).toBe(0);
    expect(mails.flatMap(mail => mail.recipients).toSorted()).toEqual(
      [scenario.manager.email, secondManager.email].toSorted(),
    );
  });
});
