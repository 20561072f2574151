import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import {
  companies,
  drivers,
  officerRoleEnum,
  officers,
} from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { idSchema } from '../../http/schemas.js';
import {
  companySchema,
  getCompanyByCode,
  toCompany,
} from '../companies/companies.js';
import type { AccountIdentity } from './authSchemas.js';

const ROSTER_TABLES = { driver: drivers, officer: officers };

export type Roster = keyof typeof ROSTER_TABLES;

export const officerSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(officerRoleEnum.enumValues),
    company: companySchema,
  })
  .meta({ id: 'Officer' });

/** Returns the account's ID. The row lock serializes its sign-in attempts and its deactivation. */
export async function lockActiveAccount(
  transaction: Queryable,
  roster: Roster,
  identity: AccountIdentity,
): Promise<string> {
  const company = await getCompanyByCode(transaction, identity.companyCode);
  const table = ROSTER_TABLES[roster];
  const [account] = await transaction
    .select({ id: table.id })
    .from(table)
    .where(
      and(
        eq(table.companyId, company.id),
        eq(table.email, identity.email),
        eq(table.active, true),
      ),
    )
    .for('no key update');
  if (!account) {
    throw new AppError(
      'not_on_roster',
      `The email is not on roster=${roster} of companyId=${company.id}`,
    );
  }
  return account.id;
}

export async function getOfficer(
  { database, clock }: AppContext,
  officerId: string,
): Promise<z.output<typeof officerSchema>> {
  const officer = getOnlyRow(
    await database
      .select({
        id: officers.id,
        email: officers.email,
        displayName: officers.displayName,
        role: officers.role,
        company: companies,
      })
      .from(officers)
      .innerJoin(companies, eq(companies.id, officers.companyId))
      .where(eq(officers.id, officerId)),
  );
  return { ...officer, company: toCompany(officer.company, clock.now()) };
}
