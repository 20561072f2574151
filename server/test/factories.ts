import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import type { AppContext } from '../src/context.js';
import { getOnlyRow } from '../src/db/database.js';
import {
  companies,
  drivers,
  officers,
  vehicles,
  type CompanyRow,
  type DriverRow,
  type OfficerRow,
  type VehicleRow,
} from '../src/db/schema.js';
import { createAuthSession } from '../src/features/auth/authSessions.js';
import { normalizePlateNumber } from '../src/features/vehicles/plateNumber.js';
import { ApiClient } from './apiClient.js';

/** A running server, such as the result of createTestApp. */
export type FactoryContext = Pick<AppContext, 'database' | 'clock'> & {
  url: string;
};

type Overrides<Row> = Partial<Row> & { companyId: string };

const createUniqueSuffix = () => randomBytes(5).toString('hex');

export async function createCompany(
  { database }: Pick<AppContext, 'database'>,
  overrides: Partial<CompanyRow> = {},
) {
  const values = {
    code: `C${createUniqueSuffix().toUpperCase()}`,
    name: 'みなと設備株式会社',
    ...overrides,
  };
  return getOnlyRow(
    await database.insert(companies).values(values).returning(),
  );
}

export async function createVehicle(
  { database }: Pick<AppContext, 'database'>,
  overrides: Overrides<VehicleRow>,
) {
  const { plateNumber = `営業車 ${createUniqueSuffix()}` } = overrides;
  const values = {
    plateNumber,
    normalizedPlateNumber: normalizePlateNumber(plateNumber),
    ...overrides,
  };
  return getOnlyRow(await database.insert(vehicles).values(values).returning());
}

/** Returns the driver's row with a token and a signed-in client. */
export async function createDriver(
  app: FactoryContext,
  overrides: Overrides<DriverRow>,
) {
  const values = {
    email: `driver-${createUniqueSuffix()}@example.com`,
    displayName: '山田 太郎',
    ...overrides,
  };
  const driver = getOnlyRow(
    await app.database.insert(drivers).values(values).returning(),
  );
  return { ...driver, ...(await signIn(app, { driverId: driver.id })) };
}

/** Returns the officer's row with a token and a signed-in client. */
export async function createOfficer(
  app: FactoryContext,
  overrides: Overrides<OfficerRow>,
) {
  const values = {
    email: `officer-${createUniqueSuffix()}@example.com`,
    displayName: '佐藤 花子',
    role: 'officer' as const,
    ...overrides,
  };
  const officer = getOnlyRow(
    await app.database.insert(officers).values(values).returning(),
  );
  return { ...officer, ...(await signIn(app, { officerId: officer.id })) };
}

export async function signIn(
  app: FactoryContext,
  account: { driverId: string } | { officerId: string },
) {
  const authSession = await createAuthSession(
    app.database,
    account,
    app.clock.now(),
  );
  return {
    ...authSession,
    api: new ApiClient(app.url).withToken(authSession.token),
  };
}

/** Each result has different pixels, and therefore a different hash. */
export function createJpeg(width = 64, height = 48) {
  return sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  })
    .jpeg()
    .toBuffer();
}
