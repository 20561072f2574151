import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOfficer } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { rollCalls } from '../../db/schema.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

describe('joining', () => {
  it('gives the driver a video session', async () => {
    const { id } = await scenario.createJoinedRollCall();

    expect(await scenario.getRollCall(id)).toMatchObject({
      status: 'in_session',
      officerName: scenario.officer.displayName,
      videoSession: { url: 'https://shirafu.example.com/video/' },
    });
  });

  it('returns the same state when the same officer joins again', async () => {
    const rollCall = await scenario.createJoinedRollCall();
    app.clock.advanceMinutes(1);

    expect((await scenario.joinRollCall(rollCall.id)).body).toEqual(rollCall);
  });

  it('gives no video session to an officer who has not joined', async () => {
    const { id } = await scenario.createJoinedRollCall();

    expect(
      await scenario.manager.api.get(`/officer/rollcalls/${id}`),
    ).toMatchObject({ body: { videoSession: null } });
  });

  it("refuses an officer's own roll call", async () => {
    const officer = await createOfficer(app, {
      companyId: scenario.company.id,
      email: scenario.driver.email,
    });
    const { id } = await scenario.createQueuedRollCall();

    expect(await scenario.joinRollCall(id, officer)).toMatchObject({
      status: 403,
      body: { code: 'own_roll_call' },
    });
  });

  it('does not find a draft', async () => {
    const { id } = await scenario.createDraftWithPhoto();

    expect(await scenario.joinRollCall(id)).toMatchObject({ status: 404 });
  });
});

describe('verdict', () => {
  it.each(['approved', 'rejected', 'redo'])(
    'shows verdict=%s to the driver',
    async verdict => {
      const { id } = await scenario.createDecidedRollCall(
        {},
        { verdict, comment: '指示事項' },
      );

      expect(await scenario.getRollCall(id)).toMatchObject({
        status: verdict,
        officerComment: '指示事項',
        decidedAt: app.clock.getInstant(),
        videoSession: null,
      });
    },
  );

  it('is refused before the join', async () => {
    const { id } = await scenario.createQueuedRollCall();

    expect(await scenario.recordVerdict(id)).toMatchObject({
      status: 409,
      body: { code: 'roll_call_not_in_session' },
    });
  });

  it('is refused from an officer who has not joined', async () => {
    const { id } = await scenario.createJoinedRollCall();

    expect(
      (await scenario.recordVerdict(id, {}, scenario.manager)).body.code,
    ).toBe('roll_call_already_joined');
  });

  it.each([undefined, null, ' '])(
    'refuses a rejection with comment=%j',
    async comment => {
      const { id } = await scenario.createJoinedRollCall();

      expect(
        (await scenario.recordVerdict(id, { verdict: 'rejected', comment }))
          .body.fieldErrors,
      ).toHaveProperty('comment');
    },
  );

  it('cannot approve a departure with alcohol detected', async () => {
    const { id } = await scenario.createJoinedRollCall();

    expect(
      (await scenario.recordVerdict(id, { alcoholDetected: true })).body.code,
    ).toBe('departure_with_alcohol');
  });

  it('can approve a return with alcohol detected', async () => {
    const rollCall = await scenario.createDecidedRollCall(
      await scenario.startTrip(),
      { alcoholDetected: true },
    );

    expect(rollCall).toMatchObject({
      status: 'approved',
      alcoholDetected: true,
    });
  });

  it.each([
    [['driverConnectedAt'], 409],
    [['officerConnectedAt'], 409],
    [['driverConnectedAt', 'officerConnectedAt'], 200],
  ])(
    'answers verificationMethod=video after %j with status=%i',
    async (columnNames, status) => {
      const { id } = await scenario.createJoinedRollCall();
      const values = Object.fromEntries(
        columnNames.map(columnName => [columnName, app.clock.now()]),
      );
      await app.database
        .update(rollCalls)
        .set(values)
        .where(eq(rollCalls.id, id));

      expect(
        await scenario.recordVerdict(id, { verificationMethod: 'video' }),
      ).toMatchObject({ status });
    },
  );

  it('returns the same state on a repeat', async () => {
    const rollCall = await scenario.createDecidedRollCall(
      {},
      { comment: undefined },
    );
    app.clock.advanceMinutes(1);

    expect(
      (await scenario.recordVerdict(rollCall.id, { comment: undefined })).body,
    ).toEqual(rollCall);
  });

  it('cannot be changed', async () => {
    const { id } = await scenario.createDecidedRollCall(
      {},
      { verdict: 'rejected' },
    );

    expect(
      await scenario.recordVerdict(id, { verdict: 'approved' }),
    ).toMatchObject({ status: 409 });
  });
});
