import { randomUUID } from 'node:crypto';
import type {
  CompanyRow,
  driverRequests,
  DriverRow,
  OfficerRow,
  rollCalls,
  trips,
  VehicleRow,
} from '../../server/src/db/schema';
import { LIMITS } from '../../server/src/limits';
import { addDays, addMinutes, formatLocalDate } from '../../server/src/time';

export type NewTrip = typeof trips.$inferInsert & { id: string };
export type NewRollCall = typeof rollCalls.$inferInsert & {
  photoKey: string;
  queuedAt: Date;
};
export type NewDriverRequest = typeof driverRequests.$inferInsert;

export type TripValues = Pick<
  NewTrip,
  | 'expectedReturnAt'
  | 'returnedAt'
  | 'waypoints'
  | 'startOdometerKm'
  | 'endOdometerKm'
> & { departedAt: Date };
export type RollCallValues = Partial<NewRollCall> &
  Pick<NewRollCall, 'kind' | 'queuedAt'>;
export type DriverRequestValues = Partial<NewDriverRequest> &
  Pick<
    NewDriverRequest,
    'type' | 'status' | 'reason' | 'requestedTime' | 'createdAt'
  >;

export interface RecordOwners {
  company: CompanyRow;
  manager: OfficerRow;
  driver: DriverRow;
  vehicle: VehicleRow;
}

/** The time from queuedAt to decidedAt. */
export const ROLL_CALL_DURATION_MINUTES = 2;

function getOwnerColumns({
  company,
  driver,
  vehicle,
}: RecordOwners): Pick<
  NewTrip,
  'companyId' | 'driverId' | 'driverName' | 'vehicleId' | 'plateNumber'
> {
  return {
    companyId: company.id,
    driverId: driver.id,
    driverName: driver.displayName,
    vehicleId: vehicle.id,
    plateNumber: vehicle.plateNumber,
  };
}

export function createTripRow(
  owners: RecordOwners,
  values: TripValues,
): NewTrip {
  const { timeZone, retentionDays } = owners.company;
  return {
    ...getOwnerColumns(owners),
    ...values,
    id: randomUUID(),
    status: values.returnedAt ? 'returned' : 'on_duty',
    date: formatLocalDate(values.departedAt, timeZone),
    expiresAt: values.returnedAt && addDays(values.returnedAt, retentionDays),
  };
}

function getOutcomeColumns(
  { company, manager }: RecordOwners,
  { queuedAt, cancelReason, readingMgL }: RollCallValues,
): Partial<NewRollCall> & Pick<NewRollCall, 'status'> {
  if (cancelReason) {
    const cancelledAt = addMinutes(
      queuedAt,
      cancelReason === 'driver' ? 1 : LIMITS.queueTimeoutMinutes,
    );
    return {
      status: 'cancelled',
      cancelledAt,
      expiresAt: addDays(cancelledAt, company.retentionDays),
    };
  }
  const decidedAt = addMinutes(queuedAt, ROLL_CALL_DURATION_MINUTES);
  return {
    status: 'approved',
    officerId: manager.id,
    officerName: manager.displayName,
    joinedAt: addMinutes(queuedAt, 1),
    decidedAt,
    alcoholDetected: Boolean(readingMgL),
    verificationMethod: 'video',
    expiresAt: addDays(decidedAt, company.retentionDays),
  };
}

/** Creates an approved roll call, or a cancelled one if `values` has a cancelReason. */
export function createRollCallRow(
  owners: RecordOwners,
  values: RollCallValues,
): NewRollCall {
  return {
    ...getOwnerColumns(owners),
    ...getOutcomeColumns(owners, values),
    id: randomUUID(),
    date: formatLocalDate(values.queuedAt, owners.company.timeZone),
    readingMgL: 0,
    ill: false,
    fatigued: false,
    slept: true,
    photoKey: `${randomUUID()}.jpg`,
    photoSource: 'camera',
    photoCapturedAt: addMinutes(values.queuedAt, -1),
    ...values,
  };
}

export function createDriverRequestRow(
  { company, driver, manager }: RecordOwners,
  values: DriverRequestValues,
): NewDriverRequest {
  const isAnswered =
    values.status === 'accepted' || values.status === 'declined';
  return {
    id: randomUUID(),
    companyId: company.id,
    driverId: driver.id,
    respondedBy: isAnswered ? manager.displayName : null,
    respondedAt: isAnswered ? addMinutes(values.createdAt, 5) : null,
    expiresAt: addDays(values.requestedTime, company.retentionDays),
    ...values,
  };
}
