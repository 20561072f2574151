import { z } from 'zod';
import { normalizePlateNumber } from '../../features/vehicles/plateNumber.js';
import { nameSchema } from '../valueSchemas.js';
import {
  parseRoster,
  type RosterEntry,
  type RosterLayout,
} from './rosterEntries.js';

/** Excel turns the serial numbers 12-34 and 11-22 into Dec-34 and 11月22日. */
const SPREADSHEET_DATE_PATTERN =
  /^(?:\d+月\d+日|\d{4}\/\d+\/\d+|(?:\d+-)?(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(?:-\d+)?)$/;

/** Matches rows such as 【本社】, ■東京営業所 and 作成：総務部. */
const HEADING_OR_NOTE_PATTERN = /^[【＜<［[].*[】＞>］\]]$|^[■□◆◇●▼]|[:：]/;

const plateNumberSchema = nameSchema
  .refine(
    plateNumber => !SPREADSHEET_DATE_PATTERN.test(plateNumber),
    'The spreadsheet converted the number to a date. Format the cell as text and retype it.',
  )
  .refine(
    plateNumber => !HEADING_OR_NOTE_PATTERN.test(plateNumber),
    'This is a heading or a note, not a vehicle. Delete the row, or remove its brackets or colon.',
  );

const layout: RosterLayout = {
  headerPatterns: {
    'plate number':
      /^(?:(?:licen[cs]e|number)?plate(?:number|no)?|車[両輌](?:登録)?(?:番号|ナンバー)|(?:自動車)?登録番号(?:又は車両番号)?|車番|ナンバー(?:プレート)?)$/,
  },
  keyColumnName: 'plate number',
  entrySchema: z
    .object({ 'plate number': plateNumberSchema })
    .transform(({ 'plate number': label }) => ({
      key: normalizePlateNumber(label),
      label,
    })),
};

export function parseVehicleRoster(bytes: Uint8Array): RosterEntry[] {
  return parseRoster(bytes, [layout], 'the header "plate number" (車両番号)');
}
