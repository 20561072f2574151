import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isWithinBounds, matchesFilter } from '../../db/conditions.js';
import { tripCorrections, trips } from '../../db/schema.js';
import { getFoundRow } from '../../http/appError.js';
import { createPage, getPageBounds, type Page } from '../../http/pagination.js';
import type { Principal } from '../auth/authSessions.js';
import { tripColumns } from './tripQueries.js';
import type { OfficerTrip, TripFilter } from './tripSchemas.js';

const correctionColumns = {
  type: tripCorrections.type,
  previousValues: tripCorrections.previousValues,
  newValues: tripCorrections.newValues,
  reason: tripCorrections.reason,
  officerId: tripCorrections.officerId,
  officerName: tripCorrections.officerName,
  createdAt: tripCorrections.createdAt,
};

export async function listCompanyTrips(
  context: AppContext,
  officer: Principal,
  filter: TripFilter,
): Promise<Page<OfficerTrip>> {
  const bounds = getPageBounds(filter, officer.timeZone);
  const condition = and(
    eq(trips.companyId, officer.companyId),
    isWithinBounds(trips.departedAt, trips.id, bounds),
    matchesFilter(trips.driverId, filter.driverId),
    matchesFilter(trips.vehicleId, filter.vehicleId),
    matchesFilter(trips.status, filter.status),
  );
  return createPage(
    await selectOfficerTrips(context, condition, bounds.rowLimit),
    filter.limit,
    trip => trip.departedAt,
  );
}

export async function getCompanyTrip(
  context: AppContext,
  officer: Principal,
  tripId: string,
): Promise<OfficerTrip> {
  const condition = and(
    eq(trips.companyId, officer.companyId),
    eq(trips.id, tripId),
  );
  return getFoundRow(
    await selectOfficerTrips(context, condition, 1),
    `tripId=${tripId}`,
  );
}

async function selectOfficerTrips(
  { database, clock }: AppContext,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<OfficerTrip[]> {
  const tripRows = await database
    .select({ ...tripColumns, driverName: trips.driverName })
    .from(trips)
    .where(condition)
    .orderBy(desc(trips.departedAt), desc(trips.id))
    .limit(rowLimit);
  const tripIds = tripRows.map(trip => trip.id);
  const correctionRows = await database
    .select({ tripId: tripCorrections.tripId, correction: correctionColumns })
    .from(tripCorrections)
    .where(inArray(tripCorrections.tripId, tripIds))
    .orderBy(tripCorrections.id);

  const now = clock.now();
  return tripRows.map(trip => ({
    ...trip,
    isOverdue: trip.status === 'on_duty' && trip.expectedReturnAt < now,
    corrections: correctionRows
      .filter(row => row.tripId === trip.id)
      .map(row => row.correction),
  }));
}
