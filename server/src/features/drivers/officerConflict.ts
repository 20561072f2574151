import { and, eq } from 'drizzle-orm';
import { officers } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import type { Principal } from '../auth/authSessions.js';
import type { DriverTransaction } from './driverTransaction.js';

/** A person on both rosters has the same e-mail address in each. */
export async function assertOfficerIsNotDriver(
  { database, driver }: DriverTransaction,
  officer: Principal,
  errorCode: 'own_roll_call' | 'own_trip',
): Promise<void> {
  const rowCount = await database.$count(
    officers,
    and(eq(officers.id, officer.accountId), eq(officers.email, driver.email)),
  );
  if (rowCount > 0) {
    throw new AppError(
      errorCode,
      `officerId=${officer.accountId} and driverId=${driver.id} have the same email`,
    );
  }
}
