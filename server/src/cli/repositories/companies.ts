import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { companies, type CompanyRow } from '../../db/schema.js';

export type CompanySettings = Partial<Omit<CompanyRow, 'id' | 'code'>>;

export async function getCompanyId(
  database: Queryable,
  code: string,
): Promise<string> {
  const [company] = await database
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.code, code));
  if (!company)
    throw new Error(
      `No company has code=${code}; list-companies shows the codes.`,
    );
  return company.id;
}

export function listCompanies(database: Queryable): Promise<CompanyRow[]> {
  return database.select().from(companies).orderBy(companies.code);
}

export async function insertCompany(
  database: Queryable,
  values: typeof companies.$inferInsert,
): Promise<CompanyRow> {
  const [company] = await database
    .insert(companies)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (!company)
    throw new Error(`A company with code=${values.code} already exists.`);
  return company;
}

export async function updateCompany(
  database: Queryable,
  code: string,
  settings: CompanySettings,
): Promise<CompanyRow> {
  const companyId = await getCompanyId(database, code);
  return getOnlyRow(
    await database
      .update(companies)
      .set(settings)
      .where(eq(companies.id, companyId))
      .returning(),
  );
}
