import { expect, test } from './harness/fixtures';

const OFFLINE_BANNER = 'Offline. Your entries are saved.';

test('a cold start without a network works from the cache', async ({
  app,
  phone,
  company,
}) => {
  await company.addReturnedTrip({ daysAgo: 1, distanceKm: 86 });
  await phone.launchSignedIn();
  await expect(app.getButton(/Return.*86\skm/)).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
  await phone.killApp();

  await phone.updateSettings({ isOnline: false });
  await phone.launchApp();

  await expect(app.getHeading('Not departed')).toBeVisible();
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
  await app.openTab('History');
  await expect(app.getButton(/Return.*86\skm/)).toBeVisible();
  await app.openTab('RollCall');
  await app.submitDetails();
  await app.submitDetectorPhoto();
  await expect(app.getText('12,000 km')).toBeVisible();
  await expect(app.getText('Saved on this phone')).toBeVisible();
});

test('the app recovers by itself from an unreachable server', async ({
  app,
  phone,
}) => {
  await phone.page.route('**/api/**', route => route.abort());
  await phone.launchSignedIn();
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();

  await phone.page.unrouteAll();

  await expect(app.getHeading('Not departed')).toBeVisible();
  await expect(app.getText(OFFLINE_BANNER)).toBeHidden();
});

test('a lost response to Send leads to the one queued roll call', async ({
  app,
  phone,
  officer,
}) => {
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await phone.page.route('**/rollcalls/*/queue', async route => {
    await route.fetch();
    await route.abort();
  });

  await app.pressButton('Send');

  await expect(app.getHeading('Waiting for officer')).toBeVisible();
  expect(await officer.listRollCalls()).toMatchObject([{ status: 'queued' }]);
});
