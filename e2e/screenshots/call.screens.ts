import { Panel, WIDE_VIEWPORT } from '../harness/Panel';
import { expectDecodedFrames } from '../harness/videoFrames';
import { failRequests, test } from './fixtures';

const COMMENTS = {
  en: {
    approved: 'Roads may be icy near the bay. Leave extra distance.',
    rejected:
      'Alcohol was detected. Do not drive today, and call the depot manager.',
    redo: 'The display is blurred. Please retake the photo.',
  },
  ja: {
    approved: '湾岸部は路面凍結のおそれがあります。車間距離を十分に。',
    rejected:
      'アルコールが検知されました。本日は運転せず、所長に連絡してください。',
    redo: '表示がぼやけています。もう一度撮影してください。',
  },
};

test('video call', async ({ app, phone, browser, stack, captureScreen }) => {
  const { call, common, home } = app.texts;
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();
  await phone.advanceTime({ seconds: 42 });
  await captureScreen('call-1-waiting');

  await phone.updateSettings({ isOnline: false });
  await captureScreen('call-1-waiting-offline');
  await phone.updateSettings({ isOnline: true });

  await app.pressButton(call.cancel);
  await captureScreen('call-2-cancel');
  await app.pressDialogButton(call.keepWaiting);

  await app.pressButton(common.close);
  await captureScreen('call-3-leave');
  await app.pressDialogButton(call.leave);
  await app.getButton(home.returnToCall).waitFor();
  await captureScreen('call-4-home');

  const panelPage = await browser.newPage({ viewport: WIDE_VIEWPORT });
  await panelPage.goto(stack.previewUrl);
  await new Panel(panelPage).selectOfficerMode('Manual');
  await app.getText(call.volumeHint).waitFor();
  await expectDecodedFrames(app.getVideoPage());
  await captureScreen('call-5-in-session');

  await app.pressButton(call.mute);
  await panelPage.close();
  await app.getText(call.state.reconnecting).waitFor();
  await captureScreen('call-6-reconnecting');
});

test('call without video', async ({ app, phone, officer, captureScreen }) => {
  const { call, permissions, result } = app.texts;
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();
  await officer.joinOpenRollCall();
  await app.getText(call.phoneFallback).waitFor();
  await captureScreen('call-7-connecting');

  await phone.updateSettings({ camera: 'blocked' });
  await app.getText(permissions.call.camera).waitFor();
  await captureScreen('call-8-camera-denied');

  await phone.advanceTime({ minutes: 15 });
  await app.getHeading(result.title.verdict_timeout).waitFor();
  await captureScreen('result-verdict-timeout');
});

test('video page that does not load', async ({
  app,
  phone,
  page,
  officer,
  captureScreen,
}) => {
  await failRequests(page, '**/video/');
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();
  await officer.joinOpenRollCall();
  await app.getText(app.texts.call.state.failed).waitFor();
  await captureScreen('call-9-video-failed');
});

for (const verdict of ['approved', 'rejected', 'redo'] as const) {
  test(`${verdict} departure`, async ({
    app,
    phone,
    officer,
    locale,
    captureScreen,
  }) => {
    await phone.launchSignedIn();
    await app.prepareDeparture(verdict === 'rejected' ? '0.12' : '0.00');
    await app.sendRollCall();
    await officer.decideOpenRollCall(
      verdict,
      COMMENTS[locale === 'ja' ? 'ja' : 'en'][verdict],
    );
    await app.getHeading(app.texts.result.title[verdict]).waitFor();
    await captureScreen(`result-${verdict}`);
  });
}

test('approved return', async ({
  app,
  phone,
  company,
  officer,
  captureScreen,
}) => {
  const { common, home, result } = app.texts;
  await company.addOnDutyTrip();
  await phone.advanceTime({ minutes: 565 });
  await phone.launchSignedIn();
  await app.prepareReturn(12_150);
  await app.sendRollCall();
  await officer.decideOpenRollCall('approved');
  await app.getHeading(result.title.approved).waitFor();
  await captureScreen('return-5-approved');

  await app.pressButton(common.done);
  await app.getHeading(home.status.returned).waitFor();
  await captureScreen('return-6-home');
});

test('cancellations', async ({ app, phone, captureScreen }) => {
  const { call, result } = app.texts;
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();
  await phone.advanceTime({ minutes: 10 });
  await app.getHeading(result.title.queue_timeout).waitFor();
  await captureScreen('result-queue-timeout');

  await app.pressButton(result.tryAgain);
  await app.submitDetectorPhoto();
  await app.sendRollCall();
  await app.pressButton(call.cancel);
  await app.pressDialogButton(call.cancelConfirm);
  await app.getHeading(result.title.cancelled).waitFor();
  await captureScreen('result-cancelled');
});
