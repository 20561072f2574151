import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';
import { orphanedPhotos, rollCalls } from '../src/db/schema.js';
import { reencodePhoto } from '../src/features/media/photoProcessing.js';
import type { OfficerRollCall } from '../src/features/rollCalls/officerRollCallSchemas.js';
import type {
  CurrentTrip,
  DailyDistance,
  OfficerTrip,
} from '../src/features/trips/tripSchemas.js';
import { computeSha256 } from '../src/sha256.js';
import { getSuccessBody } from '../test/apiClient.js';
import { createCleanupStack } from '../test/cleanupStack.js';
import type { DriverSimulation } from './driverSimulation.js';
import { createFaultPlan, ROLL_CALL_COUNT } from './faultPlan.js';
import { runFaultPlan, type FaultRun } from './faultRun.js';

const seed = z.coerce.number().int().default(1).parse(process.env.FAULT_SEED);
const { registerCleanup, runCleanups } = createCleanupStack();
let run: FaultRun;

beforeAll(async () => {
  run = await runFaultPlan(createFaultPlan(seed), registerCleanup);

  const faultCounts: Record<string, number> = {};
  for (const { type } of run.appliedFaults)
    faultCounts[type] = (faultCounts[type] ?? 0) + 1;
  console.info(`Faults applied with FAULT_SEED=${seed}:`, faultCounts);
});
afterAll(runCleanups);

async function getAsManager<Body>(path: string) {
  const api = run.api.withToken(run.managerToken);
  return getSuccessBody(await api.sendRequest<Body>('get', path));
}

async function getAsDriver<Body>({ scenario }: DriverSimulation, path: string) {
  const api = run.api.withToken(scenario.driver.token);
  return getSuccessBody(await api.get<Body>(path));
}

async function listAllPages<Item>(path: string, query = ''): Promise<Item[]> {
  const { items, nextCursor } = await getAsManager<{
    items: Item[];
    nextCursor: string | null;
  }>(path + query);
  return nextCursor
    ? [...items, ...(await listAllPages<Item>(path, `?cursor=${nextCursor}`))]
    : items;
}

function sortById<Item extends { id: string | null }>(items: Item[]) {
  return items.toSorted((first, second) =>
    String(first.id).localeCompare(String(second.id)),
  );
}

function sumDistancesKm(items: { distanceKm: number | null }[]) {
  return items.reduce((sumKm, item) => sumKm + (item.distanceKm ?? 0), 0);
}

function listAcknowledgedRollCalls() {
  return run.simulations.flatMap(simulation => simulation.rollCalls);
}

it('lists each acknowledged roll call once, with its entries and outcome', async () => {
  const records = await listAllPages<OfficerRollCall>('/officer/rollcalls');

  expect(sortById(records)).toMatchObject(
    sortById(listAcknowledgedRollCalls().map(({ record }) => record)),
  );
});

it('stores no other roll call', async () => {
  expect(await run.database.$count(rollCalls)).toBe(ROLL_CALL_COUNT);
});

it('serves the last photo that the driver took for each roll call', async () => {
  for (const { record, photo } of listAcknowledgedRollCalls()) {
    const { photoKey } = await getAsManager<OfficerRollCall>(
      `/officer/rollcalls/${record.id}`,
    );

    const jpeg = await getAsManager<Buffer>(`/officer/media/${photoKey}`);

    expect(computeSha256(jpeg), `rollCallId=${record.id}`).toBe(
      computeSha256(await reencodePhoto(photo)),
    );
  }
});

it('leaves no photo file that the purge would miss', async () => {
  const rows = [
    ...(await run.database.select().from(rollCalls)),
    ...(await run.database.select().from(orphanedPhotos)),
  ];
  const trackedKeys = new Set(rows.map(row => row.photoKey));

  const paths = await readdir(run.mediaDirectory, { recursive: true });

  expect(
    paths.filter(
      path => path.endsWith('.jpg') && !trackedKeys.has(basename(path)),
    ),
  ).toEqual([]);
});

it('has one trip per approved departure, with its odometer values', async () => {
  const trips = await listAllPages<OfficerTrip>('/officer/trips');

  expect(sortById(trips)).toMatchObject(
    sortById(run.simulations.flatMap(simulation => simulation.trips)),
  );
});

it("reports each driver's total distance", async () => {
  for (const simulation of run.simulations) {
    const { items } = await getAsDriver<{ items: DailyDistance[] }>(
      simulation,
      '/trips/daily-distances',
    );

    expect(sumDistancesKm(items)).toBeCloseTo(sumDistancesKm(simulation.trips));
  }
});

it('leaves no driver with an active roll call', async () => {
  for (const simulation of run.simulations) {
    expect(
      await getAsDriver<CurrentTrip>(simulation, '/trips/current'),
    ).toMatchObject({ activeRollCall: null });
  }
});

// Last, because it adds records.
it('lets each driver complete a further roll call', async () => {
  for (const simulation of run.simulations) {
    await simulation.runPlan([
      { outcome: 'approved', retakeCount: 0, distanceKm: 10 },
    ]);

    expect(
      await getAsDriver<CurrentTrip>(simulation, '/trips/current'),
    ).toMatchObject({ trip: simulation.trips.at(-1) });
  }
});
