import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createScenario } from '../../test/scenario.js';
import {
  connectEventsSocket,
  connectVideoSocket,
  OFFER,
} from '../../test/socketClient.js';
import {
  createTestServer,
  startServerInstance,
} from '../../test/testServer.js';
import { createVideoCall } from '../../test/videoCall.js';
import { authSessions } from '../db/schema.js';
import { startServer } from '../server.js';

/** Each instance has one for the adapter and one for revocations. */
const LISTENER_COUNT = 4;

const server = await createTestServer();
const otherServer = await startServerInstance(server);

async function getListenerProcessIds() {
  const { rows } = await server.database.execute<{ pid: number }>(sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle' AND query ~ '^LISTEN .*(video|revoked)'`);
  return rows.map(row => row.pid);
}

async function waitForListeners(excludedProcessIds: number[] = []) {
  await expect
    .poll(async () =>
      (await getListenerProcessIds()).filter(
        id => !excludedProcessIds.includes(id),
      ),
    )
    .toHaveLength(LISTENER_COUNT);
}

async function terminateListeners() {
  const processIds = await getListenerProcessIds();
  for (const processId of processIds) {
    await server.database.execute(
      sql`SELECT pg_terminate_backend(${processId})`,
    );
  }
  return processIds;
}

beforeEach(() => waitForListeners());

describe('two instances on one database', () => {
  it('deliver a change event', async () => {
    const scenario = await createScenario(server);
    const officer = await connectEventsSocket(
      otherServer.url,
      scenario.officer.token,
    );

    const { body } = await scenario.submitRequest();

    expect(await officer.waitForEvent('changed')).toEqual({
      resource: 'driverRequest',
      id: body.id,
    });
  });

  it("relay an offer larger than PostgreSQL's notification limit", async () => {
    const call = await createVideoCall(server);
    const driver = await connectVideoSocket(server.url, call.driverToken);
    const officer = await connectVideoSocket(
      otherServer.url,
      call.officerToken,
    );
    const offer = { ...OFFER, sdp: 'a'.repeat(20_000) };

    await driver.sendSignal(offer);

    expect(await officer.waitForEvent('signal')).toEqual(offer);
  });

  it('end the call at the verdict', async () => {
    const { scenario, rollCallId, driverToken } = await createVideoCall(server);
    const driver = await connectVideoSocket(otherServer.url, driverToken);

    await scenario.recordVerdict(rollCallId);

    expect(await driver.waitForEvent('ended')).toBe('call_ended');
  });

  it('close the socket of a revoked auth session', async () => {
    const { driver } = await createScenario(server);
    const client = await connectEventsSocket(otherServer.url, driver.token);

    await driver.api.post('/auth/sign-out');

    expect(await client.waitForEvent('disconnect')).toBe(
      'io server disconnect',
    );
  });

  it('replace an older page', async () => {
    const { driverToken } = await createVideoCall(server);
    const olderPage = await connectVideoSocket(server.url, driverToken);

    await connectVideoSocket(otherServer.url, driverToken);

    expect(await olderPage.waitForEvent('ended')).toBe('replaced');
  });

  it('replace an older page that reconnects later', async () => {
    const { driverToken } = await createVideoCall(server);
    const { joinResult } = await connectVideoSocket(server.url, driverToken);

    const olderPage = await connectVideoSocket(
      otherServer.url,
      driverToken,
      joinResult.joinedAtMs - 1,
    );

    expect(await olderPage.waitForEvent('ended')).toBe('replaced');
  });
});

describe('after PostgreSQL drops the listening connections', () => {
  it('delivers change events again', async () => {
    const scenario = await createScenario(server);
    const officer = await connectEventsSocket(
      otherServer.url,
      scenario.officer.token,
    );

    await waitForListeners(await terminateListeners());
    const { body } = await scenario.submitRequest();

    expect(await officer.waitForEvent('changed')).toMatchObject({
      id: body.id,
    });
  });

  it('closes a socket whose revocation was not notified', async () => {
    const { driver } = await createScenario(server);
    const client = await connectEventsSocket(server.url, driver.token);
    await server.database.transaction(async transaction => {
      await transaction.execute(
        sql`ALTER TABLE auth_sessions DISABLE TRIGGER auth_sessions_revocation`,
      );
      await transaction
        .delete(authSessions)
        .where(eq(authSessions.id, driver.authSessionId));
      await transaction.execute(
        sql`ALTER TABLE auth_sessions ENABLE TRIGGER auth_sessions_revocation`,
      );
    });

    await terminateListeners();

    expect(await client.waitForEvent('disconnect')).toBe(
      'io server disconnect',
    );
  });
});

it('closes the transport, so that the client retries, if authorization cannot query', async () => {
  const { driver } = await createScenario(server);
  await server.database.execute(
    sql`ALTER TABLE auth_sessions RENAME TO unavailable`,
  );
  onTestFinished(async () => {
    await server.database.execute(
      sql`ALTER TABLE unavailable RENAME TO auth_sessions`,
    );
  });

  await expect(connectEventsSocket(server.url, driver.token)).rejects.toThrow(
    'transport close',
  );
});

describe('close', () => {
  it('closes the transports, so that clients reconnect to another instance', async () => {
    const closingServer = await startServer(server);
    const { driverToken } = await createVideoCall(server);
    const driver = await connectVideoSocket(closingServer.url, driverToken);

    await closingServer.close();

    expect(await driver.waitForEvent('disconnect')).toBe('transport close');
  });

  it('leaves no listening connection when called right after the start', async () => {
    const closingServer = await startServer(server);

    await closingServer.close();

    await expect.poll(getListenerProcessIds).toHaveLength(LISTENER_COUNT);
  });
});
