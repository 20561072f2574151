import { test } from './fixtures';

test('Settings', async ({ app, phone, page, captureScreen }) => {
  const { common, fields, settings } = app.texts;
  await phone.launchSignedIn();
  await app.openTab('Settings');
  await app.getText(fields.vehicle).waitFor();
  await captureScreen('settings-1');

  for (const name of ['language', 'appearance'] as const) {
    await app.pressButton(new RegExp(settings[name]));
    await captureScreen(`settings-2-${name}`);
    await page.getByRole('radio', { checked: true }).click();
  }

  await phone.updateSettings({ notifications: 'blocked' });
  await app.pressButton(settings.signOut.label);
  await captureScreen('settings-3-sign-out');
  await app.pressDialogButton(common.cancel);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('settings-4-notifications-denied');

  await app.pressButton(settings.leaveCompany.label);
  await captureScreen('settings-5-leave-company');
});

test('default waypoints', async ({ app, phone, captureScreen }) => {
  const { common, fields, waypoints } = app.texts;
  await phone.launchSignedIn();
  await app.openTab('Settings');
  await app.pressButton(new RegExp(fields.waypoints));
  await captureScreen('settings-6-waypoints');

  await app.pressButton(waypoints.edit.replace('{{waypoint}}', 'Tsurumi'));
  await captureScreen('settings-7-edit-waypoint');
  await app.pressDialogButton(common.save);

  for (const waypoint of ['Kawasaki', 'Tsurumi']) {
    await app.pressButton(waypoints.remove.replace('{{waypoint}}', waypoint));
    await captureScreen('settings-7-remove-waypoint');
    await app.pressDialogButton(waypoints.removeConfirm);
    await app.getText(waypoint).waitFor({ state: 'hidden' });
  }
  await captureScreen('settings-8-no-waypoints');
});
