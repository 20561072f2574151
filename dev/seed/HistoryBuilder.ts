import type { Queryable } from '../../server/src/db/database';
import {
  driverRequests,
  rollCallConfirmations,
  rollCalls,
  trips,
} from '../../server/src/db/schema';
import type { MediaStorage } from '../../server/src/features/media/mediaStorage';
import { addDays, addMinutes } from '../../server/src/time';
import { renderDetectorJpeg } from './detectorJpeg';
import {
  createDriverRequestRow,
  createRollCallRow,
  createTripRow,
  ROLL_CALL_DURATION_MINUTES,
  type DriverRequestValues,
  type NewDriverRequest,
  type NewRollCall,
  type NewTrip,
  type RecordOwners,
  type RollCallValues,
  type TripValues,
} from './recordRows';

/** Collects one driver's past records, which the API cannot create, and inserts them in bulk. */
export class HistoryBuilder {
  private readonly trips: NewTrip[] = [];
  private readonly rollCalls: NewRollCall[] = [];
  private readonly driverRequests: NewDriverRequest[] = [];
  private readonly confirmations: (typeof rollCallConfirmations.$inferInsert)[] =
    [];

  constructor(private readonly owners: RecordOwners) {}

  /** Adds a trip with its approved departure and, if it has returned, its approved return. Returns the trip's ID. */
  addTrip(
    values: TripValues,
    departureOverrides: Partial<NewRollCall> = {},
  ): string {
    const trip = createTripRow(this.owners, values);
    this.trips.push(trip);
    this.addDeparture(trip.id, values, departureOverrides);
    if (values.returnedAt) {
      this.addRollCall({
        ...values,
        tripId: trip.id,
        kind: 'return',
        queuedAt: values.returnedAt,
      });
    }
    return trip.id;
  }

  addDeparture(
    tripId: string,
    trip: TripValues,
    overrides: Partial<NewRollCall>,
  ): void {
    this.addRollCall({
      ...trip,
      tripId,
      kind: 'departure',
      queuedAt: addMinutes(trip.departedAt, -ROLL_CALL_DURATION_MINUTES),
      returnedAt: null,
      endOdometerKm: null,
      ...overrides,
    });
  }

  addRollCall(values: RollCallValues): void {
    this.rollCalls.push(createRollCallRow(this.owners, values));
  }

  /** Returns the request's ID. */
  addDriverRequest(values: DriverRequestValues): string {
    const driverRequest = createDriverRequestRow(this.owners, values);
    this.driverRequests.push(driverRequest);
    return driverRequest.id;
  }

  /** Has the manager confirm each roll call one day after it was sent, unless that is later than `cutoff`. */
  confirmRollCalls(cutoff: Date): void {
    const { id: officerId, displayName: officerName } = this.owners.manager;
    for (const rollCall of this.rollCalls) {
      const confirmedAt = addDays(rollCall.queuedAt, 1);
      if (confirmedAt > cutoff) continue;
      rollCall.managerConfirmedAt = confirmedAt;
      rollCall.managerConfirmedBy = officerName;
      this.confirmations.push({
        rollCallId: rollCall.id,
        officerId,
        officerName,
        confirmedAt,
      });
    }
  }

  async insertRecords(
    database: Queryable,
    mediaStorage: MediaStorage,
  ): Promise<void> {
    if (this.trips.length > 0) await database.insert(trips).values(this.trips);
    if (this.driverRequests.length > 0) {
      await database.insert(driverRequests).values(this.driverRequests);
    }
    if (this.rollCalls.length > 0) {
      await database.insert(rollCalls).values(this.rollCalls);
    }
    if (this.confirmations.length > 0) {
      await database.insert(rollCallConfirmations).values(this.confirmations);
    }
    await Promise.all(
      this.rollCalls.map(async ({ photoKey, readingMgL, kind }) => {
        const jpeg = await renderDetectorJpeg({
          readingMgL: readingMgL ?? 0,
          lighting: kind === 'departure' ? 'day' : 'dusk',
        });
        await mediaStorage.writePhoto(photoKey, jpeg);
      }),
    );
  }
}
