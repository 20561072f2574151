import { screen } from '@testing-library/react-native';

import { launchSignedIn, restartApp } from '../testing/appLifecycle';
import { advanceSeconds, flushUpdates } from '../testing/clock';
import {
  APPROVED_FIELDS,
  buildApprovedRollCall,
  buildDriverRequest,
  buildTrip,
  buildVehicle,
  IN_SESSION_FIELDS,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import {
  countRequests,
  publishChange,
  server,
  suspendRoute,
  updateLatestRollCall,
} from '../testing/fakeServer';
import { launchInCall, resumeDraft } from '../testing/scenarios';
import {
  getHeading,
  pressButton,
  queryButton,
  selectTab,
} from '../testing/userActions';

function listRequestedPaths() {
  return server.requestLog
    .map(({ request }) => new URL(request.url).pathname)
    .sort();
}

/** The verdict is the last response that arrives. */
async function approveBeforeSignalLoss(changes) {
  suspendRoute('GET /trips/*');
  suspendRoute('GET /vehicles');
  suspendRoute('GET /requests');
  suspendRoute('GET /rollcalls');
  updateLatestRollCall({ ...APPROVED_FIELDS, ...changes });
  publishChange('rollCall', 'roll-call-1');
  await flushUpdates();
}

beforeEach(() => {
  server.acceptsSockets = true;
});

describe('an approved departure', () => {
  beforeEach(async () => {
    await launchInCall();
    await approveBeforeSignalLoss();
  });

  it('shows On duty without a further response', async () => {
    await pressButton('Done');

    expect(getHeading('On duty')).toBeOnTheScreen();
  });

  it('is shown after an offline restart', async () => {
    await advanceSeconds(1);
    phone.isConnected = false;

    await restartApp();

    expect(getHeading('Approved')).toBeOnTheScreen();
  });
});

it("suggests an approved return's odometer without a further response", async () => {
  server.trip = buildTrip();
  await launchInCall({
    kind: 'return',
    returnedAt: toInstant('08:30'),
    endOdometerKm: 12_150,
  });
  await approveBeforeSignalLoss({ distanceKm: 150 });

  await pressButton('Done');
  await pressButton('Departure roll call');

  expect(screen.getByLabelText('Start odometer')).toHaveDisplayValue('12,150');
});

it('completes an out-of-hours request without a further response', async () => {
  server.driverRequests = [
    buildDriverRequest({
      status: 'accepted',
      kind: 'other',
      requestedTime: toInstant('08:00'),
    }),
  ];
  await launchInCall({ kind: 'out_of_hours', requestId: 'request-1' });
  await approveBeforeSignalLoss();

  await pressButton('Done');

  expect(getHeading('Not departed')).toBeOnTheScreen();
  expect(queryButton('Start roll call')).toBeNull();
});

describe('HTTP requests', () => {
  it('load only the vehicles for a new departure', async () => {
    await launchSignedIn();
    server.vehicles = [buildVehicle({ lastOdometerKm: 12_080 })];
    jest.setSystemTime(toTimeMs('08:31'));
    server.requestLog = [];

    await pressButton('Departure roll call');

    expect(listRequestedPaths()).toEqual(['/vehicles']);
    expect(screen.getByLabelText('Start odometer')).toHaveDisplayValue(
      '12,080',
    );
  });

  it('load nothing between the steps of a draft', async () => {
    await resumeDraft({ step: 'details' });
    jest.setSystemTime(toTimeMs('08:31'));
    server.requestLog = [];

    await pressButton('Next');
    await pressButton('Next');

    expect(listRequestedPaths()).toEqual([]);
  });

  it('load only the roll call when the officer joins', async () => {
    await launchInCall();
    server.requestLog = [];

    updateLatestRollCall(IN_SESSION_FIELDS);
    publishChange('rollCall', 'roll-call-1');
    await flushUpdates();

    expect(listRequestedPaths()).toEqual(['/rollcalls/roll-call-1']);
  });

  it('load the duty status once for the events of a verdict', async () => {
    await launchInCall();
    server.requestLog = [];
    const deliverVerdict = suspendRoute('GET /rollcalls/:id');

    updateLatestRollCall(APPROVED_FIELDS);
    publishChange('rollCall', 'roll-call-1');
    publishChange('trip', 'trip-1');
    await flushUpdates();
    deliverVerdict();
    await flushUpdates();

    expect(countRequests('GET /trips/current')).toBe(1);
  });

  it('do not load History again on the way back from a record', async () => {
    server.rollCalls = [buildApprovedRollCall()];
    await launchSignedIn();
    await selectTab('History');
    await pressButton(/Approved/);
    jest.setSystemTime(toTimeMs('08:31'));
    server.requestLog = [];

    await pressButton('Back');

    expect(listRequestedPaths()).toEqual([]);
  });
});
