import { expect, it, onTestFinished } from 'vitest';
import { FakeClock } from '../test/fakeClock.js';
import { createScenario } from '../test/scenario.js';
import { startSmtpServer } from '../test/smtpServer.js';
import { createTestEnvironment } from '../test/testApp.js';
import { startServer } from './server.js';

const { config, database } = await createTestEnvironment();
const clock = new FakeClock();

it('finishes a running request before it closes', async () => {
  const heldConnections: (() => void)[] = [];
  const { smtpUrl } = await startSmtpServer({
    onConnect: (_session, acceptConnection) =>
      heldConnections.push(acceptConnection),
  });
  const server = await startServer({ config: { ...config, smtpUrl }, clock });
  const { company, driver } = await createScenario({
    database,
    clock,
    url: server.url,
  });
  const response = driver.api.post('/auth/email-code', {
    companyCode: company.code,
    email: driver.email,
  });
  await expect.poll(() => heldConnections).toHaveLength(1);

  const closing = server.close();
  heldConnections.forEach(acceptConnection => acceptConnection());
  await closing;

  expect(await response).toMatchObject({ status: 200 });
});

it('delivers outbox mail that a stopped process left', async () => {
  const { smtpUrl, mails } = await startSmtpServer();
  const options = { config: { ...config, smtpUrl }, clock };
  const firstServer = await startServer(options);
  const scenario = await createScenario({
    database,
    clock,
    url: firstServer.url,
  });
  await scenario.createQueuedRollCall({ readingMgL: 0.2 });
  await firstServer.close();

  const secondServer = await startServer(options);
  onTestFinished(() => secondServer.close());

  await expect
    .poll(() => mails)
    .toMatchObject([{ recipients: [scenario.manager.email] }]);
});

it('fails to start on a port that is in use', async () => {
  const server = await startServer({ config, clock });
  onTestFinished(() => server.close());

  await expect(
    startServer({
      config: { ...config, port: Number(new URL(server.url).port) },
    }),
  ).rejects.toThrow('EADDRINUSE');
});
