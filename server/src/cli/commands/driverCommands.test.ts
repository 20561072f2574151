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

let companyCode: string;
beforeEach(async () => {
  companyCode = (await createCompany({ database })).code;
});

describe('import-drivers', () => {
  it('adds the drivers of the file', async () => {
    await importRoster('drivers', companyCode, DRIVERS_CSV);

    expect(await listRoster('drivers', companyCode)).toEqual([
      ['井上 健', 'inoue@example.com', 'active'],
      ['森 優子', 'mori@example.com', 'active'],
    ]);
  });

  it('changes nothing when repeated', async () => {
    await importRoster('drivers', companyCode, DRIVERS_CSV);

    expect(await importRoster('drivers', companyCode, DRIVERS_CSV)).toBe(
      'Imported drivers: 0 added, 0 updated, 2 unchanged.',
    );
  });

  it('updates only the drivers that the file lists', async () => {
    await importRoster('drivers', companyCode, DRIVERS_CSV);

    const output = await importRoster(
      'drivers',
      companyCode,
      'name,email\n林 優子,MORI@example.com',
    );

    expect(output).toMatch(/1 updated.*\n.*does not list: 1/);
    expect(await listRoster('drivers', companyCode)).toEqual([
      ['井上 健', 'inoue@example.com', 'active'],
      ['林 優子', 'mori@example.com', 'active'],
    ]);
  });

  it('does not reactivate a driver', async () => {
    await importRoster('drivers', companyCode, DRIVERS_CSV);
    await runCommand(
      `deactivate-driver --company ${companyCode} --email mori@example.com`,
    );

    const output = await importRoster('drivers', companyCode, DRIVERS_CSV);

    expect(output).toContain('森 優子 stays deactivated');
    expect(await listRoster('drivers', companyCode)).toContainEqual([
      '森 優子',
      'mori@example.com',
      'deactivated',
    ]);
  });

  it('imports nothing if one row is invalid', async () => {
    await expect(
      importRoster('drivers', companyCode, `${DRIVERS_CSV}岡 誠,oka\n`),
    ).rejects.toThrow('line 4, column "email"');

    expect(await listRoster('drivers', companyCode)).toEqual([]);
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
      importRoster('drivers', companyCode, `name,email\n${lines.join('\n')}`),
    ).rejects.toMatchObject({ cause: { constraint: 'drivers_email_check' } });

    expect(await listRoster('drivers', companyCode)).toEqual([]);
  });

  it('refuses a file over the size limit', async () => {
    const contents = Buffer.alloc(SERVER_LIMITS.csvMaxBytes + 1, DRIVERS_CSV);

    await expect(
      importRoster('drivers', companyCode, contents),
    ).rejects.toThrow('limit of 10 MB');
  });
});
