import { screen } from '@testing-library/react-native';

import { launchSignedIn } from '../testing/appLifecycle';
import {
  buildDriverRequest,
  buildFormValues,
  buildTrip,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import {
  countRequests,
  getLatestRollCall,
  server,
} from '../testing/fakeServer';
import {
  launchInCall,
  launchWithDraft,
  resumeDraft,
} from '../testing/scenarios';
import {
  answerHealthCheck,
  getHeading,
  pressButton,
} from '../testing/userActions';

const YESTERDAY = '2027-01-07';

function expectUnansweredHealthCheck() {
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(6);
}

it("asks for the time of yesterday's unsent return", async () => {
  server.trip = buildTrip({
    departedAt: toInstant('08:00', YESTERDAY),
    expectedReturnAt: toInstant('17:30', YESTERDAY),
  });
  await resumeDraft({
    kind: 'return',
    tripId: server.trip.id,
    healthAnsweredAtMs: toTimeMs('17:30', YESTERDAY),
  });

  await answerHealthCheck();
  await pressButton('Next');

  expect(getHeading('Did you return just now?')).toBeOnTheScreen();
});

describe('Send over 2 h after the health check', () => {
  beforeEach(async () => {
    await resumeDraft({ form: buildFormValues({ note: '頭痛' }) });
    jest.setSystemTime(toTimeMs('10:31'));
    await pressButton('Send');
  });

  it('leads back to the health check', () => {
    expect(screen.getAllByText('Choose Yes or No.')).toHaveLength(3);
    expect(countRequests('POST /rollcalls/:id/queue')).toBe(0);
  });

  it('queues the other entries once it is answered again', async () => {
    await answerHealthCheck();
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Send');

    expect(getLatestRollCall()).toMatchObject({
      status: 'queued',
      note: '頭痛',
    });
  });
});

it('expires the health answers that were entered in a new form', async () => {
  await launchSignedIn();
  await pressButton('Departure roll call');
  await answerHealthCheck();
  await pressButton('Close');
  jest.setSystemTime(toTimeMs('10:31'));

  await pressButton('Continue departure roll call');

  expectUnansweredHealthCheck();
});

it("does not copy yesterday's health answers on Try again", async () => {
  await launchInCall({
    status: 'cancelled',
    cancelReason: 'queue_timeout',
    queuedAt: toInstant('22:00', YESTERDAY),
  });

  await pressButton('Try again');

  expectUnansweredHealthCheck();
});

it('sends a departure without the request whose window has ended meanwhile', async () => {
  server.driverRequests = [
    buildDriverRequest({
      status: 'accepted',
      requestedTime: toInstant('06:35'),
    }),
  ];
  await launchWithDraft();
  jest.setSystemTime(toTimeMs('08:36'));

  await pressButton('Send');

  expect(getLatestRollCall()).toMatchObject({
    status: 'queued',
    requestId: null,
  });
});
