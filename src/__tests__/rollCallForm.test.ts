import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { launchSignedIn, restartApp } from '../testing/appLifecycle';
import {
  buildFormValues,
  buildTrip,
  buildVehicle,
  toInstant,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import { getLatestRollCall, server } from '../testing/fakeServer';
import { resumeDraft } from '../testing/scenarios';
import {
  answerHealthCheck,
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
  searchVehicles,
  selectVehicle,
} from '../testing/userActions';

const NOTE_LABEL = 'Note for the officer (optional)';

async function openNewDeparture() {
  await launchSignedIn();
  await pressButton('Departure roll call');
}

function openDepartureForm(formValues) {
  return resumeDraft({ step: 'details', form: buildFormValues(formValues) });
}

function openReturnForm(formValues, tripFields) {
  server.trip = buildTrip(tripFields);
  return resumeDraft({
    kind: 'return',
    tripId: server.trip.id,
    step: 'details',
    form: buildFormValues(formValues),
  });
}

async function sendForm() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Send');
}

describe('a new departure', () => {
  it('requires each health answer', async () => {
    await openNewDeparture();

    await pressButton('Next');

    expect(screen.getAllByText('Choose Yes or No.')).toHaveLength(3);
  });

  it('keeps its entries across a restart', async () => {
    await openNewDeparture();
    await answerHealthCheck();
    await enterText(NOTE_LABEL, '頭痛');

    await restartApp();
    await pressButton('Continue departure roll call');

    expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(3);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('頭痛');
  });

  it('suggests the odometer of a vehicle that was found by search', async () => {
    server.vehicles.push(
      buildVehicle({
        id: 'vehicle-2',
        plateNumber: '品川 500 あ 56-78',
        lastOdometerKm: 48_210,
      }),
    );
    await openNewDeparture();

    await pressButton(/^Vehicle/);
    await searchVehicles('５６ー７８');
    await selectVehicle(/品川/);

    expect(screen.getByLabelText('Start odometer')).toHaveDisplayValue(
      '48,210',
    );
  });
});

it('resumes a draft at the field whose time is no longer valid', async () => {
  await resumeDraft({
    step: 'call',
    form: buildFormValues({ expectedReturnAt: toInstant('08:00') }),
  });

  expect(
    screen.getByText('Choose a time later than your departure.'),
  ).toBeOnTheScreen();
});

it('offers the vehicles in a sheet while VoiceOver is on', async () => {
  await openNewDeparture();
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);

  await pressButton(/^Vehicle/);

  expect(
    screen.getByRole('radio', { name: buildVehicle().plateNumber }),
  ).toBeOnTheScreen();
});

it('keeps a typed note when the text size changes', async () => {
  await openNewDeparture();
  await enterText(NOTE_LABEL, 'Flat tire');

  await act(async () =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }),
  );

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveProp(
    'defaultValue',
    'Flat tire',
  );
});

it('offers no eleventh waypoint', async () => {
  await openDepartureForm({ waypoints: Array.from('123456789') });
  await pressButton('Add waypoint');
  await enterText('Waypoint name', '大井埠頭');

  await pressButton('Add');

  expect(getButton('Remove 大井埠頭')).toBeOnTheScreen();
  expect(queryButton('Add waypoint')).toBeNull();
});

it('sends free text without normalizing it', async () => {
  const note = '=1+1 <b> "ＡＢＣ" ｶﾅ {{name}} 🚚';
  await openDepartureForm();
  await enterText(NOTE_LABEL, note);

  await sendForm();

  expect(getLatestRollCall().note).toBe(note);
});

describe('Japanese text composition', () => {
  async function expectUncontrolledInput(label) {
    await enterText(label, 'しながわ');
    const { value, maxLength, defaultValue } =
      screen.getByLabelText(label).props;
    expect({ value, maxLength, defaultValue }).toEqual({ defaultValue: '' });
  }

  it('is not interrupted in the note', async () => {
    await openNewDeparture();

    await expectUncontrolledInput(NOTE_LABEL);
  });

  it('is not interrupted in a waypoint name', async () => {
    await openNewDeparture();
    await pressButton('Add waypoint');

    await expectUncontrolledInput('Waypoint name');
  });

  it("is not interrupted in a request's reason", async () => {
    await launchSignedIn();
    await pressButton('Request out-of-hours');

    await expectUncontrolledInput('Reason');
  });
});

describe('the date-time picker', () => {
  it("applies the Android dialog's time without its seconds", async () => {
    await openDepartureForm();
    phone.pickerResult = new Date(toInstant('19:45:37'));

    await pressButton(/^Expected return/);
    await sendForm();

    expect(getLatestRollCall().expectedReturnAt).toBe(toInstant('19:45'));
  });

  it('opens the Android dialog once, at the current value', async () => {
    await openDepartureForm();
    phone.pickerResult = new Date(toInstant('19:45'));

    await pressButton(/^Expected return/);

    expect(phone.openedPickerDialogs).toMatchObject([
      { mode: 'datetime', value: new Date(toInstant('17:30')) },
    ]);
  });

  it('keeps "Now" when the Android dialog is dismissed', async () => {
    await openDepartureForm();

    await pressButton(/^Departure time/);

    expect(screen.getByText('Now, 08:30')).toBeOnTheScreen();
  });

  it('has its result validated at once', async () => {
    await openReturnForm();
    phone.pickerResult = new Date(toInstant('09:00'));

    await pressButton(/^Return time/);

    expect(
      screen.getByText("Choose a time that isn't in the future."),
    ).toBeOnTheScreen();
  });

  it("applies the iOS wheel's time on Done", async () => {
    phone.pickerPresentation = 'inline';
    phone.pickerResult = new Date(toInstant('19:45'));
    await openDepartureForm();
    await pressButton(/^Expected return/);
    await pressButton('Picker wheel');

    await pressButton('Done');

    expect(screen.getByText('Today, 19:45')).toBeOnTheScreen();
  });
});

describe('an unusual entry', () => {
  it.each(['11,999', '14,001'])(
    "such as the start odometer %s after the vehicle's 12,000 needs confirmation",
    async odometerText => {
      await openDepartureForm({ odometerText });

      await pressButton('Next');

      expect(getHeading(`Is ${odometerText} km right?`)).toBeOnTheScreen();
    },
  );

  it('such as a distance over 2,000 km is accepted once confirmed', async () => {
    await openReturnForm({ odometerText: '14,001' });
    await pressButton('Next');
    expect(getHeading('Did you drive 2,001 km?')).toBeOnTheScreen();

    await pressButton("Yes, that's right");

    expect(getHeading('Detector photo')).toBeOnTheScreen();
  });

  it('stays in the form when the driver chooses to correct it', async () => {
    await openReturnForm({ odometerText: '121,500' });
    await pressButton('Next');

    await pressButton('Correct it');

    expect(screen.getByLabelText('End odometer')).toHaveDisplayValue('121,500');
  });
});

describe('a return over 2 h overdue', () => {
  const OVERDUE_TRIP_FIELDS = { expectedReturnAt: toInstant('06:29') };

  it('needs confirmation if its time is "Now"', async () => {
    await openReturnForm({}, OVERDUE_TRIP_FIELDS);

    await pressButton('Next');

    expect(getHeading('Did you return just now?')).toBeOnTheScreen();
  });

  it('needs no confirmation if the driver has entered its time', async () => {
    await openReturnForm(
      { returnedAt: toInstant('06:45') },
      OVERDUE_TRIP_FIELDS,
    );

    await pressButton('Next');

    expect(getHeading('Detector photo')).toBeOnTheScreen();
  });
});
