import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/database.js';
import { companies, type CompanyRow } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { idSchema } from '../../http/schemas.js';
import { getUtcOffsetMinutes } from '../../time.js';

export const companySchema = z
  .object({
    id: idSchema,
    code: z.string(),
    name: z.string(),
    allowGalleryPhoto: z.boolean(),
    retentionDays: z.int(),
    timeZone: z.string(),
    utcOffsetMinutes: z.int().describe('The current offset of timeZone.'),
  })
  .meta({ id: 'Company' });

export function toCompany(
  row: CompanyRow,
  now: Date,
): z.output<typeof companySchema> {
  const { id, code, name, allowGalleryPhoto, retentionDays, timeZone } = row;
  return {
    id,
    code,
    name,
    allowGalleryPhoto,
    retentionDays,
    timeZone,
    utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
  };
}

export async function getCompanyByCode(
  database: Queryable,
  companyCode: string,
): Promise<CompanyRow> {
  const [company] = await database
    .select()
    .from(companies)
    .where(eq(companies.code, companyCode));
  if (!company)
    throw new AppError(
      'company_not_found',
      `No company has companyCode=${companyCode}`,
    );
  return company;
}
