import { test } from './fixtures';

test('departure form', async ({ app, phone, page, company, captureScreen }) => {
  const { common, fields, vehiclePicker, waypoints } = app.texts;
  await company.addReturnedTrip({ daysAgo: 1, distanceKm: 86 });
  await phone.launchSignedIn();
  await app.openRollCall('departure');
  await captureScreen('form-1-departure');

  await app.pressButton(new RegExp(fields.vehicle));
  await captureScreen('form-2-vehicle-picker');
  await app.getField(vehiclePicker.search).fill('9999');
  await captureScreen('form-3-vehicle-no-match');
  await app.pressDialogButton(common.close);

  await app.pressButton(new RegExp(fields.departedAt));
  await captureScreen('form-4-time-picker');
  await app.pressDialogButton(common.done);

  await app.pressButton(/Tsurumi/);
  await app.pressButton(waypoints.add);
  await captureScreen('form-5-waypoint');
  await app.pressDialogButton('Tsurumi');

  await app.getField(fields.startOdometerKm).fill('12,15');
  await app.pressButton(common.next);
  await captureScreen('form-6-validation');

  await app.submitDetails({ startOdometerKm: 120_000 });
  await page.getByRole('dialog').waitFor();
  await captureScreen('form-7-unusual-odometer');
});

test('return form', async ({ app, phone, company, captureScreen }) => {
  const { fields, form } = app.texts;
  await company.addOnDutyTrip();
  await phone.advanceTime({ minutes: 13 * 60 });
  await phone.launchSignedIn();
  await app.openRollCall('return');
  await app.getField(fields.endOdometerKm).fill('12150');
  await captureScreen('return-1-form');

  await app.submitDetails({ endOdometerKm: 11_900 });
  await captureScreen('return-2-validation');

  await app.submitDetails({ endOdometerKm: 15_000 });
  await captureScreen('return-3-long-distance');

  await app.pressDialogButton(form.confirmEntry);
  await app.getHeading(form.lateReturnTitle).waitFor();
  await captureScreen('return-4-late');
});
