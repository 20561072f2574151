import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  dumpStorage,
  launchApp,
  launchSignedIn,
  restartApp,
  storeSignedInState,
  takeConsoleMessages,
} from '../testing/appLifecycle';
import { advanceSeconds } from '../testing/clock';
import {
  buildDraft,
  buildFormValues,
  buildTrip,
  toTimeMs,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import {
  failRoute,
  restoreRoutes,
  server,
  suspendRoute,
} from '../testing/fakeServer';
import { resumeDraft } from '../testing/scenarios';
import {
  returnFromBackground,
  setAppState,
  setConnected,
} from '../testing/systemEvents';
import { getButton, getHeading, pressButton } from '../testing/userActions';

const OFFLINE_BANNER_TEXT = 'Offline. Your entries are saved.';

describe('an unreachable server', () => {
  it('shows the offline banner until it answers again', async () => {
    server.isReachable = false;
    await launchSignedIn();
    await advanceSeconds(20);
    expect(screen.getByText(OFFLINE_BANNER_TEXT)).toBeOnTheScreen();

    server.isReachable = true;
    await advanceSeconds(5);

    expect(screen.queryByText(OFFLINE_BANNER_TEXT)).toBeNull();
    expect(getHeading('Not departed')).toBeOnTheScreen();
  });

  it('is detected by a timeout after 15 s', async () => {
    await resumeDraft();
    suspendRoute('GET /*');
    suspendRoute('POST /*');
    await pressButton('Send');

    await advanceSeconds(15);

    expect(screen.getByText(OFFLINE_BANNER_TEXT)).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });
});

it('offers Try again if the first load fails with a 5xx', async () => {
  failRoute('GET /trips/current', 500);
  await launchSignedIn();
  await advanceSeconds(5);
  restoreRoutes();

  await pressButton('Try again');

  expect(getHeading('Not departed')).toBeOnTheScreen();
});

describe('a return from the background', () => {
  it('refetches the duty status', async () => {
    await launchSignedIn();
    await setAppState('background');
    server.trip = buildTrip();
    jest.setSystemTime(toTimeMs('09:00'));

    await setAppState('active');

    expect(getHeading('On duty')).toBeOnTheScreen();
  });

  it('detects a reconnect that the system did not report', async () => {
    await launchSignedIn();
    await setConnected(false);
    phone.isConnected = true;

    await returnFromBackground();

    expect(screen.queryByText(OFFLINE_BANNER_TEXT)).toBeNull();
  });
});

describe('the stored cache', () => {
  it('shows Home before any response arrives', async () => {
    server.trip = buildTrip();
    await launchSignedIn();
    suspendRoute('GET /*');
    jest.setSystemTime(toTimeMs('12:00'));

    await restartApp();

    expect(getHeading('On duty')).toBeOnTheScreen();
  });

  it('pre-fills the form offline a month after its last refetch failed', async () => {
    await launchSignedIn();
    failRoute('GET /*', 500);
    await advanceSeconds(11);
    await returnFromBackground();
    await advanceSeconds(5);
    phone.isConnected = false;
    jest.setSystemTime(toTimeMs('08:30', '2027-02-08'));

    await restartApp();
    await pressButton('Departure roll call');

    expect(screen.getByLabelText('Start odometer')).toHaveDisplayValue(
      '12,000',
    );
  });

  it('is refetched if it is corrupt', async () => {
    await AsyncStorage.setItem('queryCache', '{"truncated');

    await launchSignedIn();

    expect(getHeading('Not departed')).toBeOnTheScreen();
    expect(takeConsoleMessages().join()).toContain('SyntaxError');
  });
});

describe('the keychain', () => {
  it('is emptied after a reinstall', async () => {
    phone.keychainToken = server.token;

    await launchApp();

    expect(screen.getByLabelText('Company code')).toBeOnTheScreen();
    expect(phone.keychainToken).toBeNull();
  });

  it('leads to Sign in if a phone transfer has lost the token', async () => {
    await storeSignedInState();
    phone.keychainToken = null;

    await launchApp();

    expect(getHeading('Sign in')).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  let storedText;

  beforeEach(async () => {
    await storeSignedInState({
      draft: buildDraft({ form: buildFormValues({ note: '頭痛' }) }),
    });
    storedText = await dumpStorage();
    const getItemSpy = jest
      .spyOn(AsyncStorage, 'getItem')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await launchApp();
    await advanceSeconds(10);
    getItemSpy.mockRestore();
    takeConsoleMessages();
  });

  it('is not overwritten', async () => {
    expect(await dumpStorage()).toBe(storedText);
  });

  it('replaces the splash screen with an error', () => {
    expect(phone.isSplashVisible).toBe(false);
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('opens with the draft once it is readable again', async () => {
    await pressButton('Back to Home');

    expect(getButton('Continue departure roll call')).toBeOnTheScreen();
  });
});

it('leads from a render error back to Home with the draft kept', async () => {
  function ThrowingCameraView() {
    throw new Error('Camera module is missing');
  }
  await storeSignedInState({
    draft: buildDraft({ step: 'detector', photo: null }),
  });
  await launchApp({ CameraView: ThrowingCameraView });
  await pressButton('Continue departure roll call');
  expect(takeConsoleMessages().join()).toContain('Camera module is missing');

  await pressButton('Back to Home');

  expect(getButton('Continue departure roll call')).toBeOnTheScreen();
});
