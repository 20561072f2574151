import { beforeEach, describe, expect, it } from 'vitest';
import { createVehicle, signIn } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import type { Page } from '../../http/pagination.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

type IdPage = Page<{ id: string }>;

const getIds = (items: { id: string }[]) => items.map(item => item.id);

async function createCancelledRollCall(queuedAt = app.clock.getInstant()) {
  app.clock.setTime(queuedAt);
  const { id } = await scenario.createQueuedRollCall();
  await scenario.cancelRollCall(id);
  return id;
}

describe("a driver's history", () => {
  it('omits drafts', async () => {
    await scenario.createDraftWithPhoto();

    expect(await scenario.listRollCalls()).toEqual([]);
  });

  it('is the same on a second phone', async () => {
    const id = await createCancelledRollCall();
    const secondPhone = await signIn(app, { driverId: scenario.driver.id });

    expect((await secondPhone.api.get('/rollcalls')).body).toMatchObject({
      items: [{ id }],
    });
  });

  it("lists the company's day, newest first", async () => {
    await createCancelledRollCall('2027-04-02T23:59:59.999+09:00');
    const firstId = await createCancelledRollCall('2027-04-03T00:00:00+09:00');
    const lastId = await createCancelledRollCall(
      '2027-04-03T23:59:59.999+09:00',
    );
    await createCancelledRollCall('2027-04-04T00:00:00+09:00');

    expect(
      getIds(await scenario.listRollCalls('from=2027-04-03&to=2027-04-03')),
    ).toEqual([lastId, firstId]);
  });

  it.each(['limit=2', 'limit=2&to=2027-04-02'])(
    'pages through equal queueing times with %s',
    async query => {
      const ids = [];
      for (let index = 0; index < 4; index++)
        ids.push(await createCancelledRollCall());

      const firstPage = (
        await scenario.driver.api.get<IdPage>(`/rollcalls?${query}`)
      ).body;
      const lastPage = (
        await scenario.driver.api.get<IdPage>(
          `/rollcalls?${query}&cursor=${firstPage.nextCursor}`,
        )
      ).body;

      expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(
        ids.sort().reverse(),
      );
      expect(lastPage.nextCursor).toBeNull();
    },
  );

  it.each([
    ['cursor', 'cursor=abc'],
    ['cursor', `cursor=1_${'-'.repeat(36)}`],
    ['limit', 'limit=0'],
    ['limit', 'limit=201'],
    ['from', 'from=2027-02-30'],
    ['from', 'from=0000-01-01'],
    ['to', 'from=2027-04-02&to=2027-04-01'],
  ])('names the field %s for the query %s', async (fieldName, query) => {
    expect(
      (await scenario.driver.api.get(`/rollcalls?${query}`)).body.fieldErrors,
    ).toHaveProperty(fieldName);
  });
});

describe("a company's records", () => {
  async function listRecordIds(query: string) {
    return getIds(
      (await scenario.officer.api.get<IdPage>(`/officer/rollcalls?${query}`))
        .body.items,
    );
  }

  it('omit drafts', async () => {
    await scenario.createDraftWithPhoto();

    expect(await listRecordIds('')).toEqual([]);
  });

  it('are filtered by date', async () => {
    await createCancelledRollCall();
    const id = await createCancelledRollCall('2027-04-03T00:00:00+09:00');

    expect(await listRecordIds('from=2027-04-03')).toEqual([id]);
  });

  it('are filtered by driver', async () => {
    await (await scenario.addDriver()).createQueuedRollCall();
    const id = await createCancelledRollCall();

    expect(await listRecordIds(`driverId=${scenario.driver.id}`)).toEqual([id]);
  });

  it('are filtered by vehicle', async () => {
    const vehicle = await createVehicle(app, {
      companyId: scenario.company.id,
    });
    await createCancelledRollCall();
    const { id } = await scenario.createQueuedRollCall({
      vehicleId: vehicle.id,
    });

    expect(await listRecordIds(`vehicleId=${vehicle.id}`)).toEqual([id]);
  });

  it('are filtered by verdict', async () => {
    const { id } = await scenario.createDecidedRollCall(
      {},
      { verdict: 'rejected' },
    );
    await scenario.createDecidedRollCall();

    expect(await listRecordIds('status=rejected')).toEqual([id]);
  });

  it('are filtered to the unconfirmed', async () => {
    await scenario.confirmRollCall(await createCancelledRollCall());
    const id = await createCancelledRollCall();

    expect(await listRecordIds('unconfirmed=true')).toEqual([id]);
  });
});
