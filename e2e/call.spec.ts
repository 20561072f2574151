import { expect, test } from './harness/fixtures';

test("Mute disables the video page's microphone track", async ({
  app,
  phone,
  officer,
}) => {
  const isMicrophoneEnabled = () =>
    app
      .getVideoPage()
      .getByLabel('Your video')
      .evaluate(({ srcObject }: HTMLVideoElement) =>
        srcObject instanceof MediaStream
          ? srcObject.getAudioTracks()[0]?.enabled
          : null,
      );
  await phone.launchSignedIn();
  await app.prepareDeparture();
  await app.sendRollCall();
  await officer.joinOpenRollCall();
  await expect.poll(isMicrophoneEnabled).toBe(true);

  await app.pressButton('Mute');

  await expect.poll(isMicrophoneEnabled).toBe(false);
});
