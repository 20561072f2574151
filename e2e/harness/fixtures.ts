import { test as baseTest, expect } from '@playwright/test';
import type { CompanyDefinition } from '../../dev/seed/sampleCompanies';
import { DriverApp } from './DriverApp';
import { Panel, WIDE_VIEWPORT } from './Panel';
import { Phone } from './Phone';
import { START_TIME } from './TestClock';
import { createTestCompany, type TestCompany } from './testCompany';
import type { TestOfficer } from './TestOfficer';
import { startTestStack, type TestStack } from './testStack';

interface TestFixtures {
  companyOverrides: Partial<CompanyDefinition>;
  company: TestCompany;
  officer: TestOfficer;
  phone: Phone;
  app: DriverApp;
}

/** Each worker has its own server and database. Each test has its own company, and starts at START_TIME. */
export const test = baseTest.extend<TestFixtures, { stack: TestStack }>({
  stack: [
    async ({}, provide) => {
      const buildDirectory = process.env.PREVIEW_BUILD_DIRECTORY;
      if (!buildDirectory) {
        throw new Error('globalSetup did not set PREVIEW_BUILD_DIRECTORY');
      }
      const stack = await startTestStack(buildDirectory);
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
  companyOverrides: [{}, { option: true }],
  async company({ stack, companyOverrides }, provide) {
    stack.clock.setTime(START_TIME);
    stack.smtpServer.clearEmails();
    const company = await createTestCompany(stack, companyOverrides);
    await provide(company);
  },
  officer: ({ company }, provide) => provide(company.officer),
  async phone({ page, stack, company }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(await Phone.create(page, stack, company));
    expect(uncaughtErrors).toEqual([]);
  },
  app: ({ page, stack, locale }, provide) =>
    provide(new DriverApp(page, stack.smtpServer, locale)),
});

/** For tests that launch `/` in a wide window, where the app runs inside the phone frame. */
export const panelTest = test.extend<{ panel: Panel }>({
  viewport: WIDE_VIEWPORT,
  panel: ({ page }, provide) => provide(new Panel(page)),
  app: ({ panel, stack, locale }, provide) =>
    provide(new DriverApp(panel.getPhoneFrame(), stack.smtpServer, locale)),
});

export { expect };
