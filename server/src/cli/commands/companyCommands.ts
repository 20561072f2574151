import { Command } from 'commander';
import type { CompanyRow } from '../../db/schema.js';
import { companyCodeSchema } from '../../features/auth/authSchemas.js';
import type { AdminContext } from '../adminContext.js';
import {
  insertCompany,
  listCompanies,
  updateCompany,
  type CompanySettings,
} from '../repositories/companies.js';
import {
  nameSchema,
  retentionDaysSchema,
  timeZoneSchema,
} from '../valueSchemas.js';
import { createValueParser, type CompanyOptions } from './options.js';
import { formatTable } from './output.js';

const parseCompanyCode = createValueParser(companyCodeSchema);
const parseName = createValueParser(nameSchema);
const parseTimeZone = createValueParser(timeZoneSchema);

export function createCompanyCommands({
  getDatabase,
  printLine,
}: AdminContext): Command[] {
  return [
    new Command('create-company')
      .description('create a company')
      .requiredOption('--name <name>', 'name that drivers see', parseName)
      .requiredOption(
        '--code <code>',
        'code that drivers enter',
        parseCompanyCode,
      )
      .option(
        '--time-zone <zone>',
        'IANA time zone (default: Asia/Tokyo)',
        parseTimeZone,
      )
      .option(
        '--allow-gallery-photo',
        'let drivers pick the detector photo from the gallery',
      )
      .action(
        async (options: CompanySettings & { code: string; name: string }) => {
          printLine(
            formatCompanies([await insertCompany(getDatabase(), options)]),
          );
        },
      ),

    new Command('update-company')
      .description("change a company's name or settings")
      .requiredOption(
        '--code, --company <code>',
        'code of the company to change',
        parseCompanyCode,
      )
      .option('--name <name>', 'name that drivers see', parseName)
      .option('--time-zone <zone>', 'IANA time zone', parseTimeZone)
      .option(
        '--allow-gallery-photo',
        'let drivers pick the detector photo from the gallery',
      )
      .option('--no-allow-gallery-photo', 'require the camera')
      .option(
        '--retention-days <days>',
        'retention period of future records',
        createValueParser(retentionDaysSchema),
      )
      .action(
        async ({ company, ...settings }: CompanyOptions & CompanySettings) => {
          if (Object.keys(settings).length === 0) {
            throw new Error(
              'Specify at least one setting to change; --help lists them.',
            );
          }
          printLine(
            formatCompanies([
              await updateCompany(getDatabase(), company, settings),
            ]),
          );
        },
      ),

    new Command('list-companies')
      .description('list companies and their settings')
      .action(async () => {
        printLine(formatCompanies(await listCompanies(getDatabase())));
      }),
  ];
}

function formatCompanies(companies: CompanyRow[]): string {
  return formatTable(
    ['code', 'name', 'time zone', 'gallery photo', 'retention days'],
    companies.map(company => [
      company.code,
      company.name,
      company.timeZone,
      company.allowGalleryPhoto ? 'allowed' : 'not allowed',
      company.retentionDays,
    ]),
  );
}
