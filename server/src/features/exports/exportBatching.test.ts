import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { downloadCsvRows } from '../../../test/csvDownload.js';
import { createScenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { getOnlyRow } from '../../db/database.js';
import { rollCalls, trips } from '../../db/schema.js';
import { BATCH_ROW_COUNT } from './exportRepository.js';

const app = await createTestApp();
const scenario = await createScenario(app);
await scenario.createDecidedRollCall(await scenario.startTrip());

const createIds = () =>
  Array.from({ length: 2 * BATCH_ROW_COUNT }, () => randomUUID());

it('exports each roll call once if its timestamp spans several batches', async () => {
  const template = getOnlyRow(
    await app.database.select().from(rollCalls).limit(1),
  );
  await app.database
    .insert(rollCalls)
    .values(createIds().map(id => ({ ...template, id, photoKey: id })));
  const expectedRows = await app.database
    .select({ 'Roll call ID': rollCalls.id })
    .from(rollCalls)
    .orderBy(rollCalls.id);

  expect(
    await downloadCsvRows(scenario.manager.api, 'rollcalls.csv'),
  ).toMatchObject(expectedRows);
});

it('exports each trip once if its timestamp spans several batches', async () => {
  const template = getOnlyRow(await app.database.select().from(trips));
  await app.database
    .insert(trips)
    .values(createIds().map(id => ({ ...template, id })));
  const expectedRows = await app.database
    .select({ 'Trip ID': trips.id })
    .from(trips)
    .orderBy(trips.id);

  expect(
    await downloadCsvRows(scenario.manager.api, 'trips.csv'),
  ).toMatchObject(expectedRows);
});
