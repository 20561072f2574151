import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import {
  dumpStorage,
  launchApp,
  launchSignedIn,
  restartApp,
} from '../testing/appLifecycle';
import { advanceSeconds, flushUpdates } from '../testing/clock';
import {
  buildApprovedRollCall,
  buildDriver,
  buildFormValues,
  buildTrip,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import {
  failRoute,
  listRequests,
  overrideRoute,
  restoreRoutes,
  server,
  suspendRoute,
} from '../testing/fakeServer';
import { launchWithDraft, resumeDraft } from '../testing/scenarios';
import { setConnected } from '../testing/systemEvents';
import {
  enterSignInCode,
  enterText,
  getButton,
  getHeading,
  pressButton,
  selectTab,
  signIn,
  signOut,
} from '../testing/userActions';

const OTHER_DRIVER = buildDriver({
  id: 'driver-2',
  email: 'jiro@example.com',
  displayName: '鈴木 次郎',
});

async function enterCompanyCode(companyCode = 'MINATO24') {
  await enterText('Company code', companyCode);
  await pressButton('Next');
}

async function signInAsOtherDriver() {
  server.driver = OTHER_DRIVER;
  server.rollCalls = [];
  await signIn(OTHER_DRIVER.email);
}

describe('sign-in', () => {
  beforeEach(() => launchApp());

  it('sends full-width input in its normalized form', async () => {
    await enterCompanyCode('ｍｉｎａｔｏ２４ ');
    await enterText('Work e-mail', 'Ｔａｒｏ＠Example.com ');
    await pressButton('Send code');
    await enterSignInCode('０１２ ３４５');

    const [{ request }] = listRequests('POST /auth/verify');
    expect(await request.json()).toEqual({
      companyCode: 'MINATO24',
      email: 'taro@example.com',
      signInCode: '012345',
    });
  });

  it('stores the token only in the keychain', async () => {
    await enterCompanyCode();

    await signIn('taro@example.com');
    await advanceSeconds(1);

    expect(phone.keychainToken).toBe(server.token);
    expect(await dumpStorage()).not.toContain(server.token);
  });

  it('resumes at the code field if the app was terminated meanwhile', async () => {
    await enterCompanyCode();
    await enterText('Work e-mail', 'taro@example.com');
    await pressButton('Send code');

    await restartApp();
    await enterSignInCode('012345');

    expect(getHeading('Not departed')).toBeOnTheScreen();
  });

  it('keeps the typed address when the server cannot send mail', async () => {
    failRoute('POST /auth/email-code', 503, {
      code: 'mail_unavailable',
      message: 'The e-mail could not be sent.',
    });
    await enterCompanyCode();
    await enterText('Work e-mail', 'k.sato@example.com');
    await pressButton('Send code');
    expect(screen.getByText('The e-mail could not be sent.')).toBeOnTheScreen();

    restoreRoutes();
    await pressButton('Retry');

    expect(screen.getByText('k.sato@example.com')).toBeOnTheScreen();
  });

  it('says how long to wait after a 429', async () => {
    failRoute('POST /auth/company-code', 429, {
      code: 'rate_limited',
      message: 'Try again in 5 minutes.',
    });

    await enterCompanyCode();

    expect(screen.getByText('Try again in 5 minutes.')).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    await resumeDraft();
    server.token = null;
    await pressButton('Send');
  });

  it('signs the driver out', () => {
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
    expect(phone.keychainToken).toBeNull();
  });

  it('keeps the draft with its photo for the same driver', async () => {
    server.rollCalls = [];
    await restartApp();
    await signIn('taro@example.com');

    await pressButton('Continue departure roll call');
    await pressButton('Send');

    expect(getHeading('Waiting for officer')).toBeOnTheScreen();
  });

  it('drops the draft with its photo if another driver signs in', async () => {
    await signInAsOtherDriver();

    expect(getButton('Departure roll call')).toBeOnTheScreen();
    expect([...phone.fileNames]).toEqual([]);
  });
});

describe('Sign out', () => {
  it('warns about an unsent draft', async () => {
    await launchWithDraft();
    await selectTab('Settings');

    await pressButton('Sign out');

    expect(
      screen.getByText(/unsent roll call will be deleted/),
    ).toBeOnTheScreen();
  });

  it("leaves none of the driver's data in storage", async () => {
    const driverValues = [
      'driver-1',
      'taro@example.com',
      '山田',
      '品川',
      'roll-call-1',
      'record-1',
      '頭痛',
    ];
    async function listStoredValues() {
      await advanceSeconds(1);
      const storedText = await dumpStorage();
      return driverValues.filter(value => storedText.includes(value));
    }
    server.rollCalls = [buildApprovedRollCall({ id: 'record-1' })];
    await launchWithDraft({ form: buildFormValues({ note: '頭痛' }) });
    expect(await listStoredValues()).toEqual(driverValues);

    await signOut();

    expect(await listStoredValues()).toEqual([]);
  });

  it('deletes every photo file', async () => {
    server.rollCalls = [buildApprovedRollCall({ id: 'record-1' })];
    await launchWithDraft();
    await pressButton(/Approved/);
    await pressButton('Back');
    expect(phone.fileNames.size).toBe(2);

    await signOut();

    expect([...phone.fileNames]).toEqual([]);
  });

  it('cancels the reminders', async () => {
    server.trip = buildTrip();
    await launchSignedIn();
    expect(phone.scheduledNotifications).toHaveLength(2);

    await signOut();

    expect(phone.scheduledNotifications).toEqual([]);
  });

  it('revokes the token', async () => {
    await launchSignedIn();

    await signOut();

    expect(server.token).toBeNull();
  });

  it('closes the event socket', async () => {
    server.acceptsSockets = true;
    await launchSignedIn();
    expect(server.sockets.size).toBe(1);

    await signOut();

    expect(server.sockets.size).toBe(0);
  });

  it('empties the keychain even while offline', async () => {
    await launchSignedIn();
    await setConnected(false);

    await signOut();

    expect(phone.keychainToken).toBeNull();
  });

  it('keeps the company code', async () => {
    await launchSignedIn();
    await signOut();

    await restartApp();

    expect(screen.getByText('港設備株式会社')).toBeOnTheScreen();
  });
});

it('removes the company code on Leave company', async () => {
  await launchSignedIn();
  await selectTab('Settings');

  await pressButton('Leave company');
  await pressButton('Leave company');
  await advanceSeconds(1);

  expect(screen.getByLabelText('Company code')).toHaveDisplayValue('');
  expect(await dumpStorage()).not.toContain('MINATO24');
});

describe("a late response to the previous driver's request", () => {
  /** Returns the function that delivers `response` to a write that was sent before the sign-out. */
  async function signOutDuringRequest(response) {
    server.driver = buildDriver({ locale: 'ja' });
    overrideRoute('PUT /me', () => response);
    const deliverResponse = suspendRoute('PUT /me');
    await launchSignedIn();
    expect(listRequests('PUT /me')).toHaveLength(1);
    await signOut();
    restoreRoutes();
    return deliverResponse;
  }

  it('is not stored', async () => {
    const deliverResponse = await signOutDuringRequest(
      HttpResponse.json(buildDriver()),
    );

    deliverResponse();
    await advanceSeconds(1);

    expect(await dumpStorage()).not.toContain('山田');
  });

  it.each([200, 401])(
    'with status %i does not affect the next driver',
    async status => {
      const deliverResponse = await signOutDuringRequest(
        HttpResponse.json(buildDriver(), { status }),
      );
      await signInAsOtherDriver();

      deliverResponse();
      await flushUpdates();

      expect(screen.getByText('鈴木 次郎')).toBeOnTheScreen();
    },
  );
});
