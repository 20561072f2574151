import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../../test/apiClient.js';
import { signIn } from '../../test/factories.js';
import { createScenario, type Scenario } from '../../test/scenario.js';
import { connectEventsSocket, connectSocket } from '../../test/socketClient.js';
import { createTestServer } from '../../test/testServer.js';
import { createVideoCall } from '../../test/videoCall.js';
import { SERVER_LIMITS } from '../limits.js';

const server = await createTestServer();

/** Submits a request and returns the event that it causes. */
async function triggerChangeEvent(scenario: Scenario) {
  const { id } = getSuccessBody(await scenario.submitRequest());
  return { resource: 'driverRequest', id };
}

describe('access', () => {
  it.each([undefined, '', 'invalid', 7])('refuses token=%j', async token => {
    await expect(connectEventsSocket(server.url, token)).rejects.toThrow(
      'unauthorized',
    );
  });

  it('refuses a video token', async () => {
    const { driverToken } = await createVideoCall(server);

    await expect(connectEventsSocket(server.url, driverToken)).rejects.toThrow(
      'unauthorized',
    );
  });

  it('refuses an expired token', async () => {
    const { driver } = await createScenario(server);

    server.clock.advanceDays(SERVER_LIMITS.authSessionLifetimeDays);

    await expect(connectEventsSocket(server.url, driver.token)).rejects.toThrow(
      'unauthorized',
    );
  });

  it('refuses the main namespace', async () => {
    await expect(connectSocket(server.url, {})).rejects.toThrow('unauthorized');
  });

  it('closes the socket of a revoked auth session', async () => {
    const { officer } = await createScenario(server);
    const client = await connectEventsSocket(server.url, officer.token);

    await officer.api.post('/officer/auth/sign-out');

    expect(await client.waitForEvent('disconnect')).toBe(
      'io server disconnect',
    );
  });

  it("keeps the socket of the account's other auth session", async () => {
    const scenario = await createScenario(server);
    const otherAuthSession = await signIn(server, {
      driverId: scenario.driver.id,
    });
    const client = await connectEventsSocket(server.url, scenario.driver.token);

    await otherAuthSession.api.post('/auth/sign-out');

    const expectedEvent = await triggerChangeEvent(scenario);
    expect(await client.waitForEvent('changed')).toEqual(expectedEvent);
  });
});

describe('delivery', () => {
  it.each(['driver', 'officer', 'manager'] as const)(
    'notifies the %s',
    async role => {
      const scenario = await createScenario(server);
      const client = await connectEventsSocket(
        server.url,
        scenario[role].token,
      );

      const expectedEvent = await triggerChangeEvent(scenario);

      expect(await client.waitForEvent('changed')).toEqual(expectedEvent);
    },
  );

  it('names every record that an approval changes', async () => {
    const { scenario, rollCallId } = await createVideoCall(server);
    const client = await connectEventsSocket(server.url, scenario.driver.token);

    const { body } = await scenario.recordVerdict(rollCallId);

    await expect
      .poll(() => client.getPayloads('changed'))
      .toEqual(
        expect.arrayContaining([
          { resource: 'rollCall', id: rollCallId },
          { resource: 'trip', id: body.tripId },
        ]),
      );
  });

  it.each([
    {
      role: 'driver',
      owner: 'driver',
      createOtherScenario: (scenario: Scenario) => scenario.addDriver(),
    },
    {
      role: 'officer',
      owner: 'company',
      createOtherScenario: () => createScenario(server),
    },
  ] as const)(
    'does not notify the $role about another $owner',
    async ({ role, createOtherScenario }) => {
      const scenario = await createScenario(server);
      const otherScenario = await createOtherScenario(scenario);
      const client = await connectEventsSocket(
        server.url,
        scenario[role].token,
      );
      const otherClient = await connectEventsSocket(
        server.url,
        otherScenario.driver.token,
      );

      await triggerChangeEvent(otherScenario);
      await otherClient.waitForEvent('changed');
      const expectedEvent = await triggerChangeEvent(scenario);

      expect(await client.waitForEvent('changed')).toEqual(expectedEvent);
    },
  );
});
