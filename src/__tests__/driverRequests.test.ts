import { screen } from '@testing-library/react-native';

import { dropResponse } from '../testing/apiHandlers';
import { launchSignedIn, restartApp } from '../testing/appLifecycle';
import { advanceSeconds } from '../testing/clock';
import { buildDriverRequest, buildTrip, toInstant } from '../testing/factories';
import { getLatestRollCall, server } from '../testing/fakeServer';
import { launchWithDraft } from '../testing/scenarios';
import { pressAndroidBack } from '../testing/systemEvents';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
} from '../testing/userActions';

describe('a return-time change', () => {
  beforeEach(async () => {
    server.trip = buildTrip();
    await launchSignedIn();
    await pressButton('Change return time');
    await enterText('Reason', '渋滞のため');
  });

  it('is not duplicated by Retry after a lost response', async () => {
    dropResponse('POST /requests');
    await pressButton('Send request');
    server.isReachable = true;

    await pressButton('Retry');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(server.driverRequests).toHaveLength(1);
  });

  it('does not send itself after a reconnect', async () => {
    server.isReachable = false;
    await pressButton('Send request');

    server.isReachable = true;
    await advanceSeconds(70);

    expect(server.driverRequests).toEqual([]);
  });

  it('asks before Android Back discards the typed reason', async () => {
    await pressAndroidBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('渋滞のため');
  });

  it("moves Home's expected return as soon as polling shows its acceptance", async () => {
    await pressButton('Send request');
    server.driverRequests[0].status = 'accepted';
    server.trip = buildTrip({ expectedReturnAt: toInstant('18:30') });

    await advanceSeconds(30);

    expect(screen.queryByText('Pending')).toBeNull();
    expect(screen.getByText('18:30')).toBeOnTheScreen();
  });
});

describe('an accepted out-of-hours request', () => {
  function acceptRequest(clockTime, kind = 'other') {
    server.driverRequests = [
      buildDriverRequest({
        status: 'accepted',
        kind,
        requestedTime: toInstant(clockTime),
      }),
    ];
  }

  it('opens its roll call at the agreed time', async () => {
    acceptRequest('08:31');
    await launchSignedIn();
    await advanceSeconds(58);
    expect(getHeading('Not departed')).toBeOnTheScreen();

    await advanceSeconds(2);

    expect(getHeading('Out-of-hours roll call')).toBeOnTheScreen();
  });

  it('opens its roll call by itself only once', async () => {
    acceptRequest('08:00');
    await launchSignedIn();
    await pressButton('Close');

    await restartApp();

    expect(getButton('Start roll call')).toBeOnTheScreen();
  });

  it('is linked to a draft that was started earlier', async () => {
    acceptRequest('08:00', 'departure');
    await launchWithDraft();

    await pressButton('Send');

    expect(getLatestRollCall()).toMatchObject({
      status: 'queued',
      requestId: 'request-1',
    });
  });
});
