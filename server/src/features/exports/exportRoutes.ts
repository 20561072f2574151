import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { dateRangeSchema, getRangeBounds } from '../../http/pagination.js';
import { getRequestLocale } from '../../http/requestLocale.js';
import { defineRoute, type Route } from '../../http/route.js';
import { LOCALES } from '../../locale.js';
import { applyDeadlines } from '../deadlines/deadlines.js';
import { generateCsvChunks, sendCsv, type CsvColumn } from './csvStream.js';
import {
  readRollCallBatches,
  readTripBatches,
  type ExportRange,
} from './exportRepository.js';
import { ROLL_CALL_COLUMNS } from './rollCallColumns.js';
import { TRIP_COLUMNS } from './tripColumns.js';

const exportQuerySchema = dateRangeSchema.safeExtend({
  lang: z
    .enum(LOCALES)
    .optional()
    .describe(
      'The language of headers and labels. Defaults to Accept-Language.',
    ),
});

interface ExportDefinition<Row> {
  operationId: string;
  summary: string;
  baseName: string;
  columns: CsvColumn<Row>[];
  readBatches: (database: Database, range: ExportRange) => AsyncIterable<Row[]>;
}

function defineExportRoute<Row>({
  operationId,
  summary,
  baseName,
  columns,
  readBatches,
}: ExportDefinition<Row>): Route {
  return defineRoute(
    {
      operationId,
      summary,
      method: 'get',
      path: `/officer/exports/${baseName}.csv`,
      access: 'manager',
      input: { query: exportQuerySchema },
      output: { contentType: 'text/csv' },
    },
    async ({
      context,
      principal: { companyId, timeZone },
      query,
      request,
      response,
    }) => {
      await applyDeadlines(context, { companyId });
      const batches = readBatches(context.database, {
        companyId,
        ...getRangeBounds(query, timeZone),
      });
      const locale = query.lang ?? getRequestLocale(request);
      const fileName = `${baseName}_${query.from ?? 'earliest'}_${query.to ?? 'latest'}.csv`;
      await sendCsv(
        response,
        fileName,
        generateCsvChunks(columns, batches, { locale, timeZone }),
      );
    },
  );
}

export const exportRoutes = [
  defineExportRoute({
    operationId: 'exportRollCalls',
    summary: 'Download the alcohol-check record, oldest first',
    baseName: 'rollcalls',
    columns: ROLL_CALL_COLUMNS,
    readBatches: readRollCallBatches,
  }),
  defineExportRoute({
    operationId: 'exportTrips',
    summary: 'Download the driving log, oldest first',
    baseName: 'trips',
    columns: TRIP_COLUMNS,
    readBatches: readTripBatches,
  }),
];
