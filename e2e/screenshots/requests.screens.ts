import type { DriverApp } from '../harness/DriverApp';
import { test } from './fixtures';

async function sendReturnChange(app: DriverApp): Promise<void> {
  await app.openTab('Home');
  await app.requestOneHourLaterReturn();
  await app.getText(app.texts.requests.status.pending).waitFor();
}

test('return-time changes', async ({
  app,
  phone,
  company,
  officer,
  captureScreen,
}) => {
  const { common, requests, returnChange } = app.texts;
  await company.addOnDutyTrip();
  await phone.launchSignedIn();
  await app.openTab('Requests');
  await app.pressButton(requests.newReturnChange);
  await app.pressButton(returnChange.reason.traffic);
  await captureScreen('requests-1-return-change');

  await app.pressButton(requests.send);
  await app.getText(requests.sent).waitFor();
  await app.openTab('Home');
  await captureScreen('requests-2-sent-toast');

  await app.requestOneHourLaterReturn();
  await app.getText(requests.alreadyPending).waitFor();
  await captureScreen('requests-3-refused');
  await phone.advanceTime({ seconds: 10 });
  await app.pressButton(common.close);
  await captureScreen('requests-4-discard');
  await app.pressDialogButton(common.discard);

  await app.openTab('Requests');
  await app.pressButton(requests.withdraw);
  await captureScreen('requests-5-withdraw');
  await app.pressDialogButton(requests.withdraw);
  await app.getText(requests.status.withdrawn).waitFor();

  for (const status of ['declined', 'accepted'] as const) {
    await sendReturnChange(app);
    await officer.answerPendingRequest(status, 'OK');
    await app.openTab('Requests');
    await app.getText(requests.status[status]).waitFor();
  }
  await phone.advanceTime({ seconds: 10 });
  await captureScreen('requests-6-answered');
});

test('out-of-hours request', async ({
  app,
  phone,
  page,
  officer,
  captureScreen,
}) => {
  const { common, outOfHours, requests, rollCall } = app.texts;
  await phone.launchSignedIn();
  await app.openTab('Requests');
  await app.getHeading(requests.emptyTitle).waitFor();
  await captureScreen('out-of-hours-1-no-requests');

  await app.pressButton(requests.newOutOfHours);
  await page.getByRole('radio', { name: requests.kind.other }).click();
  await app.pressButton(requests.send);
  await captureScreen('out-of-hours-2-validation');

  await app.pressButton(outOfHours.reason.dayOff);
  await app.pressButton(requests.send);
  await app.getText(requests.status.pending).waitFor();
  await phone.advanceTime({ minutes: 120 });
  await app.getText(requests.status.expired).waitFor();

  await app.pressButton(requests.newOutOfHours);
  await page.getByRole('radio', { name: requests.kind.other }).click();
  await app.pressButton(outOfHours.reason.earlyStart);
  await app.pressButton(requests.send);
  await app.getText(requests.status.pending).waitFor();
  await phone.advanceTime({ seconds: 10 });
  await captureScreen('out-of-hours-3-pending-expired');

  await officer.answerPendingRequest('accepted');
  await app.openTab('Home');
  await phone.advanceTime({ minutes: 95 });
  await app.getHeading(rollCall.title.out_of_hours).waitFor();
  await captureScreen('out-of-hours-4-form');
  await app.pressButton(common.close);
  await captureScreen('out-of-hours-5-home');
});
