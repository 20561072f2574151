import type { AppContext } from '../../context.js';
import { trips } from '../../db/schema.js';
import { createPageSchema, dateRangeSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import type { Principal } from '../auth/authSessions.js';
import {
  getOwningDriverId,
  runDriverTransaction,
  type DriverTransaction,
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
  type OfficerTrip,
} from './tripSchemas.js';

/** Runs an officer's change in the transaction of the trip's driver, and returns the changed trip. */
async function changeCompanyTrip(
  context: AppContext,
  officer: Principal,
  tripId: string,
  applyChange: (transaction: DriverTransaction) => Promise<void>,
): Promise<OfficerTrip> {
  const driverId = await getOwningDriverId(context.database, trips, {
    id: tripId,
    companyId: officer.companyId,
  });
  await runDriverTransaction(context, driverId, applyChange);
  return getCompanyTrip(context, officer, tripId);
}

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
      errors: ['not_on_duty', 'own_trip'],
    },
    ({ context, principal, params: { id }, body }) =>
      changeCompanyTrip(context, principal, id, transaction =>
        correctTrip(transaction, id, principal, body),
      ),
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
      errors: ['not_on_duty', 'own_trip'],
    },
    ({ context, principal, params: { id }, body }) =>
      changeCompanyTrip(context, principal, id, transaction =>
        closeTrip(transaction, id, principal, body),
      ),
  ),
];
