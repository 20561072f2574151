import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database.js';
import { trips, type TripRow } from '../../db/schema.js';
import { AppError, getFoundRow } from '../../http/appError.js';
import { addDays, formatLocalDate } from '../../time.js';
import { expireReturnChangeRequests } from '../deadlines/overdueRecords.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import type { DepartureDraft } from '../rollCalls/rollCallSchemas.js';

type Departure = DepartureDraft & Pick<TripRow, 'driverName' | 'plateNumber'>;

export async function getTripRow(
  { database, driver }: DriverTransaction,
  tripId: string,
): Promise<TripRow> {
  const rows = await database
    .select()
    .from(trips)
    .where(and(eq(trips.id, tripId), eq(trips.driverId, driver.id)));
  return getFoundRow(rows, `tripId=${tripId}`);
}

export async function getOnDutyTrip(
  transaction: DriverTransaction,
  tripId: string,
): Promise<TripRow> {
  const trip = await getTripRow(transaction, tripId);
  if (trip.status !== 'on_duty') {
    throw new AppError(
      'not_on_duty',
      `tripId=${tripId}: expected status=on_duty, actual status=${trip.status}`,
    );
  }
  return trip;
}

export async function findOnDutyTrip({
  database,
  driver,
}: DriverTransaction): Promise<TripRow | undefined> {
  const [trip] = await database
    .select()
    .from(trips)
    .where(and(eq(trips.driverId, driver.id), eq(trips.status, 'on_duty')));
  return trip;
}

/** Creates or updates the driver's one planned trip. */
export async function planTrip(
  transaction: DriverTransaction,
  departure: Departure,
): Promise<TripRow> {
  const { database, driver, company, now } = transaction;
  const onDutyTrip = await findOnDutyTrip(transaction);
  if (onDutyTrip)
    throw new AppError(
      'already_on_duty',
      `driverId=${driver.id} is on duty with tripId=${onDutyTrip.id}`,
    );

  const {
    vehicleId,
    driverName,
    plateNumber,
    expectedReturnAt,
    waypoints,
    startOdometerKm,
  } = departure;
  const date = formatLocalDate(departure.departedAt ?? now, company.timeZone);
  const values = {
    vehicleId,
    driverName,
    plateNumber,
    date,
    expectedReturnAt,
    waypoints,
    startOdometerKm,
  };
  return getOnlyRow(
    await database
      .insert(trips)
      .values({
        ...values,
        companyId: company.id,
        driverId: driver.id,
        status: 'planned',
      })
      .onConflictDoUpdate({
        target: trips.driverId,
        targetWhere: sql`status = 'planned'`,
        set: values,
      })
      .returning(),
  );
}

export async function startTrip(
  transaction: DriverTransaction,
  departure: Departure,
): Promise<void> {
  // A draft from another phone may have overwritten the planned trip since queueing.
  const trip = await planTrip(transaction, departure);
  await updateTrip(transaction, trip, {
    status: 'on_duty',
    departedAt: departure.departedAt ?? transaction.now,
  });
}

export async function endTrip(
  transaction: DriverTransaction,
  trip: TripRow,
  entries: { returnedAt: Date; endOdometerKm: number | null },
): Promise<TripRow> {
  await expireReturnChangeRequests(transaction);
  const expiresAt = addDays(transaction.now, transaction.company.retentionDays);
  return updateTrip(transaction, trip, {
    ...entries,
    status: 'returned',
    expiresAt,
  });
}

/** Updates the row only if it still has the status of trip. */
export async function updateTrip(
  transaction: DriverTransaction,
  trip: TripRow,
  values: Partial<typeof trips.$inferInsert>,
): Promise<TripRow> {
  transaction.recordChange('trip', trip.id);
  return getOnlyRow(
    await transaction.database
      .update(trips)
      .set(values)
      .where(and(eq(trips.id, trip.id), eq(trips.status, trip.status)))
      .returning(),
  );
}
