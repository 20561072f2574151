import { expect, it } from 'vitest';
import { createAdminCli } from '../../../test/adminCli.js';
import { createCompany } from '../../../test/factories.js';
import { createTestEnvironment } from '../../../test/testApp.js';
import { getCompanyByCode } from '../../features/companies/companies.js';

const { database } = await createTestEnvironment();
const { runCommand } = await createAdminCli({ database });

it('creates a company with the default settings', async () => {
  await runCommand('create-company --name 港設備 --code ｍｉｎａｔｏ２４');

  expect(await getCompanyByCode(database, 'MINATO24')).toMatchObject({
    name: '港設備',
    timeZone: 'Asia/Tokyo',
    allowGalleryPhoto: false,
    retentionDays: 365,
  });
});

it('creates a company with the given settings', async () => {
  await runCommand(
    'create-company --name Guam --code GUAM2027 --time-zone pacific/guam --allow-gallery-photo',
  );

  expect(await getCompanyByCode(database, 'GUAM2027')).toMatchObject({
    timeZone: 'Pacific/Guam',
    allowGalleryPhoto: true,
  });
});

it('refuses a code that is in use', async () => {
  const { code } = await createCompany({ database });

  await expect(
    runCommand(`create-company --name Other --code ${code}`),
  ).rejects.toThrow('already exists');
});

it.each([
  ['create-company --name A --code ABC', '6 to 12 letters and numbers'],
  ['create-company --code ABCDEF', "required option '--name"],
  ['create-company --name A --code ABCDEF --time-zone Tokyo', 'IANA time zone'],
  ['update-company --code ABCDEF --retention-days 364', '365 to 3660'],
  ['update-company --code ABCDEF', 'at least one setting'],
  ['update-company --company ABCDEF --name A', 'No company has code=ABCDEF'],
])('refuses `%s`', async (commandLine, expectedMessage) => {
  await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
});

it.each([
  ['--name 新社名', { name: '新社名' }],
  ['--no-allow-gallery-photo', { allowGalleryPhoto: false }],
  ['--time-zone UTC', { timeZone: 'UTC' }],
  ['--retention-days 730', { retentionDays: 730 }],
])('updates only the setting in `%s`', async (option, expectedChange) => {
  const company = await createCompany(
    { database },
    { allowGalleryPhoto: true },
  );

  await runCommand(`update-company --code ${company.code} ${option}`);

  expect(await getCompanyByCode(database, company.code)).toEqual({
    ...company,
    ...expectedChange,
  });
});

it('keeps the gallery forbidden when another setting changes', async () => {
  const { code } = await createCompany({ database });

  await runCommand(`update-company --code ${code} --name 新社名`);

  expect(await getCompanyByCode(database, code)).toMatchObject({
    allowGalleryPhoto: false,
  });
});

it('lists companies with their settings', async () => {
  const { code, name } = await createCompany({ database });

  expect(await runCommand('list-companies')).toContain(
    `${code}\t${name}\tAsia/Tokyo\tnot allowed\t365`,
  );
});
