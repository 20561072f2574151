import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { rollCalls } from '../../db/schema.js';

/** Selects exactly the fields of a RollCall list item. */
export const rollCallColumns = {
  id: rollCalls.id,
  tripId: rollCalls.tripId,
  requestId: rollCalls.requestId,
  kind: rollCalls.kind,
  status: rollCalls.status,
  date: rollCalls.date,
  readingMgL: rollCalls.readingMgL,
  photoKey: rollCalls.photoKey,
  photoSource: rollCalls.photoSource,
  photoCapturedAt: rollCalls.photoCapturedAt,
  health: {
    ill: rollCalls.ill,
    fatigued: rollCalls.fatigued,
    slept: rollCalls.slept,
  },
  note: rollCalls.note,
  vehicleId: rollCalls.vehicleId,
  plateNumber: rollCalls.plateNumber,
  departedAt: rollCalls.departedAt,
  expectedReturnAt: rollCalls.expectedReturnAt,
  returnedAt: rollCalls.returnedAt,
  waypoints: rollCalls.waypoints,
  startOdometerKm: rollCalls.startOdometerKm,
  endOdometerKm: rollCalls.endOdometerKm,
  distanceKm: rollCalls.distanceKm,
  officerName: rollCalls.officerName,
  officerComment: rollCalls.officerComment,
  alcoholDetected: rollCalls.alcoholDetected,
  verificationMethod: rollCalls.verificationMethod,
  cancelReason: rollCalls.cancelReason,
  queuedAt: rollCalls.queuedAt,
  joinedAt: rollCalls.joinedAt,
  decidedAt: rollCalls.decidedAt,
  cancelledAt: rollCalls.cancelledAt,
  managerConfirmedAt: rollCalls.managerConfirmedAt,
  managerConfirmedBy: rollCalls.managerConfirmedBy,
  expiresAt: rollCalls.expiresAt,
  queuePosition: sql<null>`NULL`,
  videoSession: sql<null>`NULL`,
};

/** The 1-based position among the company's queued roll calls that have not timed out. */
export function selectQueuePosition(
  now: Date | Placeholder,
): SQL<number | null> {
  return sql`CASE WHEN roll_calls.status = 'queued' THEN (
    SELECT count(*)::int + 1 FROM roll_calls AS earlier
    WHERE earlier.company_id = roll_calls.company_id
      AND earlier.status = 'queued'
      AND earlier.deadline_at > ${now}
      AND (earlier.queued_at, earlier.id) < (roll_calls.queued_at, roll_calls.id)) END`;
}
