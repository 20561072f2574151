import { describe, expect, it } from 'vitest';
import { connectVideoSocket, OFFER } from '../../../test/socketClient.js';
import { createTestServer } from '../../../test/testServer.js';
import { createVideoCall } from '../../../test/videoCall.js';
import { LIMITS } from '../../limits.js';
import { createVideoSession } from './videoSessionTokens.js';

const server = await createTestServer();

async function signDriverToken(secretKey: string) {
  const { scenario, rollCallId } = await createVideoCall(server);
  const { token } = await createVideoSession(
    { ...server.config, secretKey },
    {
      rollCallId,
      role: 'driver',
      authSessionId: scenario.driver.authSessionId,
      expiresAt: new Date(server.clock.getInstant(60)),
    },
  );
  return token;
}

describe('the handshake', () => {
  it.each(['driver', 'officer'] as const)(
    'admits the %s in that role',
    async role => {
      const call = await createVideoCall(server);

      const { joinResult } = await connectVideoSocket(
        server.url,
        call[`${role}Token`],
      );

      expect(joinResult.role).toBe(role);
    },
  );

  it.each([undefined, '', 'invalid', 7, { length: 1 }])(
    'refuses token=%j',
    async token => {
      await expect(connectVideoSocket(server.url, token)).rejects.toThrow(
        'unauthorized',
      );
    },
  );

  it('refuses a bearer token', async () => {
    const { scenario } = await createVideoCall(server);

    await expect(
      connectVideoSocket(server.url, scenario.officer.token),
    ).rejects.toThrow('unauthorized');
  });

  it('refuses a token signed with another key', async () => {
    const token = await signDriverToken('another secret key');

    await expect(connectVideoSocket(server.url, token)).rejects.toThrow(
      'unauthorized',
    );
  });

  it("refuses the officer's claims with the driver's signature", async () => {
    const { driverToken, officerToken } = await createVideoCall(server);
    const token = [
      ...officerToken.split('.').slice(0, 2),
      driverToken.split('.')[2],
    ].join('.');

    await expect(connectVideoSocket(server.url, token)).rejects.toThrow(
      'unauthorized',
    );
  });

  it('refuses the token of a revoked auth session', async () => {
    const { scenario, driverToken } = await createVideoCall(server);

    await scenario.driver.api.post('/auth/sign-out');

    await expect(connectVideoSocket(server.url, driverToken)).rejects.toThrow(
      'unauthorized',
    );
  });

  it('refuses a token after the verdict', async () => {
    const { scenario, rollCallId, driverToken } = await createVideoCall(server);

    await scenario.recordVerdict(rollCallId);

    await expect(connectVideoSocket(server.url, driverToken)).rejects.toThrow(
      'call_ended',
    );
  });

  it('refuses an expired token', async () => {
    const { driverToken } = await createVideoCall(server);

    server.clock.advanceMinutes(LIMITS.verdictTimeoutMinutes);

    await expect(connectVideoSocket(server.url, driverToken)).rejects.toThrow(
      'call_ended',
    );
  });

  it("refuses an unexpired token after the roll call's deadline", async () => {
    const token = await signDriverToken(server.config.secretKey);

    server.clock.advanceMinutes(LIMITS.verdictTimeoutMinutes);

    await expect(connectVideoSocket(server.url, token)).rejects.toThrow(
      'call_ended',
    );
  });
});

describe('a connected socket', () => {
  async function connectDriver() {
    const call = await createVideoCall(server);
    return {
      ...call,
      driver: await connectVideoSocket(server.url, call.driverToken),
    };
  }

  async function expectEnded(
    client: Awaited<ReturnType<typeof connectVideoSocket>>,
    expectedReason: string,
  ) {
    await client.waitForEvent('disconnect');
    expect(client.getPayloads('ended')).toEqual([expectedReason]);
  }

  it('ends at the verdict', async () => {
    const { scenario, rollCallId, driver } = await connectDriver();

    await scenario.recordVerdict(rollCallId);

    await expectEnded(driver, 'call_ended');
  });

  it('ends when it signals after the deadline', async () => {
    const { driver } = await connectDriver();
    server.clock.advanceMinutes(LIMITS.verdictTimeoutMinutes);

    driver.socket.emit('signal', OFFER);

    await expectEnded(driver, 'call_ended');
  });

  it('ends when its auth session is revoked', async () => {
    const { scenario, driver } = await connectDriver();

    await scenario.driver.api.post('/auth/sign-out');

    await expectEnded(driver, 'unauthorized');
  });

  it('ends when a newer page of its role joins', async () => {
    const { driver, driverToken } = await connectDriver();

    await connectVideoSocket(server.url, driverToken);

    await expectEnded(driver, 'replaced');
  });
});
