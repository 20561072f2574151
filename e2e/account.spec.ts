import { expect, test } from './harness/fixtures';
import { DRIVER, OTHER_DRIVER } from './harness/testCompany';

test.describe('after a 401', () => {
  test.beforeEach(async ({ app, phone, company }) => {
    await phone.launchSignedIn();
    await app.prepareDeparture('0.03');
    await company.driver.api.POST('/auth/sign-out');
    await expect(app.getText(/^You were signed out\./)).toBeVisible();
  });

  test('the same driver can still send the draft', async ({ app, officer }) => {
    await app.signIn(DRIVER.email);
    await app.pressButton('Continue departure roll call');
    await app.sendRollCall();

    expect(await officer.listQueuedRollCalls()).toMatchObject([
      { readingMgL: 0.03 },
    ]);
  });

  test("another driver's sign-in deletes the draft", async ({ app, phone }) => {
    await app.signIn(OTHER_DRIVER.email);

    await expect(app.getButton('Departure roll call')).toBeVisible();
    await expect.poll(() => phone.countPhotoFiles()).toBe(0);
    await expect.poll(() => phone.readStorage()).not.toMatch(/sato|Kawasaki/i);
  });
});

test('sign-out leaves nothing of the driver on the phone', async ({
  app,
  phone,
  company,
}) => {
  const { id, token, api } = company.driver;
  await company.addOnDutyTrip();
  await phone.launchSignedIn();
  await app.pressButton(/Departure.*Approved/);
  await expect.poll(() => phone.countPhotoFiles()).toBe(1);
  await app.pressButton('Back');
  await app.prepareReturn(12_150);
  await phone.restartApp();

  await app.signOut();

  await expect(app.getField('Work e-mail')).toBeEmpty();
  await expect.poll(() => phone.countPhotoFiles()).toBe(0);
  await expect
    .poll(async () => (await api.GET('/me')).response.status)
    .toBe(401);
  // Fires any throttled write that could store the data again.
  await phone.advanceTime({ seconds: 5 });
  expect(await phone.readStorage()).not.toMatch(
    new RegExp(`${id}|${token}|sato|Kawasaki|品川|12,?150`, 'i'),
  );
  expect(await phone.listReminders()).toEqual([]);
});
