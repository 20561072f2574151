// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  "companyCodeMinLength": 6,
  "companyCodeMaxLength": 12,
  "emailMaxLength": 254,
  "signInCodeLength": 6,
  "signInCodeLifetimeMinutes": 10,
  "readingMaxMgL": 2,
  "odometerMaxKm": 9999999.9,
  "waypointMaxCount": 10,
  "waypointMaxLength": 50,
  "noteMaxLength": 500,
  "reasonMaxLength": 200,
  "outOfHoursMaxDaysAhead": 7,
  "outOfHoursWindowMinutes": 120,
  "queueTimeoutMinutes": 10,
  "verdictTimeoutMinutes": 15,
  "stalePhotoMinutes": 30,
  "odometerMismatchKm": 2000
} as const;
