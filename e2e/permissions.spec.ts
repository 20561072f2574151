import type { DriverApp } from './harness/DriverApp';
import { expect, test } from './harness/fixtures';

const MICROPHONE_NOTICE =
  "The video call can't start without the microphone. Allow it in Settings.";

async function grantInSystemSettings(app: DriverApp, name: string) {
  await app.pressButton('Open Settings');
  await app.root.getByRole('switch', { name }).check();
  await app.pressDialogButton('Back to Shirafu');
}

test('a refused camera blocks the photo until it is allowed in system settings', async ({
  app,
  phone,
}) => {
  await phone.updateSettings({ camera: 'requestable' });
  await phone.launchSignedIn();
  await app.startDeparture();

  await app.pressDialogButton('Don’t allow');
  await expect(app.getHeading('Allow the camera')).toBeVisible();
  await expect(app.getButton('Choose from gallery')).toBeHidden();

  await grantInSystemSettings(app, 'Camera');
  await expect(app.getButton('Take photo')).toBeEnabled();
});

test('a denied microphone blocks Send until it is allowed in system settings', async ({
  app,
  phone,
}) => {
  await phone.updateSettings({ microphone: 'blocked' });
  await phone.launchSignedIn();

  await app.prepareDeparture();
  await expect(app.getText(MICROPHONE_NOTICE)).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();

  await grantInSystemSettings(app, 'Microphone');
  await expect(app.getButton('Send')).toBeEnabled();
});

test('a microphone revoked during the call stops it until it is allowed again', async ({
  app,
  phone,
  officer,
}) => {
  const selfView = app.getVideoPage().getByLabel('Your video');
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();
  await officer.joinOpenRollCall();
  await expect(selfView).toBeVisible();

  await phone.updateSettings({ microphone: 'blocked' });
  await expect(app.getText(MICROPHONE_NOTICE)).toBeVisible();
  await expect(selfView).toBeHidden();

  await grantInSystemSettings(app, 'Microphone');
  await expect(selfView).toBeVisible();
});

test.describe('where the company allows gallery photos', () => {
  test.use({ companyOverrides: { allowGalleryPhoto: true } });

  test('the officer sees that a photo came from the gallery', async ({
    app,
    phone,
    officer,
  }) => {
    await phone.launchSignedIn();
    await app.startDeparture();

    await app.pressButton('Choose from gallery');
    await app.pressDialogButton('1 minute ago');
    await app.pressButton('Use');
    await app.getField('Detector reading').fill('0.00');
    await app.pressButton('Next');
    await app.sendRollCall();

    expect(await officer.listQueuedRollCalls()).toMatchObject([
      { photoSource: 'gallery', reviewFlags: ['gallery_photo'] },
    ]);
  });
});
