import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  drivers,
  officers,
  trips,
  vehicles,
  type DriverRow,
  type OfficerRow,
  type VehicleRow,
} from '../../db/schema.js';
import { normalizePlateNumber } from '../../features/vehicles/plateNumber.js';

export function listDrivers(
  database: Queryable,
  companyId: string,
): Promise<DriverRow[]> {
  return database
    .select()
    .from(drivers)
    .where(eq(drivers.companyId, companyId))
    .orderBy(drivers.email);
}

export function listOfficers(
  database: Queryable,
  companyId: string,
): Promise<OfficerRow[]> {
  return database
    .select()
    .from(officers)
    .where(eq(officers.companyId, companyId))
    .orderBy(officers.email);
}

export function listVehicles(
  database: Queryable,
  companyId: string,
): Promise<VehicleRow[]> {
  return database
    .select()
    .from(vehicles)
    .where(eq(vehicles.companyId, companyId))
    .orderBy(vehicles.normalizedPlateNumber);
}

export async function isDriverOnDuty(
  database: Queryable,
  driverId: string,
): Promise<boolean> {
  const tripCount = await database.$count(
    trips,
    and(eq(trips.driverId, driverId), eq(trips.status, 'on_duty')),
  );
  return tripCount > 0;
}

/** Rejects a deactivated officer, so that repeating an old command cannot restore access. */
export async function upsertOfficer(
  database: Queryable,
  values: Omit<OfficerRow, 'id' | 'active'>,
): Promise<void> {
  const { rowCount } = await database
    .insert(officers)
    .values(values)
    .onConflictDoUpdate({
      target: [officers.companyId, officers.email],
      set: { displayName: values.displayName, role: values.role },
      setWhere: eq(officers.active, true),
    });
  if (rowCount === 0) {
    throw new Error(
      `The officer with email=${values.email} is deactivated; run reactivate-officer first.`,
    );
  }
}

export async function updateVehicle(
  database: Queryable,
  { companyId, plateNumber }: Pick<VehicleRow, 'companyId' | 'plateNumber'>,
  values: Pick<VehicleRow, 'active'>,
): Promise<VehicleRow> {
  const [vehicle] = await database
    .update(vehicles)
    .set(values)
    .where(
      and(
        eq(vehicles.companyId, companyId),
        eq(vehicles.normalizedPlateNumber, normalizePlateNumber(plateNumber)),
      ),
    )
    .returning();
  if (!vehicle)
    throw new Error(
      `None of the company's vehicles has plateNumber=${plateNumber}.`,
    );
  return vehicle;
}
