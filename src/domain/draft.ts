import {
  LIMITS,
  type PhotoSource,
  type RollCallDraft,
  type RollCallKind,
} from './models';
import { parseOdometer } from './odometer';
import { parseReading } from './reading';
import {
  isNoteTooLong,
  isRollCallFormValid,
  type RollCallFormContext,
  type RollCallFormValues,
} from './rollCallForm';
import { MINUTE_MS } from './time';

export const DRAFT_STEPS = ['details', 'detector', 'call'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

export interface DraftPhoto {
  /** A file name, not a path: the iOS container path changes when the app is updated. */
  fileName: string;
  source: PhotoSource;
  capturedAt: string;
  /** True once the driver has pressed Use. */
  isAccepted: boolean;
  /** Set once the server has stored the photo. */
  photoKey: string | null;
}

/** The photo could not be written to the phone, usually because its storage is full. */
export class PhotoSaveError extends Error {}

/** An unsent roll call, as persisted on the phone. */
export interface Draft {
  id: string;
  kind: RollCallKind;
  tripId: string | null;
  requestId: string | null;
  form: RollCallFormValues;
  /** When a health answer in `form` last changed. Null while there is none. */
  healthAnsweredAtMs: number | null;
  readingText: string;
  photo: DraftPhoto | null;
  step: DraftStep;
  /** False while the draft holds only pre-filled values, so replacing it loses nothing. */
  isEdited: boolean;
  /** True once a queue request may have reached the server. */
  isSendAttempted: boolean;
}

export function isDetectorStepComplete({ photo, readingText }: Draft): boolean {
  return photo?.isAccepted === true && !parseReading(readingText).error;
}

export function isPhotoStale(photo: DraftPhoto, nowMs: number): boolean {
  return (
    nowMs - Date.parse(photo.capturedAt) > LIMITS.stalePhotoMinutes * MINUTE_MS
  );
}

/** Returns the saved step, or an earlier one whose entries are no longer valid. */
export function getResumeStep(
  draft: Draft,
  context: RollCallFormContext,
): DraftStep {
  if (!isRollCallFormValid(draft.kind, draft.form, context)) return 'details';
  if (draft.step === 'call' && !isDetectorStepComplete(draft)) {
    return 'detector';
  }
  return draft.step;
}

/** Returns the body of POST /rollcalls, or null while an entry is missing or malformed. */
export function toRollCallDraft(draft: Draft): RollCallDraft | null {
  const { id, kind, tripId, requestId, form } = draft;
  const { ill, fatigued, slept, vehicleId } = form;
  if (ill === null || fatigued === null || slept === null) return null;
  if (isNoteTooLong(form.note)) return null;

  const odometerKm = parseOdometer(form.odometerText).value;
  const commonFields = {
    id,
    readingMgL: parseReading(draft.readingText).value ?? null,
    health: { ill, fatigued, slept },
    note: form.note.trim(),
    requestId: requestId ?? undefined,
  };

  switch (kind) {
    case 'departure':
      if (!vehicleId || odometerKm === undefined) return null;
      return {
        ...commonFields,
        kind,
        vehicleId,
        departedAt: form.departedAt,
        expectedReturnAt: form.expectedReturnAt,
        waypoints: form.waypoints,
        startOdometerKm: odometerKm,
      };
    case 'return':
      if (!tripId || odometerKm === undefined) return null;
      return {
        ...commonFields,
        kind,
        tripId,
        returnedAt: form.returnedAt,
        endOdometerKm: odometerKm,
      };
    case 'out_of_hours':
      if (!vehicleId || !requestId) return null;
      return { ...commonFields, kind, vehicleId, requestId };
  }
}
