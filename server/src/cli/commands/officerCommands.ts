import { Option, type Command } from 'commander';
import { officerRoleEnum, type OfficerRow } from '../../db/schema.js';
import type { AdminContext } from '../adminContext.js';
import { getCompanyId } from '../repositories/companies.js';
import { listOfficers, upsertOfficer } from '../repositories/rosters.js';
import { nameSchema } from '../valueSchemas.js';
import {
  createAccountScopedCommand,
  createCompanyScopedCommand,
  createValueParser,
  type AccountOptions,
  type CompanyOptions,
} from './options.js';
import { formatActiveStatus, formatTable } from './output.js';

interface OfficerOptions extends AccountOptions {
  name: string;
  role: OfficerRow['role'];
}

export function createOfficerCommands({
  getDatabase,
  printLine,
}: AdminContext): Command[] {
  return [
    createAccountScopedCommand('add-officer')
      .description('add an officer, or change a name or role')
      .requiredOption(
        '--name <name>',
        'name that appears on records',
        createValueParser(nameSchema),
      )
      .addOption(
        new Option(
          '--role <role>',
          'a manager can also confirm and export records',
        )
          .choices(officerRoleEnum.enumValues)
          .makeOptionMandatory(),
      )
      .action(async ({ company, email, name, role }: OfficerOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        await upsertOfficer(getDatabase(), {
          companyId,
          email,
          displayName: name,
          role,
        });
        printLine(`${name} <${email}> can sign in as ${role}.`);
      }),

    createCompanyScopedCommand('list-officers')
      .description('list officers, deactivated ones included')
      .action(async ({ company }: CompanyOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const officers = await listOfficers(getDatabase(), companyId);
        const rows = officers.map(officer => [
          officer.displayName,
          officer.email,
          officer.role,
          formatActiveStatus(officer.active),
        ]);
        printLine(formatTable(['name', 'email', 'role', 'status'], rows));
      }),
  ];
}
