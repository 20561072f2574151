import { trips } from '../../db/schema.js';
import { createPageSchema, dateRangeSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import {
  getOwningDriverId,
  runDriverTransaction,
} from '../drivers/driverTransaction.js';
import { getCompanyTrip, listCompanyTrips } from './officerTripQueries.js';
import { closeTrip, correctTrip } from './tripCorrections.js';
import { getCurrentTrip, listDailyDistances } from './tripQueries.js';
import {
  currentTripSchema,
  dailyDistanceSchema,
  newTripCorrectionSchema,
  officerTripSchema,
  tripClosureSchema,
  tripFilterSchema,
} from './tripSchemas.js';

export const tripRoutes = [
  defineRoute(
    {
      operationId: 'getCurrentTrip',
      summary: "Get today's duty status and the values for pre-filling",
      method: 'get',
      path: '/trips/current',
      access: 'driver',
      input: {},
      output: currentTripSchema,
    },
    ({ context, principal }) => getCurrentTrip(context, principal),
  ),
  defineRoute(
    {
      operationId: 'listDailyDistances',
      summary:
        'List the distance of each day with a returned trip, oldest first',
      method: 'get',
      path: '/trips/daily-distances',
      access: 'driver',
      input: { query: dateRangeSchema },
      output: createListSchema(dailyDistanceSchema),
    },
    async ({ context, principal, query }) => ({
      items: await listDailyDistances(context, principal, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'listCompanyTrips',
      summary: "List the company's schedule, latest departure first",
      method: 'get',
      path: '/officer/trips',
      access: 'officer',
      input: { query: tripFilterSchema },
      output: createPageSchema(officerTripSchema),
    },
    ({ context, principal, query }) =>
      listCompanyTrips(context, principal, query),
  ),
  defineRoute(
    {
      operationId: 'correctTrip',
      summary: "Correct a trip's times or odometer values",
      method: 'post',
      path: '/officer/trips/{id}/corrections',
      access: 'officer',
      input: { params: idParamsSchema, body: newTripCorrectionSchema },
      output: officerTripSchema,
      errors: ['not_on_duty'],
    },
    async ({ context, principal, params: { id }, body }) => {
      const driverId = await getOwningDriverId(context.database, trips, {
        id,
        companyId: principal.companyId,
      });
      await runDriverTransaction(context, driverId, transaction =>
        correctTrip(transaction, id, principal, body),
      );
      return getCompanyTrip(context, principal, id);
    },
  ),
  defineRoute(
    {
      operationId: 'closeTrip',
      summary: 'End an on-duty trip that has no approved return',
      method: 'post',
      path: '/officer/trips/{id}/close',
      access: 'officer',
      input: { params: idParamsSchema, body: tripClosureSchema },
      output: officerTripSchema,
      errors: ['not_on_duty'],
    },
    async ({ context, principal, params: { id }, body }) => {
      const driverId = await getOwningDriverId(context.database, trips, {
        id,
        companyId: principal.companyId,
      });
      await runDriverTransaction(context, driverId, transaction =>
        closeTrip(transaction, id, principal, body),
      );
      return getCompanyTrip(context, principal, id);
    },
  ),
];
