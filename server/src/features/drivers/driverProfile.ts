import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getOnlyRow } from '../../db/database.js';
import { companies, drivers, vehicles } from '../../db/schema.js';
import { ValidationError } from '../../http/appError.js';
import { FIELD_MESSAGES } from '../../http/fieldMessages.js';
import type { Principal } from '../auth/authSessions.js';
import { toCompany } from '../companies/companies.js';
import { getVehicle } from '../vehicles/vehicleRepository.js';
import type { Driver, DriverUpdate } from './driverSchemas.js';

/** defaultVehicleId is null while that vehicle is inactive. */
export async function getDriver(
  { database, clock }: AppContext,
  driverId: string,
): Promise<Driver> {
  const driver = getOnlyRow(
    await database
      .select({
        id: drivers.id,
        companyId: drivers.companyId,
        email: drivers.email,
        displayName: drivers.displayName,
        defaultVehicleId: vehicles.id,
        defaultWaypoints: drivers.defaultWaypoints,
        locale: drivers.locale,
        company: companies,
      })
      .from(drivers)
      .innerJoin(companies, eq(companies.id, drivers.companyId))
      .leftJoin(
        vehicles,
        and(
          eq(vehicles.id, drivers.defaultVehicleId),
          eq(vehicles.active, true),
        ),
      )
      .where(eq(drivers.id, driverId)),
  );
  return { ...driver, company: toCompany(driver.company, clock.now()) };
}

export async function updateDriver(
  { database }: AppContext,
  driver: Principal,
  update: DriverUpdate,
): Promise<void> {
  if (update.defaultVehicleId) {
    const vehicle = await getVehicle(
      database,
      driver.companyId,
      update.defaultVehicleId,
    );
    if (!vehicle.active)
      throw new ValidationError({
        defaultVehicleId: FIELD_MESSAGES.vehicleUnavailable,
      });
  }
  if (Object.keys(update).length > 0) {
    await database
      .update(drivers)
      .set(update)
      .where(eq(drivers.id, driver.accountId));
  }
}
