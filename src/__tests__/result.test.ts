import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { restartApp } from '../testing/appLifecycle';
import { advanceSeconds } from '../testing/clock';
import { APPROVED_FIELDS } from '../testing/factories';
import { phone } from '../testing/fakePhone';
import {
  countRequests,
  server,
  suspendRoute,
  updateLatestRollCall,
} from '../testing/fakeServer';
import { launchInCall } from '../testing/scenarios';
import { pressAndroidBack, setConnected } from '../testing/systemEvents';
import { getButton, getHeading, pressButton } from '../testing/userActions';

describe('a result', () => {
  it.each([
    ['approved', 'success'],
    ['rejected', 'error'],
    ['redo', 'warning'],
  ])('of %s plays the haptic effect %s', async (status, expectedEffect) => {
    await launchInCall({ ...APPROVED_FIELDS, status });

    expect(phone.hapticEffects).toEqual([expectedEffect]);
  });

  it('is announced to the screen reader', async () => {
    await launchInCall(APPROVED_FIELDS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Approved'),
    );
  });

  it('ends the polling', async () => {
    await launchInCall(APPROVED_FIELDS);
    server.requestLog = [];

    await advanceSeconds(10);

    expect(countRequests('GET /rollcalls/:id')).toBe(0);
  });

  it('is shown again after a restart until it is dismissed', async () => {
    await launchInCall(APPROVED_FIELDS);

    await restartApp();

    expect(getHeading('Approved')).toBeOnTheScreen();
  });

  it('stays dismissed although the cache still lists its roll call as active', async () => {
    await launchInCall();
    suspendRoute('GET /trips/current');
    updateLatestRollCall({ ...APPROVED_FIELDS, status: 'rejected' });
    await advanceSeconds(3);
    await pressAndroidBack();

    await setConnected(false);
    await restartApp();

    expect(getButton('Departure roll call')).toBeOnTheScreen();
  });
});

describe.each([
  ['Redo roll call', { ...APPROVED_FIELDS, status: 'redo' }],
  ['Try again', { status: 'cancelled', cancelReason: 'queue_timeout' }],
])('%s', (buttonName, resultFields) => {
  beforeEach(async () => {
    await launchInCall({ ...resultFields, startOdometerKm: 12_345.6 });
    await pressButton(buttonName);
  });

  it('requires a new measurement', () => {
    expect(getButton('Take photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Detector reading')).toHaveDisplayValue('');
  });

  it("keeps the form's entries", async () => {
    await pressAndroidBack();

    expect(screen.getByLabelText('Start odometer')).toHaveDisplayValue(
      '12,345.6',
    );
  });
});
