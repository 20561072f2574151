import { resolve } from 'node:path';
import type { Command } from 'commander';
import type { AdminContext } from '../adminContext.js';
import { getCompanyId } from '../repositories/companies.js';
import { importVehicles } from '../repositories/rosterImports.js';
import { listVehicles, updateVehicle } from '../repositories/rosters.js';
import { readRosterFile } from '../rosterFiles/rosterFile.js';
import { parseVehicleRoster } from '../rosterFiles/vehicleRoster.js';
import { createCompanyScopedCommand, type CompanyOptions } from './options.js';
import {
  formatActiveStatus,
  formatImportSummary,
  formatTable,
} from './output.js';

interface VehicleOptions extends CompanyOptions {
  plateNumber: string;
}

export function createVehicleCommands({
  getDatabase,
  printLine,
  workingDirectory,
}: AdminContext): Command[] {
  return [
    createCompanyScopedCommand('import-vehicles')
      .description('add vehicles from a file')
      .argument(
        '<file>',
        'CSV or tab-separated file with the column "plate number"',
      )
      .action(async (filePath: string, { company }: CompanyOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const entries = parseVehicleRoster(
          await readRosterFile(resolve(workingDirectory, filePath)),
        );
        printLine(
          formatImportSummary(
            'vehicle',
            await importVehicles(getDatabase(), companyId, entries),
          ),
        );
      }),

    createCompanyScopedCommand('list-vehicles')
      .description('list vehicles, deactivated ones included')
      .action(async ({ company }: CompanyOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const vehicles = await listVehicles(getDatabase(), companyId);
        const rows = vehicles.map(vehicle => [
          vehicle.plateNumber,
          formatActiveStatus(vehicle.active),
        ]);
        printLine(formatTable(['plate number', 'status'], rows));
      }),

    createVehicleScopedCommand('deactivate-vehicle')
      .description('block new departures with a vehicle')
      .action(async ({ company, plateNumber }: VehicleOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const vehicle = await updateVehicle(
          getDatabase(),
          { companyId, plateNumber },
          { active: false },
        );
        printLine(
          `Deactivated vehicle ${vehicle.plateNumber}. Its records are kept.`,
        );
      }),

    createVehicleScopedCommand('reactivate-vehicle')
      .description('allow departures with a vehicle again')
      .action(async ({ company, plateNumber }: VehicleOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const vehicle = await updateVehicle(
          getDatabase(),
          { companyId, plateNumber },
          { active: true },
        );
        printLine(`Reactivated vehicle ${vehicle.plateNumber}.`);
      }),
  ];
}

function createVehicleScopedCommand(name: string): Command {
  return createCompanyScopedCommand(name).requiredOption(
    '--plate, --plate-number <text>',
    'plate number; spaces, hyphens and character width are ignored',
  );
}
