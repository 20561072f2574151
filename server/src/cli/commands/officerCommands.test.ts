import { beforeEach, expect, it } from 'vitest';
import { createAdminCli } from '../../../test/adminCli.js';
import { createCompany } from '../../../test/factories.js';
import { createTestEnvironment } from '../../../test/testApp.js';

const { database } = await createTestEnvironment();
const { runCommand, listRoster } = await createAdminCli({
  database,
});

let companyCode: string;
beforeEach(async () => {
  companyCode = (await createCompany({ database })).code;
});

const addOfficer = (role: string) =>
  runCommand(
    `add-officer --company ${companyCode} --email Oka@example.com --name 岡 --role ${role}`,
  );

it('changes the role of an existing officer', async () => {
  await addOfficer('officer');

  await addOfficer('manager');

  expect(await listRoster('officers', companyCode)).toEqual([
    ['岡', 'oka@example.com', 'manager', 'active'],
  ]);
});

it('does not reactivate an officer', async () => {
  await addOfficer('officer');
  await runCommand(
    `deactivate-officer --company ${companyCode} --email oka@example.com`,
  );

  await expect(addOfficer('manager')).rejects.toThrow(
    'run reactivate-officer first',
  );

  expect(await listRoster('officers', companyCode)).toEqual([
    ['岡', 'oka@example.com', 'officer', 'deactivated'],
  ]);
});

it('refuses an unknown role', async () => {
  await expect(addOfficer('admin')).rejects.toThrow('officer, manager');
});
