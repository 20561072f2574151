import { screen } from '@testing-library/react-native';
import moment from 'moment';

import { launchSignedIn, restartApp } from '../testing/appLifecycle';
import { advanceSeconds } from '../testing/clock';
import {
  buildApprovedRollCall,
  TODAY,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import { listRequests, server, suspendRoute } from '../testing/fakeServer';
import {
  getButton,
  getHeading,
  pressButton,
  pullToRefresh,
  queryButton,
  scrollListTo,
  selectOption,
  selectTab,
} from '../testing/userActions';

/** FlashList's Jest setup gives every list item this height. */
const ITEM_HEIGHT = 100;

function buildRecord(date, overrides) {
  const time = toInstant('08:00', date);
  return buildApprovedRollCall({
    id: `record-${date}`,
    date,
    queuedAt: time,
    decidedAt: time,
    ...overrides,
  });
}

function buildDailyRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) =>
    buildRecord(moment(TODAY).subtract(index, 'days').format('YYYY-MM-DD')),
  );
}

async function openHistory() {
  await launchSignedIn();
  await selectTab('History');
}

async function restartOffline() {
  phone.isConnected = false;
  await restartApp();
}

describe('History', () => {
  it('mounts only the rows near the viewport', async () => {
    server.rollCalls = buildDailyRecords(50);

    await openHistory();

    expect(screen.getAllByText('Approved').length).toBeLessThan(15);
  });

  it('loads the next page at the end of the list', async () => {
    server.rollCalls = [
      ...buildDailyRecords(50),
      buildRecord('2026-11-01', { status: 'rejected' }),
    ];
    await openHistory();

    await scrollListTo(98 * ITEM_HEIGHT);

    expect(getButton(/Rejected/)).toBeOnTheScreen();
  });

  it('jumps to a month without loading the pages before it', async () => {
    server.rollCalls = buildDailyRecords(300);
    await openHistory();
    server.requestLog = [];

    await pressButton('Jump to month');
    await selectOption('June 2026');

    expect(getHeading('Tuesday, June 30')).toBeOnTheScreen();
    expect(listRequests('GET /rollcalls')).toHaveLength(1);
  });

  it('names a selected month that has no records', async () => {
    server.rollCalls = buildDailyRecords(1);
    await openHistory();

    await pressButton('Jump to month');
    await selectOption('June 2026');

    expect(screen.getByText('No roll calls in June 2026.')).toBeOnTheScreen();
  });

  it("shows a manager's confirmation after a pull to refresh", async () => {
    server.rollCalls = [buildRecord(TODAY)];
    await openHistory();
    server.rollCalls = [
      buildRecord(TODAY, { managerConfirmedAt: toInstant('08:30') }),
    ];

    await pullToRefresh();

    expect(screen.getByText('Confirmed by manager')).toBeOnTheScreen();
  });

  it('opens offline although it was never visited', async () => {
    server.rollCalls = buildDailyRecords(4);
    await launchSignedIn();
    await restartOffline();

    await selectTab('History');

    expect(screen.getAllByText('Approved')).toHaveLength(4);
  });
});

describe('a cached record that has expired', () => {
  beforeEach(async () => {
    server.rollCalls = [
      buildRecord(TODAY),
      buildRecord('2026-01-08', {
        status: 'rejected',
        expiresAt: toInstant('08:31'),
      }),
    ];
    await launchSignedIn();
    await pressButton(/Rejected/);
    await advanceSeconds(1);
    jest.setSystemTime(toTimeMs('08:31'));
  });

  it.each(['Home', 'History'])(
    'is hidden from %s while offline',
    async tabName => {
      await restartOffline();

      await selectTab(tabName);

      expect(getButton(/Approved/)).toBeOnTheScreen();
      expect(queryButton(/Rejected/)).toBeNull();
    },
  );

  it('has its photo deleted at the next launch', async () => {
    expect(phone.fileNames.size).toBe(1);

    await restartOffline();

    expect(phone.fileNames.size).toBe(0);
  });
});

describe("a record's photo", () => {
  beforeEach(async () => {
    server.rollCalls = [buildRecord(TODAY)];
    await launchSignedIn();
  });

  it('opens offline from its downloaded file', async () => {
    await pressButton(/Approved/);
    await restartOffline();
    await pressButton(/Approved/);

    await pressButton('Enlarge detector photo');

    expect(screen.getByLabelText('Detector photo').props.source.uri).toMatch(
      /^file:/,
    );
  });

  it('signs the driver out if its download gets a 401', async () => {
    server.token = null;
    suspendRoute('GET /*');

    await pressButton(/Approved/);

    expect(getHeading('Sign in')).toBeOnTheScreen();
  });
});
