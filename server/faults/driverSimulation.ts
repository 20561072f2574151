import { randomUUID } from 'node:crypto';
import type { Scenario } from '../test/scenario.js';
import type { PlannedRollCall } from './faultPlan.js';
import { finishRollCall, sendRollCall } from './rollCallSteps.js';

const POSITIVE_READING_MG_L = 0.15;
const INITIAL_ODOMETER_KM = 12_000;

interface AcknowledgedRollCall {
  /** The fields that the server must return from now on. */
  record: {
    id: string;
    driverId: string;
    tripId: string | null;
    kind: string;
    status: string;
    readingMgL: number;
    note: string;
  };
  photo: Buffer;
}

interface AcknowledgedTrip {
  id: string | null;
  driverId: string;
  status: 'on_duty' | 'returned';
  startOdometerKm: number;
  endOdometerKm: number | null;
  distanceKm: number | null;
}

/** Alternates departures and returns, and records what the server acknowledged. */
export class DriverSimulation {
  readonly rollCalls: AcknowledgedRollCall[] = [];
  readonly trips: AcknowledgedTrip[] = [];

  constructor(readonly scenario: Scenario) {}

  async runPlan(plannedRollCalls: PlannedRollCall[]) {
    for (const plannedRollCall of plannedRollCalls) {
      const lastTrip = this.trips.at(-1);
      if (lastTrip?.status === 'on_duty')
        await this.runReturn(plannedRollCall, lastTrip);
      else
        await this.runDeparture(
          plannedRollCall,
          lastTrip?.endOdometerKm ?? INITIAL_ODOMETER_KM,
        );
    }
  }

  private async runDeparture(plan: PlannedRollCall, startOdometerKm: number) {
    const { tripId, driverId } = await this.runRollCall(plan, {
      kind: 'departure',
      startOdometerKm,
    });
    if (plan.outcome !== 'approved') return;
    this.trips.push({
      id: tripId,
      driverId,
      status: 'on_duty',
      startOdometerKm,
      endOdometerKm: null,
      distanceKm: null,
    });
  }

  private async runReturn(plan: PlannedRollCall, trip: AcknowledgedTrip) {
    const { distanceKm } = plan;
    const endOdometerKm = Number(
      (trip.startOdometerKm + distanceKm).toFixed(1),
    );
    await this.runRollCall(plan, {
      kind: 'return',
      tripId: trip.id,
      endOdometerKm,
    });
    if (plan.outcome === 'approved')
      Object.assign(trip, { status: 'returned', endOdometerKm, distanceKm });
  }

  private async runRollCall(
    { outcome, retakeCount }: PlannedRollCall,
    tripEntries: { kind: string; [name: string]: unknown },
  ) {
    const entries = {
      id: randomUUID(),
      kind: tripEntries.kind,
      readingMgL: outcome === 'rejected' ? POSITIVE_READING_MG_L : 0,
      note: `Roll call ${this.rollCalls.length + 1}`,
    };
    const photo = await sendRollCall(
      this.scenario,
      this.scenario.buildDraft({ ...tripEntries, ...entries }),
      retakeCount,
    );
    const { tripId } = await finishRollCall(this.scenario, entries.id, outcome);

    const driverId = this.scenario.driver.id;
    const record = { ...entries, driverId, tripId, status: outcome };
    this.rollCalls.push({ record, photo });
    return record;
  }
}
