import type { RollCallRow } from '../../db/schema.js';
import type { LocalizedText } from '../../locale.js';

type Labels<Value extends string | null> = Record<
  NonNullable<Value>,
  LocalizedText
>;

export const NOT_CHECKED_LABEL: LocalizedText = {
  ja: '未確認',
  en: 'Not checked',
};

export const KIND_LABELS: Labels<RollCallRow['kind']> = {
  departure: { ja: '運転前', en: 'Before driving' },
  return: { ja: '運転後', en: 'After driving' },
  out_of_hours: { ja: '時間外', en: 'Out of hours' },
};

export const VERIFICATION_METHOD_LABELS: Labels<
  RollCallRow['verificationMethod']
> = {
  video: {
    ja: 'ビデオ通話（アルコール検知器使用）',
    en: 'By video (detector used)',
  },
  phone: { ja: '電話（アルコール検知器使用）', en: 'By phone (detector used)' },
  in_person: {
    ja: '対面（アルコール検知器使用）',
    en: 'In person (detector used)',
  },
};

export const STATUS_LABELS: Labels<RollCallRow['status']> = {
  draft: { ja: '未送信', en: 'Not sent' },
  queued: { ja: '点呼待ち', en: 'Waiting for officer' },
  in_session: { ja: '点呼中', en: 'In session' },
  approved: { ja: '承認', en: 'Approved' },
  rejected: { ja: '不承認', en: 'Rejected' },
  redo: { ja: '再点呼', en: 'Redo' },
  cancelled: { ja: '取り消し', en: 'Cancelled' },
};

export const CANCEL_REASON_LABELS: Labels<RollCallRow['cancelReason']> = {
  driver: STATUS_LABELS.cancelled,
  queue_timeout: { ja: '取り消し（応答なし）', en: 'Cancelled (no answer)' },
  verdict_timeout: { ja: '取り消し（判定なし）', en: 'Cancelled (no verdict)' },
};

export const REVIEW_FLAG_LABELS: Labels<RollCallRow['reviewFlags'][number]> = {
  positive_reading: { ja: 'アルコール反応あり', en: 'Positive reading' },
  earlier_positive_reading: {
    ja: '直近の点呼でアルコール反応あり',
    en: 'Earlier positive reading',
  },
  health_check_failed: { ja: '体調の申告あり', en: 'Health concern' },
  gallery_photo: { ja: '保存済みの写真を使用', en: 'Photo from the gallery' },
  stale_photo: { ja: '撮影から時間が経過', en: 'Old photo' },
  duplicate_photo: { ja: '以前と同じ写真', en: 'Duplicate photo' },
  odometer_mismatch: { ja: 'メーター値の不一致', en: 'Odometer mismatch' },
};
