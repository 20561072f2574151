import { unwrapResponse } from '../dev/apiClient';
import { DriverApp } from './harness/DriverApp';
import { expect, test } from './harness/fixtures';
import { Phone } from './harness/Phone';
import { DRIVER } from './harness/testCompany';

test('Invalid company code', async ({ app, phone }) => {
  await phone.launchApp();

  await app.enterCompanyCode('UNKNOWN1');

  await expect(app.getText('Company code not found.')).toBeVisible();
  await expect(app.getField('Company code')).toHaveValue('UNKNOWN1');
  await expect(app.getField('Work e-mail')).toBeHidden();
});

test('Sign-in by roster', async ({ app, phone, company }) => {
  await phone.launchApp();

  await app.enterCompanyCode(company.code);
  await app.signIn(DRIVER.email);

  await expect(app.getHeading('Not departed')).toBeVisible();
});

test('Departure pre-fill', async ({ app, phone }) => {
  await phone.launchSignedIn();

  await app.openRollCall('departure');

  await expect(app.getText(DRIVER.defaultPlateNumber)).toBeVisible();
  await expect(app.getButton(/^Remove /)).toContainText(
    DRIVER.defaultWaypoints,
  );
  await expect(app.getButton(/Departure time/)).toContainText('Now, 08:00');
});

test('Required photo', async ({ app, phone }) => {
  await phone.launchSignedIn();
  await app.startDeparture();

  await app.getField('Detector reading').fill('0.00');
  await expect(app.getButton('Next')).toBeDisabled();

  await app.takePhoto();
  await app.getField('Detector reading').clear();
  await expect(app.getButton('Next')).toBeDisabled();

  await app.getField('Detector reading').fill('0.00');
  await expect(app.getButton('Next')).toBeEnabled();
});

test('Approved departure', async ({ app, phone, officer }) => {
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();

  await officer.decideOpenRollCall('approved');

  await expect(app.getHeading('Approved')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getHeading('On duty')).toBeVisible();
});

test('Distance on return', async ({ app, phone, company, officer }) => {
  await company.addOnDutyTrip();
  await phone.launchSignedIn();

  await app.prepareReturn(12_150);
  await app.sendRollCall();
  await officer.decideOpenRollCall('approved');
  await app.pressButton('Done');

  await expect(app.getHeading('Returned')).toBeVisible();
  await expect(app.getText('150 km')).toBeVisible();
  const { trip } = await unwrapResponse(
    company.driver.api.GET('/trips/current'),
  );
  expect(trip).toMatchObject({ status: 'returned', distanceKm: 150 });
});

test('Odometer check', async ({ app, phone, company }) => {
  await company.addOnDutyTrip();
  await phone.launchSignedIn();

  await app.openRollCall('return');
  await app.submitDetails({ endOdometerKm: 11_900 });

  await expect(app.getText(/^Enter 12,000\skm or more\./)).toBeVisible();
  await expect(app.getHeading('Detector photo')).toBeHidden();
});

test('Return-time change', async ({ app, phone, company, officer }) => {
  await company.addOnDutyTrip();
  await phone.launchSignedIn();

  await app.requestOneHourLaterReturn();
  await expect(app.getText('Pending')).toBeVisible();

  await app.requestOneHourLaterReturn();
  await expect(app.getAlert(/already/)).toBeVisible();
  expect(await officer.listPendingRequests()).toHaveLength(1);
});

test('No officer joins', async ({ app, phone, officer }) => {
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();

  await phone.advanceTime({ minutes: 10 });

  await expect(
    app.getText(
      'This roll call was cancelled after 10 minutes. Try again, or request an out-of-hours roll call.',
    ),
  ).toBeVisible();
  expect(await officer.listRollCalls()).toMatchObject([
    { status: 'cancelled', cancelReason: 'queue_timeout' },
  ]);
});

test('Offline photo', async ({ app, phone }) => {
  await phone.launchSignedIn();
  await app.startDeparture();
  await phone.updateSettings({ isOnline: false });

  await app.submitDetectorPhoto();
  await expect(app.getText('Saved on this phone')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
  expect(await phone.countPhotoFiles()).toBe(1);

  const uploadResponse = phone.page.waitForResponse('**/rollcalls/*/photo');
  await phone.updateSettings({ isOnline: true });
  expect((await uploadResponse).status()).toBe(200);
  await expect(app.getText('Photo uploaded')).toBeVisible();
  await expect(app.getButton('Send')).toBeEnabled();
});

test('Phone loss', async ({ app, phone, company, officer, browser, stack }) => {
  await company.addReturnedTrip({ daysAgo: 1, distanceKm: 86 });
  await phone.launchSignedIn();
  await app.prepareDeparture('0.12');
  await app.sendRollCall();
  await officer.decideOpenRollCall('rejected', 'Do not drive.');
  await phone.killApp();

  await using secondContext = await browser.newContext();
  const secondPhone = await Phone.create(
    await secondContext.newPage(),
    stack,
    company,
  );
  const secondApp = new DriverApp(secondPhone.page, stack.smtpServer);
  await secondPhone.launchApp();
  await secondApp.enterCompanyCode(company.code);
  await secondApp.signIn(DRIVER.email);
  await secondApp.openTab('History');

  await expect(secondApp.getButton(/mg\/L/)).toHaveText([
    /Departure.*Rejected.*0\.12/,
    /Return.*Approved.*86\skm/,
    /Departure.*Approved.*0\.00/,
  ]);
  await secondApp.pressButton(/Rejected/);
  await expect(
    secondApp.getButton('Enlarge detector photo').locator('img'),
  ).toHaveJSProperty('naturalHeight', 1280);
});

test('Retention', async ({ app, phone, company }) => {
  await company.addReturnedTrip({ daysAgo: 366, distanceKm: 66 });
  await company.addReturnedTrip({ daysAgo: 364, distanceKm: 64 });
  await phone.launchSignedIn();

  await app.openTab('History');

  await expect(app.getButton(/mg\/L/)).toHaveText([
    /Return.*64\skm/,
    /Departure/,
  ]);
});
