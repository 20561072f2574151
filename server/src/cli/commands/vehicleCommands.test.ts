import { beforeEach, expect, it } from 'vitest';
import { createAdminCli } from '../../../test/adminCli.js';
import { createCompany } from '../../../test/factories.js';
import { createTestEnvironment } from '../../../test/testApp.js';

const { database } = await createTestEnvironment();
const { runCommand, importRoster, listRoster } = await createAdminCli({
  database,
});

const VEHICLES_CSV = 'plate number\n横浜 500 あ 56-78\n';

let companyCode: string;
beforeEach(async () => {
  companyCode = (await createCompany({ database })).code;
  await importRoster('vehicles', companyCode, VEHICLES_CSV);
});

it('recognizes another spelling of an imported plate number', async () => {
  await importRoster('vehicles', companyCode, '車両番号\n横浜５００あ５６７８');

  expect(await listRoster('vehicles', companyCode)).toEqual([
    ['横浜５００あ５６７８', 'active'],
  ]);
});

it('does not reactivate a vehicle by import', async () => {
  await runCommand(
    `deactivate-vehicle --company ${companyCode} --plate-number 横浜500あ5678`,
  );

  await importRoster('vehicles', companyCode, VEHICLES_CSV);

  expect(await listRoster('vehicles', companyCode)).toEqual([
    ['横浜 500 あ 56-78', 'deactivated'],
  ]);
});

it('reactivates a vehicle', async () => {
  await runCommand(
    `deactivate-vehicle --company ${companyCode} --plate 横浜500あ5678`,
  );

  await runCommand(
    `reactivate-vehicle --company ${companyCode} --plate 横浜500あ5678`,
  );

  expect(await listRoster('vehicles', companyCode)).toEqual([
    ['横浜 500 あ 56-78', 'active'],
  ]);
});

it("refuses to deactivate another company's vehicle", async () => {
  const otherCompany = await createCompany({ database });

  await expect(
    runCommand(
      `deactivate-vehicle --company ${otherCompany.code} --plate 横浜500あ5678`,
    ),
  ).rejects.toThrow("None of the company's vehicles");
});
