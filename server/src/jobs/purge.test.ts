import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createScenario, type Scenario } from '../../test/scenario.js';
import { createTestApp } from '../../test/testApp.js';
import {
  authSessions,
  driverRequests,
  rollCalls,
  trips,
} from '../db/schema.js';
import { purgeExpiredData } from './purge.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

async function listStoredPhotoKeys() {
  const filePaths = await readdir(app.mediaDirectory, { recursive: true });
  return filePaths
    .filter(filePath => filePath.endsWith('.jpg'))
    .map(filePath => basename(filePath));
}

function countRows(
  table:
    | typeof rollCalls
    | typeof trips
    | typeof driverRequests
    | typeof authSessions,
) {
  return app.database.$count(table, eq(table.driverId, scenario.driver.id));
}

async function purgeAfter(dayCount: number, offsetMs = 0) {
  app.clock.advanceDays(dayCount);
  app.clock.advanceMilliseconds(offsetMs);
  await purgeExpiredData(app);
}

describe.each([
  { offsetMs: -1, expectedCount: 1 },
  { offsetMs: 0, expectedCount: 0 },
])(
  'a purge $offsetMs ms after its boundary leaves $expectedCount',
  ({ offsetMs, expectedCount }) => {
    it('confirmed roll calls at 366 days', async () => {
      await scenario.confirmRollCall(
        (await scenario.createDecidedRollCall()).id,
      );

      await purgeAfter(366, offsetMs);

      expect(await countRows(rollCalls)).toBe(expectedCount);
    });

    it('photo files at 366 days', async () => {
      const { photoKey } = await scenario.createDecidedRollCall();

      await purgeAfter(366, offsetMs);

      expect(
        (await listStoredPhotoKeys()).filter(key => key === photoKey),
      ).toHaveLength(expectedCount);
    });

    it('returned trips at 366 days', async () => {
      await scenario.createDecidedRollCall(await scenario.startTrip());

      await purgeAfter(366, offsetMs);

      expect(await countRows(trips)).toBe(expectedCount);
    });

    it('requests at 366 days after requestedTime', async () => {
      app.clock.setTime((await scenario.submitRequest()).body.requestedTime);

      await purgeAfter(366, offsetMs);

      expect(await countRows(driverRequests)).toBe(expectedCount);
    });

    it.each([
      ['drafts', rollCalls],
      ['planned trips', trips],
    ])('%s at 7 days', async (_description, table) => {
      await scenario.createDraftWithPhoto();

      await purgeAfter(7, offsetMs);

      expect(await countRows(table)).toBe(expectedCount);
    });

    it('auth sessions at 90 days', async () => {
      await purgeAfter(90, offsetMs);

      expect(await countRows(authSessions)).toBe(expectedCount);
    });
  },
);

describe('the purge', () => {
  it('keeps an on-duty trip', async () => {
    await scenario.startTrip();

    await purgeAfter(400);

    expect(await countRows(trips)).toBe(1);
  });

  it('deletes only the replaced photo of a draft', async () => {
    const draft = await scenario.createDraftWithPhoto();
    const replacement = (await scenario.uploadPhoto(draft.id)).body;

    await purgeAfter(1);

    expect(await listStoredPhotoKeys()).not.toContain(draft.photoKey);
    expect(await listStoredPhotoKeys()).toContain(replacement.photoKey);
  });

  it('retries a photo whose deletion failed', async () => {
    const { photoKey } = await scenario.createDecidedRollCall();
    const deletePhoto = vi
      .spyOn(app.mediaStorage, 'deletePhoto')
      .mockRejectedValue(new Error('EIO'));
    await expect(purgeAfter(366)).rejects.toThrow('EIO');
    deletePhoto.mockRestore();

    await purgeExpiredData(app);

    expect(await listStoredPhotoKeys()).not.toContain(photoKey);
  });

  it('deletes several batches when two processes run it', async () => {
    const { id } = await scenario.createDraftWithPhoto();
    const columnNames =
      'company_id, driver_id, vehicle_id, trip_id, kind, status, driver_name, plate_number, ill, fatigued, slept, draft_saved_at';
    await app.database.$client.query(
      `INSERT INTO roll_calls (id, ${columnNames})
       SELECT gen_random_uuid(), ${columnNames} FROM roll_calls, generate_series(1, 2500) WHERE id = $1`,
      [id],
    );
    app.clock.advanceDays(7);

    await Promise.all([purgeExpiredData(app), purgeExpiredData(app)]);

    expect(await countRows(rollCalls)).toBe(0);
  });
});
