import { expect, it } from 'vitest';
import { parseVehicleRoster } from './vehicleRoster.js';

const PLATE_NUMBER = '横浜 500 あ 56-78';

const parsePlateNumbers = (text: string) =>
  parseVehicleRoster(Buffer.from(text)).map(entry => entry.label);

it.each(['Plate Number', '車両番号', '自動車登録番号', 'ナンバー'])(
  'finds the column %s in a vehicle ledger',
  header => {
    expect(
      parsePlateNumbers(
        `車両台帳,,\n車種,${header},車台番号\nバン,${PLATE_NUMBER},NCP160-1`,
      ),
    ).toEqual([PLATE_NUMBER]);
  },
);

it.each([
  '配送2号車',
  '計量車1',
  '#3',
  '湘南 58A ね ・・・7',
  '横浜\u3000５００\u3000あ\u3000１',
])('stores %s as typed', label => {
  expect(parsePlateNumbers(`車両番号\n${label}`)).toEqual([label]);
});

it.each(['合計 1台', '以上', '※リース車を含む', '車両番号'])(
  'does not import the row %s as a vehicle',
  row => {
    expect(parsePlateNumbers(`車両番号\n${PLATE_NUMBER}\n${row}`)).toEqual([
      PLATE_NUMBER,
    ]);
  },
);

it.each([
  ['Dec-34', 'converted the number to a date'],
  ['11月22日', 'converted the number to a date'],
  ['【本社】', 'a heading or a note'],
  ['作成：総務部', 'a heading or a note'],
  ['－', 'not a placeholder'],
  ['横浜500あ5678', 'Line 2 already lists it'],
])('refuses the value %s', (value, expectedMessage) => {
  expect(() =>
    parsePlateNumbers(`車両番号\n${PLATE_NUMBER}\n${value}`),
  ).toThrow(expectedMessage);
});

it('refuses a plate number that is split under a merged header', () => {
  expect(() => parsePlateNumbers('車両番号,,,\n横浜,500,あ,5678')).toThrow(
    'line 2, column 2: The cell has no header',
  );
});
