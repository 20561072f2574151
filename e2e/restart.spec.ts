import { expect, test } from './harness/fixtures';

test.beforeEach(({ phone }) => phone.launchSignedIn());

test('a draft survives a restart at each of its steps', async ({
  app,
  phone,
  officer,
}) => {
  async function restartIntoDraft() {
    await phone.restartApp();
    await app.pressButton('Continue departure roll call');
  }

  await app.openRollCall('departure');
  await app.getField('Start odometer').fill('12345');
  await app.getField('Note for the officer (optional)').fill('Snow chains on');
  await app.answerHealthCheck();
  await restartIntoDraft();
  await app.pressButton('Next');
  await app.takePhoto();
  await app.getField('Detector reading').fill('0.03');
  await restartIntoDraft();
  await app.pressButton('Next');
  await expect(app.getButton('Send')).toBeVisible();
  await restartIntoDraft();
  await app.sendRollCall();

  expect(await officer.listQueuedRollCalls()).toMatchObject([
    { startOdometerKm: 12_345, note: 'Snow chains on', readingMgL: 0.03 },
  ]);
});

test('a sent roll call shows its current status after each restart', async ({
  app,
  phone,
  officer,
}) => {
  await app.prepareDeparture();
  await app.sendRollCall();

  await phone.restartApp();
  await expect(app.getHeading('Waiting for officer')).toBeVisible();

  await officer.joinOpenRollCall();
  await phone.restartApp();
  await expect(app.getVideoPage().getByLabel('Your video')).toBeVisible();

  await phone.killApp();
  await officer.decideOpenRollCall('rejected', 'Call the office.');
  await phone.launchApp();
  await expect(app.getHeading('Rejected')).toBeVisible();
  await expect(app.getText('Call the office.')).toBeVisible();
});
