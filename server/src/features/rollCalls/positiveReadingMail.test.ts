import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { deliverOutboxMail } from '../../mail/mailOutbox.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

const listManagerMails = () => app.mailer.listMails(scenario.manager.email);

it('reports the reading to the manager even after a cancellation', async () => {
  const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.2 });
  await scenario.cancelRollCall(id);

  await deliverOutboxMail(app);

  expect(listManagerMails()).toMatchObject([
    {
      text: expect.stringMatching(/山田 太郎.*0\.20 mg\/L.*2027-04-02 08:30/s),
    },
  ]);
});

it('sends nothing to an officer who is not a manager', async () => {
  await scenario.createQueuedRollCall({ readingMgL: 0.2 });

  await deliverOutboxMail(app);

  expect(app.mailer.listMails(scenario.officer.email)).toEqual([]);
});

it('sends nothing for a reading of zero', async () => {
  await scenario.createQueuedRollCall();

  await deliverOutboxMail(app);

  expect(listManagerMails()).toEqual([]);
});

it('delivers after an SMTP outage', async () => {
  app.mailer.isAvailable = false;
  await scenario.createQueuedRollCall({ readingMgL: 0.2 });
  await deliverOutboxMail(app);
  app.mailer.isAvailable = true;
  app.clock.advanceMinutes(1);

  await deliverOutboxMail(app);

  expect(listManagerMails()).toHaveLength(1);
});

it('delivers once when jobs run concurrently', async () => {
  await scenario.createQueuedRollCall({ readingMgL: 0.2 });

  await Promise.all([
    deliverOutboxMail(app),
    deliverOutboxMail(app),
    deliverOutboxMail(app),
  ]);

  expect(listManagerMails()).toHaveLength(1);
});

it('delivers once when the queue request is repeated', async () => {
  const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.2 });
  await deliverOutboxMail(app);
  await scenario.queueRollCall(id);
  app.clock.advanceMinutes(60);

  await deliverOutboxMail(app);

  expect(listManagerMails()).toHaveLength(1);
});
