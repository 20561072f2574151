import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../domain/time';
import { restartApp } from '../testing/appLifecycle';
import { advanceSeconds, flushUpdates } from '../testing/clock';
import {
  buildDraftPhoto,
  buildFormValues,
  toInstant,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import {
  countRequests,
  failRoute,
  getLatestRollCall,
  listRequests,
  restoreRoutes,
  server,
  suspendRoute,
} from '../testing/fakeServer';
import { launchWithDraft, openCamera, resumeDraft } from '../testing/scenarios';
import { pressAndroidBack, setConnected } from '../testing/systemEvents';
import { getButton, pressButton } from '../testing/userActions';

const UPLOAD_ROUTE = 'POST /rollcalls/:id/photo';

describe('the first attempt', () => {
  it('does not start before Use', async () => {
    await openCamera();

    await pressButton('Take photo');

    expect(countRequests(UPLOAD_ROUTE)).toBe(0);
  });

  it('starts at Use, before the reading is typed', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Use');

    expect(screen.getByText('Photo uploaded')).toBeOnTheScreen();
    expect([...phone.fileNames]).toEqual([getLatestRollCall().photoKey]);
  });

  it("sends React Native's FormData as multipart parts", async () => {
    await launchWithDraft();

    const formData = await listRequests(UPLOAD_ROUTE)[0].request.formData();
    expect(formData.get('photo').type).toBe('image/jpeg');
    expect(formData.get('photoSource')).toBe('camera');
    expect(formData.get('capturedAt')).toBe(toInstant('08:29'));
  });

  it("corrects the capture time if the phone's clock is wrong", async () => {
    server.clockOffsetMs = 40 * MINUTE_MS;

    await launchWithDraft();

    const formData = await listRequests(UPLOAD_ROUTE)[0].request.formData();
    expect(formData.get('capturedAt')).toBe(toInstant('09:09'));
  });

  it('shows its progress', async () => {
    suspendRoute(UPLOAD_ROUTE);

    await resumeDraft();

    expect(screen.getByText('Uploading photo 50%')).toBeOnTheScreen();
  });

  it('is replaced by the upload of a retake', async () => {
    suspendRoute(UPLOAD_ROUTE);
    await resumeDraft({
      step: 'detector',
      photo: buildDraftPhoto({ fileName: 'first.jpg' }),
    });
    restoreRoutes();

    await pressButton('Retake');
    await pressButton('Take photo');
    await pressButton('Use');

    expect(getLatestRollCall().photoKey).not.toBe('first.jpg');
    expect([...phone.fileNames]).toEqual([getLatestRollCall().photoKey]);
  });
});

describe('retries', () => {
  it('follow after exactly 2, 4, 8, 16 and 32 s', async () => {
    failRoute(UPLOAD_ROUTE, 503);
    await launchWithDraft();

    await advanceSeconds(130);

    const timesMs = listRequests(UPLOAD_ROUTE).map(entry => entry.receivedAtMs);
    const delaysMs = timesMs
      .slice(1)
      .map((timeMs, index) => timeMs - timesMs[index]);
    expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000]);
  });

  it('keep their count across a restart', async () => {
    failRoute(UPLOAD_ROUTE, 503);
    await launchWithDraft();
    await advanceSeconds(7);

    await restartApp();
    await advanceSeconds(70);

    expect(countRequests(UPLOAD_ROUTE)).toBe(6);
  });

  it('are not spent while the phone is offline', async () => {
    failRoute(UPLOAD_ROUTE, 503);
    await launchWithDraft();
    await setConnected(false);
    await advanceSeconds(70);

    await setConnected(true);
    await advanceSeconds(70);

    expect(countRequests(UPLOAD_ROUTE)).toBe(6);
  });

  it('are not spent while the server is unreachable', async () => {
    server.isReachable = false;
    await launchWithDraft();
    await advanceSeconds(70);

    server.isReachable = true;
    await advanceSeconds(10);

    expect(getLatestRollCall().photoKey).toBe('draft-1.jpg');
  });

  it('can be restarted by the driver after the last one', async () => {
    failRoute(UPLOAD_ROUTE, 503);
    await resumeDraft();
    await advanceSeconds(62);
    restoreRoutes();

    await pressButton('Retry upload');

    expect(screen.getByText('Photo uploaded')).toBeOnTheScreen();
  });

  it("stop with the server's reason if it refuses the photo", async () => {
    failRoute(UPLOAD_ROUTE, 400, {
      code: 'validation_failed',
      message: 'The photo is damaged.',
    });
    await resumeDraft();

    await advanceSeconds(5);

    expect(screen.getByText('The photo is damaged.')).toBeOnTheScreen();
    expect(countRequests(UPLOAD_ROUTE)).toBe(1);
  });
});

describe('a photo taken offline', () => {
  beforeEach(async () => {
    await openCamera();
    await setConnected(false);
    await pressButton('Take photo');
    await pressButton('Use');
  });

  it('uploads on reconnect after the driver has gone back to Home', async () => {
    await pressAndroidBack();
    await pressAndroidBack();
    expect(
      screen.getByText('Photo uploads when you reconnect'),
    ).toBeOnTheScreen();

    await setConnected(true);

    expect(countRequests(UPLOAD_ROUTE)).toBe(1);
  });

  it('uploads on reconnect after a restart', async () => {
    await restartApp();

    await setConnected(true);

    expect([...phone.fileNames]).toEqual([getLatestRollCall().photoKey]);
  });

  it('must be retaken if its file is missing', async () => {
    phone.fileNames.clear();

    await setConnected(true);

    expect(getButton('Take photo')).toBeEnabled();
    expect(countRequests(UPLOAD_ROUTE)).toBe(0);
  });
});

it('postpones the upload while the server would refuse the edited note', async () => {
  await launchWithDraft({
    step: 'details',
    form: buildFormValues({ note: 'あ'.repeat(501) }),
  });

  await flushUpdates();

  expect(countRequests('POST /rollcalls')).toBe(0);
});
