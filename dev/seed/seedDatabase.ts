import type { Config } from '../../server/src/config';
import { createDatabase, type Queryable } from '../../server/src/db/database';
import { companies, rollCalls } from '../../server/src/db/schema';
import { runTransaction } from '../../server/src/db/transaction';
import {
  createMediaStorage,
  type MediaStorage,
} from '../../server/src/features/media/mediaStorage';
import { renderDetectorJpeg } from './detectorJpeg';
import { HistoryBuilder } from './HistoryBuilder';
import { insertCompany } from './insertCompany';
import { SAMPLE_COMPANIES, type CompanyDefinition } from './sampleCompanies';
import { addSampleHistory } from './sampleHistory';

async function seedCompany(
  database: Queryable,
  mediaStorage: MediaStorage,
  definition: CompanyDefinition,
  now: Date,
): Promise<void> {
  const { company, manager, drivers, vehicles } = await insertCompany(
    database,
    definition,
  );

  for (const driver of drivers) {
    const dayCount = definition.drivers.find(
      ({ email }) => email === driver.email,
    )?.historyDayCount;
    const vehicle = vehicles.find(({ id }) => id === driver.defaultVehicleId);
    if (!dayCount || !vehicle) continue;

    const history = new HistoryBuilder({ company, manager, driver, vehicle });
    addSampleHistory(history, now, dayCount);
    await history.insertRecords(database, mediaStorage);
  }
}

/** The database outlives the media directory, for example when the repository is cloned again. */
async function replaceMissingPhotos(
  database: Queryable,
  mediaStorage: MediaStorage,
): Promise<void> {
  const rows = await database
    .select({ photoKey: rollCalls.photoKey, readingMgL: rollCalls.readingMgL })
    .from(rollCalls);
  for (const { photoKey, readingMgL } of rows) {
    if (!photoKey) continue;
    try {
      await mediaStorage.readPhoto(photoKey);
    } catch {
      const jpeg = await renderDetectorJpeg({ readingMgL: readingMgL ?? 0 });
      await mediaStorage.writePhoto(photoKey, jpeg);
    }
  }
}

/** Adds each sample company that is missing, in one transaction. Existing companies are not changed. */
export async function seedDatabase(config: Config, now: Date): Promise<void> {
  const mediaStorage = await createMediaStorage(config.media);
  const database = createDatabase(config.databaseUrl);
  try {
    await replaceMissingPhotos(database, mediaStorage);
    const existingCompanies = await database.select().from(companies);
    for (const definition of SAMPLE_COMPANIES) {
      if (existingCompanies.some(({ code }) => code === definition.code)) {
        continue;
      }
      await runTransaction(database, transaction =>
        seedCompany(transaction, mediaStorage, definition, now),
      );
    }
  } finally {
    await database.$client.end();
  }
}
