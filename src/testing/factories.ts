import type { Draft, DraftPhoto } from '../domain/draft';
import type { Duty } from '../domain/duty';
import type {
  Company,
  Driver,
  DriverRequest,
  RollCall,
  Trip,
  Vehicle,
} from '../domain/models';
import type { RollCallFormValues } from '../domain/rollCallForm';
import type { SentRollCall } from '../domain/rollCalls';

export const API_URL = 'https://api.shirafu.test';
export const TODAY = '2027-01-08';

/** Converts a clock time in Japan, such as "17:30", to an ISO 8601 UTC string. */
export function toInstant(clockTime: string, date = TODAY): string {
  return new Date(`${date}T${clockTime}+09:00`).toISOString();
}

export function toTimeMs(clockTime: string, date = TODAY): number {
  return Date.parse(toInstant(clockTime, date));
}

/** In UTC, this is still the previous day. */
export const NOW_MS = toTimeMs('08:30');

function defineFactory<Model>(defaults: Model) {
  return (overrides: Partial<Model> = {}): Model => ({
    ...defaults,
    ...overrides,
  });
}

export const buildCompany = defineFactory<Company>({
  id: 'company-1',
  code: 'MINATO24',
  name: '港設備株式会社',
  allowGalleryPhoto: false,
  retentionDays: 365,
  timeZone: 'Asia/Tokyo',
  utcOffsetMinutes: 540,
});

export const buildDriver = defineFactory<Driver>({
  id: 'driver-1',
  companyId: 'company-1',
  email: 'taro@example.com',
  displayName: '山田 太郎',
  defaultVehicleId: 'vehicle-1',
  defaultWaypoints: ['品川倉庫'],
  locale: 'en',
  company: buildCompany(),
});

export const buildVehicle = defineFactory<Vehicle>({
  id: 'vehicle-1',
  companyId: 'company-1',
  plateNumber: '品川 400 さ 12-34',
  active: true,
  lastOdometerKm: 12_000,
});

/** A trip that is on duty at NOW_MS. */
export const buildTrip = defineFactory<Trip>({
  id: 'trip-1',
  driverId: 'driver-1',
  vehicleId: 'vehicle-1',
  plateNumber: '品川 400 さ 12-34',
  date: TODAY,
  departedAt: toInstant('05:00'),
  expectedReturnAt: toInstant('17:30'),
  returnedAt: null,
  waypoints: [],
  startOdometerKm: 12_000,
  endOdometerKm: null,
  distanceKm: null,
  status: 'on_duty',
});

/** A departure that was queued at NOW_MS. */
export const buildRollCall = defineFactory<SentRollCall>({
  id: 'roll-call-1',
  tripId: 'trip-1',
  requestId: null,
  kind: 'departure',
  status: 'queued',
  date: TODAY,
  readingMgL: 0,
  photoKey: 'photo-1',
  photoSource: 'camera',
  photoCapturedAt: toInstant('08:29'),
  health: { ill: false, fatigued: false, slept: true },
  note: '',
  vehicleId: 'vehicle-1',
  plateNumber: '品川 400 さ 12-34',
  departedAt: null,
  expectedReturnAt: toInstant('17:30'),
  returnedAt: null,
  waypoints: [],
  startOdometerKm: 12_000,
  endOdometerKm: null,
  distanceKm: null,
  officerName: null,
  officerComment: null,
  alcoholDetected: null,
  verificationMethod: null,
  cancelReason: null,
  queuedAt: toInstant('08:30'),
  joinedAt: null,
  decidedAt: null,
  cancelledAt: null,
  managerConfirmedAt: null,
  managerConfirmedBy: null,
  expiresAt: null,
  queuePosition: 1,
  videoSession: null,
});

/** The fields of a roll call that change when the officer joins. */
export const IN_SESSION_FIELDS = {
  status: 'in_session',
  officerName: '佐藤 花子',
  joinedAt: toInstant('08:30'),
  queuePosition: null,
  videoSession: { url: `${API_URL}/video/`, token: 'video-token-1' },
} satisfies Partial<RollCall>;

export const APPROVED_FIELDS = {
  ...IN_SESSION_FIELDS,
  status: 'approved',
  alcoholDetected: false,
  verificationMethod: 'video',
  decidedAt: toInstant('08:30'),
  expiresAt: toInstant('08:30', '2028-01-08'),
  videoSession: null,
} satisfies Partial<RollCall>;

export const buildApprovedRollCall = defineFactory(
  buildRollCall(APPROVED_FIELDS),
);

export const buildDriverRequest = defineFactory<DriverRequest>({
  id: 'request-1',
  driverId: 'driver-1',
  tripId: null,
  type: 'out_of_hours',
  kind: 'departure',
  requestedTime: toInstant('22:00'),
  previousTime: null,
  reason: '夜間工事',
  status: 'pending',
  response: null,
  respondedBy: null,
  respondedAt: null,
  createdAt: toInstant('06:00'),
  completedAt: null,
});

/** Values that are valid for every kind of roll call. */
export const buildFormValues = defineFactory<RollCallFormValues>({
  vehicleId: 'vehicle-1',
  departedAt: null,
  expectedReturnAt: toInstant('17:30'),
  returnedAt: null,
  odometerText: '12,000',
  waypoints: [],
  ill: false,
  fatigued: false,
  slept: true,
  note: '',
});

export const buildDraftPhoto = defineFactory<DraftPhoto>({
  fileName: 'draft-1.jpg',
  source: 'camera',
  capturedAt: toInstant('08:29'),
  isAccepted: true,
  photoKey: null,
});

/** A departure that is ready to send. */
export const buildDraft = defineFactory<Draft>({
  id: 'roll-call-1',
  kind: 'departure',
  tripId: null,
  requestId: null,
  form: buildFormValues(),
  healthAnsweredAtMs: NOW_MS,
  readingText: '0.00',
  photo: buildDraftPhoto(),
  step: 'call',
  isEdited: true,
  isSendAttempted: false,
});

export const buildDuty = defineFactory<Duty>({
  driver: buildDriver(),
  vehicles: [buildVehicle()],
  onDutyTrip: null,
  returnedTrip: null,
  lastTrip: null,
  recentWaypoints: [],
  driverRequests: [],
  nowMs: NOW_MS,
});
