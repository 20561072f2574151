import { pgEnum } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../locale.js';

export const localeEnum = pgEnum('locale', LOCALES);
export const officerRoleEnum = pgEnum('officer_role', ['officer', 'manager']);
export const tripStatusEnum = pgEnum('trip_status', [
  'planned',
  'on_duty',
  'returned',
]);
export const tripCorrectionTypeEnum = pgEnum('trip_correction_type', [
  'correction',
  'close',
]);
export const rollCallKindEnum = pgEnum('roll_call_kind', [
  'departure',
  'return',
  'out_of_hours',
]);
export const rollCallStatusEnum = pgEnum('roll_call_status', [
  'draft',
  'queued',
  'in_session',
  'approved',
  'rejected',
  'redo',
  'cancelled',
]);
export const cancelReasonEnum = pgEnum('cancel_reason', [
  'driver',
  'queue_timeout',
  'verdict_timeout',
]);
export const photoSourceEnum = pgEnum('photo_source', ['camera', 'gallery']);
export const verificationMethodEnum = pgEnum('verification_method', [
  'video',
  'phone',
  'in_person',
]);
export const reviewFlagEnum = pgEnum('review_flag', [
  'positive_reading',
  'earlier_positive_reading',
  'health_check_failed',
  'gallery_photo',
  'stale_photo',
  'duplicate_photo',
  'odometer_mismatch',
]);
export const requestTypeEnum = pgEnum('request_type', [
  'return_change',
  'out_of_hours',
]);
export const requestKindEnum = pgEnum('request_kind', [
  'departure',
  'return',
  'other',
]);
export const requestStatusEnum = pgEnum('request_status', [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
]);
