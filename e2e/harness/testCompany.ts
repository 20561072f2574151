import { randomBytes } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../dev/apiClient';
import { HistoryBuilder } from '../../dev/seed/HistoryBuilder';
import { insertCompany } from '../../dev/seed/insertCompany';
import type { CompanyDefinition } from '../../dev/seed/sampleCompanies';
import { createAuthSession } from '../../server/src/features/auth/authSessions';
import { createMediaStorage } from '../../server/src/features/media/mediaStorage';
import { addDays, addMinutes } from '../../server/src/time';
import { START_TIME } from './TestClock';
import { TestOfficer } from './TestOfficer';
import type { TestStack } from './testStack';

export const DRIVER = {
  email: 'k.sato@example.com',
  displayName: 'Kenta Sato',
  defaultPlateNumber: '品川 400 さ 12-34',
  defaultWaypoints: ['Kawasaki', 'Tsurumi'],
};
export const OTHER_DRIVER = {
  email: 'm.mori@example.com',
  displayName: 'Misaki Mori',
};
export const MANAGER = {
  email: 'y.tanaka@example.com',
  displayName: 'Yumi Tanaka',
};

export interface TestCompany {
  code: string;
  name: string;
  /** The first driver of the roster, already signed in. */
  driver: { id: string; email: string; token: string; api: ApiClient };
  officer: TestOfficer;
  /** Inserts past records of `driver`. */
  addHistory(addRecords: (history: HistoryBuilder) => void): Promise<void>;
  /** Puts `driver` on duty since 07:00 at 12,000 km, expected back at 17:30. */
  addOnDutyTrip(): Promise<void>;
  /** Adds a trip from 08:00 to 17:00 that ends at 12,000 km. */
  addReturnedTrip(trip: { daysAgo: number; distanceKm: number }): Promise<void>;
}

/** Inserts a company and makes it the only one that OfficerSimulator serves. */
export async function createTestCompany(
  stack: TestStack,
  overrides: Partial<CompanyDefinition> = {},
): Promise<TestCompany> {
  const {
    company,
    manager,
    drivers: [driver],
    vehicles: [vehicle],
  } = await insertCompany(stack.database, {
    code: randomBytes(4).toString('hex').toUpperCase(),
    name: 'みなと設備株式会社',
    allowGalleryPhoto: false,
    plateNumbers: [DRIVER.defaultPlateNumber, '横浜 500 な 90-12'],
    manager: MANAGER,
    drivers: [DRIVER, OTHER_DRIVER],
    ...overrides,
  });
  if (!driver || !vehicle) {
    throw new Error(
      'overrides.drivers and overrides.plateNumbers must not be empty',
    );
  }
  const owners = { company, manager, driver, vehicle };
  const { token: driverToken } = await createAuthSession(
    stack.database,
    { driverId: driver.id },
    START_TIME,
  );
  const { token: officerToken } = await createAuthSession(
    stack.database,
    { officerId: manager.id },
    START_TIME,
  );
  stack.simulatorTokens[0] = officerToken;

  const addHistory: TestCompany['addHistory'] = async addRecords => {
    const history = new HistoryBuilder(owners);
    addRecords(history);
    await history.insertRecords(
      stack.database,
      await createMediaStorage(stack.config.media),
    );
  };

  return {
    code: company.code,
    name: company.name,
    driver: {
      id: driver.id,
      email: driver.email,
      token: driverToken,
      api: createApiClient(stack.serverUrl, driverToken),
    },
    officer: new TestOfficer(stack.serverUrl, officerToken),
    addHistory,
    addOnDutyTrip: () =>
      addHistory(history =>
        history.addTrip({
          departedAt: addMinutes(START_TIME, -60),
          expectedReturnAt: addMinutes(START_TIME, 9.5 * 60),
          waypoints: driver.defaultWaypoints,
          startOdometerKm: 12_000,
        }),
      ),
    addReturnedTrip({ daysAgo, distanceKm }) {
      const departedAt = addDays(START_TIME, -daysAgo);
      const returnedAt = addMinutes(departedAt, 9 * 60);
      return addHistory(history =>
        history.addTrip({
          departedAt,
          expectedReturnAt: returnedAt,
          returnedAt,
          waypoints: driver.defaultWaypoints,
          startOdometerKm: 12_000 - distanceKm,
          endOdometerKm: 12_000,
        }),
      );
    },
  };
}
