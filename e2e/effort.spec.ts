import type { Locator, Page } from '@playwright/test';
import type { DriverApp } from './harness/DriverApp';
import { expect, test } from './harness/fixtures';

/** Each locator is one tap on a control that must be in view without scrolling. Each string is one keystroke. */
async function performInputs(page: Page, inputs: (Locator | string)[]) {
  for (const input of inputs) {
    if (typeof input === 'string') {
      await page.keyboard.press(input);
    } else {
      await expect(input).toBeInViewport({ ratio: 1 });
      await input.click();
    }
  }
}

function listCommonRollCallInputs(app: DriverApp) {
  return [
    app.root.getByRole('radio', { name: 'No' }).nth(0),
    app.root.getByRole('radio', { name: 'No' }).nth(1),
    app.root.getByRole('radio', { name: 'Yes' }).nth(2),
    app.getButton('Next'),
    app.getButton('Take photo'),
    app.getButton('Use'),
    '0',
    app.getButton('Next'),
    app.getButton('Send'),
  ];
}

test('an ordinary departure takes 10 taps and keystrokes', async ({
  app,
  phone,
  page,
  company,
}) => {
  await company.addReturnedTrip({ daysAgo: 1, distanceKm: 86 });
  await phone.launchSignedIn();

  await performInputs(page, [
    app.getButton('Departure roll call'),
    ...listCommonRollCallInputs(app),
  ]);

  await expect(app.getHeading('Waiting for officer')).toBeVisible();
});

test('a return adds only the odometer', async ({
  app,
  phone,
  page,
  company,
}) => {
  await company.addOnDutyTrip();
  await phone.launchSignedIn();

  await performInputs(page, [
    app.getButton('Return roll call'),
    app.getField('End odometer'),
    ...'12150',
    ...listCommonRollCallInputs(app),
  ]);

  await expect(app.getHeading('Waiting for officer')).toBeVisible();
});

test('a one-hour return change takes 3 taps', async ({
  app,
  phone,
  page,
  company,
}) => {
  await company.addOnDutyTrip();
  await phone.launchSignedIn();

  await performInputs(page, [
    app.getButton('Change return time'),
    app.getButton('Heavy traffic'),
    app.getButton('Send request'),
  ]);

  await expect(app.getText('Today, 17:30 → 18:30')).toBeVisible();
});
