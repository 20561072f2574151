import type { DriverApp } from './harness/DriverApp';
import { expect, panelTest, test } from './harness/fixtures';

/** Picks 10:30, one hour after the form's suggestion. */
async function requestOutOfHours(app: DriverApp, kindLabel: string) {
  await app.pressButton('Request out-of-hours');
  await app.root.getByRole('radio', { name: kindLabel }).click();
  await app.pressButton('Time 09:30');
  await app.root.getByRole('spinbutton', { name: 'Hour' }).press('ArrowUp');
  await app.pressDialogButton('Done');
  await app.pressButton('Holiday work');
  await app.pressButton('Send request');
  await expect(app.getButton(/Pending.*10:30/)).toBeVisible();
}

const OUT_OF_HOURS_CASES = [
  {
    kindLabel: 'Departure',
    isOnDuty: false,
    details: { startOdometerKm: 12_000 },
    expectedTitle: 'Departure roll call',
    expectedStatus: 'On duty',
  },
  {
    kindLabel: 'Return',
    isOnDuty: true,
    details: { endOdometerKm: 12_150 },
    expectedTitle: 'Return roll call',
    expectedStatus: 'Returned',
  },
  {
    kindLabel: 'Other',
    isOnDuty: false,
    details: {},
    expectedTitle: 'Out-of-hours roll call',
    expectedStatus: 'Not departed',
  },
];

for (const testCase of OUT_OF_HOURS_CASES) {
  test(`an accepted out-of-hours request of kind ${testCase.kindLabel} opens its roll call at the agreed time`, async ({
    app,
    phone,
    company,
    officer,
  }) => {
    if (testCase.isOnDuty) await company.addOnDutyTrip();
    await phone.launchSignedIn();
    await requestOutOfHours(app, testCase.kindLabel);
    await officer.answerPendingRequest('accepted');
    await expect(app.getText('Accepted')).toBeVisible();

    await phone.advanceTime({ minutes: 150 });

    await expect(app.getHeading(testCase.expectedTitle)).toBeVisible();
    await app.submitDetails(testCase.details);
    await app.submitDetectorPhoto();
    await app.sendRollCall();
    const rollCall = await officer.decideOpenRollCall('approved');
    await app.pressButton('Done');
    await expect(app.getHeading(testCase.expectedStatus)).toBeVisible();
    expect(rollCall.requestId).not.toBeNull();
  });
}

panelTest(
  'an accepted return change moves the expected return with its reminders',
  async ({ app, phone, panel, company }) => {
    await company.addOnDutyTrip();
    await phone.launchSignedIn('/');
    await expect(panel.getCard('Reminders')).toContainText('17:15');
    await app.requestOneHourLaterReturn();

    await panel.pressButton('Accept');

    await expect(app.getText('18:30')).toBeVisible();
    await expect(panel.getCard('Reminders')).toContainText('18:15');
  },
);

test('a pressed reminder launches the app into its screen', async ({
  app,
  phone,
  company,
}) => {
  await company.addOnDutyTrip();
  await phone.launchSignedIn();
  await expect.poll(() => phone.listReminders()).not.toEqual([]);
  await phone.killApp();

  await phone.pressReminder('Expected back soon');
  await phone.launchApp();

  await expect(app.getHeading('Change return time')).toBeVisible();
});
