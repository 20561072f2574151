import { screen } from '@testing-library/react-native';

import { restartApp } from '../testing/appLifecycle';
import { advanceSeconds } from '../testing/clock';
import {
  buildCompany,
  buildDraftPhoto,
  buildDriver,
  IN_SESSION_FIELDS,
  toInstant,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import { getLatestRollCall, listRequests, server } from '../testing/fakeServer';
import { launchInCall, openCamera, resumeDraft } from '../testing/scenarios';
import {
  postFromVideoPage,
  returnFromBackground,
  setAppState,
} from '../testing/systemEvents';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '../testing/userActions';

async function grantInSettings(permissionName) {
  await pressButton('Open Settings');
  expect(phone.isSettingsOpen).toBe(true);
  phone.permissions[permissionName] = 'granted';
  await returnFromBackground();
}

describe('the camera', () => {
  it('plays a haptic effect on the shutter', async () => {
    await openCamera();

    await pressButton('Take photo');

    expect(phone.hapticEffects).toEqual(['impact']);
  });

  it('turns its torch on', async () => {
    await openCamera();

    await pressButton('Turn light on');

    expect(phone.camera.isTorchOn).toBe(true);
  });

  it('is inactive in the background', async () => {
    await openCamera();

    await setAppState('background');

    expect(phone.camera.isActive).toBe(false);
  });

  it('is released before the roll call can be sent', async () => {
    await openCamera();
    await pressButton('Take photo');
    await pressButton('Use');
    await enterText('Detector reading', '0');

    await pressButton('Next');

    expect(getButton('Send')).toBeEnabled();
    expect(phone.camera).toBeNull();
  });

  it('has a disabled shutter until it has started', async () => {
    phone.canCameraStart = false;

    await openCamera();

    expect(getButton('Take photo')).toBeDisabled();
  });

  it('can be restarted after its start timeout', async () => {
    phone.canCameraStart = false;
    await openCamera();
    await advanceSeconds(10);
    phone.canCameraStart = true;

    await pressButton('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('a photo', () => {
  it('survives a restart before Use', async () => {
    await openCamera();
    await pressButton('Take photo');

    await restartApp();
    await pressButton('Continue departure roll call');

    expect(getButton('Use')).toBeOnTheScreen();
  });

  it('prompts a retake when it is over 30 minutes old', async () => {
    await resumeDraft({
      photo: buildDraftPhoto({ capturedAt: toInstant('07:59') }),
    });

    await pressButton('Retake');

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('needs a new reading when it replaces one over 30 minutes old', async () => {
    await resumeDraft({
      step: 'detector',
      photo: buildDraftPhoto({ capturedAt: toInstant('07:59') }),
    });

    await pressButton('Retake');

    expect(screen.getByLabelText('Detector reading')).toHaveDisplayValue('');
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    await openCamera();
    phone.isDiskFull = true;
    await pressButton('Take photo');
  });

  it('is named as the likely cause', () => {
    expect(
      screen.getByText(/photo couldn't be saved.*storage/),
    ).toBeOnTheScreen();
  });

  it('allows another capture once space is free', async () => {
    phone.isDiskFull = false;

    await pressButton('Take photo');

    expect(getButton('Use')).toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  function allowGallery() {
    server.driver = buildDriver({
      company: buildCompany({ allowGalleryPhoto: true }),
    });
  }

  it('is not offered where the company forbids it, even without a camera', async () => {
    phone.permissions.camera = 'blocked';

    await openCamera();

    expect(getHeading('Allow the camera')).toBeOnTheScreen();
    expect(queryButton('Choose from gallery')).toBeNull();
  });

  it("reports the photo's source with its original capture time", async () => {
    const capturedAt = toInstant('08:10');
    allowGallery();
    phone.galleryResult = {
      status: 'picked',
      temporaryPath: '/tmp/picked.jpg',
      capturedAt: new Date(capturedAt),
    };
    await openCamera();

    await pressButton('Choose from gallery');
    await pressButton('Use');

    const [{ request }] = listRequests('POST /rollcalls/:id/photo');
    expect(Object.fromEntries(await request.formData())).toMatchObject({
      photoSource: 'gallery',
      capturedAt,
    });
  });

  it('links to system settings when its permission is denied', async () => {
    allowGallery();
    phone.galleryResult = { status: 'permission_denied' };
    await openCamera();

    await pressButton('Choose from gallery');
    await pressButton('Open Settings');

    expect(phone.isSettingsOpen).toBe(true);
  });
});

describe('permissions on the photo screen', () => {
  it('are requested only once when Android reports a refusal as requestable', async () => {
    phone.permissions.camera = 'requestable';
    phone.promptResult = 'requestable';
    await openCamera();

    await returnFromBackground();

    expect(phone.promptedPermissions).toEqual(['camera']);
    expect(getHeading('Allow the camera')).toBeOnTheScreen();
  });

  it('are checked again on return from system settings', async () => {
    phone.permissions.camera = 'blocked';
    await openCamera();

    await grantInSettings('camera');

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('permissions before the call', () => {
  it.each([
    ['granted', 'queued'],
    ['blocked', 'draft'],
  ])(
    'that are %s at the prompt leave the roll call %s',
    async (promptResult, expectedStatus) => {
      phone.permissions.microphone = 'requestable';
      phone.promptResult = promptResult;
      await resumeDraft();

      await pressButton('Send');

      expect(phone.promptedPermissions).toEqual(['microphone']);
      expect(getLatestRollCall().status).toBe(expectedStatus);
    },
  );

  it.each(['camera', 'microphone'])(
    'block Send while the %s is denied',
    async permissionName => {
      phone.permissions[permissionName] = 'blocked';

      await resumeDraft();

      expect(
        screen.getByText(`without the ${permissionName}.`, { exact: false }),
      ).toBeOnTheScreen();
      expect(getButton('Send')).toBeDisabled();
    },
  );

  it('are checked again on return from system settings', async () => {
    phone.permissions.microphone = 'blocked';
    await resumeDraft();

    await grantInSettings('microphone');

    expect(getButton('Send')).toBeEnabled();
  });
});

describe('permissions during the call', () => {
  it('keep the video page unloaded while one is denied', async () => {
    phone.permissions.microphone = 'blocked';

    await launchInCall(IN_SESSION_FIELDS);

    expect(
      screen.getByText(/can't start without the microphone/),
    ).toBeOnTheScreen();
    expect(phone.loadedUrls).toEqual([]);
  });

  it('are checked again on return from system settings', async () => {
    phone.permissions.camera = 'blocked';
    await launchInCall(IN_SESSION_FIELDS);

    await grantInSettings('camera');

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
  });

  it('reload a page that reported a denial, on return from system settings', async () => {
    await launchInCall(IN_SESSION_FIELDS);
    await postFromVideoPage({ type: 'error', reason: 'permission_denied' });

    await grantInSettings('camera');

    expect(phone.loadedUrls).toHaveLength(2);
  });
});
