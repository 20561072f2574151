/** Input rules shared with the app, published as the OpenAPI document's `x-limits`. */
export const LIMITS = {
  companyCodeMinLength: 6,
  companyCodeMaxLength: 12,
  emailMaxLength: 254,
  signInCodeLength: 6,
  signInCodeLifetimeMinutes: 10,
  readingMaxMgL: 2,
  odometerMaxKm: 9_999_999.9,
  waypointMaxCount: 10,
  waypointMaxLength: 50,
  noteMaxLength: 500,
  reasonMaxLength: 200,
  outOfHoursMaxDaysAhead: 7,
  outOfHoursWindowMinutes: 120,
  queueTimeoutMinutes: 10,
  verdictTimeoutMinutes: 15,
  stalePhotoMinutes: 30,
  odometerMismatchKm: 2000,
} as const;

/** Limits that only the server applies. */
export const SERVER_LIMITS = {
  jsonMaxBytes: 64 * 1024,
  photoMaxBytes: 15 * 1024 * 1024,
  photoMaxPixels: 64_000_000,
  storedPhotoMaxEdgePixels: 1280,
  csvMaxBytes: 10 * 1024 * 1024,
  commentMaxLength: 500,
  defaultPageSize: 50,
  maxPageSize: 200,
  signInCodeMaxAttempts: 5,
  signInCodeResendSeconds: 30,
  signInCodesPerHour: 5,
  wrongSignInCodesPerHour: 15,
  addressFailureMaxCount: 100,
  addressFailureWindowMinutes: 15,
  authSessionLifetimeDays: 90,
  earlierPositiveReadingHours: 12,
  draftLifetimeDays: 7,
  /** Across 29 February, 365 days is one day short of the legal year. */
  purgeDelayDays: 1,
} as const;
