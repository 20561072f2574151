import { randomUUID } from 'node:crypto';
import type { CompanyRow, VehicleRow } from '../src/db/schema.js';
import type { DriverRequest } from '../src/features/driverRequests/driverRequestSchemas.js';
import type { OfficerRollCallDetail } from '../src/features/rollCalls/officerRollCallSchemas.js';
import type { RollCall } from '../src/features/rollCalls/rollCallSchemas.js';
import type { CurrentTrip } from '../src/features/trips/tripSchemas.js';
import type { Page } from '../src/http/pagination.js';
import { getSuccessBody } from './apiClient.js';
import {
  createCompany,
  createDriver,
  createJpeg,
  createOfficer,
  createVehicle,
  type FactoryContext,
} from './factories.js';
import type { TestClock } from './fakeClock.js';

export type ScenarioContext = FactoryContext & { clock: TestClock };
type SignedInDriver = Awaited<ReturnType<typeof createDriver>>;
type SignedInOfficer = Awaited<ReturnType<typeof createOfficer>>;

/** Creates a company with one vehicle and a signed-in driver, officer and manager. */
export async function createScenario(
  app: ScenarioContext,
  companyOverrides: Partial<CompanyRow> = {},
) {
  const company = await createCompany(app, companyOverrides);
  const companyId = company.id;
  const [vehicle, driver, officer, manager] = await Promise.all([
    createVehicle(app, { companyId, plateNumber: '品川 400 さ 12-34' }),
    createDriver(app, { companyId }),
    createOfficer(app, { companyId }),
    createOfficer(app, {
      companyId,
      role: 'manager',
      displayName: '鈴木 一郎',
    }),
  ]);
  return new Scenario(app, company, vehicle, driver, officer, manager);
}

/**
 * Calls the API with valid defaults. A method that sends one request returns its response;
 * a `create`, `start`, `get` or `list` method returns the body and throws on failure.
 */
export class Scenario {
  constructor(
    private readonly app: ScenarioContext,
    readonly company: CompanyRow,
    readonly vehicle: VehicleRow,
    readonly driver: SignedInDriver,
    readonly officer: SignedInOfficer,
    readonly manager: SignedInOfficer,
  ) {}

  /** Returns a scenario for a second driver of the same company. */
  async addDriver() {
    const driver = await createDriver(this.app, {
      companyId: this.company.id,
      displayName: '高橋 次郎',
    });
    return new Scenario(
      this.app,
      this.company,
      this.vehicle,
      driver,
      this.officer,
      this.manager,
    );
  }

  /** Returns a scenario for the same driver with a second officer. */
  async addOfficer() {
    return new Scenario(
      this.app,
      this.company,
      this.vehicle,
      this.driver,
      await createOfficer(this.app, { companyId: this.company.id }),
      this.manager,
    );
  }

  /** Builds the body of a departure unless entries has another kind. */
  buildDraft(entries: object = {}) {
    return {
      id: randomUUID(),
      kind: 'departure',
      readingMgL: 0,
      health: { ill: false, fatigued: false, slept: true },
      note: '',
      vehicleId: this.vehicle.id,
      departedAt: null,
      expectedReturnAt: this.app.clock.getInstant(8 * 60),
      waypoints: ['川崎倉庫'],
      startOdometerKm: 12_000,
      ...entries,
    };
  }

  saveDraft(entries: object = {}) {
    return this.driver.api.post<RollCall>(
      '/rollcalls',
      this.buildDraft(entries),
    );
  }

  async uploadPhoto(
    rollCallId: string,
    form: { photo?: Buffer; photoSource?: string; capturedAt?: string } = {},
  ) {
    const {
      photo = await createJpeg(),
      photoSource = 'camera',
      capturedAt = this.app.clock.getInstant(),
    } = form;
    return this.driver.api.sendRequest<{ photoKey: string }>(
      'post',
      `/rollcalls/${rollCallId}/photo`,
      request =>
        request
          .field({ photoSource, capturedAt })
          .attach('photo', photo, 'detector.jpg'),
    );
  }

  queueRollCall(rollCallId: string, precondition?: object) {
    return this.driver.api.post<RollCall>(
      `/rollcalls/${rollCallId}/queue`,
      precondition,
    );
  }

  cancelRollCall(rollCallId: string) {
    return this.driver.api.post<RollCall>(`/rollcalls/${rollCallId}/cancel`);
  }

  joinRollCall(rollCallId: string, officer = this.officer) {
    return officer.api.post<OfficerRollCallDetail>(
      `/officer/rollcalls/${rollCallId}/join`,
    );
  }

  recordVerdict(
    rollCallId: string,
    verdict: object = {},
    officer = this.officer,
  ) {
    return officer.api.post<OfficerRollCallDetail>(
      `/officer/rollcalls/${rollCallId}/verdict`,
      {
        verdict: 'approved',
        alcoholDetected: false,
        verificationMethod: 'phone',
        comment: '安全運転でお願いします',
        ...verdict,
      },
    );
  }

  confirmRollCall(rollCallId: string, manager = this.manager) {
    return manager.api.post<OfficerRollCallDetail>(
      `/officer/rollcalls/${rollCallId}/confirm`,
    );
  }

  /** Requests an out-of-hours roll call in 60 minutes unless entries says otherwise. */
  submitRequest(entries: object = {}) {
    return this.driver.api.post<DriverRequest>('/requests', {
      id: randomUUID(),
      type: 'out_of_hours',
      kind: 'other',
      requestedTime: this.app.clock.getInstant(60),
      reason: '緊急の修理対応のため',
      ...entries,
    });
  }

  withdrawRequest(requestId: string) {
    return this.driver.api.post<DriverRequest>(
      `/requests/${requestId}/withdraw`,
    );
  }

  respondToRequest(requestId: string, response: object = {}) {
    return this.officer.api.post<DriverRequest>(
      `/officer/requests/${requestId}/response`,
      { status: 'accepted', ...response },
    );
  }

  async createDraftWithPhoto(entries: object = {}) {
    const draft = getSuccessBody(await this.saveDraft(entries));
    return { ...draft, ...getSuccessBody(await this.uploadPhoto(draft.id)) };
  }

  /** Saves a draft with a photo, and returns the response to queueing it. */
  async sendRollCall(entries: object = {}) {
    const { id } = await this.createDraftWithPhoto(entries);
    return this.queueRollCall(id);
  }

  async createQueuedRollCall(entries: object = {}) {
    return getSuccessBody(await this.sendRollCall(entries));
  }

  async createJoinedRollCall(entries: object = {}) {
    const { id } = await this.createQueuedRollCall(entries);
    return getSuccessBody(await this.joinRollCall(id));
  }

  async createDecidedRollCall(entries: object = {}, verdict: object = {}) {
    const { id } = await this.createJoinedRollCall(entries);
    return getSuccessBody(await this.recordVerdict(id, verdict));
  }

  /** Approves a departure and returns the entries of its return, 150 km later. */
  async startTrip(entries: object = {}) {
    const { tripId, startOdometerKm } =
      await this.createDecidedRollCall(entries);
    return {
      kind: 'return',
      tripId,
      returnedAt: null,
      endOdometerKm: Number(startOdometerKm) + 150,
    };
  }

  async getRollCall(rollCallId: string) {
    return getSuccessBody(
      await this.driver.api.get<RollCall>(`/rollcalls/${rollCallId}`),
    );
  }

  async getRecord(rollCallId: string) {
    return getSuccessBody(
      await this.officer.api.get<OfficerRollCallDetail>(
        `/officer/rollcalls/${rollCallId}`,
      ),
    );
  }

  async getCurrentTrip() {
    return getSuccessBody(
      await this.driver.api.get<CurrentTrip>('/trips/current'),
    );
  }

  async listRollCalls(query = '') {
    return getSuccessBody(
      await this.driver.api.get<Page<RollCall>>(`/rollcalls?${query}`),
    ).items;
  }

  async listRequests() {
    return getSuccessBody(
      await this.driver.api.get<Page<DriverRequest>>('/requests'),
    ).items;
  }
}
