import type { Command } from 'commander';
import { drivers, officers } from '../../db/schema.js';
import type { AdminContext } from '../adminContext.js';
import {
  deactivateAccount,
  reactivateAccount,
  revokeAuthSessionsByEmail,
} from '../repositories/accounts.js';
import { getCompanyId } from '../repositories/companies.js';
import { isDriverOnDuty, listOfficers } from '../repositories/rosters.js';
import { createAccountScopedCommand, type AccountOptions } from './options.js';

export function createAccessCommands({
  getDatabase,
  printLine,
}: AdminContext): Command[] {
  return [
    createAccountScopedCommand('revoke-sessions')
      .description('sign an address out on every device')
      .action(async ({ company, email }: AccountOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const revokedCount = await revokeAuthSessionsByEmail(getDatabase(), {
          companyId,
          email,
        });
        printLine(`Revoked sessions of ${email}: ${revokedCount}.`);
      }),

    createAccountScopedCommand('deactivate-driver')
      .description("end a driver's access; records are kept")
      .action(async ({ company, email }: AccountOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        const driverId = await deactivateAccount(getDatabase(), drivers, {
          companyId,
          email,
        });
        printLine(`Deactivated driver ${email}. The records are kept.`);
        if (await isDriverOnDuty(getDatabase(), driverId)) {
          printLine('The driver is on duty. An officer must close the trip.');
        }
      }),

    createAccountScopedCommand('reactivate-driver')
      .description('let a deactivated driver sign in again')
      .action(async ({ company, email }: AccountOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        await reactivateAccount(getDatabase(), drivers, { companyId, email });
        printLine(`Reactivated driver ${email}.`);
      }),

    createAccountScopedCommand('deactivate-officer')
      .description("end an officer's access; records are kept")
      .action(async ({ company, email }: AccountOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        await deactivateAccount(getDatabase(), officers, { companyId, email });
        printLine(`Deactivated officer ${email}. The records are kept.`);
        const companyOfficers = await listOfficers(getDatabase(), companyId);
        if (
          !companyOfficers.some(
            ({ active, role }) => active && role === 'manager',
          )
        ) {
          printLine(
            'The company has no active manager to confirm records or receive alerts.',
          );
        }
      }),

    createAccountScopedCommand('reactivate-officer')
      .description('let a deactivated officer sign in again')
      .action(async ({ company, email }: AccountOptions) => {
        const companyId = await getCompanyId(getDatabase(), company);
        await reactivateAccount(getDatabase(), officers, { companyId, email });
        printLine(`Reactivated officer ${email}.`);
      }),
  ];
}
