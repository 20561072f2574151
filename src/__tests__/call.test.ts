import { screen } from '@testing-library/react-native';

import { dumpStorage, launchSignedIn } from '../testing/appLifecycle';
import { advanceSeconds, flushUpdates } from '../testing/clock';
import {
  API_URL,
  APPROVED_FIELDS,
  buildRollCall,
  IN_SESSION_FIELDS,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import {
  countRequests,
  failRoute,
  publishChange,
  restoreRoutes,
  server,
  updateLatestRollCall,
} from '../testing/fakeServer';
import { launchInCall } from '../testing/scenarios';
import {
  crashWebView,
  postFromVideoPage,
  pressAndroidBack,
  returnFromBackground,
  setConnected,
} from '../testing/systemEvents';
import { getButton, getHeading, pressButton } from '../testing/userActions';

const POLL_INTERVAL_SECONDS = 3;
const PHONE_FALLBACK_TEXT = /the officer may phone you/;

async function updateAndPoll(changes) {
  updateLatestRollCall(changes);
  await advanceSeconds(POLL_INTERVAL_SECONDS);
}

async function connectVideo() {
  await postFromVideoPage({ type: 'ready' });
  await postFromVideoPage({ type: 'state', state: 'connected' });
}

async function crashAndWaitForReload() {
  await crashWebView();
  await advanceSeconds(1);
}

describe('a queued roll call', () => {
  beforeEach(() => launchInCall());

  it('is polled every 3 s', async () => {
    server.requestLog = [];

    await advanceSeconds(3 * POLL_INTERVAL_SECONDS);

    expect(countRequests('GET /rollcalls/:id')).toBe(3);
  });

  it('reaches its verdict by polling alone', async () => {
    await updateAndPoll(IN_SESSION_FIELDS);
    await updateAndPoll(APPROVED_FIELDS);

    expect(getHeading('Approved')).toBeOnTheScreen();
  });

  it('is still polled after a series of 5xx responses', async () => {
    failRoute('GET /rollcalls/:id', 503);
    await advanceSeconds(7);
    restoreRoutes();

    await updateAndPoll(APPROVED_FIELDS);

    expect(getHeading('Approved')).toBeOnTheScreen();
  });

  it('opens the video from Home when the officer joins', async () => {
    await pressAndroidBack();
    await pressButton('Leave');

    await updateAndPoll(IN_SESSION_FIELDS);

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
  });

  it('closes the cancel confirmation when the officer joins', async () => {
    await pressButton('Cancel');

    await updateAndPoll(IN_SESSION_FIELDS);

    expect(screen.queryByText('Cancel this roll call?')).toBeNull();
    expect(getButton('Mute')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the verdict', async () => {
    expect(phone.isKeptAwake).toBe(true);

    await updateAndPoll(IN_SESSION_FIELDS);
    expect(phone.isKeptAwake).toBe(true);

    await updateAndPoll(APPROVED_FIELDS);
    expect(phone.isKeptAwake).toBe(false);
  });
});

it('shows the verdict before the next poll on a change event', async () => {
  server.acceptsSockets = true;
  await launchInCall();

  updateLatestRollCall(APPROVED_FIELDS);
  publishChange('rollCall', 'roll-call-1');
  await flushUpdates();

  expect(getHeading('Approved')).toBeOnTheScreen();
});

it('opens a roll call that was sent from another phone', async () => {
  server.rollCalls = [buildRollCall()];

  await launchSignedIn();

  expect(getHeading('Waiting for officer')).toBeOnTheScreen();
});

it('refuses a video page from a foreign origin', async () => {
  const videoSession = {
    url: `${API_URL}.example.test/video/`,
    token: 'video-token-1',
  };

  await launchInCall({ ...IN_SESSION_FIELDS, videoSession });

  expect(getHeading('佐藤 花子')).toBeOnTheScreen();
  expect(phone.loadedUrls).toEqual([]);
});

describe('a roll call in session', () => {
  beforeEach(() => launchInCall(IN_SESSION_FIELDS));

  it('keeps the WebView URL when a poll returns a new token', async () => {
    await updateAndPoll({
      videoSession: { url: `${API_URL}/video/`, token: 'video-token-2' },
    });

    expect(phone.loadedUrls).toEqual([
      expect.stringContaining(`${API_URL}/video/#token=video-token-1&lang=en`),
    ]);
  });

  it('keeps the video token out of storage', async () => {
    await advanceSeconds(1);

    expect(await dumpStorage()).not.toContain('video-token-1');
  });

  it('keeps the page loaded while the app is in the background', async () => {
    await connectVideo();

    await returnFromBackground();

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
    expect(phone.loadedUrls).toHaveLength(1);
  });

  it('keeps the page loaded during a network change', async () => {
    await connectVideo();

    await setConnected(false);
    await setConnected(true);

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
    expect(phone.loadedUrls).toHaveLength(1);
  });

  it('reloads the page after a WebView crash', async () => {
    await connectVideo();

    await crashAndWaitForReload();

    expect(phone.loadedUrls).toHaveLength(2);
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('reloads a page that never reports ready', async () => {
    await advanceSeconds(22);

    expect(phone.loadedUrls).toHaveLength(2);
  });

  it('reloads only on request after three automatic reloads', async () => {
    for (let crashCount = 0; crashCount < 4; crashCount++) {
      await crashAndWaitForReload();
    }
    expect(phone.loadedUrls).toHaveLength(4);

    await pressButton('Try again');

    expect(phone.loadedUrls).toHaveLength(5);
  });

  it('can be rejoined after another phone has taken the video over', async () => {
    await postFromVideoPage({ type: 'state', state: 'ended' });
    await advanceSeconds(8);

    await pressButton('Try again');

    expect(phone.loadedUrls).toHaveLength(2);
  });

  it('stays muted after a reload', async () => {
    await connectVideo();
    await pressButton('Mute');

    await crashAndWaitForReload();
    await postFromVideoPage({ type: 'ready' });

    expect(phone.webViewMessages).toEqual([
      { type: 'set_muted', isMuted: true },
    ]);
  });

  it('says that the officer may phone if video does not connect', async () => {
    await postFromVideoPage({ type: 'state', state: 'connecting' });
    expect(screen.queryByText(PHONE_FALLBACK_TEXT)).toBeNull();

    await advanceSeconds(10);

    expect(screen.getByText(PHONE_FALLBACK_TEXT)).toBeOnTheScreen();
  });

  it('continues if the driver answers Stay to Android Back', async () => {
    await pressAndroidBack();

    await pressButton('Stay');

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
    expect(phone.loadedUrls).toHaveLength(1);
  });

  it('continues after Android Back is pressed twice', async () => {
    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
  });

  it('can be rejoined from Home after leaving', async () => {
    await pressAndroidBack();
    await pressButton('Leave');
    await advanceSeconds(1);
    expect(phone.webView).toBeNull();

    await pressButton('Back to the call');

    expect(screen.getByLabelText('Video call')).toBeOnTheScreen();
  });

  it('unloads the page at the verdict', async () => {
    await updateAndPoll(APPROVED_FIELDS);

    expect(phone.webView).toBeNull();
  });
});
