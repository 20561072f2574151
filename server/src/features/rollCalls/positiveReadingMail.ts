import { and, eq } from 'drizzle-orm';
import { officers, type RollCallRow } from '../../db/schema.js';
import { enqueueMail } from '../../mail/mailOutbox.js';
import { formatLocalDateTime } from '../../time.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { getRequiredColumn } from './draftMapping.js';

const SUBJECT = '【シラフ】アルコール検知のお知らせ / Positive alcohol reading';

const KIND_LABELS: Record<RollCallRow['kind'], string> = {
  departure: '出発点呼 / Departure',
  return: '帰着点呼 / Return',
  out_of_hours: '時間外点呼 / Out-of-hours',
};

/** The mail is bilingual, because officers have no stored language. */
export async function enqueuePositiveReadingMail(
  { database, company, now }: DriverTransaction,
  rollCall: RollCallRow,
): Promise<void> {
  const text = [
    '0.00 mg/L を超える測定値が送信されました。記録を確認してください。',
    'A driver sent a reading above 0.00 mg/L. Please review the record.',
    '',
    `会社 / Company: ${company.name}`,
    `運転者 / Driver: ${rollCall.driverName}`,
    `測定値 / Reading: ${getRequiredColumn(rollCall, 'readingMgL').toFixed(2)} mg/L`,
    `種別 / Kind: ${KIND_LABELS[rollCall.kind]}`,
    `車両番号 / Vehicle: ${rollCall.plateNumber}`,
    `送信日時 / Sent: ${formatLocalDateTime(now, company.timeZone)} (${company.timeZone})`,
    `点呼ID / Roll call ID: ${rollCall.id}`,
  ].join('\n');

  const managers = await database
    .select({ email: officers.email })
    .from(officers)
    .where(
      and(
        eq(officers.companyId, company.id),
        eq(officers.role, 'manager'),
        eq(officers.active, true),
      ),
    );
  for (const { email } of managers)
    await enqueueMail(database, { to: email, subject: SUBJECT, text }, now);
}
