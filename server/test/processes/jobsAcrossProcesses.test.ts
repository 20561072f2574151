import { expect, it } from 'vitest';
import { mailOutbox, rollCalls } from '../../src/db/schema.js';
import { addDays } from '../../src/time.js';
import { createScenario } from '../scenario.js';
import { startSmtpServer } from '../smtpServer.js';
import { createTestApp } from '../testApp.js';
import { startServerProcess } from './serverProcess.js';

const POLL_OPTIONS = { timeout: 15_000 };

const app = await createTestApp();

/** Leaves a queued roll call and its outbox mail for the jobs. */
async function queuePositiveReading(ageDays: number) {
  app.clock.setTime(addDays(new Date(), -ageDays).toISOString());
  const scenario = await createScenario(app);
  const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.2 });
  return { id, managerEmail: scenario.manager.email };
}

/** A process sends one mail at a time, so this server accepts none until both run the job. */
function startBarrierSmtpServer() {
  const heldConnections: (() => void)[] = [];
  let connectionCount = 0;
  return startSmtpServer({
    onConnect(_session, acceptConnection) {
      heldConnections.push(acceptConnection);
      connectionCount += 1;
      if (connectionCount >= 2)
        heldConnections
          .splice(0)
          .forEach(acceptHeldConnection => acceptHeldConnection());
    },
  });
}

it('processes a backlog exactly once when two processes run the jobs', async () => {
  await queuePositiveReading(400);
  const recentReadings = [
    await queuePositiveReading(3),
    await queuePositiveReading(2),
    await queuePositiveReading(1),
  ];
  const { smtpUrl, mails } = await startBarrierSmtpServer();
  const environment = { ...app.environment, SMTP_URL: smtpUrl };

  await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);

  await expect
    .poll(() => app.database.$count(mailOutbox), POLL_OPTIONS)
    .toBe(0);
  await expect
    .poll(
      () => app.database.select().from(rollCalls).orderBy(rollCalls.queuedAt),
      POLL_OPTIONS,
    )
    .toMatchObject(
      recentReadings.map(({ id }) => ({ id, cancelReason: 'queue_timeout' })),
    );
  expect(mails.flatMap(mail => mail.recipients).sort()).toEqual(
    recentReadings.map(reading => reading.managerEmail).sort(),
  );
});
