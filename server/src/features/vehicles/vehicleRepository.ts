import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { vehicles } from '../../db/schema.js';
import { getFoundRow } from '../../http/appError.js';
import type { Vehicle } from './vehicleSchemas.js';

const vehicleColumns = {
  id: vehicles.id,
  companyId: vehicles.companyId,
  plateNumber: vehicles.plateNumber,
  active: vehicles.active,
  lastOdometerKm: sql<number | null>`(
    SELECT coalesce(end_odometer_km, start_odometer_km)::float8 FROM trips
    WHERE trips.vehicle_id = vehicles.id AND departed_at IS NOT NULL
    ORDER BY departed_at DESC LIMIT 1)`,
};

export function listActiveVehicles(
  database: Queryable,
  companyId: string,
): Promise<Vehicle[]> {
  return database
    .select(vehicleColumns)
    .from(vehicles)
    .where(and(eq(vehicles.companyId, companyId), eq(vehicles.active, true)))
    .orderBy(vehicles.normalizedPlateNumber);
}

export async function getVehicle(
  database: Queryable,
  companyId: string,
  vehicleId: string,
): Promise<Vehicle> {
  const rows = await database
    .select(vehicleColumns)
    .from(vehicles)
    .where(and(eq(vehicles.id, vehicleId), eq(vehicles.companyId, companyId)));
  return getFoundRow(rows, `vehicleId=${vehicleId}`);
}
