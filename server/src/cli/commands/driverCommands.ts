import { resolve } from 'node:path';
import type { Command } from 'commander';
import { emailSchema } from '../../features/auth/authSchemas.js';
import type { AdminContext } from '../adminContext.js';
import { changeDriverEmail } from '../repositories/accounts.js';
import { getCompanyId } from '../repositories/companies.js';
import { importDrivers } from '../repositories/rosterImports.js';
import { listDrivers } from '../repositories/rosters.js';
import { parseDriverRoster } from '../rosterFiles/driverRoster.js';
import { readRosterFile } from '../rosterFiles/rosterFile.js';
import {
  createAccountScopedCommand,
  createCompanyScopedCommand,
  createValueParser,
  type AccountOptions,
  type CompanyOptions,
} from './options.js';
import {
  formatActiveStatus,
  formatImportSummary,
  formatTable,
} from './output.js';

export function createDriverCommands({
  getDatabase,
  printLine,
  workingDirectory,
}: AdminContext): Command[] {
  return [
    createCompanyScopedCommand('import-drivers')
      .description('add or rename drivers from a file')
      .argument(
        '<file>',
        'CSV or tab-separated file with the columns "name" and "email"',
      )
      .action(async (filePath: string, { company }: CompanyOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const entries = parseDriverRoster(
          await readRosterFile(resolve(workingDirectory, filePath)),
        );
        printLine(
          formatImportSummary(
            'driver',
            await importDrivers(getDatabase(), companyId, entries),
          ),
        );
      }),

    createCompanyScopedCommand('list-drivers')
      .description('list drivers, deactivated ones included')
      .action(async ({ company }: CompanyOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const drivers = await listDrivers(getDatabase(), companyId);
        const rows = drivers.map(driver => [
          driver.displayName,
          driver.email,
          formatActiveStatus(driver.active),
        ]);
        printLine(formatTable(['name', 'email', 'status'], rows));
      }),

    createAccountScopedCommand('change-driver-email')
      .description('move a driver to a new address')
      .requiredOption(
        '--new-email <address>',
        'address to sign in with from now on',
        createValueParser(emailSchema),
      )
      .action(
        async ({
          company,
          email,
          newEmail,
        }: AccountOptions & { newEmail: string }) => {
          const companyId = await getCompanyId(getDatabase(), company);
          await changeDriverEmail(
            getDatabase(),
            { companyId, email },
            newEmail,
          );
          printLine(`The driver is signed out and can sign in as ${newEmail}.`);
        },
      ),
  ];
}
