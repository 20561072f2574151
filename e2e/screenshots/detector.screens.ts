import { failRequests, suspendRequests, test } from './fixtures';

test.use({ companyOverrides: { allowGalleryPhoto: true } });

test('detector photo', async ({ app, phone, captureScreen }) => {
  const { detector, fields, upload } = app.texts;
  await phone.launchSignedIn();
  await app.startDeparture();
  await app.getButton(detector.torchOn).waitFor();
  await captureScreen('detector-1-camera');

  await phone.updateSettings({ detectorReadingMgL: 0.12 });
  await app.pressButton(detector.shutter);
  await app.getButton(detector.use).waitFor();
  await app.getField(fields.reading).fill('0.12');
  await captureScreen('detector-2-positive-reading');

  await app.pressButton(detector.use);
  await app.getText(upload.done).waitFor();
  await app.getField(fields.reading).fill('0.004');
  await captureScreen('detector-3-invalid-reading');
});

test('camera denied', async ({ app, phone, captureScreen }) => {
  await phone.updateSettings({ camera: 'blocked' });
  await phone.launchSignedIn();
  await app.startDeparture();
  await captureScreen('detector-4-camera-denied');
});

test('review', async ({ app, phone, page, captureScreen }) => {
  const { common, review, upload } = app.texts;
  await suspendRequests(page, '**/photo');
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await captureScreen('review-1-uploading');

  await phone.updateSettings({ isOnline: false });
  await app.getText(upload.saved).waitFor();
  await captureScreen('review-2-offline');

  await failRequests(page, '**/photo', 413);
  await phone.updateSettings({ isOnline: true });
  await app.getText(upload.failed).waitFor();
  await captureScreen('review-3-upload-failed');

  await page.unrouteAll();
  await app.pressButton(upload.retry);
  await app.getText(upload.done).waitFor();
  await captureScreen('review-4-ready');

  await failRequests(page, '**/queue');
  await app.pressButton(review.send);
  await app.getButton(common.retry).waitFor();
  await captureScreen('review-5-retry-toast');

  await phone.advanceTime({ minutes: 32 });
  await phone.updateSettings({ microphone: 'blocked' });
  await captureScreen('review-6-microphone-denied-stale-photo');
});
