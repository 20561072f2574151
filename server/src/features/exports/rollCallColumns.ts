import type { RollCallRow } from '../../db/schema.js';
import type { LocalizedText } from '../../locale.js';
import type { CsvColumn, CsvFormat } from './csvStream.js';
import {
  CANCEL_REASON_LABELS,
  KIND_LABELS,
  NOT_CHECKED_LABEL,
  REVIEW_FLAG_LABELS,
  STATUS_LABELS,
  VERIFICATION_METHOD_LABELS,
} from './rollCallLabels.js';

/** The first eight columns are the items that the police require, in their order. */
export const ROLL_CALL_COLUMNS: CsvColumn<RollCallRow>[] = [
  // An officer who joined but gave no verdict has checked nothing.
  {
    header: { ja: '確認者名', en: 'Checked by' },
    getValue: row => row.decidedAt && row.officerName,
  },
  { header: { ja: '運転者', en: 'Driver' }, getValue: row => row.driverName },
  {
    header: { ja: '自動車登録番号', en: 'Vehicle' },
    getValue: row => row.plateNumber,
  },
  {
    header: { ja: '確認の日時', en: 'Checked at' },
    getValue: row => row.decidedAt,
  },
  {
    header: { ja: '確認の方法', en: 'Method' },
    getValue: ({ verificationMethod }) =>
      verificationMethod
        ? VERIFICATION_METHOD_LABELS[verificationMethod]
        : NOT_CHECKED_LABEL,
  },
  {
    header: { ja: '酒気帯びの有無', en: 'Alcohol detected' },
    getValue: getAlcoholLabel,
  },
  {
    header: { ja: '指示事項', en: 'Instructions' },
    getValue: row => row.officerComment,
  },
  {
    header: { ja: 'その他必要な事項', en: 'Other remarks' },
    getValue: formatRemarks,
  },
  {
    header: { ja: '区分', en: 'Kind' },
    getValue: row => KIND_LABELS[row.kind],
  },
  {
    header: { ja: '測定値（mg/L）', en: 'Detector reading (mg/L)' },
    getValue: row => row.readingMgL?.toFixed(2) ?? null,
  },
  {
    header: { ja: '判定', en: 'Verdict' },
    getValue: ({ status, cancelReason }) =>
      cancelReason ? CANCEL_REASON_LABELS[cancelReason] : STATUS_LABELS[status],
  },
  {
    header: { ja: '確認した管理者', en: 'Confirmed by manager' },
    getValue: row => row.managerConfirmedBy,
  },
  {
    header: { ja: '管理者確認日時', en: 'Confirmed at' },
    getValue: row => row.managerConfirmedAt,
  },
  { header: { ja: '送信日時', en: 'Sent at' }, getValue: row => row.queuedAt },
  {
    header: { ja: '要確認事項', en: 'Review flags' },
    getValue: (row, { locale }) =>
      row.reviewFlags.map(flag => REVIEW_FLAG_LABELS[flag][locale]).join(' / '),
  },
  { header: { ja: '点呼ID', en: 'Roll call ID' }, getValue: row => row.id },
  { header: { ja: '運行ID', en: 'Trip ID' }, getValue: row => row.tripId },
];

function getAlcoholLabel({ alcoholDetected }: RollCallRow): LocalizedText {
  if (alcoholDetected === null) return NOT_CHECKED_LABEL;
  return alcoholDetected ? { ja: '有', en: 'Yes' } : { ja: '無', en: 'No' };
}

/** The driver's adverse health answers, followed by the driver's note. */
function formatRemarks(
  { ill, fatigued, slept, note }: RollCallRow,
  { locale }: CsvFormat,
): string {
  const remarks: string[] = [];
  if (ill) remarks.push({ ja: '体調不良', en: 'Ill' }[locale]);
  if (fatigued) remarks.push({ ja: '疲労あり', en: 'Fatigued' }[locale]);
  if (!slept) remarks.push({ ja: '睡眠不足', en: 'Not enough sleep' }[locale]);
  if (note) remarks.push(note);
  return remarks.join(' / ');
}
