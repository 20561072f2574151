import { getOnlyRow, type Queryable } from '../../server/src/db/database';
import {
  companies,
  drivers,
  officers,
  vehicles,
  type CompanyRow,
  type DriverRow,
  type OfficerRow,
  type VehicleRow,
} from '../../server/src/db/schema';
import { normalizePlateNumber } from '../../server/src/features/vehicles/plateNumber';
import type { CompanyDefinition } from './sampleCompanies';

interface CompanyRows {
  company: CompanyRow;
  manager: OfficerRow;
  vehicles: VehicleRow[];
  drivers: DriverRow[];
}

export async function insertCompany(
  database: Queryable,
  definition: CompanyDefinition,
): Promise<CompanyRows> {
  const { code, name, allowGalleryPhoto } = definition;
  const company = getOnlyRow(
    await database
      .insert(companies)
      .values({ code, name, allowGalleryPhoto })
      .returning(),
  );
  const companyId = company.id;

  const manager = getOnlyRow(
    await database
      .insert(officers)
      .values({ ...definition.manager, companyId, role: 'manager' })
      .returning(),
  );
  const vehicleRows = await database
    .insert(vehicles)
    .values(
      definition.plateNumbers.map(plateNumber => ({
        companyId,
        plateNumber,
        normalizedPlateNumber: normalizePlateNumber(plateNumber),
      })),
    )
    .returning();
  const driverRows = await database
    .insert(drivers)
    .values(
      definition.drivers.map(driver => ({
        companyId,
        email: driver.email,
        displayName: driver.displayName,
        defaultWaypoints: driver.defaultWaypoints,
        defaultVehicleId: vehicleRows.find(
          vehicle => vehicle.plateNumber === driver.defaultPlateNumber,
        )?.id,
      })),
    )
    .returning();

  return { company, manager, vehicles: vehicleRows, drivers: driverRows };
}
