import { beforeEach, describe, expect, it } from 'vitest';
import { createAdminCli } from '../../../test/adminCli.js';
import { createCompany } from '../../../test/factories.js';
import { createTestEnvironment } from '../../../test/testApp.js';
import { SERVER_LIMITS } from '../../limits.js';

const { database } = await createTestEnvironment();
const { runCommand, importRoster, listRoster } = await createAdminCli({
  database,
});

const DRIVERS_CSV =
  'name,email\n井上 健,inoue@example.com\n森 優子,mori@example.com\n';
const VEHICLES_CSV = 'plate number\n横浜 500 あ 56-78\n';

let code: string;
beforeEach(async () => {
  ({ code } = await createCompany({ database }));
});

describe('import-drivers', () => {
  it('adds the drivers of the file', async () => {
    await importRoster('drivers', code, DRIVERS_CSV);

    expect(await listRoster('drivers', code)).toEqual([
      ['井上 健', 'inoue@example.com', 'active'],
      ['森 優子', 'mori@example.com', 'active'],
    ]);
  });

  it('changes nothing when repeated', async () => {
    await importRoster('drivers', code, DRIVERS_CSV);

    expect(await importRoster('drivers', code, DRIVERS_CSV)).toBe(
      'Imported drivers: 0 added, 0 updated, 2 unchanged.',
    );
  });

  it('updates only the drivers that the file lists', async () => {
    await importRoster('drivers', code, DRIVERS_CSV);

    const output = await importRoster(
      'drivers',
      code,
      'name,email\n林 優子,MORI@example.com',
    );

    expect(output).toMatch(/1 updated.*\n.*does not list: 1/);
    expect(await listRoster('drivers', code)).toEqual([
      ['井上 健', 'inoue@example.com', 'active'],
      ['林 優子', 'mori@example.com', 'active'],
    ]);
  });

  it('does not reactivate a driver', async () => {
    await importRoster('drivers', code, DRIVERS_CSV);
    await runCommand(
      `deactivate-driver --company ${code} --email mori@example.com`,
    );

    const output = await importRoster('drivers', code, DRIVERS_CSV);

    expect(output).toContain('森 優子 stays deactivated');
    expect(await listRoster('drivers', code)).toContainEqual([
      '森 優子',
      'mori@example.com',
      'deactivated',
    ]);
  });

  it('imports nothing if one row is invalid', async () => {
    await expect(
      importRoster('drivers', code, `${DRIVERS_CSV}岡 誠,oka\n`),
    ).rejects.toThrow('line 4, column "email"');

    expect(await listRoster('drivers', code)).toEqual([]);
  });

  it('imports nothing if the database rejects a later batch', async () => {
    await database.execute(
      "ALTER TABLE drivers ADD CHECK (email <> 'driver2000@example.com')",
    );
    const lines = Array.from(
      { length: 2001 },
      (_, index) => `Driver,driver${index}@example.com`,
    );

    await expect(
      importRoster('drivers', code, `name,email\n${lines.join('\n')}`),
    ).rejects.toMatchObject({ cause: { constraint: 'drivers_email_check' } });

    expect(await listRoster('drivers', code)).toEqual([]);
  });

  it('refuses a file over the size limit', async () => {
    const contents = Buffer.alloc(SERVER_LIMITS.csvMaxBytes + 1, DRIVERS_CSV);

    await expect(importRoster('drivers', code, contents)).rejects.toThrow(
      'limit of 10 MB',
    );
  });
});

describe('vehicles', () => {
  beforeEach(() => importRoster('vehicles', code, VEHICLES_CSV));

  it('recognizes another spelling of an imported plate number', async () => {
    await importRoster('vehicles', code, '車両番号\n横浜５００あ５６７８');

    expect(await listRoster('vehicles', code)).toEqual([
      ['横浜５００あ５６７８', 'active'],
    ]);
  });

  it('does not reactivate a vehicle by import', async () => {
    await runCommand(
      `deactivate-vehicle --company ${code} --plate-number 横浜500あ5678`,
    );

    await importRoster('vehicles', code, VEHICLES_CSV);

    expect(await listRoster('vehicles', code)).toEqual([
      ['横浜 500 あ 56-78', 'deactivated'],
    ]);
  });

  it('reactivates a vehicle', async () => {
    await runCommand(
      `deactivate-vehicle --company ${code} --plate 横浜500あ5678`,
    );

    await runCommand(
      `reactivate-vehicle --company ${code} --plate 横浜500あ5678`,
    );

    expect(await listRoster('vehicles', code)).toEqual([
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
});

describe('add-officer', () => {
  const addOfficer = (role: string) =>
    runCommand(
      `add-officer --company ${code} --email Oka@example.com --name 岡 --role ${role}`,
    );

  it('changes the role of an existing officer', async () => {
    await addOfficer('officer');

    await addOfficer('manager');

    expect(await listRoster('officers', code)).toEqual([
      ['岡', 'oka@example.com', 'manager', 'active'],
    ]);
  });

  it('does not reactivate an officer', async () => {
    await addOfficer('officer');
    await runCommand(
      `deactivate-officer --company ${code} --email oka@example.com`,
    );

    await expect(addOfficer('manager')).rejects.toThrow(
      'run reactivate-officer first',
    );

    expect(await listRoster('officers', code)).toEqual([
      ['岡', 'oka@example.com', 'officer', 'deactivated'],
    ]);
  });

  it('refuses an unknown role', async () => {
    await expect(addOfficer('admin')).rejects.toThrow('officer, manager');
  });
});
