import { expect, panelTest, test } from './harness/fixtures';
import { DRIVER } from './harness/testCompany';
import { expectDecodedFrames } from './harness/videoFrames';

const EXPECTED_RECORDS = [
  { kind: 'return', status: 'approved', verificationMethod: 'video' },
  { kind: 'departure', status: 'approved', verificationMethod: 'video' },
];

panelTest(
  "a driver's day runs in a wide window, with video in both directions",
  async ({ app, phone, panel, company, officer }) => {
    await phone.launchApp('/');
    await panel.selectOfficerMode('Manual');
    await app.enterCompanyCode(company.code);
    await app.getField('Work e-mail').fill(DRIVER.email);
    await app.pressButton('Send code');
    const signInCode = await panel
      .getCard('Inbox')
      .getByText(/^\d{6}$/)
      .innerText();
    await app.getField('6-digit code').fill(signInCode);

    await app.prepareDeparture();
    await app.sendRollCall();
    await expectDecodedFrames(app.getVideoPage());
    await expectDecodedFrames(panel.getVideoPage());
    await panel.pressButton('Approve');
    await app.pressButton('Done');
    await expect(app.getHeading('On duty')).toBeVisible();

    await app.prepareReturn(12_150);
    await app.sendRollCall();
    await expect(panel.getCard('Officer')).toContainText('Connected');
    await panel.pressButton('Approve');
    await app.pressButton('Done');

    await expect(app.getHeading('Returned')).toBeVisible();
    await expect(app.getText('150 km')).toBeVisible();
    expect(await officer.listRollCalls()).toMatchObject(EXPECTED_RECORDS);
  },
);

test("a driver's day runs in a phone-sized window, with a hidden officer", async ({
  app,
  phone,
  company,
  officer,
}) => {
  await phone.launchApp('/');
  await app.enterCompanyCode(company.code);
  await app.signIn(DRIVER.email);

  await app.prepareDeparture();
  await app.sendRollCall();
  await expectDecodedFrames(app.getVideoPage());
  await app.pressButton('Done');
  await expect(app.getHeading('On duty')).toBeVisible();

  await app.prepareReturn(12_150);
  await app.sendRollCall();
  await expectDecodedFrames(app.getVideoPage());
  await app.pressButton('Done');

  await expect(app.getHeading('Returned')).toBeVisible();
  await expect(app.getText('150 km')).toBeVisible();
  expect(await officer.listRollCalls()).toMatchObject(EXPECTED_RECORDS);
});
