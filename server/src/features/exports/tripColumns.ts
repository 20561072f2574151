import type { TripSnapshot } from '../../db/schema.js';
import type { LocalizedText } from '../../locale.js';
import { formatValue, type CsvColumn, type CsvFormat } from './csvStream.js';
import type {
  CorrectedTripRow,
  TripCorrectionRow,
} from './exportRepository.js';

const CORRECTABLE_FIELDS = [
  'departedAt',
  'expectedReturnAt',
  'returnedAt',
  'startOdometerKm',
  'endOdometerKm',
] as const;

const FIELD_LABELS: Record<keyof TripSnapshot, LocalizedText> = {
  departedAt: { ja: '運転開始日時', en: 'Start' },
  expectedReturnAt: { ja: '帰着予定', en: 'Expected return' },
  returnedAt: { ja: '運転終了日時', en: 'End' },
  startOdometerKm: { ja: '出発時メーター（km）', en: 'Start odometer (km)' },
  endOdometerKm: { ja: '帰着時メーター（km）', en: 'End odometer (km)' },
};

const CORRECTION_TYPE_LABELS: Record<TripCorrectionRow['type'], LocalizedText> =
  {
    correction: { ja: '修正', en: 'Corrected' },
    close: { ja: '点呼担当者が終了', en: 'Closed by officer' },
  };

export const TRIP_COLUMNS: CsvColumn<CorrectedTripRow>[] = [
  { header: { ja: '運転者', en: 'Driver' }, getValue: row => row.driverName },
  {
    header: { ja: '車両番号', en: 'Vehicle' },
    getValue: row => row.plateNumber,
  },
  { header: FIELD_LABELS.departedAt, getValue: row => row.departedAt },
  { header: FIELD_LABELS.returnedAt, getValue: row => row.returnedAt },
  {
    header: { ja: '経由地', en: 'Waypoints' },
    getValue: row => row.waypoints.join(' → '),
  },
  {
    header: FIELD_LABELS.startOdometerKm,
    getValue: row => row.startOdometerKm,
  },
  { header: FIELD_LABELS.endOdometerKm, getValue: row => row.endOdometerKm },
  {
    header: { ja: '走行距離（km）', en: 'Distance (km)' },
    getValue: row => row.distanceKm,
  },
  { header: { ja: '状態', en: 'Status' }, getValue: getStatusLabel },
  {
    header: { ja: '修正履歴', en: 'Corrections' },
    getValue: (row, format) =>
      row.corrections
        .map(correction => formatCorrection(correction, format))
        .join('\n'),
  },
  { header: { ja: '運行ID', en: 'Trip ID' }, getValue: row => row.id },
];

function getStatusLabel({
  status,
  corrections,
}: CorrectedTripRow): LocalizedText {
  if (status === 'on_duty') return { ja: '運行中', en: 'On duty' };
  if (corrections.some(({ type }) => type === 'close'))
    return CORRECTION_TYPE_LABELS.close;
  return { ja: '帰着済み', en: 'Returned' };
}

/** Example: `2027-04-01 18:00 Corrected (Sato) / Start odometer (km): 120000 → 12000 / Reason: Typo` */
function formatCorrection(
  correction: TripCorrectionRow,
  format: CsvFormat,
): string {
  const { type, createdAt, officerName, previousValues, newValues, reason } =
    correction;
  const { locale } = format;
  const changes = CORRECTABLE_FIELDS.filter(
    field => previousValues[field] !== newValues[field],
  ).map(field => {
    const previousValue = formatSnapshotValue(previousValues[field], format);
    const newValue = formatSnapshotValue(newValues[field], format);
    return `${FIELD_LABELS[field][locale]}: ${previousValue} → ${newValue}`;
  });
  return [
    `${formatValue(createdAt, format)} ${CORRECTION_TYPE_LABELS[type][locale]} (${officerName})`,
    ...changes,
    { ja: `理由: ${reason}`, en: `Reason: ${reason}` }[locale],
  ].join(' / ');
}

function formatSnapshotValue(
  value: TripSnapshot[keyof TripSnapshot],
  format: CsvFormat,
): string {
  if (value === null) return { ja: '未記録', en: 'none' }[format.locale];
  return formatValue(
    typeof value === 'string' ? new Date(value) : value,
    format,
  );
}
