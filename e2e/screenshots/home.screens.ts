import { addSampleHistory } from '../../dev/seed/sampleHistory';
import { START_TIME } from '../harness/TestClock';
import { failRequests, suspendRequests, test } from './fixtures';

test('first load', async ({ app, phone, page, captureScreen }) => {
  const { errors, home } = app.texts;
  await suspendRequests(page, '**/trips/current');
  await phone.launchSignedIn();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('home-1-loading');

  await failRequests(page, '**/trips/current');
  await phone.restartApp();
  await app.getHeading(errors.loadTitle).waitFor();
  await captureScreen('home-2-error');

  await phone.updateSettings({ isOnline: false });
  await app.getHeading(errors.offlineTitle).waitFor();
  await captureScreen('home-3-offline');

  await page.unrouteAll();
  await phone.updateSettings({ isOnline: true });
  await app.getHeading(home.guide.title).waitFor();
  await captureScreen('home-4-new-driver');
});

test('not departed', async ({ app, phone, company, captureScreen }) => {
  await company.addHistory(history =>
    addSampleHistory(history, START_TIME, 14),
  );
  await phone.launchSignedIn();
  await app.getHeading(app.texts.home.recent).waitFor();
  await captureScreen('home-5-not-departed');
});

test('on duty', async ({ app, phone, company, captureScreen }) => {
  const { common, draft, home } = app.texts;
  await company.addOnDutyTrip();
  await phone.advanceTime({ minutes: 300 });
  await phone.launchSignedIn();
  await app.getHeading(home.recent).waitFor();
  await captureScreen('home-6-on-duty');

  await phone.updateSettings({ isOnline: false });
  await phone.advanceTime({ minutes: 310 });
  await app.prepareReturn(12_150);
  await app.pressButton(common.back);
  await app.pressButton(common.back);
  await app.pressButton(common.close);
  await app.getButton(draft.continue.return).waitFor();
  await captureScreen('home-7-overdue-offline-draft');

  await app.pressButton(common.discard);
  await captureScreen('home-8-discard-draft');
});

test('render error', async ({ app, phone, page, captureScreen }) => {
  await page.route('**/me', route => route.fulfill({ json: {} }));
  await phone.launchSignedIn();
  await app.getHeading(app.texts.errors.crashTitle).waitFor();
  await captureScreen('home-9-render-error');
});
