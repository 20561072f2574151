import { fireEvent, screen } from '@testing-library/react-native';

import { dropResponse } from '../testing/apiHandlers';
import { launchApp, restartApp, terminateApp } from '../testing/appLifecycle';
import { advanceSeconds, flushUpdates } from '../testing/clock';
import {
  APPROVED_FIELDS,
  buildFormValues,
  toInstant,
  toTimeMs,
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
  updateLatestRollCall,
} from '../testing/fakeServer';
import { resumeDraft } from '../testing/scenarios';
import { pressAndroidBack, setConnected } from '../testing/systemEvents';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '../testing/userActions';

const QUEUE_ROUTE = 'POST /rollcalls/:id/queue';
const UPLOAD_ROUTE = 'POST /rollcalls/:id/photo';

describe('Send', () => {
  it('queues once on a double tap', async () => {
    await resumeDraft();
    const sendButton = getButton('Send');

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await flushUpdates();

    expect(countRequests(QUEUE_ROUTE)).toBe(1);
  });

  it('queues the reading that was corrected after the upload', async () => {
    await resumeDraft({ step: 'detector' });
    await enterText('Detector reading', '０。１５');
    await pressButton('Next');

    await pressButton('Send');

    expect(getLatestRollCall()).toMatchObject({
      status: 'queued',
      readingMgL: 0.15,
    });
  });

  it('names the entries and photo that the server must have stored', async () => {
    await resumeDraft({ readingText: '0.15' });

    await pressButton('Send');

    const savedDraft = await listRequests('POST /rollcalls')
      .at(-1)
      .request.json();
    const [{ request }] = listRequests(QUEUE_ROUTE);
    expect(await request.json()).toEqual({
      draft: savedDraft,
      photoKey: 'draft-1.jpg',
    });
  });

  it('queues only after a running upload has finished', async () => {
    const resumeUpload = suspendRoute(UPLOAD_ROUTE);
    await resumeDraft();
    await pressButton('Send');
    expect(countRequests(QUEUE_ROUTE)).toBe(0);

    resumeUpload();
    await flushUpdates();

    expect(getHeading('Waiting for officer')).toBeOnTheScreen();
  });

  it('is withdrawn by going back during the upload', async () => {
    const resumeUpload = suspendRoute(UPLOAD_ROUTE);
    await resumeDraft();
    await pressButton('Send');

    await pressAndroidBack();
    resumeUpload();
    await flushUpdates();

    expect(countRequests(QUEUE_ROUTE)).toBe(0);
  });

  it('uploads the photo again if the server has purged the draft', async () => {
    await resumeDraft();
    server.rollCalls = [];

    await pressButton('Send');

    expect(getLatestRollCall()).toMatchObject({
      status: 'queued',
      photoKey: 'draft-1.jpg',
    });
  });

  it("deletes the draft's photo from the phone", async () => {
    await resumeDraft();

    await pressButton('Send');

    expect([...phone.fileNames]).toEqual([]);
  });

  it('leaves no form for Android Back to return to', async () => {
    await resumeDraft();
    await pressButton('Send');

    await pressAndroidBack();
    await pressButton('Leave');

    expect(getButton('Back to the call')).toBeOnTheScreen();
  });

  it('leads to the field whose time has passed meanwhile', async () => {
    await resumeDraft({
      form: buildFormValues({ expectedReturnAt: toInstant('08:45') }),
    });
    jest.setSystemTime(toTimeMs('08:50'));

    await pressButton('Send');

    expect(
      screen.getByText('Choose a time later than your departure.'),
    ).toBeOnTheScreen();
    expect(countRequests(QUEUE_ROUTE)).toBe(0);
  });
});

describe('an error response to Send', () => {
  beforeEach(() => resumeDraft());

  it("shows a 400's message beside its field", async () => {
    failRoute(QUEUE_ROUTE, 400, {
      code: 'validation_failed',
      message: 'Check your entries.',
      fieldErrors: { vehicleId: 'This vehicle is no longer in use.' },
    });

    await pressButton('Send');

    expect(
      screen.getByRole('alert', { name: /no longer in use/ }),
    ).toBeOnTheScreen();
    expect(getButton(/^Vehicle/)).toBeOnTheScreen();
  });

  it.each([
    [409, 'roll_call_already_active', 'Another roll call is in progress.'],
    [429, 'rate_limited', 'Try again in 30 seconds.'],
  ])("shows a %i's message without Retry", async (status, code, message) => {
    failRoute(QUEUE_ROUTE, status, { code, message });

    await pressButton('Send');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeNull();
  });

  it('offers Retry in a toast after a 5xx', async () => {
    failRoute(QUEUE_ROUTE, 502);
    await pressButton('Send');
    restoreRoutes();

    await pressButton('Retry');

    expect(getHeading('Waiting for officer')).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    failRoute(QUEUE_ROUTE, 500);
    await pressButton('Send');

    await restartApp();
    await pressButton('Continue departure roll call');

    expect(getButton('Send')).toBeEnabled();
  });
});

describe('a lost queue response', () => {
  beforeEach(async () => {
    await resumeDraft();
    dropResponse(QUEUE_ROUTE);
    await pressButton('Send');
  });

  it('leads to the call once the server is reachable, without a second request', async () => {
    server.isReachable = true;
    await advanceSeconds(3);

    expect(getHeading('Waiting for officer')).toBeOnTheScreen();
    expect(countRequests(QUEUE_ROUTE)).toBe(1);
  });

  it('does not duplicate the roll call on Retry', async () => {
    server.isReachable = true;

    await pressButton('Retry');

    expect(getHeading('Waiting for officer')).toBeOnTheScreen();
    expect(server.rollCalls).toHaveLength(1);
  });

  it('leads to the call after a restart', async () => {
    await terminateApp();
    server.isReachable = true;

    await launchApp();

    expect(getHeading('Waiting for officer')).toBeOnTheScreen();
  });

  it('leads to the verdict that was given before the restart', async () => {
    await terminateApp();
    server.isReachable = true;
    updateLatestRollCall(APPROVED_FIELDS);

    await launchApp();

    expect(getHeading('Approved')).toBeOnTheScreen();
  });
});

describe('a reconnect queues nothing', () => {
  it('after a Send that did not reach the server', async () => {
    await resumeDraft();
    server.isReachable = false;
    await pressButton('Send');

    server.isReachable = true;
    await advanceSeconds(70);

    expect(getLatestRollCall().status).toBe('draft');
  });

  it('after a Send that was waiting for the upload', async () => {
    suspendRoute(UPLOAD_ROUTE);
    await resumeDraft();
    await pressButton('Send');
    await setConnected(false);
    restoreRoutes();

    await setConnected(true);
    await advanceSeconds(70);

    expect(getLatestRollCall()).toMatchObject({
      status: 'draft',
      photoKey: 'draft-1.jpg',
    });
  });

  it('after a failed Send and a restart', async () => {
    await resumeDraft();
    failRoute(QUEUE_ROUTE, 503);
    await pressButton('Send');
    await setConnected(false);
    restoreRoutes();

    await restartApp();
    await setConnected(true);
    await advanceSeconds(70);

    expect(getLatestRollCall().status).toBe('draft');
  });
});
