import { expect, it } from 'vitest';
import { downloadCsvRows } from '../../../test/csvDownload.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { readTripBatches } from './exportRepository.js';

const app = await createTestApp();

const exportTrips = ({ manager }: Scenario, query = 'lang=en') =>
  downloadCsvRows(manager.api, `trips.csv?${query}`);

it('lists every item of a returned trip', async () => {
  const scenario = await createScenario(app);
  const returnEntries = await scenario.startTrip({
    startOdometerKm: 12_000.2,
    waypoints: ['川崎倉庫', '横浜支店'],
  });
  app.clock.advanceMinutes(90);
  await scenario.createDecidedRollCall({
    ...returnEntries,
    endOdometerKm: 12_150.5,
  });

  expect(await exportTrips(scenario, 'lang=ja')).toEqual([
    {
      運転者: '山田 太郎',
      車両番号: '品川 400 さ 12-34',
      運転開始日時: '2027-04-02 08:30',
      運転終了日時: '2027-04-02 10:00',
      経由地: '川崎倉庫 → 横浜支店',
      '出発時メーター（km）': '12000.2',
      '帰着時メーター（km）': '12150.5',
      '走行距離（km）': '150.3',
      状態: '帰着済み',
      修正履歴: '',
      運行ID: returnEntries.tripId,
    },
  ]);
});

it('leaves the end of an on-duty trip empty', async () => {
  const scenario = await createScenario(app);
  await scenario.startTrip();

  expect(await exportTrips(scenario)).toMatchObject([
    { Status: 'On duty', End: '', 'Distance (km)': '' },
  ]);
});

it('omits a trip whose departure was rejected', async () => {
  const scenario = await createScenario(app);
  await scenario.createDecidedRollCall({}, { verdict: 'rejected' });

  expect(await exportTrips(scenario)).toEqual([]);
});

it.each([
  ['2027-04-01', 0],
  ['2027-04-02', 1],
  ['2027-04-03', 0],
])(
  'dates an overnight trip by its departure, so %s has %i',
  async (date, expectedRowCount) => {
    const scenario = await createScenario(app);
    const returnEntries = await scenario.startTrip();
    app.clock.advanceDays(1);
    await scenario.createDecidedRollCall(returnEntries);

    expect(await exportTrips(scenario, `from=${date}&to=${date}`)).toHaveLength(
      expectedRowCount,
    );
  },
);

it('shows the history of a corrected trip', async () => {
  const scenario = await createScenario(app);
  const { tripId } = await scenario.startTrip({ startOdometerKm: 120_000 });
  const path = `/officer/trips/${tripId}/corrections`;
  app.clock.advanceMinutes(30);
  await scenario.officer.api.post(path, {
    startOdometerKm: 12_000,
    reason: 'Extra digit',
  });
  await scenario.manager.api.post(path, {
    departedAt: app.clock.getInstant(-15),
    reason: 'Left late',
  });

  expect(await exportTrips(scenario)).toMatchObject([
    {
      Start: '2027-04-02 08:45',
      'Start odometer (km)': '12000',
      Corrections: [
        '2027-04-02 09:00 Corrected (佐藤 花子) / Start odometer (km): 120000 → 12000 / Reason: Extra digit',
        '2027-04-02 09:00 Corrected (鈴木 一郎) / Start: 2027-04-02 08:30 → 2027-04-02 08:45 / Reason: Left late',
      ].join('\n'),
    },
  ]);
});

it('distinguishes a trip that an officer closed', async () => {
  const scenario = await createScenario(app);
  const { tripId } = await scenario.startTrip();
  app.clock.advanceMinutes(30);
  await scenario.officer.api.post(`/officer/trips/${tripId}/close`, {
    reason: '端末の故障',
  });

  expect(await exportTrips(scenario, 'lang=ja')).toMatchObject([
    {
      状態: '点呼担当者が終了',
      '走行距離（km）': '',
      修正履歴:
        '2027-04-02 09:00 点呼担当者が終了 (佐藤 花子) / 運転終了日時: 未記録 → 2027-04-02 09:00 / 理由: 端末の故障',
    },
  ]);
});

it('fails if a corrected departure time may have moved a trip across the cursor', async () => {
  const scenario = await createScenario(app);
  const { tripId } = await scenario.startTrip();
  const batches = readTripBatches(app.database, {
    companyId: scenario.company.id,
    start: '-infinity',
    end: 'infinity',
  });
  await batches.next();

  await scenario.officer.api.post(`/officer/trips/${tripId}/corrections`, {
    departedAt: app.clock.getInstant(-15),
    reason: 'Left early',
  });

  await expect(batches.next()).rejects.toThrow('corrected during the export');
});
