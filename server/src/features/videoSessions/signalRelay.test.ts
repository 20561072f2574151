import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import {
  ANSWER,
  connectVideoSocket,
  OFFER,
} from '../../../test/socketClient.js';
import { createTestServer } from '../../../test/testServer.js';
import { startVideoCall } from '../../../test/videoCall.js';
import { MESSAGE_RATE_LIMIT } from './signalRelay.js';

const TURN_URL = 'turns:turn.example.com:443';
const TURN_SECRET = 'shared secret';

const server = await createTestServer({ TURN_URLS: TURN_URL, TURN_SECRET });

async function connectBothRoles(scenario?: Scenario) {
  const call = await startVideoCall(scenario ?? (await createScenario(server)));
  const driver = await connectVideoSocket(server.url, call.driverToken);
  const officer = await connectVideoSocket(server.url, call.officerToken);
  return { ...call, driver, officer };
}

describe('signals', () => {
  it("relays the driver's offer to the officer", async () => {
    const { driver, officer } = await connectBothRoles();

    await driver.sendSignal(OFFER);

    expect(await officer.waitForEvent('signal')).toEqual(OFFER);
  });

  it('relays a signal that requests no acknowledgement', async () => {
    const { driver, officer } = await connectBothRoles();

    officer.socket.emit('signal', ANSWER, 'not a function');

    expect(await driver.waitForEvent('signal')).toEqual(ANSWER);
  });

  it.each([
    {
      owner: 'driver',
      createOtherScenario: (scenario: Scenario) => scenario.addDriver(),
    },
    { owner: 'company', createOtherScenario: () => createScenario(server) },
  ])(
    'relays nothing from the call of another $owner',
    async ({ createOtherScenario }) => {
      const { scenario, driver, officer } = await connectBothRoles();
      const otherCall = await connectBothRoles(
        await createOtherScenario(scenario),
      );

      await otherCall.driver.sendSignal({ ...OFFER, sdp: 'other call' });
      await otherCall.officer.waitForEvent('signal');
      await driver.sendSignal(OFFER);

      expect(await officer.waitForEvent('signal')).toEqual(OFFER);
    },
  );

  it.each([
    { description: 'is null', signal: null },
    { description: 'belongs to the other role', signal: ANSWER },
    {
      description: 'has no negotiationId',
      signal: { ...OFFER, negotiationId: undefined },
    },
    {
      description: 'has an oversized sdp',
      signal: { ...OFFER, sdp: 'a'.repeat(32_001) },
    },
  ])('refuses a signal that $description', async ({ signal }) => {
    const { driver } = await connectBothRoles();

    expect(await driver.sendSignal(signal)).toBe('invalid');
  });

  it('closes a socket that sends more than 64 KB', async () => {
    const { driver } = await connectBothRoles();

    driver.socket.emit('signal', 'a'.repeat(65 * 1024));

    expect(await driver.waitForEvent('disconnect')).toBe('transport close');
  });

  it('refuses signals above the rate limit', async () => {
    const { driver } = await connectBothRoles();

    const acknowledgements = await Promise.all(
      Array.from({ length: MESSAGE_RATE_LIMIT.points + 1 }, () =>
        driver.sendSignal(OFFER),
      ),
    );

    expect(acknowledgements.slice(-2)).toEqual(['accepted', 'rate_limited']);
  });
});

describe('connection reports', () => {
  it('records only the reporting role', async () => {
    const { scenario, rollCallId, officer } = await connectBothRoles();

    await officer.reportPeerConnected();

    expect(await scenario.getRecord(rollCallId)).toMatchObject({
      driverConnectedAt: null,
      officerConnectedAt: server.clock.getInstant(),
    });
  });

  it('keeps the time of the first report', async () => {
    const { scenario, rollCallId, driver } = await connectBothRoles();
    const expectedTime = server.clock.getInstant();
    await driver.reportPeerConnected();
    server.clock.advanceMinutes(1);

    await driver.reportPeerConnected();

    expect(await scenario.getRecord(rollCallId)).toMatchObject({
      driverConnectedAt: expectedTime,
    });
  });
});

it('issues TURN credentials that expire 5 minutes after the verdict deadline', async () => {
  const { rollCallId, driver } = await connectBothRoles();
  const username = `${Date.parse(server.clock.getInstant(20)) / 1000}:${rollCallId}-driver`;
  const credential = createHmac('sha1', TURN_SECRET)
    .update(username)
    .digest('base64');

  expect(driver.joinResult.iceServers).toEqual([
    { urls: [TURN_URL], username, credential },
  ]);
});
