import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isRetained, isWithinBounds } from '../../db/conditions.js';
import { trips } from '../../db/schema.js';
import { getRangeBounds, type DateRange } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { formatLocalDate } from '../../time.js';
import type { Principal } from '../auth/authSessions.js';
import { applyDeadlines } from '../deadlines/deadlines.js';
import { findActiveRollCall } from '../rollCalls/rollCallQueries.js';
import type { CurrentTrip, DailyDistance, Trip } from './tripSchemas.js';

/** The number of trips from which recentWaypoints is collected. */
const RECENT_TRIP_COUNT = 20;

/** Selects exactly the fields of a Trip. */
export const tripColumns = {
  id: trips.id,
  driverId: trips.driverId,
  vehicleId: trips.vehicleId,
  plateNumber: trips.plateNumber,
  date: trips.date,
  departedAt: trips.departedAt,
  expectedReturnAt: trips.expectedReturnAt,
  returnedAt: trips.returnedAt,
  waypoints: trips.waypoints,
  startOdometerKm: trips.startOdometerKm,
  endOdometerKm: trips.endOdometerKm,
  distanceKm: trips.distanceKm,
  status: trips.status,
};

export async function getCurrentTrip(
  context: AppContext,
  driver: Principal,
): Promise<CurrentTrip> {
  await applyDeadlines(context, { driverId: driver.accountId });
  // Read first: if a verdict commits between the reads, the app still has a roll call to poll.
  const activeRollCall = await findActiveRollCall(context, driver);
  const recentTrips = await listRecentTrips(context, driver.accountId);

  const date = formatLocalDate(context.clock.now(), driver.timeZone);
  const onDutyTrip = recentTrips.find(trip => trip.status === 'on_duty');
  const lastTrip = recentTrips.find(trip => trip.status === 'returned') ?? null;
  const recentWaypoints = [
    ...new Set(recentTrips.flatMap(trip => trip.waypoints)),
  ].slice(0, LIMITS.waypointMaxCount);
  const commonFields = { date, lastTrip, activeRollCall, recentWaypoints };

  if (onDutyTrip)
    return { ...commonFields, dutyStatus: 'on_duty', trip: onDutyTrip };
  if (
    lastTrip?.returnedAt &&
    formatLocalDate(lastTrip.returnedAt, driver.timeZone) === date
  ) {
    return { ...commonFields, dutyStatus: 'returned', trip: lastTrip };
  }
  return { ...commonFields, dutyStatus: 'not_departed', trip: null };
}

/** Descending order puts the null returnedAt of an on-duty trip first. */
function listRecentTrips(
  { database, clock }: AppContext,
  driverId: string,
): Promise<Trip[]> {
  return database
    .select(tripColumns)
    .from(trips)
    .where(
      and(
        eq(trips.driverId, driverId),
        ne(trips.status, 'planned'),
        isRetained(trips.expiresAt, clock.now()),
      ),
    )
    .orderBy(desc(trips.returnedAt))
    .limit(RECENT_TRIP_COUNT);
}

/** A trip's whole distance counts toward the day of its departure. */
export function listDailyDistances(
  { database, clock }: AppContext,
  driver: Principal,
  range: DateRange,
): Promise<DailyDistance[]> {
  return database
    .select({
      date: trips.date,
      distanceKm: sql<number>`coalesce(sum(${trips.distanceKm}), 0)::float8`,
    })
    .from(trips)
    .where(
      and(
        eq(trips.driverId, driver.accountId),
        eq(trips.status, 'returned'),
        isWithinBounds(
          trips.departedAt,
          trips.id,
          getRangeBounds(range, driver.timeZone),
        ),
        isRetained(trips.expiresAt, clock.now()),
      ),
    )
    .groupBy(trips.date)
    .orderBy(trips.date);
}
